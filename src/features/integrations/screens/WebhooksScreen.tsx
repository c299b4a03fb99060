import {useTranslation} from 'react-i18next';
import {
  Awaiting,
  Banner,
  EmptyState,
  ListCard,
  ListPage,
} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {ScreenProps} from '@shared/types/navigation';
import {MAX_WEBHOOKS} from '@vereda/domain/integrations/webhooks';
import {hostOf} from '@features/institution';
import {OutOfDate} from '@features/sync';
import {HealthPill} from '../components/HealthPill';
import {useWebhooks} from '../hooks/useWebhooks';

export function WebhooksScreen({navigation}: ScreenProps<'Webhooks'>) {
  const {t} = useTranslation('integrations');
  const errorText = useErrorText();
  const query = useWebhooks();
  const webhooks = query.data?.webhooks ?? [];
  const isFull = webhooks.length >= MAX_WEBHOOKS;
  const add = {
    icon: 'plus',
    label: t('webhooks.add'),
    onPress: () => navigation.navigate('WebhookForm', {}),
  } as const;

  return (
    <ListPage
      title={t('webhooks.title')}
      action={webhooks.length > 0 && !isFull ? add : undefined}
      before={query.data && query.error && <OutOfDate query={query} />}
      items={webhooks}
      keyOf={({id}) => id}
      renderItem={webhook => (
        <ListCard
          icon="bolt"
          tone="accent"
          title={webhook.name}
          meta={hostOf(webhook.url)}
          pill={<HealthPill webhook={webhook} />}
          onPress={() => navigation.navigate('Webhook', {id: webhook.id})}
        />
      )}
      onRefresh={query.refetch}
      empty={
        <Awaiting query={query}>
          <EmptyState
            icon="bolt"
            tone="accent"
            title={t('webhooks.none')}
            message={t('webhooks.noneHint')}
            action={add}
          />
        </Awaiting>
      }
      footer={isFull && <Banner message={errorText('too_many_webhooks')} />}
    />
  );
}
