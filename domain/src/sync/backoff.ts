import {MINUTE_MS} from '../time/units';

const LONGEST_WAIT_MIN = 30;

/** An item shows its error after this many attempts, and keeps trying. */
export const ATTEMPTS_BEFORE_ERROR = 8;

/** The wait after a failed attempt: 1, 2, 4, 8, 16, then 30 minutes. */
export const backoffMs = (attempts: number) =>
  Math.min(2 ** (attempts - 1), LONGEST_WAIT_MIN) * MINUTE_MS;
