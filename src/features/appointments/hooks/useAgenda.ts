import {useState} from 'react';
import type {AppointmentStatus} from '@vereda/domain/records/appointment';
import {inStartOrder} from '@vereda/domain/routes/schedule';
import {dayOf, spanOf} from '@vereda/domain/time/calendar';
import {isClosed} from '@vereda/domain/visits/steps';
import {useInstitution, useRecords, useWorkspace} from '@core/hooks';
import {useToday, visitsOn} from '@features/visits';

export type StatusFilter = AppointmentStatus | 'all';

export function useAgenda() {
  const {vault} = useWorkspace();
  const {timeZone} = useInstitution();
  const visits = useRecords('appointment');
  const today = useToday();
  const [day = today, setDay] = useState<string>();
  const [status, setStatus] = useState<StatusFilter>('all');
  const [seen, setSeen] = useState(visits);

  function showDay(wanted: string) {
    setDay(wanted === today ? undefined : wanted);
    setStatus('all');
  }

  // The list turns to a visit that was just booked or moved on this phone.
  if (seen !== visits) {
    const starts = new Map(seen.map(({id, start}) => [id, start]));
    const moved = visits.find(
      ({id, start, edit}) =>
        edit?.phone === vault.id && starts.get(id) !== start,
    );
    setSeen(visits);
    if (moved) {
      showDay(dayOf(moved.start, timeZone));
    }
  }

  const {from: midnight} = spanOf(today, 'day', timeZone);
  const leftOpen = inStartOrder(
    visits.filter(visit => visit.start < midnight && !isClosed(visit.status)),
  );
  return {
    visits,
    day,
    isToday: day === today,
    showDay,
    status,
    setStatus,
    ofDay: visitsOn(visits, day, timeZone),
    leftOpen: leftOpen[0] && {
      count: leftOpen.length,
      since: dayOf(leftOpen[0].start, timeZone),
    },
  };
}
