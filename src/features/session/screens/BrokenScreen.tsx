import {useTranslation} from 'react-i18next';
import {ErrorState, Page} from '@shared/components';

export function BrokenScreen({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation('session');
  return (
    <Page title={t('appName')}>
      <ErrorState
        title={t('broken.title')}
        message={t('broken.message')}
        onRetry={onRetry}
      />
    </Page>
  );
}
