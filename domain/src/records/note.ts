import {z} from 'zod';
import {id, instant, optional, requiredText, text} from './values';

export const MAX_NOTE_LENGTH = 2000;

export const noteSchema = z.object({
  id,
  subjectType: z.enum(['application', 'appointment']),
  subjectId: id,
  /** Whom the subject is about, so that erasing them reaches the note. */
  applicantId: optional(id),
  text: requiredText(MAX_NOTE_LENGTH),
  authorId: optional(id),
  authorName: optional(text(120)),
  createdAt: instant,
  updatedAt: optional(instant),
});
export type Note = z.infer<typeof noteSchema>;
