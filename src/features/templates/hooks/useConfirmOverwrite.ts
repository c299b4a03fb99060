import {useTranslation} from 'react-i18next';
import {useConfirm} from '@shared/components';
import {isEqual} from '../services/isEqual';

/** Asks before saving over what a colleague changed while a sheet was open. */
export function useConfirmOverwrite() {
  const {t} = useTranslation('templates');
  const confirm = useConfirm();
  return async <Value>(whenOpened: Value, now: Value) =>
    isEqual(whenOpened, now) ||
    confirm({
      title: t('overwrite.title'),
      message: t('overwrite.message'),
      confirmLabel: t('overwrite.confirm'),
      danger: true,
    });
}
