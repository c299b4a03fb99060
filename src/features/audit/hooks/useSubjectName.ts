import {useTranslation} from 'react-i18next';
import {useRecord, useUserNames} from '@core/hooks';
import {useMetricName} from '@shared/hooks/useMetricName';

/** The log holds ids alone, so a name shows only while this phone holds its record. */
export function useSubjectName(id: string | undefined) {
  const {t} = useTranslation('templates');
  const metricName = useMetricName();
  const nameOf = useUserNames();
  const team = useRecord('team', id);
  const metric = useRecord('metricDefinition', id);
  const template = useRecord('formTemplate', id);
  const product = useRecord('product', template?.productId ?? id);

  if (template && product) {
    return `${product.name} · ${t('version.name', {version: template.version})}`;
  }
  return (
    nameOf(id) ?? (team ?? product)?.name ?? (metric && metricName(metric))
  );
}
