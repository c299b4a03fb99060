import {z} from 'zod';
import {editStamps} from '../sync/edits';
import {fixSchema, id, instant, optional} from './values';

export const shiftSchema = z.object({
  id,
  agentId: id,
  startedAt: instant,
  endedAt: optional(instant),
  ...editStamps,
});
export type Shift = z.infer<typeof shiftSchema>;

export const locationPingSchema = fixSchema.extend({
  id,
  /** The server takes the agent from the token. */
  agentId: optional(id),
  /** Percent. Phones give -1 when they cannot tell. */
  battery: z
    .preprocess(
      level => (level === -1 ? null : level),
      optional(z.number().min(0).max(100)),
    )
    .optional(),
});
export type LocationPing = z.infer<typeof locationPingSchema>;
