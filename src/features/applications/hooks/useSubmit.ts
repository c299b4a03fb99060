import {useTranslation} from 'react-i18next';
import {useDevice, useWorkspace} from '@core/hooks';
import {correctDetails, holderOfIdNumber} from '@features/applicants';
import type {FormDraft} from '@features/forms';
import {useConfirm} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {identityChanges} from '../services/identity';
import {presentPlace} from '../services/place';
import type {DraftForm} from './useDraftForm';

export function useSubmit({form, writer}: DraftForm, applicantId: string) {
  const {t} = useTranslation(['applications', 'applicants']);
  const workspace = useWorkspace();
  const device = useDevice();
  const confirm = useConfirm();
  const trySaving = useTrySaving();

  /** Gives whether the applicant's record now says what the form says. */
  async function agreeOnIdentity({answers}: FormDraft) {
    const {records} = workspace;
    const applicant = records.get('applicant', applicantId);
    const {template} = form.store.getState();
    const changes = applicant
      ? identityChanges(template, answers, applicant)
      : [];
    if (!applicant || changes.length === 0) {
      return true;
    }

    const newId = changes.find(({detail}) => detail === 'idNumber');
    const holder =
      newId && holderOfIdNumber(records.all('applicant'), newId.after);
    if (holder) {
      await confirm({
        title: t('applicants:details.taken', {name: holder.fullName}),
        message: t('identity.takenHint'),
        confirmLabel: t('identity.check'),
        cancelLabel: null,
      });
      form.goToField(newId.field.key);
      return false;
    }

    const overwritten = changes.filter(({before}) => before);
    if (overwritten[0]) {
      const lines = overwritten.map(({field, before, after}) =>
        t('identity.change', {label: field.label, before, after}),
      );
      const isFormRight = await confirm({
        title: t('identity.title'),
        message: lines.join('\n\n'),
        confirmLabel: t('identity.correct'),
        cancelLabel: t('identity.check'),
      });
      if (!isFormRight) {
        form.goToField(overwritten[0].field.key);
        return false;
      }
    }
    const details = changes.map(({detail, after}) => [detail, after]);
    return trySaving(() =>
      correctDetails(workspace, applicant, Object.fromEntries(details)),
    );
  }

  return async function submit({attachmentIds}: FormDraft) {
    // Reading a file is how the form learns that it is lost, and asks for it again.
    const reads = attachmentIds
      .filter(id => writer.isOnlyOnPhone(id))
      .map(form.loadAttachment);
    const [place] = await Promise.all([
      presentPlace(device),
      Promise.allSettled(reads),
    ]);
    const draft = form.finish();
    if (draft && (await agreeOnIdentity(draft))) {
      trySaving(() => writer.submit(draft, place));
    }
  };
}
