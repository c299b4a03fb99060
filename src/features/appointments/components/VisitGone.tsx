import {useTranslation} from 'react-i18next';
import {GonePage} from '@shared/components';

export function VisitGone() {
  const {t} = useTranslation('appointments');
  return (
    <GonePage
      header={t('visit')}
      icon="calendar-times-o"
      title={t('detail.goneTitle')}
      message={t('detail.goneMessage')}
    />
  );
}
