import {sql} from 'kysely';
import type {Reader, Transaction} from '../platform/transaction';

// The one row of `origin` names the table and the transaction that it was written in.
// Loading a dump copies the row into another of each. A failover or pg_upgrade keeps both.

export async function isUnfinishedRestore({db}: Reader) {
  const {rows} = await sql`
    select from origin where table_id = tableoid and transaction_id = xmin
  `.execute(db);
  return rows.length === 0;
}

export async function markRestoreFinished({db}: Transaction) {
  await sql`
    update origin set table_id = tableoid, transaction_id = pg_current_xact_id()::xid
  `.execute(db);
}
