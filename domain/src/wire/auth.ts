import {z} from 'zod';
import {teamSchema, userSchema} from '../records/user';
import {email} from '../records/values';
import {endpoint} from './endpoint';
import {pageLimit, pageSchema} from './sync';

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in, and read the first page of changes',
  body: z.object({
    email,
    password: z.string().min(1).max(200),
    limit: pageLimit,
  }),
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
