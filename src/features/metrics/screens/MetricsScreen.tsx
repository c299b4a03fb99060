import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_METRICS} from '@vereda/domain/records/metricDefinition';
import {useUser} from '@core/hooks';
import {OutOfDate} from '@features/sync';
import {
  EmptyState,
  IconButton,
  LoadingState,
  Page,
  useToast,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {MetricGrid} from '../components/MetricGrid';
import {PeriodBar, type When} from '../components/PeriodBar';
import {RankingCard} from '../components/RankingCard';
import {ScopePicker} from '../components/ScopePicker';
import {useDefinitions, useReport} from '../hooks/useFigures';
import {useMyTeams, useScopes} from '../hooks/useScopes';

export function MetricsScreen({navigation}: ScreenProps<'Metrics'>) {
  const {t} = useTranslation(['metrics', 'supervision']);
  const toast = useToast();
  const isAdmin = useUser().role === 'admin';
  const definitions = useDefinitions();
  const hasTeam = useMyTeams().length > 0;
  const scopes = useScopes();
  const [when, setWhen] = useState<When>({period: 'day'});
  const [scopeKey, setScopeKey] = useState<string>();
  const [rankedId, setRankedId] = useState<string>();

  const scope = scopes.find(({value}) => value === scopeKey) ?? scopes[0];
  const ranked = definitions.find(({id}) => id === rankedId) ?? definitions[0];
  const {teamId, agentId} = scope;
  const query = useReport({...when, teamId, agentId});

  const addMetric = () =>
    definitions.length < MAX_METRICS
      ? navigation.navigate('MetricEditor')
      : toast(t('editor.tooMany', {most: MAX_METRICS}), 'info');

  const renderActions = (id: string, name: string) => (
    <>
      {!agentId && (
        <IconButton
          icon="list-ol"
          label={`${t('ranking.title')}: ${name}`}
          onPress={() =>
            navigation.navigate('MetricRanking', {
              ...when,
              teamId,
              metricId: id,
            })
          }
        />
      )}
      {isAdmin && (
        <IconButton
          icon="pencil"
          label={`${t('actions.edit')}: ${name}`}
          onPress={() => navigation.navigate('MetricEditor', {id})}
        />
      )}
    </>
  );

  if (!isAdmin && !hasTeam) {
    return (
      <Page title={t('tabs.metrics')}>
        <EmptyState
          icon="users"
          title={t('supervision:team.noTeam')}
          message={t('supervision:team.noTeamHint')}
        />
      </Page>
    );
  }
  return (
    <Page
      wide
      title={t('tabs.metrics')}
      subtitle={scope.label}
      right={
        <ScopePicker scopes={scopes} value={scope} onChange={setScopeKey} />
      }
      action={
        isAdmin ? {label: t('editor.new'), onPress: addMetric} : undefined
      }
      toolbar={
        <PeriodBar value={when} onChange={setWhen} shown={query.data} />
      }>
      <OutOfDate query={query} missing={t('offline')} />
      {!ranked && (
        <EmptyState
          icon="bar-chart"
          title={t('empty.title')}
          message={t(isAdmin ? 'empty.admin' : 'empty.others')}
        />
      )}
      {ranked && query.isLoading && <LoadingState />}
      {ranked && !query.isLoading && (
        <MetricGrid report={query.data} renderActions={renderActions}>
          {query.data && !agentId && (
            <RankingCard
              metricId={ranked.id}
              selection={{...when, teamId}}
              onPickMetric={setRankedId}
            />
          )}
        </MetricGrid>
      )}
    </Page>
  );
}
