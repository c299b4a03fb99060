import {z} from 'zod';
import {APPLICATION_STATUSES} from '../records/application';
import {APPOINTMENT_STATUSES} from '../records/appointment';
import {id, instant} from '../records/values';

export const WEBHOOK_TOPICS = [
  'application.decided',
  'appointment.closed',
] as const;
export type WebhookTopic = (typeof WEBHOOK_TOPICS)[number];

const event = <Type extends string, Data extends z.ZodRawShape>(
  type: Type,
  data: Data,
) =>
  z.object({type: z.literal(type), timestamp: instant, data: z.object(data)});

/** The body of a webhook. It holds no core reference, since erasure could not take that back. */
export const webhookEventSchema = z.discriminatedUnion('type', [
  event('application.decided', {
    id,
    status: z.enum(APPLICATION_STATUSES),
    agentId: id,
    productId: id,
  }),
  event('appointment.closed', {
    id,
    status: z.enum(APPOINTMENT_STATUSES),
    agentId: id,
    productId: id.nullable(),
  }),
  event('webhook.test', {id}),
]);
export type WebhookEvent = z.infer<typeof webhookEventSchema>;
