import {sql} from 'kysely';
import pg from 'pg';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import {settleRequests} from './requests';

const LOCK_NOT_AVAILABLE = '55P03';

/**
 * Saving an applicant reads this list first, so none is added or renumbered until the commit.
 * It gives up soon, or every sync would queue behind it for as long as a backup runs.
 */
export async function holdOffApplicants({db}: Transaction) {
  await sql`
    set local lock_timeout = '5s';
    lock table erased_id_numbers;
    set local lock_timeout = default
  `
    .execute(db)
    .catch((error: unknown) => {
      throw error instanceof pg.DatabaseError &&
        error.code === LOCK_NOT_AVAILABLE
        ? new Refusal('unavailable')
        : error;
    });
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
