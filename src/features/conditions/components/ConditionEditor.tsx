import {useTranslation} from 'react-i18next';
import {
  Button,
  Field,
  Row,
  SegmentedControl,
  Stack,
  type FieldProps,
} from '@shared/components';
import {
  comparisonsOf,
  toClause,
  toComparison,
  type Clause,
} from '@vereda/domain/conditions/comparisons';
import type {MoneyFormat} from '@vereda/domain/numbers/format';
import type {Condition} from '@vereda/domain/records/condition';
import {isComplete, type Subject} from '../services/subjects';
import {ClauseEditor} from './ClauseEditor';

const MAX_CLAUSES = 20;
const BLANK_CLAUSE: Clause = {key: '', operator: 'equals', operand: ''};

interface ConditionEditorProps extends FieldProps {
  subjects: readonly Subject[];
  institution: MoneyFormat;
  /** Marks what is missing. Set it after a failed try to save. */
  showErrors?: boolean;
  value: Condition | undefined;
  /** Also gives unfinished conditions: ask isComplete before saving. */
  onChange: (condition: Condition | undefined) => void;
}

export function ConditionEditor({
  subjects,
  institution,
  showErrors,
  value,
  onChange,
  error,
  ...field
}: ConditionEditorProps) {
  const {t} = useTranslation('conditions');
  const clauses = comparisonsOf(value).map(toClause);
  const join = value && 'any' in value ? 'any' : 'all';
  // A faulty clause says what it lacks by itself.
  const isClauseMarked = showErrors && !isComplete(value, subjects);

  function change(next: Clause[], nextJoin = join) {
    const comparisons = next.map(toComparison);
    const joined = nextJoin === 'any' ? {any: comparisons} : {all: comparisons};
    onChange(comparisons.length > 1 ? joined : comparisons[0]);
  }

  return (
    <Field {...field} error={isClauseMarked ? undefined : error}>
      <Stack role="group" aria-label={field.label} gap="sm">
        {clauses.length > 1 && (
          <SegmentedControl
            label={t('join.label')}
            options={[
              {value: 'all', label: t('join.all')},
              {value: 'any', label: t('join.any')},
            ]}
            value={join}
            onChange={next => change(clauses, next)}
          />
        )}
        {clauses.map((clause, index) => (
          <ClauseEditor
            key={index}
            title={t('clause', {position: index + 1})}
            subjects={subjects}
            institution={institution}
            showErrors={showErrors}
            clause={clause}
            onChange={next =>
              change(clauses.map(each => (each === clause ? next : each)))
            }
            onRemove={() => change(clauses.filter(each => each !== clause))}
          />
        ))}
        <Row>
          <Button
            variant="secondary"
            compact
            icon="plus"
            label={t('add')}
            disabled={subjects.length === 0 || clauses.length >= MAX_CLAUSES}
            onPress={() => change([...clauses, BLANK_CLAUSE])}
          />
        </Row>
      </Stack>
    </Field>
  );
}
