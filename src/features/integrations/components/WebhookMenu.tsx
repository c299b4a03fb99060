import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton, MenuSheet} from '@shared/components';
import type {WebhookProps} from './WebhookSummary';

export function WebhookMenu({webhook, commands}: WebhookProps) {
  const {t} = useTranslation('integrations');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const {id, name, paused} = webhook;

  return (
    <>
      <IconButton
        icon="ellipsis-v"
        label={t('webhook.options')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'pencil',
              label: t('actions.edit'),
              onPress: () => navigation.navigate('WebhookForm', {id}),
            },
            {
              icon: paused ? 'play' : 'pause',
              label: t(paused ? 'webhook.resume' : 'webhook.pause'),
              onPress: () => commands.setActive(paused),
            },
            {
              icon: 'key',
              label: t('webhook.replace'),
              onPress: commands.replaceSecret,
            },
            {
              icon: 'trash-o',
              tone: 'error',
              label: t('webhook.remove'),
              onPress: commands.remove,
            },
          ]}
        />
      )}
    </>
  );
}
