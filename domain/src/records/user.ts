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
});
export type User = z.infer<typeof userSchema>;

export const teamSchema = z.object({
  id,
  name: requiredText(120),
  supervisorIds: z.array(id).max(50),
});
export type Team = z.infer<typeof teamSchema>;
