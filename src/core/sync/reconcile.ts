import {isAccepted} from '@vereda/domain/applications/status';
import {isOlderEdit, type EditStamps} from '@vereda/domain/sync/edits';
import {
  ENTITIES,
  type AnyRecord,
  type Entity,
} from '@vereda/domain/sync/entities';
import {applicantIdOf, type Entry} from '../records/entry';
import type {SyncContext} from './context';

const OWNER_FIELDS = ['agentId', 'createdBy', 'authorId', 'userId'] as const;

function isOwnWork({user}: SyncContext, {entity, record}: Entry) {
  const {id, role} = user();
  const owners = record as Partial<
    Record<(typeof OWNER_FIELDS)[number], string>
  >;
  const isOwner = OWNER_FIELDS.every(field => (owners[field] ?? id) === id);
  // An agent's work needs its applicant, whoever created them.
  return (
    ENTITIES[entity].writers.includes(role) &&
    (isOwner || (entity === 'applicant' && role === 'agent'))
  );
}

const isSubmitted = (record?: AnyRecord) =>
  Boolean(record && 'answers' in record && isAccepted(record.status));

const hasUnsentFiles = ({files}: SyncContext, {record}: Entry) =>
  Boolean(
    record &&
    'attachments' in record &&
    record.attachments.some(({id, remoteKey}) => !remoteKey && files.has(id)),
  );

function sendAgain({records}: SyncContext, {entity, id, record}: Entry) {
  records.enqueue(
    entity,
    id,
    isSubmitted(record) ? ({...record, status: 'queued'} as AnyRecord) : record,
  );
}

const isAheadOf = (theirs: AnyRecord, ours?: AnyRecord) =>
  !isSubmitted(theirs) &&
  (isSubmitted(ours) || isOlderEdit(theirs as EditStamps, ours as EditStamps));

/** Takes the server's version of a record, but never over an unsent edit. */
export function receive(
  context: SyncContext,
  entity: Entity,
  theirs: AnyRecord,
  wasRestored: boolean,
) {
  const {records} = context;
  const entry = records.entry(entity, theirs.id);
  if (entry?.item) {
    records.put({...entry, theirs, isWithdrawn: undefined});
  } else if (
    entry &&
    wasRestored &&
    isOwnWork(context, entry) &&
    isAheadOf(theirs, entry.record)
  ) {
    sendAgain(context, entry);
  } else {
    records.adopt(entity, theirs.id, theirs);
  }
}

/** Acts on the server no longer giving this phone a record. */
export function withdraw(
  context: SyncContext,
  entry: Entry,
  wasRestored: boolean,
) {
  const {records} = context;
  const {entity, id, item} = entry;
  if (item) {
    records.put({
      ...entry,
      theirs: undefined,
      isWithdrawn: !wasRestored && Boolean(entry.theirs ?? entry.isWithdrawn),
    });
  } else if (
    (wasRestored && isOwnWork(context, entry)) ||
    hasUnsentFiles(context, entry)
  ) {
    sendAgain(context, entry);
  } else if (
    entity === 'applicant' &&
    records.queue().some(queued => applicantIdOf(queued) === id)
  ) {
    records.put({...entry, isWithdrawn: true});
  } else {
    records.adopt(entity, id, undefined);
  }
}
