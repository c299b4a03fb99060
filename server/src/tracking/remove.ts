import type {Institution} from '@vereda/domain/records/institution';
import {DAYS_ON_PHONE} from '@vereda/domain/sync/entities';
import {addDays, dayOf, spanOf} from '@vereda/domain/time/calendar';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import {readInstitution} from '../institution/settings';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import {forgetTally, lockTrail} from './trails';

/** Pings go a whole day at a time, so that no day is ever totalled from a part of it. */
export function keptSince(now: string, institution: Institution) {
  const {timeZone, pingRetentionDays} = institution;
  const firstDay = addDays(dayOf(now, timeZone), -pingRetentionDays);
  return spanOf(firstDay, 'day', timeZone).from;
}

async function pruneTrail(tx: Transaction, agentId: string) {
  const since = keptSince(tx.now, await readInstitution(tx));
  await tx.db
    .deleteFrom('pings')
    .where('agentId', '=', agentId)
    .where('at', '<', since)
    .execute();
  forgetTally(tx, agentId);
  const longAgo = toInstant(Date.parse(tx.now) - DAYS_ON_PHONE * DAY_MS);
  const old = await tx.db
    .selectFrom('shifts')
    .innerJoin('feed', 'feed.entityId', 'shifts.id')
    .select('id')
    .where(eb => eb.and({agentId, entity: 'shift', state: 'shared'}))
    .where('startedAt', '<', longAgo)
    .execute();
  old.forEach(({id}) => tx.feed.withdraw(agentId, 'shift', id));
}

/** One agent at a time, which keeps each transaction short and on the index. */
export async function pruneTrails({db, write}: Services) {
  const agents = await db
    .selectFrom('shifts')
    .select('agentId')
    .distinct()
    .execute();
  for (const {agentId} of agents) {
    await write(tx => pruneTrail(tx, agentId));
  }
}

/** The daily totals hold no place, so they stay for metrics. */
export async function eraseTrail(tx: Transaction, agentId: string) {
  await lockTrail(tx, agentId);
  await tx.db.deleteFrom('trails').where('id', '=', agentId).execute();
  await tx.db.deleteFrom('pings').where('agentId', '=', agentId).execute();
  const shifts = await tx.db
    .deleteFrom('shifts')
    .where('agentId', '=', agentId)
    .returning('id')
    .execute();
  shifts.forEach(({id}) => tx.feed.withdraw(agentId, 'shift', id));
}
