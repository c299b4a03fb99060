import {useTranslation} from 'react-i18next';
import type {Days} from '@vereda/domain/metrics/periods';
import {addDays, type Period} from '@vereda/domain/time/calendar';
import {useFormat} from '@shared/format';

export function useDaysText() {
  const {t} = useTranslation('metrics');
  const format = useFormat();

  const daysText = ({from, to}: Days) =>
    [...new Set([from, to])].map(day => format.day(day, 'short')).join(' – ');

  function periodText(period: Period, days: Days, today: string) {
    if (days.from <= today && today <= days.to) {
      return t(`period.current.${period}`);
    }
    if (period === 'day') {
      return days.from === addDays(today, -1)
        ? t('calendar.yesterday')
        : format.day(days.from);
    }
    return period === 'week' ? daysText(days) : format.day(days.from, 'month');
  }

  return {daysText, periodText};
}
