import type {TimelineEntry} from '@vereda/domain/records/application';
import {toInstant} from '@vereda/domain/time/units';
import {
  lockApplication,
  moveApplication,
  reinstate,
  type LockedApplication,
} from '../applications/progress';
import type {Services} from '../platform/subject';
import type {Jobs, Transaction} from '../platform/transaction';
import {CoreError, type CoreDecision, type CoreStep} from './adapters/adapter';
import {caseOf, freeSlots, nextCheck, saveCase, wake} from './cases';
import {claim, taskFor, type Claim} from './claim';
import {consultCore} from './consult';
import {recordFailure} from './failures';
import {whileLeased} from './lease';
import {OriginalHasAccount} from './originals';

type Result = CoreDecision | CoreError | null;

async function recordDecision(
  tx: Transaction,
  application: LockedApplication,
  decision: CoreDecision,
  steps: TimelineEntry[],
) {
  let {status} = application;
  if (status === 'submitted') {
    await moveApplication(tx, application, {status: 'qualifying'});
    status = 'qualifying';
  }
  const gainsRef = application.key && decision.coreRef && !application.coreRef;
  if (decision.status !== status || gainsRef || steps.length > 0) {
    await moveApplication(tx, {...application, status}, {...decision, steps});
  }
  await saveCase(tx, application.id, {
    lease: null,
    dueAt:
      decision.status === 'referred' ? nextCheck(tx.now, application) : null,
    isFollowUp: true,
    sealedDetail: null,
  });
}

async function settle(
  tx: Transaction,
  {lease, task, application: {id}}: Claim,
  result: Result,
  steps: TimelineEntry[],
) {
  const application = await lockApplication(tx, id);
  const stored = await caseOf(tx, id).forUpdate().executeTakeFirst();
  if (!application || stored?.lease !== lease) {
    return;
  }
  if (result && !(result instanceof CoreError)) {
    return recordDecision(tx, application, result, steps);
  }

  const error =
    result ??
    new CoreError('core_misconfigured', 'The core holds no account for it');
  await recordFailure(tx, application, task, error, steps);
  if (error instanceof OriginalHasAccount) {
    const original = await lockApplication(tx, error.originalId);
    if (
      original?.status === 'error' &&
      original.agentId === application.agentId
    ) {
      await reinstate(tx, original);
    }
  }
  // The last file may have arrived while its job found the lease taken.
  if (task === 'ask' && (await taskFor(tx, application)) === 'submit') {
    tx.enqueue('qualify', {applicationId: id});
  }
}

export async function qualify(
  services: Services,
  {applicationId}: Jobs['qualify'],
) {
  const {write, clock, log} = services;
  const claimed = await write(tx => claim(tx, applicationId));
  if (!claimed) {
    return;
  }

  const {timeline} = claimed.application;
  const steps: TimelineEntry[] = [];
  function reached(step: CoreStep) {
    if (!timeline.some(entry => entry.step === step)) {
      steps.push({step, at: toInstant(clock.now())});
    }
  }

  const result = await whileLeased(
    services,
    applicationId,
    claimed.lease,
    fetch => consultCore(services, claimed, fetch, reached),
  ).catch((err: unknown) => {
    if (err instanceof CoreError) {
      return err;
    }
    log.error({err, applicationId}, 'qualifying failed');
    return new CoreError(
      'core_unavailable',
      'Vereda’s server failed. Its log says why',
    );
  });

  await write(async tx => {
    await settle(tx, claimed, result, steps);
    const {connectionId} = claimed.sentTo;
    await wake(
      tx,
      connectionId,
      Math.min(1, await freeSlots(tx, connectionId)),
    );
  });
}
