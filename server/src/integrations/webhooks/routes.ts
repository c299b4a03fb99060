import {
  changeWebhook,
  createWebhook,
  listDeliveries,
  listWebhooks,
  removeWebhook,
  replaceWebhookSecret,
  resendDeliveries,
  testWebhook,
} from '@vereda/domain/integrations/webhooks';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../../platform/audit';
import type {Api} from '../../platform/http/Api';
import type {Services} from '../../platform/subject';
import {vetAddresses} from './addressGuard';
import {queueEvents, readDeliveries, requeue} from './deliveries';
import {
  addWebhook,
  deleteWebhook,
  readWebhooks,
  replaceSecret,
  requireWebhook,
  updateWebhook,
} from './store';

export function webhookRoutes(api: Api, services: Services) {
  const {write} = services;

  // One answer for both causes, so that nobody can list the internal names.
  async function checkAddress(url: string | undefined) {
    if (url && !Array.isArray(await vetAddresses(services, url))) {
      throw new Refusal(
        'address_not_allowed',
        'This address is unknown, or is internal and not in WEBHOOK_ALLOWED_NETWORKS.',
      );
    }
  }

  api.route(listWebhooks, ['admin'], async () => ({
    webhooks: await readWebhooks(services),
  }));

  api.route(createWebhook, ['admin'], async ({viewer, params: {id}, body}) => {
    await checkAddress(body.url);
    return write(async tx => {
      await audit(tx, viewer.id, 'webhookChanged', id);
      return {secret: await addWebhook(tx, id, body)};
    });
  });

  api.route(changeWebhook, ['admin'], async ({viewer, params: {id}, body}) => {
    await checkAddress(body.url);
    return write(async tx => {
      await updateWebhook(tx, id, body);
      await audit(tx, viewer.id, 'webhookChanged', id);
      return {};
    });
  });

  api.route(replaceWebhookSecret, ['admin'], ({viewer, params: {id}}) =>
    write(async tx => {
      await audit(tx, viewer.id, 'webhookChanged', id);
      return {secret: await replaceSecret(tx, id)};
    }),
  );

  api.route(removeWebhook, ['admin'], ({viewer, params: {id}}) =>
    write(async tx => {
      if (await deleteWebhook(tx, id)) {
        await audit(tx, viewer.id, 'webhookRemoved', id);
      }
      return {};
    }),
  );

  api.route(testWebhook, ['admin'], ({params: {id}}) =>
    write(async tx => {
      await requireWebhook(tx, id);
      await queueEvents(tx, id, [
        {type: 'webhook.test', timestamp: tx.now, data: {id}},
      ]);
      return {};
    }),
  );

  api.route(listDeliveries, ['admin'], async ({params, query}) => ({
    deliveries: await readDeliveries(services, params.id, query.show),
  }));

  api.route(resendDeliveries, ['admin'], ({params: {id}, body}) =>
    write(async tx => {
      await requireWebhook(tx, id);
      return {resent: await requeue(tx, id, body.deliveryId)};
    }),
  );
}
