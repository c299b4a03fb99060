import {useTranslation} from 'react-i18next';
import type {Rate} from '@vereda/domain/records/product';
import {useFormat} from '@shared/format';

export function useRateText() {
  const {t} = useTranslation('applications');
  const format = useFormat();
  return ({method, annualPercent}: Rate) =>
    t(`rate.${method}`, {percent: format.number(annualPercent)});
}
