import moment from 'moment-timezone';

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

const DAY_FORMAT = 'YYYY-MM-DD';

// Stored values are formatted in English, since some locales change the digits.
const inZone = (at: string | number, timeZone: string) =>
  moment.tz(new Date(at).getTime(), timeZone).locale('en');
const onCalendar = (day: string) => moment.utc(day, DAY_FORMAT, 'en');

export const timeZones = () => moment.tz.names();
export const isTimeZone = (name: string) => moment.tz.zone(name) !== null;

/** The calendar day on which an instant falls in a zone. */
export const dayOf = (at: string | number, timeZone: string) =>
  inZone(at, timeZone).format(DAY_FORMAT);

/** The wall-clock time, HH:mm, of an instant in a zone. */
export const timeOf = (at: string | number, timeZone: string) =>
  inZone(at, timeZone).format('HH:mm');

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
