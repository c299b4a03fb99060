import {entryOf, fieldsOf} from '../forms/fields';
import {isFigure} from '../forms/figures';
import {impliedMeaning} from '../forms/meanings';
import {isAccepted} from '../applications/status';
import {APPLICATION_STATUSES} from '../records/application';
import {APPOINTMENT_STATUSES} from '../records/appointment';
import type {FormTemplate} from '../records/formTemplate';
import type {MetricDefinition, MetricSource} from '../records/metricDefinition';

export type Unit = 'number' | 'money' | 'ratio' | 'months' | 'minutes' | 'km';

type Column =
  | {kind: 'number'; unit: Unit}
  /** With no options, the institution's products and forms supply them. */
  | {kind: 'choice'; options?: readonly string[]};

/** All that a metric may read, beside the answers that are figures. */
export const COLUMNS = {
  applications: {
    status: {kind: 'choice', options: APPLICATION_STATUSES.filter(isAccepted)},
    productId: {kind: 'choice'},
    amount: {kind: 'number', unit: 'money'},
    term: {kind: 'number', unit: 'months'},
  },
  appointments: {
    status: {kind: 'choice', options: APPOINTMENT_STATUSES},
    productId: {kind: 'choice'},
    checkIn: {kind: 'choice', options: ['clean', 'flagged']},
    durationMin: {kind: 'number', unit: 'minutes'},
  },
  // A row is one agent's day, since daily totals outlive the pings.
  pings: {
    distanceKm: {kind: 'number', unit: 'km'},
    pings: {kind: 'number', unit: 'number'},
  },
} as const satisfies Record<MetricSource, Record<string, Column>>;

export type ColumnName<Source extends MetricSource> =
  keyof (typeof COLUMNS)[Source];

/** Takes apart a key such as "numbers.income" or "choices.purpose". */
export function parseAnswerKey(source: MetricSource, key: string) {
  const [, group, fieldKey] = /^(numbers|choices)\.([^]+)$/.exec(key) ?? [];
  return source === 'applications' && fieldKey
    ? ({kind: group === 'numbers' ? 'number' : 'choice', fieldKey} as const)
    : undefined;
}

export function columnOf(
  source: MetricSource,
  key: string,
): Column | undefined {
  const kind = parseAnswerKey(source, key)?.kind;
  if (kind) {
    return kind === 'number' ? {kind, unit: 'number'} : {kind};
  }
  return entryOf<Column>(COLUMNS[source], key);
}

/** The figures of every published form, newest first. Amount and term have columns. */
export const figureFields = (templates: readonly FormTemplate[]) =>
  templates
    .filter(({status}) => status !== 'draft')
    .sort((a, b) => b.version - a.version)
    .flatMap(template =>
      fieldsOf(template)
        .filter(field => isFigure(field) && !impliedMeaning(field))
        .map(field => ({
          ...field,
          key: `${field.type === 'select' ? 'choices' : 'numbers'}.${field.key}`,
          productId: template.productId,
        })),
    );

export function unitOf(
  {
    source,
    aggregate,
    field = '',
  }: Pick<MetricDefinition, 'source' | 'aggregate' | 'field'>,
  templates: readonly FormTemplate[],
): Unit {
  if (aggregate === 'rate' || aggregate === 'count') {
    return aggregate === 'rate' ? 'ratio' : 'number';
  }
  if (parseAnswerKey(source, field)) {
    const answer = figureFields(templates).find(({key}) => key === field);
    return answer?.type === 'currency' ? 'money' : 'number';
  }
  const column = columnOf(source, field);
  return column?.kind === 'number' ? column.unit : 'number';
}
