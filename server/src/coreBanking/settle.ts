import type {TimelineEntry} from '@vereda/domain/records/application';
import {lockApplication, reinstate} from '../applications/progress';
import {listAttachments} from '../attachments/files';
import type {Transaction} from '../platform/transaction';
import {CoreError, type CoreDecision} from './adapters/adapter';
import {lockCase, saveCase} from './cases';
import {taskFor, type Claim} from './claim';
import type {Destination} from './destinations';
import {OriginalHasAccount} from './originals';
import {recordDecision, recordFailure} from './outcomes';
import {wake} from './slots';

export interface Attempt {
  result: CoreDecision | Destination | CoreError;
  steps: TimelineEntry[];
}

/** Records an attempt and ends its lease. False if another worker had taken over. */
export async function settle(
  tx: Transaction,
  {lease, task, unansweredAt, application: {id}}: Claim,
  {result, steps}: Attempt,
) {
  const application = await lockApplication(tx, id);
  if (!application || (await lockCase(tx, id))?.lease !== lease) {
    return false;
  }

  if ('connectionId' in result) {
    saveCase(tx, id, {
      ...result,
      lease: null,
      dueAt: tx.now,
      unansweredAt: null,
    });
    wake(tx, [id]);
  } else if (result instanceof CoreError) {
    // A refusal answers this attempt's writes, but none from an earlier one.
    const isAnswered = result.code !== 'core_unavailable';
    recordFailure(tx, application, task, result, {
      steps,
      ...(isAnswered && {unansweredAt}),
    });
    // The last file may have arrived while its job found the lease taken.
    if (
      task === 'ask' &&
      taskFor(application, await listAttachments(tx, id)) === 'submit'
    ) {
      wake(tx, [id]);
    }
  } else {
    recordDecision(tx, application, result, {steps, unansweredAt});
  }

  if (result instanceof OriginalHasAccount) {
    const original = await lockApplication(tx, result.originalId);
    if (
      original?.status === 'error' &&
      original.agentId === application.agentId
    ) {
      await reinstate(tx, original);
    }
  }
  return true;
}
