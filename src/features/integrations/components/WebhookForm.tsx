import {useTranslation} from 'react-i18next';
import {Button, Card, FormProblem, Page, TextField} from '@shared/components';
import {
  MAX_WEBHOOK_NAME,
  type Webhook,
} from '@vereda/domain/integrations/webhooks';
import {useWebhookForm} from '../hooks/useWebhookForm';
import {SecretPage} from './SecretPage';
import {TopicsField} from './TopicsField';

export function WebhookForm({webhook}: {webhook?: Webhook}) {
  const {t} = useTranslation('integrations');
  const {form, save, secret, finish, isAddressRefused, error} =
    useWebhookForm(webhook);

  if (secret) {
    return (
      <SecretPage
        kind="webhook"
        name={form.typed.name}
        secret={secret}
        onDone={finish}
      />
    );
  }
  return (
    <Page
      title={t(webhook ? 'form.edit' : 'form.new')}
      footer={
        <>
          <FormProblem error={error} mistakes={form.errorCount} />
          <Button label={t('actions.save')} onPress={save} />
        </>
      }>
      <Card gap="lg">
        <TextField
          {...form.text('name', t('needsName'))}
          wraps
          label={t('name')}
          placeholder={t('form.namePlaceholder')}
          maxLength={MAX_WEBHOOK_NAME}
        />
        <TextField
          {...form.text('url', t('form.needsAddress'))}
          {...(isAddressRefused && {error: t('form.addressRefused')})}
          wraps
          label={t('form.address')}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <TopicsField
          value={form.typed.topics}
          onChange={topics => form.change({topics})}
        />
      </Card>
    </Page>
  );
}
