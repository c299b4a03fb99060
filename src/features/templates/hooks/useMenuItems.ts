import {useTranslation} from 'react-i18next';
import {useConfirm} from '@shared/components';
import {comparisonsOf} from '@vereda/domain/conditions/comparisons';
import {compileForm} from '@vereda/domain/forms/compile';
import type {FormContent} from '@vereda/domain/forms/fields';
import type {Field} from '@vereda/domain/records/formTemplate';
import type {Editor} from '../services/editor';
import type {Edit} from '../services/edits';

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

/** The items that a field's menu and a section's share. */
export function useMenuItems(editor: Editor, name: string) {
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
