import {useTranslation} from 'react-i18next';
import type {Attachment} from '@vereda/domain/records/application';
import type {FieldInputProps} from '../../hooks/useField';
import {AttachmentImage} from '../AttachmentImage';
import {CaptureActions} from './CaptureActions';
import {CaptureButton} from './CaptureButton';

const LOOKS = {
  photo: {icon: 'camera', first: 'photo.take', again: 'photo.retake'},
  signature: {
    icon: 'pencil',
    first: 'signature.sign',
    again: 'signature.again',
  },
} as const;

interface AttachmentSlotProps extends FieldInputProps {
  kind: Attachment['kind'];
  id: string | undefined;
  invalid: boolean;
  onCapture: () => unknown;
}

export function AttachmentSlot({
  form,
  field,
  kind,
  id,
  invalid,
  onCapture,
}: AttachmentSlotProps) {
  const {t} = useTranslation('forms');
  const {icon, first, again} = LOOKS[kind];
  return id ? (
    <>
      <AttachmentImage
        id={id}
        kind={kind}
        label={field.label}
        load={form.loadAttachment}
      />
      <CaptureActions
        form={form}
        field={field}
        again={{icon, label: t(again), onPress: onCapture}}
      />
    </>
  ) : (
    <CaptureButton
      icon={icon}
      label={t(first)}
      fieldLabel={field.label}
      invalid={invalid}
      onPress={onCapture}
    />
  );
}
