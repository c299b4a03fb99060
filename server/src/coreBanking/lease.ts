import {toInstant} from '@vereda/domain/time/units';
import type {Services} from '../platform/subject';
import type {AdapterPorts} from './adapters/adapter';
import {LEASE_MS} from './cases';

/**
 * Keeps a lease alive while `work` runs, and hands it a fetch that writes
 * nothing to the core once the lease has gone to another worker.
 */
export async function whileLeased<Result>(
  {db, clock, fetch, log}: Services,
  applicationId: string,
  lease: string,
  work: (fenced: AdapterPorts['fetch']) => Promise<Result>,
) {
  const renew = () =>
    db
      .updateTable('coreCases')
      .set({dueAt: toInstant(clock.now() + LEASE_MS)})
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
        await renew();
      }
      return fetch(url, init);
    });
  } finally {
    clearInterval(heartbeat);
  }
}
