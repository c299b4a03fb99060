import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow, useUser} from '@core/hooks';
import {SyncNotices} from '@features/sync';
import {NextVisitHero, useTodayVisits} from '@features/visits';
import {Button, ListCard, Page, Row, Stack, StatTile} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import type {ScreenProps} from '@shared/types/navigation';
import {Greeting} from '../components/Greeting';
import {Shortlist} from '../components/Shortlist';
import {useDigest} from '../hooks/useDigest';

const LISTS = ['troubled', 'drafts', 'decisions'] as const;

export function TodayScreen({navigation}: ScreenProps<'Today'>) {
  const {t} = useTranslation('today');
  const now = useNow(MINUTE_MS);
  const agentId = useUser().id;
  const visits = useTodayVisits();
  const digest = useDigest(now);
  const lists = LISTS.filter(list => digest[list].length > 0).map(list => (
    <Shortlist key={list} title={t(list)} applications={digest[list]} />
  ));
  const hasColumns = useIsTablet() && lists.length > 0;

  return (
    <Page wide={hasColumns}>
      <Greeting now={now} />
      <SyncNotices />
      <Row gap="xl" align="flex-start">
        <Stack fill>
          <NextVisitHero />
          <Row align="stretch">
            <StatTile
              icon="calendar"
              label={t('visits')}
              value={visits.length}
              onPress={() => navigation.navigate('Appointments')}
            />
            <StatTile
              icon="cloud-upload"
              tone={digest.pendingCount > 0 ? 'warning' : 'neutral'}
              label={t('pending')}
              value={digest.pendingCount}
              onPress={() => navigation.navigate('Sync')}
            />
            <StatTile
              icon="check"
              tone="success"
              label={t('approved')}
              value={digest.approvedThisWeek}
              onPress={() => navigation.navigate('Applications')}
            />
          </Row>
          <Button
            icon="plus"
            label={t('newApplication')}
            onPress={() => navigation.navigate('NewApplication')}
          />
          {!hasColumns && lists}
          <ListCard
            icon="line-chart"
            tone="accent"
            title={t('figures')}
            meta={t('figuresHint')}
            onPress={() => navigation.navigate('AgentMetrics', {agentId})}
          />
        </Stack>
        {hasColumns && <Stack fill>{lists}</Stack>}
      </Row>
    </Page>
  );
}
