import {useTranslation} from 'react-i18next';
import {MenuSheet} from '@shared/components';
import type {Field, Section} from '@vereda/domain/records/formTemplate';
import {useMenuItems} from '../../hooks/useMenuItems';
import type {Editor} from '../../services/editor';
import {duplicateField, moveFieldTo, removeField} from '../../services/edits';

export function FieldMenu({
  editor,
  section,
  field,
}: {
  editor: Editor;
  section: Section;
  field: Field;
}) {
  const {t} = useTranslation('templates');
  const items = useMenuItems(editor, field.label);
  const elsewhere = editor.content.sections.filter(
    ({key}) => key !== section.key,
  );
  return (
    <MenuSheet
      title={field.label}
      onClose={editor.close}
      items={[
        items.duplicate(label => duplicateField(field, label)),
        ...elsewhere.map(target => ({
          icon: 'share' as const,
          label: t('menu.moveTo', {name: target.title}),
          onPress: () => editor.apply(moveFieldTo(field.key, target)),
        })),
        items.remove([field], removeField(field.key)),
      ]}
    />
  );
}
