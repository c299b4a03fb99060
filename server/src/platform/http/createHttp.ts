import {constants} from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, {type FastifyInstance, type FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {Refusal} from '@vereda/domain/wire/errors';
import {SetupError} from '../settings';
import type {Services} from '../subject';
import type {Viewer} from '../viewer';
import {viewerOf} from './Api';
import {invalidRequest, sendRefusal} from './refusals';

interface Identify {
  user(request: FastifyRequest): Promise<Viewer | Refusal>;
  apiKey(request: FastifyRequest): Promise<string | null>;
}

/** Many clients name JSON as the type of every request, with a body or without. */
function allowEmptyJson(fastify: FastifyInstance) {
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parse(request, body, done),
  );
}

function checkWithSchemas(fastify: FastifyInstance) {
  fastify.setValidatorCompiler<z.ZodType>(({schema}) => input => {
    const {data, error} = schema.safeParse(input);
    return error ? {error: invalidRequest(error)} : {value: data};
  });
  // Parsing a reply drops whatever its schema does not name.
  fastify.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      reply =>
        JSON.stringify(schema.parse(reply)),
  );
}

async function guard(
  fastify: FastifyInstance,
  {settings}: Services,
  identify: Identify,
) {
  fastify.decorateRequest('caller', null);
  fastify.decorateRequest('apiKeyId', null);
  fastify.addHook('onRoute', ({method, url, config}) => {
    if (!config?.access) {
      throw new Error(`${method} ${url} does not say who may call it`);
    }
  });
  fastify.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.protocol !== 'https') {
      throw new Refusal('https_required');
    }
    const {access = 'public'} = request.routeOptions.config;
    if (access === 'apiKey') {
      request.apiKeyId = await identify.apiKey(request);
    } else if (access !== 'public') {
      request.caller = await identify.user(request);
    }
  });
  // Counted by user, so that a branch behind one address is not counted as one.
  await fastify.register(rateLimit, {
    max: ({apiKeyId}) =>
      apiKeyId ? settings.apiKeyRequestsPerMinute : settings.requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: ({apiKeyId, caller, ip}) =>
      apiKeyId ?? (!caller || caller instanceof Refusal ? ip : caller.id),
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  fastify.addHook('preParsing', async request => {
    const {access = 'public'} = request.routeOptions.config;
    if (access === 'apiKey' && !request.apiKeyId) {
      throw new Refusal(
        'unauthenticated',
        'Send an active API key as a bearer token.',
      );
    }
    if (
      typeof access !== 'string' &&
      !access.includes(viewerOf(request).role)
    ) {
      throw new Refusal('forbidden');
    }
  });
}

export async function createHttp(
  services: Services,
  identify: Identify,
): Promise<FastifyInstance> {
  const {tls, trustedProxies} = services.settings;
  if (!tls && !trustedProxies) {
    throw new SetupError(
      'Set TLS_KEY_FILE and TLS_CERT_FILE, or TRUSTED_PROXIES behind a proxy that ends TLS.',
    );
  }
  const fastify = Fastify({
    https: tls ? {...tls, minVersion: 'TLSv1.2'} : null,
    trustProxy: trustedProxies,
    loggerInstance: services.log,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    requestTimeout: MINUTE_MS,
    frameworkErrors: sendRefusal,
  });
  fastify.setErrorHandler(sendRefusal);
  fastify.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  // A connection kept alive after its last reply would hold up a shutdown.
  fastify.addHook('onSend', async (_request, reply) => {
    if (!fastify.server.listening) {
      reply.header('connection', 'close');
    }
  });
  allowEmptyJson(fastify);
  checkWithSchemas(fastify);
  await fastify.register(helmet);
  await guard(fastify, services, identify);
  await fastify.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    zlibOptions: {level: constants.Z_BEST_SPEED},
  });
  return fastify;
}
