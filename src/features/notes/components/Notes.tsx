import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '@vereda/domain/records/note';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow, useUser} from '@core/hooks';
import {AppText, Button, Card, Sheet, TextField} from '@shared/components';
import {useNotes} from '../hooks/useNotes';
import type {NoteSubject} from '../services/addNote';
import {NoteRow} from './NoteRow';

export function Notes(subject: NoteSubject) {
  const {t} = useTranslation('notes');
  const {notes, canAdd, add} = useNotes(subject);
  const now = useNow(MINUTE_MS);
  const audience = t(
    useUser().role === 'agent' ? 'seenBySupervisor' : 'seenByAgent',
  );
  const [typed, setTyped] = useState<string>();
  const [wasTried, setWasTried] = useState(false);
  const text = typed?.trim();

  function close() {
    setTyped(undefined);
    setWasTried(false);
  }

  function save() {
    setWasTried(true);
    if (text && add(text)) {
      close();
    }
  }

  if (!canAdd && notes.length === 0) {
    return null;
  }
  return (
    <Card title={t('title')}>
      {notes.map(note => (
        <NoteRow key={note.id} note={note} now={now} />
      ))}
      {notes.length === 0 && <AppText tone="secondary">{t('empty')}</AppText>}
      {canAdd && (
        <Button
          variant="secondary"
          icon="comment"
          label={t('add')}
          onPress={() => setTyped('')}
        />
      )}
      <Sheet
        visible={typed !== undefined}
        title={t('add')}
        dirty={Boolean(text)}
        onClose={close}
        footer={<Button label={t('save')} onPress={save} />}>
        <TextField
          autoFocus
          multiline
          label={t('label')}
          help={audience}
          error={wasTried && !text ? t('required') : undefined}
          maxLength={MAX_NOTE_LENGTH}
          value={typed ?? ''}
          onChangeText={setTyped}
        />
      </Sheet>
    </Card>
  );
}
