import {z} from 'zod';
import {id, instant, requiredText} from '../records/values';
import {endpoint} from '../wire/endpoint';
import {WEBHOOK_TOPICS, webhookEventSchema} from './events';

/** Each takes one job worker at most, so hung receivers still leave some for the core. */
export const MAX_WEBHOOKS = 5;
export const MAX_WEBHOOK_NAME = 80;
export const DELIVERIES_SHOWN = 100;
export const DELIVERY_LOG_DAYS = 30;
export const OLD_SECRET_HOURS = 24;

const HTTPS_TARGET =
  /^https:\/\/([^\s/\\?#@:[\]]+|\[[\da-fA-F:.]+\])(:\d{1,5})?([/?][^\s#]*)?$/;

export const webhookSettingsSchema = z.object({
  name: requiredText(MAX_WEBHOOK_NAME),
  url: requiredText(2000)
    .overwrite(address => address.replace(/^https/i, 'https'))
    .regex(HTTPS_TARGET, 'Expected an https:// address with no login'),
  topics: z.array(z.enum(WEBHOOK_TOPICS)).min(1).max(WEBHOOK_TOPICS.length),
});
export type WebhookSettings = z.infer<typeof webhookSettingsSchema>;

const webhookSchema = webhookSettingsSchema.extend({
  id,
  /** Events wait while a webhook is paused. */
  paused: z.boolean(),
  lastDeliveredAt: instant.nullable(),
  /** Events that were tried and have not arrived. */
  undelivered: z.int(),
});
export type Webhook = z.infer<typeof webhookSchema>;

const deliverySchema = z.object({
  /** Sent as `webhook-id`, the same on every try. */
  id,
  event: webhookEventSchema,
  status: z.enum(['pending', 'delivered', 'failed']),
  attempts: z.int(),
  triedAt: instant.nullable(),
  dueAt: instant.nullable(),
  httpStatus: z.int().nullable(),
  failure: z
    .enum([
      'rejected',
      'redirected',
      'timeout',
      'unreachable',
      'tls',
      'blocked',
    ])
    .nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const params = z.object({id});
const secretReply = z.object({secret: z.string()});

export const listWebhooks = endpoint({
  method: 'GET',
  path: '/webhooks',
  summary: 'List the webhooks',
  reply: z.object({webhooks: z.array(webhookSchema)}),
});

export const createWebhook = endpoint({
  method: 'PUT',
  path: '/webhooks/:id',
  summary: 'Add a webhook, and give its signing secret this once',
  params,
  body: webhookSettingsSchema,
  reply: secretReply,
});

export const changeWebhook = endpoint({
  method: 'PATCH',
  path: '/webhooks/:id',
  summary: 'Change, pause or resume a webhook',
  params,
  body: webhookSettingsSchema.extend({paused: z.boolean()}).partial(),
  reply: z.object({}),
});

export const removeWebhook = endpoint({
  method: 'DELETE',
  path: '/webhooks/:id',
  summary: 'Remove a webhook with its log and its waiting events',
  params,
  reply: z.object({}),
});

export const replaceWebhookSecret = endpoint({
  method: 'POST',
  path: '/webhooks/:id/secret',
  summary: 'Make a new signing secret. The old one signs too for a day',
  params,
  reply: secretReply,
});

export const testWebhook = endpoint({
  method: 'POST',
  path: '/webhooks/:id/test',
  summary: 'Send a test event, which is tried once',
  params,
  reply: z.object({}),
});

export const listDeliveries = endpoint({
  method: 'GET',
  path: '/webhooks/:id/deliveries',
  summary: `Read a webhook’s latest ${DELIVERIES_SHOWN} deliveries`,
  params,
  query: z.object({show: z.enum(['all', 'undelivered']).default('all')}),
  reply: z.object({deliveries: z.array(deliverySchema)}),
});

export const resendDeliveries = endpoint({
  method: 'POST',
  path: '/webhooks/:id/resend',
  summary: 'Send one delivery again or, with no id, all that have not arrived',
  params,
  body: z.object({deliveryId: id.optional()}),
  reply: z.object({resent: z.int()}),
});
