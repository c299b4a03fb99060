import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {useConfirm, useToast} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {deleteDraft} from '../services/commands';

export function useDeleteDraft() {
  const {t} = useTranslation('applications');
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const toast = useToast();
  const trySaving = useTrySaving();

  return async (id: string, name: string) => {
    const isSure = await confirm({
      title: t('list.deleteTitle'),
      message: t('list.deleteMessage', {name}),
      confirmLabel: t('actions.delete'),
      danger: true,
    });
    if (isSure && trySaving(() => deleteDraft(workspace, id))) {
      toast(t('list.deleted'));
    }
  };
}
