import {sql, type RawBuilder} from 'kysely';
import {comparisonsOf, toClause} from '@vereda/domain/conditions/comparisons';
import {entryOf} from '@vereda/domain/forms/fields';
import {parseAnswerKey} from '@vereda/domain/metrics/columns';
import type {Formula} from '@vereda/domain/metrics/formula';
import type {Comparison, Condition} from '@vereda/domain/records/condition';
import type {MetricSource} from '@vereda/domain/records/metricDefinition';
import {SOURCES} from './sources';

// Whatever an administrator wrote reaches PostgreSQL as a parameter, never as SQL.

const OPERATORS = {
  equals: sql`=`,
  not: sql`<>`,
  greater: sql`>`,
  less: sql`<`,
};

function columnSql(source: MetricSource, key: string) {
  const answer = parseAnswerKey(source, key);
  if (answer) {
    return answer.kind === 'number'
      ? sql`(numbers ->> ${answer.fieldKey})::numeric`
      : sql`choices ->> ${answer.fieldKey}`;
  }
  return (
    entryOf<RawBuilder<unknown>>(SOURCES[source].columns, key) ?? sql`null`
  );
}

function comparisonSql(source: MetricSource, comparison: Comparison) {
  const {key, operator, operand} = toClause(comparison);
  const column = sql`(${columnSql(source, key)})`;
  switch (operator) {
    case 'answered':
      return sql`${column} is not null`;
    case 'unanswered':
      return sql`${column} is null`;
    case 'contains':
      throw new Error('No metric column holds text');
    default:
      return sql`${column} ${OPERATORS[operator]} ${operand}`;
  }
}

function conditionSql(source: MetricSource, condition: Condition | undefined) {
  if (!condition) {
    return sql`true`;
  }
  return sql`(${sql.join(
    comparisonsOf(condition).map(each => comparisonSql(source, each)),
    'any' in condition ? sql` or ` : sql` and `,
  )})`;
}

export const readsAnswers = ({
  source,
  field = '',
  filter,
  numerator,
}: Formula) =>
  [{key: field}, ...comparisonsOf(filter), ...comparisonsOf(numerator)].some(
    ({key}) => parseAnswerKey(source, key),
  );

/** The two aggregates that make up a formula's tally. */
export function tallySql(formula: Formula) {
  const {source, aggregate, field = ''} = formula;
  const filter = conditionSql(source, formula.filter);
  const rows = sql`count(*) filter (where ${filter})`;
  if (aggregate === 'rate') {
    const numerator = conditionSql(source, formula.numerator);
    return {
      total: sql`count(*) filter (where ${filter} and ${numerator})`,
      count: rows,
    };
  }
  if (aggregate === 'count') {
    return {
      total: sql`${SOURCES[source].count} filter (where ${filter})`,
      count: rows,
    };
  }
  const column = columnSql(source, field);
  return {
    total: sql`sum(${column}) filter (where ${filter})`,
    count: sql`count(${column}) filter (where ${filter})`,
  };
}
