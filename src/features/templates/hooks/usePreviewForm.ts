import {useState} from 'react';
import {useInstitution} from '@core/hooks';
import {useFormStore, type AttachmentsPort} from '@features/forms';
import {useToday} from '@features/visits';
import type {FormContent} from '@vereda/domain/forms/fields';

function unsavedAttachments(): AttachmentsPort {
  const files: Uint8Array[] = [];
  return {
    save: async (_, bytes) => String(files.push(bytes)),
    load: async id => files[Number(id) - 1],
  };
}

/** A form to try out. Nothing that is entered in it is stored or sent. */
export function usePreviewForm(template: FormContent) {
  const institution = useInstitution();
  const today = useToday();
  const [attachments] = useState(unsavedAttachments);
  return useFormStore({template, institution, today, attachments});
}

export type PreviewForm = ReturnType<typeof usePreviewForm>;
