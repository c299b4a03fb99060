import {sql} from 'kysely';
import {PREPARED} from '../platform/database/statements';
import type {Transaction} from '../platform/transaction';
import {leaseEnd} from './lease';

/** A lease that keeps one of a connection's slots for whichever worker comes for the case. */
export const RESERVED = '00000000-0000-0000-0000-000000000000';

const freeSlots = (tx: Transaction, connectionId: string) => sql<number>`(
  select greatest(0,
    (select settings['concurrency']::int from core_connections where id = ${connectionId})
      - count(*) filter (where due_at > ${tx.now})
  )
  from core_cases where connection_id = ${connectionId} and lease is not null
)`;

/** Holds the connection until the commit, so that nobody else counts the same slots. */
export async function lockFreeSlots(tx: Transaction, connectionId: string) {
  tx.send(
    sql`select from core_connections where id = ${connectionId} for no key update`,
  );
  const {free} = await tx.db
    .selectNoFrom(freeSlots(tx, connectionId).as('free'))
    .executeTakeFirstOrThrow();
  return free;
}

/** Takes the first cases of a line, and gives their ids. */
export async function reserve(
  tx: Transaction,
  connectionId: string | null,
  count: number,
  onlyIf = sql`true`,
) {
  const {rows} = await sql<{applicationId: string}>`
    update core_cases set lease = ${RESERVED}, due_at = ${leaseEnd(tx.now)}
    where application_id = any(array(
      select application_id from core_cases
      where connection_id ${connectionId ? sql`= ${connectionId}` : sql`is null`}
        and due_at <= ${tx.now} and ${onlyIf}
      order by is_follow_up, due_at
      limit ${sql.lit(count)} for update skip locked
    ))
    returning application_id ${PREPARED}`.execute(tx.db);
  return rows.map(({applicationId}) => applicationId);
}

export const fillSlots = async (tx: Transaction, connectionId: string) =>
  reserve(tx, connectionId, await lockFreeSlots(tx, connectionId));

/**
 * For a transaction that has given up a lease. On a full connection that slot goes
 * straight to the next in line: the count stays the same, so it needs no lock.
 */
export async function passSlotOn(tx: Transaction, connectionId: string) {
  const wasFull = sql`${freeSlots(tx, connectionId)} = 1`;
  const next = await reserve(tx, connectionId, 1, wasFull);
  return next.length > 0 ? next : fillSlots(tx, connectionId);
}

export const wake = (tx: Transaction, ids: string[]) =>
  ids.forEach(applicationId => tx.enqueue('qualify', {applicationId}));
