import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Entity} from '@vereda/domain/sync/entities';
import {useUnsentWork} from '@core/hooks';
import {needsAttention} from '@core/sync/delivery';
import {Banner} from '@shared/components';
import {useDeliveryText} from '../hooks/useDeliveryText';

interface SyncTroubleProps {
  entity: Entity;
  id: string;
  /** For a record that is not what the screen is about. */
  title?: string;
}

/** For a record's own screen: why it has not reached the server, if something went wrong. */
export function SyncTrouble({entity, id, title}: SyncTroubleProps) {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const work = useUnsentWork().find(
    each => each.entity === entity && each.id === id,
  );
  const message = useDeliveryText(work?.delivery);
  if (!work || !message) {
    return null;
  }
  return (
    <Banner
      tone={needsAttention(work.delivery) ? 'error' : 'warning'}
      title={
        work.item
          ? (title ?? t('onlyHere'))
          : t('item.files', {count: work.files.length})
      }
      message={message}
      action={{
        label: t('badge.attention'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  );
}
