import {addDays, addPeriods, firstDayOf, type Period} from '../time/calendar';
import {DAY_MS} from '../time/units';

/** Calendar days, both ends included. It is empty when `to` comes first. */
export interface Days {
  from: string;
  to: string;
}

const DAYS_CHARTED_FOR_A_DAY = 7;

export const lengthOf = ({from, to}: Days) =>
  Math.max(0, (Date.parse(to) - Date.parse(from)) / DAY_MS + 1);

export const eachDay = (days: Days) =>
  Array.from({length: lengthOf(days)}, (_, index) => addDays(days.from, index));

export function periodAround(day: string, period: Period): Days {
  const from = firstDayOf(day, period);
  return {from, to: addDays(addPeriods(from, 1, period), -1)};
}

export const daysEnding = (to: string, length: number): Days => ({
  from: addDays(to, 1 - length),
  to,
});

const firstOf = (days: Days, length: number): Days => ({
  from: days.from,
  to: addDays(days.from, Math.min(length, lengthOf(days)) - 1),
});

/** The days behind a report. A running period is compared with as many days of the one before. */
export function timeframeOf(day: string, period: Period, today: string) {
  const whole = periodAround(day, period);
  const before = periodAround(addDays(whole.from, -1), period);
  const elapsed = lengthOf({from: whole.from, to: today});
  return {
    whole,
    counted: firstOf(whole, elapsed),
    compared: today < whole.to ? firstOf(before, elapsed) : before,
    charted: period === 'day' ? daysEnding(day, DAYS_CHARTED_FOR_A_DAY) : whole,
  };
}
