import {
  APPOINTMENT_STATUSES,
  type Appointment,
  type AppointmentStatus,
} from '../records/appointment';
import {MINUTE_MS} from '../time/units';

/** How long after its start a visit is still on time, for either side. */
export const GRACE_MIN = 15;

// No step leads on from any other status, be it final or from a newer server.
const NEXT: Partial<Record<AppointmentStatus, AppointmentStatus[]>> = {
  scheduled: ['confirmed', 'checkedIn', 'noShow', 'cancelled'],
  confirmed: ['checkedIn', 'noShow', 'cancelled'],
  checkedIn: ['completed', 'noShow', 'cancelled'],
};

export const canStep = (from: AppointmentStatus, to: AppointmentStatus) =>
  NEXT[from]?.includes(to) ?? false;

export const isClosed = (status: AppointmentStatus) => !NEXT[status];

export const CLOSED_STATUSES = APPOINTMENT_STATUSES.filter(isClosed);

/** Not yet begun, so it can be routed, rescheduled and reassigned. */
export const isUpcoming = (status: AppointmentStatus) =>
  status === 'scheduled' || status === 'confirmed';

/** In epoch milliseconds. */
export const noShowFrom = ({start}: Pick<Appointment, 'start'>) =>
  Date.parse(start) + GRACE_MIN * MINUTE_MS;

type StepObstacle = 'wrongStatus' | 'tooEarly' | 'needsReason';

/** Why a visit cannot take a step now, if it cannot. */
export function stepObstacle(
  visit: Pick<Appointment, 'status' | 'start'>,
  {status, cancelReason}: Pick<Appointment, 'status' | 'cancelReason'>,
  nowMs: number,
): StepObstacle | undefined {
  if (!canStep(visit.status, status)) {
    return 'wrongStatus';
  }
  if (status === 'noShow' && nowMs < noShowFrom(visit)) {
    return 'tooEarly';
  }
  if (status === 'cancelled' && !cancelReason?.trim()) {
    return 'needsReason';
  }
}
