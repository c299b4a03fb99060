import {randomUUID} from 'node:crypto';
import {WEBHOOK_TOPICS} from '@vereda/domain/integrations/events';
import {
  addWebhook,
  readWebhooks,
  updateWebhook,
} from '@vereda/server/integrations/webhooks/store';
import type {Backend} from '../backend';
import {startWebhookReceiver} from '../standIns/webhookReceiver';

const withoutPort = (url: string) => url.replace(/:\d+/, '');

/** Starts the receiver, and points at it the webhooks of an earlier run, or a new one. */
export async function runSampleReceiver({server, certificate}: Backend) {
  const receiver = await startWebhookReceiver(certificate);
  const {url} = receiver;
  await server.services.write(async tx => {
    const webhooks = await readWebhooks(tx);
    if (webhooks.length === 0) {
      const topics = [...WEBHOOK_TOPICS];
      await addWebhook(tx, randomUUID(), {name: 'Call centre', url, topics});
    }
    for (const webhook of webhooks) {
      if (withoutPort(webhook.url) === withoutPort(url)) {
        await updateWebhook(tx, webhook.id, {url});
      }
    }
  });
  return receiver;
}
