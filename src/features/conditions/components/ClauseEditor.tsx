import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, IconButton, Row, SelectField, Stack} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';
import {
  OPERATORS,
  toComparison,
  type Clause,
} from '@vereda/domain/conditions/comparisons';
import type {MoneyFormat} from '@vereda/domain/numbers/format';
import {
  firstClause,
  isComplete,
  subjectOf,
  type Subject,
} from '../services/subjects';
import {operatorText} from '../services/wording';
import {OperandField} from './OperandField';

interface ClauseEditorProps {
  title: string;
  subjects: readonly Subject[];
  institution: MoneyFormat;
  showErrors?: boolean;
  clause: Clause;
  onChange: (clause: Clause) => void;
  onRemove: () => void;
}

export function ClauseEditor({
  title,
  subjects,
  institution,
  showErrors,
  clause,
  onChange,
  onRemove,
}: ClauseEditorProps) {
  const {t} = useTranslation('conditions');
  const subject = subjectOf(subjects, clause.key);
  const isFaulty = showErrors && !isComplete(toComparison(clause), subjects);
  const hasOperand =
    clause.operator !== 'answered' && clause.operator !== 'unanswered';

  function pickSubject(key: string) {
    const picked = subjectOf(subjects, key);
    if (picked && picked !== subject) {
      onChange(firstClause(picked));
    }
  }

  return (
    <Stack role="group" aria-label={title} style={styles.clause}>
      <Row justify="space-between" style={styles.head}>
        <AppText variant="group" tone="secondary">
          {title}
        </AppText>
        <IconButton
          icon="trash-o"
          label={`${t('actions.remove')}: ${title}`}
          onPress={onRemove}
        />
      </Row>
      <Row wrap gap="md" align="flex-start">
        <View style={styles.part}>
          <SelectField
            label={t('subject')}
            error={isFaulty && !subject ? t('chooseSubject') : undefined}
            options={subjects.map(({key, label}) => ({value: key, label}))}
            value={clause.key}
            onChange={pickSubject}
          />
        </View>
        {subject && (
          <View style={styles.part}>
            <SelectField
              label={t('operator')}
              options={OPERATORS[subject.kind].map(value => ({
                value,
                label: operatorText(t, subject.kind, value),
              }))}
              value={clause.operator}
              onChange={operator => onChange({...clause, operator})}
            />
          </View>
        )}
        {subject && hasOperand && (
          <View style={styles.part}>
            <OperandField
              key={subject.key}
              label={t('operand')}
              error={isFaulty ? t('giveOperand') : undefined}
              subject={subject}
              institution={institution}
              value={clause.operand}
              onChange={operand => onChange({...clause, operand})}
            />
          </View>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  clause: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.group,
  },
  head: {margin: -spacing.md, marginLeft: 0},
  // One line on a tablet, and a line each on a phone.
  part: {flexGrow: 1, flexBasis: 184},
});
