import {useTranslation} from 'react-i18next';
import {useSession, useUnsentWork} from '@core/hooks';
import {useConfirm} from '@shared/components';

export function useSignOut() {
  const {t} = useTranslation('settings');
  const session = useSession();
  const confirm = useConfirm();
  const count = useUnsentWork().length;

  return async () => {
    const isSure = await confirm(
      count > 0
        ? {
            title: t('signOut.unsentTitle'),
            message: t('signOut.unsent', {count}),
            confirmLabel: t('signOut.discard'),
            cancelLabel: t('signOut.stay'),
            danger: true,
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.action'),
          },
    );
    if (isSure) {
      await session.signOut();
    }
  };
}
