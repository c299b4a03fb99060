import type {Appointment, AppointmentStatus} from '../records/appointment';
import {MINUTE_MS} from '../time/units';

/** How long after its start a visit is still on time, for either side. */
export const GRACE_MIN = 15;

const NEXT: Record<AppointmentStatus, AppointmentStatus[]> = {
  scheduled: ['confirmed', 'checkedIn', 'noShow', 'cancelled'],
  confirmed: ['checkedIn', 'noShow', 'cancelled'],
  checkedIn: ['completed', 'noShow', 'cancelled'],
  completed: [],
  noShow: [],
  cancelled: [],
};

export const canStep = (from: AppointmentStatus, to: AppointmentStatus) =>
  NEXT[from].includes(to);

export const isClosed = (status: AppointmentStatus) =>
  NEXT[status].length === 0;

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
