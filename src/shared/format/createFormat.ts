import moment from 'moment';
import 'moment/locale/es';
import type {TFunction} from 'i18next';
import {
  formatMoney,
  formatNumber,
  type MoneyFormat,
} from '@vereda/domain/numbers/format';
import type {Institution} from '@vereda/domain/records/institution';
import {addDays, dayOf, timeOf} from '@vereda/domain/time/calendar';
import {MINUTE_MS} from '@vereda/domain/time/units';

// Loading a locale also makes it moment's default.
moment.locale('en');

export type FormatSettings = MoneyFormat & Pick<Institution, 'timeZone'>;

/** An ISO instant or epoch milliseconds. */
type Instant = string | number;
/** An instant, or a calendar day as YYYY-MM-DD, which no zone shifts. */
type When = string | number;
type Figure = string | number;

const CALENDAR_DAY = /^\d{4}-\d{2}-\d{2}$/;
const NO_FIGURE = '—';

type DayStyle =
  'medium' | 'short' | 'long' | 'weekday' | 'month' | 'shortMonth';

const capitalize = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

export function createFormat(
  settings: FormatSettings,
  language: string,
  t: TFunction,
) {
  const {timeZone, numberFormat} = settings;

  const toDay = (when: When) =>
    typeof when === 'string' && CALENDAR_DAY.test(when)
      ? when
      : dayOf(when, timeZone);
  const number = (value: Figure, decimals?: number) =>
    formatNumber(value, numberFormat, decimals);
  const tenths = (value: number) => number(Math.round(value * 10) / 10);
  const day = (when: When, style: DayStyle = 'medium') =>
    capitalize(
      moment
        .utc(toDay(when))
        .locale(language)
        .format(t(`calendar.patterns.${style}`)),
    );
  /** A time of day given as HH:mm. */
  const clock = (wallTime: string) =>
    moment.utc(wallTime, 'HH:mm').locale(language).format('LT');
  const time = (at: Instant) => clock(timeOf(at, timeZone));

  // A list asks for every row's, and its rows share a few days.
  const dayLabels = new Map<string, string>();
  function labelOf(target: string, today: string) {
    switch (target) {
      case today:
        return t('calendar.today');
      case addDays(today, -1):
        return t('calendar.yesterday');
      case addDays(today, 1):
        return t('calendar.tomorrow');
      default:
        return day(
          target,
          target.slice(0, 4) === today.slice(0, 4) ? 'long' : 'medium',
        );
    }
  }

  return {
    number,
    day,
    clock,
    time,
    money: (amount: Figure) => formatMoney(amount, settings),
    dateTime: (at: Instant) => `${day(at)}, ${time(at)}`,

    /** 0.5 is 50%. A rate of nothing, such as 0 ÷ 0, is a dash. */
    percent: (ratio: number | null | undefined) =>
      typeof ratio === 'number' && Number.isFinite(ratio)
        ? `${tenths(ratio * 100)}%`
        : NO_FIGURE,

    distance: (metres: number) =>
      Math.round(metres) < 1000
        ? `${number(metres, 0)}\u00a0m`
        : `${tenths(metres / 1000)}\u00a0km`,

    duration(minutes: number) {
      const hours = Math.floor(Math.round(minutes) / 60);
      const rest = Math.round(minutes) % 60;
      const parts = [
        hours > 0 && `${number(hours)}\u00a0h`,
        (rest > 0 || hours === 0) && `${rest}\u00a0min`,
      ];
      return parts.filter(Boolean).join(' ');
    },

    relative(at: Instant, now: Instant) {
      const then = moment.utc(at).locale(language);
      return Math.abs(then.diff(now)) < MINUTE_MS
        ? t('calendar.justNow')
        : then.from(now);
    },

    /** Heads a day in a list: Today, Yesterday, Tomorrow or the date. */
    dayLabel(when: When, now: Instant) {
      const [target, today] = [toDay(when), dayOf(now, timeZone)];
      const label = dayLabels.get(target + today) ?? labelOf(target, today);
      dayLabels.set(target + today, label);
      return label;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
