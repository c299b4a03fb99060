import {comparisonsOf, toClause} from '../conditions/comparisons';
import {conditionProblem} from '../conditions/problems';
import type {Condition} from '../records/condition';
import type {MetricDefinition, MetricSource} from '../records/metricDefinition';
import {id} from '../records/values';
import {columnOf} from './columns';
import {takesField} from './formula';

/** Up to here, a JSON number holds any amount of money exactly. */
export const MAX_TARGET = 999_999_999_999;

export type MetricProblem = 'filter' | 'numerator' | 'field' | 'target';

function fitsSource(condition: Condition | undefined, source: MetricSource) {
  const comparisons = comparisonsOf(condition);
  return (
    comparisons.length > 0 &&
    comparisons.every(comparison => {
      const {key, operand} = toClause(comparison);
      const column = columnOf(source, key);
      const anyValue =
        key === 'productId' ? id.safeParse(operand).data : operand;
      const options =
        (column?.kind === 'choice' && column.options) ||
        (anyValue ? [anyValue] : []);
      return !conditionProblem(
        comparison,
        () => column && {kind: column.kind, options: new Set(options)},
      );
    })
  );
}

/** The parts of a definition that keep it from being worked out. */
export function metricProblems(
  definition: Omit<MetricDefinition, 'id' | 'name'>,
): MetricProblem[] {
  const {source, aggregate, filter, numerator} = definition;
  const {field = '', target = 0} = definition;
  const checks: [MetricProblem, boolean][] = [
    [
      'field',
      !takesField(aggregate) || columnOf(source, field)?.kind === 'number',
    ],
    ['filter', !filter || fitsSource(filter, source)],
    ['numerator', aggregate !== 'rate' || fitsSource(numerator, source)],
    [
      'target',
      target >= 0 && target <= (aggregate === 'rate' ? 1 : MAX_TARGET),
    ],
  ];
  return checks.filter(([, isSound]) => !isSound).map(([problem]) => problem);
}
