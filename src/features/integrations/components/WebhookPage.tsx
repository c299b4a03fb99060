import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '@core/hooks';
import {
  AppText,
  Awaiting,
  EmptyState,
  FormProblem,
  ListPage,
  SegmentedControl,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {
  DELIVERIES_SHOWN,
  type Delivery,
  type Webhook,
} from '@vereda/domain/integrations/webhooks';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {OutOfDate} from '@features/sync';
import {useWebhookCommands} from '../hooks/useWebhookCommands';
import {useDeliveries} from '../hooks/useWebhooks';
import {DeliveryRow} from './DeliveryRow';
import {DeliverySheet} from './DeliverySheet';
import {SecretPage} from './SecretPage';
import {WebhookMenu} from './WebhookMenu';
import {WebhookSummary} from './WebhookSummary';

const VIEWS = ['all', 'undelivered'] as const;

export function WebhookPage({webhook}: {webhook: Webhook}) {
  const {t} = useTranslation('integrations');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const commands = useWebhookCommands(webhook);
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [opened, setOpened] = useState<Delivery>();
  const log = useDeliveries(webhook.id, view);
  const deliveries = log.data?.deliveries ?? [];

  if (commands.newSecret) {
    return (
      <SecretPage
        kind="webhook"
        name={webhook.name}
        secret={commands.newSecret}
        onDone={commands.forgetSecret}
      />
    );
  }
  return (
    <>
      <ListPage
        title={webhook.name}
        right={<WebhookMenu webhook={webhook} commands={commands} />}
        before={
          <>
            {log.data && <OutOfDate query={log} />}
            <WebhookSummary webhook={webhook} commands={commands} />
            <SegmentedControl
              label={t('log.title')}
              options={VIEWS.map(value => ({
                value,
                label: t(`log.${value}.label`),
              }))}
              value={view}
              onChange={setView}
            />
          </>
        }
        items={deliveries}
        keyOf={({id}) => id}
        groupOf={({event}) => format.dayLabel(event.timestamp, now)}
        renderItem={delivery => (
          <DeliveryRow
            delivery={delivery}
            onPress={() => setOpened(delivery)}
          />
        )}
        onRefresh={log.refetch}
        empty={
          <Awaiting query={log}>
            <EmptyState
              icon={view === 'all' ? 'inbox' : 'check'}
              tone={view === 'all' ? 'neutral' : 'success'}
              title={t(`log.${view}.none`)}
              message={t(`log.${view}.noneHint`)}
            />
          </Awaiting>
        }
        after={
          deliveries.length === DELIVERIES_SHOWN && (
            <AppText variant="meta" tone="secondary" align="center">
              {t('log.latest', {shown: DELIVERIES_SHOWN})}
            </AppText>
          )
        }
        footer={commands.error && <FormProblem error={commands.error} />}
      />
      <DeliverySheet
        webhookId={webhook.id}
        delivery={deliveries.find(({id}) => id === opened?.id) ?? opened}
        onClose={() => setOpened(undefined)}
      />
    </>
  );
}
