import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '@shared/components';
import {useField, type FieldInputProps} from '../../hooks/useField';
import {AttachmentImage} from '../AttachmentImage';
import {CaptureActions} from './CaptureActions';
import {CaptureButton} from './CaptureButton';
import {SignatureSheet} from './SignatureSheet';

export function SignatureInput({form, field}: FieldInputProps) {
  const {t} = useTranslation('forms');
  const {text: id, frame} = useField({form, field});
  const [signing, setSigning] = useState(false);
  const sign = () => setSigning(true);

  return (
    <Field {...frame}>
      {id ? (
        <>
          <AttachmentImage
            id={id}
            kind="signature"
            label={field.label}
            load={form.loadAttachment}
          />
          <CaptureActions
            form={form}
            field={field}
            again={{icon: 'pencil', label: t('signature.again'), onPress: sign}}
          />
        </>
      ) : (
        <CaptureButton
          icon="pencil"
          label={t('signature.sign')}
          fieldLabel={field.label}
          invalid={Boolean(frame.error)}
          onPress={sign}
        />
      )}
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
