import {StyleSheet} from 'react-native';
import {AppText, Stack} from '@shared/components';
import {spacing} from '@shared/constants/theme';

/** A labelled value. In a wrapping row they make two columns, or one when long. */
export function Fact({label, value}: {label: string; value: string}) {
  return (
    <Stack gap="xxs" style={styles.fact}>
      <AppText variant="meta" tone="secondary">
        {label}
      </AppText>
      <AppText variant="title" tabular selectable>
        {value}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fact: {minWidth: '45%', maxWidth: '100%', paddingRight: spacing.sm},
});
