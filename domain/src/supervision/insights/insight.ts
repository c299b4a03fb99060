import {z} from 'zod';
import {unusualRateSchema} from '../../metrics/unusualRates';
import {day, id, instant, optional} from '../../records/values';

const insight = <Kind extends string, Evidence extends z.ZodRawShape>(
  kind: Kind,
  evidence: Evidence,
) =>
  z.object({
    kind: z.literal(kind),
    /** When the matter began, or for a visit, when it was due. */
    since: instant,
    ...evidence,
  });

/** Never empty. The evidence is about the first. */
const ids = z.array(id).min(1);
const count = z.int().min(0);
const ageing = {agentId: id, applicationId: id, count};

/** Holds ids and figures alone: the phone adds the names from its own records. */
export const insightSchema = z.discriminatedUnion('kind', [
  insight('likelyLate', {
    agentId: id,
    appointmentIds: ids,
    eta: instant,
    distanceM: count,
  }),
  insight('offShift', {
    agentId: id,
    appointmentIds: ids,
    lastSyncAt: optional(instant),
  }),
  insight('silent', {
    agentId: id,
    /** The visits that still wait for the agent today. */
    appointmentIds: z.array(id),
    /** The phone has signal, so it is location that stopped. */
    isSyncing: z.boolean(),
    battery: optional(z.number()),
  }),
  insight('mockedTrail', {agentId: id, day, count}),
  insight('impossibleTrail', {agentId: id, day, count}),
  insight('mockedCheckIn', {agentId: id, appointmentId: id}),
  insight('distantCheckIn', {agentId: id, appointmentId: id, distanceM: count}),
  insight('sharedIdNumber', {
    agentId: id,
    applicationId: id,
    /** Absent when the other agent is in another supervisor's team. */
    otherAgentId: optional(id),
  }),
  // These two cover the whole team, since one fault in the core makes many. They name the oldest.
  insight('ageingErrors', ageing),
  insight('ageingReferrals', ageing),
  insight('rateApart', unusualRateSchema.shape),
]);
export type Insight = z.infer<typeof insightSchema>;

/** First what can still be saved today, then signs of fraud, then what can wait. */
const RANKS: Record<Insight['kind'], number> = {
  likelyLate: 1,
  offShift: 2,
  silent: 3,
  mockedCheckIn: 4,
  mockedTrail: 5,
  impossibleTrail: 6,
  sharedIdNumber: 7,
  ageingErrors: 8,
  distantCheckIn: 9,
  ageingReferrals: 10,
  rateApart: 11,
};

export const mostUrgentFirst = (a: Insight, b: Insight) =>
  RANKS[a.kind] - RANKS[b.kind] || Date.parse(a.since) - Date.parse(b.since);
