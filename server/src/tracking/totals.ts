import {sql} from 'kysely';
import type {Institution} from '@vereda/domain/records/institution';
import {dayOf, isWithin, spanOf, type Span} from '@vereda/domain/time/calendar';
import {
  measureShift,
  readOdometers,
  type Odometer,
} from '@vereda/domain/tracking/odometer';
import {PREPARED} from '../platform/database/statements';
import {sealedJson} from '../platform/sealing/seal';
import type {Transaction} from '../platform/transaction';
import type {Ping} from './pings';
import {groupByShift, readDay, type SpannedShift} from './read';
import type {Trail} from './trails';

/** How far a day has been totalled, so that its next ping need not read the rest. */
interface Tally {
  day: string;
  /** From its last ping to its end. */
  rest: Span;
  /** The settings that decided which day and shift each ping is in. */
  hours: string;
  pings: number;
  mocked: number;
  byShift: Record<string, Odometer<Ping>>;
}

const sealedTally = sealedJson<Tally>('tally');

const hoursOf = ({timeZone, shiftCutoff}: Institution) =>
  `${timeZone} ${shiftCutoff}`;

function saveTally(tx: Transaction, {id, key}: Trail, tally: Tally) {
  const {day, rest, pings, mocked} = tally;
  const odometers = Object.values(tally.byShift);
  const totals = {pings, mocked, ...readOdometers(odometers)};
  const latestId = odometers.flatMap(({tail}) => tail).at(-1)?.id ?? null;
  tx.send(
    tx.db
      .insertInto('pingDays')
      .values({agentId: id, day, ...totals})
      .onConflict(row => row.columns(['agentId', 'day']).doUpdateSet(totals))
      .modifyEnd(PREPARED),
  );
  tx.send(sql`
    update trails set sealed_tally = ${sealedTally.seal(key, id, tally)}, latest_ping_id = coalesce(
      (select id from pings where id = latest_ping_id and at >= ${rest.to}),
      ${latestId},
      latest_ping_id
    )
    where id = ${id} ${PREPARED}`);
}

function count(tally: Tally, pings: Ping[], shifts: SpannedShift[]): Tally {
  const byShift = {...tally.byShift};
  for (const [shiftId, fixes] of groupByShift(pings, shifts)) {
    byShift[shiftId] = measureShift(fixes, byShift[shiftId]);
  }
  return {
    ...tally,
    rest: {...tally.rest, from: pings.at(-1)?.at ?? tally.rest.from},
    pings: tally.pings + pings.length,
    mocked: tally.mocked + pings.filter(ping => ping.mocked).length,
    byShift,
  };
}

/** Totals from their start the days on which these pings came or went. */
export async function retotal(
  tx: Transaction,
  trail: Trail,
  changed: {at: string}[],
  institution: Institution,
) {
  const {timeZone} = institution;
  const days = new Set(changed.map(({at}) => dayOf(at, timeZone)));
  for (const day of [...days].sort()) {
    const rest = spanOf(day, 'day', timeZone);
    const {pings, shifts} = await readDay(tx, trail.id, rest, institution);
    const empty = {
      day,
      rest,
      hours: hoursOf(institution),
      pings: 0,
      mocked: 0,
      byShift: {},
    };
    saveTally(tx, trail, count(empty, pings, shifts));
  }
}

/** Takes pings in order of time. A late one changes which of its neighbours are plausible. */
export async function addToTotals(
  tx: Transaction,
  trail: Trail,
  added: Ping[],
  shifts: SpannedShift[],
  institution: Institution,
) {
  if (added.length === 0) {
    return;
  }
  const tally =
    trail.sealedTally &&
    sealedTally.open(trail.key, trail.id, trail.sealedTally);
  if (
    tally?.hours === hoursOf(institution) &&
    added.every(({at}) => at !== tally.rest.from && isWithin(at, tally.rest))
  ) {
    saveTally(tx, trail, count(tally, added, shifts));
  } else {
    await retotal(tx, trail, added, institution);
  }
}
