import {entryOf, fieldsOf, type FormLayout} from '@vereda/domain/forms/fields';
import type {Application} from '@vereda/domain/records/application';

/** An application's photos and signatures in the form's order, each with its field's label. */
export const labelledFiles = (
  template: FormLayout,
  {answers, attachments}: Application,
) =>
  fieldsOf(template).flatMap(({key, label}) => {
    const file = attachments.find(({id}) => id === entryOf(answers, key));
    return file ? [{file, label}] : [];
  });
