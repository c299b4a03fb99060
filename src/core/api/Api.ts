import type {z} from 'zod';
import {SECOND_MS} from '@vereda/domain/time/units';
import {
  ATTACHMENTS_PATH,
  pieceHeaders,
  pieceReplySchema,
} from '@vereda/domain/wire/attachments';
import {
  pathOf,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@vereda/domain/wire/endpoint';
import {ERRORS, errorReplySchema, Refusal} from '@vereda/domain/wire/errors';
import type {Device} from '../device';
import type {HttpReply, HttpRequest} from '../device/system';
import {Fault} from '../Fault';

export const TIMEOUT_MS = 20 * SECOND_MS;

interface Caller {
  token(): string;
  onRefusal?(refusal: Refusal): void;
}

/** Throws a Refusal only for our own server's well-formed reply, and a Fault for all else. */
export class Api {
  isClosed = false;

  constructor(
    private readonly device: Pick<Device, 'network' | 'clock' | 'ciphers'>,
    private readonly caller?: Caller,
  ) {}

  async call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
  ): Promise<ReplyOf<E>> {
    const {body} = input as {body?: unknown};
    const reply = await this.send(
      endpoint.method,
      pathOf(endpoint, input),
      body === undefined
        ? {}
        : {
            body: JSON.stringify(body),
            headers: {'content-type': 'application/json'},
          },
    );
    return this.read<E['reply']>(reply, endpoint.reply);
  }

  /** Gives how many bytes of the file the server now holds. */
  async sendPiece(
    piece: Parameters<typeof pieceHeaders>[0],
    bytes: Uint8Array,
  ) {
    const reply = await this.send('POST', ATTACHMENTS_PATH, {
      body: bytes,
      headers: {
        ...pieceHeaders(piece),
        'content-type': 'application/octet-stream',
      },
    });
    return this.read(reply, pieceReplySchema).received;
  }

  async fetchAttachment({id, bytes}: {id: string; bytes: number}) {
    const {body} = await this.send('GET', `${ATTACHMENTS_PATH}/${id}`, {});
    if (body.length !== bytes) {
      throw new Fault('bad_reply');
    }
    return body;
  }

  /** Work that is still in flight can then start no further call. */
  close() {
    this.isClosed = true;
  }

  private async send(
    method: string,
    path: string,
    {headers, body}: Partial<HttpRequest>,
  ) {
    const {network, clock} = this.device;
    if (this.isClosed) {
      throw new Fault('unreachable');
    }
    if (!network.serverUrl.startsWith('https://')) {
      throw new Fault('insecure_address');
    }
    const token = this.caller?.token();
    const timeout = new AbortController();
    const stopTimer = clock.after(TIMEOUT_MS, () => timeout.abort());
    const reply = await network
      .send({
        method,
        url: network.serverUrl + path,
        headers: {
          ...headers,
          ...(token && {authorization: `Bearer ${token}`}),
          'cache-control': 'no-store',
        },
        body,
        signal: timeout.signal,
      })
      .catch(() => {
        throw new Fault(timeout.signal.aborted ? 'timeout' : 'unreachable');
      })
      .finally(stopTimer);

    if (reply.redirected) {
      throw new Fault('bad_reply');
    }
    if (reply.status < 300) {
      return reply;
    }
    const {code, message} = this.read(reply, errorReplySchema);
    if (ERRORS[code][0] !== reply.status) {
      throw new Fault('bad_reply');
    }
    const refusal = new Refusal(code, message);
    // A late answer about a token that has been replaced says nothing of the new one.
    if (token === this.caller?.token()) {
      this.caller?.onRefusal?.(refusal);
    }
    throw refusal;
  }

  private read<Schema extends z.ZodType>({body}: HttpReply, schema: Schema) {
    try {
      return schema.parse(JSON.parse(this.device.ciphers.toText(body, 'utf8')));
    } catch {
      throw new Fault('bad_reply');
    }
  }
}
