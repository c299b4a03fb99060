import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {useRecord, useWorkspace} from '@core/hooks';
import {IconButton, useConfirm, useToast} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {deleteDraft} from '../services/commands';

export function DeleteDraftButton({draft}: {draft: Application}) {
  const {t} = useTranslation('applications');
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const toast = useToast();
  const trySaving = useTrySaving();
  const name = useRecord('applicant', draft.applicantId)?.fullName ?? '';

  async function remove() {
    const isSure = await confirm({
      title: t('list.deleteTitle'),
      message: t('list.deleteMessage', {name}),
      confirmLabel: t('actions.delete'),
      danger: true,
    });
    if (isSure && trySaving(() => deleteDraft(workspace, draft.id))) {
      toast(t('list.deleted'));
    }
  }

  return (
    <IconButton
      icon="trash-o"
      label={t('list.delete', {name})}
      onPress={remove}
    />
  );
}
