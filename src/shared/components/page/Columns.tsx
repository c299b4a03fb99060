import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {Stack} from '../base/layout';

/** Two parts of a `wide` page: side by side on a tablet, and one under the other on a phone. */
export function Columns({children}: {children: [ReactElement, ReactElement]}) {
  const isTablet = useIsTablet();
  // One component either way, so that turning the device keeps what is being typed.
  return (
    <Stack style={isTablet && styles.sideBySide}>
      <Stack fill={isTablet}>{children[0]}</Stack>
      <Stack fill={isTablet}>{children[1]}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row', gap: spacing.lg},
});
