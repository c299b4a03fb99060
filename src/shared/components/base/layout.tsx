import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {colors, spacing, type Space} from '@shared/constants/theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...view
}: StackProps) {
  return (
    <View
      {...view}
      style={[
        gap !== 'none' && {gap: spacing[gap]},
        {alignItems: align, justifyContent: justify},
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stack
}: StackProps & {wrap?: boolean}) {
  return (
    <Stack
      {...stack}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  divider: {height: 1, backgroundColor: colors.border},
});
