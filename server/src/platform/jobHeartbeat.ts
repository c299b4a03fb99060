import type pg from 'pg';
import {SECOND_MS} from '@vereda/domain/time/units';
import type {Log} from './log';

const BEAT_MS = 10 * SECOND_MS;
const DEAD_AFTER = '45 seconds';

export const heartbeatMigrations = {
  '002-a-jobs': `
    create table job_runners (id text primary key, seen_at timestamptz not null);
  `,
};

const BEAT = `
  with beat as (
    insert into job_runners values ($1, now())
    on conflict (id) do update set seen_at = now()
  ), dead as (
    delete from job_runners where id <> $1 and seen_at < now() - $2::interval
    returning id
  )
  select graphile_worker.force_unlock_workers(array_agg(locked_by))
  from graphile_worker.jobs
  where locked_by <> $1 and locked_at < now() - $2::interval
    and locked_by not in (select id from job_runners except table dead)
  having count(*) > 0`;

/**
 * Shows that this runner lives, and frees the jobs of any that has died, which
 * graphile-worker would keep locked for four hours. Gives a way to stop.
 */
export async function startHeartbeat(
  pool: pg.Pool,
  log: Log,
  runnerId: () => string,
) {
  const beat = () =>
    pool
      .query(BEAT, [runnerId(), DEAD_AFTER])
      .catch(err => log.warn({err}, 'job heartbeat failed'));
  await beat();
  const timer = setInterval(beat, BEAT_MS);
  return () => clearInterval(timer);
}
