import {useTranslation} from 'react-i18next';
import {useEntry} from '@core/hooks';
import {IconButton} from '@shared/components';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {useDraftCommands} from '../../hooks/useDraftCommands';
import type {Editor} from '../../services/editor';
import {Workbench} from '../Workbench';
import {DraftFooter} from './DraftFooter';

interface DraftEditorProps {
  title: string;
  template: FormTemplate;
  editor: Editor;
  onMoved: (templateId: string) => void;
  onDone: () => void;
}

export function DraftEditor({
  title,
  template,
  editor,
  onMoved,
  onDone,
}: DraftEditorProps) {
  const {t} = useTranslation('templates');
  const {publish, remove} = useDraftCommands(template, onDone);
  const isUnsent = Boolean(useEntry('formTemplate', template.id)?.item);

  return (
    <Workbench
      title={title}
      subtitle={t(isUnsent ? 'draft.savedHere' : 'draft.saved')}
      right={
        <IconButton icon="trash-o" label={t('draft.delete')} onPress={remove} />
      }
      content={template}
      editor={editor}
      footer={
        <DraftFooter
          template={template}
          onMoved={onMoved}
          onPublish={
            editor.problems.length > 0
              ? () => editor.open({kind: 'problems'})
              : publish
          }
        />
      }
    />
  );
}
