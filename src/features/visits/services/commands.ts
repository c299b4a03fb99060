import type {Appointment} from '@vereda/domain/records/appointment';
import {isUpcoming, stepObstacle} from '@vereda/domain/visits/steps';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Workspace} from '@core/session/workspace';

export type VisitDetails = Pick<
  Appointment,
  'productId' | 'start' | 'durationMin' | 'address' | 'lat' | 'lng'
>;

export type VisitStep = Pick<
  Appointment,
  'status' | 'cancelReason' | 'checkIn'
>;

function heldVisit({records}: Workspace, id: string) {
  const visit = records.get('appointment', id);
  if (!visit) {
    throw new Refusal('not_found');
  }
  return visit;
}

export const bookVisit = (
  {records, newId}: Workspace,
  booking: VisitDetails & Pick<Appointment, 'applicantId' | 'agentId'>,
) =>
  records.save('appointment', {
    ...booking,
    id: newId(),
    status: 'scheduled',
    history: [],
  });

/** The applicant confirmed a time, so a new time needs confirming again. */
export function changeVisit(
  workspace: Workspace,
  id: string,
  changes: Partial<VisitDetails & Pick<Appointment, 'routeOrder'>>,
) {
  const visit = heldVisit(workspace, id);
  if (!isUpcoming(visit.status)) {
    throw new Refusal('wrong_state');
  }
  const isMoved = (changes.start ?? visit.start) !== visit.start;
  return workspace.records.save('appointment', {
    ...visit,
    ...(isMoved && {status: 'scheduled', routeOrder: undefined}),
    ...changes,
  });
}

export function stepVisit(workspace: Workspace, id: string, step: VisitStep) {
  const visit = heldVisit(workspace, id);
  if (stepObstacle(visit, step, workspace.clock.now())) {
    throw new Refusal('wrong_state');
  }
  return workspace.records.save('appointment', {...visit, ...step});
}
