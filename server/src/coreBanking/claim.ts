import {randomUUID} from 'node:crypto';
import {awaitsDecision} from '@vereda/domain/applications/status';
import {connectionFor} from '@vereda/domain/coreBanking/connection';
import type {Product} from '@vereda/domain/records/product';
import {
  lockApplication,
  moveApplication,
  type LockedApplication,
} from '../applications/progress';
import {isWhole, listAttachments, type Listed} from '../attachments/files';
import type {Transaction} from '../platform/transaction';
import {loadProducts} from '../templates/products';
import {CoreError} from './adapters/adapter';
import {lockCase, saveCase, type StoredCase} from './cases';
import {loadConnections, type StoredConnection} from './connections';
import {sendingOf, type Destination, type Sending} from './destinations';
import {leaseEnd} from './lease';
import {lockOriginals, type Original} from './originals';
import {recordFailure, type Task} from './outcomes';
import {RESERVED, fillSlots, lockFreeSlots, wake} from './slots';

interface Situation {
  application: LockedApplication;
  attachments: Listed[];
  product?: Product;
  connections: StoredConnection[];
}

export interface Claim extends Required<Situation>, Required<Sending> {
  lease: string;
  task: Task;
  /** Where the product's applications go today, which may have changed. */
  goal: Destination;
  originals: Original[];
  /** Whether it waited in its connection's line for a first decision. */
  hasWaited: boolean;
}

export const taskFor = (
  {key, status, coreRef}: LockedApplication,
  attachments: Listed[],
): Task =>
  key && !(status === 'referred' && coreRef) && attachments.every(isWhole)
    ? 'submit'
    : 'ask';

function destinationFor({product, connections}: Situation) {
  const connection = product && connectionFor(product, connections);
  return connection && {connectionId: connection.id, productType: product.type};
}

async function takeLease(
  tx: Transaction,
  situation: Situation,
  stored: StoredCase,
  reservedAt?: string | null,
): Promise<Claim | void> {
  const {application, attachments, product} = situation;
  const {id, status} = application;
  if (!awaitsDecision(status) && status !== 'referred') {
    return stored && saveCase(tx, id, {lease: null, dueAt: null});
  }

  const task = taskFor(application, attachments);
  const wanted = destinationFor(situation);
  const {sentTo = wanted, unansweredAt} = sendingOf(stored);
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

  const {connectionId} = sentTo;
  const isFollowUp = task === 'ask' || status === 'referred';
  if (reservedAt !== connectionId && !(await lockFreeSlots(tx, connectionId))) {
    const dueAt = application.updatedAt;
    return saveCase(tx, id, {connectionId, isFollowUp, lease: null, dueAt});
  }
  const lease = randomUUID();
  saveCase(tx, id, {...sentTo, isFollowUp, lease, dueAt: leaseEnd(tx.now)});
  if (task === 'submit' && status === 'submitted') {
    moveApplication(tx, application, {status: 'qualifying'});
  }
  return {
    ...situation,
    product,
    lease,
    task,
    sentTo,
    unansweredAt,
    goal: wanted ?? sentTo,
    originals,
    hasWaited: Boolean(reservedAt) && !isFollowUp,
  };
}

/** Takes the lease on an application, unless it needs no work or must wait its turn. */
export async function claim(tx: Transaction, id: string) {
  const application = await lockApplication(tx, id);
  if (!application) {
    return;
  }
  const [stored, attachments, [product], connections] = await Promise.all([
    lockCase(tx, id),
    listAttachments(tx, id),
    loadProducts(tx, [application.productId]),
    loadConnections(tx),
  ]);
  const held =
    stored?.lease && stored.dueAt && stored.dueAt > tx.now ? stored : undefined;
  if (held && held.lease !== RESERVED) {
    return;
  }

  const reservedAt = held?.connectionId;
  const situation = {application, attachments, product, connections};
  const claimed = await takeLease(tx, situation, stored, reservedAt);
  if (reservedAt && reservedAt !== claimed?.sentTo.connectionId) {
    wake(tx, await fillSlots(tx, reservedAt));
  }
  return claimed;
}
