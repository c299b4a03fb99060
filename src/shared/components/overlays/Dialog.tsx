import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radius, shadows, sizes, spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Stack} from '../base/layout';
import {Button} from '../buttons/Button';
import {Overlay} from './Overlay';
import {Scrim} from './Scrim';
import type {Question} from './uiContext';

interface DialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}: DialogProps) {
  const {t} = useTranslation();
  const cancel = () => onAnswer(false);

  return (
    <Overlay onBack={cancel}>
      <Scrim onPress={cancel}>
        <View style={styles.centre}>
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={cancel}
            style={styles.dialog}>
            {/* The answers scroll with the words, so that nobody agrees to words out of sight. */}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              <AppText role="heading" variant="header" align="center">
                {title}
              </AppText>
              {message ? (
                <AppText tone="secondary" align="center">
                  {message}
                </AppText>
              ) : null}
              <Stack gap="xs" style={styles.answers}>
                <Button
                  label={confirmLabel}
                  variant={danger ? 'danger' : 'primary'}
                  onPress={() => onAnswer(true)}
                />
                {cancelLabel !== null && (
                  <Button
                    label={cancelLabel ?? t('actions.cancel')}
                    variant="quiet"
                    onPress={cancel}
                  />
                )}
              </Stack>
            </ScrollView>
          </View>
        </View>
      </Scrim>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: {gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg},
  answers: {marginTop: spacing.lg},
});
