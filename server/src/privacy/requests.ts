import type {
  DeletionRequest,
  DeletionSubject,
} from '@vereda/domain/records/deletionRequest';
import {Refusal} from '@vereda/domain/wire/errors';
import {isKnownTo} from '../applicants/store';
import {audit} from '../platform/audit';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import {ADMINISTRATORS} from '../platform/feed/streams';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';

type Row = Tables['deletionRequests'];

const toRequest = (
  {keyring}: Reader,
  {closedAt, closedBy, wrappedReason, ...row}: Row,
): DeletionRequest => ({
  ...row,
  updatedAt: closedAt ?? row.createdAt,
  closedAt: closedAt ?? undefined,
  closedBy: closedBy ?? undefined,
  rejectionReason: wrappedReason
    ? keyring.unwrap(wrappedReason, row.id).toString()
    : undefined,
});

export async function loadRequests(reader: Reader, ids: string[]) {
  const rows = await reader.db
    .selectFrom('deletionRequests')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  return rows.map(row => toRequest(reader, row));
}

export async function readRequest(reader: Reader, id: string) {
  const [request] = await loadRequests(reader, [id]);
  if (!request) {
    throw new Refusal('not_found');
  }
  return request;
}

/** The requester's supervisors are not told. */
export function publishRequest(
  {feed}: Transaction,
  {id, userId}: Pick<Row, 'id' | 'userId'>,
) {
  feed.publish(ADMINISTRATORS, 'deletionRequest', id);
  feed.publish(userId, 'deletionRequest', id, 'private');
}

/** Holds off the subject's erasure, which would not see this request to close it. */
async function lockSubject(
  {db}: Transaction,
  viewer: Viewer,
  {subjectType, subjectId}: DeletionSubject,
): Promise<{erased: boolean} | Refusal> {
  const isAdmin = viewer.role === 'admin';
  if (subjectType === 'user') {
    if (!isAdmin && subjectId !== viewer.id) {
      return new Refusal('forbidden');
    }
    const user = await db
      .selectFrom('users')
      .select('erased')
      .where('id', '=', subjectId)
      .forShare()
      .executeTakeFirst();
    return user ?? new Refusal('not_found');
  }
  const applicant = await db
    .selectFrom('applicants')
    .select(['wrappedKey', isKnownTo(viewer).as('isKnown')])
    .where('id', '=', subjectId)
    .forShare()
    .executeTakeFirst();
  if (!applicant) {
    return new Refusal('missing_parent', 'The applicant has not arrived yet.');
  }
  return isAdmin || applicant.isKnown
    ? {erased: !applicant.wrappedKey}
    : new Refusal('forbidden');
}

/** A phone can only open a request: sent again, it is only published again. */
export async function saveRequest(
  tx: Transaction,
  viewer: Viewer,
  sent: DeletionRequest,
) {
  const {id, subjectType, subjectId, createdAt} = sent;
  const [stored] = await loadRequests(tx, [id]);
  if (stored) {
    return stored.userId === viewer.id && stored.subjectId === subjectId
      ? publishRequest(tx, stored)
      : new Refusal('forbidden');
  }
  const subject = await lockSubject(tx, viewer, sent);
  if (subject instanceof Refusal) {
    return subject;
  }
  const row = {id, userId: viewer.id, subjectType, subjectId, createdAt};
  await tx.db
    .insertInto('deletionRequests')
    .values(
      subject.erased
        ? {...row, status: 'done', closedAt: tx.now}
        : {...row, status: 'open'},
    )
    .execute();
  await audit(tx, viewer.id, 'deletionRequested', subjectId);
  publishRequest(tx, row);
}

/** Closes every open request about the erased, and drops the reasons for rejecting earlier ones. */
export async function settleRequests(
  tx: Transaction,
  actorId: string | null,
  subjectType: Row['subjectType'],
  subjectIds: string[],
) {
  const theirs = tx.db
    .updateTable('deletionRequests')
    .where('subjectType', '=', subjectType)
    .where('subjectId', '=', anyOf(subjectIds));
  await theirs
    .set({status: 'done', closedAt: tx.now, closedBy: actorId})
    .where('status', '=', 'open')
    .execute();
  const changed = await theirs
    .set({wrappedReason: null})
    .returning(['id', 'userId'])
    .execute();
  changed.forEach(row => publishRequest(tx, row));
}
