import type {Institution} from '@vereda/domain/records/institution';
import {dayOf, spanOf} from '@vereda/domain/time/calendar';
import {sumTrips} from '@vereda/domain/tracking/speed';
import type {Transaction} from '../platform/transaction';
import {readTrail} from './read';

/** Puts one agent's shifts, pings and erasure in a line. False once they are deactivated. */
export async function lockTrail({db}: Transaction, agentId: string) {
  const {active} = await db
    .selectFrom('users')
    .select('active')
    .where('id', '=', agentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return active;
}

async function totalDay(
  tx: Transaction,
  agentId: string,
  day: string,
  institution: Institution,
) {
  const trail = await readTrail(tx, agentId, day, institution);
  const plausible = trail.segments.flat();
  const totals = {
    pings: trail.pings,
    implausible: trail.pings - plausible.length,
    mocked: trail.mocked,
    jumps: trail.jumps,
    distanceM: trail.distanceM,
    ...sumTrips(trail.segments),
  };
  await tx.db
    .insertInto('pingDays')
    .values({agentId, day, ...totals})
    .onConflict(row => row.columns(['agentId', 'day']).doUpdateSet(totals))
    .execute();
  return plausible.at(-1);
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
    const {from, to} = spanOf(day, 'day', institution.timeZone);
    const last = await totalDay(tx, agentId, day, institution);
    doneUntil = to;

    if (last) {
      const {at, lat, lng, accuracyM, battery} = last;
      const position = {agentId, at, lat, lng, accuracyM, battery};
      await tx.db
        .insertInto('agentPositions')
        .values(position)
        .onConflict(row =>
          row
            .column('agentId')
            .doUpdateSet(position)
            .where('agentPositions.at', '<', to),
        )
        .execute();
    } else {
      await tx.db
        .deleteFrom('agentPositions')
        .where('agentId', '=', agentId)
        .where('at', '>=', from)
        .where('at', '<', to)
        .execute();
    }
  }
}
