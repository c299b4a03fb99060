import {MINUTE_MS} from '@vereda/domain/time/units';
import {startServer} from '@vereda/server/server';
import {ApiClient} from '../../../dev/apiClient';
import {startLender, type Lender} from '../../support/lender';
import {tally, times, trySignIn} from './support';

let lender: Lender;
let second;
beforeAll(async () => {
  lender = await startLender({settings: {trustedProxies: '127.0.0.1'}});
  second = await startServer({...lender.settings, port: 0}, lender.ports);
});
afterAll(async () => {
  await second.stop();
  await lender.stop();
});

/** A client that a trusted proxy reports at an address of its own. */
const from = (place: number, port = lender.server.port) =>
  new ApiClient({
    url: `https://127.0.0.1:${port}`,
    fetch: (url, init) =>
      lender.fetch(url, {
        ...init,
        headers: {...init.headers, 'x-forwarded-for': `192.0.2.${place}`},
      }),
  });

it('judges eight of forty parallel guesses over two processes, for any email', async () => {
  const user = await lender.addUser('agent');
  const clients = [from(1), from(1, second.port)];
  for (const email of [user.email, 'unknown@lender.example']) {
    const guesses = times(40, index =>
      trySignIn(clients[index % 2], email, `guess ${index}`),
    );
    expect(await tally(guesses)).toEqual({
      wrong_credentials: 8,
      rate_limited: 32,
    });
  }
  expect(await trySignIn(clients[1], user.email, user.password)).toBe(
    'rate_limited',
  );
});

it('counts no right password, however many come at once', async () => {
  const {email, password} = await lender.addUser('agent');
  expect(
    await tally(times(30, () => trySignIn(from(1), email, password))),
  ).toEqual({ok: 30});
});

it('locks out neither colleagues at the same address nor the owner at another', async () => {
  const {email, password} = await lender.addUser('agent');
  await tally(times(12, () => trySignIn(from(2), email, 'a guess')));
  expect(
    await trySignIn(from(2), lender.agent.email, lender.agent.password),
  ).toBe('ok');
  expect(await trySignIn(from(3), email, password)).toBe('ok');
});

it('limits guesses from many addresses, then forgets them after 15 minutes', async () => {
  const {email, password} = await lender.addUser('agent');
  const guesses = times(30, index =>
    trySignIn(from(10 + index), email, 'a guess'),
  );
  expect(await tally(guesses)).toEqual({
    wrong_credentials: 24,
    rate_limited: 6,
  });

  lender.controls.clockOffsetMs = 15 * MINUTE_MS;
  expect(await trySignIn(from(10), email, password)).toBe('ok');
  await lender.runJob('pruneTries');
  expect(
    await lender.server.services.db
      .selectFrom('countedTries')
      .selectAll()
      .execute(),
  ).toEqual([]);
});
