import {canRetry, isAccepted} from '@vereda/domain/applications/status';
import type {Application} from '@vereda/domain/records/application';
import type {Records} from '@core/records/Records';

/** Why the server said no for good to an application that it has never accepted. */
export function refusalOf(records: Records, {id, status}: Application) {
  const {item, theirs} = records.entry('application', id) ?? {};
  const wasAccepted =
    theirs && 'answers' in theirs && isAccepted(theirs.status);
  return status === 'queued' && item?.isRefused && !wasAccepted
    ? item.lastError
    : undefined;
}

/** A refused copy never took its original's place, so its own copy has to. */
export const idToReplace = (records: Records, application: Application) =>
  (refusalOf(records, application) && application.replaces) || application.id;

/** Whether another application can still take this one's place without a second account. */
function isReplaceable(records: Records, application: Application) {
  const {status, failure, replacedBy} = application;
  return (
    (status === 'declined' ||
      status === 'error' ||
      Boolean(refusalOf(records, application))) &&
    failure?.code !== 'original_has_account' &&
    !replacedBy
  );
}

const copiesOf = (records: Records, id: string) =>
  records.all('application').filter(({replaces}) => replaces === id);

const sentCopyOf = (records: Records, id: string) =>
  copiesOf(records, id).find(
    copy =>
      copy.status !== 'draft' &&
      copy.failure?.code !== 'original_has_account' &&
      !refusalOf(records, copy),
  );

/** For an unsent copy: what has gone ahead in its place, be it the original or another copy. */
export function rivalOf(records: Records, {replaces}: Application) {
  if (!replaces) {
    return undefined;
  }
  const original = records.get('application', replaces);
  return (
    sentCopyOf(records, replaces) ??
    (original && !isReplaceable(records, original) ? original : undefined)
  );
}

/** Where a submitted application stands among its copies, and what may be done about it. */
export function standingOf(records: Records, application: Application) {
  const refusal = refusalOf(records, application);
  const successor =
    sentCopyOf(records, application.id) ??
    (refusal && rivalOf(records, application));
  const mayCopy = !successor && isReplaceable(records, application);
  return {
    refusal,
    successor,
    mayCopy,
    mayRetry: mayCopy && canRetry(application),
    draftCopy: copiesOf(records, idToReplace(records, application)).find(
      ({status}) => status === 'draft',
    ),
  };
}

/** The refused applications that this copy corrects, which need no longer wait in the queue. */
export const refusedBefore = (records: Records, {replaces}: Application) =>
  records
    .all('application')
    .filter(
      each =>
        refusalOf(records, each) && idToReplace(records, each) === replaces,
    );
