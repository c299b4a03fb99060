import {useTranslation} from 'react-i18next';
import {GonePage} from '@shared/components';

export function TemplateGone() {
  const {t} = useTranslation('templates');
  return (
    <GonePage
      header={t('tabs.templates')}
      icon="file-o"
      title={t('gone.title')}
      message={t('gone.message')}
    />
  );
}
