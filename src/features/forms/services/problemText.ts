import type {TFunction} from 'i18next';
import type {FieldProblem} from '@vereda/domain/forms/checkField';
import {
  formatMoney,
  formatNumber,
  type MoneyFormat,
} from '@vereda/domain/numbers/format';
import type {FieldType} from '@vereda/domain/records/formTemplate';

export function problemText(
  t: TFunction<'forms'>,
  type: FieldType,
  {code, limit = 0}: FieldProblem,
  money: MoneyFormat,
): string {
  const {numberFormat, currencyDecimals} = money;
  const isMoney = type === 'currency';
  switch (code) {
    case 'required':
      return t(`required.${type}`);
    case 'not_a_number':
    case 'ambiguous_number':
      return t(`problems.${code}`, {
        example: isMoney
          ? formatNumber(1250, numberFormat, currencyDecimals)
          : formatNumber(code === 'not_a_number' ? 12 : 1250.5, numberFormat),
      });
    case 'below_min':
    case 'above_max':
      return t(`problems.${code}`, {
        limit: isMoney
          ? formatMoney(limit, money)
          : formatNumber(limit, numberFormat),
      });
    default:
      return t(`problems.${code}`, {count: limit});
  }
}
