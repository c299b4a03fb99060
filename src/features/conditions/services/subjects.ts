import type {Option} from '@shared/components';
import {
  OPERATORS,
  type Clause,
  type SubjectKind,
} from '@vereda/domain/conditions/comparisons';
import {conditionProblem} from '@vereda/domain/conditions/problems';
import type {Condition} from '@vereda/domain/records/condition';

/** Something that a condition can ask about. */
export interface Subject {
  key: string;
  label: string;
  kind: SubjectKind;
  options?: readonly Option[];
}

export const subjectOf = (subjects: readonly Subject[], key: string) =>
  subjects.find(subject => subject.key === key);

export const firstClause = ({key, kind}: Subject): Clause => ({
  key,
  operator: OPERATORS[kind][0],
  operand: '',
});

/** Whether every comparison has a subject, and a value that fits it. */
export const isComplete = (
  condition: Condition | undefined,
  subjects: readonly Subject[],
) =>
  !condition ||
  !conditionProblem(condition, key => {
    const subject = subjectOf(subjects, key);
    return (
      subject && {
        kind: subject.kind,
        options: new Set(subject.options?.map(({value}) => value)),
      }
    );
  });
