import {distanceM} from '../geo/distance';
import {CHECK_IN_FLAGS, type CheckIn} from '../records/appointment';
import type {Point} from '../records/values';
import {isFresh, isPrecise} from '../tracking/fixes';

export const CHECK_IN_RADIUS_M = 300;

/** Weighs the evidence that an agent was at a place. A stale fix is no evidence. */
export function assessCheckIn(
  place: Point,
  {at, fix}: Pick<CheckIn, 'at' | 'fix'>,
): CheckIn {
  if (!fix || !isFresh(fix, Date.parse(at))) {
    return {at, flags: ['noGps']};
  }
  const metres = Math.round(distanceM(place, fix));
  const doubts = {
    noGps: false,
    distant: metres > CHECK_IN_RADIUS_M,
    mocked: fix.mocked,
    imprecise: !isPrecise(fix),
  };
  return {
    at,
    fix,
    distanceM: metres,
    flags: CHECK_IN_FLAGS.filter(flag => doubts[flag]),
  };
}
