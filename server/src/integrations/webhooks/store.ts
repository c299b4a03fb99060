import {sql} from 'kysely';
import {
  MAX_WEBHOOKS,
  type Webhook,
  type WebhookSettings,
} from '@vereda/domain/integrations/webhooks';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Reader, Transaction} from '../../platform/transaction';
import {isUndelivered} from './deliveries';
import {newSecret, unwrapTarget, withNewSecret, wrapTarget} from './target';

export async function readWebhooks(reader: Reader): Promise<Webhook[]> {
  const rows = await reader.db
    .selectFrom('webhooks')
    .selectAll()
    .select(
      sql<number>`(
        select count(*) from webhook_deliveries
        where webhook_id = webhooks.id and ${isUndelivered}
      )`.as('undelivered'),
    )
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map(row => ({...row, url: unwrapTarget(reader, row).url}));
}

/** Comes before any lock on its deliveries, and does not hold up the queueing of new ones. */
export const lockWebhook = (tx: Transaction, id: string) =>
  tx.db
    .selectFrom('webhooks')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export async function requireWebhook(tx: Transaction, id: string) {
  const webhook = await lockWebhook(tx, id);
  if (!webhook) {
    throw new Refusal('not_found');
  }
  return webhook;
}

export async function updateWebhook(
  tx: Transaction,
  id: string,
  {url, ...changes}: Partial<WebhookSettings & {paused: boolean}>,
) {
  const target = unwrapTarget(tx, await requireWebhook(tx, id));
  const wrappedTarget = wrapTarget(tx, id, {...target, url: url ?? target.url});
  await tx.db
    .updateTable('webhooks')
    .set({...changes, wrappedTarget})
    .where('id', '=', id)
    .execute();
  tx.enqueue('sendDeliveries', {webhookId: id});
}

export async function replaceSecret(tx: Transaction, id: string) {
  const old = unwrapTarget(tx, await requireWebhook(tx, id));
  const target = withNewSecret(old, tx.now);
  await tx.db
    .updateTable('webhooks')
    .set({wrappedTarget: wrapTarget(tx, id, target)})
    .where('id', '=', id)
    .execute();
  return target.secret;
}

/** Gives the secret. A repeat, as after a lost reply, gives a new one. */
export async function addWebhook(
  tx: Transaction,
  id: string,
  settings: WebhookSettings,
) {
  await sql`lock table webhooks in share row exclusive mode`.execute(tx.db);
  const existing = await tx.db.selectFrom('webhooks').select('id').execute();
  if (existing.some(webhook => webhook.id === id)) {
    await updateWebhook(tx, id, settings);
    return replaceSecret(tx, id);
  }
  if (existing.length >= MAX_WEBHOOKS) {
    throw new Refusal(
      'too_many_webhooks',
      `An institution can have ${MAX_WEBHOOKS} webhooks at most.`,
    );
  }
  const {name, topics, url} = settings;
  const secret = newSecret();
  const wrappedTarget = wrapTarget(tx, id, {url, secret, retiring: []});
  await tx.db
    .insertInto('webhooks')
    .values({id, name, topics, wrappedTarget})
    .execute();
  return secret;
}

/** Whether there was one. */
export async function deleteWebhook(tx: Transaction, id: string) {
  const webhook = await lockWebhook(tx, id);
  // The log goes first, since decisions wait while the webhook itself is being deleted.
  await tx.db
    .deleteFrom('webhookDeliveries')
    .where('webhookId', '=', id)
    .execute();
  await tx.db.deleteFrom('webhooks').where('id', '=', id).execute();
  return Boolean(webhook);
}
