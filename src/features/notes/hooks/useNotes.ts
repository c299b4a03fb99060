import {useMemo} from 'react';
import {useEntry, useRecords} from '@core/hooks';
import type {NoteSubject} from '../services/addNote';

/** Oldest first, as a conversation reads. */
export function useNotes({subjectType, subjectId}: NoteSubject) {
  const all = useRecords('note');
  const entry = useEntry(subjectType, subjectId);
  const notes = useMemo(
    () =>
      all
        .filter(
          note =>
            note.subjectType === subjectType && note.subjectId === subjectId,
        )
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [all, subjectType, subjectId],
  );
  // A note on a record that the server will never hold could never be sent.
  const isStranded = entry?.item?.isRefused && !entry.theirs;
  return {
    notes,
    canAdd: Boolean(entry?.record) && !isStranded,
  };
}
