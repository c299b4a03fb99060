import {setImmediate} from 'node:timers/promises';

const SLICE_MS = 1;

/** A computation that yields wherever it may be paused. */
export type Work<Result> = Generator<void, Result, void>;

/** The clock decides only where the work pauses, never how much of it is done. */
export async function runInSlices<Result>(work: Work<Result>) {
  let pauseAt = performance.now() + SLICE_MS;
  let step = work.next();
  while (!step.done) {
    if (performance.now() >= pauseAt) {
      await setImmediate();
      pauseAt = performance.now() + SLICE_MS;
    }
    step = work.next();
  }
  return step.value;
}
