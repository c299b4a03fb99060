import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  IconButton,
  Row,
  useConfirm,
  type Action,
} from '@shared/components';
import {sizes} from '@shared/constants/theme';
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
    <Row wrap justify="space-between" style={styles.actions}>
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

const styles = StyleSheet.create({actions: {maxWidth: sizes.thumbnail}});
