import {SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {Services} from '../platform/subject';
import type {AdapterPorts} from './adapters/adapter';

/** With a sweep each minute, a killed server's work resumes within two. */
const LEASE_MS = 45 * SECOND_MS;

export const leaseEnd = (now: string) => toInstant(Date.parse(now) + LEASE_MS);

/**
 * Keeps a lease alive while `work` runs, and hands it a fetch that notes each
 * write before it leaves, and sends none once the lease has gone to another worker.
 */
export async function whileLeased<Result>(
  {db, clock, fetch, log}: Services,
  applicationId: string,
  lease: string,
  work: (fenced: AdapterPorts['fetch']) => Promise<Result>,
) {
  const now = () => toInstant(clock.now());
  const renew = (note?: {unansweredAt: string}) =>
    db
      .updateTable('coreCases')
      .set({...note, dueAt: leaseEnd(now())})
      .where('applicationId', '=', applicationId)
      .where('lease', '=', lease)
      .returning('lease')
      .executeTakeFirstOrThrow();

  const heartbeat = setInterval(
    () => renew().catch(err => log.warn({err, applicationId}, 'lease lost')),
    LEASE_MS / 3,
  );
  try {
    return await work(async (url, init) => {
      if (init.method !== 'GET') {
        await renew({unansweredAt: now()});
      }
      return fetch(url, init);
    });
  } finally {
    clearInterval(heartbeat);
  }
}
