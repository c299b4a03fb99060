import {readWith} from '@shared/hooks/useForm';
import {
  NEW_INSTITUTION,
  institutionSchema,
  type Institution,
} from '@vereda/domain/records/institution';

const regionSchema = institutionSchema.pick({
  name: true,
  timeZone: true,
  currency: true,
  currencyDecimals: true,
  numberFormat: true,
});

/** A default that nobody chose is not offered, so it cannot be saved by oversight. */
export function typeRegion({unchosen = [], ...stored}: Institution) {
  const hasZone = !unchosen.includes('timeZone');
  const ifMoneyChosen = (value: string | number) =>
    unchosen.includes('currency') ? '' : String(value);
  return {
    name: hasZone || stored.name !== NEW_INSTITUTION.name ? stored.name : '',
    timeZone: hasZone ? stored.timeZone : '',
    currency: ifMoneyChosen(stored.currency),
    currencyDecimals: ifMoneyChosen(stored.currencyDecimals),
    numberFormat: ifMoneyChosen(stored.numberFormat),
  };
}

export const readRegion = (typed: ReturnType<typeof typeRegion>) =>
  readWith(regionSchema, {
    ...typed,
    currency: typed.currency.trim().toUpperCase(),
    currencyDecimals: parseInt(typed.currencyDecimals, 10),
  });
