import {sql, type SqlBool} from 'kysely';
import type {Applicant} from '@vereda/domain/records/applicant';
import {isOlderEdit} from '@vereda/domain/sync/edits';
import {idNumberKey} from '@vereda/domain/text/idNumber';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Tables} from '../platform/database/connect';
import {anyOf, byId} from '../platform/database/rows';
import {saveRows} from '../platform/database/saveRows';
import {reaches} from '../platform/feed/streams';
import {newKey} from '../platform/sealing/seal';
import type {Apply, Refusals} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {hashIdNumber, isKnownTo, toApplicant} from './store';
import {sealedDetails} from './tables';

type Row = Tables['applicants'];

const anyHashOf = (hashes: (Buffer | null)[]) =>
  sql<Buffer>`any(${hashes}::bytea[])`;

/** Whether someone was erased and has not consented again since. */
async function readErasures(tx: Transaction, sent: Applicant[]) {
  const hashOf = ({idNumber}: Applicant) => hashIdNumber(tx.keyring, idNumber);
  const erasures = await tx.db
    .selectFrom('erasedIdNumbers')
    .selectAll()
    .where('idHash', '=', anyHashOf(sent.map(hashOf)))
    .forShare()
    .execute();
  return (applicant: Applicant) =>
    erasures.some(
      ({idHash, erasedAt}) =>
        idHash.equals(hashOf(applicant)) &&
        erasedAt >= (applicant.consentAt ?? ''),
    );
}

function toRow(
  tx: Transaction,
  viewer: Viewer,
  sent: Applicant,
  stored?: Row & {isKnown: boolean; isHeld: SqlBool},
): Row | Refusal {
  const {
    id,
    fullName,
    idNumber,
    phone,
    address,
    lat,
    lng,
    updatedAt = tx.now,
  } = sent;
  if (stored && !stored.isKnown) {
    return new Refusal('forbidden');
  }
  const before = stored && toApplicant(tx.keyring, stored);
  if (before?.erased) {
    return new Refusal('erased');
  }
  if (!fullName.trim() || !idNumberKey(idNumber)) {
    return new Refusal(
      'invalid_request',
      'An applicant needs a fullName and an idNumber.',
    );
  }

  // The latest details win, and so does the latest consent, each by its own stamp.
  const isStale = stored && before && isOlderEdit(sent, before);
  const isNewConsent = (sent.consentAt ?? '') > (before?.consentAt ?? '');
  if (isStale && !isNewConsent) {
    // Someone who no longer holds the applicant learns nothing newer.
    return new Refusal('superseded', undefined, stored.isHeld ? before : sent);
  }
  const key = stored?.wrappedKey
    ? tx.keyring.unwrap(stored.wrappedKey, id)
    : newKey();
  const edited = {
    fullName,
    idNumber,
    phone,
    address,
    lat,
    lng,
    edit: sent.edit,
  };
  const details = {
    ...(isStale ? {...edited, ...before} : {...before, ...edited}),
    ...(isNewConsent && {
      consentAt: sent.consentAt,
      consentText: sent.consentText,
      consentBy: viewer.id,
    }),
  };
  return {
    id,
    createdBy: stored?.createdBy ?? viewer.id,
    updatedAt: isStale ? stored.updatedAt : updatedAt,
    wrappedKey: tx.keyring.wrap(key, id),
    idHash: hashIdNumber(tx.keyring, details.idNumber),
    sealed: sealedDetails.seal(key, id, details),
  };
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
      .select(reaches(viewer, 'applicant', 'applicants.id').as('isHeld'))
      .where('id', '=', anyOf(sent.map(({id}) => id)))
      .orderBy('id')
      .forUpdate()
      .execute(),
  );

  const refusals: Refusals = new Map();
  const rows: Row[] = [];
  for (const applicant of sent) {
    const before = stored.get(applicant.id);
    const row =
      !before && wasErased(applicant)
        ? new Refusal('erased')
        : toRow(tx, viewer, applicant, before);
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
  return refusals;
};
