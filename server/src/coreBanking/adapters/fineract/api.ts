import type {FineractSettings} from '@vereda/domain/coreBanking/connection';
import {
  STOCK_REASONS,
  type StockReason,
} from '@vereda/domain/coreBanking/reasons';
import {day} from '@vereda/domain/records/values';
import {z} from 'zod';
import type {AdapterPorts, CoreDecision} from '../adapter';
import {
  createTransport,
  isPassingFault,
  parseReply,
  replyError,
  type CoreReply,
} from '../transport';

/** Goes in every body that holds a date or an amount. */
export const FORMATS = {dateFormat: 'yyyy-MM-dd', locale: 'en'};

export const withId = z.object({id: z.int()});

export const joinDateParts = (parts: number[]) =>
  parts.map(part => String(part).padStart(2, '0')).join('-');

export const fineractDay = z.union([
  day,
  z.array(z.int()).length(3).transform(joinDateParts),
]);

const coded = z.object({userMessageGlobalisationCode: z.string()});
const errorSchema = coded.extend({errors: z.array(coded).nullish()});

/** Fineract's messages quote the values that it refused, so only codes are read. */
export function errorCodes(reply: CoreReply): string[] {
  const error = errorSchema.safeParse(reply.json).data;
  const entries = error?.errors?.length ? error.errors : [error];
  return entries.flatMap(entry => entry?.userMessageGlobalisationCode ?? []);
}

export const hasCode = (reply: CoreReply, pattern: RegExp) =>
  errorCodes(reply).some(code => pattern.test(code));

const ABOUT_AN_ANSWER =
  /^validation\.msg\.client\.(\w+name|dateOfBirth|mobileNo|emailAddress)|documentKey|\.principal\./;

export function refusalError(reply: CoreReply) {
  const said = errorCodes(reply).slice(0, 5).join(', ');
  if (isPassingFault(reply)) {
    return replyError('core_unavailable', reply, said);
  }
  return hasCode(reply, ABOUT_AN_ANSWER)
    ? replyError('core_rejected', reply, said)
    : replyError('core_misconfigured', reply, said);
}

/** Ends a submission before it has an account, with a decision and no failure. */
export class EarlyDecision extends Error {
  readonly decision: CoreDecision;

  constructor(status: 'referred' | 'declined', reason: StockReason) {
    super(reason);
    this.decision = {status, reasons: [STOCK_REASONS[reason]]};
  }
}

export function connectToFineract(
  settings: FineractSettings,
  password: string,
  {fetch, clock, journal}: AdapterPorts,
) {
  const login = Buffer.from(`${settings.username}:${password}`);
  const send = createTransport(fetch, settings, {
    authorization: `Basic ${login.toString('base64')}`,
    'fineract-platform-tenantid': settings.tenant,
  });

  function read<Schema extends z.ZodType>(schema: Schema, reply: CoreReply) {
    if (!reply.ok) {
      throw refusalError(reply);
    }
    return parseReply(schema, reply);
  }

  return {
    settings,
    clock,
    journal,
    send,

    async get<Schema extends z.ZodType>(
      schema: Schema,
      path: string,
      query?: Record<string, string>,
    ) {
      return read(schema, await send({method: 'GET', path, query}));
    },

    /** Undefined only on Fineract's own 404, never on a proxy's. */
    async find<Schema extends z.ZodType>(schema: Schema, path: string) {
      const reply = await send({method: 'GET', path});
      return reply.status === 404 && hasCode(reply, /\.id\.invalid$/)
        ? undefined
        : read(schema, reply);
    },
  };
}

export type Fineract = ReturnType<typeof connectToFineract>;
