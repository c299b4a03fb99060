import type {TimelineEntry} from '@vereda/domain/records/application';
import {
  moveApplication,
  type LockedApplication,
} from '../applications/progress';
import type {Transaction} from '../platform/transaction';
import type {CoreDecision, CoreError} from './adapters/adapter';
import {nextCheck, saveCase} from './cases';
import {sealedDetail} from './tables';

/** To ask is only to read what the core holds. */
export type Task = 'submit' | 'ask';

/** What a worker learnt on the way to an outcome. */
interface Findings {
  steps: TimelineEntry[];
  /** Left out to keep what the case has. */
  unansweredAt?: string | null;
}

export function recordDecision(
  tx: Transaction,
  application: LockedApplication,
  decision: CoreDecision,
  {steps, unansweredAt}: Findings,
) {
  let {status} = application;
  if (status === 'submitted') {
    moveApplication(tx, application, {status: 'qualifying'});
    status = 'qualifying';
  }
  const gainsRef = application.key && decision.coreRef && !application.coreRef;
  if (decision.status !== status || gainsRef || steps.length > 0) {
    moveApplication(tx, {...application, status}, {...decision, steps});
  }
  saveCase(tx, application.id, {
    lease: null,
    dueAt:
      decision.status === 'referred' ? nextCheck(tx.now, application) : null,
    isFollowUp: true,
    sealedDetail: null,
    // Once the core has its account, a late request can add nothing.
    unansweredAt: decision.coreRef ? null : unansweredAt,
  });
}

/**
 * A failed submission is an error. A referral, or an application that awaits
 * its files, keeps its status and is asked about again.
 */
export function recordFailure(
  tx: Transaction,
  application: LockedApplication,
  task: Task,
  {code, message}: CoreError,
  {steps, unansweredAt}: Findings = {steps: []},
) {
  const {id, key, status} = application;
  const isError = status !== 'referred' && (task === 'submit' || !key);
  if (isError) {
    moveApplication(tx, application, {status: 'error', failure: code, steps});
  }
  saveCase(tx, id, {
    lease: null,
    dueAt: isError ? null : nextCheck(tx.now, application),
    sealedDetail: key ? sealedDetail.seal(key, id, message) : null,
    unansweredAt,
  });
}
