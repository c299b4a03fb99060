import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerCommand, useWorkspace} from '@core/hooks';
import {useForm} from '@shared/hooks/useForm';
import {WEBHOOK_TOPICS} from '@vereda/domain/integrations/events';
import {
  changeWebhook,
  createWebhook,
  type Webhook,
  type WebhookSettings,
} from '@vereda/domain/integrations/webhooks';
import {Refusal} from '@vereda/domain/wire/errors';
import {readWebhook} from '../services/webhooks';

export function useWebhookForm(stored: Webhook | undefined) {
  const {t} = useTranslation();
  const {newId} = useWorkspace();
  const creation = useServerCommand(createWebhook);
  const change = useServerCommand(changeWebhook);
  const [params] = useState(() => ({id: stored?.id ?? newId()}));
  const [sentUrl, setSentUrl] = useState<string>();
  const [created, setCreated] = useState<WebhookSettings & {secret: string}>();
  const {
    name = '',
    url = '',
    topics = [...WEBHOOK_TOPICS],
  } = stored ?? created ?? {};
  const form = useForm({name, url, topics}, readWebhook);
  const finish = () => form.leave(t('states.saved'));

  async function save() {
    const body = form.check();
    if (!body) {
      return;
    }
    setSentUrl(body.url);
    if (!stored) {
      const reply = await creation.run({params, body});
      setCreated(reply && {...form.typed, ...reply});
    } else if (await change.run({params, body})) {
      finish();
    }
  }

  const error = creation.error ?? change.error;
  const isAboutAddress =
    error instanceof Refusal && error.code === 'address_not_allowed';
  return {
    form,
    save,
    secret: created?.secret,
    finish,
    isAddressRefused: isAboutAddress && form.value?.url === sentUrl,
    error: isAboutAddress ? null : error,
  };
}
