import {useTranslation} from 'react-i18next';
import {FIELD_TYPES, type Section} from '@vereda/domain/records/formTemplate';
import {MenuSheet} from '@shared/components';
import type {Editor} from '../../services/editor';
import {blankField} from '../../services/fieldDraft';
import {FIELD_ICONS} from '../../services/fieldIcons';

export function FieldTypeSheet({
  editor,
  section,
}: {
  editor: Editor;
  section: Section;
}) {
  const {t} = useTranslation('templates');
  return (
    <MenuSheet
      title={t('field.chooseType')}
      onClose={editor.close}
      items={FIELD_TYPES.map(type => ({
        icon: FIELD_ICONS[type],
        label: t(`types.${type}`),
        help: t(`typeHints.${type}`),
        onPress: () =>
          editor.open({kind: 'field', section, field: blankField(type)}),
      }))}
    />
  );
}
