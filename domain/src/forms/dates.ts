import {z} from 'zod';
import {toAsciiDigits} from '../text/digits';

export const ADULT_AGE = 18;
export const OLDEST_AGE = 120;

/** A real calendar date, as YYYY-MM-DD, from 1900 to 2999. */
export const isDay = (value: unknown): value is string =>
  typeof value === 'string' &&
  z.regexes.date.test(value) &&
  value >= '1900' &&
  value < '3000';

/** Reads day, month and year, as in 7/3/1984, or YYYY-MM-DD. No zone is involved. */
export function parseDay(typed: string) {
  const parts = toAsciiDigits(typed)
    .trim()
    .split(/[\s./-]+/)
    .map(part => part.padStart(2, '0'));
  const day = (parts[0]?.length === 4 ? parts : parts.reverse()).join('-');
  return isDay(day) ? day : undefined;
}

/** Whole years. Someone born on 29 February gains a year on 1 March. */
export function ageOn(day: string, birthDay: string) {
  const years = Number(day.slice(0, 4)) - Number(birthDay.slice(0, 4));
  return day.slice(5) < birthDay.slice(5) ? years - 1 : years;
}
