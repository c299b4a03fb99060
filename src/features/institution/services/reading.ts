import type {z} from 'zod';
import {parseNumber} from '@vereda/domain/numbers/parse';
import type {NumberFormat} from '@vereda/domain/records/institution';

/** What was typed, read as a value; or the inputs that are at fault. */
export interface Reading<Value> {
  value?: Value;
  invalid: PropertyKey[];
}

export function readWith<Schema extends z.ZodType>(
  schema: Schema,
  candidate: unknown,
): Reading<z.output<Schema>> {
  const {data, error} = schema.safeParse(candidate);
  const invalid = error?.issues.flatMap(({path}) => path.slice(0, 1));
  return {value: data, invalid: [...new Set(invalid)]};
}

/** NaN, which every schema refuses, for anything but a whole number. */
export const wholeNumber = (typed: string, format: NumberFormat) =>
  Number(parseNumber(typed, format, 0).decimal);
