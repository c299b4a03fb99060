import {useTranslation} from 'react-i18next';
import {Banner, DetailRow, Stack} from '@shared/components';
import {useFormat} from '@shared/format';
import type {Delivery} from '@vereda/domain/integrations/webhooks';
import {EVENTS} from '../services/webhooks';
import {CodeText} from './CodeText';
import {DeliveryPill} from './DeliveryPill';

export function DeliveryDetails({delivery}: {delivery: Delivery}) {
  const {t} = useTranslation('integrations');
  const format = useFormat();
  const {id, event, failure, httpStatus, attempts, triedAt, dueAt} = delivery;

  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          title={t(`failures.${failure}.label`, {
            httpStatus: String(httpStatus),
          })}
          message={t(`failures.${failure}.advice`)}
        />
      )}
      <Stack gap="none">
        <DetailRow
          label={t('log.tries', {count: attempts})}
          value={<DeliveryPill delivery={delivery} />}
        />
        {triedAt && (
          <DetailRow
            label={t('log.triedAt')}
            value={format.dateTime(triedAt)}
          />
        )}
        {dueAt && failure && (
          <DetailRow label={t('log.dueAt')} value={format.dateTime(dueAt)} />
        )}
      </Stack>
      <CodeText label={t('log.eventId')} value={id} />
      {event.type !== 'webhook.test' && (
        <CodeText
          label={t(`topics.${EVENTS[event.type].key}.id`)}
          value={event.data.id}
        />
      )}
    </>
  );
}
