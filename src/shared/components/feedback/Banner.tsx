import {StyleSheet, View} from 'react-native';
import {radius, spacing, tones} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon, type IconName} from '../base/Icon';
import {Button, type Action} from '../buttons/Button';

const ICON_ROOM = 26;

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
      <View style={styles.words}>
        <View style={styles.icon}>
          <Icon name={icon} size={16} color={tones[tone].text} />
        </View>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText tone={tone} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="inverse" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action sits beside the words, or under them when they do not both fit.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
    paddingLeft: 14 + ICON_ROOM,
    paddingRight: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.group,
  },
  words: {gap: spacing.xxs, maxWidth: '100%'},
  icon: {position: 'absolute', top: spacing.xxs, left: -ICON_ROOM},
  message: {fontSize: 14, lineHeight: 20},
});
