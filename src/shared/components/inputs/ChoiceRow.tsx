import {Pressable, StyleSheet, View} from 'react-native';
import {colors, radius, sizes, spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon} from '../base/Icon';
import {Stack} from '../base/layout';

interface ChoiceRowProps {
  label: string;
  description?: string;
  selected: boolean;
  /** A checkbox instead of a radio button. */
  multiple?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  label,
  description,
  selected,
  multiple,
  onPress,
}: ChoiceRowProps) {
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <View
        style={[
          styles.mark,
          multiple && styles.square,
          selected && styles.marked,
        ]}>
        {selected && <Icon name="check" size={12} color={colors.onPrimary} />}
      </View>
      <Stack gap="xxs" fill>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="meta" tone="secondary">
            {description}
          </AppText>
        ) : null}
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.control,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 13,
    borderRadius: radius.group,
  },
  pressed: {backgroundColor: colors.pressed},
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  square: {borderRadius: 6},
  marked: {borderColor: colors.primary, backgroundColor: colors.primary},
});
