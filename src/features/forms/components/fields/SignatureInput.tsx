import {useState} from 'react';
import {Field} from '@shared/components';
import {useField, type FieldInputProps} from '../../hooks/useField';
import {AttachmentSlot} from './AttachmentSlot';
import {SignatureSheet} from './SignatureSheet';

export function SignatureInput({form, field}: FieldInputProps) {
  const {text: id, frame} = useField({form, field});
  const [signing, setSigning] = useState(false);

  return (
    <Field {...frame}>
      <AttachmentSlot
        form={form}
        field={field}
        kind="signature"
        id={id}
        invalid={Boolean(frame.error)}
        onCapture={() => setSigning(true)}
      />
      {signing && (
        <SignatureSheet
          title={field.label}
          onSave={png => form.attach(field, 'signature', png)}
          onClose={() => setSigning(false)}
        />
      )}
    </Field>
  );
}
