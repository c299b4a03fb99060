import {StyleSheet} from 'react-native';
import {colors, radius, sizes, spacing, tones} from '@shared/constants/theme';

/** The box that every typed or picked value sits in. */
export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.inputFill,
  },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 3px ${colors.primarySoft}`,
  },
  invalid: {borderColor: tones.error.text},
  disabled: {borderColor: colors.border, backgroundColor: colors.page},
  endsInButton: {paddingRight: 0},
});
