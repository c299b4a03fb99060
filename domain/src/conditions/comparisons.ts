import type {Comparison, Condition} from '../records/condition';

/** How a subject's values compare. A `presence` is only there or not. */
export type SubjectKind =
  'text' | 'number' | 'date' | 'choice' | 'choices' | 'presence';

export type Operator =
  | 'equals'
  | 'not'
  | 'greater'
  | 'less'
  | 'contains'
  | 'answered'
  | 'unanswered';

const PRESENCE = ['answered', 'unanswered'] as const;

/** The operators that make sense for each kind, the usual one first. */
export const OPERATORS: Record<
  SubjectKind,
  readonly [Operator, ...Operator[]]
> = {
  text: ['equals', 'not', 'contains', ...PRESENCE],
  number: ['greater', 'less', 'equals', 'not', ...PRESENCE],
  date: ['less', 'greater', 'equals', 'not', ...PRESENCE],
  choice: ['equals', 'not', ...PRESENCE],
  choices: ['contains', 'not', ...PRESENCE],
  presence: PRESENCE,
};

/** A comparison taken apart. The operand is empty where none applies. */
export interface Clause {
  key: string;
  operator: Operator;
  operand: string;
}

export function toClause(comparison: Comparison): Clause {
  const {key} = comparison;
  if ('equals' in comparison) {
    return {key, operator: 'equals', operand: comparison.equals};
  }
  if ('not' in comparison) {
    return {key, operator: 'not', operand: comparison.not};
  }
  if ('greater' in comparison) {
    return {key, operator: 'greater', operand: comparison.greater};
  }
  if ('less' in comparison) {
    return {key, operator: 'less', operand: comparison.less};
  }
  if ('contains' in comparison) {
    return {key, operator: 'contains', operand: comparison.contains};
  }
  const operator = comparison.answered ? 'answered' : 'unanswered';
  return {key, operator, operand: ''};
}

export function toComparison({key, operator, operand}: Clause): Comparison {
  switch (operator) {
    case 'equals':
      return {key, equals: operand};
    case 'not':
      return {key, not: operand};
    case 'greater':
      return {key, greater: operand};
    case 'less':
      return {key, less: operand};
    case 'contains':
      return {key, contains: operand};
    default:
      return {key, answered: operator === 'answered'};
  }
}

export function comparisonsOf(condition: Condition | undefined): Comparison[] {
  if (!condition) {
    return [];
  }
  if ('all' in condition) {
    return condition.all;
  }
  return 'any' in condition ? condition.any : [condition];
}
