import {isAccepted, wasNeedless} from '@vereda/domain/applications/status';
import type {Application} from '@vereda/domain/records/application';
import type {Appointment} from '@vereda/domain/records/appointment';
import {isOlderEdit, type EditStamps} from '@vereda/domain/sync/edits';
import {ENTITIES, type AnyRecord} from '@vereda/domain/sync/entities';
import {applicantIdOf, type Entry} from '../records/entry';
import type {SyncContext} from './context';

const OWNER_FIELDS = ['agentId', 'createdBy', 'authorId', 'userId'] as const;

function isOwnWork({user}: SyncContext, {entity, record}: Entry) {
  const {id, role} = user();
  const owners = record as Partial<
    Record<(typeof OWNER_FIELDS)[number], string>
  >;
  // A former agent's applications wait in the queue, with their photos.
  const mayQueue =
    entity === 'application' || ENTITIES[entity].writers.includes(role);
  return mayQueue && OWNER_FIELDS.every(field => (owners[field] ?? id) === id);
}

/** Whether its copy or its original went ahead instead, so that submitting it could book twice. */
function hasGivenWay({records}: SyncContext, ours: Application) {
  const hasStopped = ours.status === 'error' || ours.status === 'declined';
  const isItsUnsentCopy = ({replaces, status}: Application) =>
    replaces === ours.id && status === 'queued';
  return (
    ours.replacedBy ||
    wasNeedless(ours) ||
    (hasStopped && records.all('application').some(isItsUnsentCopy))
  );
}

function sendBackApplication(
  context: SyncContext,
  ours: Application,
  theirs?: Application,
) {
  const {records} = context;
  const isUnheardOf = !theirs || theirs.status === 'draft';
  const lacksRetry =
    theirs?.status === 'error' && theirs.attempt < ours.attempt;
  if ((isUnheardOf || lacksRetry) && !hasGivenWay(context, ours)) {
    records.enqueue('application', ours.id, {...ours, status: 'queued'});
  } else if (isUnheardOf) {
    records.enqueue('application', ours.id, undefined);
  }
}

const movesOf = ({history}: Appointment) =>
  history.filter(({kind}) => kind === 'reassigned');

/** Only a supervisor can hand an agent a visit, and with it another's applicant. */
function assignAgain(
  {records, device}: SyncContext,
  ours: Appointment,
  theirs?: Appointment,
) {
  const {id: appointmentId, agentId, applicantId} = ours;
  if (!theirs) {
    if (records.get('applicant', applicantId)?.createdBy !== agentId) {
      records.enqueue('appointment', appointmentId, ours);
    }
    return;
  }
  const lostMove = movesOf(ours).slice(movesOf(theirs).length).pop();
  if (lostMove && agentId !== theirs.agentId) {
    const id = device.ciphers.randomUuid();
    const order = {id, appointmentId, agentId, updatedAt: lostMove.at};
    records.enqueue('reassignment', id, order);
  }
}

// A visit that a supervisor sent back has no check-in, which only its agent can give.
const lacksCheckIn = (theirs: AnyRecord, ours: AnyRecord) =>
  'checkIn' in ours && !('checkIn' in theirs);

/** Queues whatever of this record is the user's own work and is missing from the server's. */
export function sendBack(
  context: SyncContext,
  entry: Entry,
  theirs?: AnyRecord,
) {
  const {entity, id, record: ours} = entry;
  if (entity === 'appointment' && context.user().role === 'supervisor') {
    assignAgain(context, ours as Appointment, theirs as Appointment);
  }
  const isOwnEdit = (ours as EditStamps)?.edit?.phone === context.vault.id;
  if (!ours || !(isOwnWork(context, entry) || (theirs && isOwnEdit))) {
    return;
  }
  if ('answers' in ours && isAccepted(ours.status)) {
    sendBackApplication(context, ours, theirs as Application);
  } else if (
    !theirs ||
    isOlderEdit(theirs as EditStamps, ours as EditStamps) ||
    lacksCheckIn(theirs, ours)
  ) {
    context.records.enqueue(entity, id, ours);
  }
}

/** The last resort, since the server gives an applicant to whoever sends them first. */
export function sendAnothersApplicant({records}: SyncContext, waiting: Entry) {
  const id = applicantIdOf(waiting);
  const applicant = id ? records.entry('applicant', id) : undefined;
  if (applicant?.isWithdrawn && !applicant.item) {
    records.enqueue('applicant', applicant.id, applicant.record);
  }
}
