import {randomInt, randomUUID} from 'node:crypto';
import type {
  CoreApplication,
  CoreDocument,
} from '@vereda/server/coreBanking/adapters/adapter';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const sampleDocument = (
  kind: CoreDocument['kind'],
  label: string,
): CoreDocument => ({
  id: randomUUID(),
  kind,
  label,
  read: async () => ({bytes: ONE_PIXEL_PNG, contentType: 'image/png'}),
});

export const coreClient = (
  changes: Partial<CoreApplication['client']> = {},
) => ({
  ref: randomUUID(),
  fullName: 'Rosa Elena Quispe',
  idNumber: `TEST${randomInt(1e9, 1e10)}`,
  phone: '+57 (310) 555-0101',
  address: 'Vereda El Roble, finca 4',
  ...changes,
});

export const coreApplication = (
  changes: Partial<CoreApplication> = {},
): CoreApplication => ({
  id: randomUUID(),
  replaces: [],
  submittedAt: new Date().toISOString(),
  agentId: randomUUID(),
  currency: 'USD',
  product: {code: '1', type: 'loan'},
  client: coreClient(),
  fields: {amount: '1500.50', termMonths: '12'},
  recommendation: {outcome: 'approve', reasons: []},
  documents: [
    sampleDocument('photo', 'ID card'),
    sampleDocument('signature', 'Signature'),
  ],
  ...changes,
});

export const copyOf = (original: CoreApplication): CoreApplication => ({
  ...original,
  id: randomUUID(),
  replaces: [original.id, ...original.replaces],
  documents: original.documents.map(({kind, label}) =>
    sampleDocument(kind, label),
  ),
});
