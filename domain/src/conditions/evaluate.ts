import {compareDecimals, isDecimal} from '../numbers/decimal';
import type {Answer} from '../records/application';
import type {Comparison, Condition} from '../records/condition';
import {foldText} from '../text/search';
import {toClause, type SubjectKind} from './comparisons';

/** What is known of a subject. It has no value while it is unanswered. */
export interface Fact {
  kind: SubjectKind;
  value: Answer | undefined;
}

/** Negative, zero or positive, or NaN where the two cannot be compared. */
function order(kind: SubjectKind, value: string, operand: string) {
  if (kind === 'number') {
    return isDecimal(value) && isDecimal(operand)
      ? compareDecimals(value, operand)
      : NaN;
  }
  const [a, b] =
    kind === 'text' ? [foldText(value), foldText(operand)] : [value, operand];
  return Number(a > b) - Number(a < b);
}

function compare(comparison: Comparison, {kind, value}: Fact) {
  const {operator, operand} = toClause(comparison);
  if (operator === 'answered' || operator === 'unanswered') {
    return (value !== undefined) === (operator === 'answered');
  }
  if (Array.isArray(value)) {
    return value.includes(operand)
      ? operator === 'contains' || operator === 'equals'
      : operator === 'not';
  }
  if (typeof value !== 'string') {
    return false;
  }
  switch (operator) {
    case 'equals':
      return order(kind, value, operand) === 0;
    case 'not':
      return Math.abs(order(kind, value, operand)) > 0;
    case 'greater':
      return order(kind, value, operand) > 0;
    case 'less':
      return order(kind, value, operand) < 0;
    case 'contains':
      return foldText(value).includes(foldText(operand));
  }
}

/**
 * An unanswered subject meets only `answered: false`. One for which `factOf`
 * gives nothing, such as a hidden field, meets no comparison at all.
 */
export function holds(
  condition: Condition,
  factOf: (key: string) => Fact | undefined,
) {
  const met = (comparison: Comparison) => {
    const fact = factOf(comparison.key);
    return fact !== undefined && compare(comparison, fact);
  };
  if ('all' in condition) {
    return condition.all.every(met);
  }
  return 'any' in condition ? condition.any.some(met) : met(condition);
}
