import type {CoreFailure} from '@vereda/domain/records/application';
import {SECOND_MS} from '@vereda/domain/time/units';
import {z} from 'zod';
import {CoreError, type AdapterPorts} from './adapter';

const MAX_REPLY_BYTES = 8 * 1024 * 1024;

export interface CoreRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Kept apart from the path, which errors quote. */
  query?: Record<string, string>;
  headers?: Record<string, string>;
  json?: object;
  bytes?: Uint8Array<ArrayBuffer>;
}

export interface CoreReply {
  /** The method and path, for messages. */
  call: string;
  ok: boolean;
  status: number;
  headers: Headers;
  /** Undefined when the body is not JSON. */
  json: unknown;
}

type Send = (request: CoreRequest) => Promise<CoreReply>;

async function readJson(response: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) {
      return undefined;
    }
    chunks.push(chunk);
  }
  try {
    return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
  } catch {
    return undefined;
  }
}

const networkFault = z.object({cause: z.object({code: z.string()})});

export function createTransport(
  fetch: AdapterPorts['fetch'],
  {baseUrl, timeoutSeconds}: {baseUrl: string; timeoutSeconds: number},
  credentials: Record<string, string>,
): Send {
  return async ({method, path, query, headers, json, bytes}) => {
    const call = `${method} ${path}`;
    const search = query ? `?${new URLSearchParams(query)}` : '';
    const signal = AbortSignal.timeout(timeoutSeconds * SECOND_MS);
    try {
      const response = await fetch(baseUrl + path + search, {
        method,
        headers: {
          accept: 'application/json',
          ...(json && {'content-type': 'application/json'}),
          ...credentials,
          ...headers,
        },
        body: json ? JSON.stringify(json) : bytes,
        // A redirect would carry the applicant's data to an address nobody chose.
        redirect: 'manual',
        signal,
      });
      return {
        call,
        ok: response.ok,
        status: response.status,
        headers: response.headers,
        json: await readJson(response),
      };
    } catch (error) {
      const cause = signal.aborted
        ? `no answer within ${timeoutSeconds} s`
        : (networkFault.safeParse(error).data?.cause.code ?? 'no connection');
      throw new CoreError('core_unavailable', `${call}: ${cause}`);
    }
  };
}

export const replyError = (code: CoreFailure, reply: CoreReply, said = '') =>
  new CoreError(code, `${reply.call}: ${reply.status} ${said}`.trim());

export const isPassingFault = ({status}: CoreReply) =>
  status >= 500 || [408, 409, 425, 429].includes(status);

export function parseReply<Schema extends z.ZodType>(
  schema: Schema,
  reply: CoreReply,
): z.output<Schema> {
  const parsed = schema.safeParse(reply.json);
  if (!parsed.success) {
    const field = parsed.error.issues[0]?.path.join('.');
    throw replyError(
      'core_misconfigured',
      reply,
      field
        ? `with a missing or invalid "${field}"`
        : 'with an unexpected body',
    );
  }
  return parsed.data;
}
