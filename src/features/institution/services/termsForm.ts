import {formatNumber, type MoneyFormat} from '@vereda/domain/numbers/format';
import {parseMoney, parseNumber} from '@vereda/domain/numbers/parse';
import {productSchema, type Product} from '@vereda/domain/records/product';
import {readWith} from '@shared/hooks/useForm';

export const MAX_ANNUAL_PERCENT = 999;
const RATE_DECIMALS = 4;

export function typeTerms(product: Product, {numberFormat}: MoneyFormat) {
  const shown = (decimal?: string) =>
    decimal ? formatNumber(decimal, numberFormat) : '';
  return {
    connectionId: product.connectionId,
    coreProductCode: product.coreProductCode,
    rate: shown(product.rate?.annualPercent),
    method: product.rate?.method ?? 'declining',
    autoApproves: product.autoApproveUpTo !== undefined,
    autoApproveUpTo: shown(product.autoApproveUpTo),
  };
}
export type TypedTerms = ReturnType<typeof typeTerms>;

function readRate({rate, method}: TypedTerms, {numberFormat}: MoneyFormat) {
  if (!rate.trim()) {
    return undefined;
  }
  const {decimal} = parseNumber(
    rate.replace('%', ''),
    numberFormat,
    RATE_DECIMALS,
  );
  return {
    method,
    annualPercent: Number(decimal) <= MAX_ANNUAL_PERCENT ? decimal : undefined,
  };
}

export function readTerms(
  typed: TypedTerms,
  product: Product,
  money: MoneyFormat,
) {
  // Only a loan has an amount to hold to a ceiling.
  const ceiling =
    product.type === 'loan'
      ? (parseMoney(typed.autoApproveUpTo, money).decimal ?? '')
      : '0';
  return readWith(productSchema, {
    ...product,
    connectionId: typed.connectionId,
    coreProductCode: typed.coreProductCode.trim(),
    rate: readRate(typed, money),
    autoApproveUpTo: typed.autoApproves ? ceiling : undefined,
  });
}
