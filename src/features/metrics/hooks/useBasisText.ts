import {useTranslation} from 'react-i18next';
import {addsUp, type Formula, type Tally} from '@vereda/domain/metrics/formula';
import {useFormat} from '@shared/format';

/** What a rate or an average rests on, such as "2 of 4 applications". */
export function useBasisText({source, aggregate}: Formula) {
  const {t} = useTranslation('metrics');
  const format = useFormat();
  return ({total, count}: Tally) => {
    if (addsUp(aggregate) || count === 0) {
      return undefined;
    }
    const rows = t(`rows.${source}`, {count, number: format.number(count)});
    return aggregate === 'rate'
      ? t('share', {part: format.number(total), rows})
      : rows;
  };
}
