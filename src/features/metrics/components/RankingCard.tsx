import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Selection} from '@vereda/domain/metrics/wire';
import {
  AppText,
  Button,
  FilterChips,
  LoadingState,
  Stack,
} from '@shared/components';
import {useMetricName} from '@shared/hooks/useMetricName';
import {useDefinitions, useRanking} from '../hooks/useFigures';
import {MetricCard} from './MetricCard';
import {RankingRow} from './RankingRow';

const SHOWN = 5;

interface RankingCardProps {
  metricId: string;
  selection: Selection;
  onPickMetric: (id: string) => void;
}

export function RankingCard({
  metricId,
  selection,
  onPickMetric,
}: RankingCardProps) {
  const {t} = useTranslation('metrics');
  const navigation = useNavigation();
  const nameOf = useMetricName();
  const {data, isLoading} = useRanking(metricId, selection, 'agent', SHOWN);
  const places = data?.places.filter(({rank}) => rank !== null) ?? [];
  return (
    <MetricCard
      name={t('ranking.top')}
      actions={
        <Button
          variant="quiet"
          compact
          label={t('actions.seeAll')}
          onPress={() =>
            navigation.navigate('MetricRanking', {
              ...selection,
              metricId,
            })
          }
        />
      }>
      <FilterChips
        label={t('ranking.metric')}
        options={useDefinitions().map(each => ({
          value: each.id,
          label: nameOf(each),
        }))}
        value={metricId}
        onChange={onPickMetric}
      />
      <Stack gap="none">
        {isLoading && <LoadingState />}
        {!isLoading && places.length === 0 && (
          <AppText variant="meta" tone="muted">
            {t(data ? 'ranking.empty' : 'notLoaded')}
          </AppText>
        )}
        {data &&
          places.map(place => (
            <RankingRow
              key={place.id}
              by="agent"
              definition={data.definition}
              place={place}
              places={places}
              onPress={() =>
                navigation.navigate('AgentMetrics', {
                  ...selection,
                  agentId: place.id,
                })
              }
            />
          ))}
      </Stack>
    </MetricCard>
  );
}
