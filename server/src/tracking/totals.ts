import {sql} from 'kysely';
import type {Institution} from '@vereda/domain/records/institution';
import {dayOf, spanOf} from '@vereda/domain/time/calendar';
import {sumTrips} from '@vereda/domain/tracking/speed';
import {lockUser} from '../accounts/store';
import type {Transaction} from '../platform/transaction';
import {readTrail} from './read';

/** Puts one agent's shifts, pings and erasure in a line. False once they are deactivated. */
export const lockTrail = async (tx: Transaction, agentId: string) =>
  (await lockUser(tx, agentId)).active;

async function totalDay(
  tx: Transaction,
  agentId: string,
  day: string,
  institution: Institution,
) {
  const trail = await readTrail(tx, agentId, day, institution);
  const totals = {
    pings: trail.pings,
    mocked: trail.mocked,
    jumps: trail.jumps,
    distanceM: trail.distanceM,
    ...sumTrips(trail.segments),
  };
  tx.send(
    tx.db
      .insertInto('pingDays')
      .values({agentId, day, ...totals})
      .onConflict(row => row.columns(['agentId', 'day']).doUpdateSet(totals)),
  );
  return trail.segments.at(-1)?.at(-1);
}

/**
 * Works out the totals and the latest position again for the days on which pings
 * came or went. A late ping changes which of its neighbours are plausible.
 */
export async function retotal(
  tx: Transaction,
  agentId: string,
  changed: {at: string}[],
  institution: Institution,
) {
  let doneUntil = '';
  for (const instant of changed.map(({at}) => at).sort()) {
    if (instant < doneUntil) {
      continue;
    }
    const day = dayOf(instant, institution.timeZone);
    doneUntil = spanOf(day, 'day', institution.timeZone).to;
    const last = await totalDay(tx, agentId, day, institution);
    if (last) {
      tx.send(sql`
        update trails set latest_ping_id = ${last.id}
        where id = ${agentId} and not exists (
          select from pings where pings.id = latest_ping_id and at >= ${doneUntil}
        )
      `);
    }
  }
}
