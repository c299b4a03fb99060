import {useTranslation} from 'react-i18next';
import {useFormat} from '@shared/format';
import {
  comparisonsOf,
  toClause,
  type Clause,
} from '@vereda/domain/conditions/comparisons';
import {isDay} from '@vereda/domain/forms/dates';
import {isDecimal} from '@vereda/domain/numbers/decimal';
import type {Condition} from '@vereda/domain/records/condition';
import {subjectOf, type Subject} from '../services/subjects';
import {operatorText} from '../services/wording';

/** Puts a condition in words, such as "Amount is more than 500". */
export function useConditionText(subjects: readonly Subject[]) {
  const {t} = useTranslation('conditions');
  const format = useFormat();

  function operandText({kind, options}: Subject, operand: string) {
    if (kind === 'number' && isDecimal(operand)) {
      return format.number(operand);
    }
    if (kind === 'date' && isDay(operand)) {
      return format.day(operand);
    }
    return options?.find(({value}) => value === operand)?.label ?? operand;
  }

  function clauseText({key, operator, operand}: Clause) {
    const subject = subjectOf(subjects, key);
    return subject
      ? `“${subject.label}” ${operatorText(t, subject.kind, operator)} ${operandText(subject, operand)}`.trim()
      : t('missingSubject');
  }

  return (condition: Condition) =>
    comparisonsOf(condition)
      .map(toClause)
      .map(clauseText)
      .join(` ${t('any' in condition ? 'or' : 'and')} `);
}
