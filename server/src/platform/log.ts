import type {FastifyBaseLogger, FastifyRequest} from 'fastify';
import pino, {type DestinationStream} from 'pino';

export type Log = FastifyBaseLogger;

/** An error without its message, where libraries quote the values that they met. */
export function describeError(error: unknown) {
  const {
    name,
    code,
    message = '',
    stack = '',
  } = Object(error) as Partial<NodeJS.ErrnoException>;
  return {
    type: name,
    code,
    stack: stack
      .replace(message, '')
      .split('\n')
      .slice(1)
      .map(frame => frame.trim()),
  };
}

export const createLog = (
  level: string,
  destination?: DestinationStream,
): Log =>
  pino(
    {
      level,
      serializers: {
        err: describeError,
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
      },
    },
    destination,
  );
