import {useTranslation} from 'react-i18next';
import {Button, Sheet, TextField} from '@shared/components';
import type {Section} from '@vereda/domain/records/formTemplate';
import {useSheetDraft} from '../../hooks/useSheetDraft';
import type {Editor} from '../../services/editor';
import {addSection, renameSection} from '../../services/edits';

export function SectionSheet({
  editor,
  section,
}: {
  editor: Editor;
  section?: Section;
}) {
  const {t} = useTranslation('templates');
  const {draft, change, dirty, showErrors, revealErrors} = useSheetDraft(
    () => ({title: section?.title ?? ''}),
  );
  const title = draft.title.trim();

  function save() {
    revealErrors();
    if (
      title &&
      editor.apply(
        section ? renameSection(section.key, title) : addSection(title),
      )
    ) {
      editor.close();
    }
  }

  return (
    <Sheet
      visible
      title={t(section ? 'section.rename' : 'section.new')}
      dirty={dirty}
      onClose={editor.close}
      footer={<Button label={t('section.save')} onPress={save} />}>
      <TextField
        wraps
        label={t('section.title')}
        help={t('section.help')}
        error={showErrors && !title ? t('section.needsTitle') : undefined}
        maxLength={200}
        value={draft.title}
        onChangeText={text => change({title: text})}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
