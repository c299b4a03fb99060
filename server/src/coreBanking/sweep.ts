import {sql} from 'kysely';
import {MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import {loadConnections} from './connections';
import {fillSlots, reserve, wake} from './slots';

declare module '../platform/transaction' {
  interface Jobs {
    sweepCoreCases: {};
  }
}

const FILES_OVERDUE_MS = 10 * MINUTE_MS;
const UNASSIGNED_AT_ONCE = 1000;

/**
 * Files this late may have gone with a restored backup, after the core got them.
 * `not exists` would let the planner compare every pair after a burst outdates its statistics.
 */
const adoptOverdue = (tx: Transaction) =>
  sql`
    insert into core_cases (application_id, due_at)
    select id, updated_at from applications
    where status = 'submitted'
      and updated_at <= ${toInstant(Date.parse(tx.now) - FILES_OVERDUE_MS)}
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
    await adoptOverdue(tx);
    wake(tx, await reserve(tx, null, UNASSIGNED_AT_ONCE));
  });
  for (const {id} of await loadConnections(services)) {
    await services.write(async tx => wake(tx, await fillSlots(tx, id)));
  }
}
