import {randomBytes, randomUUID} from 'node:crypto';

export function memoryJournal() {
  const entries = new Map();
  const holds = (name, {idempotencyKey}) =>
    entries.get(name)?.idempotencyKey === idempotencyKey;
  return {
    find: async name => entries.get(name),
    open: async name =>
      entries.get(name) ??
      entries.set(name, {idempotencyKey: randomUUID()}).get(name),
    save: async (name, entry) => holds(name, entry) && entries.set(name, entry),
    close: async (name, entry) => holds(name, entry) && entries.delete(name),
  };
}

function coreDocument(kind, label, contentType, magic) {
  const bytes = Buffer.concat([Buffer.from(magic, 'hex'), randomBytes(300)]);
  return {
    id: randomUUID(),
    kind,
    label,
    read: async () => ({bytes, contentType}),
  };
}

export const coreClient = (changes = {}) => ({
  ref: randomUUID(),
  fullName: 'Rosa Elena Quispe',
  idNumber: `CC${randomBytes(4).readUInt32BE()}`,
  phone: '+57 (310) 555-0101',
  address: 'Vereda El Roble, finca 4',
  ...changes,
});

export const coreApplication = (changes = {}) => ({
  id: randomUUID(),
  replaces: [],
  submittedAt: '2027-03-10T15:00:00.000Z',
  agentId: randomUUID(),
  currency: 'USD',
  product: {code: '1', type: 'loan'},
  client: coreClient(),
  fields: {amount: '1500.50', termMonths: '12'},
  recommendation: {outcome: 'approve', reasons: []},
  documents: [
    coreDocument('photo', 'ID card', 'image/jpeg', 'ffd8ffe0'),
    coreDocument('signature', 'Signature', 'image/png', '89504e470d0a1a0a'),
  ],
  ...changes,
});

export const copyOf = (original, changes = {}) =>
  coreApplication({
    product: original.product,
    client: original.client,
    replaces: [original.id, ...original.replaces],
    ...changes,
  });
