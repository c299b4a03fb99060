import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {Awaiting, EmptyState, Page} from '@shared/components';
import type {Webhook} from '@vereda/domain/integrations/webhooks';
import {useWebhooks} from '../hooks/useWebhooks';

interface WithWebhookProps {
  id: string;
  page: ComponentType<{webhook: Webhook}>;
}

export function WithWebhook({id, page: Shown}: WithWebhookProps) {
  const {t} = useTranslation('integrations');
  const query = useWebhooks();
  const webhook = query.data?.webhooks.find(listed => listed.id === id);
  if (webhook) {
    return <Shown webhook={webhook} />;
  }
  return (
    <Page title={t('webhooks.title')}>
      <Awaiting query={query}>
        <EmptyState icon="bolt" tone="neutral" title={t('webhook.gone')} />
      </Awaiting>
    </Page>
  );
}
