import type {Selection} from '@vereda/domain/metrics/wire';
import type {Screens} from '@shared/types/navigation';
import {AgentMetricsScreen} from './screens/AgentMetricsScreen';
import {MetricEditorScreen} from './screens/MetricEditorScreen';
import {MetricsScreen} from './screens/MetricsScreen';
import {RankingScreen} from './screens/RankingScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    MetricEditor: {id: string} | undefined;
    MetricRanking: {metricId: string} & Omit<Selection, 'agentId'>;
  }
}

export const metricsScreens = {
  Metrics: MetricsScreen,
  AgentMetrics: AgentMetricsScreen,
  MetricEditor: MetricEditorScreen,
  MetricRanking: RankingScreen,
} satisfies Screens;
