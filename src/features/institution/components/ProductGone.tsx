import {useTranslation} from 'react-i18next';
import {GonePage} from '@shared/components';

export function ProductGone() {
  const {t} = useTranslation('institution');
  return (
    <GonePage
      header={t('hub.products')}
      icon="file-o"
      title={t('terms.gone')}
    />
  );
}
