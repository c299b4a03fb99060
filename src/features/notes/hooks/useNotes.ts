import {useMemo} from 'react';
import {useRecords} from '@core/hooks';

/** Oldest first, as a conversation reads. */
export function useNotes(subjectId: string) {
  const all = useRecords('note');
  return useMemo(
    () =>
      all
        .filter(note => note.subjectId === subjectId)
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [all, subjectId],
  );
}
