import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice, useIsInView, useTracking, useWorkspace} from '@core/hooks';
import {Banner} from '@shared/components';

/** Shown while the location is not allowed. The message says what that costs here. */
export function LocationWarning({message}: {message: string}) {
  const {t} = useTranslation('route');
  const {links} = useDevice();
  const {tracker} = useWorkspace();
  const permission = useTracking('permission');
  const isInView = useIsInView();
  useEffect(() => {
    if (isInView) {
      void tracker.review();
    }
  }, [tracker, isInView]);

  if (!permission || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('location.off')}
      message={message}
      action={
        permission === 'blocked'
          ? {label: t('actions.openSettings'), onPress: links.openSettings}
          : {label: t('location.allow'), onPress: () => tracker.askPermission()}
      }
    />
  );
}
