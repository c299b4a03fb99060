import {randomUUID} from 'node:crypto';
import * as wire from '@vereda/domain/coreBanking/wire';
import {startLender} from '../../support/lender';

const {listConnections, removeConnection, saveConnection, testConnection} =
  wire;

let lender, admin, params, settings, secret;

beforeAll(async () => {
  lender = await startLender();
  admin = lender.admin;
  ({secret, ...settings} = lender.core.connection);
  params = {id: (await lender.connectCore()).id};
});
afterAll(() => lender.stop());

const send = (endpoint, changes) =>
  admin.call(endpoint, {params, body: {...settings, ...changes}});

test('the secret is neither sent back nor stored in the clear', async () => {
  const [row] = await lender.server.services.db
    .selectFrom('coreConnections')
    .selectAll()
    .execute();

  expect(await admin.call(listConnections, {})).toEqual({
    connections: [{...settings, ...params}],
  });
  expect(JSON.stringify(row.settings) + row.wrappedSecret).not.toContain(
    secret,
  );
});

test('a change that leaves the secret out keeps it', async () => {
  await send(saveConnection, {baseUrl: ` ${settings.baseUrl.toUpperCase()}/ `});

  expect(await send(testConnection)).toMatchObject({
    ok: true,
    products: expect.arrayContaining([
      expect.objectContaining({code: 'MICRO'}),
    ]),
  });
});

test('a stored secret is never sent to another address', async () => {
  for (const endpoint of [saveConnection, testConnection]) {
    await expect(
      send(endpoint, {baseUrl: `${settings.baseUrl}/other`}),
    ).rejects.toThrow('secret: Needed');
  }
});

test('a failed test says what the core said', async () => {
  expect(await send(testConnection, {secret: 'wrong'})).toEqual({
    ok: false,
    code: 'core_misconfigured',
    detail: 'GET /products: 401 wrong_token',
  });
});

test.each([
  'http://core.example',
  'https://user:word@core.example',
  'https://core.example/?key=1',
  'https://core.example:99999',
  'core.example',
])('the address %s is refused', async baseUrl => {
  await expect(send(saveConnection, {baseUrl, secret})).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('only an administrator reaches connections and failures', async () => {
  for (const endpoint of Object.values(wire)) {
    for (const user of [lender.agent, lender.supervisor]) {
      await expect(
        user.call(endpoint, {params, body: endpoint.body && settings}),
      ).rejects.toMatchObject({code: 'forbidden'});
    }
  }
});

test('a connection that a product names cannot be removed', async () => {
  const named = {id: randomUUID()};
  await admin.call(saveConnection, {
    params: named,
    body: {...settings, secret},
  });
  const {productId} = await lender.publishForm({
    product: {connectionId: named.id},
  });

  await expect(
    admin.call(removeConnection, {params: named}),
  ).rejects.toMatchObject({code: 'in_use'});

  await admin.save('product', {
    ...(await admin.find('product', productId)),
    connectionId: undefined,
  });
  await admin.call(removeConnection, {params: named});
});

test('a connection is kept until every application sent through it is decided', async () => {
  lender.core.failAt(1, 'lostReply');
  const template = await lender.publishForm();
  const application = await lender.submit(template);
  await lender.untilStatus(application, 'error');

  await expect(admin.call(removeConnection, {params})).rejects.toMatchObject({
    code: 'in_use',
  });

  // The copy stays in error for good, since its original is finished instead.
  await lender.submit(template, {replaces: application.id});
  await lender.untilStatus(application, 'approved');
  await admin.call(removeConnection, {params});
  expect(await admin.call(listConnections, {})).toEqual({connections: []});
});
