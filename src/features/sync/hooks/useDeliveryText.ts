import {useTranslation} from 'react-i18next';
import type {Delivery} from '@core/records/entry';
import {useFormat} from '@shared/format';
import {useErrorText} from '@shared/hooks/useErrorText';

/** Why sending failed and when it is tried next. Undefined when it has not failed. */
export function useDeliveryText(delivery: Delivery | undefined) {
  const {t} = useTranslation('sync');
  const errorText = useErrorText();
  const format = useFormat();
  if (!delivery?.lastError) {
    return undefined;
  }
  const {lastError, attempts, nextAt, isRefused} = delivery;
  return isRefused || !nextAt
    ? errorText(lastError)
    : `${errorText(lastError)}\n${t('item.tried', {count: attempts, time: format.time(nextAt)})}`;
}
