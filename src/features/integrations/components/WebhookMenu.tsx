import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  IconButton,
  SettingsGroup,
  SettingsRow,
  Sheet,
} from '@shared/components';
import type {WebhookProps} from './WebhookSummary';

export function WebhookMenu({webhook, commands}: WebhookProps) {
  const {t} = useTranslation('integrations');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const {id, name, paused} = webhook;

  const closeAnd = (act: () => unknown) => () => {
    setIsOpen(false);
    act();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-v"
        label={t('webhook.options')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={name}>
        <SettingsGroup>
          <SettingsRow
            icon="pencil"
            label={t('actions.edit')}
            onPress={closeAnd(() => navigation.navigate('WebhookForm', {id}))}
          />
          <SettingsRow
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'webhook.resume' : 'webhook.pause')}
            onPress={closeAnd(() => commands.setActive(paused))}
          />
          <SettingsRow
            icon="key"
            label={t('webhook.replace')}
            onPress={closeAnd(commands.replaceSecret)}
          />
          <SettingsRow
            icon="trash-o"
            tone="error"
            label={t('webhook.remove')}
            onPress={closeAnd(commands.remove)}
          />
        </SettingsGroup>
      </Sheet>
    </>
  );
}
