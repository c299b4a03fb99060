import {distanceM} from '../geo/distance';
import type {Point} from '../records/values';
import {HOUR_MS, SECOND_MS} from '../time/units';

/** Straight-line km/h: about 20 km/h along roads a third longer than the line. */
export const DEFAULT_SPEED_KMH = 15;

/** In whole metres and seconds, so that sums are exact and equal routes tie. */
export function legBetween(
  from: Point | undefined,
  to: Point,
  speedKmh: number,
) {
  const metres = from ? Math.round(distanceM(from, to)) : 0;
  const hours = metres / 1000 / speedKmh;
  return {
    distanceM: metres,
    travelMs: Math.round((hours * HOUR_MS) / SECOND_MS) * SECOND_MS,
  };
}
