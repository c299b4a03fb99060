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
  /** Percent. */
  battery: optional(z.number().min(0).max(100)),
});
export type LocationPing = z.infer<typeof locationPingSchema>;
