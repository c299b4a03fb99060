import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '@shared/components';

export function GonePage() {
  const {t} = useTranslation('templates');
  return (
    <Page title={t('tabs.templates')}>
      <EmptyState
        icon="file-o"
        tone="neutral"
        title={t('gone.title')}
        message={t('gone.message')}
      />
    </Page>
  );
}
