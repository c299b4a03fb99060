import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecord, useUser} from '@core/hooks';
import {OutOfDate} from '@features/sync';
import {EmptyState, GonePage, LoadingState, Page} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {MetricGrid} from '../components/MetricGrid';
import {PeriodBar, type When} from '../components/PeriodBar';
import {TipCard} from '../components/TipCard';
import {useReport} from '../hooks/useFigures';

export function AgentMetricsScreen({route}: ScreenProps<'AgentMetrics'>) {
  const {t} = useTranslation('metrics');
  const {agentId, period = 'month', day} = route.params;
  const agent = useRecord('user', agentId);
  const isMine = useUser().id === agentId;
  const [when, setWhen] = useState<When>({period, day});
  const query = useReport({...when, agentId});
  const report = query.data;

  if (!agent || agent.erased) {
    return (
      <GonePage
        header={t('tabs.metrics')}
        icon="user-o"
        title={t('agent.gone')}
      />
    );
  }
  return (
    <Page
      wide
      title={isMine ? t('agent.mine') : agent.name}
      toolbar={<PeriodBar value={when} onChange={setWhen} shown={report} />}>
      <OutOfDate query={query} missing={t('offline')} />
      {query.isLoading && <LoadingState />}
      {report?.metrics.length === 0 && (
        <EmptyState
          icon="bar-chart"
          title={t('empty.title')}
          message={t('empty.others')}
        />
      )}
      {report && report.metrics.length > 0 && (
        <>
          <TipCard
            eyebrow={t(isMine ? 'agent.myTip' : 'agent.theirTip')}
            report={report}
          />
          <MetricGrid report={report} />
        </>
      )}
    </Page>
  );
}
