import {useTranslation} from 'react-i18next';
import {MenuSheet} from '@shared/components';
import type {Section} from '@vereda/domain/records/formTemplate';
import {useMenuItems} from '../../hooks/useMenuItems';
import type {Editor} from '../../services/editor';
import {duplicateSection, removeSection} from '../../services/edits';

export function SectionMenu({
  editor,
  section,
}: {
  editor: Editor;
  section: Section;
}) {
  const {t} = useTranslation('templates');
  const items = useMenuItems(editor, section.title);
  const {fields} =
    editor.content.sections.find(({key}) => key === section.key) ?? section;
  const note =
    fields.length > 0
      ? t('menu.withFields', {count: fields.length})
      : undefined;
  return (
    <MenuSheet
      title={section.title}
      onClose={editor.close}
      items={[
        {
          icon: 'pencil',
          label: t('section.rename'),
          onPress: () => editor.open({kind: 'section', section}),
        },
        items.duplicate(title => duplicateSection({...section, fields}, title)),
        items.remove(fields, removeSection(section.key), note),
      ]}
    />
  );
}
