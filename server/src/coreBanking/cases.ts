import {sql, type Updateable} from 'kysely';
import {MINUTE_MS, SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {ApplicationRow} from '../applications/progress';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import type {Services} from '../platform/subject';
import type {Reader, Transaction} from '../platform/transaction';
import {loadConnections} from './connections';

/** With a sweep each minute, a killed server's work resumes within two. */
export const LEASE_MS = 45 * SECOND_MS;
const UNASSIGNED_AT_ONCE = 1000;

export const leaseEnd = (now: string) => toInstant(Date.parse(now) + LEASE_MS);

/** Each sweep at first, then less often, down to every half hour. */
export function nextCheck(now: string, {syncedAt}: ApplicationRow) {
  const age = Date.parse(now) - Date.parse(syncedAt);
  const wait = Math.min(Math.max(age / 20, 30 * SECOND_MS), 30 * MINUTE_MS);
  return toInstant(Date.parse(now) + wait);
}

export const caseOf = ({db}: Reader, applicationId: string) =>
  db
    .selectFrom('coreCases')
    .selectAll()
    .where('applicationId', '=', applicationId);

export async function saveCase(
  tx: Transaction,
  applicationId: string,
  changes: Updateable<Tables['coreCases']>,
) {
  await tx.db
    .insertInto('coreCases')
    .values({...changes, applicationId})
    .onConflict(conflict =>
      conflict.column('applicationId').doUpdateSet(changes),
    )
    .execute();
}

/** Holds the connection until the commit, so that the count stays true. */
export async function freeSlots(tx: Transaction, connectionId: string) {
  const connection = await tx.db
    .selectFrom('coreConnections')
    .select('settings')
    .where('id', '=', connectionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const {busy} = await tx.db
    .selectFrom('coreCases')
    .select(({fn}) => fn.countAll<number>().as('busy'))
    .where('connectionId', '=', connectionId)
    .where('lease', 'is not', null)
    .where('dueAt', '>', tx.now)
    .executeTakeFirstOrThrow();
  return Math.max(0, (connection?.settings.concurrency ?? 0) - busy);
}

/** Gives due cases a job each, and takes back any lease that ran out. */
export async function wake(
  tx: Transaction,
  connectionId: string | null,
  count: number,
) {
  const due = await tx.db
    .selectFrom('coreCases')
    .select('applicationId')
    .where('connectionId', connectionId ? '=' : 'is', connectionId)
    .where('dueAt', '<=', tx.now)
    .orderBy('isFollowUp')
    .orderBy('dueAt')
    .limit(count)
    .forUpdate()
    .skipLocked()
    .execute();
  const ids = due.map(({applicationId}) => applicationId);
  if (ids.length > 0) {
    await tx.db
      .updateTable('coreCases')
      .set({lease: null, dueAt: leaseEnd(tx.now)})
      .where('applicationId', '=', anyOf(ids))
      .execute();
  }
  ids.forEach(applicationId => tx.enqueue('qualify', {applicationId}));
}

/**
 * An open application with nothing due lost its job to a killed worker, or lacks files.
 * `not exists` would let the planner compare every pair after a burst outdates its statistics.
 */
const adoptStrays = (tx: Transaction) =>
  sql`
    insert into core_cases (application_id, due_at)
    select id, updated_at from applications
    where status in ('submitted', 'qualifying', 'referred')
      and updated_at <= ${toInstant(Date.parse(tx.now) - LEASE_MS)}
      and (select due_at from core_cases where application_id = id) is null
    limit ${UNASSIGNED_AT_ONCE}
    on conflict (application_id) do update
      set due_at = coalesce(core_cases.due_at, excluded.due_at)
  `.execute(tx.db);

/** Interrupted work goes to the front of its connection's line. */
const endLapsedLeases = (tx: Transaction) =>
  tx.db
    .updateTable('coreCases')
    .set({lease: null, dueAt: toInstant(0)})
    .where('lease', 'is not', null)
    .where('dueAt', '<=', tx.now)
    .execute();

export async function sweepCoreCases(services: Services) {
  await services.write(async tx => {
    await endLapsedLeases(tx);
    await adoptStrays(tx);
    await wake(tx, null, UNASSIGNED_AT_ONCE);
  });
  for (const {id} of await loadConnections(services)) {
    await services.write(async tx => wake(tx, id, await freeSlots(tx, id)));
  }
}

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
