import {isDeepStrictEqual} from 'node:util';
import type {ProductType} from '@vereda/domain/records/product';
import {DAY_MS, HOUR_MS} from '@vereda/domain/time/units';
import type {ApplicationRow} from '../applications/progress';
import type {Reader} from '../platform/transaction';
import {CoreError} from './adapters/adapter';
import type {StoredCase} from './cases';

/** Far longer than a network, a proxy or a stalled core keeps a request alive. */
const MAY_ARRIVE_FOR_MS = DAY_MS;

/** Where in a core an application's account would be. */
export interface Destination {
  connectionId: string;
  productType: ProductType;
}

/** Where one version of an application was sent, if anywhere. */
export interface Sending {
  sentTo?: Destination;
  unansweredAt: string | null;
}

export function sendingOf(stored: StoredCase): Sending {
  const {connectionId, productType, unansweredAt = null} = stored ?? {};
  return {
    sentTo:
      connectionId && productType ? {connectionId, productType} : undefined,
    unansweredAt,
  };
}

/** One core cannot refuse what another has booked, so a request on its way to one bars all others. */
export function refuseWhileInFlight(
  versions: Sending[],
  goal: Destination,
  now: number,
) {
  for (const {sentTo, unansweredAt} of versions) {
    const msLeft = unansweredAt
      ? Date.parse(unansweredAt) + MAY_ARRIVE_FOR_MS - now
      : 0;
    if (msLeft > 0 && !isDeepStrictEqual(sentTo, goal)) {
      throw new CoreError(
        'core_unavailable',
        `The product has moved, and a request that got no answer may still arrive where it was. Retry in ${Math.ceil(msLeft / HOUR_MS)} h, or move the product back`,
      );
    }
  }
}

/** Whether a restored backup may lack the record of where an application, or its original, was sent. */
export async function mayBeForgotten(
  {db}: Reader,
  {submittedAt, syncedAt, replaces}: ApplicationRow,
) {
  const restore = await db
    .selectFrom('auditLog')
    .select('at')
    .where('action', '=', 'backupRestored')
    .$if(!replaces, query => query.where('at', '>', submittedAt ?? syncedAt))
    .executeTakeFirst();
  return Boolean(restore);
}
