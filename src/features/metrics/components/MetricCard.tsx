import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Row} from '@shared/components';
import {spacing} from '@shared/constants/theme';

interface MetricCardProps {
  name: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function MetricCard({name, actions, children}: MetricCardProps) {
  return (
    <Card
      role="group"
      aria-label={name}
      title={name}
      right={
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      }
      style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  actions: {marginVertical: -spacing.md, marginRight: -spacing.md},
});
