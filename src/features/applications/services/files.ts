import {entryOf, fieldsOf, type FormLayout} from '@vereda/domain/forms/fields';
import type {Application, Attachment} from '@vereda/domain/records/application';
import type {Workspace} from '@core/session/workspace';

export interface LabelledFile {
  file: Attachment;
  label: string;
}

/** An application's photos and signatures in the form's order, each with its field's label. */
export const labelledFiles = (
  template: FormLayout,
  {answers, attachments}: Application,
): LabelledFile[] =>
  fieldsOf(template).flatMap(({key, label}) => {
    const file = attachments.find(({id}) => id === entryOf(answers, key));
    return file ? [{file, label}] : [];
  });

export async function replaceFile(
  {attachments, sync}: Workspace,
  file: Attachment,
  bytes: Uint8Array,
) {
  await attachments.retake(file, bytes);
  void sync.syncNow();
}
