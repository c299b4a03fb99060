import Big from 'big.js';
import {comparisonsOf, toClause} from '../conditions/comparisons';
import {MAX_DECIMALS} from '../numbers/decimal';
import type {Condition} from '../records/condition';
import type {Aggregate, MetricDefinition} from '../records/metricDefinition';

/** The part of a definition that decides its value. */
export type Formula = Pick<
  MetricDefinition,
  'source' | 'filter' | 'aggregate' | 'numerator' | 'field'
>;

/** Whether the value grows with more agents and more days. */
export const addsUp = (aggregate: Aggregate) =>
  aggregate === 'count' || aggregate === 'sum';

export const takesField = (aggregate: Aggregate) =>
  aggregate === 'sum' || aggregate === 'avg';

/** A value before any division, so that agents and days pool exactly. */
export interface Tally {
  total: string;
  count: number;
}

export const NO_TALLY: Tally = {total: '0', count: 0};

export const pool = (tallies: Tally[]): Tally => ({
  total: tallies.reduce((sum, {total}) => sum.plus(total), Big(0)).toFixed(),
  count: tallies.reduce((sum, {count}) => sum + count, 0),
});

/** A rate or an average of nothing is null. */
export function valueOf(aggregate: Aggregate, {total, count}: Tally) {
  if (addsUp(aggregate)) {
    return Big(total).toFixed();
  }
  return count > 0 ? Big(total).div(count).round(MAX_DECIMALS).toFixed() : null;
}

const spell = (condition: Condition | undefined) =>
  condition && ['any' in condition, comparisonsOf(condition).map(toClause)];

const signatureOf = ({source, aggregate, field, filter, numerator}: Formula) =>
  JSON.stringify([source, aggregate, field, spell(filter), spell(numerator)]);

export const isSameFormula = (a: Formula, b: Formula) =>
  signatureOf(a) === signatureOf(b);
