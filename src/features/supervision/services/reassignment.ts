import type {Appointment} from '@vereda/domain/records/appointment';
import type {Records} from '@core/records/Records';
import type {Workspace} from '@core/session/workspace';

export type TeamVisit = Appointment & {
  /** The order that gives it to this agent is still only on this phone. */
  isMoving?: boolean;
};

export function reassignVisits(
  {records, vault, newId}: Workspace,
  appointmentIds: string[],
  agentId: string,
) {
  // Orders leave the phone once taken, so their count is kept apart from them.
  const given = vault.slot<number>('reassignmentCount');
  const edit = {phone: vault.id, count: (given.get() ?? 0) + 1};
  given.set(edit.count);
  for (const appointmentId of appointmentIds) {
    records.save('reassignment', {id: newId(), appointmentId, agentId, edit});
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
    .sort((a, b) => (a.edit?.count ?? 0) - (b.edit?.count ?? 0));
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
