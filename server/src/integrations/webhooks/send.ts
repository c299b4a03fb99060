import type {Delivery} from '@vereda/domain/integrations/webhooks';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
} from '@vereda/domain/time/units';
import type {Services} from '../../platform/subject';
import type {Jobs, Transaction} from '../../platform/transaction';
import {vetAddresses} from './addressGuard';
import type {Receipt} from './post';
import {lockWebhook} from './store';
import {signedHeaders, unwrapTarget} from './target';

/** The waits between tries, which add up to a little over three days. */
const WAITS_MS = [
  5 * SECOND_MS,
  ...[5, 30].map(minutes => minutes * MINUTE_MS),
  ...[2, 5, 10, 14, 20, 24].map(hours => hours * HOUR_MS),
];
const SENT_AT_ONCE = 10;
/** Longer than any one try, so it runs out only when a worker has died. */
const LEASE_MS = 2 * MINUTE_MS;
const SWEEP_EVERY_MS = MINUTE_MS;

type Claimed = Pick<Delivery, 'id' | 'event' | 'attempts'>;
type Try = Claimed & {receipt: Receipt};

async function claim(tx: Transaction, webhookId: string) {
  const webhook = await lockWebhook(tx, webhookId);
  if (!webhook || webhook.paused || (webhook.leasedUntil ?? '') > tx.now) {
    return undefined;
  }
  const due = await tx.db
    .selectFrom('webhookDeliveries')
    .select(['id', 'event', 'attempts'])
    .where('webhookId', '=', webhookId)
    .where('dueAt', '<=', tx.now)
    .orderBy('dueAt')
    .limit(SENT_AT_ONCE)
    .execute();
  if (due.length === 0) {
    return undefined;
  }
  await tx.db
    .updateTable('webhooks')
    .set({leasedUntil: toInstant(Date.parse(tx.now) + LEASE_MS)})
    .where('id', '=', webhookId)
    .execute();
  return {target: unwrapTarget(tx, webhook), due};
}

function standingAfter(
  {event, attempts, receipt}: Try,
  now: string,
): Pick<Delivery, 'status' | 'dueAt'> {
  if (!receipt.failure) {
    return {status: 'delivered', dueAt: null};
  }
  const waitMs = event.type !== 'webhook.test' && WAITS_MS[attempts];
  return waitMs
    ? {status: 'pending', dueAt: toInstant(Date.parse(now) + waitMs)}
    : {status: 'failed', dueAt: null};
}

/** The sweep finds whatever falls due later. */
async function carryOn(tx: Transaction, webhookId: string) {
  const {dueAt} = await tx.db
    .selectFrom('webhookDeliveries')
    .select(({fn}) => fn.min('dueAt').as('dueAt'))
    .where('webhookId', '=', webhookId)
    .executeTakeFirstOrThrow();
  const waitMs = dueAt ? Date.parse(dueAt) - Date.parse(tx.now) : Infinity;
  if (waitMs < SWEEP_EVERY_MS) {
    tx.enqueue('sendDeliveries', {webhookId}, Math.max(0, waitMs));
  }
}

async function settle(tx: Transaction, webhookId: string, tries: Try[]) {
  const hasDelivered = tries.some(({receipt}) => !receipt.failure);
  await tx.db
    .updateTable('webhooks')
    .set({leasedUntil: null, ...(hasDelivered && {lastDeliveredAt: tx.now})})
    .where('id', '=', webhookId)
    .execute();
  for (const tried of tries) {
    await tx.db
      .updateTable('webhookDeliveries')
      .set({
        ...tried.receipt,
        ...standingAfter(tried, tx.now),
        attempts: tried.attempts + 1,
        triedAt: tx.now,
      })
      .where('id', '=', tried.id)
      .execute();
  }
  await carryOn(tx, webhookId);
}

export async function sendDeliveries(
  services: Services,
  {webhookId}: Jobs['sendDeliveries'],
) {
  const {write, clock, postWebhook} = services;
  const claimed = await write(tx => claim(tx, webhookId));
  if (!claimed) {
    return;
  }
  const {target, due} = claimed;
  const addresses = await vetAddresses(services, target.url);

  async function post({id, event}: Claimed): Promise<Receipt> {
    if (!Array.isArray(addresses)) {
      return {httpStatus: null, failure: addresses};
    }
    const body = JSON.stringify(event);
    const headers = signedHeaders(target, {id, body}, clock.now());
    return postWebhook({url: target.url, addresses, headers, body});
  }

  const tries = await Promise.all(
    due.map(async delivery => ({...delivery, receipt: await post(delivery)})),
  );
  await write(tx => settle(tx, webhookId, tries));
}

export const sweepDeliveries = ({write}: Services) =>
  write(async tx => {
    const webhooks = await tx.db.selectFrom('webhooks').select('id').execute();
    webhooks.forEach(({id}) => tx.enqueue('sendDeliveries', {webhookId: id}));
  });
