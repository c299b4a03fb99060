import {useTranslation} from 'react-i18next';
import {stockNameOf} from '@vereda/domain/metrics/builtIns';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';

/** A built-in metric is named in the app's language until someone renames it. */
export function useMetricName() {
  const {t} = useTranslation('metrics');
  return (definition: Pick<MetricDefinition, 'id' | 'name'> | undefined) => {
    const stock = definition && stockNameOf(definition);
    return stock ? t(`builtIn.${stock}`) : (definition?.name ?? t('removed'));
  };
}
