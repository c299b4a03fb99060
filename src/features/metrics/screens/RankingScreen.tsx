import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RANKED, type Ranked} from '@vereda/domain/metrics/wire';
import {useRecord} from '@core/hooks';
import {OutOfDate} from '@features/sync';
import {
  Card,
  EmptyState,
  GonePage,
  ListPage,
  LoadingState,
  SegmentedControl,
} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {useMetricName} from '@shared/hooks/useMetricName';
import type {ScreenProps} from '@shared/types/navigation';
import {PeriodBar, type When} from '../components/PeriodBar';
import {RankingRow} from '../components/RankingRow';
import {useRanking} from '../hooks/useFigures';
import {useMyTeams} from '../hooks/useScopes';

export function RankingScreen({
  route,
  navigation,
}: ScreenProps<'MetricRanking'>) {
  const {t} = useTranslation('metrics');
  const {metricId, teamId, period, day} = route.params;
  const definition = useRecord('metricDefinition', metricId);
  const team = useRecord('team', teamId);
  const hasTeams = useMyTeams().length > 1 && !teamId;
  const [when, setWhen] = useState<When>({period, day});
  const [by, setBy] = useState<Ranked>('agent');
  const query = useRanking(metricId, {...when, teamId}, by);
  const places = query.data?.places ?? [];
  const name = useMetricName()(definition);

  const open = (id: string) =>
    by === 'agent'
      ? navigation.navigate('AgentMetrics', {...when, agentId: id})
      : navigation.push('MetricRanking', {...when, metricId, teamId: id});

  if (!definition) {
    return (
      <GonePage
        header={t('ranking.title')}
        icon="bar-chart"
        title={name}
        message={t('removedHint')}
      />
    );
  }
  return (
    <ListPage
      title={name}
      subtitle={[t('ranking.title'), team?.name].filter(Boolean).join(' · ')}
      toolbar={<PeriodBar value={when} onChange={setWhen} shown={query.data} />}
      before={
        <>
          {hasTeams && (
            <SegmentedControl
              label={t('ranking.title')}
              options={RANKED.map(value => ({
                value,
                label: t(`ranking.by.${value}`),
              }))}
              value={by}
              onChange={setBy}
            />
          )}
          <OutOfDate query={query} missing={t('offline')} />
        </>
      }
      items={places}
      keyOf={place => place.id}
      renderItem={place =>
        query.data && (
          <Card style={styles.card}>
            <RankingRow
              by={by}
              definition={query.data.definition}
              place={place}
              places={places}
              onPress={() => open(place.id)}
            />
          </Card>
        )
      }
      empty={
        <>
          {query.isLoading && <LoadingState />}
          {query.data && (
            <EmptyState
              icon="list-ol"
              tone="neutral"
              title={t('ranking.empty')}
            />
          )}
        </>
      }
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({card: {paddingVertical: spacing.xs}});
