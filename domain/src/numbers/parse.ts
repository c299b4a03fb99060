import type {NumberFormat} from '../records/institution';
import {toAsciiDigits} from '../text/digits';
import {MAX_DECIMALS, MAX_WHOLE_DIGITS, SEPARATORS} from './decimal';
import type {MoneyFormat} from './format';

export type NumberProblem =
  'not_a_number' | 'ambiguous_number' | 'too_many_decimals' | 'too_many_digits';

type ParsedNumber =
  | {decimal: string; problem?: undefined}
  | {decimal?: undefined; problem: NumberProblem};

// In thousands, as 1,500,000 or 1'500.000, or in lakhs, as 15,00,000.
const GROUPED = /^[1-9](\d{0,2}(\D\d{3})+|\d?(,\d{2})+,\d{3})$/;

// Only known signs are dropped, so that "5k" or "2 mil" is never read as 5 or 2.
const SIGN_BEFORE =
  /^(-?) ?(?:[a-z]{0,3}\p{Sc}|(?:[sb]\/|bs|gs|rs|rp|tk|[ktu]shs?|q|l(?=[. ]))\.?)/iu;
const SIGN_AFTER = /(?:\p{Sc}|\/[=-])$/u;

const tidy = (typed: string) =>
  toAsciiDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–－]/g, '-')
    .replace(/[’´`٬]/g, "'")
    .replace(/[，،]/g, ',')
    .replace(/．/g, '.')
    .replace(/\s+/g, ' ')
    .trim();

/** Where the decimal point is: past the end if nowhere, undefined if unclear. */
function findPoint(digits: string, format: NumberFormat, decimals: number) {
  const marks = digits.replace(/[^.,]/g, '');
  const mark = marks.slice(-1);
  if (!mark || marks.indexOf(mark) < marks.length - 1) {
    return digits.length;
  }
  const position = digits.indexOf(mark);
  if (marks.length > 1 || !GROUPED.test(digits)) {
    return position;
  }
  // As in 1.250: only the institution's format can tell.
  const {group, point} = SEPARATORS[format];
  if (mark === group) {
    return digits.length;
  }
  return mark === point && decimals >= 3 ? position : undefined;
}

/**
 * Reads a number as people type it. Another country's separators are accepted
 * where they can mean only one thing, since many keypads offer just one mark.
 */
export function parseNumber(
  typed: string,
  format: NumberFormat,
  decimals = MAX_DECIMALS,
): ParsedNumber {
  const {group, point} = SEPARATORS[format];
  const text = tidy(typed)
    .replace(/٫/g, point)
    .replace(/ ?([-.,']) ?/g, '$1');
  if (!/^[-+]?[\d.,' ]+$/.test(text) || !/\d/.test(text)) {
    return {problem: 'not_a_number'};
  }
  const digits = text.replace(/^[-+]/, '');
  const position = findPoint(digits, format, decimals);
  if (position === undefined) {
    return {problem: 'ambiguous_number'};
  }
  const before = digits.slice(0, position);
  const fraction = digits.slice(position + 1);
  if (/\D\D/.test(digits) || /\D/.test(fraction)) {
    return {problem: 'not_a_number'};
  }
  const mixesMarks = before.includes('.') && before.includes(',');
  if (/\D/.test(before) && (mixesMarks || !GROUPED.test(before))) {
    return {problem: 'ambiguous_number'};
  }
  const surplus = fraction.slice(decimals);
  // As in 1500.000, which may be a million and a half.
  if (surplus && (digits[position] === group || fraction === '000')) {
    return {problem: 'ambiguous_number'};
  }
  if (/[1-9]/.test(surplus)) {
    return {problem: 'too_many_decimals'};
  }
  const whole = before.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (whole.length > MAX_WHOLE_DIGITS) {
    return {problem: 'too_many_digits'};
  }
  const kept = fraction.slice(0, decimals);
  const sign = text.startsWith('-') && /[1-9]/.test(digits) ? '-' : '';
  return {decimal: sign + whole + (kept && `.${kept}`)};
}

/** As parseNumber, with the currency's decimals, and its sign or code allowed. */
export function parseMoney(typed: string, money: MoneyFormat): ParsedNumber {
  const code = new RegExp(`^${money.currency} ?| ?${money.currency}$`, 'i');
  const bare = tidy(typed)
    .replace(code, '')
    .replace(SIGN_BEFORE, '$1')
    .replace(SIGN_AFTER, '');
  return parseNumber(bare, money.numberFormat, money.currencyDecimals);
}
