import {z} from 'zod';
import {text} from './values';

// Room for a field’s key behind the prefix that a metric filter gives it.
const key = text(80);
const operand = z.preprocess(
  value => (typeof value === 'number' ? String(value) : value),
  text(200),
);

const comparisonSchema = z.union([
  z.strictObject({key, equals: operand}),
  z.strictObject({key, not: operand}),
  z.strictObject({key, greater: operand}),
  z.strictObject({key, less: operand}),
  z.strictObject({key, contains: operand}),
  z.strictObject({key, answered: z.boolean()}),
]);
export type Comparison = z.infer<typeof comparisonSchema>;

const comparisons = z.array(comparisonSchema).max(20);

/** Serves showIf, eligibility rules and metric filters alike. */
export const conditionSchema = z.union(
  [
    comparisonSchema,
    z.strictObject({all: comparisons}),
    z.strictObject({any: comparisons}),
  ],
  'Expected a comparison such as {key, equals}, or a list of them under "all" or "any"',
);
export type Condition = z.infer<typeof conditionSchema>;
