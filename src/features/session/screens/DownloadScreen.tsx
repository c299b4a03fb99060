import {ActivityIndicator} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSession, useSyncStatus, useWorkspace} from '@core/hooks';
import {Banner, Button} from '@shared/components';
import {colors} from '@shared/constants/theme';
import {useErrorText} from '@shared/hooks/useErrorText';
import {GatePage} from '../components/GatePage';

export function DownloadScreen() {
  const {t} = useTranslation('session');
  const errorText = useErrorText();
  const session = useSession();
  const {sync} = useWorkspace();
  const {downloadedCount, problem, isSyncing} = useSyncStatus(status => status);

  return (
    <GatePage
      title={t('download.title')}
      subtitle={t('download.progress', {count: downloadedCount})}>
      {problem && !isSyncing ? (
        <>
          <Banner tone="error" message={errorText(problem)} />
          <Button
            label={t('actions.tryAgain')}
            onPress={() => sync.syncNow()}
          />
          <Button
            variant="quiet"
            label={t('actions.cancel')}
            onPress={() => session.lock()}
          />
        </>
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={t('states.loading')}
        />
      )}
    </GatePage>
  );
}
