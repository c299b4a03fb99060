import {z} from 'zod';
import {editStamps} from '../sync/edits';
import {conditionSchema} from './condition';
import {id, optional, requiredText, text} from './values';

export const metricDefinitionSchema = z.object({
  id,
  name: requiredText(80),
  source: z.enum(['applications', 'appointments', 'pings']),
  filter: optional(conditionSchema),
  aggregate: z.enum(['count', 'sum', 'avg', 'rate']),
  /** For a rate: which of the filtered rows count toward it. */
  numerator: optional(conditionSchema),
  field: optional(text(80)),
  target: optional(z.number()),
  ...editStamps,
});
export type MetricDefinition = z.infer<typeof metricDefinitionSchema>;
