import type {TFunction} from 'i18next';
import type {
  Operator,
  SubjectKind,
} from '@vereda/domain/conditions/comparisons';

export function operatorText(
  t: TFunction<'conditions'>,
  kind: SubjectKind,
  operator: Operator,
) {
  if (kind === 'date' && (operator === 'less' || operator === 'greater')) {
    return t(operator === 'less' ? 'operators.before' : 'operators.after');
  }
  if (
    kind === 'choices' &&
    operator !== 'answered' &&
    operator !== 'unanswered'
  ) {
    return t(operator === 'not' ? 'operators.excludes' : 'operators.includes');
  }
  return t(`operators.${operator}`);
}
