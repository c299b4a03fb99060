import {sql} from 'kysely';
import type {Applicant} from '@vereda/domain/records/applicant';
import {idNumberKey} from '@vereda/domain/text/idNumber';
import {Refusal} from '@vereda/domain/wire/errors';
import {loadUsers} from '../accounts/store';
import type {Tables} from '../platform/database/connect';
import {anyOf, byId} from '../platform/database/rows';
import {saveRows} from '../platform/database/saveRows';
import {newKey} from '../platform/sealing/seal';
import type {Apply, Refusals} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {readCopies, saveCopy, takeBackApplicant, type Copy} from './copies';
import {mergeEdit, rebaseEdit} from './merge';
import {hashIdNumber, isKnownTo, toApplicant} from './store';
import {sealedDetails} from './tables';

type Row = Tables['applicants'];

const anyHashOf = (hashes: (Buffer | null)[]) =>
  sql<Buffer>`any(${hashes}::bytea[])`;

async function readFormerRecords({db}: Transaction, sent: Applicant[]) {
  const ids = sent.flatMap(({formerId}) => formerId ?? []);
  if (ids.length === 0) {
    return [];
  }
  return db
    .selectFrom('applicants')
    .select(['id', 'updatedAt as erasedAt'])
    .where('id', '=', anyOf(ids))
    .where('wrappedKey', 'is', null)
    .execute();
}

/** Whether someone was erased, by ID number or by former record, and has not consented again since. */
async function readErasures(tx: Transaction, sent: Applicant[]) {
  const hashOf = ({idNumber}: Applicant) => hashIdNumber(tx.keyring, idNumber);
  const [numbers, formers] = await Promise.all([
    tx.db
      .selectFrom('erasedIdNumbers')
      .selectAll()
      .where('idHash', '=', anyHashOf(sent.map(hashOf)))
      .forShare()
      .execute(),
    readFormerRecords(tx, sent),
  ]);
  return (applicant: Applicant) =>
    [
      ...numbers.filter(({idHash}) => idHash.equals(hashOf(applicant))),
      ...formers.filter(({id}) => id === applicant.formerId),
    ].some(({erasedAt}) => erasedAt >= (applicant.consentAt ?? ''));
}

function take(
  tx: Transaction,
  viewer: Viewer,
  sent: Applicant,
  stored?: Row & {isKnown: boolean},
  storedCopy?: Copy,
): Row | Refusal {
  const {id} = sent;
  if (stored && !stored.isKnown) {
    return new Refusal('forbidden');
  }
  const before = stored && toApplicant(tx.keyring, stored);
  if (before?.erased) {
    return new Refusal('erased');
  }
  if (!sent.fullName.trim() || !idNumberKey(sent.idNumber)) {
    return new Refusal(
      'invalid_request',
      'An applicant needs a fullName and an idNumber.',
    );
  }
  const key = stored?.wrappedKey
    ? tx.keyring.unwrap(stored.wrappedKey, id)
    : newKey();
  const seal = ({
    updatedAt = tx.now,
    ...details
  }: Omit<Applicant, 'id' | 'createdBy'>) => ({
    id,
    updatedAt,
    sealed: sealedDetails.seal(key, id, details),
  });

  const copy =
    stored && storedCopy && toApplicant(tx.keyring, {...stored, ...storedCopy});
  const editedCopy = copy && mergeEdit(sent, viewer.id, copy);
  if (editedCopy) {
    saveCopy(tx, viewer, seal(editedCopy));
  }
  const edit = before && copy ? rebaseEdit(sent, copy, before) : sent;
  const merged = mergeEdit(edit, viewer.id, before);
  if (!merged) {
    return new Refusal('superseded', undefined, {
      ...(copy ?? before),
      ...editedCopy,
    });
  }
  return {
    ...seal(merged),
    createdBy: stored?.createdBy ?? viewer.id,
    wrappedKey: tx.keyring.wrap(key, id),
    idHash: hashIdNumber(tx.keyring, merged.idNumber),
  };
}

/** After a restore, a colleague may send an applicant back first. Their creator's work must still be taken. */
async function leaveCopiesToCreators(
  tx: Transaction,
  sent: Applicant[],
  added: Row[],
) {
  const claims = byId(sent);
  for (const row of added) {
    const creatorId = claims.get(row.id)?.createdBy ?? row.createdBy;
    if (creatorId !== row.createdBy) {
      for (const creator of await loadUsers(tx, [creatorId])) {
        await takeBackApplicant(tx, creator.id, row);
      }
    }
  }
}

/** An ID number that someone else captured first puts a flag on their applications too. */
async function flagEarlierCaptures(tx: Transaction, rows: Row[]) {
  const flagged = await tx.db
    .selectFrom('applicants')
    .innerJoin('applications', 'applications.applicantId', 'applicants.id')
    .select('applications.id')
    .where('idHash', '=', anyHashOf(rows.map(row => row.idHash)))
    .where(eb =>
      eb.not(eb('applicants.id', '=', anyOf(rows.map(row => row.id)))),
    )
    .where('status', '<>', 'draft')
    .execute();
  await tx.feed.tellHolders(
    'application',
    flagged.map(({id}) => id),
  );
}

export const saveApplicants: Apply<Applicant> = async (tx, viewer, sent) => {
  // Erasure locks this list first, so reading it first keeps the two in one order.
  const wasErased = await readErasures(tx, sent);
  const stored = byId(
    await tx.db
      .selectFrom('applicants')
      .selectAll()
      .select(isKnownTo(viewer).as('isKnown'))
      .where('id', '=', anyOf(sent.map(({id}) => id)))
      .orderBy('id')
      .forUpdate()
      .execute(),
  );
  const copies = await readCopies(tx, viewer, [...stored.values()]);

  const refusals: Refusals = new Map();
  const rows: Row[] = [];
  for (const applicant of sent) {
    const before = stored.get(applicant.id);
    const row =
      !before && wasErased(applicant)
        ? new Refusal('erased')
        : take(tx, viewer, applicant, before, copies.get(applicant.id));
    if (row instanceof Refusal) {
      refusals.set(applicant.id, row);
    } else {
      rows.push(row);
      tx.feed.publish(row.createdBy, 'applicant', row.id);
    }
  }
  saveRows(tx, 'applicants', rows, stored);
  await tx.feed.tellHolders(
    'applicant',
    rows.map(({id}) => id).filter(id => stored.has(id)),
  );
  await flagEarlierCaptures(tx, rows);
  await leaveCopiesToCreators(
    tx,
    sent,
    rows.filter(({id}) => !stored.has(id)),
  );
  return refusals;
};
