import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {periodAround, type Days} from '@vereda/domain/metrics/periods';
import type {Selection} from '@vereda/domain/metrics/wire';
import {addPeriods, PERIODS, type Period} from '@vereda/domain/time/calendar';
import {PeriodStepper, useToday} from '@features/visits';
import {Row, SegmentedControl, Stack} from '@shared/components';
import {spacing} from '@shared/constants/theme';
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
    <Row wrap gap="none" style={styles.bar}>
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
      <Stack style={styles.part}>
        <PeriodStepper
          title={periodText(period, days, today)}
          meta={
            shown?.compared &&
            t('period.compared', {days: daysText(shown.compared)})
          }
          earlierLabel={t('period.earlier')}
          laterLabel={t('period.later')}
          isLatest={!value.day}
          onStep={by => show(period, addPeriods(days.from, by, period))}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {rowGap: spacing.xs, columnGap: spacing.md},
  part: {flexGrow: 1, flexBasis: 280},
});
