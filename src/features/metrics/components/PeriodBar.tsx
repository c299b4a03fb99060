import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {periodAround, type Days} from '@vereda/domain/metrics/periods';
import type {Selection} from '@vereda/domain/metrics/wire';
import {addPeriods, PERIODS, type Period} from '@vereda/domain/time/calendar';
import {useToday} from '@features/visits';
import {
  AppText,
  IconButton,
  Row,
  SegmentedControl,
  Stack,
} from '@shared/components';
import {useDaysText} from '../hooks/useDaysText';

export type When = Pick<Selection, 'period' | 'day'>;

interface PeriodBarProps {
  value: When;
  onChange: (when: When) => void;
  /** The days of the figures on show. Offline, they may be older than those asked for. */
  shown: {days: Days; compared?: Days} | undefined;
}

export function PeriodBar({value, onChange, shown}: PeriodBarProps) {
  const {t} = useTranslation('metrics');
  const {daysText, periodText} = useDaysText();
  const today = useToday();
  const {period} = value;
  const days = shown?.days ?? periodAround(value.day ?? today, period);

  // The running period is asked for with no day, so that it follows the clock.
  function show(next: Period, day = today) {
    const {from, to} = periodAround(day, next);
    onChange({period: next, day: to >= today ? undefined : from});
  }

  return (
    <Row wrap gap="xs">
      <Stack style={styles.part}>
        <SegmentedControl
          label={t('period.label')}
          options={PERIODS.map(each => ({
            value: each,
            label: t(`period.${each}`),
          }))}
          value={period}
          onChange={next => show(next, value.day)}
        />
      </Stack>
      <Row justify="center" style={styles.part}>
        <IconButton
          icon="chevron-left"
          label={t('period.earlier')}
          onPress={() => show(period, addPeriods(days.from, -1, period))}
        />
        <Stack fill gap="none" aria-live="polite" style={styles.name}>
          <AppText variant="strong" align="center">
            {periodText(period, days, today)}
          </AppText>
          {shown?.compared && (
            <AppText variant="meta" tone="secondary" align="center">
              {t('period.compared', {days: daysText(shown.compared)})}
            </AppText>
          )}
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('period.later')}
          disabled={!value.day}
          onPress={() => show(period, addPeriods(days.from, 1, period))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  part: {flexGrow: 1, flexBasis: 280},
  name: {maxWidth: 260},
});
