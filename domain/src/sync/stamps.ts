import {DAY_MS, MINUTE_MS, toInstant} from '../time/units';

/** A clock this far from the server's is wrong, and not just on a slow link. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

const LONGEST_OFFLINE_MS = 30 * DAY_MS;

// What a phone's clock stamps. A visit's start is chosen, so it is not here.
const STAMPS = new Set([
  'at',
  'consentAt',
  'createdAt',
  'endedAt',
  'startedAt',
  'submittedAt',
  'updatedAt',
]);
const HOLDERS_OF_STAMPS = new Set(['checkIn', 'fix']);

/** Two clocks, read at the same moment. */
export interface ClockReadings {
  phoneMs: number;
  serverMs: number;
}

/** Whether one moment can come after another within a single spell offline. */
export const couldFollow = (laterMs: number, earlierMs: number) =>
  laterMs - earlierMs >= -CLOCK_TOLERANCE_MS &&
  laterMs - earlierMs <= LONGEST_OFFLINE_MS;

function correctStamp(stamp: string, {phoneMs, serverMs}: ClockReadings) {
  const stampMs = Date.parse(stamp);
  const skew = serverMs - phoneMs;
  // A stamp from before the clock went wrong is already right.
  const isFromWrongClock =
    Math.abs(skew) > CLOCK_TOLERANCE_MS && couldFollow(phoneMs, stampMs);
  const corrected = Math.min(stampMs + (isFromWrongClock ? skew : 0), serverMs);
  return corrected === stampMs ? stamp : toInstant(corrected);
}

/** Moves a record's stamps onto the server's clock, none into the future. */
export function correctStamps<Stamped extends object>(
  record: Stamped,
  clocks: ClockReadings,
): Stamped {
  const corrections: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(record)) {
    if (value && STAMPS.has(key)) {
      corrections[key] = correctStamp(value, clocks);
    } else if (value && HOLDERS_OF_STAMPS.has(key)) {
      corrections[key] = correctStamps(value, clocks);
    }
  }
  return {...record, ...corrections};
}
