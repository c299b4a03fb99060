import type {Reassignment} from '@vereda/domain/records/appointment';
import {isOlderEdit} from '@vereda/domain/sync/edits';
import {isUpcoming} from '@vereda/domain/visits/steps';
import {Refusal} from '@vereda/domain/wire/errors';
import {
  handOverApplicant,
  lockToChangeHands,
  takeBackApplicant,
} from '../applicants/copies';
import {moveNotes} from '../notes/holders';
import {oneByOne} from '../platform/oneByOne';
import type {Apply} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {outOfScope, readAssignees} from './assignment';

async function lockVisit(tx: Transaction, id: string) {
  const visit = tx.db.selectFrom('appointments').where('id', '=', id);
  const applicant = await lockToChangeHands(tx, visit.select('applicantId'));
  const row = await visit.selectAll().forUpdate().executeTakeFirst();
  return applicant && row && {...row, applicant};
}

type LockedVisit = NonNullable<Awaited<ReturnType<typeof lockVisit>>>;

async function move(
  tx: Transaction,
  viewer: Viewer,
  visit: LockedVisit,
  toAgentId: string,
  at: string,
) {
  const {id, applicant, checkedInAt, agentId: fromAgentId} = visit;
  const history = [...visit.history];
  if (checkedInAt) {
    history.push({
      kind: 'formerAgent',
      at: checkedInAt,
      agentId: fromAgentId,
      status: 'checkedIn',
    });
  }
  history.push({kind: 'reassigned', at, fromAgentId, toAgentId});
  // Before the move, or the visit itself would make its new agent count as a holder.
  await handOverApplicant(tx, viewer, toAgentId, applicant);
  await tx.db
    .updateTable('appointments')
    .set({
      agentId: toAgentId,
      routeOrder: null,
      // A visit that was reopened still has its check-in, which is not the new agent's to answer for.
      checkedInAt: null,
      checkInDistanceM: null,
      checkInFlags: [],
      sealedFix: null,
      history: JSON.stringify(history),
    })
    .where('id', '=', id)
    .execute();
  tx.feed.publish(toAgentId, 'appointment', id);
  tx.feed.withdraw(fromAgentId, 'appointment', id);
  await moveNotes(tx, id, fromAgentId, toAgentId);
  await takeBackApplicant(tx, fromAgentId, applicant);
}

async function carryOut(
  tx: Transaction,
  viewer: Viewer,
  {id, appointmentId, agentId, edit, updatedAt: at = tx.now}: Reassignment,
) {
  const visit = await lockVisit(tx, appointmentId);
  if (!visit) {
    return new Refusal('missing_parent', 'The visit has not arrived yet.');
  }
  const orders = await tx.db
    .selectFrom('reassignments')
    .select(['id', 'at', 'edit', 'supervisorId'])
    .where(eb => eb.or({id, appointmentId}))
    .execute();
  const taken = orders.find(order => order.id === id);
  if (taken) {
    return taken.supervisorId === viewer.id
      ? undefined
      : new Refusal('forbidden');
  }
  if (!viewer.agentIds.includes(visit.agentId)) {
    return outOfScope(viewer, visit);
  }
  if (!visit.sealedDetails) {
    return new Refusal('erased');
  }
  const isOvertaken = orders.some(order =>
    isOlderEdit(
      {updatedAt: at, edit},
      {updatedAt: order.at, edit: order.edit ?? undefined},
    ),
  );
  if (!isOvertaken && agentId !== visit.agentId) {
    const refusal = isUpcoming(visit.status)
      ? (await readAssignees(tx, viewer))(agentId)
      : new Refusal('wrong_state', 'The visit has already begun or ended.');
    if (refusal) {
      return refusal;
    }
    await move(tx, viewer, visit, agentId, at);
  }
  await tx.db
    .insertInto('reassignments')
    .values({id, appointmentId, supervisorId: viewer.id, at, edit})
    .execute();
}

/** An order that is taken leaves the supervisor's phone: the visit itself shows the result. */
export const reassign: Apply<Reassignment> = oneByOne(
  async (tx, viewer, order) => {
    const refusal = await carryOut(tx, viewer, order);
    if (!refusal) {
      tx.feed.withdraw(viewer.id, 'reassignment', order.id);
    }
    return refusal;
  },
);
