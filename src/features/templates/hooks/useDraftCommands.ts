import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {useErrorText} from '@shared/hooks/useErrorText';
import {useConfirm, useToast} from '@shared/components';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {publishTemplate, removeDraft} from '@vereda/domain/forms/wire';
import {contentOf, nextVersion} from '../services/drafts';
import {isEqual} from '../services/isEqual';

/** Commands that end a draft. Neither acts on a colleague's change that is not on screen. */
export function useDraftCommands(seen: FormTemplate, onDone: () => void) {
  const {t} = useTranslation('templates');
  const {records, sync, api} = useWorkspace();
  const errorText = useErrorText();
  const confirm = useConfirm();
  const toast = useToast();
  const {id, productId} = seen;

  const tell = (why: 'offline' | 'changed') =>
    confirm({
      title: t(`${why}.title`),
      message: t(`${why}.message`),
      confirmLabel: t('actions.close'),
      cancelLabel: null,
    });

  /** The server's draft, if it is the one on screen. */
  async function agreedDraft() {
    await sync.syncNow();
    const {isOnline, problem} = sync.status.getState();
    const failure =
      problem ?? records.entry('formTemplate', id)?.item?.lastError;
    const stored = records.get('formTemplate', id);
    if (!isOnline) {
      await tell('offline');
    } else if (failure) {
      toast(errorText(failure), 'error');
    } else if (
      stored?.status === 'draft' &&
      isEqual(contentOf(stored), contentOf(seen))
    ) {
      return stored;
    } else {
      await tell('changed');
    }
    return undefined;
  }

  function confirmPublishing({version: expected}: FormTemplate) {
    const version = nextVersion(records.all('formTemplate'), productId);
    const isOvertaken = expected > 0 && expected < version;
    return confirm({
      title: t('publish.title', {version}),
      message: isOvertaken
        ? t('publish.overtaken', {version: version - 1})
        : t('publish.message'),
      confirmLabel: t(isOvertaken ? 'publish.anyway' : 'publish.action'),
      danger: isOvertaken,
    });
  }

  async function endWith(command: () => Promise<void>) {
    try {
      await command();
      onDone();
    } catch (error) {
      toast(errorText(error), 'error');
      await sync.run();
    }
  }

  async function publish() {
    const draft = await agreedDraft();
    if (draft && (await confirmPublishing(draft))) {
      await endWith(async () => {
        const published = await api.call(publishTemplate, {
          params: {id},
          body: {revision: draft.revision},
        });
        records.adopt('formTemplate', id, published);
        toast(t('publish.done', {version: published.version}));
      });
    }
  }

  async function remove() {
    const question = {
      title: t('draft.deleteTitle'),
      message: t('draft.deleteMessage'),
      confirmLabel: t('actions.delete'),
      danger: true,
    };
    const draft = (await confirm(question)) && (await agreedDraft());
    if (draft) {
      await endWith(async () => {
        await api.call(removeDraft, {
          params: {id},
          query: {revision: draft.revision},
        });
        records.adopt('formTemplate', id, undefined);
      });
    }
  }

  return {publish, remove};
}
