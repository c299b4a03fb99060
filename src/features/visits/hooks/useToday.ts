import {useMemo} from 'react';
import {dayOf} from '@vereda/domain/time/calendar';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useInstitution, useNow, useRecords} from '@core/hooks';
import {visitsOn} from '../services/visitsOn';

export const useToday = () =>
  dayOf(useNow(MINUTE_MS), useInstitution().timeZone);

/** All but the cancelled ones, in start order. */
export function useTodayVisits() {
  const visits = useRecords('appointment');
  const {timeZone} = useInstitution();
  const today = useToday();
  return useMemo(
    () =>
      visitsOn(visits, today, timeZone).filter(
        ({status}) => status !== 'cancelled',
      ),
    [visits, today, timeZone],
  );
}
