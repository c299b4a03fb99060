import type {Fix} from '../records/values';
import {isReachable, isSound} from './fixes';

const FIXES_TO_OVERRULE = 3;

/** A shift's plausible fixes, in runs that someone could have travelled. */
export interface Sifted<F extends Fix, Run> {
  runs: Run[];
  /** How the last run ends. */
  tail: F[];
  /** The fixes since then, which agree with each other and not with it. */
  rivals: F[];
}

/**
 * Takes fixes in order of time, all at once or going on from `before`. Several that
 * agree overrule the ones before, or one wild first fix would hide the whole day.
 */
export function sift<F extends Fix, Run>(
  fixes: F[],
  extend: (run: Run | undefined, fix: F) => Run,
  before: Sifted<F, Run> = {runs: [], tail: [], rivals: []},
): Sifted<F, Run> {
  const runs = [...before.runs];
  let {tail, rivals} = before;
  function accept(fix: F) {
    runs.push(extend(tail.length > 0 ? runs.pop() : undefined, fix));
    tail = [...tail, fix].slice(-FIXES_TO_OVERRULE);
    rivals = [];
  }

  for (const fix of fixes.filter(isSound)) {
    const follows = (earlier: F[]) =>
      earlier.slice(-1).every(last => isReachable(last, fix));
    if (follows(tail)) {
      accept(fix);
      continue;
    }
    rivals = follows(rivals) ? [...rivals, fix] : [fix];
    if (rivals.length === FIXES_TO_OVERRULE) {
      if (tail.length < FIXES_TO_OVERRULE) {
        runs.pop();
      }
      tail = [];
      rivals.forEach(accept);
    }
  }
  return {runs, tail, rivals};
}
