import type {Fix} from '../records/values';
import {isGap} from './fixes';
import {measureShift, readOdometers} from './odometer';
import {sift} from './sift';

function draw<F extends Fix>(segments: F[][] | undefined, fix: F) {
  const segment = segments?.[segments.length - 1];
  const last = segment?.[segment.length - 1];
  if (!segments || !segment || !last || isGap(last, fix)) {
    return [...(segments ?? []), [fix]];
  }
  segment.push(fix);
  return segments;
}

/** Takes each shift's fixes, all in order of time. */
export const traceTrail = <F extends Fix>(shifts: F[][]) => ({
  /** Plausible fixes in order, with a gap between one segment and the next. */
  segments: shifts.flatMap(fixes => sift(fixes, draw<F>).runs.flat()),
  ...readOdometers(shifts.map(fixes => measureShift(fixes))),
});
