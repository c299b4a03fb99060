import {setTimeout as pause} from 'node:timers/promises';
import {
  coreProductSchema,
  type ConnectionSettings,
} from '@vereda/domain/coreBanking/connection';
import type {CoreFailure} from '@vereda/domain/records/application';
import {optional, requiredText, text} from '@vereda/domain/records/values';
import {SECOND_MS} from '@vereda/domain/time/units';
import {z} from 'zod';
import {
  originalIdOf,
  type AdapterPorts,
  type CoreAdapter,
  type CoreApplication,
} from './adapter';
import {
  createTransport,
  isPassingFault,
  parseReply,
  replyError,
  type CoreReply,
  type CoreRequest,
} from './transport';

const MAX_WAITS = 2;
const MAX_WAIT_SECONDS = 5;
const MAX_QUOTED_LENGTH = 300;

const coreRef = requiredText(200);
const reasons = optional(z.array(text(1000)).max(100)).transform(
  given => given ?? [],
);
const decisionSchema = z.discriminatedUnion('status', [
  z.object({status: z.enum(['approved', 'referred']), coreRef, reasons}),
  z.object({
    status: z.literal('declined'),
    coreRef: optional(coreRef),
    reasons,
  }),
]);
// "No account" is spelled out, since any proxy can answer 404.
const statusSchema = z.discriminatedUnion('status', [
  ...decisionSchema.options,
  z.object({status: z.literal('none')}),
]);
const productsSchema = z.object({products: z.array(coreProductSchema)});
const refusalSchema = z.object({
  code: optional(text(100)),
  message: optional(text(10_000)),
});

/** Blanks whatever a core's message repeats of the application. */
function withoutPersonalValues(
  said: string,
  {client, fields}: CoreApplication,
) {
  const values = [
    ...client.fullName.split(/\s+/),
    client.idNumber,
    client.phone,
    client.address,
    ...Object.values(fields).flat(),
  ]
    .filter(value => typeof value === 'string')
    .filter(value => value.length > 2)
    .sort((a, b) => b.length - a.length)
    .map(value => value.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const longNumber = String.raw`\d[\d .,/-]{4,}\d`;
  return said.replace(new RegExp([...values, longNumber].join('|'), 'gi'), '…');
}

function failureOf(reply: CoreReply, code?: string): CoreFailure {
  if (code === 'original_has_account') {
    return code;
  }
  if (isPassingFault(reply)) {
    return 'core_unavailable';
  }
  return [400, 422].includes(reply.status)
    ? 'core_rejected'
    : 'core_misconfigured';
}

function refusalError(reply: CoreReply, about?: CoreApplication) {
  const {code, message} = refusalSchema.safeParse(reply.json).data ?? {};
  // Without the application there is no telling what in a message is personal.
  const quoted = about && message && withoutPersonalValues(message, about);
  const said = [code, quoted].filter(Boolean).join(': ');
  return replyError(
    failureOf(reply, code),
    reply,
    said.slice(0, MAX_QUOTED_LENGTH),
  );
}

function askedWaitSeconds({status, headers}: CoreReply) {
  const seconds = headers.get('retry-after') ?? '';
  return [409, 429, 503].includes(status) && /^\d+$/.test(seconds)
    ? Number(seconds)
    : Infinity;
}

/** Speaks the JSON contract in docs/core-banking.md. */
export function createHttpAdapter(
  settings: ConnectionSettings,
  secret: string,
  {fetch}: AdapterPorts,
): CoreAdapter {
  const send = createTransport(fetch, settings, {
    authorization: `Bearer ${secret}`,
  });

  async function call(request: CoreRequest, about?: CoreApplication) {
    for (let waits = 0; ; waits++) {
      const reply = await send(request);
      if (reply.ok) {
        return reply;
      }
      const seconds = askedWaitSeconds(reply);
      if (waits === MAX_WAITS || seconds > MAX_WAIT_SECONDS) {
        throw refusalError(reply, about);
      }
      await pause(seconds * SECOND_MS);
    }
  }

  async function sendDocuments(application: CoreApplication) {
    for (const document of application.documents) {
      const {bytes, contentType} = await document.read();
      await call(
        {
          method: 'PUT',
          path: `/applications/${application.id}/documents/${document.id}`,
          headers: {'content-type': contentType},
          bytes,
        },
        application,
      );
    }
  }

  return {
    async submit(application, reached) {
      const originalId = originalIdOf(application);
      const documents = application.documents.map(({id, kind, label}) => ({
        id,
        kind,
        label,
      }));
      const reply = await call(
        {
          method: 'POST',
          path: '/applications',
          headers: {'idempotency-key': application.id},
          json: {...application, replaces: undefined, originalId, documents},
        },
        application,
      );
      const decision = parseReply(decisionSchema, reply);
      if (decision.coreRef) {
        reached?.('clientReady');
        reached?.('accountCreated');
        await sendDocuments(application);
        reached?.('documentsSent');
      }
      return decision;
    },

    async status(application) {
      const reply = await call({
        method: 'GET',
        path: `/applications/${application.id}`,
        query: {originalId: originalIdOf(application)},
      });
      const found = parseReply(statusSchema, reply);
      return found.status === 'none' ? null : found;
    },

    async products() {
      const reply = await call({method: 'GET', path: '/products'});
      return parseReply(productsSchema, reply).products;
    },
  };
}
