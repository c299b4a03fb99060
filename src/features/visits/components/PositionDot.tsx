import {StyleSheet, View} from 'react-native';
import {colors, radius} from '@shared/constants/theme';

/** Marks where the agent is, or was, on a map. */
export function PositionDot() {
  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {padding: 9},
  halo: {
    opacity: 0.2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
