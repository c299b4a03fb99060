import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '@shared/components';

export function VisitGone() {
  const {t} = useTranslation('appointments');
  return (
    <Page title={t('visit')}>
      <EmptyState
        icon="calendar-times-o"
        tone="neutral"
        title={t('detail.goneTitle')}
        message={t('detail.goneMessage')}
      />
    </Page>
  );
}
