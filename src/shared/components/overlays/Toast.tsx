import {useEffect} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, sizes, spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon} from '../base/Icon';
import type {ToastKind} from './uiContext';

const SHORTEST_MS = 3500;
const READING_MS_PER_CHARACTER = 70;

const ICONS = {
  success: {name: 'check-circle', color: colors.success},
  info: {name: 'info-circle', color: colors.primarySoft},
  error: {name: 'exclamation-circle', color: colors.error},
} as const;

export interface Notice {
  message: string;
  kind: ToastKind;
}

interface ToastProps {
  notice: Notice | undefined;
  /** Its time is up, or it has been taken out of view. */
  onDone: (shown: Notice) => void;
}

export function Toast({notice, onDone}: ToastProps) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
      const readingMs = notice.message.length * READING_MS_PER_CHARACTER;
      const timer = setTimeout(
        () => onDone(notice),
        Math.max(SHORTEST_MS, readingMs),
      );
      return () => {
        clearTimeout(timer);
        onDone(notice);
      };
    }
  }, [notice, onDone]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.area}>
      {notice && (
        <View
          role="status"
          style={[
            styles.toast,
            {marginBottom: insets.bottom + sizes.tabBar + spacing.xl},
          ]}>
          <Icon {...ICONS[notice.kind]} />
          <AppText variant="label" tone="inverse">
            {notice.message}
          </AppText>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: sizes.dialog,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
});
