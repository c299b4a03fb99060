import {z} from 'zod';
import {locationPingSchema, shiftSchema} from '../records/shift';
import {instant, optional} from '../records/values';
import {endpoint} from '../wire/endpoint';

const MAX_PINGS_AT_ONCE = 2000;

export const sendPings = endpoint({
  method: 'POST',
  path: '/pings',
  summary: 'Record where the agent was during their shifts',
  body: z.object({
    pings: z.array(locationPingSchema).max(MAX_PINGS_AT_ONCE),
    /** The pings' shifts that may not have synced yet. */
    shifts: optional(z.array(shiftSchema).max(500)),
    sentAt: optional(instant),
  }),
  reply: z.object({
    /** New pings. One that is sent again is not counted. */
    stored: z.int(),
    discarded: z.int(),
    /** Why, when any were discarded. */
    message: z.string().optional(),
  }),
});
