import {z} from 'zod';
import type {Call, Reply} from '../faultyServer';

/** Matches "METHOD /path", and is handed the pattern's groups. */
export type Route = [
  pattern: RegExp,
  answer: (call: Call, ...groups: string[]) => Reply | Promise<Reply>,
];

export const ok = (body: unknown): Reply => ({status: 200, body});

export const dateParts = (day?: string) => day?.split('-').map(Number);

export const formats = {
  dateFormat: z.literal('yyyy-MM-dd'),
  locale: z.literal('en'),
};

const TOP_CODES = {
  400: 'validation.msg.validation.errors.exist',
  403: 'validation.msg.domain.rule.violation',
  404: 'error.msg.resource.not.found',
};

class Refused extends Error {
  constructor(readonly reply: Reply) {
    super('Refused');
  }
}

export function refuse(
  status: keyof typeof TOP_CODES,
  ...codes: string[]
): never {
  // A database duplicate has its own code at the top, and no entries.
  const duplicate = codes.find(code => code.includes('.duplicate.'));
  const errors = codes.map(code => ({userMessageGlobalisationCode: code}));
  throw new Refused({
    status,
    body: {
      httpStatusCode: String(status),
      userMessageGlobalisationCode: duplicate ?? TOP_CODES[status],
      errors: duplicate ? undefined : errors,
    },
  });
}

export function replyTo(error: unknown): Reply {
  return error instanceof Refused
    ? error.reply
    : {status: 500, body: {Exception: String(error)}};
}

export function readBody<Schema extends z.ZodType>(
  resource: string,
  schema: Schema,
  {body}: Call,
): z.output<Schema> {
  const parsed = schema.safeParse(JSON.parse(body.toString()));
  if (parsed.success) {
    return parsed.data;
  }
  const codes = parsed.error.issues.map(({code, path}) =>
    code === 'unrecognized_keys'
      ? 'error.msg.parameter.unsupported'
      : `validation.msg.${resource}.${path.join('.')}.is.invalid`,
  );
  return refuse(400, ...codes);
}
