import {useTranslation} from 'react-i18next';
import {useNow} from '@core/hooks';
import {AppText, Banner, Button, Card, Row, Stack} from '@shared/components';
import {useFormat} from '@shared/format';
import type {Webhook} from '@vereda/domain/integrations/webhooks';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {shortAddress} from '@features/institution';
import type {WebhookCommands} from '../hooks/useWebhookCommands';
import {EVENTS} from '../services/webhooks';
import {HealthPill} from './HealthPill';

export interface WebhookProps {
  webhook: Webhook;
  commands: WebhookCommands;
}

export function WebhookSummary({webhook, commands}: WebhookProps) {
  const {t} = useTranslation('integrations');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const {url, topics, paused, undelivered, lastDeliveredAt} = webhook;

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <HealthPill webhook={webhook} />
        {lastDeliveredAt && (
          <AppText variant="meta" tone="secondary">
            {t('webhook.lastDelivered', {
              when: format.relative(lastDeliveredAt, now),
            })}
          </AppText>
        )}
      </Row>
      <Stack gap="xxs">
        <AppText variant="strong" numberOfLines={3}>
          {shortAddress(url)}
        </AppText>
        <AppText variant="meta" tone="secondary">
          {topics
            .map(topic => t(`topics.${EVENTS[topic].key}.label`))
            .join(' · ')}
        </AppText>
      </Stack>
      {paused ? (
        <Banner
          message={t('webhook.pausedHint')}
          action={{
            label: t('webhook.resume'),
            onPress: () => commands.setActive(true),
          }}
        />
      ) : (
        <Row wrap gap="sm">
          {undelivered > 0 && (
            <Button
              compact
              icon="refresh"
              label={t('log.resendAll')}
              onPress={commands.resendAll}
            />
          )}
          <Button
            compact
            variant="secondary"
            icon="paper-plane-o"
            label={t('webhook.test')}
            onPress={commands.test}
          />
        </Row>
      )}
    </Card>
  );
}
