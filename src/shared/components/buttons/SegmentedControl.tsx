import {Pressable, StyleSheet, View} from 'react-native';
import {colors, radius, shadows, sizes, spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            {({pressed}) => (
              <View
                style={[
                  styles.segment,
                  pressed && styles.pressed,
                  selected && styles.selected,
                ]}>
                <AppText
                  variant="label"
                  tone={selected ? 'info' : 'secondary'}
                  align="center"
                  maxFontSizeMultiplier={1.3}>
                  {option.label}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.sheet,
    backgroundColor: colors.border,
  },
  target: {flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, padding: 3},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.hero,
  },
  pressed: {backgroundColor: colors.page},
  selected: {backgroundColor: colors.card, boxShadow: shadows.card},
});
