import {distanceM} from '../geo/distance';
import type {Fix} from '../records/values';
import {MINUTE_MS} from '../time/units';
import {isGap, msBetween} from './fixes';
import {sift, type Sifted} from './sift';
import type {Trips} from './speed';

const JITTER_M = 25;
/** A shorter halt, as in traffic, is part of the trip. */
const STAY_MS = 5 * MINUTE_MS;
const SHORTEST_TRIP_M = 300;

/** One run so far. Its trips are those that have ended. */
interface Reading extends Trips {
  distanceM: number;
  last: Fix;
  measuredTo: Fix;
  tripStart?: Fix;
  arrival: Fix;
}

/** All that measuring a shift's next fix needs of the earlier ones. */
export type Odometer<F extends Fix> = Sifted<F, Reading>;

/** Whether the distance between two fixes is more than their own wandering. */
const hasMoved = (from: Fix, to: Fix) =>
  distanceM(from, to) > Math.max(JITTER_M, from.accuracyM + to.accuracyM);

function endTrip({tripStart, ...reading}: Reading): Reading {
  const metres = tripStart
    ? Math.round(distanceM(tripStart, reading.arrival))
    : 0;
  if (tripStart && metres >= SHORTEST_TRIP_M) {
    reading.tripM += metres;
    reading.tripMs += msBetween(tripStart, reading.arrival);
  }
  return reading;
}

function followTrip(reading: Reading, fix: Fix): Reading {
  const {last, tripStart, arrival} = reading;
  if (isGap(last, fix)) {
    return {...endTrip(reading), arrival: fix};
  }
  if (!hasMoved(arrival, fix)) {
    return reading;
  }
  return tripStart && msBetween(arrival, last) < STAY_MS
    ? {...reading, arrival: fix}
    : {...endTrip(reading), tripStart: last, arrival: fix};
}

function advance(reading: Reading | undefined, fix: Fix): Reading {
  if (!reading) {
    return {
      distanceM: 0,
      tripM: 0,
      tripMs: 0,
      last: fix,
      measuredTo: fix,
      arrival: fix,
    };
  }
  const next = {...followTrip(reading, fix), last: fix};
  if (hasMoved(next.measuredTo, fix)) {
    next.distanceM += distanceM(next.measuredTo, fix);
    next.measuredTo = fix;
  }
  return next;
}

export const measureShift = <F extends Fix>(fixes: F[], before?: Odometer<F>) =>
  sift<F, Reading>(fixes, advance, before);

export function readOdometers(shifts: Odometer<Fix>[]) {
  const runs = shifts.flatMap(shift => shift.runs.map(endTrip));
  const total = (figure: 'distanceM' | keyof Trips) =>
    Math.round(runs.reduce((sum, run) => sum + run[figure], 0));
  return {
    /** A gap within a shift counts as a straight line. Travel between shifts does not count. */
    distanceM: total('distanceM'),
    tripM: total('tripM'),
    tripMs: total('tripMs'),
    /** How often the position leapt impossibly far, and stayed there. */
    jumps: shifts.flatMap(shift => shift.runs.slice(1)).length,
  };
}
