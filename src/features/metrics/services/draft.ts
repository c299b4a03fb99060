import {addsUp, takesField, type Formula} from '@vereda/domain/metrics/formula';
import {metricProblems} from '@vereda/domain/metrics/problems';
import {formatNumber, type MoneyFormat} from '@vereda/domain/numbers/format';
import {parseMoney} from '@vereda/domain/numbers/parse';
import type {NumberFormat} from '@vereda/domain/records/institution';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';

export const TARGET_DECIMALS = 2;

/** A definition as it is being edited. It keeps the parts that its aggregate ignores. */
export interface MetricDraft
  extends
    Formula,
    Required<Pick<MetricDefinition, 'id' | 'name' | 'targetPer' | 'better'>> {
  /** As typed. A rate's is a percentage. */
  target: string;
}

// Moving the point by exponent keeps 0.07 from becoming 7.000000000000001.
const movePoint = (decimal: string, places: number) =>
  Number(`${decimal}e${places}`);
const placesOf = ({aggregate}: Formula) => (aggregate === 'rate' ? 2 : 0);

export function toDraft(
  definition: MetricDefinition,
  numberFormat: NumberFormat,
): MetricDraft {
  const {target, targetPer = 'month', better = 'higher'} = definition;
  const typed =
    target === undefined
      ? ''
      : formatNumber(
          movePoint(target.toFixed(8), placesOf(definition)),
          numberFormat,
        );
  return {...definition, target: typed, targetPer, better};
}

export function readDraft(draft: MetricDraft, institution: MoneyFormat) {
  const {id, source, aggregate, filter, better} = draft;
  const typed =
    aggregate === 'rate' ? draft.target.replace('%', '') : draft.target;
  const parsed = typed.trim()
    ? parseMoney(typed, {...institution, currencyDecimals: TARGET_DECIMALS})
    : undefined;
  const definition: MetricDefinition = {
    id,
    name: draft.name.trim(),
    source,
    aggregate,
    filter,
    better,
    numerator: aggregate === 'rate' ? draft.numerator : undefined,
    field: takesField(aggregate) ? draft.field : undefined,
    target: parsed?.decimal
      ? movePoint(parsed.decimal, -placesOf(draft))
      : undefined,
    targetPer: addsUp(aggregate) ? draft.targetPer : undefined,
  };
  return {
    definition,
    problems: metricProblems(definition),
    typingProblem: parsed?.problem,
  };
}
