import {readWith} from '@shared/hooks/useForm';
import {
  NEW_INSTITUTION,
  institutionSchema,
  type Institution,
} from '@vereda/domain/records/institution';
import {suggestedZone} from './zones';

const regionSchema = institutionSchema.pick({
  name: true,
  timeZone: true,
  currency: true,
  currencyDecimals: true,
  numberFormat: true,
});

/** A default that nobody chose is not offered, so it cannot be saved by oversight. */
export function typeRegion({unchosen = [], ...stored}: Institution) {
  const isNew = unchosen.includes('timeZone');
  return {
    name: isNew && stored.name === NEW_INSTITUTION.name ? '' : stored.name,
    timeZone: isNew ? suggestedZone() : stored.timeZone,
    currency: unchosen.includes('currency') ? '' : stored.currency,
    currencyDecimals: String(stored.currencyDecimals),
    numberFormat: stored.numberFormat,
  };
}

export const readRegion = (typed: ReturnType<typeof typeRegion>) =>
  readWith(regionSchema, {
    ...typed,
    currency: typed.currency.trim().toUpperCase(),
    currencyDecimals: Number(typed.currencyDecimals),
  });
