import {z} from 'zod';
import {id, instant, optional, requiredText, text} from './values';

export const ROLES = ['agent', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id,
  email: text(254),
  name: text(120),
  role: z.enum(ROLES),
  teamId: optional(id),
  active: z.boolean(),
  createdAt: instant,
  /** Has not yet accepted the invitation. */
  invited: optional(z.boolean()),
  /** Inactive for good, with no email and a stock name. */
  erased: optional(z.boolean()),
});
export type User = z.infer<typeof userSchema>;

export const MAX_SUPERVISORS = 50;

export const teamSchema = z.object({
  id,
  name: requiredText(120),
  supervisorIds: z.array(id).max(MAX_SUPERVISORS),
});
export type Team = z.infer<typeof teamSchema>;
