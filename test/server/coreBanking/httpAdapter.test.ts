import {createHttpAdapter} from '@vereda/server/coreBanking/adapters/http';
import {createCertificate, fetchTrusting} from '../../../dev/certificate';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';
import {copyOf, coreApplication} from '../../../dev/checkCore/samples';

let tls, core, adapter;

const connect = (changes = {}, outbound = fetchTrusting(tls.cert)) => {
  const settings = {...core.connection, ...changes};
  return createHttpAdapter(settings, settings.secret, {fetch: outbound});
};

beforeAll(async () => {
  tls = await createCertificate();
});
beforeEach(async () => {
  core = await startHttpCore({tls});
  adapter = connect();
});
afterEach(() => core.close());

test('an application reaches the core with its fields and the bytes of its documents', async () => {
  const application = coreApplication();

  expect(await adapter.submit(application)).toEqual({
    status: 'approved',
    coreRef: 'CB-100001',
    reasons: ['Meets the lending policy.'],
  });
  expect(core.accounts[0].received.fields).toEqual(application.fields);
  expect(core.documents.map(({bytes}) => bytes)).toEqual(
    await Promise.all(
      application.documents.map(async ({read}) => (await read()).bytes),
    ),
  );
});

test('only the core’s own word means that there is no account', async () => {
  const application = coreApplication();
  expect(await adapter.status(application)).toBeNull();

  core.failAt(1, {status: 404, body: '<h1>Not found</h1>'});
  await expect(adapter.status(application)).rejects.toMatchObject({
    code: 'core_misconfigured',
  });
});

test.each([
  [{status: 500}, 'core_unavailable'],
  [{status: 429, headers: {'retry-after': '3600'}}, 'core_unavailable'],
  [{status: 422, body: {code: 'bad_term'}}, 'core_rejected'],
  [{status: 401}, 'core_misconfigured'],
  [{status: 307, headers: {location: '/elsewhere'}}, 'core_misconfigured'],
  [{status: 200, body: '<h1>Sign in</h1>'}, 'core_misconfigured'],
  [{status: 200, body: {status: 'approved'}}, 'core_misconfigured'],
  [{status: 200, body: {status: 'ok', coreRef: '1'}}, 'core_misconfigured'],
])('the reply %j fails at once as %s', async (reply, code) => {
  core.failAt(1, reply);

  await expect(adapter.submit(coreApplication())).rejects.toMatchObject({code});
  expect(core.calls).toHaveLength(1);
});

test('a short wait that the core asks for is taken', async () => {
  core.failAt(1, {status: 503, headers: {'retry-after': '0'}});

  expect((await adapter.submit(coreApplication())).status).toBe('approved');
});

test('a core that hangs is given up on at the time-out', async () => {
  core.setMode('hang');

  await expect(connect({timeoutSeconds: 1}).products()).rejects.toThrow(
    'GET /products: no answer within 1 s',
  );
});

test('nothing is sent to a core whose certificate is not trusted', async () => {
  await expect(connect({}, fetch).products()).rejects.toThrow(/SELF_SIGNED/);
  expect(core.calls).toEqual([]);
});

test('an error quotes the core without the applicant’s details', async () => {
  const application = coreApplication();
  const message = `ROSA Quispe (${application.client.idNumber}, 310 555 0101) is blocked`;
  core.failAt(1, {status: 422, body: {code: 'blocked', message}});

  await expect(adapter.submit(application)).rejects.toThrow(
    'POST /applications: 422 blocked: … … (…, …) is blocked',
  );
});

test('an original that reaches the core after its copy books nothing', async () => {
  const original = coreApplication();
  core.failAt(1, 'late');
  await expect(adapter.submit(original)).rejects.toThrow();
  const copy = copyOf(original);

  await adapter.submit(copy);
  await core.deliverLate();

  expect(core.accounts).toMatchObject([{applicationId: copy.id}]);
});

test('a copy is refused when its original got there first', async () => {
  const original = coreApplication();
  await adapter.submit(original);

  await expect(adapter.submit(copyOf(original))).rejects.toMatchObject({
    code: 'original_has_account',
  });
});
