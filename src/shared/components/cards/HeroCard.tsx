import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, radius, shadows, spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Stack} from '../base/layout';

interface HeroCardProps {
  eyebrow?: string;
  title: string;
  meta?: string;
  /** Text and buttons here take their `inverse` look. */
  children?: ReactNode;
}

export function HeroCard({eyebrow, title, meta, children}: HeroCardProps) {
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.hills}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Path
            d="M0 86C30 88 58 34 100 28V100H0Z"
            fill={colors.primaryDeep}
            opacity={0.22}
          />
          <Path
            d="M0 70C28 62 62 92 100 66V100H0Z"
            fill={colors.primaryDeep}
            opacity={0.3}
          />
        </Svg>
      </View>
      <Stack gap="xs">
        {eyebrow ? (
          <AppText
            variant="group"
            tone="inverseMuted"
            maxFontSizeMultiplier={1.5}>
            {eyebrow}
          </AppText>
        ) : null}
        <AppText variant="figure" tone="inverse" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {meta ? (
          <AppText tone="inverseMuted" maxFontSizeMultiplier={1.5}>
            {meta}
          </AppText>
        ) : null}
      </Stack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg + spacing.xs,
    borderRadius: radius.hero,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
  hills: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
});
