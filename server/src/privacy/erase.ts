import {sql} from 'kysely';
import {audit} from '../platform/audit';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import {settleRequests} from './requests';

/**
 * Saving an applicant takes a share of this list first, so none is added or renumbered
 * until the commit. A stronger mode would wait for a running backup, and every sync with it.
 */
export async function holdOffApplicants({db}: Transaction) {
  await sql`lock table erased_id_numbers in exclusive mode`.execute(db);
}

/** From now on, only a consent given after `erasedAt` lets this ID number in. */
export async function barIdNumber(
  {db}: Transaction,
  idHash: Buffer,
  erasedAt: string,
) {
  await db
    .insertInto('erasedIdNumbers')
    .values({idHash, erasedAt})
    .onConflict(conflict =>
      conflict
        .column('idHash')
        .doUpdateSet({erasedAt})
        .where('erasedIdNumbers.erasedAt', '<', erasedAt),
    )
    .execute();
}

export async function eraseApplicants(
  {subjects}: Services,
  tx: Transaction,
  actorId: string | null,
  ids: string[],
) {
  for (const subject of subjects) {
    await subject.eraseApplicants?.(tx, ids);
  }
  await settleRequests(tx, actorId, 'applicant', ids);
  for (const id of ids) {
    await audit(tx, actorId, 'applicantErased', id);
  }
}

export async function eraseUser(
  {subjects}: Services,
  tx: Transaction,
  actorId: string | null,
  id: string,
) {
  for (const subject of subjects) {
    await subject.eraseUser?.(tx, id);
  }
  await settleRequests(tx, actorId, 'user', [id]);
  await audit(tx, actorId, 'userErased', id);
}
