import type {Application} from '@vereda/domain/records/application';
import type {AnyRecord} from '@vereda/domain/sync/entities';
import type {Page, SyncResult} from '@vereda/domain/wire/sync';
import type {ProblemCode} from '../Fault';
import {applicantIdOf, type Entry, type QueueItem} from '../records/entry';
import type {SyncContext} from './context';
import {afterFailure, isDefinite, needsAttention} from './delivery';
import {forgetApplicant} from './forget';
import {sendAnothersApplicant} from './sendBack';

/** Undefined when the record was edited again while this item was in flight. */
function entryOf({records}: SyncContext, sent: QueueItem) {
  const entry = records.entry(sent.entity, sent.entityId);
  return entry?.item?.id === sent.id ? entry : undefined;
}

export function backOff(
  context: SyncContext,
  sent: QueueItem,
  code: ProblemCode,
) {
  const entry = entryOf(context, sent);
  if (entry) {
    context.records.put({
      ...entry,
      item: {...sent, ...afterFailure(sent, code, context.clock.now())},
    });
  }
}

/** A new role, team or applicant may allow what the server had forbidden. */
export function retryForbidden({records}: SyncContext, {reset, changes}: Page) {
  const arrived = new Set(changes.map(({entityId}) => entityId));
  for (const entry of records.queue()) {
    const {item} = entry;
    if (
      item.lastError === 'forbidden' &&
      (reset || arrived.has(applicantIdOf(entry) ?? entry.id))
    ) {
      records.put({...entry, item: {...item, isRefused: false}});
    }
  }
}

/** Whether what another phone submitted lacks anything that was entered on this one. */
const losesAnswers = ({record}: Entry, {answers}: Application) =>
  Object.entries((record as Application | undefined)?.answers ?? {}).some(
    ([key, answer]) => JSON.stringify(answer) !== JSON.stringify(answers[key]),
  );

/** An applicant who has left the user's scope stays for now, since other work may name them. */
function dequeue({records}: SyncContext, entry: Entry, agreed?: AnyRecord) {
  const {entity, id, isWithdrawn} = entry;
  if (isWithdrawn && entity === 'applicant') {
    records.put({...entry, item: undefined});
  } else {
    records.adopt(entity, id, isWithdrawn ? undefined : agreed);
  }
}

/** Acts on the server's answer to one item. */
export function settle(
  context: SyncContext,
  sent: QueueItem,
  result: SyncResult | undefined,
) {
  const {records, notices, device} = context;
  const entry = entryOf(context, sent);
  if (!entry) {
    return;
  }
  const {entity, id} = entry;
  const applicantId = applicantIdOf(entry);
  const code = result?.code;
  const theirs = result?.data as AnyRecord | undefined;

  if (result && result.status < 300) {
    dequeue(context, entry, entry.record);
  } else if (
    theirs &&
    (code === 'already_submitted' || code === 'superseded')
  ) {
    if (
      code === 'superseded'
        ? entry.theirs
        : losesAnswers(entry, theirs as Application)
    ) {
      notices.add('editSuperseded', applicantId);
    }
    dequeue(context, entry, theirs);
  } else if (code === 'erased') {
    forgetApplicant(context, applicantId ?? id);
    if (entryOf(context, sent)) {
      records.adopt(entity, id, undefined);
    }
  } else if (code === 'reassigned') {
    notices.add('visitReassigned', applicantId);
    records.adopt(entity, id, undefined);
  } else if (code && isDefinite(code)) {
    device.crashes.report(`sync.${entity}.${code}`);
    records.put({
      ...entry,
      theirs: theirs ?? entry.theirs,
      item: {...sent, lastError: code, isRefused: true},
    });
  } else {
    backOff(context, sent, code ?? 'bad_reply');
    if (code === 'missing_parent' && needsAttention(sent)) {
      sendAnothersApplicant(context, entry);
    }
  }
}
