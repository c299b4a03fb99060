import {useTranslation} from 'react-i18next';
import {GatePage} from '../components/GatePage';

export function StartingScreen() {
  const {t} = useTranslation('session');
  return <GatePage title={t('appName')} subtitle={t('states.loading')} />;
}
