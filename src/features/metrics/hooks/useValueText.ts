import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {unitOf} from '@vereda/domain/metrics/columns';
import type {Formula} from '@vereda/domain/metrics/formula';
import {useInstitution, useRecords} from '@core/hooks';
import {useFormat} from '@shared/format';

const NO_VALUE = '—';
const MOST_DECIMALS = 2;
const SCALES = [
  ['million', 1e6],
  ['thousand', 1e3],
] as const;

/** Writes a metric's values in its unit. */
export function useValueText({source, aggregate, field}: Formula) {
  const {t} = useTranslation('metrics');
  const format = useFormat();
  const {currency} = useInstitution();
  const templates = useRecords('formTemplate');
  const unit = useMemo(
    () => unitOf({source, aggregate, field}, templates),
    [source, aggregate, field, templates],
  );
  const symbol = {
    number: '',
    ratio: '%',
    money: currency,
    km: 'km',
    minutes: 'min',
    months: t('units.months'),
  }[unit];

  function valueText(value: string | number | null) {
    if (value === null) {
      return NO_VALUE;
    }
    if (unit === 'ratio' || unit === 'money') {
      return unit === 'ratio'
        ? format.percent(Number(value))
        : format.money(value);
    }
    const [, fraction = ''] = String(value).split('.');
    const most = unit === 'number' && aggregate !== 'count' ? MOST_DECIMALS : 1;
    const number = format.number(value, Math.min(fraction.length, most));
    return symbol ? `${number}\u00a0${symbol}` : number;
  }

  function tickText(value: number) {
    if (unit === 'ratio') {
      return format.percent(value);
    }
    const scale = SCALES.find(([, size]) => Math.abs(value) >= size);
    return scale
      ? t(`units.${scale[0]}`, {number: format.number(value / scale[1])})
      : format.number(value);
  }

  return {unit, symbol, valueText, tickText};
}
