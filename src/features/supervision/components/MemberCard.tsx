import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText, ListCard, Pill, ProgressBar, Stack} from '@shared/components';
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
  const shift = useShiftText(latestShift, now);
  const visits =
    visitsDue > 0
      ? t('member.visits', {done: visitsDone, count: visitsDue})
      : t('member.noVisits');
  const needsAttention = member.insights.length > 0;
  const count = member.applications.length;

  return (
    <ListCard
      avatar={agent.name}
      tone={FRESHNESS_LOOKS[position?.freshness ?? 'offline'].tone}
      title={agent.name}
      meta={
        lastSyncAt
          ? `${shift}\n${t('member.synced', {ago: format.relative(lastSyncAt, now)})}`
          : shift
      }
      pill={
        (position || needsAttention) && (
          <>
            {position && <FreshnessPill position={position} now={now} />}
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
      <Stack gap="xs" style={styles.progress}>
        {visitsDue > 0 && (
          <ProgressBar
            tone="success"
            label={visits}
            value={visitsDone / visitsDue}
          />
        )}
        <AppText variant="meta" tone="secondary">
          {count > 0
            ? `${visits} · ${t('member.applications', {count})}`
            : visits}
        </AppText>
      </Stack>
    </ListCard>
  );
}

const styles = StyleSheet.create({progress: {marginTop: spacing.sm}});
