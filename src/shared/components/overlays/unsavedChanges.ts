import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './uiContext';

export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('unsaved.keep'),
      danger: true,
    });
}

/**
 * Asks before a screen with unsaved changes is left. After saving, call the
 * function that it returns, and then navigate.
 */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({data}) => {
    if (allowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    allowed.current = true;
  };
}
