import {useTranslation} from 'react-i18next';
import {addDays} from '@vereda/domain/time/calendar';
import {PeriodStepper} from '@features/visits';
import {Row, Stack, StatTile} from '@shared/components';
import {useFormat} from '@shared/format';
import type {AgentDay} from '../hooks/useAgentDay';
import {useShiftText} from '../hooks/useShiftText';
import {BatteryPill, FreshnessPill} from './MemberPills';

export function DaySummary({
  agent,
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
  const shift = useShiftText(agent, progress.latestShift, now);

  return (
    <Stack>
      <PeriodStepper
        title={format.dayLabel(day, now)}
        meta={day <= today ? shift : undefined}
        earlierLabel={t('day.before')}
        laterLabel={t('day.after')}
        onStep={by => onChangeDay(addDays(day, by))}
      />
      {member?.position && (
        <Row wrap gap="xs" justify="center">
          <FreshnessPill member={member} now={now} />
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
