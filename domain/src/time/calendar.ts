import moment from 'moment-timezone';
import {MINUTE_MS, toInstant} from './units';

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

const DAY_FORMAT = 'YYYY-MM-DD';

/** What a zone's clocks show at an instant, in ISO form. */
function wallClock(at: string | number, timeZone: string) {
  const ms = new Date(at).getTime();
  const minutesBehind = moment.tz.zone(timeZone)?.utcOffset(ms) ?? 0;
  return toInstant(ms - minutesBehind * MINUTE_MS);
}

// Stored values are formatted in English, since some locales change the digits.
const onCalendar = (day: string) => moment.utc(day, DAY_FORMAT, 'en');

export const isTimeZone = (name: string) => moment.tz.zone(name) !== null;

/** The calendar day on which an instant falls in a zone. */
export const dayOf = (at: string | number, timeZone: string) =>
  wallClock(at, timeZone).slice(0, 10);

/** The wall-clock time, HH:mm, of an instant in a zone. */
export const timeOf = (at: string | number, timeZone: string) =>
  wallClock(at, timeZone).slice(11, 16);

export const instantAt = (day: string, time: string, timeZone: string) =>
  moment.tz(`${day}T${time}`, timeZone).toISOString();

export const addPeriods = (day: string, count: number, period: Period) =>
  onCalendar(day).add(count, period).format(DAY_FORMAT);

export const addDays = (day: string, count: number) =>
  addPeriods(day, count, 'day');

/** The first day of the period around a day. Weeks start on Monday. */
export const firstDayOf = (day: string, period: Period) =>
  onCalendar(day)
    .startOf(period === 'week' ? 'isoWeek' : period)
    .format(DAY_FORMAT);

/** Instants from `from` up to, but not including, `to`. */
export interface Span {
  from: string;
  to: string;
}

export function spanOf(day: string, period: Period, timeZone: string): Span {
  const first = firstDayOf(day, period);
  return {
    from: instantAt(first, '00:00', timeZone),
    to: instantAt(addPeriods(first, 1, period), '00:00', timeZone),
  };
}

export const isWithin = (at: string, {from, to}: Span) => at >= from && at < to;
