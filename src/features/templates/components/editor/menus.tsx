import {useTranslation} from 'react-i18next';
import {MenuSheet, useConfirm} from '@shared/components';
import {comparisonsOf} from '@vereda/domain/conditions/comparisons';
import {compileForm} from '@vereda/domain/forms/compile';
import type {FormContent} from '@vereda/domain/forms/fields';
import type {Field, Section} from '@vereda/domain/records/formTemplate';
import type {Editor} from '../../services/editor';
import {
  duplicateField,
  duplicateSection,
  moveFieldTo,
  removeField,
  removeSection,
  type Edit,
} from '../../services/edits';

const MAX_NAME_LENGTH = 200;

/** How many rules and other fields read these fields. */
function countReaders(content: FormContent, fields: Field[]) {
  const keys = new Set(fields.map(({key}) => key));
  const readLists = [
    ...compileForm(content)
      .fields.filter(({field}) => !keys.has(field.key))
      .map(({dependsOn}) => dependsOn),
    ...content.rules.map(({when}) => comparisonsOf(when).map(({key}) => key)),
  ];
  return readLists.filter(reads => reads.some(key => keys.has(key))).length;
}

function useMenuItems(editor: Editor, name: string) {
  const {t} = useTranslation('templates');
  const confirm = useConfirm();

  async function remove(fields: Field[], edit: Edit, note?: string) {
    const count = countReaders(editor.content, fields);
    const message = [note, count > 0 && t('menu.readers', {count})]
      .filter(Boolean)
      .join(' ');
    if (
      await confirm({
        title: t('menu.removeTitle', {name}),
        message,
        confirmLabel: t('actions.remove'),
        danger: true,
      })
    ) {
      editor.apply(edit);
    }
  }

  return {
    duplicate: (edit: (copyName: string) => Edit) =>
      ({
        icon: 'clone',
        label: t('menu.duplicate'),
        onPress: () =>
          editor.apply(
            edit(t('menu.copyOf', {name}).slice(0, MAX_NAME_LENGTH)),
          ),
      }) as const,
    remove: (...what: Parameters<typeof remove>) =>
      ({
        icon: 'trash-o',
        tone: 'error',
        label: t('actions.remove'),
        onPress: () => remove(...what),
      }) as const,
  };
}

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
