import type {Appointment} from '@vereda/domain/records/appointment';
import type {Records} from '@core/records/Records';
import type {Workspace} from '@core/session/workspace';

export type TeamVisit = Appointment & {
  /** What became of a reassignment that is still only on this phone. */
  move?: 'unsent' | 'refused';
};

type Queue = ReturnType<Records['queue']>;

/** The oldest first. */
const ordersIn = (queue: Queue) =>
  queue
    .flatMap(({record, item: {isRefused}}) =>
      record && 'appointmentId' in record ? {...record, isRefused} : [],
    )
    .sort((a, b) => (a.edit?.count ?? 0) - (b.edit?.count ?? 0));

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
  // A refusal that stayed would go on saying that the visit has not moved.
  for (const {id, appointmentId, isRefused} of ordersIn(records.queue())) {
    if (isRefused && appointmentIds.includes(appointmentId)) {
      records.discard('reassignment', id);
    }
  }
}

/** The visits as they will stand once the supervisor's unsent orders arrive. */
export function withUnsentOrders(
  visits: readonly Appointment[],
  queue: Queue,
): readonly TeamVisit[] {
  const orders = ordersIn(queue);
  if (orders.length === 0) {
    return visits;
  }
  const latest = new Map(orders.map(order => [order.appointmentId, order]));
  return visits.map(visit => {
    const {agentId = visit.agentId, isRefused} = latest.get(visit.id) ?? {};
    if (agentId === visit.agentId) {
      return visit;
    }
    return isRefused
      ? {...visit, move: 'refused'}
      : {...visit, agentId, routeOrder: undefined, move: 'unsent'};
  });
}
