import type {Appointment} from '@vereda/domain/records/appointment';
import type {Records} from '@core/records/Records';
import type {Workspace} from '@core/session/workspace';

export type TeamVisit = Appointment & {
  /** The order that gives it to this agent is still only on this phone. */
  isMoving?: boolean;
};

export function reassignVisits(
  {records, newId}: Workspace,
  appointmentIds: string[],
  agentId: string,
) {
  for (const appointmentId of appointmentIds) {
    records.save('reassignment', {id: newId(), appointmentId, agentId});
  }
}

/** The visits as they will stand once the supervisor's unsent orders arrive. */
export function withUnsentOrders(
  visits: readonly Appointment[],
  queue: ReturnType<Records['queue']>,
): readonly TeamVisit[] {
  const orders = queue
    .flatMap(({record, item}) =>
      record && 'appointmentId' in record && !item.isRefused ? record : [],
    )
    .sort(
      (a, b) => Date.parse(a.updatedAt ?? '') - Date.parse(b.updatedAt ?? ''),
    );
  if (orders.length === 0) {
    return visits;
  }
  const agentOf = new Map(
    orders.map(order => [order.appointmentId, order.agentId]),
  );
  return visits.map(visit => {
    const agentId = agentOf.get(visit.id) ?? visit.agentId;
    return agentId === visit.agentId
      ? visit
      : {...visit, agentId, routeOrder: undefined, isMoving: true};
  });
}
