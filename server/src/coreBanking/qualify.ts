import type {TimelineEntry} from '@vereda/domain/records/application';
import {SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {Services} from '../platform/subject';
import type {Jobs} from '../platform/transaction';
import {CoreError, type CoreStep} from './adapters/adapter';
import {claim, type Claim} from './claim';
import {consultCore} from './consult';
import {whileLeased} from './lease';
import {settle, type Attempt} from './settle';
import {fillSlots, passSlotOn, wake} from './slots';

/** A job goes on down the line for this long, then makes way for other jobs or a shutdown. */
const TURN_MS = 2 * SECOND_MS;
const SECOND_LOOK_MS = 2 * SECOND_MS;
const BY_INDEX = {byIndex: true};

async function attempt(services: Services, claimed: Claim): Promise<Attempt> {
  const {id, timeline} = claimed.application;
  const steps: TimelineEntry[] = [];
  function reached(step: CoreStep) {
    if (!timeline.some(entry => entry.step === step)) {
      steps.push({step, at: toInstant(services.clock.now())});
    }
  }

  const result = await whileLeased(services, id, claimed.lease, fetch =>
    consultCore(services, claimed, fetch, reached),
  ).catch((err: unknown) => {
    if (err instanceof CoreError) {
      return err;
    }
    services.log.error({err, applicationId: id}, 'qualifying failed');
    return new CoreError(
      'core_unavailable',
      'Vereda’s server failed. Its log says why',
    );
  });
  return {result, steps};
}

export async function qualify(
  services: Services,
  {applicationId}: Jobs['qualify'],
) {
  const {write, clock} = services;
  const turnEnds = clock.now() + TURN_MS;

  /** Gives the next application for this job, if any. */
  async function work(id: string) {
    const claimed = await write(tx => claim(tx, id), BY_INDEX);
    if (!claimed) {
      return undefined;
    }
    const attempted = await attempt(services, claimed);
    return write(async tx => {
      const {connectionId} = claimed.sentTo;
      const reserved = (await settle(tx, claimed, attempted))
        ? await passSlotOn(tx, connectionId)
        : await fillSlots(tx, connectionId);
      if (claimed.hasWaited && reserved.length === 0) {
        // A sync that saw the line before it emptied may be joining it, with no job.
        tx.enqueue('sweepCoreCases', {}, SECOND_LOOK_MS);
      }
      const next = clock.now() < turnEnds ? reserved.shift() : undefined;
      wake(tx, reserved);
      return next;
    }, BY_INDEX);
  }

  for (let id: string | undefined = applicationId; id;) {
    id = await work(id);
  }
}
