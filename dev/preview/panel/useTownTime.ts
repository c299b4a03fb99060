import {useEffect, useState} from 'react';
import moment from 'moment-timezone';
import {SECOND_MS} from '@vereda/domain/time/units';
import {TOWN} from '../../town';

export const inTown = (at: number | string) => moment.tz(at, TOWN.timeZone);

export function useTownTime(offsetMs: number) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 5 * SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return inTown(now + offsetMs);
}
