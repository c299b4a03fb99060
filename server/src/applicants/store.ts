import {sql} from 'kysely';
import type {Applicant} from '@vereda/domain/records/applicant';
import {idNumberKey} from '@vereda/domain/text/idNumber';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import {anyOfUnseen, PREPARED} from '../platform/database/statements';
import {streamsOf} from '../platform/feed/streams';
import type {Keyring} from '../platform/sealing/keyring';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {readCopies} from './copies';
import {sealedDetails} from './tables';

export const hashIdNumber = (keyring: Keyring, idNumber: string) =>
  keyring.fingerprint(idNumberKey(idNumber));

export function toApplicant(
  keyring: Keyring,
  row: Tables['applicants'],
): Applicant {
  const {id, createdBy, updatedAt, wrappedKey, sealed} = row;
  const details =
    wrappedKey && sealed
      ? sealedDetails.open(keyring.unwrap(wrappedKey, id), id, sealed)
      : {fullName: '', idNumber: '', phone: '', address: '', erased: true};
  return {...details, id, createdBy, updatedAt};
}

/** Checks no scope, but gives a viewer who has only a copy no more than that. */
export async function loadApplicants(
  reader: Reader,
  ids: string[],
  viewer?: Viewer,
) {
  const rows = await reader.db
    .selectFrom('applicants')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  const copies = viewer && (await readCopies(reader, viewer, rows));
  return rows.map(row =>
    toApplicant(reader.keyring, {...row, ...copies?.get(row.id)}),
  );
}

/**
 * Whether the applicant is, or once was, on the viewer's phone. An agent may have
 * worked with them offline before learning that their visit went to someone else.
 */
export const isKnownTo = (viewer: Viewer) => sql<boolean>`
  applicants.created_by = ${viewer.id} or exists (
    select from feed
    where entity_id = applicants.id and entity = 'applicant'
      and stream = ${anyOf(streamsOf(viewer))}
  )`;

interface ApplicantKey {
  key: Buffer;
  createdBy: string;
}

/**
 * For writing records that name applicants: holds off their erasure until the
 * commit, and gives each one's key, or why the viewer may not name them.
 */
export async function lockApplicants(
  tx: Transaction,
  viewer: Viewer,
  ids: string[],
) {
  const rows = await tx.db
    .selectFrom('applicants')
    .select(['id', 'createdBy', 'wrappedKey', isKnownTo(viewer).as('isKnown')])
    .where('id', '=', anyOfUnseen(ids))
    .orderBy('id')
    .forShare()
    .modifyEnd(PREPARED)
    .execute();
  const found = new Map<string, ApplicantKey | Refusal>();
  for (const {id, createdBy, wrappedKey, isKnown} of rows) {
    found.set(
      id,
      isKnown && wrappedKey
        ? {key: tx.keyring.unwrap(wrappedKey, id), createdBy}
        : new Refusal(isKnown ? 'erased' : 'forbidden'),
    );
  }
  return (id: string) =>
    found.get(id) ??
    new Refusal('missing_parent', 'The applicant has not arrived yet.');
}
