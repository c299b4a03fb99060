import {useTranslation} from 'react-i18next';
import {addDays} from '@vereda/domain/time/calendar';
import {AppText, IconButton, Row, Stack, StatTile} from '@shared/components';
import {useFormat} from '@shared/format';
import type {AgentDay} from '../hooks/useAgentDay';
import {useShiftText} from '../hooks/useShiftText';
import {BatteryPill, FreshnessPill} from './MemberPills';

export function DaySummary({
  member,
  progress,
  trail,
  day,
  onChangeDay,
  today,
  now,
}: AgentDay & {onChangeDay: (day: string) => void}) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  const shift = useShiftText(progress.latestShift, now);

  return (
    <Stack gap="sm">
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          tone="info"
          label={t('day.before')}
          onPress={() => onChangeDay(addDays(day, -1))}
        />
        <Stack aria-live="polite" gap="none" fill>
          <AppText variant="title" align="center">
            {format.dayLabel(day, now)}
          </AppText>
          {day <= today && (
            <AppText variant="meta" tone="secondary" align="center">
              {shift}
            </AppText>
          )}
        </Stack>
        <IconButton
          icon="chevron-right"
          tone="info"
          label={t('day.after')}
          onPress={() => onChangeDay(addDays(day, 1))}
        />
      </Row>
      {member?.position && (
        <Row wrap gap="xs" justify="center">
          <FreshnessPill position={member.position} now={now} />
          {member.latestShift && member.battery !== undefined && (
            <BatteryPill battery={member.battery} />
          )}
        </Row>
      )}
      {day <= today && (
        <Row align="stretch">
          <StatTile
            label={t('day.visitsDone')}
            value={`${progress.visitsDone}/${progress.visitsDue}`}
          />
          <StatTile
            label={t('tabs.applications')}
            value={progress.applications.length}
          />
          <StatTile
            label={t('day.travelled')}
            value={
              trail.data ? format.number(trail.data.distanceM / 1000, 1) : '—'
            }
          />
        </Row>
      )}
    </Stack>
  );
}
