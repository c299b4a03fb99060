import {distanceM} from '../geo/distance';
import type {Fix} from '../records/values';
import {DEFAULT_SPEED_KMH} from '../routes/travel';
import {HOUR_MS, MINUTE_MS} from '../time/units';
import {kmh, msBetween} from './fixes';
import {hasMoved} from './trail';

/** A shorter halt, as in traffic, is part of the trip. */
const STAY_MS = 5 * MINUTE_MS;
const SHORTEST_TRIP_M = 300;

/** The default speed weighs as much as this many hours of the agent's own trips. */
const DEFAULT_WEIGHT_H = 0.5;
const SLOWEST_KMH = 2;
const FASTEST_KMH = 60;

/** Trips from one stay to the next: their straight-line length and their time, summed. */
interface Trips {
  tripM: number;
  tripMs: number;
}

function tripsIn([first, ...rest]: Fix[]) {
  const trips: {from: Fix; to: Fix}[] = [];
  let [place, previous] = [first, first];
  for (const fix of rest) {
    if (place && previous && hasMoved(place, fix)) {
      const trip = trips[trips.length - 1];
      if (trip && msBetween(place, previous) < STAY_MS) {
        trip.to = fix;
      } else {
        trips.push({from: previous, to: fix});
      }
      place = fix;
    }
    previous = fix;
  }
  return trips;
}

export function sumTrips(segments: Fix[][]): Trips {
  const sum = {tripM: 0, tripMs: 0};
  for (const {from, to} of segments.flatMap(tripsIn)) {
    const metres = Math.round(distanceM(from, to));
    if (metres >= SHORTEST_TRIP_M) {
      sum.tripM += metres;
      sum.tripMs += msBetween(from, to);
    }
  }
  return sum;
}

/** Straight-line km/h. It starts at the default and moves towards the agent's own. */
export function learnSpeed({tripM, tripMs}: Trips) {
  const speed = kmh(
    tripM + DEFAULT_SPEED_KMH * DEFAULT_WEIGHT_H * 1000,
    tripMs + DEFAULT_WEIGHT_H * HOUR_MS,
  );
  const bounded = Math.min(FASTEST_KMH, Math.max(SLOWEST_KMH, speed));
  return Math.round(bounded * 10) / 10;
}
