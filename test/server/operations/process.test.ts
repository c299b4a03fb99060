import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {isBuiltin} from 'node:module';
import {join} from 'node:path';
import {saveTeam} from '@vereda/domain/accounts/wire';
import {publishTemplate} from '@vereda/domain/forms/wire';
import {ApiClient, signInClient} from '../../../dev/apiClient';
import {eventually} from '../../support/eventually';
import {codeMailedTo} from '../../support/mailedCodes';
import {
  anApplicant,
  anApplication,
  aProduct,
  aTemplate,
} from '../../support/records';
import {
  invite,
  NEW_PASSWORD,
  tally,
  times,
  tryCode,
  tryToken,
} from '../accounts/support';
import {aMasterKey, openSite, type Site} from './site';

const EMAIL = 'marta@lender.example';
const TEAM = {name: 'Hills', supervisorIds: []};
const NO_TLS = {TLS_KEY_FILE: '', TLS_CERT_FILE: ''};

let site: Site;
beforeEach(async () => {
  site = await openSite();
});
afterEach(() => site.close());

const refusal = (words: string) => ({
  code: 1,
  output: expect.stringContaining(words),
});
const createAdmin = (email = EMAIL, password = NEW_PASSWORD) =>
  site.run(['create-admin', email, 'Marta Ibarra'], {}, `${password}\n`);
const addTeam = admin =>
  admin.call(saveTeam, {
    params: {id: randomUUID()},
    body: TEAM,
  });

async function serveWithAdmin(changes?) {
  await createAdmin();
  const server = await site.serve(changes);
  return {server, admin: await signInClient(server, EMAIL, NEW_PASSWORD)};
}

it('locks every package that the build needs, and none of the app’s or the tests’', () => {
  const read = name => readFileSync(join(site.folder, name), 'utf8');
  const locked = Object.keys(JSON.parse(read('package-lock.json')).packages);
  const required = [
    ...read('main.js').matchAll(/require\("((?:@[^/]+\/)?[^/"]+)/g),
  ]
    .filter(([, name]) => !isBuiltin(name))
    .map(([, name]) => `node_modules/${name}`);
  expect(required).toContain('node_modules/fastify');
  expect(locked).toEqual(
    expect.arrayContaining([...required, 'node_modules/pg-pool']),
  );
  expect(
    locked.filter(path => /react|jest|esbuild|smtp-server|@vereda/.test(path)),
  ).toEqual([]);
});

it('goes from an empty database to a first decision', async () => {
  const {server, admin} = await serveWithAdmin();
  await admin.request(
    'PUT',
    `/core/connections/${randomUUID()}`,
    site.core.connection,
  );
  const product = await admin.save('product', aProduct());
  const {id} = await admin.save('formTemplate', aTemplate(product));
  const template = await admin.call(publishTemplate, {params: {id}});
  const {email} = await invite(
    {admin, team: await addTeam(admin)},
    'luz@lender.example',
  );
  await tryCode(
    new ApiClient(server),
    email,
    await codeMailedTo(site.mail, email),
  );

  const agent = await signInClient(server, email, NEW_PASSWORD);
  const applicant = await agent.save('applicant', anApplicant(agent));
  await agent.save('application', anApplication(agent, applicant, template));
  const decided = await eventually(async () =>
    (await agent.download('application')).find(
      ({status}) => status === 'approved',
    ),
  );
  expect(decided.coreRef).toBeTruthy();
});

it('creates a first administrator only, with a sound email and password', async () => {
  expect(await createAdmin('marta')).toEqual(refusal('email'));
  expect(await createAdmin(EMAIL, 'password123')).toEqual(
    refusal('hard to guess'),
  );
  expect(await site.run(['create-admin', EMAIL, 'Marta'])).toEqual(
    refusal('No password'),
  );
  expect(
    await site.run(['create-admin', EMAIL, 'Marta', NEW_PASSWORD]),
  ).toEqual(refusal('in quotes'));

  const runs = await Promise.all([
    createAdmin(),
    createAdmin('other@lender.example'),
  ]);
  expect(runs.sort((a, b) => a.code - b.code)).toEqual([
    {code: 0, output: expect.not.stringContaining(NEW_PASSWORD)},
    refusal('an administrator already'),
  ]);
});

