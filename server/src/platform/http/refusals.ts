import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {Refusal} from '@vereda/domain/wire/errors';

const ISSUES_NAMED = 5;

export const invalidRequest = ({issues}: z.ZodError) =>
  new Refusal(
    'invalid_request',
    issues
      .slice(0, ISSUES_NAMED)
      .map(({path, message}) =>
        path.length > 0 ? `${path.join('.')}: ${message}` : message,
      )
      .join('; '),
  );

function toRefusal(error: FastifyError | Refusal) {
  if (error instanceof Refusal) {
    return error;
  }
  const {statusCode = 500, message} = error;
  if (statusCode === 413) {
    return new Refusal('too_large');
  }
  if (statusCode === 415) {
    return new Refusal('unsupported_type');
  }
  return statusCode < 500
    ? new Refusal('invalid_request', message)
    : new Refusal('internal');
}

export function sendRefusal(
  err: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const {status, code, message} = toRefusal(err);
  if (code === 'internal') {
    request.log.error({err, req: request}, 'request failed');
  }
  reply.code(status).send({code, message});
}
