import {z} from 'zod';
import {id, instant, optional, text} from './values';

export const MAX_REJECTION_LENGTH = 500;

export const deletionRequestSchema = z.object({
  id,
  /** Who asked. */
  userId: id,
  subjectType: z.enum(['user', 'applicant']),
  subjectId: id,
  status: z.enum(['open', 'done', 'rejected']),
  createdAt: instant,
  /** Only while unsent, so that the request leaves the phone if its applicant is erased first. */
  applicantId: optional(id),
  updatedAt: optional(instant),

  // The server owns these, and the status.
  closedAt: optional(instant),
  closedBy: optional(id),
  rejectionReason: optional(text(MAX_REJECTION_LENGTH)),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export type DeletionSubject = Pick<
  DeletionRequest,
  'subjectType' | 'subjectId'
>;
