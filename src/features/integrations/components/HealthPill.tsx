import {useTranslation} from 'react-i18next';
import {Pill} from '@shared/components';
import type {Webhook} from '@vereda/domain/integrations/webhooks';
import {HEALTH_LOOKS, healthOf} from '../services/webhooks';

export function HealthPill({webhook}: {webhook: Webhook}) {
  const {t} = useTranslation('integrations');
  const health = healthOf(webhook);
  return (
    <Pill
      {...HEALTH_LOOKS[health]}
      label={t(`health.${health}`, {count: webhook.undelivered})}
    />
  );
}
