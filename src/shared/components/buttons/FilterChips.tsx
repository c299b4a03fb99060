import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '@shared/constants/theme';
import {useMeasure} from '@shared/hooks/useMeasure';
import type {IconName} from '../base/Icon';
import {Chip} from './Chip';

// Leaves the end of the chip before in sight.
const LEAD_IN = 56;
// No phone held upright is this wide, and a wider strip would be cut in mid-screen.
const WRAPS_FROM = 480;

interface FilterChipsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    count?: number;
    icon?: IconName;
    tone?: Tone;
  }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among chips, which scroll to keep it in view, or wrap where there is room. */
export function FilterChips<Value extends string | number>({
  label,
  options,
  value: chosen,
  onChange,
}: FilterChipsProps<Value>) {
  const strip = useRef<ScrollView>(null);
  const [{width}, measure] = useMeasure();
  const [widths, setWidths] = useState<Partial<Record<Value, number>>>({});
  const position = options.findIndex(({value}) => value === chosen);
  const offset = options
    .filter((_, index) => index < position)
    .reduce((sum, {value}) => sum + (widths[value] ?? 0) + spacing.sm, 0);

  useEffect(() => {
    strip.current?.scrollTo({x: Math.max(0, offset - LEAD_IN)});
  }, [offset, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={measure}
      style={styles.strip}
      contentContainerStyle={[
        styles.chips,
        width >= WRAPS_FROM && [styles.wrapped, {width}],
      ]}>
      {options.map(({value, ...chip}) => (
        <View
          key={value}
          style={width > 0 && {maxWidth: width - LEAD_IN - 2 * spacing.lg}}
          onLayout={({nativeEvent: {layout}}) =>
            setWidths(known => ({...known, [value]: layout.width}))
          }>
          <Chip
            {...chip}
            maxFontSizeMultiplier={1.3}
            selected={value === chosen}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches through its parent's padding, so that chips scroll to the edge.
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  chips: {
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  wrapped: {flexWrap: 'wrap'},
});
