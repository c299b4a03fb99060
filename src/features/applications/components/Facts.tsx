import {StyleSheet} from 'react-native';
import {AppText, Row, Stack} from '@shared/components';
import {spacing} from '@shared/constants/theme';

type Fact = [label: string, value: string | undefined];

/** Labelled values in two columns. A long one takes a line, and a missing one is left out. */
export function Facts({facts}: {facts: Fact[]}) {
  return (
    <Row wrap gap="none" align="flex-start" style={styles.grid}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Stack key={label} gap="xxs" style={styles.fact}>
            <AppText variant="meta" tone="secondary">
              {label}
            </AppText>
            <AppText variant="title" tabular selectable>
              {value}
            </AppText>
          </Stack>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {rowGap: spacing.md},
  fact: {minWidth: '49.9%', maxWidth: '100%', paddingRight: spacing.lg},
});
