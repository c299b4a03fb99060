import type {Updateable} from 'kysely';
import {MINUTE_MS, SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {ApplicationRow} from '../applications/progress';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import {PREPARED} from '../platform/database/statements';
import type {Transaction} from '../platform/transaction';

/** Each sweep at first, then less often, down to every half hour. */
export function nextCheck(now: string, {syncedAt}: ApplicationRow) {
  const age = Date.parse(now) - Date.parse(syncedAt);
  const wait = Math.min(Math.max(age / 20, 30 * SECOND_MS), 30 * MINUTE_MS);
  return toInstant(Date.parse(now) + wait);
}

/** Comes after the lock on its application, which also covers a case that is not there yet. */
export const lockCase = (tx: Transaction, applicationId: string) =>
  tx.db
    .selectFrom('coreCases')
    .select(['connectionId', 'productType', 'lease', 'dueAt', 'unansweredAt'])
    .where('applicationId', '=', applicationId)
    .forUpdate()
    .modifyEnd(PREPARED)
    .executeTakeFirst();

export type StoredCase = Awaited<ReturnType<typeof lockCase>>;

export const saveCase = (
  tx: Transaction,
  applicationId: string,
  changes: Updateable<Tables['coreCases']>,
) =>
  tx.send(
    tx.db
      .insertInto('coreCases')
      .values({...changes, applicationId})
      .onConflict(conflict =>
        conflict.column('applicationId').doUpdateSet(changes),
      )
      .modifyEnd(PREPARED),
  );

/** Taking the lease away also stops a worker from sending anything more. */
export async function eraseCases(tx: Transaction, applicantIds: string[]) {
  const theirs = tx.db
    .selectFrom('applications')
    .select('id')
    .where('applicantId', '=', anyOf(applicantIds));
  await tx.db
    .updateTable('coreCases')
    .set({lease: null, sealedDetail: null})
    .where('applicationId', 'in', theirs)
    .execute();
  await tx.db
    .deleteFrom('coreJournal')
    .where('applicationId', 'in', theirs)
    .execute();
}
