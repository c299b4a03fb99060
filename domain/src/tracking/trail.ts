import {distanceM} from '../geo/distance';
import type {Fix} from '../records/values';
import {MINUTE_MS} from '../time/units';
import {isReachable, isSound, msBetween} from './fixes';

/** A silence longer than this is a gap in the trail. */
export const GAP_MS = 10 * MINUTE_MS;

const JITTER_M = 25;
const FIXES_TO_OVERRULE = 3;

/**
 * The plausible fixes, in runs that someone could have travelled. Several that
 * agree overrule the ones before, or one wild first fix would hide the whole day.
 */
function plausibleRuns<F extends Fix>(fixes: readonly F[]) {
  const runs: F[][] = [];
  let run: F[] = [];
  let rivals: F[] = [];
  for (const fix of fixes.filter(isSound)) {
    const follows = (before: F[]) =>
      before.slice(-1).every(last => isReachable(last, fix));
    if (follows(run)) {
      run.push(fix);
      rivals = [];
      continue;
    }
    rivals = follows(rivals) ? [...rivals, fix] : [fix];
    if (rivals.length === FIXES_TO_OVERRULE) {
      if (run.length >= FIXES_TO_OVERRULE) {
        runs.push(run);
      }
      [run, rivals] = [rivals, []];
    }
  }
  return [...runs, run];
}

/** Whether the distance between two fixes is more than their own wandering. */
export const hasMoved = (from: Fix, to: Fix) =>
  distanceM(from, to) > Math.max(JITTER_M, from.accuracyM + to.accuracyM);

function travelledM([first, ...rest]: Fix[]) {
  let metres = 0;
  let from = first;
  for (const fix of rest) {
    if (from && hasMoved(from, fix)) {
      metres += distanceM(from, fix);
      from = fix;
    }
  }
  return metres;
}

function splitAtGaps<F extends Fix>(run: F[]) {
  const segments: F[][] = [];
  let segment: F[] = [];
  for (const fix of run) {
    const last = segment[segment.length - 1];
    if (!last || msBetween(last, fix) > GAP_MS) {
      segment = [];
      segments.push(segment);
    }
    segment.push(fix);
  }
  return segments;
}

interface Trail<F extends Fix> {
  /** Plausible fixes in order, with a gap between one segment and the next. */
  segments: F[][];
  /** A gap within a shift counts as a straight line. Travel between shifts does not count. */
  distanceM: number;
  /** How often the position leapt impossibly far, and stayed there. */
  jumps: number;
}

/** Takes each shift's fixes, all in order of time. */
export function traceTrail<F extends Fix>(shifts: F[][]): Trail<F> {
  const runs = shifts.flatMap(plausibleRuns);
  return {
    segments: runs.flatMap(splitAtGaps),
    jumps: runs.length - shifts.length,
    distanceM: Math.round(runs.reduce((sum, run) => sum + travelledM(run), 0)),
  };
}
