import type {Note} from '@vereda/domain/records/note';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Workspace} from '@core/session/workspace';

export type NoteSubject = Pick<Note, 'subjectType' | 'subjectId'>;

export function addNote(
  {records, clock, user, newId}: Workspace,
  {subjectType, subjectId}: NoteSubject,
  text: string,
) {
  const subject = records.get(subjectType, subjectId);
  if (!subject) {
    throw new Refusal('not_found');
  }
  return records.save('note', {
    id: newId(),
    subjectType,
    subjectId,
    applicantId: subject.applicantId,
    text,
    authorId: user().id,
    authorName: user().name,
    createdAt: clock.stamp(),
  });
}
