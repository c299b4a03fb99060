import {sql} from 'kysely';
import {eventually} from '../../support/eventually';
import type {Lender} from '../../support/lender';

export const rowsOf = async ({server}: Lender, query: string) =>
  (await sql.raw(query).execute(server.services.db)).rows;

/** Waits until no job is running or due. */
export const untilIdle = (lender: Lender) =>
  eventually(async () => {
    const due = 'select from graphile_worker.jobs where run_at <= now()';
    return (await rowsOf(lender, due)).length === 0;
  });

/** A digest of each table, but for the job heartbeat and the stamps that any call leaves on its user. */
export async function digestTables(lender: Lender) {
  const tables = await rowsOf(
    lender,
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'job_runners'",
  );
  const digests = tables.map(
    ({tablename}) => `
      select '${tablename}' as name, md5(string_agg(line, '' order by line))
      from (
        select (to_jsonb(t) - 'last_sync_at' - 'last_used_at')::text as line
        from ${tablename} t
      ) lines`,
  );
  return rowsOf(lender, `${digests.join(' union all ')} order by name`);
}
