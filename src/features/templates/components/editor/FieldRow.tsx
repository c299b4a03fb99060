import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {AppText, IconTile, Pill, Row, Stack} from '@shared/components';
import {colors, spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {isCalculated} from '@vereda/domain/forms/fields';
import type {TemplateProblem} from '@vereda/domain/forms/templateProblems';
import type {Field} from '@vereda/domain/records/formTemplate';
import {FIELD_ICONS} from '../../services/fieldIcons';

interface FieldRowProps {
  field: Field;
  /** Its formula and its condition, in words. */
  logic: string[];
  problem: TemplateProblem | undefined;
  actions: ReactNode;
  onPress?: () => void;
}

export function FieldRow({
  field,
  logic,
  problem,
  actions,
  onPress,
}: FieldRowProps) {
  const {t} = useTranslation('templates');
  const {number} = useFormat();
  const {type, required, min, max, meaning} = field;
  const traits = [
    t(`types.${type}`),
    required && t('field.required'),
    min !== undefined && t('field.from', {limit: number(min)}),
    max !== undefined && t('field.upTo', {limit: number(max)}),
  ];
  const tone = logic.length > 0 ? 'accent' : 'info';

  return (
    <Row gap="none" style={styles.row}>
      <Pressable
        role={onPress && 'button'}
        disabled={!onPress}
        onPress={onPress}
        style={({pressed}) => [
          styles.main,
          !actions && styles.alone,
          pressed && styles.pressed,
        ]}>
        <IconTile
          icon={isCalculated(field) ? 'calculator' : FIELD_ICONS[field.type]}
          tone={problem ? 'error' : tone}
          size={32}
        />
        <Stack gap="xxs" fill>
          <AppText variant="strong">
            {field.label || t('field.unlabelled')}
          </AppText>
          <Row wrap gap="none" style={styles.traits}>
            <AppText variant="meta" tone="secondary">
              {traits.filter(Boolean).join(' · ')}
            </AppText>
            {meaning && <Pill label={t(`meaning.marks.${meaning}`)} />}
          </Row>
          {logic.map(line => (
            <AppText key={line} variant="meta" tone="accent">
              {line}
            </AppText>
          ))}
          {problem && (
            <AppText variant="meta" tone="error">
              {t(`problems.${problem.code}`)}
            </AppText>
          )}
        </Stack>
      </Pressable>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  alone: {paddingRight: spacing.md},
  traits: {columnGap: spacing.sm, rowGap: spacing.xxs},
  pressed: {backgroundColor: colors.pressed},
});
