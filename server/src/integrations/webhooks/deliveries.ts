import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {
  webhookEventSchema,
  type WebhookEvent,
} from '@vereda/domain/integrations/events';
import {
  DELIVERIES_SHOWN,
  DELIVERY_LOG_DAYS,
} from '@vereda/domain/integrations/webhooks';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import {anyOf, byId} from '../../platform/database/rows';
import type {Services} from '../../platform/subject';
import type {Outcome, Reader, Transaction} from '../../platform/transaction';

declare module '../../platform/transaction' {
  interface Jobs {
    sendDeliveries: {webhookId: string};
    sweepDeliveries: {};
    pruneDeliveries: {};
  }
}

const TABLES = {
  'application.decided': 'applications',
  'appointment.closed': 'appointments',
} as const;

/** A test that failed is no loss, so it does not count. */
export const isUndelivered = sql<boolean>`(failure is not null and event ->> 'type' <> 'webhook.test')`;

const dueNow = (tx: Transaction) =>
  ({status: 'pending', attempts: 0, dueAt: tx.now}) as const;

export async function queueEvents(
  tx: Transaction,
  webhookId: string,
  events: WebhookEvent[],
) {
  await tx.db
    .insertInto('webhookDeliveries')
    .values(
      events.map(event => ({
        id: randomUUID(),
        webhookId,
        event,
        ...dueNow(tx),
      })),
    )
    .execute();
  tx.enqueue('sendDeliveries', {webhookId});
}

async function eventsOf(
  tx: Transaction,
  type: Outcome['type'],
  outcomes: Outcome[],
) {
  const ofType = outcomes.filter(outcome => outcome.type === type);
  const records = byId(
    await tx.db
      .selectFrom(TABLES[type])
      .select(['id', 'agentId', 'productId'])
      .where('id', '=', anyOf(ofType.map(({id}) => id)))
      .execute(),
  );
  return ofType.map(({id, status}) =>
    webhookEventSchema.parse({
      type,
      timestamp: tx.now,
      data: {...records.get(id), status},
    }),
  );
}

/** Runs in the outcome's own transaction, so there is never one without the other. */
export async function queueOutcomes(tx: Transaction, outcomes: Outcome[]) {
  for (const type of new Set(outcomes.map(outcome => outcome.type))) {
    const listeners = await tx.db
      .selectFrom('webhooks')
      .select('id')
      .where(sql<boolean>`${type} = any(topics)`)
      .forKeyShare()
      .execute();
    const events =
      listeners.length > 0 ? await eventsOf(tx, type, outcomes) : [];
    for (const {id} of listeners) {
      await queueEvents(tx, id, events);
    }
  }
}

export const readDeliveries = (
  {db}: Reader,
  webhookId: string,
  show: 'all' | 'undelivered',
) =>
  db
    .selectFrom('webhookDeliveries')
    .selectAll()
    .where('webhookId', '=', webhookId)
    .$if(show === 'undelivered', query => query.where(isUndelivered))
    .orderBy('seq', 'desc')
    .limit(DELIVERIES_SHOWN)
    .execute();

/** Starts their tries afresh, and gives how many there were. */
export async function requeue(
  tx: Transaction,
  webhookId: string,
  deliveryId?: string,
) {
  const {numUpdatedRows} = await tx.db
    .updateTable('webhookDeliveries')
    .set(dueNow(tx))
    .where('webhookId', '=', webhookId)
    .where(eb => (deliveryId ? eb('id', '=', deliveryId) : isUndelivered))
    .executeTakeFirstOrThrow();
  tx.enqueue('sendDeliveries', {webhookId});
  return Number(numUpdatedRows);
}

/** What is still to be sent stays, however long its webhook has been paused. */
export async function pruneDeliveries({db, clock}: Services) {
  await db
    .deleteFrom('webhookDeliveries')
    .where('status', '<>', 'pending')
    .where('triedAt', '<', toInstant(clock.now() - DELIVERY_LOG_DAYS * DAY_MS))
    .execute();
}
