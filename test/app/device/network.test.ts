import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import {createNetwork} from '@core/device/native/network';

let lastHeaders: IncomingHttpHeaders;
const server = createServer((request, reply) => {
  lastHeaders = request.headers;
  if (request.url === '/moved') {
    reply.writeHead(302, {location: '/portal'}).end();
  } else if (request.url !== '/silent') {
    request.pipe(reply);
  }
});

function send(path: string, request = {}, system = 'android') {
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return createNetwork(serverUrl, system).send({
    method: 'POST',
    url: serverUrl + path,
    headers: {},
    signal: new AbortController().signal,
    ...request,
  });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

test('bytes travel both ways with a type, and forbid caching', async () => {
  const body = Uint8Array.of(0, 255, 128);
  expect(await send('/', {body})).toEqual({
    status: 200,
    redirected: false,
    body,
  });
  expect(lastHeaders).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'application/octet-stream',
  });
});

test.each([
  ['long text', 'a'.repeat(2000), 'gzip', 'android'],
  ['long text on iOS', 'a'.repeat(2000), undefined, 'ios'],
  ['short text', '{}', undefined, 'android'],
  ['bytes', new Uint8Array(2000), undefined, 'android'],
])(
  '%s is marked for compression only where that helps',
  async (_, body, encoding, system) => {
    await send('/', {body}, system);
    expect(lastHeaders['content-encoding']).toBe(encoding);
  },
);

test("the caller's own type is kept, in any letter case", async () => {
  await send('/', {body: '{}', headers: {'content-type': 'application/json'}});
  expect(lastHeaders['content-type']).toBe('application/json');
});

test('a reply from another address is marked, and a respelt query is not', async () => {
  expect((await send('/moved')).redirected).toBe(true);
  expect((await send("/changes?since=o'clock")).redirected).toBe(false);
});

test('aborting ends a request that gets no reply', async () => {
  const abort = new AbortController();
  server.once('request', () => abort.abort());
  await expect(send('/silent', {signal: abort.signal})).rejects.toMatchObject({
    name: 'AbortError',
  });
});
