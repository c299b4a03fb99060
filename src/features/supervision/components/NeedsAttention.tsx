import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '@core/hooks';
import type {NoteSubject} from '@features/notes';
import {OutOfDate} from '@features/sync';
import {Card, GroupLabel, ListCard, LoadingState} from '@shared/components';
import type {Insights} from '../hooks/useInsights';
import {InsightList} from './InsightList';
import {ResolveSheet} from './ResolveSheet';

export function NeedsAttention({
  insights,
  query,
  now,
}: Insights & {now: number}) {
  const {t} = useTranslation('supervision');
  const [resolving, setResolving] = useState<NoteSubject>();
  const isCurrent = useIsOnline() && query.data && !query.error;
  const title = t('team.attention');

  return (
    <>
      <GroupLabel
        title={insights.length > 0 ? `${title} · ${insights.length}` : title}
      />
      <OutOfDate query={query} missing={t('outOfDate.insights')} />
      {query.isLoading && (
        <Card>
          <LoadingState />
        </Card>
      )}
      {isCurrent && insights.length === 0 && (
        <ListCard
          icon="check"
          tone="success"
          title={t('team.allWell')}
          meta={t('team.allWellHint')}
        />
      )}
      <InsightList insights={insights} now={now} onResolve={setResolving} />
      <ResolveSheet
        subject={resolving}
        onClose={() => setResolving(undefined)}
      />
    </>
  );
}
