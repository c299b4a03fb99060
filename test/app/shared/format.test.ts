import moment from 'moment';
import {createFormat} from '@shared/format/createFormat';
import {initialsOf} from '@shared/format/initials';
import {createI18n, LANGUAGES} from '@shared/i18n';

const BOGOTA = {
  timeZone: 'America/Bogota',
  currency: 'COP',
  currencyDecimals: 0,
  numberFormat: '1.234,56',
} as const;
const [english, spanish] = LANGUAGES.map(language =>
  createFormat(BOGOTA, language, createI18n(language).t),
);

// 21:30 on 7 January in Bogotá.
const NOW = '2027-01-08T02:30:00.000Z';

test("an instant is shown in the institution's zone and the app's language", () => {
  expect(english.dateTime(NOW)).toBe('7 Jan 2027, 9:30 PM');
  expect(spanish.dateTime(Date.parse(NOW))).toBe('7 ene. 2027, 21:30');
  expect(moment.locale()).toBe('en');
});

test('a calendar day does not shift with the zone', () => {
  expect(english.day('1984-03-07')).toBe('7 Mar 1984');
});

test("days are labelled from the institution's today", () => {
  const days = [
    '2027-01-08',
    '2027-01-07',
    '2027-01-06',
    '2027-01-05',
    '2026-12-31',
  ];
  expect(days.map(day => spanish.dayLabel(day, NOW))).toEqual([
    'Mañana',
    'Hoy',
    'Ayer',
    'Martes, 5 de enero',
    '31 dic. 2026',
  ]);
});

test('relative times look back and ahead', () => {
  expect(spanish.relative('2027-01-08T02:25:00.000Z', NOW)).toBe(
    'hace 5 minutos',
  );
  expect(english.relative('2027-01-08T02:29:40.000Z', NOW)).toBe('just now');
  expect(english.relative('2027-01-08T02:34:00.000Z', NOW)).toBe(
    'in 4 minutes',
  );
});

test("figures use the institution's separators", () => {
  expect(english.money('12500000')).toBe('COP\u00a012.500.000');
  expect([0.5, 1 / 3, NaN, null].map(english.percent)).toEqual([
    '50%',
    '33,3%',
    '—',
    '—',
  ]);
});

test('distances and durations change unit after rounding', () => {
  expect([320.4, 999.6, 12_440].map(english.distance)).toEqual([
    '320\u00a0m',
    '1\u00a0km',
    '12,4\u00a0km',
  ]);
  expect([0, 59.7, 95].map(english.duration)).toEqual([
    '0\u00a0min',
    '1\u00a0h',
    '1\u00a0h 35\u00a0min',
  ]);
});

test('initials skip spaces and punctuation', () => {
  expect(
    [' ángela  de la Peña ', 'Rosa', '"Lucho" (hijo)', ''].map(initialsOf),
  ).toEqual(['ÁP', 'R', 'LH', '']);
});
