import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';

/** The value sits beside its label, or under it when they do not both fit. */
export function DetailRow({label, value}: {label: string; value: ReactNode}) {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View style={styles.row}>
      <AppText tone="secondary">{label}</AppText>
      {isText ? (
        <AppText variant="strong" tabular>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
    paddingVertical: spacing.md,
  },
});
