import type {AnyRecord, Entity} from '@vereda/domain/sync/entities';
import type {Entry} from '../records/entry';
import type {SyncContext} from './context';
import {KEPT_FOR_UNSENT_WORK} from './forget';
import {parentIdsOf} from './parents';
import {sendBack} from './sendBack';

const hasUnsentFiles = ({files}: SyncContext, {record}: Entry) =>
  Boolean(
    record &&
    'attachments' in record &&
    record.attachments.some(({id, remoteKey}) => !remoteKey && files.has(id)),
  );

// A form that the server lacks still opens drafts, but starts no new one.
const outOfUse = (record?: AnyRecord) =>
  record && 'sections' in record
    ? {...record, status: 'retired' as const}
    : record;

function dropUnlessNeeded({records}: SyncContext, entry: Entry) {
  const {entity, id, record} = entry;
  if (
    KEPT_FOR_UNSENT_WORK.includes(entity) &&
    records.queue().some(queued => parentIdsOf(queued).includes(id))
  ) {
    records.put({...entry, record: outOfUse(record), isWithdrawn: true});
  } else {
    records.adopt(entity, id, undefined);
  }
}

/** Takes the server's version of a record, but never over an unsent edit. */
export function receive(
  context: SyncContext,
  entity: Entity,
  theirs: AnyRecord,
  wasRestored: boolean,
) {
  const {records} = context;
  const before = records.entry(entity, theirs.id);
  if (before && !before.item && (wasRestored || before.isWithdrawn)) {
    sendBack(context, before, theirs);
  }
  const entry = records.entry(entity, theirs.id);
  if (entry?.item) {
    records.put({...entry, theirs, isWithdrawn: undefined});
  } else {
    records.adopt(entity, theirs.id, theirs);
  }
}

/** Acts on the server no longer giving this phone a record. */
export function withdraw(
  context: SyncContext,
  before: Entry,
  wasRestored: boolean,
) {
  const {records} = context;
  const {entity, id} = before;
  if (!before.item && (wasRestored || hasUnsentFiles(context, before))) {
    sendBack(context, before);
  }
  const entry = records.entry(entity, id) ?? before;
  if (entry.item && entity === 'applicant') {
    // The server takes an edit from a former holder too, but gives back only the user's own.
    records.put({...entry, theirs: undefined, isWithdrawn: true});
  } else if (before.item) {
    const wasOnServer = Boolean(entry.theirs ?? entry.isWithdrawn);
    const isWithdrawn = wasOnServer && !wasRestored;
    records.put({...entry, theirs: undefined, isWithdrawn});
  } else if (!entry.item) {
    dropUnlessNeeded(context, entry);
  }
}
