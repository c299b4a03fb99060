import {z} from 'zod';
import {id, instant, optional, text} from './values';

export const deletionRequestSchema = z.object({
  id,
  /** Who asked. */
  userId: id,
  subjectType: z.enum(['user', 'applicant']),
  subjectId: id,
  status: z.enum(['open', 'done', 'rejected']),
  createdAt: instant,
  rejectionReason: optional(text(500)),
  updatedAt: optional(instant),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
