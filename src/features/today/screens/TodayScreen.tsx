import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {
  useInstitution,
  useNow,
  useRecords,
  useUnsentWork,
  useUser,
} from '@core/hooks';
import {needsAttention} from '@core/sync/delivery';
import {SyncNotices} from '@features/sync';
import {Button, ListCard, Page, Row, Stack, StatTile} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import type {ScreenProps} from '@shared/types/navigation';
import {Greeting} from '../components/Greeting';
import {Shortlist} from '../components/Shortlist';
import {digestOf} from '../services/digest';

const LISTS = ['troubled', 'drafts', 'decisions'] as const;

export function TodayScreen({navigation}: ScreenProps<'Today'>) {
  const {t} = useTranslation('today');
  const now = useNow(MINUTE_MS);
  const agentId = useUser().id;
  const pending = useUnsentWork().filter(
    ({entity, record}) => entity === 'application' && record,
  );
  const stuck = pending.filter(({delivery}) => needsAttention(delivery));
  const digest = digestOf(
    useRecords('application'),
    new Set(stuck.map(({id}) => id)),
    now,
    useInstitution().timeZone,
  );
  const lists = LISTS.filter(list => digest[list].length > 0);
  const hasColumns = useIsTablet() && lists.length > 0;
  const Columns = hasColumns ? Row : Stack;

  return (
    <Page wide={hasColumns}>
      <Greeting now={now} />
      <SyncNotices />
      <Columns
        gap={hasColumns ? 'xl' : 'md'}
        align={hasColumns ? 'flex-start' : 'stretch'}>
        <Stack fill={hasColumns}>
          <Row align="stretch">
            <StatTile
              icon="cloud-upload"
              tone={pending.length > 0 ? 'warning' : 'neutral'}
              label={t('pending')}
              value={pending.length}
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
        </Stack>
        <Stack fill={hasColumns}>
          {lists.map(list => (
            <Shortlist key={list} title={t(list)} applications={digest[list]} />
          ))}
          <ListCard
            icon="line-chart"
            tone="accent"
            title={t('figures')}
            meta={t('figuresHint')}
            onPress={() => navigation.navigate('AgentMetrics', {agentId})}
          />
        </Stack>
      </Columns>
    </Page>
  );
}
