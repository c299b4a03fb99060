import {z} from 'zod';
import {id, instant, requiredText} from '../records/values';
import {endpoint} from '../wire/endpoint';

export const MAX_KEY_NAME = 80;

const apiKeySchema = z.object({
  id,
  name: requiredText(MAX_KEY_NAME),
  /** The key's last characters, to tell it from the others. */
  ending: z.string(),
  createdBy: id,
  createdAt: instant,
  lastUsedAt: instant.nullable(),
  /** A key is suspended while whoever made it is not an active administrator. */
  status: z.enum(['active', 'suspended', 'revoked']),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const listApiKeys = endpoint({
  method: 'GET',
  path: '/api-keys',
  summary: 'List the read API’s keys',
  reply: z.object({keys: z.array(apiKeySchema)}),
});

export const createApiKey = endpoint({
  method: 'PUT',
  path: '/api-keys/:id',
  summary: 'Make a key, and give it this once. A repeat replaces an unused one',
  params: z.object({id}),
  body: apiKeySchema.pick({name: true}),
  reply: z.object({key: z.string()}),
});

export const revokeApiKey = endpoint({
  method: 'DELETE',
  path: '/api-keys/:id',
  summary: 'Revoke a key for good',
  params: z.object({id}),
  reply: z.object({}),
});
