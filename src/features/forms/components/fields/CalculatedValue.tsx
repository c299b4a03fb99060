import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Field, Icon, Row} from '@shared/components';
import {colors, radius, sizes, spacing, tones} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {useField, type FieldInputProps} from '../../hooks/useField';
import {answerText} from '../../services/answerText';

export function CalculatedValue({form, field}: FieldInputProps) {
  const {t} = useTranslation('forms');
  const {text, frame} = useField({form, field});
  const format = useFormat();
  return (
    <Field {...frame}>
      <Row style={styles.result}>
        <Icon name="calculator" size={14} color={tones.info.text} />
        {text ? (
          <AppText variant="title" tabular>
            {answerText(field, text, format)}
          </AppText>
        ) : (
          <AppText tone="secondary">{t('calculated')}</AppText>
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  result: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.primaryTint,
  },
});
