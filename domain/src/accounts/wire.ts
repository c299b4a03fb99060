import {z} from 'zod';
import {teamSchema, userSchema} from '../records/user';
import {email, id, instant, optional, requiredText} from '../records/values';
import {endpoint} from '../wire/endpoint';
import {mailLanguage} from './codes';

const params = z.object({id});

export const userDetailsSchema = z.object({
  name: requiredText(120).overwrite(name => name.replace(/\s+/g, ' ')),
  email,
  role: userSchema.shape.role,
  teamId: id.nullish(),
});
export type UserDetails = z.infer<typeof userDetailsSchema>;

export const inviteUser = endpoint({
  method: 'POST',
  path: '/users',
  summary:
    'Create a user and mail their invitation. If the mail fails, nobody is created',
  body: userDetailsSchema.extend({language: optional(mailLanguage)}),
  reply: userSchema,
});

export const resendInvitation = endpoint({
  method: 'POST',
  path: '/users/:id/invitation',
  summary: 'Mail a new invitation code, which replaces the last',
  params,
  reply: userSchema,
});

export const listExpiredInvitations = endpoint({
  method: 'GET',
  path: '/invitations/expired',
  summary: 'List the invited users whose code no longer works',
  reply: z.object({userIds: z.array(id)}),
});

export const changeUser = endpoint({
  method: 'PATCH',
  path: '/users/:id',
  summary: 'Change, deactivate or reactivate a user',
  params,
  body: userDetailsSchema.extend({active: z.boolean()}).partial(),
  reply: userSchema,
});

export const signOutEverywhere = endpoint({
  method: 'POST',
  path: '/users/:id/sign-out',
  summary:
    'Revoke every token of a user. Their phones lock, and keep unsent work',
  params,
  reply: userSchema,
});

const userActivitySchema = z.object({
  lastSyncAt: optional(instant),
  /** Absent once the code has expired or run out of tries. */
  codeExpiresAt: optional(instant),
  openWork: z.object({visits: z.int(), drafts: z.int(), undecided: z.int()}),
});
export type UserActivity = z.infer<typeof userActivitySchema>;

export const readUserActivity = endpoint({
  method: 'GET',
  path: '/users/:id/activity',
  summary: 'Read a user’s last sync, and count their open work',
  params,
  reply: userActivitySchema,
});

export const saveTeam = endpoint({
  method: 'PUT',
  path: '/teams/:id',
  summary: 'Create a team, or change its name and supervisors',
  params,
  body: teamSchema.omit({id: true}),
  reply: teamSchema,
});

export const removeTeam = endpoint({
  method: 'DELETE',
  path: '/teams/:id',
  summary: 'Remove a team that has no active agent and no open visit',
  params,
  reply: z.object({}),
});
