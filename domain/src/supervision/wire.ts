import {z} from 'zod';
import {applicationSchema} from '../records/application';
import {id, instant, optional, pointSchema, reportDay} from '../records/values';
import {endpoint} from '../wire/endpoint';
import {insightSchema} from './insights/insight';

const positionSchema = pointSchema.extend({at: instant});
export type Position = z.infer<typeof positionSchema>;

const liveAgentSchema = positionSchema.partial().extend({
  agentId: id,
  accuracyM: optional(z.number()),
  /** Percent, at the time of the position. */
  battery: optional(z.number()),
  lastSyncAt: optional(instant),
});
export type LiveAgent = z.infer<typeof liveAgentSchema>;

export const positionOf = ({lat, lng, at}: Partial<Position> = {}):
  Position | undefined =>
  at && lat !== undefined && lng !== undefined ? {lat, lng, at} : undefined;

export const listLiveAgents = endpoint({
  method: 'GET',
  path: '/agents/live',
  summary:
    'List the supervisor’s active agents, each with their latest plausible position if they have one',
  reply: z.object({agents: z.array(liveAgentSchema)}),
});

const agentTrailSchema = z.object({
  /** Plausible positions in order. Nothing is known between one segment and the next. */
  segments: z.array(z.array(positionSchema)),
  /** Those breaks between segments that fall within one shift. */
  gaps: z.array(z.object({from: positionSchema, to: positionSchema})),
  distanceM: z.int(),
  /** How many pings were marked as mocked. */
  mocked: z.int(),
  /** How often the trail went on from a place that nobody could have reached. */
  jumps: z.int(),
});
export type AgentTrail = z.infer<typeof agentTrailSchema>;

export const getAgentTrail = endpoint({
  method: 'GET',
  path: '/agents/:id/trail',
  summary: 'Read where one of the supervisor’s agents went on a day',
  params: z.object({id}),
  query: z.object({day: reportDay}),
  reply: agentTrailSchema,
});

export const listInsights = endpoint({
  method: 'GET',
  path: '/insights',
  summary: 'List what needs the supervisor’s attention, most urgent first',
  reply: z.object({insights: z.array(insightSchema)}),
});

export const retryFailedApplication = endpoint({
  method: 'POST',
  path: '/applications/:id/retry',
  summary:
    'Send a failed application of the supervisor’s team to the core again',
  params: z.object({id}),
  reply: applicationSchema,
});
