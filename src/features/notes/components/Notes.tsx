import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useEntry, useNow} from '@core/hooks';
import {AppText, Button, Card} from '@shared/components';
import {useNotes} from '../hooks/useNotes';
import type {NoteSubject} from '../services/addNote';
import {NoteRow} from './NoteRow';
import {NoteSheet} from './NoteSheet';

export function Notes(subject: NoteSubject) {
  const {t} = useTranslation('notes');
  const notes = useNotes(subject.subjectId);
  const entry = useEntry(subject.subjectType, subject.subjectId);
  const now = useNow(MINUTE_MS);
  const [isWriting, setIsWriting] = useState(false);
  // A note on a record that the server will never hold could never be sent.
  const isStranded = entry?.item?.isRefused && !entry.theirs;
  const canAdd = Boolean(entry?.record) && !isStranded;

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
          onPress={() => setIsWriting(true)}
        />
      )}
      {isWriting && (
        <NoteSheet
          subject={subject}
          title={t('add')}
          onClose={() => setIsWriting(false)}
        />
      )}
    </Card>
  );
}
