import {useTranslation} from 'react-i18next';
import {
  Button,
  IconButton,
  Row,
  useConfirm,
  type Action,
} from '@shared/components';
import type {FieldInputProps} from '../../hooks/useField';

/** Under a photo, signature or location: do it again, or remove it. */
export function CaptureActions({
  form,
  field,
  again,
}: FieldInputProps & {again: Action}) {
  const {t} = useTranslation('forms');
  const confirm = useConfirm();

  async function remove() {
    const question = {
      title: t('removeAnswer', {label: field.label}),
      confirmLabel: t('actions.remove'),
      danger: true,
    };
    if (await confirm(question)) {
      form.choose(field, undefined);
    }
  }

  return (
    <Row justify="space-between">
      <Button
        {...again}
        aria-label={`${again.label}: ${field.label}`}
        variant="secondary"
        compact
      />
      <IconButton
        icon="trash-o"
        label={`${t('actions.remove')}: ${field.label}`}
        onPress={remove}
      />
    </Row>
  );
}
