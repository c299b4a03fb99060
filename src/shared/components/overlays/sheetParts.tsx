import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows, spacing} from '@shared/constants/theme';

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

// By default the library reads a whole sheet out as one English "slider".
export const SHEET_SURFACE = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: SheetBackground,
  enableDynamicSizing: false,
};

export function Grabber() {
  return <View style={styles.grabber} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
});
