import {z} from 'zod';
import {id, instant, optional, text} from '../records/values';
import {ENTITY_NAMES} from '../sync/entities';
import {endpoint} from './endpoint';
import {errorCode} from './errors';

export const MAX_SYNC_ITEMS = 500;
export const MAX_BODY_BYTES = 8 * 1024 * 1024;
export const MAX_PAGE_SIZE = 2500;

/** Asks for a smaller page, so that it can cross a slow link in time. */
export const pageLimit = optional(
  z.coerce.number().int().min(1).max(MAX_PAGE_SIZE),
);

const cursor = text(8000);
const op = z.enum(['upsert', 'delete']);

export const syncItemSchema = z.object({
  id,
  entity: z.enum(ENTITY_NAMES),
  entityId: id,
  op,
  data: z.unknown().optional(),
});
export type SyncItem = z.infer<typeof syncItemSchema>;

const syncResultSchema = z.object({
  id: z.string(),
  status: z.int(),
  code: errorCode.optional(),
  message: z.string().optional(),
  data: z.unknown().optional(),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

const changeSchema = z.object({
  // Any text, so that a phone can pass over an entity that is newer than it is.
  entity: z.string(),
  entityId: z.string(),
  op,
  data: z.unknown().optional(),
  /** On a delete: the person was erased, so unsent work about them goes too. */
  erased: z.boolean().optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const pageSchema = z.object({
  changes: z.array(changeSchema),
  cursor,
  more: z.boolean(),
  serverTime: instant,
  /**
   * Why the cursor that was sent no longer fits: the user's team or role changed,
   * or the database was restored. This page then starts a fresh download.
   */
  reset: z.enum(['scope', 'restored']).optional(),
});
export type Page = z.infer<typeof pageSchema>;

export const pullChanges = endpoint({
  method: 'GET',
  path: '/changes',
  summary: 'Read what changed since a cursor',
  query: z.object({since: optional(cursor), limit: pageLimit}),
  reply: pageSchema,
});

export const pushItems = endpoint({
  method: 'POST',
  path: '/sync',
  summary: 'Send queued work and, given a cursor, read what changed',
  body: z.object({
    // Each item is checked by itself, so that a bad one cannot fail its batch.
    items: z.array(z.unknown()).max(MAX_SYNC_ITEMS),
    sentAt: optional(instant),
    since: optional(cursor),
    limit: pageLimit,
  }),
  maxBodyBytes: MAX_BODY_BYTES,
  reply: pageSchema.partial().extend({results: z.array(syncResultSchema)}),
});
