import {isDay} from '../forms/dates';
import {isDecimal} from '../numbers/decimal';
import type {Condition} from '../records/condition';
import {
  comparisonsOf,
  OPERATORS,
  toClause,
  type Clause,
  type SubjectKind,
} from './comparisons';

export type ConditionProblem = 'missing_reference' | 'bad_condition';

interface Subject {
  kind: SubjectKind;
  options: ReadonlySet<string>;
}

function fits({operator, operand}: Clause, {kind, options}: Subject) {
  if (operator === 'answered' || operator === 'unanswered') {
    return true;
  }
  // On a list, {key, equals} asks whether the option is among those chosen.
  const meant =
    kind === 'choices' && operator === 'equals' ? 'contains' : operator;
  if (!OPERATORS[kind].includes(meant)) {
    return false;
  }
  switch (kind) {
    case 'number':
      return isDecimal(operand);
    case 'date':
      return isDay(operand);
    case 'text':
      return operand.trim() !== '';
    default:
      return options.has(operand);
  }
}

/** Why a condition could never do what its author meant, if so. */
export function conditionProblem(
  condition: Condition,
  subjectOf: (key: string) => Subject | undefined,
): ConditionProblem | undefined {
  const clauses = comparisonsOf(condition).map(toClause);
  for (const clause of clauses) {
    const subject = subjectOf(clause.key);
    if (!subject) {
      return 'missing_reference';
    }
    if (!fits(clause, subject)) {
      return 'bad_condition';
    }
  }
  return clauses.length === 0 ? 'bad_condition' : undefined;
}
