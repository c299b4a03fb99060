import {MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import type {Device} from '@core/device';

const MAX_AGE_MS = 5 * MINUTE_MS;
const WARM_UP_MS = 30 * SECOND_MS;
const SUBMIT_WAIT_MS = 1.5 * SECOND_MS;

/** Lets the GPS find itself while the agent reviews, so that Submit has a fix at hand. */
export async function warmUpGps({location}: Device) {
  if ((await location.requestPermission()) === 'granted') {
    await location.currentFix({timeoutMs: WARM_UP_MS, maxAgeMs: MAX_AGE_MS});
  }
}

/** Where the agent is, if the phone can say so in a moment. An old or mocked fix says nothing. */
export async function presentPlace({location, clock}: Device) {
  const fix = await Promise.race([
    location
      .currentFix({timeoutMs: SUBMIT_WAIT_MS, maxAgeMs: MAX_AGE_MS})
      .catch(() => undefined),
    new Promise<void>(resolve => clock.after(SUBMIT_WAIT_MS, resolve)),
  ]);
  return fix && !fix.mocked && clock.now() - Date.parse(fix.at) <= MAX_AGE_MS
    ? fix
    : undefined;
}
