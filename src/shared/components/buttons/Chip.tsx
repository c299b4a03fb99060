import {Pressable, StyleSheet, View} from 'react-native';
import {
  colors,
  radius,
  sizes,
  spacing,
  tones,
  type Tone,
} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon} from '../base/Icon';
import type {Action} from './Button';

interface ChipProps extends Action {
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** Several chips of its group can be selected at once. */
  multiple?: boolean;
  count?: number;
  tone?: Tone;
  maxFontSizeMultiplier?: number;
}

export function Chip({
  label,
  icon,
  onPress,
  selected,
  multiple,
  count,
  tone = 'neutral',
  maxFontSizeMultiplier = 2,
}: ChipProps) {
  const choiceRole = multiple ? 'checkbox' : 'radio';
  return (
    <Pressable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={() => onPress()}
      style={styles.target}>
      {({pressed}) => (
        <View
          style={[
            styles.chip,
            selected && styles.selected,
            pressed && (selected ? styles.selectedPressed : styles.pressed),
          ]}>
          {icon && (
            <Icon
              name={icon}
              size={13}
              color={selected ? colors.onPrimary : tones[tone].mark}
            />
          )}
          <AppText
            variant="label"
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            tone={selected ? 'inverse' : tone}>
            {label}
          </AppText>
          {count !== undefined && (
            <AppText
              variant="meta"
              maxFontSizeMultiplier={maxFontSizeMultiplier}
              tone={selected ? 'inverseMuted' : 'muted'}
              tabular>
              {count}
            </AppText>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minWidth: sizes.touch,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touch - spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  pressed: {backgroundColor: colors.pressed},
  selectedPressed: {backgroundColor: colors.primaryPressed},
});
