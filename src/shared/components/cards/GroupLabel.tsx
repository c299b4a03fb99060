import {StyleSheet, View} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Row} from '../base/layout';
import {Button, type Action} from '../buttons/Button';

export function GroupLabel({title, action}: {title: string; action?: Action}) {
  return (
    <Row justify="space-between" style={styles.label}>
      <AppText role="heading" variant="group" tone="secondary">
        {title}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="quiet" compact />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  // Keeps its full target without making the label's line taller.
  action: {marginVertical: -spacing.md, marginRight: -spacing.md},
});
