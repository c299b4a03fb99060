import {z} from 'zod';
import {appointmentSchema} from '../records/appointment';
import {id, instant, optional, pointSchema} from '../records/values';
import {endpoint} from '../wire/endpoint';

export const MAX_ROUTE_STOPS = 25;

const routeStopSchema = appointmentSchema
  .pick({id: true, lat: true, lng: true, start: true, durationMin: true})
  .extend({
    status: appointmentSchema.shape.status.extract(['scheduled', 'confirmed']),
  });
export type RouteStop = z.infer<typeof routeStopSchema>;

const routeRequestSchema = z.object({
  /** Without it, the route begins at its first stop. */
  origin: optional(pointSchema),
  departAt: instant,
  stops: z
    .array(routeStopSchema)
    .max(MAX_ROUTE_STOPS, `A route has at most ${MAX_ROUTE_STOPS} stops`)
    .refine(
      stops => new Set(stops.map(stop => stop.id)).size === stops.length,
      'A stop is listed twice',
    ),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

const timedStopSchema = z.object({
  id,
  /** When the visit begins, after any waiting. */
  eta: z.iso.datetime(),
  waitMin: z.int().min(0),
  /** How long after its window closes the visit begins. */
  lateMin: z.int().min(0),
  /** In a straight line from the stop before, or from the origin. */
  distanceM: z.int().min(0),
});

const routeSchema = z.object({
  stops: z.array(timedStopSchema),
  totalDistanceM: z.int().min(0),
});
export type Route = z.infer<typeof routeSchema>;

export const optimizeRoute = endpoint({
  method: 'POST',
  path: '/route/optimize',
  summary: 'Order a day’s visits by least lateness, then least distance',
  body: routeRequestSchema,
  reply: routeSchema.extend({
    /** The straight-line speed behind the ETAs, learned from the agent’s trails. */
    speedKmh: z.number(),
  }),
});
