import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useInstitution} from '@core/hooks';
import {useToday} from '@features/visits';
import {FormPage, useFormStore, type AttachmentsPort} from '@features/forms';
import {EmptyState, useToast} from '@shared/components';
import {fieldsOf, type FormContent} from '@vereda/domain/forms/fields';

// The page around the preview has kept clear of the screen's edges already.
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

function unsavedAttachments(): AttachmentsPort {
  const files: Uint8Array[] = [];
  return {
    save: async (_, bytes) => String(files.push(bytes)),
    load: async id => files[Number(id) - 1],
  };
}

/** The agent's own form. Nothing that is entered in it is kept or sent. */
export function FormPreview({content}: {content: FormContent}) {
  const {t} = useTranslation('templates');
  const toast = useToast();
  const institution = useInstitution();
  const today = useToday();
  const [attachments] = useState(unsavedAttachments);
  const form = useFormStore({
    template: content,
    institution,
    today,
    attachments,
  });

  return fieldsOf(content).length === 0 ? (
    <EmptyState
      icon="mobile"
      title={t('preview.empty')}
      message={t('preview.emptyHint')}
    />
  ) : (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <FormPage form={form} onSubmit={() => toast(t('preview.valid'))} />
    </SafeAreaInsetsContext>
  );
}
