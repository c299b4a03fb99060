import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, radius, sizes, spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Stack} from '../base/layout';

const THUMB = 22;
const TRAVEL = 20;
const RIM = 3;

interface SwitchRowProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target. */
export function SwitchRow({
  label,
  help,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? TRAVEL : 0, {duration: 140})}],
  }));

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={help}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({pressed}) => [
        styles.row,
        (pressed || disabled) && styles.dimmed,
      ]}>
      <Stack gap="xxs" fill>
        <AppText variant="strong">{label}</AppText>
        {help ? (
          <AppText variant="meta" tone="secondary">
            {help}
          </AppText>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.thumb, slide]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  dimmed: {opacity: 0.6},
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: {backgroundColor: colors.primary},
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
