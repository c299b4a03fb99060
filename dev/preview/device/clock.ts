import type {Clock} from '@core/device/system';
import type {ConditionsStore} from './conditions';

/** Moving it forward brings timers nearer. As on a phone, moving it back does not delay them. */
export const createClock = (conditions: ConditionsStore): Clock => ({
  now: () => Date.now() + conditions.getState().clockOffsetMs,
  after(delayMs, run) {
    let dueAt = performance.now() + delayMs;
    let timer = setTimeout(fire, delayMs);
    const unsubscribe = conditions.subscribe((after, before) => {
      const skippedMs = after.clockOffsetMs - before.clockOffsetMs;
      if (skippedMs > 0 && after !== setUnder) {
        dueAt -= skippedMs;
        clearTimeout(timer);
        timer = setTimeout(fire, Math.max(0, dueAt - performance.now()));
      }
    });
    // A timer set in answer to a move must not count that move again.
    const setUnder = conditions.getState();

    function stop() {
      clearTimeout(timer);
      unsubscribe();
    }
    function fire() {
      stop();
      run();
    }
    return stop;
  },
});
