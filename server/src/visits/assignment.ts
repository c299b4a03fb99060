import type {Appointment} from '@vereda/domain/records/appointment';
import {Refusal} from '@vereda/domain/wire/errors';
import {anyOf} from '../platform/database/rows';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import type {VisitRow} from './tables';

/** Gives a check of whether the viewer may hand a visit to an agent. */
export async function readAssignees(tx: Transaction, viewer: Viewer) {
  const deactivated =
    viewer.role === 'agent'
      ? []
      : await tx.db
          .selectFrom('users')
          .select('id')
          .where('id', '=', anyOf(viewer.agentIds))
          .where('active', '=', false)
          .execute();
  return (agentId: string) => {
    if (!viewer.agentIds.includes(agentId)) {
      return new Refusal('forbidden', 'That agent is not in your teams.');
    }
    if (deactivated.some(({id}) => id === agentId)) {
      return new Refusal('wrong_state', 'That agent has been deactivated.');
    }
  };
}

/** Refuses a visit that is outside the viewer's scope, saying whether it once was theirs. */
export const outOfScope = ({agentIds}: Viewer, {history}: VisitRow) =>
  new Refusal(
    history.some(
      entry =>
        entry.kind === 'reassigned' && agentIds.includes(entry.fromAgentId),
    )
      ? 'reassigned'
      : 'forbidden',
  );

/** Keeps what an agent did before they learned that the visit had been moved or changed. */
export async function noteOverruledWork(
  tx: Transaction,
  agentId: string,
  stored: VisitRow,
  {status, updatedAt = tx.now}: Appointment,
) {
  const leftAt = stored.history.findLastIndex(
    entry => entry.kind === 'reassigned' && entry.fromAgentId === agentId,
  );
  const isNoted = stored.history
    .slice(leftAt + 1)
    .some(
      entry =>
        entry.kind === 'formerAgent' &&
        entry.agentId === agentId &&
        entry.status === status,
    );
  if (isNoted) {
    return;
  }
  const history: VisitRow['history'] = [
    ...stored.history,
    {kind: 'formerAgent', at: updatedAt, agentId, status},
  ];
  await tx.db
    .updateTable('appointments')
    .set({history: JSON.stringify(history)})
    .where('id', '=', stored.id)
    .execute();
  tx.feed.publish(stored.agentId, 'appointment', stored.id);
}
