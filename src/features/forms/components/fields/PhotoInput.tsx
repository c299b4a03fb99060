import {useTranslation} from 'react-i18next';
import {Field, Stack} from '@shared/components';
import {MAX_PHOTOS} from '@vereda/domain/records/application';
import {useField, type FieldInputProps} from '../../hooks/useField';
import {usePhoto} from '../../hooks/usePhoto';
import {AttachmentSlot} from './AttachmentSlot';
import {OpenSettingsButton} from './OpenSettingsButton';

export function PhotoInput({form, field}: FieldInputProps) {
  const {t} = useTranslation('forms');
  const {text: id, frame} = useField({form, field});
  const {take, failure} = usePhoto({form, field});
  const error = failure
    ? t(`photo.${failure}`, {limit: MAX_PHOTOS})
    : frame.error;

  return (
    <Stack gap="xs">
      <Field {...frame} error={error}>
        <AttachmentSlot
          form={form}
          field={field}
          kind="photo"
          id={id}
          invalid={Boolean(error)}
          onCapture={take}
        />
      </Field>
      {failure === 'denied' && <OpenSettingsButton />}
    </Stack>
  );
}
