import {useTranslation} from 'react-i18next';
import {useEntry, useWorkspace} from '@core/hooks';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useConfirm, useToast} from '@shared/components';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {useStartDraft} from './useStartDraft';

/** The two ways out, when the server has refused this draft for a colleague's. */
export function useConflict(
  mine: FormTemplate,
  onMoved: (templateId: string) => void,
) {
  const {t} = useTranslation('templates');
  const {records} = useWorkspace();
  const trySaving = useTrySaving();
  const confirm = useConfirm();
  const toast = useToast();
  const startDraft = useStartDraft();
  const entry = useEntry('formTemplate', mine.id);
  const giveWay = () =>
    trySaving(() => records.discard('formTemplate', mine.id));

  function keepBoth() {
    const id = startDraft(mine.productId, mine, mine.version);
    if (id) {
      giveWay();
      toast(t('editor.movedToNewDraft'), 'info');
      onMoved(id);
    }
  }

  async function takeTheirs() {
    if (
      await confirm({
        title: t('unsaved.title'),
        message: t('conflict.discardMessage'),
        confirmLabel: t('actions.discard'),
        danger: true,
      })
    ) {
      giveWay();
    }
  }

  return entry?.item?.lastError === 'edit_conflict'
    ? {keepBoth, takeTheirs}
    : undefined;
}
