import {StyleSheet, type ViewProps} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {Row} from '../base/layout';

/** Chips that wrap. Their own targets keep the lines apart. */
export function ChipRow(props: Omit<ViewProps, 'style'>) {
  return <Row {...props} wrap gap="none" style={styles.chips} />;
}

const styles = StyleSheet.create({chips: {columnGap: spacing.sm}});
