import {useTranslation} from 'react-i18next';
import type {Delivery} from '@core/records/entry';
import {Pill} from '@shared/components';

/** For a product or a draft with a change that the server does not have. */
export function UnsentPill({delivery}: {delivery: Delivery}) {
  const {t} = useTranslation(['templates', 'sync']);
  if (delivery.lastError === 'edit_conflict') {
    return <Pill tone="error" label={t('conflict.pill')} />;
  }
  return delivery.isRefused ? (
    <Pill tone="error" label={t('sync:item.refused')} />
  ) : (
    <Pill tone="warning" label={t('sync:onlyHere')} />
  );
}
