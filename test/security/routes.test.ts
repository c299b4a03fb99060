import {signInClient} from '../../dev/apiClient';
import {DISCLOSURES, ROUTE_RULES, type Probe} from './routeRules';
import {ANYONE, gatherCast, STAFF, type Cast} from './support/cast';

let cast: Cast;

beforeAll(async () => {
  cast = await gatherCast();
});
afterAll(() => cast.stop());

async function call(route: string, caller: string, probe: Probe) {
  const [method, pattern] = route.split(' ');
  const {id, query, body, headers} = probe;
  const path = `${pattern.replace(/:\w+/, id)}?${new URLSearchParams(query)}`;
  const {email, password} = cast[caller];
  const client =
    route === 'POST /auth/logout' && email
      ? await signInClient(cast.lender, email, password)
      : cast[caller];

  const reply = await client.request(method, path, body, headers);
  const shown = cast.leaksTo(caller, new Uint8Array(await reply.arrayBuffer()));
  const stated = (reply.ok && DISCLOSURES[route]) || [];
  return {
    caller,
    status: reply.ok ? 200 : reply.status,
    leaks: shown.filter(mark => !stated.includes(mark)),
    caching: reply.headers.get('cache-control'),
  };
}

const CLEAN = {leaks: [], caching: 'no-store'};

test('every route that the server registers has a rule, and every rule a route', () => {
  const routes = cast.lender.server.routes.map(
    ({method, url}) => `${method} ${url}`,
  );
  expect(Object.keys(ROUTE_RULES).sort()).toEqual(routes.sort());
});

test.each(Object.entries(ROUTE_RULES))(
  '%s serves those whom its rule names, and shows and changes nothing for the rest',
  async (route, [allowed, makeProbe]) => {
    const newProbe = async () => (await makeProbe?.(cast)) ?? {};
    const isForStaff = allowed.some(caller => STAFF.includes(caller));

    const probe = await newProbe();
    await cast.expectNoChange(async () => {
      for (const caller of ANYONE.filter(name => !allowed.includes(name))) {
        const {status, ...rest} = await call(route, caller, probe);
        const refusal =
          isForStaff && STAFF.includes(caller) ? /40[34]$/ : /401$/;
        expect(`${caller} gets ${status}`).toMatch(refusal);
        expect(rest).toEqual({caller, ...CLEAN});
      }
    });

    for (const caller of allowed) {
      const own = caller === allowed[0] ? probe : await newProbe();
      expect(await call(route, caller, own)).toEqual({
        caller,
        status: own.answer ?? 200,
        ...CLEAN,
      });
    }
  },
);

test.each(['GET /changes', 'GET /agents/live'])(
  'the supervisor’s reply to %s would count as a leak in a stranger’s hands',
  async route => {
    const reply = await cast.supervisor.request(...route.split(' '));
    expect(cast.leaksTo('otherSupervisor', await reply.text())).toEqual(
      expect.arrayContaining(['place', 'ownerId']),
    );
  },
);