it('does not start with a missing, malformed or wrong master key', async () => {
  await createAdmin();
  expect(await site.run([], {MASTER_KEY: ''})).toEqual(
    refusal('MASTER_KEY: must be'),
  );
  expect(await site.run([], {MASTER_KEY: 'c2hvcnQ='})).toEqual(
    refusal('MASTER_KEY: must be'),
  );
  expect(await site.run([], {MASTER_KEY: aMasterKey()})).toEqual(
    refusal('sealed with a master key'),
  );
  await site.serve();
});

it('does not start without TLS, or with an argument that it does not know', async () => {
  expect(await site.run([], NO_TLS)).toEqual(refusal('Set TLS_KEY_FILE'));
  expect(await site.run(['end-sign-ins', '--dry-run'])).toEqual(
    refusal('The commands are'),
  );
});

it('gives plain HTTP no answer on its TLS port', async () => {
  const server = await site.serve();
  expect((await server.fetch(`${server.url}/health`)).status).toBe(204);
  await expect(
    fetch(`${server.url.replace('https', 'http')}/health`),
  ).rejects.toThrow();
});

it('believes only a trusted proxy that a request came over HTTPS', async () => {
  const ask = async ({url}, proto) => {
    const reply = await fetch(`${url}/auth/session`, {
      headers: proto && {'x-forwarded-proto': proto},
    });
    return (await reply.json()).code;
  };
  const behindUs = await site.serve({
    ...NO_TLS,
    TRUSTED_PROXIES: '127.0.0.2, 127.0.0.1',
  });
  const behindAnother = await site.serve({
    ...NO_TLS,
    TRUSTED_PROXIES: '127.0.0.2',
  });
  expect(await ask(behindUs, 'https')).toBe('unauthenticated');
  expect(await ask(behindUs, 'http')).toBe('https_required');
  expect(await ask(behindUs, undefined)).toBe('https_required');
  expect(await ask(behindAnother, 'https')).toBe('https_required');
});

it('migrates an empty database from three processes at once', async () => {
  const servers = await Promise.all(times(3, () => site.serve()));
  await createAdmin();
  const {token} = await signInClient(servers[0], EMAIL, NEW_PASSWORD);
  expect(
    await tally(servers.map(server => tryToken(new ApiClient(server, token)))),
  ).toEqual({ok: 3});
});

it('starts while a backup is reading every table', async () => {
  await createAdmin();
  const backup = await site.connect();
  const {rows} = await backup.query(
    'select relid::regclass as name from pg_stat_user_tables',
  );
  await backup.query(
    `begin; lock ${rows.map(({name}) => name)} in access share mode`,
  );
  expect(
    await signInClient(await site.serve(), EMAIL, NEW_PASSWORD),
  ).toMatchObject({role: 'admin'});
});

it('finishes the request in hand when it is told to stop', async () => {
  const {server, admin} = await serveWithAdmin();
  const database = await site.connect();
  await database.query('begin; lock table teams');
  const saving = admin.request('PUT', `/teams/${randomUUID()}`, TEAM);
  await eventually(async () => {
    const waiting = await database.query(`
      select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`);
    return waiting.rowCount;
  });

  const stopped = server.stop();
  await server.printed(/stopping/);
  expect(await tryToken(admin)).not.toBe('ok');
  await database.query('commit');
  const reply = await saving;
  expect(await reply.json()).toMatchObject(TEAM);
  expect(reply.headers.get('connection')).toBe('close');
  expect(await stopped).toMatchObject({code: 0});
});

it('limits each user’s requests a minute, but not health checks', async () => {
  const {server, admin} = await serveWithAdmin({REQUESTS_PER_MINUTE: '10'});
  expect(await tally(times(15, () => tryToken(admin)))).toEqual({
    ok: 10,
    rate_limited: 5,
  });
  expect(await tryToken(new ApiClient(server))).toBe('unauthenticated');
  const checks = times(
    15,
    async () => (await admin.request('GET', '/health')).status,
  );
  expect(await tally(checks)).toEqual({204: 15});
});

it('ends every sign-in on command', async () => {
  const {admin} = await serveWithAdmin();
  expect(await site.run(['end-sign-ins'])).toMatchObject({code: 0});
  expect(await tryToken(admin)).toBe('unauthenticated');
});
