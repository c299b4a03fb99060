import {StyleSheet, View} from 'react-native';
import {radius, spacing, tones} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon, type IconName} from '../base/Icon';
import {Stack} from '../base/layout';
import {Button, type Action} from '../buttons/Button';

const ICONS = {
  info: 'info-circle',
  success: 'check-circle',
  warning: 'exclamation-triangle',
  error: 'exclamation-circle',
} as const;

interface BannerProps {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
}

export function Banner({
  tone = 'info',
  icon = ICONS[tone],
  title,
  message,
  action,
}: BannerProps) {
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: tones[tone].tint}]}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={tones[tone].text} />
      </View>
      <Stack gap="xxs" fill>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText tone={tone} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="inverse" compact />
          </View>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.group,
  },
  icon: {paddingTop: spacing.xxs},
  message: {fontSize: 14, lineHeight: 20},
  action: {alignItems: 'flex-start', marginTop: spacing.sm},
});
