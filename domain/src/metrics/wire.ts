import {z} from 'zod';
import {metricDefinitionSchema} from '../records/metricDefinition';
import {day, id, reportDay} from '../records/values';
import {PERIODS} from '../time/calendar';
import {endpoint} from '../wire/endpoint';

// A sum may have more digits than any one amount.
const exact = z.string().regex(/^-?\d+(\.\d+)?$/);

/** Null for a rate or an average of nothing. A rate is from 0 to 1. */
const value = exact.nullable();

/** A rate's or an average's value is its total over its count. */
const tally = {value, total: exact, count: z.int()};

const selectionSchema = z.object({
  period: z.enum(PERIODS).default('day'),
  /** Any day of the period. Today if absent. */
  day: reportDay.optional(),
  teamId: id.optional(),
  agentId: id.optional(),
});
export type Selection = z.infer<typeof selectionSchema>;

const figuresSchema = z.object({
  definition: metricDefinitionSchema,
  ...tally,
  previous: value,
  /** For the whole period and everyone in scope. */
  target: value,
  series: z.array(z.object({day, value})),
});
export type MetricFigures = z.infer<typeof figuresSchema>;

const days = z.object({from: day, to: day});

const reportSchema = z.object({
  period: z.enum(PERIODS),
  today: day,
  days,
  /** The days behind each `previous`. */
  compared: days,
  metrics: z.array(figuresSchema),
});
export type Report = z.infer<typeof reportSchema>;

export const RANKED = ['agent', 'team'] as const;
export type Ranked = (typeof RANKED)[number];

/** Equal values share a rank, and no value has none. */
const placeSchema = z.object({id, rank: z.int().nullable(), ...tally});
export type Place = z.infer<typeof placeSchema>;

export const getMetrics = endpoint({
  method: 'GET',
  path: '/metrics',
  summary: 'Read every metric for a period, with its target and daily values',
  query: selectionSchema,
  reply: reportSchema,
});

export const getRanking = endpoint({
  method: 'GET',
  path: '/metrics/:id/ranking',
  summary: 'Rank agents or teams by one metric, the best first',
  params: z.object({id}),
  query: selectionSchema.omit({agentId: true}).extend({
    by: z.enum(RANKED).default('agent'),
    limit: z.coerce.number().int().min(1).optional(),
  }),
  reply: z.object({
    definition: metricDefinitionSchema,
    days,
    places: z.array(placeSchema),
  }),
});

export const previewMetric = endpoint({
  method: 'POST',
  path: '/metrics/preview',
  summary: 'Work out an unsaved definition for this month',
  body: metricDefinitionSchema,
  reply: reportSchema,
});
