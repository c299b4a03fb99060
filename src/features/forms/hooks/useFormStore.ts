import {useLayoutEffect, useRef, useState} from 'react';
import type {FormSetup} from '../services/formStatus';
import {
  createFormStore,
  type FormDraft,
  type FormHost,
} from '../services/formStore';

interface FormOptions extends FormSetup, FormHost {
  /** Read once, when the form opens. */
  initial?: Partial<FormDraft>;
}

/** One form's state. The component that holds it does not render on a keystroke. */
export function useFormStore({
  template,
  institution,
  today,
  initial = {},
  ...host
}: FormOptions) {
  const latest = useRef(host);
  useLayoutEffect(() => {
    latest.current = host;
  });

  const [form] = useState(() =>
    createFormStore({template, institution, today}, initial, {
      attachments: {
        save: (kind, bytes) => latest.current.attachments.save(kind, bytes),
        load: id => latest.current.attachments.load(id),
      },
      onChange: () => latest.current.onChange?.(),
      onCheckpoint: draft => latest.current.onCheckpoint?.(draft),
    }),
  );
  useLayoutEffect(
    () => form.configure({template, institution, today}),
    [form, template, institution, today],
  );
  return form;
}
