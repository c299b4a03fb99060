import {useTranslation} from 'react-i18next';
import {Pill} from '@shared/components';
import type {Delivery} from '@vereda/domain/integrations/webhooks';

const LOOKS = {
  delivered: {tone: 'success', icon: 'check'},
  pending: {tone: 'neutral', icon: 'clock-o'},
  retrying: {tone: 'warning', icon: 'refresh'},
  failed: {tone: 'error', icon: 'times'},
} as const;

export function DeliveryPill({
  delivery: {status, failure},
}: {
  delivery: Delivery;
}) {
  const {t} = useTranslation('integrations');
  const standing = status === 'pending' && failure ? 'retrying' : status;
  return <Pill {...LOOKS[standing]} label={t(`log.standing.${standing}`)} />;
}
