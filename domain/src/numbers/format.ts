import Big from 'big.js';
import type {Institution, NumberFormat} from '../records/institution';
import {SEPARATORS} from './decimal';

export type MoneyFormat = Pick<
  Institution,
  'currency' | 'currencyDecimals' | 'numberFormat'
>;

/** With `decimals`, rounds half up and pads; without, shows all that count. */
export function formatNumber(
  decimal: string | number,
  numberFormat: NumberFormat,
  decimals?: number,
) {
  const {group, point} = SEPARATORS[numberFormat];
  const exact = new Big(decimal);
  const rounded = decimals === undefined ? exact : exact.round(decimals);
  const [whole = '', fraction] = rounded.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return fraction ? grouped + point + fraction : grouped;
}

/** The code stands in for the sign, since many currencies share "$". */
export const formatMoney = (
  decimal: string | number,
  {currency, currencyDecimals, numberFormat}: MoneyFormat,
) =>
  `${currency}\u00a0${formatNumber(decimal, numberFormat, currencyDecimals)}`;
