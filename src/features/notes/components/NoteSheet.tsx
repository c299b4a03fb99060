import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '@vereda/domain/records/note';
import {useUser, useWorkspace} from '@core/hooks';
import {TextSheet, useToast} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {addNote, type NoteSubject} from '../services/addNote';

interface NoteSheetProps {
  subject: NoteSubject;
  title: string;
  onClose: () => void;
}

export function NoteSheet({subject, title, onClose}: NoteSheetProps) {
  const {t} = useTranslation('notes');
  const workspace = useWorkspace();
  const trySaving = useTrySaving();
  const toast = useToast();
  const isAgent = useUser().role === 'agent';

  const save = (text: string) =>
    trySaving(() => {
      addNote(workspace, subject, text);
      toast(t('saved'));
    });

  return (
    <TextSheet
      title={title}
      label={t('label')}
      help={t(isAgent ? 'seenBySupervisor' : 'seenByAgent')}
      required={t('required')}
      maxLength={MAX_NOTE_LENGTH}
      submitLabel={t('save')}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
