import {readWith} from '@shared/hooks/useForm';
import {
  webhookSettingsSchema,
  type Webhook,
  type WebhookSettings,
} from '@vereda/domain/integrations/webhooks';
import {withScheme} from '@features/institution';

/** Event types hold dots, which a text's key cannot. */
export const EVENTS = {
  'application.decided': {key: 'decision', icon: 'gavel'},
  'appointment.closed': {key: 'visit', icon: 'calendar-check-o'},
  'webhook.test': {key: 'test', icon: 'flask'},
} as const;

export const HEALTH_LOOKS = {
  paused: {tone: 'neutral', icon: 'pause'},
  failing: {tone: 'error', icon: 'exclamation-triangle'},
  working: {tone: 'success', icon: 'check'},
  unproven: {tone: 'info', icon: 'clock-o'},
} as const;

export function healthOf({paused, undelivered, lastDeliveredAt}: Webhook) {
  if (paused) {
    return 'paused';
  }
  if (undelivered > 0) {
    return 'failing';
  }
  return lastDeliveredAt ? 'working' : 'unproven';
}

export const readWebhook = (typed: WebhookSettings) =>
  readWith(webhookSettingsSchema, {...typed, url: withScheme(typed.url)});
