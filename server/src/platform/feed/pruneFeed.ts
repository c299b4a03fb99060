import {sql} from 'kysely';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import type {Services} from '../subject';

const HISTORY_MS = 180 * DAY_MS;

/** Forgets old steps with their deletes, so a cursor that needs them starts afresh. */
export async function pruneFeed({db, clock}: Services) {
  await sql`
    with horizon as (
      select stream, max(seq) as seq from feed_steps
      where at < ${toInstant(clock.now() - HISTORY_MS)} group by stream
    ), steps as (
      delete from feed_steps using horizon
      where feed_steps.stream = horizon.stream and feed_steps.seq < horizon.seq
      returning feed_steps.stream, feed_steps.seq
    )
    delete from feed
    using (select stream, max(seq) as seq from steps group by stream) forgotten
    where feed.stream = forgotten.stream and feed.seq <= forgotten.seq
      and state in ('withdrawn', 'erased')
  `.execute(db);
}
