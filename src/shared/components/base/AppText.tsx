import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, tones, typography, type Tone} from '@shared/constants/theme';

const TEXT_COLORS = {
  default: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  inverse: colors.onPrimary,
  inverseMuted: colors.onPrimaryMuted,
  neutral: tones.neutral.text,
  info: tones.info.text,
  success: tones.success.text,
  warning: tones.warning.text,
  error: tones.error.text,
  accent: tones.accent.text,
} satisfies Record<Tone, string> & Record<string, string>;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: keyof typeof TEXT_COLORS;
  align?: 'center' | 'right';
  /** Digits of equal width, for amounts and times. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  tabular,
  style,
  ...text
}: AppTextProps) {
  const isLarge = variant === 'display' || variant === 'figure';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      {...text}
      style={[
        typography[variant],
        {color: TEXT_COLORS[tone], textAlign: align},
        styles.wraps,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  wraps: {flexShrink: 1, minWidth: 0},
  tabular: {fontVariant: ['tabular-nums']},
});
