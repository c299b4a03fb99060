import type {Appointment} from '@vereda/domain/records/appointment';
import {isOlderEdit} from '@vereda/domain/sync/edits';
import {CLOCK_TOLERANCE_MS} from '@vereda/domain/sync/stamps';
import {assessCheckIn} from '@vereda/domain/visits/checkIn';
import {
  GRACE_MIN,
  isClosed,
  isUpcoming,
  noShowFrom,
} from '@vereda/domain/visits/steps';
import {Refusal} from '@vereda/domain/wire/errors';
import {handOverApplicant} from '../applicants/copies';
import {lockApplicants} from '../applicants/store';
import {anyOf, byId} from '../platform/database/rows';
import {saveRows} from '../platform/database/saveRows';
import {remark, type Apply, type Refusals} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {noteOverruledWork, outOfScope, readAssignees} from './assignment';
import {toAppointment} from './read';
import {sealedDetails, sealedFix} from './tables';

type Visit = Appointment & {updatedAt: string};

const AGENT_KEPT = remark(
  'agentId: Ignored. A supervisor moves a visit by sending a reassignment, {id, appointmentId, agentId}.',
);

/** Only the agent checks in, and no later edit changes the evidence or its flags. */
function checkInOf(viewer: Viewer, sent: Visit, before?: Appointment) {
  const isSettled = before?.checkIn && !isUpcoming(before.status);
  if (viewer.role !== 'agent' || isSettled || isUpcoming(sent.status)) {
    return before?.checkIn;
  }
  const hasArrived = sent.status === 'checkedIn' || sent.status === 'completed';
  const claim = sent.checkIn ?? (hasArrived && {at: sent.updatedAt});
  return claim ? assessCheckIn(sent, claim) : before?.checkIn;
}

/** An edit made before the route was planned leaves the order alone, unless it moves the visit. */
function routeOrderOf(viewer: Viewer, sent: Visit, before?: Appointment) {
  const isChosen = viewer.role === 'agent' && sent.routeOrder !== undefined;
  return (isChosen || sent.start !== before?.start ? sent : before).routeOrder;
}

const isEarlyNoShow = (sent: Visit, now: string) =>
  sent.status === 'noShow' &&
  Date.parse(now) + CLOCK_TOLERANCE_MS < noShowFrom(sent);

/** A check-in or an outcome that loses by the clock alone, to an edit that knew nothing of it. */
const isOverruled = (sent: Visit, before: Appointment) =>
  !isUpcoming(sent.status) &&
  sent.status !== before.status &&
  !before.checkIn &&
  isOlderEdit(sent, before) &&
  !isOlderEdit({edit: sent.edit}, {edit: before.edit});

function judge(viewer: Viewer, sent: Visit, now: string, before?: Appointment) {
  if (before && isOlderEdit(sent, before)) {
    return new Refusal('superseded', undefined, before);
  }
  if (isEarlyNoShow(sent, now)) {
    return new Refusal(
      'wrong_state',
      `A no-show can be marked only from ${GRACE_MIN} minutes after the start.`,
    );
  }
  const isCancelled = sent.status === 'cancelled';
  const cancelReason = isCancelled ? sent.cancelReason?.trim() : undefined;
  if (isCancelled && !cancelReason) {
    return new Refusal('invalid_request', 'cancelReason: Give a reason');
  }
  const isAgent = viewer.role === 'agent';
  return {
    ...sent,
    cancelReason,
    agentId: before?.agentId ?? (isAgent ? viewer.id : sent.agentId),
    routeOrder: routeOrderOf(viewer, sent, before),
    checkIn: checkInOf(viewer, sent, before),
    history: before?.history ?? [],
  };
}

function toRow(visit: Visit, key: Buffer) {
  const {id, address, lat, lng, cancelReason, checkIn} = visit;
  const details = {address, lat, lng, cancelReason};
  return {
    id,
    applicantId: visit.applicantId,
    agentId: visit.agentId,
    productId: visit.productId ?? null,
    start: visit.start,
    durationMin: visit.durationMin,
    status: visit.status,
    routeOrder: visit.routeOrder ?? null,
    checkedInAt: checkIn?.at ?? null,
    checkInDistanceM: checkIn?.distanceM ?? null,
    checkInFlags: checkIn?.flags ?? [],
    history: visit.history,
    sealedDetails: sealedDetails.seal(key, id, details),
    sealedFix: checkIn?.fix ? sealedFix.seal(key, id, checkIn.fix) : null,
    updatedAt: visit.updatedAt,
    edit: visit.edit ?? null,
  };
}

async function openBatch(tx: Transaction, viewer: Viewer, sent: Appointment[]) {
  return {
    checkAssignee: await readAssignees(tx, viewer),
    applicantOf: await lockApplicants(
      tx,
      viewer,
      sent.map(({applicantId}) => applicantId),
    ),
    stored: byId(
      await tx.db
        .selectFrom('appointments')
        .selectAll()
        .where('id', '=', anyOf(sent.map(({id}) => id)))
        .orderBy('id')
        .forUpdate()
        .execute(),
    ),
  };
}

async function take(
  tx: Transaction,
  viewer: Viewer,
  sent: Appointment,
  batch: Awaited<ReturnType<typeof openBatch>>,
) {
  const stored = batch.stored.get(sent.id);
  if (stored && !viewer.agentIds.includes(stored.agentId)) {
    const refusal = outOfScope(viewer, stored);
    const isFormerAgent =
      refusal.code === 'reassigned' && viewer.role === 'agent';
    if (isFormerAgent && stored.sealedDetails) {
      await noteOverruledWork(tx, viewer.id, stored, sent);
    }
    return refusal;
  }
  if (stored && stored.applicantId !== sent.applicantId) {
    return new Refusal('invalid_request', 'applicantId: Cannot change');
  }
  const applicant = batch.applicantOf(sent.applicantId);
  if (applicant instanceof Refusal) {
    return applicant;
  }
  const before = stored && toAppointment(stored, applicant.key);
  const stamped = {...sent, updatedAt: sent.updatedAt ?? tx.now};
  if (
    stored &&
    before &&
    viewer.role === 'agent' &&
    isOverruled(stamped, before)
  ) {
    await noteOverruledWork(tx, viewer.id, stored, sent);
  }
  const visit = judge(viewer, stamped, tx.now, before);
  if (visit instanceof Refusal) {
    return visit;
  }
  const {id, agentId, applicantId, status} = visit;
  const unassignable = !before && batch.checkAssignee(agentId);
  if (unassignable) {
    return unassignable;
  }

  if (!before) {
    await handOverApplicant(tx, viewer, agentId, {
      id: applicantId,
      createdBy: applicant.createdBy,
    });
  }
  tx.feed.publish(agentId, 'appointment', id);
  if (isClosed(status) && status !== before?.status) {
    tx.announce({type: 'appointment.closed', id, status});
  }
  return toRow(visit, applicant.key);
}

export const saveAppointments: Apply<Appointment> = async (
  tx,
  viewer,
  sent,
) => {
  const batch = await openBatch(tx, viewer, sent);
  const refusals: Refusals = new Map();
  const rows = [];
  for (const visit of sent) {
    const row = await take(tx, viewer, visit, batch);
    if (row instanceof Refusal) {
      refusals.set(visit.id, row);
      continue;
    }
    rows.push(row);
    if (row.agentId !== visit.agentId) {
      refusals.set(visit.id, AGENT_KEPT);
    }
  }
  saveRows(tx, 'appointments', rows, batch.stored);
  return refusals;
};
