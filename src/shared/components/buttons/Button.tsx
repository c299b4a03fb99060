import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import {colors, sizes, spacing, tones} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon, type IconName} from '../base/Icon';
import {useGuardedPress} from './useGuardedPress';

const LOOKS = {
  primary: {
    ink: colors.onPrimary,
    fill: colors.primary,
    pressed: colors.primaryPressed,
  },
  secondary: {
    ink: tones.info.text,
    fill: colors.primarySoft,
    pressed: colors.primarySoftPressed,
  },
  danger: {
    ink: tones.error.text,
    fill: tones.error.tint,
    pressed: colors.errorSoftPressed,
  },
  quiet: {
    ink: tones.info.text,
    fill: colors.clear,
    pressed: colors.primarySoft,
  },
  /** For a hero card. */
  inverse: {
    ink: tones.info.text,
    fill: colors.card,
    pressed: colors.primarySoft,
  },
};
const DISABLED = {
  ink: colors.textMuted,
  fill: colors.border,
  pressed: colors.border,
};

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LOOKS;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** In a row, takes the room that is left. */
  fill?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  busy,
  disabled,
  compact,
  fill,
  'aria-label': spoken = label,
}: ButtonProps) {
  const {press, running} = useGuardedPress(onPress);
  const working = busy || running;
  const look = disabled ? DISABLED : LOOKS[variant];
  const resting = variant === 'quiet' ? colors.clear : look.fill;

  return (
    <Pressable
      role="button"
      aria-label={spoken}
      aria-busy={working}
      disabled={disabled || working}
      onPress={press}
      style={({pressed}) => [
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        {backgroundColor: pressed ? look.pressed : resting},
      ]}>
      {working ? (
        <ActivityIndicator aria-hidden color={look.ink} />
      ) : (
        icon && <Icon name={icon} size={compact ? 14 : 16} color={look.ink} />
      )}
      <AppText
        variant={compact ? 'label' : 'strong'}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={{color: look.ink}}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    // A pill for one line of text, and no oval for three.
    borderRadius: sizes.control / 2,
  },
  compact: {minHeight: sizes.touch, paddingHorizontal: spacing.lg},
  fill: {flexGrow: 1, flexShrink: 1},
});
