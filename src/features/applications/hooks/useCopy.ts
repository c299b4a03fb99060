import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {useWorkspace} from '@core/hooks';
import {useConfirm, useToast} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {prepareCopy, saveCopy} from '../services/copy';

export function useCopy(
  original: Application,
  open: (copy: Application) => void,
) {
  const {t} = useTranslation('applications');
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();

  async function copyToDraft() {
    const {copy, missingPhotos} = await prepareCopy(workspace, original);
    const isWanted =
      missingPhotos === 0 ||
      (await confirm({
        title: t('copy.missingTitle', {count: missingPhotos}),
        message: t('copy.missingMessage'),
        confirmLabel: t('copy.anyway'),
      }));
    if (isWanted) {
      open(saveCopy(workspace, original.id, copy));
    }
  }

  return () => copyToDraft().catch(error => toast(errorText(error), 'error'));
}
