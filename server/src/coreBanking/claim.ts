import {randomUUID} from 'node:crypto';
import {awaitsDecision} from '@vereda/domain/applications/status';
import {connectionFor} from '@vereda/domain/coreBanking/connection';
import type {Product} from '@vereda/domain/records/product';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {
  lockApplication,
  moveApplication,
  type LockedApplication,
} from '../applications/progress';
import type {Reader, Transaction} from '../platform/transaction';
import {loadProducts} from '../templates/products';
import {CoreError} from './adapters/adapter';
import {caseOf, freeSlots, leaseEnd, nextCheck, saveCase} from './cases';
import {loadConnections} from './connections';
import {recordFailure} from './failures';
import {
  destinationOf,
  lockOriginals,
  type Destination,
  type Original,
} from './originals';

/** Files this late may have gone with a restored backup, after the core got them. */
const FILES_OVERDUE_MS = 10 * MINUTE_MS;

export interface Claim {
  lease: string;
  application: LockedApplication;
  /** To ask is only to read what the core holds. */
  task: 'submit' | 'ask';
  product: Product;
  sentTo: Destination;
  /** Where the product's applications go today, which may have changed. */
  wanted?: Destination;
  originals: Original[];
}

export async function taskFor(
  {db}: Reader,
  {id, key, status, coreRef}: LockedApplication,
): Promise<Claim['task']> {
  if (!key || (status === 'referred' && coreRef)) {
    return 'ask';
  }
  const missing = await db
    .selectFrom('attachments')
    .select('id')
    .where('applicationId', '=', id)
    .whereRef('received', '<', 'bytes')
    .executeTakeFirst();
  return missing ? 'ask' : 'submit';
}

async function wantedFor(reader: Reader, product?: Product) {
  const connection =
    product && connectionFor(product, await loadConnections(reader));
  return connection && {connectionId: connection.id, productType: product.type};
}

/** Takes the lease on an application, unless it needs no work or must wait its turn. */
export async function claim(
  tx: Transaction,
  id: string,
): Promise<Claim | void> {
  const application = await lockApplication(tx, id);
  const stored = await caseOf(tx, id).forUpdate().executeTakeFirst();
  if (
    !application ||
    (stored?.lease && stored.dueAt && stored.dueAt > tx.now)
  ) {
    return;
  }
  const {status, key, syncedAt} = application;
  if (!awaitsDecision(status) && status !== 'referred') {
    return stored && saveCase(tx, id, {lease: null, dueAt: null});
  }

  const task = await taskFor(tx, application);
  const awaitsFiles = key && task === 'ask' && status === 'submitted';
  if (
    awaitsFiles &&
    Date.parse(tx.now) - Date.parse(syncedAt) < FILES_OVERDUE_MS
  ) {
    return saveCase(tx, id, {dueAt: nextCheck(tx.now, application)});
  }

  const [product] = await loadProducts(tx, [application.productId]);
  const wanted = await wantedFor(tx, product);
  const sentTo = destinationOf(stored) ?? wanted;
  if (!product || !sentTo) {
    const error = new CoreError(
      'core_not_connected',
      'The product has no connection',
    );
    return recordFailure(tx, application, task, error);
  }
  const originals = await lockOriginals(tx, application);
  if (originals instanceof CoreError) {
    return recordFailure(tx, application, task, originals);
  }

  const place = {
    ...sentTo,
    isFollowUp: task === 'ask' || status === 'referred',
  };
  if ((await freeSlots(tx, sentTo.connectionId)) === 0) {
    return saveCase(tx, id, {
      ...place,
      lease: null,
      dueAt: application.updatedAt,
    });
  }
  const lease = randomUUID();
  await saveCase(tx, id, {...place, lease, dueAt: leaseEnd(tx.now)});
  if (task === 'submit' && status === 'submitted') {
    await moveApplication(tx, application, {status: 'qualifying'});
  }
  return {lease, application, task, product, sentTo, wanted, originals};
}
