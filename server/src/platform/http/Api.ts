import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Role} from '@vereda/domain/records/user';
import type {Endpoint, InputOf, ReplyOf} from '@vereda/domain/wire/endpoint';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Viewer} from '../viewer';

/** Who may call a route. A route that states nothing stops the server from starting. */
export type Access = readonly Role[] | 'apiKey' | 'public';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Who the token belongs to, or why it is no good. Null on a route that takes none. */
    caller: Viewer | Refusal | null;
    /** Null unless the route takes an API key, and was sent an active one. */
    apiKeyId: string | null;
  }
}

export function viewerOf({caller}: FastifyRequest): Viewer {
  if (!caller || caller instanceof Refusal) {
    throw caller ?? new Refusal('unauthenticated');
  }
  return caller;
}

export const bearerOf = ({headers}: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

type Handler<E extends Endpoint, Extra> = (
  input: InputOf<E> & Extra,
) => Promise<ReplyOf<E>>;

/** Registers the endpoints that the domain declares. */
export class Api {
  /** For routes that take or give something other than JSON. */
  constructor(readonly fastify: FastifyInstance) {}

  route<E extends Endpoint>(
    endpoint: E,
    roles: readonly Role[],
    handle: Handler<E, {viewer: Viewer}>,
  ) {
    this.add(endpoint, roles, input =>
      handle({...input, viewer: viewerOf(input.request)}),
    );
  }

  publicRoute<E extends Endpoint>(
    endpoint: E,
    handle: Handler<E, {request: FastifyRequest}>,
  ) {
    this.add(endpoint, 'public', handle);
  }

  keyRoute<E extends Endpoint & {method: 'GET'}>(
    endpoint: E,
    handle: Handler<E, unknown>,
  ) {
    this.add(endpoint, 'apiKey', handle);
  }

  private add<E extends Endpoint>(
    endpoint: E,
    access: Access,
    handle: Handler<E, {request: FastifyRequest}>,
  ) {
    this.fastify.route({
      method: endpoint.method,
      url: endpoint.path,
      config: {access},
      bodyLimit: endpoint.maxBodyBytes,
      schema: {
        summary: endpoint.summary,
        ...(endpoint.params && {params: endpoint.params}),
        ...(endpoint.query && {querystring: endpoint.query}),
        ...(endpoint.body && {body: endpoint.body}),
        response: {200: endpoint.reply},
      },
      handler(request) {
        const {params, query, body} = request;
        return handle({...({params, query, body} as InputOf<E>), request});
      },
    });
  }
}
