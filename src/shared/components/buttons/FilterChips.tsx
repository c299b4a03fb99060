import {ScrollView, StyleSheet} from 'react-native';
import {spacing, type Tone} from '@shared/constants/theme';
import type {IconName} from '../base/Icon';
import {Chip} from './Chip';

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

export function FilterChips<Value extends string>({
  label,
  options,
  value: chosen,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {options.map(({value, ...chip}) => (
        <Chip
          key={value}
          {...chip}
          selected={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches through its parent's padding, so that chips scroll to the edge.
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
