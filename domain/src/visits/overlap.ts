import type {Appointment} from '../records/appointment';
import {MINUTE_MS} from '../time/units';
import {isClosed} from './steps';

type Booking = Pick<Appointment, 'id' | 'agentId' | 'start' | 'durationMin'>;

/** In epoch milliseconds. */
export const visitEnd = (visit: Pick<Booking, 'start' | 'durationMin'>) =>
  Date.parse(visit.start) + visit.durationMin * MINUTE_MS;

/** The same agent's other open visits that share time with this one. */
export const overlapping = (booking: Booking, visits: readonly Appointment[]) =>
  visits.filter(
    other =>
      other.id !== booking.id &&
      other.agentId === booking.agentId &&
      !isClosed(other.status) &&
      Date.parse(other.start) < visitEnd(booking) &&
      Date.parse(booking.start) < visitEnd(other),
  );
