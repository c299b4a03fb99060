import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useServerCommand} from '@core/hooks';
import {useConfirm, useToast} from '@shared/components';
import {
  changeWebhook,
  OLD_SECRET_HOURS,
  removeWebhook,
  replaceWebhookSecret,
  resendDeliveries,
  testWebhook,
  type Webhook,
} from '@vereda/domain/integrations/webhooks';

export function useWebhookCommands({id, name}: Webhook) {
  const {t} = useTranslation('integrations');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [newSecret, setNewSecret] = useState<string>();
  const [latest, setLatest] = useState<keyof typeof commands>('test');
  const commands = {
    test: useServerCommand(testWebhook),
    change: useServerCommand(changeWebhook),
    resend: useServerCommand(resendDeliveries),
    replace: useServerCommand(replaceWebhookSecret),
    remove: useServerCommand(removeWebhook),
  };
  const params = {id};

  function begin<Name extends keyof typeof commands>(command: Name) {
    setLatest(command);
    return commands[command];
  }

  return {
    error: commands[latest].error,
    newSecret,
    forgetSecret: () => setNewSecret(undefined),
    test: () => begin('test').run({params}),
    setActive: (isActive: boolean) =>
      begin('change').run({params, body: {paused: !isActive}}),

    async resendAll() {
      const reply = await begin('resend').run({params, body: {}});
      if (reply) {
        toast(t('log.resent', {count: reply.resent}));
      }
    },

    async replaceSecret() {
      const isSure = await confirm({
        title: t('webhook.replaceTitle'),
        message: t('webhook.replaceMessage', {hours: OLD_SECRET_HOURS}),
        confirmLabel: t('webhook.replaceConfirm'),
      });
      if (isSure) {
        setNewSecret((await begin('replace').run({params}))?.secret);
      }
    },

    async remove() {
      const isSure = await confirm({
        title: t('webhook.removeTitle', {name}),
        message: t('webhook.removeMessage'),
        confirmLabel: t('actions.delete'),
        danger: true,
      });
      if (isSure && (await begin('remove').run({params}))) {
        toast(t('webhook.removed'));
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    },
  };
}

export type WebhookCommands = ReturnType<typeof useWebhookCommands>;
