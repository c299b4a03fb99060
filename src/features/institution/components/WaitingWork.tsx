import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SettingsGroup, SettingsRow} from '@shared/components';
import {useFailures} from '../hooks/useCore';
import {useOpenRequestCount} from '../hooks/useOpenRequestCount';

/** What only an administrator can move on. Usually nothing. */
export function WaitingWork() {
  const {t} = useTranslation('institution');
  const navigation = useNavigation();
  const failed = useFailures().data?.total ?? 0;
  const requests = useOpenRequestCount();
  if (failed + requests === 0) {
    return null;
  }

  return (
    <SettingsGroup>
      {failed > 0 && (
        <SettingsRow
          icon="exclamation-triangle"
          tone="error"
          label={t('status.failed', {count: failed})}
          onPress={() => navigation.navigate('CoreFailures')}
        />
      )}
      {requests > 0 && (
        <SettingsRow
          icon="eraser"
          tone="warning"
          label={t('hub.requests', {count: requests})}
          onPress={() => navigation.navigate('DeletionRequests')}
        />
      )}
    </SettingsGroup>
  );
}
