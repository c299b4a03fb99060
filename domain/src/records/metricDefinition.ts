import {z} from 'zod';
import {editStamps} from '../sync/edits';
import {PERIODS} from '../time/calendar';
import {conditionSchema} from './condition';
import {id, optional, requiredText, text} from './values';

export const METRIC_SOURCES = [
  'applications',
  'appointments',
  'pings',
] as const;
export type MetricSource = (typeof METRIC_SOURCES)[number];

export const AGGREGATES = ['count', 'sum', 'avg', 'rate'] as const;
export type Aggregate = (typeof AGGREGATES)[number];

export const DIRECTIONS = ['higher', 'lower', 'neither'] as const;

export const MAX_METRICS = 30;
export const MAX_METRIC_NAME = 80;

const noFilter = z.strictObject({});
const unlessEmpty = (filter: unknown) =>
  noFilter.safeParse(filter).success ? undefined : filter;

export const metricDefinitionSchema = z.object({
  id,
  name: requiredText(MAX_METRIC_NAME),
  source: z.enum(METRIC_SOURCES),
  filter: z.preprocess(unlessEmpty, optional(conditionSchema)).optional(),
  aggregate: z.enum(AGGREGATES),
  /** For a rate: which of the filtered rows count toward it. */
  numerator: optional(conditionSchema),
  field: optional(text(80)),
  /** A rate's is from 0 to 1. A count's or sum's is for one agent. */
  target: optional(z.number()),
  /** How long an agent has to reach a count's or sum's target. A month if absent. */
  targetPer: optional(z.enum(PERIODS)),
  /** Which way is good. Higher if absent. */
  better: optional(z.enum(DIRECTIONS)),
  ...editStamps,
});
export type MetricDefinition = z.infer<typeof metricDefinitionSchema>;
