import {useTranslation} from 'react-i18next';
import {useDevice} from '@core/device/context';
import {Button} from '@shared/components';

/** The way out of a permission that the app may no longer ask for. */
export function OpenSettingsButton() {
  const {t} = useTranslation();
  const {links} = useDevice();
  return (
    <Button
      variant="quiet"
      compact
      label={t('actions.openSettings')}
      onPress={() => links.openSettings()}
    />
  );
}
