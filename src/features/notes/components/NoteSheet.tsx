import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '@vereda/domain/records/note';
import {useUser, useWorkspace} from '@core/hooks';
import {Button, Sheet, TextField, useToast} from '@shared/components';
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
  const [typed, setTyped] = useState('');
  const [wasTried, setWasTried] = useState(false);
  // The button can be pressed again while the sheet slides out.
  const isSaved = useRef(false);
  const text = typed.trim();

  function save() {
    setWasTried(true);
    if (
      text &&
      !isSaved.current &&
      trySaving(() => addNote(workspace, subject, text))
    ) {
      isSaved.current = true;
      toast(t('saved'));
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={title}
      dirty={Boolean(text)}
      onClose={onClose}
      footer={<Button label={t('save')} onPress={save} />}>
      <TextField
        autoFocus
        multiline
        label={t('label')}
        help={t(isAgent ? 'seenBySupervisor' : 'seenByAgent')}
        error={wasTried && !text ? t('required') : undefined}
        maxLength={MAX_NOTE_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
