import Big from 'big.js';
import type {NumberFormat} from '../records/institution';

export const MAX_WHOLE_DIGITS = 18;
export const MAX_DECIMALS = 8;

export const DECIMAL = new RegExp(
  `^-?\\d{1,${MAX_WHOLE_DIGITS}}(\\.\\d{1,${MAX_DECIMALS}})?$`,
);

export const isDecimal = (value: unknown): value is string =>
  typeof value === 'string' && DECIMAL.test(value);

/** Negative, zero or positive. Exact: only a tie between doubles needs Big. */
export const compareDecimals = (a: string | number, b: string | number) =>
  Number(a) - Number(b) || new Big(a).cmp(b);

export const SEPARATORS: Record<NumberFormat, {group: string; point: string}> =
  {
    '1,234.56': {group: ',', point: '.'},
    '1.234,56': {group: '.', point: ','},
    '1 234,56': {group: '\u00a0', point: ','},
  };
