import {isAccepted, isDecided} from '@vereda/domain/applications/status';
import type {Holdings} from '@vereda/domain/privacy/wire';
import {Refusal} from '@vereda/domain/wire/errors';
import {hashIdNumber, toApplicant} from '../applicants/store';
import {audit} from '../platform/audit';
import {anyOf} from '../platform/database/rows';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {readRequest} from './requests';

export const applicantsWith = ({db}: Reader, idHash: Buffer) =>
  db
    .selectFrom('applicants')
    .selectAll()
    .where('idHash', '=', idHash)
    .orderBy('id');

export async function idHashOf({db}: Reader, applicantId: string) {
  const row = await db
    .selectFrom('applicants')
    .select('idHash')
    .where('id', '=', applicantId)
    .executeTakeFirst();
  if (!row?.idHash) {
    throw new Refusal('erased');
  }
  return row.idHash;
}

async function holdingsOf(
  reader: Reader,
  idHash: Buffer,
  leadingId?: string,
): Promise<Holdings | undefined> {
  const {db, keyring} = reader;
  const rows = await applicantsWith(reader, idHash).execute();
  rows.sort((a, b) => Number(b.id === leadingId) - Number(a.id === leadingId));
  const applicants = rows.map(row => toApplicant(keyring, row));
  if (!applicants[0]) {
    return undefined;
  }
  const applicantIds = rows.map(({id}) => id);
  const applications = await db
    .selectFrom('applications')
    .leftJoin('attachments', 'applicationId', 'applications.id')
    .select(({fn}) => [
      'status',
      'coreRef',
      'replacedBy',
      fn.count<number>('attachments.id').as('files'),
    ])
    .where('applicantId', '=', anyOf(applicantIds))
    .groupBy('applications.id')
    .orderBy('createdAt')
    .execute();
  const visits = await db
    .selectFrom('appointments')
    .select('id')
    .where('applicantId', '=', anyOf(applicantIds))
    .execute();
  return {
    applicantIds,
    idNumber: applicants[0].idNumber,
    names: [...new Set(applicants.map(({fullName}) => fullName))],
    applications: applications.length,
    undecided: applications.filter(
      ({status, replacedBy}) =>
        status === 'referred' ||
        (isAccepted(status) && !isDecided(status) && !replacedBy),
    ).length,
    attachments: applications.reduce((sum, {files}) => sum + files, 0),
    visits: visits.length,
    coreRefs: applications.flatMap(({coreRef}) => coreRef ?? []),
  };
}

export async function lookUp(
  tx: Transaction,
  viewer: Viewer,
  idNumber: string,
) {
  const holdings = await holdingsOf(tx, hashIdNumber(tx.keyring, idNumber));
  await audit(tx, viewer.id, 'applicantLookedUp', holdings?.applicantIds[0]);
  return {holdings};
}

/** An administrator sees whom a request is about only while it awaits their decision. */
export async function review(tx: Transaction, viewer: Viewer, id: string) {
  const {status, subjectType, subjectId} = await readRequest(tx, id);
  const holdings =
    status === 'open' &&
    subjectType === 'applicant' &&
    (await holdingsOf(tx, await idHashOf(tx, subjectId), subjectId));
  if (!holdings) {
    throw new Refusal('wrong_state');
  }
  await audit(tx, viewer.id, 'applicantLookedUp', subjectId);
  return holdings;
}
