import {z} from 'zod';
import {CORE_FAILURES} from '../records/application';
import {id, instant, optional} from '../records/values';
import {endpoint} from '../wire/endpoint';
import {
  connectionInputSchema,
  connectionSchema,
  coreProductSchema,
} from './connection';

const params = z.object({id});

const problem = {
  code: z.enum(CORE_FAILURES),
  /** What the core said, or what went wrong on the way to it. */
  detail: z.string(),
};

export const listConnections = endpoint({
  method: 'GET',
  path: '/core/connections',
  summary: 'List the core banking connections, without their secrets',
  reply: z.object({connections: z.array(connectionSchema)}),
});

export const saveConnection = endpoint({
  method: 'PUT',
  path: '/core/connections/:id',
  summary: 'Create or change a core banking connection',
  params,
  body: connectionInputSchema,
  reply: connectionSchema,
});

export const removeConnection = endpoint({
  method: 'DELETE',
  path: '/core/connections/:id',
  summary: 'Remove a connection that nothing depends on',
  params,
  reply: z.object({}),
});

export const testConnection = endpoint({
  method: 'POST',
  path: '/core/connections/:id/test',
  summary: 'Try settings, saved or not, by asking the core for its products',
  params,
  body: connectionInputSchema,
  reply: z.discriminatedUnion('ok', [
    z.object({ok: z.literal(true), products: z.array(coreProductSchema)}),
    z.object({ok: z.literal(false), ...problem}),
  ]),
});

const failureSchema = z.object({
  applicationId: id,
  productId: id,
  agentId: id,
  at: instant,
  ...problem,
});
export type FailedApplication = z.infer<typeof failureSchema>;

export const listFailures = endpoint({
  method: 'GET',
  path: '/core/failures',
  summary: 'Count the applications in error, and list the latest',
  reply: z.object({
    total: z.int(),
    failures: z.array(failureSchema),
    /** Referred applications whose last check with the core failed. */
    stalled: optional(z.object({count: z.int(), detail: z.string()})),
  }),
});

export const retryFailures = endpoint({
  method: 'POST',
  path: '/core/failures/retry',
  summary: 'Send every application in error to the core again',
  reply: z.object({retried: z.int()}),
});
