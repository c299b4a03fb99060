import type {ScreenProps} from '@shared/types/navigation';
import {WebhookPage} from '../components/WebhookPage';
import {WithWebhook} from '../components/WithWebhook';

export function WebhookScreen({route}: ScreenProps<'Webhook'>) {
  return <WithWebhook id={route.params.id} page={WebhookPage} />;
}
