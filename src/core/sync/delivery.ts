import {ATTEMPTS_BEFORE_ERROR, backoffMs} from '@vereda/domain/sync/backoff';
import {ERRORS, type ErrorCode} from '@vereda/domain/wire/errors';
import type {ProblemCode} from '../Fault';
import type {Delivery} from '../records/entry';

const WORTH_REPEATING: ErrorCode[] = [
  'missing_parent',
  'rate_limited',
  'attachment_damaged',
];

/** Whether sending the same thing again could only get the same answer. */
export const isDefinite = (code: ErrorCode) =>
  ERRORS[code][0] < 500 && !WORTH_REPEATING.includes(code);

/** No signal and no valid sign-in are not the item's doing, so they use up no attempt. */
export const costsAnAttempt = (code: ProblemCode) =>
  !['unreachable', 'unauthenticated', 'user_deactivated'].includes(code);

export const afterFailure = (
  {attempts}: Delivery,
  lastError: ProblemCode,
  now: number,
): Delivery => ({
  attempts: attempts + 1,
  nextAt: now + backoffMs(attempts + 1),
  lastError,
});

export function isDue(
  {attempts, nextAt = 0, isRefused}: Delivery,
  now: number,
) {
  const hasClockGoneBack = nextAt - now > backoffMs(attempts);
  return !isRefused && (nextAt <= now || hasClockGoneBack);
}

export const needsAttention = ({attempts, isRefused}: Delivery) =>
  Boolean(isRefused) || attempts >= ATTEMPTS_BEFORE_ERROR;
