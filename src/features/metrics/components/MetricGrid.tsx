import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isSameFormula} from '@vereda/domain/metrics/formula';
import type {Report} from '@vereda/domain/metrics/wire';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';
import {SyncTrouble} from '@features/sync';
import {spacing} from '@shared/constants/theme';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {useMetricName} from '@shared/hooks/useMetricName';
import {useDefinitions} from '../hooks/useFigures';
import {MetricCard} from './MetricCard';
import {MetricFiguresView} from './MetricFiguresView';
import {NoFigures} from './NoFigures';

interface MetricGridProps {
  report: Report | undefined;
  renderActions?: (id: string, name: string) => ReactNode;
  /** One more card, after the metrics. */
  children?: ReactNode;
}

/** Figures from before an edit would not be this definition's. */
const figuresOf = (report: Report | undefined, held: MetricDefinition) =>
  report?.metrics.find(
    ({definition}) =>
      definition.id === held.id &&
      definition.target === held.target &&
      isSameFormula(definition, held),
  );

export function MetricGrid({report, renderActions, children}: MetricGridProps) {
  const nameOf = useMetricName();
  const cell = [styles.cell, useIsTablet() && styles.half];
  return (
    <View style={styles.grid}>
      {useDefinitions().map(definition => {
        const figures = figuresOf(report, definition);
        const name = nameOf(definition);
        return (
          <View key={definition.id} style={cell}>
            <MetricCard
              name={name}
              actions={renderActions?.(definition.id, name)}>
              <SyncTrouble entity="metricDefinition" id={definition.id} />
              {report && figures ? (
                <MetricFiguresView figures={figures} report={report} />
              ) : (
                <NoFigures id={definition.id} hasReport={Boolean(report)} />
              )}
            </MetricCard>
          </View>
        );
      })}
      {children ? <View style={[cell, styles.last]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2},
  cell: {width: '100%', padding: spacing.md / 2},
  half: {width: '50%'},
  last: {flexGrow: 1},
});
