import {z} from 'zod';
import {DECIMAL} from '../numbers/decimal';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine(value => !UNSTORABLE.test(value), 'Holds an invalid character');

export const requiredText = (maxLength: number) =>
  text(maxLength).trim().min(1);

/** A value that may be left out or sent as null. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(value => value ?? undefined, schema.optional()).optional();

/** As `optional`, for a value that then takes a default. */
export const withDefault = <Schema extends z.ZodType>(
  schema: Schema,
  fallback: z.util.NoUndefined<z.output<Schema>>,
) => z.preprocess(value => value ?? fallback, schema).default(fallback);

export const id = z.guid().toLowerCase();

/** An instant, in UTC with milliseconds, so that two compare as text. */
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error:
      'Expected a time with seconds and a zone, such as 2027-01-09T10:00:00-05:00',
  })
  .overwrite(value => new Date(value).toJSON() ?? value)
  .regex(/^(19|2\d)\d\d-/, 'The year must be from 1900 to 2999');

/** A calendar date with no zone: YYYY-MM-DD. */
export const day = z.iso.date();

/** A day that a metric, an export, a trail or the audit log can be asked about. */
export const reportDay = day.regex(/^2/, 'The year must be from 2000 to 2999');

/** An exact number, such as "1250.50". */
export const decimal = z
  .string()
  .regex(DECIMAL, 'Expected a decimal such as "1250.50"');

export const email = z.string().trim().toLowerCase().pipe(z.email().max(254));

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const pointSchema = z.object({lat: latitude, lng: longitude});
export type Point = z.infer<typeof pointSchema>;

/** A position as evidence: when it was taken and how far to trust it. */
export const fixSchema = pointSchema.extend({
  accuracyM: z.number().min(0).max(10_000_000),
  at: instant,
  /** Absent where the phone cannot tell. */
  mocked: optional(z.boolean()),
});
export type Fix = z.infer<typeof fixSchema>;
