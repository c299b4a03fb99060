import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow, useUser} from '@core/hooks';
import {SyncNotices} from '@features/sync';
import {NextVisitHero, useTodayVisits} from '@features/visits';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  ListCard,
  Page,
  Row,
  StatTile,
} from '@shared/components';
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
  const isTablet = useIsTablet();
  const figures = (
    <ListCard
      icon="line-chart"
      tone="accent"
      title={t('figures')}
      meta={t('figuresHint')}
      onPress={() => navigation.navigate('AgentMetrics', {agentId})}
    />
  );

  return (
    <Page wide>
      <Greeting now={now} />
      <SyncNotices />
      <Columns>
        <>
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
          {isTablet && figures}
        </>
        <>
          {lists}
          {isTablet && lists.length === 0 && (
            <Card style={styles.calm}>
              <EmptyState
                icon="file-text-o"
                title={t('calm')}
                message={t('calmHint')}
              />
            </Card>
          )}
          {!isTablet && figures}
        </>
      </Columns>
    </Page>
  );
}

const styles = StyleSheet.create({calm: {flexGrow: 1}});
