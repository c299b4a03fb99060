import {randomUUID} from 'node:crypto';
import {listApiKeys, revokeApiKey} from '@vereda/domain/integrations/apiKeys';
import {readProducts} from '@vereda/domain/integrations/readApi';
import {endSignIns} from '@vereda/server/commands/endSignIns';
import {startLender} from '../../support/lender';
import {addKey, auditOf, dumpOf} from './support';

const LIMIT = 5;

let lender;
beforeAll(async () => {
  lender = await startLender({settings: {apiKeyRequestsPerMinute: LIMIT}});
});
afterAll(() => lender.stop());

const read = client => client.request('GET', readProducts.path);
const listed = async ({id}) =>
  (await lender.admin.call(listApiKeys, {})).keys.find(key => key.id === id);

async function statusesOf(client, isWanted) {
  const replies = await Promise.all(
    lender.server.routes
      .filter(isWanted)
      .map(({method, url}) =>
        client.request(method, url.replace(/:\w+/g, randomUUID())),
      ),
  );
  return [...new Set(replies.map(({status}) => status))];
}

it('shows a key once, and keeps only its hash and its ending', async () => {
  const key = await addKey(lender);
  expect(await listed(key)).toEqual({
    id: key.id,
    name: 'Dashboards',
    ending: key.token.slice(-4),
    createdBy: lender.admin.id,
    createdAt: expect.any(String),
    lastUsedAt: null,
    status: 'active',
  });
  expect(await dumpOf(lender, 'apiKeys')).not.toContain(key.token.slice(7, 23));
  expect((await read(key)).status).toBe(200);
  expect((await listed(key)).lastUsedAt).not.toBeNull();
});

it('opens no user’s route with a key, and no key’s route without one', async () => {
  const key = await addKey(lender);
  expect(await statusesOf(key, ({access}) => Array.isArray(access))).toEqual([
    401,
  ]);
  for (const client of [lender.admin, lender.agent, lender.nobody]) {
    expect(await statusesOf(client, ({access}) => access === 'apiKey')).toEqual(
      [401],
    );
  }
});

it('leaves keys, webhooks and exports to administrators', async () => {
  const isOurs = ({url}) => /^\/(api-keys|webhooks|exports$)/.test(url);
  expect(await statusesOf(lender.supervisor, isOurs)).toEqual([403]);
  expect(await statusesOf(lender.agent, isOurs)).toEqual([403]);
});

it('refuses a revoked key at once and for good', async () => {
  const key = await addKey(lender);
  await lender.admin.call(revokeApiKey, {params: key});
  expect((await read(key)).status).toBe(401);
  await expect(addKey(lender, lender.admin, key.id)).rejects.toMatchObject({
    code: 'wrong_state',
  });
  expect((await auditOf(lender, lender.admin.id)).slice(-2)).toEqual([
    {action: 'apiKeyCreated', subjectId: key.id},
    {action: 'apiKeyRevoked', subjectId: key.id},
  ]);
});

it('replaces a key whose reply was lost, but not one in use', async () => {
  const lost = await addKey(lender);
  const key = await addKey(lender, lender.admin, lost.id);
  expect([(await read(lost)).status, (await read(key)).status]).toEqual([
    401, 200,
  ]);
  await expect(addKey(lender, lender.admin, key.id)).rejects.toMatchObject({
    code: 'wrong_state',
  });
});

it.each([{active: false}, {role: 'supervisor'}])(
  'suspends a key when its maker becomes %j',
  async change => {
    const maker = await lender.addUser('admin');
    const key = await addKey(lender, maker);
    await lender.admin.request('PATCH', `/users/${maker.id}`, {
      ...change,
      teamId: change.role && lender.team.id,
    });
    expect((await read(key)).status).toBe(401);
    expect((await listed(key)).status).toBe('suspended');
  },
);

it('limits each key by itself, and says when to come back', async () => {
  const [busy, quiet] = [await addKey(lender), await addKey(lender)];
  for (let calls = 0; calls < LIMIT; calls++) {
    expect((await read(busy)).status).toBe(200);
  }
  const refusal = await read(busy);
  expect(await refusal.json()).toMatchObject({code: 'rate_limited'});
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await read(quiet)).status).toBe(200);
});

it('revokes every key when the operator ends all sign-ins', async () => {
  const key = await addKey(lender);
  jest.spyOn(console, 'log').mockImplementation();
  await endSignIns.run(lender.settings, lender.ports, []);
  expect((await read(key)).status).toBe(401);
});
