import {SECOND_MS} from '@vereda/domain/time/units';
import {FRESH_FIX_MS, isFresh, isSound} from '@vereda/domain/tracking/fixes';
import type {Device} from '@core/device';

const SUBMIT_WAIT_MS = 1.5 * SECOND_MS;

/** Where the agent is, if the phone can say so in time and be believed. */
export async function presentPlace(
  {location, clock}: Device,
  timeoutMs = SUBMIT_WAIT_MS,
) {
  const fix = await Promise.race([
    location
      .currentFix({timeoutMs, maxAgeMs: FRESH_FIX_MS})
      .catch(() => undefined),
    new Promise<void>(resolve => clock.after(timeoutMs, resolve)),
  ]);
  return fix && isSound(fix) && isFresh(fix, clock.now()) ? fix : undefined;
}
