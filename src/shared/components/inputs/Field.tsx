import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, tones} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon} from '../base/Icon';
import {Row} from '../base/layout';

export interface FieldProps {
  label: string;
  help?: string;
  error?: string;
  /** Says "Optional" beside the label. */
  optional?: boolean;
}

export function Field({
  label,
  help,
  error,
  optional,
  children,
}: FieldProps & {children: ReactNode}) {
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      <Row justify="space-between" align="flex-end">
        <AppText variant="label">{label}</AppText>
        {optional && (
          <AppText variant="meta" tone="muted" style={styles.optional}>
            {t('words.optional')}
          </AppText>
        )}
      </Row>
      {children}
      <FieldError error={error} />
      {help ? (
        <AppText variant="meta" tone="secondary">
          {help}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({error}: Pick<FieldProps, 'error'>) {
  if (!error) {
    return null;
  }
  return (
    <View style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon name="exclamation-circle" size={14} color={tones.error.text} />
      </View>
      <AppText role="alert" aria-live="polite" variant="meta" tone="error">
        {error}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  optional: {flexShrink: 0},
  error: {flexDirection: 'row', gap: 6},
  errorIcon: {paddingTop: spacing.xxs},
});
