import swagger, {type SwaggerTransform} from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {webhookEventSchema} from '@vereda/domain/integrations/events';
import {OPENAPI_PATH} from '@vereda/domain/integrations/readApi';
import {ENTITIES} from '@vereda/domain/sync/entities';
import {errorReplySchema} from '@vereda/domain/wire/errors';
import {syncItemSchema} from '@vereda/domain/wire/sync';
import type {Access} from './Api';

const BYTES = {type: 'string', format: 'binary'};

function toJsonSchema(schema: z.ZodType): object {
  return {...z.toJSONSchema(schema, {io: 'input'}), $schema: undefined};
}

const json = (name: string) => ({
  'application/json': {schema: {$ref: `#/components/schemas/${name}`}},
});

function securityOf(access: Access = 'public'): Record<string, string[]>[] {
  if (access === 'public') {
    return [];
  }
  return access === 'apiKey'
    ? [{apiKey: []}]
    : access.map(role => ({token: [role]}));
}

const describeRoute: SwaggerTransform = operation => {
  const {schema, url} = jsonSchemaTransform(operation);
  const access = operation.route.config?.access;
  return {
    url,
    schema: {
      ...schema,
      tags: [access === 'apiKey' ? 'read API' : (url.split('/')[1] ?? '')],
      security: securityOf(access),
      ...(schema.consumes && {body: BYTES}),
      response: {
        ...(schema.produces ? {200: BYTES} : Object(schema.response)),
        default: {description: 'A refusal', content: json('error')},
      },
    },
  };
};

/** Describes every route that is added after it, from the schemas that check them. */
export async function serveOpenApi(fastify: FastifyInstance) {
  const records = Object.entries(ENTITIES).map(([name, {schema}]) => [
    name,
    toJsonSchema(schema),
  ]);
  const bearer = (description: string) =>
    ({type: 'http', scheme: 'bearer', description}) as const;

  await fastify.register(swagger, {
    exposeHeadRoutes: true,
    transform: describeRoute,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Vereda',
        version: '1',
        description:
          'Each of the `items` sent to /sync is a `syncItem`. Its `data`, like a change’s, is the schema that its `entity` names.',
      },
      components: {
        securitySchemes: {
          token: bearer('From POST /auth/login. Each route lists its roles.'),
          apiKey: bearer('Made by an administrator. It opens only /v1.'),
        },
        schemas: {
          error: toJsonSchema(errorReplySchema),
          syncItem: toJsonSchema(syncItemSchema),
          webhookEvent: toJsonSchema(webhookEventSchema),
          ...Object.fromEntries(records),
        },
      },
      webhooks: {
        outcome: {
          post: {
            summary: 'A decision or a visit’s end, signed as Standard Webhooks',
            requestBody: {content: json('webhookEvent')},
            responses: {'2XX': {description: 'Anything else is tried again'}},
          },
        },
      },
    },
  });

  fastify.get(OPENAPI_PATH, {
    config: {access: 'public'},
    schema: {
      summary: 'Read this description',
      response: {200: z.looseObject({})},
    },
    handler: async () => fastify.swagger(),
  });
}
