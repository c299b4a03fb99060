import {OPENAPI_PATH} from '@vereda/domain/integrations/readApi';
import {ENTITY_NAMES} from '@vereda/domain/sync/entities';
import {ERRORS} from '@vereda/domain/wire/errors';
import {startLender} from '../../support/lender';

let lender, api;
beforeAll(async () => {
  lender = await startLender();
  api = await (await lender.nobody.request('GET', OPENAPI_PATH)).json();
});
afterAll(() => lender.stop());

const SECURITY = {public: [], apiKey: [{apiKey: []}]};

it('describes every route, with who may call it, its reply and its refusal', () => {
  expect(lender.server.routes.length).toBeGreaterThan(40);
  for (const {method, url, access} of lender.server.routes) {
    const path = url.replace(/:(\w+)/g, '{$1}');
    const {responses = {}, ...operation} =
      api.paths[path]?.[method.toLowerCase()] ?? {};
    expect({
      path,
      ...operation,
      reply: responses[200]?.content ?? responses[204],
      refusal: responses.default?.content,
    }).toMatchObject({
      path,
      summary: expect.any(String),
      security: SECURITY[access] ?? access.map(role => ({token: [role]})),
      reply: expect.any(Object),
      refusal: {
        'application/json': {schema: {$ref: '#/components/schemas/error'}},
      },
    });
  }
});

it('defines both ways in, every error code, every record and whatever it refers to', () => {
  const {securitySchemes, schemas} = api.components;
  const references = Array.from(
    JSON.stringify(api).matchAll(
      /"\$ref":"(?:#\/components\/schemas\/)?([^"]*)"/g,
    ),
    ([, name]) => name,
  );
  expect(Object.keys(securitySchemes)).toEqual(['token', 'apiKey']);
  expect(schemas.error.properties.code.enum).toEqual(Object.keys(ERRORS));
  expect(Object.keys(schemas)).toEqual(
    expect.arrayContaining([...ENTITY_NAMES, ...references, 'webhookEvent']),
  );
});

it('takes what is required from the schemas that check a request', () => {
  const {post} = api.paths['/auth/login'];
  expect(post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'password',
  ]);
  expect(api.paths['/changes'].get.parameters).toMatchObject([
    {name: 'since', required: false, schema: {type: 'string'}},
    {name: 'limit', required: false, schema: {type: 'integer'}},
  ]);
});
