import {useTranslation} from 'react-i18next';
import {COLUMNS, figureFields} from '@vereda/domain/metrics/columns';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import type {MetricSource} from '@vereda/domain/records/metricDefinition';
import type {Product} from '@vereda/domain/records/product';
import {useRecords} from '@core/hooks';
import type {Subject} from '@features/conditions';

function answerSubjects(
  templates: readonly FormTemplate[],
  products: readonly Product[],
): Subject[] {
  const fields = figureFields(templates);
  const newest = fields.filter(
    field => fields.find(({key}) => key === field.key) === field,
  );
  return newest.map(({key, label, type, productId}) => {
    const isAmbiguous = newest.some(
      other => other.label === label && other.key !== key,
    );
    const product = products.find(({id}) => id === productId);
    const options = fields.flatMap(
      field => (field.key === key && field.options) || [],
    );
    return {
      key,
      label: isAmbiguous && product ? `${label} (${product.name})` : label,
      kind: type === 'select' ? 'choice' : 'number',
      options: [...new Set(options)].map(value => ({value, label: value})),
    };
  });
}

/** A source's columns, and the forms' figures, as an administrator reads them. */
export function useSubjects(source: MetricSource): Subject[] {
  const {t} = useTranslation('metrics');
  const products = useRecords('product');
  const templates = useRecords('formTemplate');

  type Key = {[S in MetricSource]: keyof (typeof COLUMNS)[S]}[MetricSource];
  const number = (key: Key): Subject => ({
    key,
    label: t(`columns.${key}`),
    kind: 'number',
  });
  const choice = <Value extends string>(
    key: Key,
    values: readonly Value[],
    labelOf: (value: Value) => string,
  ): Subject => ({
    ...number(key),
    kind: 'choice',
    options: values.map(value => ({value, label: labelOf(value)})),
  });
  const product: Subject = {
    ...number('productId'),
    kind: 'choice',
    options: products.map(({id, name}) => ({value: id, label: name})),
  };

  switch (source) {
    case 'applications':
      return [
        choice('status', COLUMNS.applications.status.options, status =>
          t(`applicationStatus.${status}`),
        ),
        product,
        number('amount'),
        number('term'),
        ...answerSubjects(templates, products),
      ];
    case 'appointments':
      return [
        choice('status', COLUMNS.appointments.status.options, status =>
          t(`appointmentStatus.${status}`),
        ),
        product,
        choice('checkIn', COLUMNS.appointments.checkIn.options, value =>
          t(`checkIn.${value}`),
        ),
        number('durationMin'),
      ];
    case 'pings':
      return [number('distanceKm'), number('pings')];
  }
}
