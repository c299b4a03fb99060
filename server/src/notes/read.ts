import type {Note} from '@vereda/domain/records/note';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';
import {sealedText} from './tables';

export async function loadNotes(
  {db, keyring}: Reader,
  ids: string[],
): Promise<Note[]> {
  const rows = await db
    .selectFrom('notes')
    .innerJoin('applicants', 'applicants.id', 'notes.applicantId')
    .innerJoin('users', 'users.id', 'notes.authorId')
    .selectAll('notes')
    .select(['wrappedKey', 'users.name as authorName'])
    .where('notes.id', '=', anyOf(ids))
    .execute();
  return rows.flatMap(({wrappedKey, sealed, ...note}) => {
    const key = wrappedKey && keyring.unwrap(wrappedKey, note.applicantId);
    return key ? {...note, text: sealedText.open(key, note.id, sealed)} : [];
  });
}
