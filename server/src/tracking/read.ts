import {sql} from 'kysely';
import type {Institution} from '@vereda/domain/records/institution';
import type {Shift} from '@vereda/domain/records/shift';
import {isWithin, spanOf, type Span} from '@vereda/domain/time/calendar';
import {HOUR_MS, toInstant} from '@vereda/domain/time/units';
import {shiftSpan} from '@vereda/domain/tracking/shifts';
import {learnSpeed} from '@vereda/domain/tracking/speed';
import {traceTrail} from '@vereda/domain/tracking/trail';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';
import {readPings, type Ping} from './pings';

/** From one cut-off to the next, on the night that the clocks go back. */
const LONGEST_SHIFT_MS = 25 * HOUR_MS;
const DAYS_TO_LEARN_FROM = 20;

const toShift = (row: Tables['shifts']): Shift => ({
  ...row,
  endedAt: row.endedAt ?? undefined,
  edit: row.edit ?? undefined,
});

export async function loadShifts({db}: Reader, ids: string[]) {
  const rows = await db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  return rows.map(toShift);
}

/** The agents' shifts that touch a span of time, in order, each with its own span. */
export async function readShiftsDuring(
  {db}: Reader,
  agentIds: string[],
  {from, to}: Span,
  institution: Institution,
) {
  const rows = await db
    .selectFrom('shifts')
    .selectAll()
    .where('agentId', '=', anyOf(agentIds))
    .where('startedAt', '>', toInstant(Date.parse(from) - LONGEST_SHIFT_MS))
    .where('startedAt', '<=', to)
    .orderBy('startedAt')
    .execute();
  return rows
    .map(toShift)
    .map(shift => ({...shift, span: shiftSpan(shift, institution)}))
    .filter(({span}) => span.to > from);
}

export type SpannedShift = Shift & {span: Span};

/** Two phones can run overlapping shifts, so a ping belongs to the first that holds it. */
export function groupByShift(pings: Ping[], shifts: SpannedShift[]) {
  const ids = pings.map(
    ({at}) => shifts.find(({span}) => isWithin(at, span))?.id ?? 'none',
  );
  return new Map(
    [...new Set(ids)].map(id => [
      id,
      pings.filter((_, index) => ids[index] === id),
    ]),
  );
}

export async function readDay(
  reader: Reader,
  agentId: string,
  whole: Span,
  institution: Institution,
) {
  const [shifts, pings] = await Promise.all([
    readShiftsDuring(reader, [agentId], whole, institution),
    readPings(reader, agentId, whole),
  ]);
  return {shifts, pings};
}

/** An agent's day: its shifts, its plausible pings between gaps, and the distance. Checks no scope. */
export async function readTrail(
  reader: Reader,
  agentId: string,
  day: string,
  institution: Institution,
) {
  const whole = spanOf(day, 'day', institution.timeZone);
  const {shifts, pings} = await readDay(reader, agentId, whole, institution);
  return {
    ...traceTrail([...groupByShift(pings, shifts).values()]),
    shifts,
    mocked: pings.filter(ping => ping.mocked).length,
  };
}

/** Straight-line km/h, from the agent's latest days on the road. */
export async function readSpeed({db}: Reader, agentId: string) {
  const latestDays = db
    .selectFrom('pingDays')
    .select(['tripM', 'tripMs'])
    .where('agentId', '=', agentId)
    .orderBy('day', 'desc')
    .limit(DAYS_TO_LEARN_FROM);
  return learnSpeed(
    await db
      .selectFrom(latestDays.as('days'))
      .select([
        sql<number>`coalesce(sum(trip_m), 0)`.as('tripM'),
        sql<number>`coalesce(sum(trip_ms), 0)`.as('tripMs'),
      ])
      .executeTakeFirstOrThrow(),
  );
}
