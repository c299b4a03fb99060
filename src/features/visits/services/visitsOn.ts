import type {Appointment} from '@vereda/domain/records/appointment';
import {inStartOrder} from '@vereda/domain/routes/schedule';
import {isWithin, spanOf} from '@vereda/domain/time/calendar';

export function visitsOn(
  visits: readonly Appointment[],
  day: string,
  timeZone: string,
) {
  const span = spanOf(day, 'day', timeZone);
  return inStartOrder(visits.filter(({start}) => isWithin(start, span)));
}
