import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText, ListCard, Pill, ProgressBar, Row} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import type {Member} from '../hooks/useRoster';
import {useShiftText} from '../hooks/useShiftText';
import {FRESHNESS_LOOKS} from '../services/looks';
import {BatteryPill, FreshnessPill, LOW_BATTERY} from './MemberPills';

export function MemberCard({member, now}: {member: Member; now: number}) {
  const {t} = useTranslation('supervision');
  const navigation = useNavigation();
  const format = useFormat();
  const {
    agent,
    position,
    battery = 100,
    lastSyncAt,
    latestShift,
    visitsDone,
    visitsDue,
  } = member;
  const shift = useShiftText(agent, latestShift, now);
  const visits =
    visitsDue > 0
      ? t('member.visits', {done: visitsDone, count: visitsDue})
      : t('member.noVisits');
  const needsAttention = member.insights.length > 0;
  const count = member.applications.length;
  const work =
    count > 0 ? `${visits} · ${t('member.applications', {count})}` : visits;
  const lines = visitsDue > 0 ? [shift] : [shift, work];
  if (lastSyncAt && position?.freshness !== 'live') {
    lines.push(t('member.synced', {ago: format.relative(lastSyncAt, now)}));
  }

  return (
    <ListCard
      avatar={agent.name}
      tone={FRESHNESS_LOOKS[position?.freshness ?? 'offline'].tone}
      title={agent.name}
      meta={lines.join('\n')}
      pill={
        (position || needsAttention) && (
          <>
            <FreshnessPill member={member} now={now} />
            {latestShift && battery <= LOW_BATTERY && (
              <BatteryPill battery={battery} />
            )}
            {needsAttention && (
              <Pill
                tone="error"
                icon="exclamation-circle"
                label={t('team.attention')}
              />
            )}
          </>
        )
      }
      onPress={() => navigation.navigate('AgentDay', {agentId: agent.id})}>
      {visitsDue > 0 && (
        <Row style={styles.progress}>
          <AppText variant="meta" tone="secondary">
            {work}
          </AppText>
          <View aria-hidden style={styles.bar}>
            <ProgressBar
              tone="success"
              label={visits}
              value={visitsDone / visitsDue}
            />
          </View>
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  progress: {marginTop: spacing.xs},
  bar: {width: '20%', marginLeft: 'auto'},
});
