import {useTranslation} from 'react-i18next';
import {ListCard} from '@shared/components';
import {useFormat} from '@shared/format';
import type {Delivery} from '@vereda/domain/integrations/webhooks';
import {EVENTS} from '../services/webhooks';
import {DeliveryPill} from './DeliveryPill';

interface DeliveryRowProps {
  delivery: Delivery;
  onPress: () => void;
}

export function DeliveryRow({delivery, onPress}: DeliveryRowProps) {
  const {t} = useTranslation('integrations');
  const format = useFormat();
  const {event, failure, httpStatus} = delivery;
  const {key, icon} = EVENTS[event.type];
  const facts = [
    format.time(event.timestamp),
    failure && t(`failures.${failure}.label`, {httpStatus: String(httpStatus)}),
  ];
  const outcome = [
    t(`events.${key}`),
    event.type === 'application.decided' &&
      t(`applicationStatus.${event.data.status}`),
    event.type === 'appointment.closed' &&
      t(`appointmentStatus.${event.data.status}`),
  ];

  return (
    <ListCard
      icon={icon}
      title={outcome.filter(Boolean).join(' · ')}
      meta={facts.filter(Boolean).join(' · ')}
      pill={<DeliveryPill delivery={delivery} />}
      onPress={onPress}
    />
  );
}
