import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {MAX_ATTACHMENT_BYTES} from '@vereda/domain/records/application';
import {id} from '@vereda/domain/records/values';
import {
  ATTACHMENTS_PATH,
  PIECE_HEADERS,
  pieceReplySchema,
} from '@vereda/domain/wire/attachments';
import {Refusal} from '@vereda/domain/wire/errors';
import {viewerOf} from '../platform/http/Api';
import type {Subject} from '../platform/subject';
import {IMAGE_TYPES, imageTypeOf} from './files';
import {receivePiece} from './receivePiece';
import {viewAttachment} from './viewAttachment';

const PIECE_TYPES = ['application/octet-stream', ...IMAGE_TYPES];

const byteCount = z.coerce.number().int().min(0);

const headersSchema = z.looseObject({
  [PIECE_HEADERS.id]: id,
  [PIECE_HEADERS.applicationId]: id,
  [PIECE_HEADERS.offset]: byteCount,
  [PIECE_HEADERS.size]: byteCount,
  [PIECE_HEADERS.sha256]: z.hash('sha256').toLowerCase(),
});

export const attachments: Subject = {
  routes(api, {write}) {
    const fastify = api.fastify.withTypeProvider<ZodTypeProvider>();
    fastify.addContentTypeParser(
      PIECE_TYPES,
      {parseAs: 'buffer'},
      (_request, bytes, done) => done(null, bytes),
    );

    fastify.post(ATTACHMENTS_PATH, {
      config: {access: ['agent']},
      bodyLimit: MAX_ATTACHMENT_BYTES,
      schema: {
        summary: 'Send a piece of a photo or signature, as raw bytes',
        consumes: PIECE_TYPES,
        headers: headersSchema,
        response: {200: pieceReplySchema},
      },
      async handler(request) {
        const {headers, body} = request;
        const received = await write(tx =>
          receivePiece(tx, viewerOf(request), {
            id: headers[PIECE_HEADERS.id],
            applicationId: headers[PIECE_HEADERS.applicationId],
            offset: headers[PIECE_HEADERS.offset],
            size: headers[PIECE_HEADERS.size],
            sha256: headers[PIECE_HEADERS.sha256],
            bytes: Buffer.isBuffer(body) ? body : Buffer.alloc(0),
          }),
        );
        if (received instanceof Refusal) {
          throw received;
        }
        return {received};
      },
    });

    fastify.get(`${ATTACHMENTS_PATH}/:id`, {
      config: {access: ['agent', 'supervisor']},
      schema: {
        summary: 'Read a photo or signature',
        params: z.object({id}),
        produces: IMAGE_TYPES,
      },
      async handler(request, reply) {
        const file = await write(tx =>
          viewAttachment(tx, viewerOf(request), request.params.id),
        );
        return reply.header('content-type', imageTypeOf(file)).send(file);
      },
    });
  },
};
