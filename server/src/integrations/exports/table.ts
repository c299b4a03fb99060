import Big from 'big.js';
import type {NumberFormat} from '@vereda/domain/records/institution';
import {dayOf, timeOf} from '@vereda/domain/time/calendar';

/** A day is YYYY-MM-DD, and a time adds HH:mm. A string is text, whatever it looks like. */
export type Cell =
  | {type: 'id' | 'number' | 'longNumber' | 'day' | 'time'; value: string}
  | string
  | null
  | undefined;

export interface Table {
  headings: string[];
  rowCount: number;
  pages: AsyncIterable<Cell[][]> | Cell[][][];
}

const SPREADSHEET_DIGITS = 15;

/** A number with more digits than a spreadsheet holds goes as text, so that none is lost. */
export function numberCell(number: string | number | null | undefined): Cell {
  if (number === null || number === undefined) {
    return null;
  }
  const {c: digits, e: exponent} = Big(number);
  const value = typeof number === 'string' ? number : Big(number).toFixed();
  return Math.max(digits.length, exponent + 1) > SPREADSHEET_DIGITS
    ? {type: 'longNumber', value}
    : {type: 'number', value};
}

export const idCell = (id: string | null): Cell =>
  id && {type: 'id', value: id};

export const timeCell = (at: string | null, timeZone: string): Cell =>
  at && {type: 'time', value: `${dayOf(at, timeZone)} ${timeOf(at, timeZone)}`};

export const usesDecimalComma = (format: NumberFormat) => format !== '1,234.56';

export const withDecimalMark = (decimal: string, format: NumberFormat) =>
  usesDecimalComma(format) ? decimal.replace('.', ',') : decimal;
