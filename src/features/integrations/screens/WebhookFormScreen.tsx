import type {ScreenProps} from '@shared/types/navigation';
import {WebhookForm} from '../components/WebhookForm';
import {WithWebhook} from '../components/WithWebhook';

export function WebhookFormScreen({route}: ScreenProps<'WebhookForm'>) {
  const {id} = route.params;
  return id ? <WithWebhook id={id} page={WebhookForm} /> : <WebhookForm />;
}
