import {z} from 'zod';
import {mailedCode, mailLanguage} from './codes';
import {MAX_PASSWORD_LENGTH} from './secrets';
import {teamSchema, userSchema} from '../records/user';
import {email, optional} from '../records/values';
import {endpoint} from '../wire/endpoint';
import {pageLimit, pageSchema} from '../wire/sync';

const password = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in, and read the first page of changes',
  body: z.object({email, password, limit: pageLimit}),
  reply: pageSchema.extend({
    token: z.string(),
    user: userSchema,
    team: teamSchema.nullable(),
  }),
});

export const checkToken = endpoint({
  method: 'GET',
  path: '/auth/session',
  summary: 'Check a token without prolonging it',
  reply: z.object({userId: z.string()}),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'Revoke the token',
  reply: z.object({}),
});

export const requestResetCode = endpoint({
  method: 'POST',
  path: '/auth/reset',
  summary:
    'Mail a reset code. The reply is the same whether or not the email has an account',
  body: z.object({email, language: optional(mailLanguage)}),
  reply: z.object({}),
});

export const redeemCode = endpoint({
  method: 'POST',
  path: '/auth/redeem',
  summary:
    'Set a password with an invitation or reset code, and end every sign-in',
  body: z.object({email, code: mailedCode, password}),
  reply: z.object({}),
});

export const changePassword = endpoint({
  method: 'PUT',
  path: '/auth/password',
  summary: 'Change the password, and end every other sign-in',
  body: z.object({currentPassword: password, password}),
  reply: z.object({}),
});
