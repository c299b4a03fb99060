import type {Application} from '../records/application';
import {isOlderEdit} from '../sync/edits';
import {canRetry} from './status';

type Stored = Pick<
  Application,
  'status' | 'attempt' | 'updatedAt' | 'edit' | 'replacedBy'
>;

/** What a server does with an application, given the one that it holds under that id. */
export function judgeArrival(sent: Application, stored: Stored | undefined) {
  if (stored && stored.status !== 'draft') {
    const isRetry = sent.status === 'queued' && sent.attempt > stored.attempt;
    return isRetry && canRetry(stored) ? 'retry' : 'already_submitted';
  }
  if (sent.status === 'draft') {
    return stored && isOlderEdit(sent, stored) ? 'superseded' : 'store';
  }
  return sent.status === 'queued' ? 'store' : 'wrongStatus';
}
