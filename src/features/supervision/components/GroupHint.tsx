import {StyleSheet} from 'react-native';
import {AppText} from '@shared/components';
import {spacing} from '@shared/constants/theme';

/** A line under a group's label, and in line with it. */
export function GroupHint({children}: {children: string}) {
  return (
    <AppText variant="meta" tone="secondary" style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({hint: {paddingHorizontal: spacing.xs}});
