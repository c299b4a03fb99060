import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {ENTITIES, ENTITY_NAMES} from '@vereda/domain/sync/entities';
import {
  anApplicant,
  anApplication,
  anAppointment,
  aProduct,
  aTemplate,
  attach,
  TOWN,
} from '../support/records';
import {ROUTE_RULES, type Probe} from './routeRules';
import {gatherCast, type Cast} from './support/cast';
import * as make from './support/fixtures';
import {aRequest} from './support/requests';
import {spoilings, toJson} from './support/spoil';

const CALLS_FOR_A_ROUTE = 15;
const ITEMS_AT_ONCE = 100;

let cast: Cast;
beforeAll(async () => {
  cast = await gatherCast();
});
afterAll(() => cast.stop());

const aFix = () => ({...TOWN, accuracyM: 8, at: make.now(), mocked: false});
const stamps = () => ({
  updatedAt: make.now(),
  edit: {phone: randomUUID(), count: 1},
});
const aShift = () => ({
  id: randomUUID(),
  agentId: cast.owner.id,
  startedAt: make.now(),
  endedAt: make.now(),
});
const aVisit = (changes = {}) =>
  anAppointment(cast.owner, cast.applicant, changes);
const aSum = () => ({
  ...make.aMetric(),
  aggregate: 'sum',
  field: 'numbers.amount',
  filter: {all: [{key: 'amount', greater: '1'}]},
  target: 5,
});

/** Fuller than the access rules need, so that there is more to spoil. */
const FULLER_PROBES: Record<string, () => Probe> = {
  'GET /changes': () => ({query: {since: '', limit: '5'}}),
  'POST /sync': () => ({
    body: {items: [{}], since: '', limit: 5, sentAt: make.now()},
  }),
  'POST /pings': () => ({
    body: {
      pings: [{id: randomUUID(), ...aFix(), battery: 50}],
      shifts: [aShift()],
      sentAt: make.now(),
    },
  }),
  'POST /route/optimize': () => ({
    body: {origin: TOWN, departAt: make.now(), stops: [aVisit(), aVisit()]},
  }),
  'GET /metrics': () => ({query: {period: 'month', day: make.today()}}),
  'GET /metrics/:id/ranking': () => ({query: {day: make.today(), limit: '5'}}),
  'POST /metrics/preview': () => ({body: aSum()}),
  'PATCH /institution': () => ({
    body: {timeZone: 'UTC', shiftCutoff: '20:00', pingRetentionDays: 60},
  }),
  'GET /audit': () => ({query: {until: make.today(), before: '9'}}),
  'GET /v1/applications': () => ({
    query: {from: make.now(), after: randomUUID(), limit: '5'},
  }),
};

/** A sound record of each entity, and who sends it. */
const RECORDS = {
  product: () => [
    'admin',
    aProduct({rate: {method: 'flat', annualPercent: '30'}}),
  ],
  formTemplate: () => [
    'admin',
    aTemplate(
      {id: cast.form.productId},
      {
        version: 1,
        rules: [
          {when: {key: 'amount', less: '5'}, outcome: 'refer', reason: 'Low'},
        ],
      },
    ),
  ],
  metricDefinition: () => ['admin', aSum()],
  applicant: () => ['owner', anApplicant(cast.owner, {...TOWN, ...stamps()})],
  application() {
    const application = anApplication(cast.owner, cast.applicant, cast.form, {
      answers: {amount: '2500', trade: 'Baker'},
      submittedAt: make.now(),
      ...stamps(),
    });
    attach(application, 'card', Buffer.alloc(10));
    return ['owner', application];
  },
  appointment: () => [
    'owner',
    aVisit({
      status: 'checkedIn',
      checkIn: {at: make.now(), fix: aFix()},
      routeOrder: 1,
      ...stamps(),
    }),
  ],
  reassignment: () => [
    'supervisor',
    {
      id: randomUUID(),
      appointmentId: cast.visit.id,
      agentId: cast.owner.id,
      ...stamps(),
    },
  ],
  note: () => [
    'supervisor',
    {
      id: randomUUID(),
      subjectType: 'appointment',
      subjectId: cast.visit.id,
      text: 'Call first',
      createdAt: make.now(),
    },
  ],
  shift: () => ['owner', {...aShift(), ...stamps()}],
  deletionRequest: () => [
    'owner',
    aRequest(cast.owner, 'applicant', cast.applicant),
  ],
};

const asText = (value: unknown) =>
  typeof value === 'string' ? value : (toJson(value) ?? '');

const encode = (value: unknown) =>
  encodeURIComponent(asText(value).slice(0, 2000).toWellFormed());

async function call(route: string, caller: string, probe: Probe) {
  const [method, pattern] = route.split(' ');
  const {id, query, body, headers} = probe;
  const encoded = part =>
    Object.entries(part ?? {}).map(([name, value]) => [name, encode(value)]);
  const search = encoded(query).map(pair => pair.join('='));
  const isBytes = Buffer.isBuffer(body);
  const {url, fetch} = cast.lender;
  const reply = await fetch(
    `${url}${pattern.replace(/:\w+/, () => encode(id))}?${search.join('&')}`,
    {
      method,
      body: isBytes ? body : toJson(body),
      headers: {
        authorization: `Bearer ${cast[caller].token}`,
        'content-type': `application/${isBytes ? 'octet-stream' : 'json'}`,
        ...Object.fromEntries(encoded(headers)),
      },
    },
  );
  return {status: reply.status, text: await reply.text()};
}

const probeOf = async (route: string): Promise<Probe> => {
  const {id, query, body, headers} = {
    ...(await ROUTE_RULES[route][1]?.(cast)),
    ...FULLER_PROBES[route]?.(),
  };
  return {id, query, body, headers};
};

const ROUTES_WITH_INPUT = Object.keys(ROUTE_RULES).filter(
  route => ROUTE_RULES[route][1] || FULLER_PROBES[route],
);

test.each(ROUTES_WITH_INPUT)('%s fails on no spoiled request', async route => {
  const [[caller]] = ROUTE_RULES[route];
  const probe = await probeOf(route);
  const all = spoilings(probe).filter(
    ({place}) => place !== 'query' && place !== 'headers',
  );
  const length = Math.min(all.length, CALLS_FOR_A_ROUTE);
  const [chosen] = fc.sample(
    fc.shuffledSubarray(all, {minLength: length, maxLength: length}),
    1,
  );

  const failed = [];
  for (const {name, spoil} of chosen) {
    if ((await call(route, caller, spoil(probe))).status >= 500) {
      failed.push(name);
    }
  }
  expect(failed).toEqual([]);
});

test.each(ENTITY_NAMES.filter(name => ENTITIES[name].writers.length > 0))(
  'a spoiled %s is taken or refused, and never fails',
  async entity => {
    const [caller, sound] = RECORDS[entity]();
    await cast[caller].save(entity, sound);

    const statuses = new Map<string, number>();
    const left = spoilings(sound);
    while (left.length > 0) {
      const batch = left.splice(0, ITEMS_AT_ONCE);
      const items = batch.map(({spoil}) => {
        const [, record] = RECORDS[entity]();
        const [id, entityId] = [randomUUID(), record.id];
        return {id, entity, entityId, op: 'upsert', data: spoil(record)};
      });
      const {text} = await call('POST /sync', caller, {body: {items}});
      JSON.parse(text).results.forEach(({status}, place) =>
        statuses.set(batch[place].name, status),
      );
    }
    expect([...statuses].filter(([, status]) => status >= 500)).toEqual([]);
    expect([...statuses.values()]).toContain(200);
  },
);

test('all that was taken can be read back', async () => {
  for (const caller of ['owner', 'supervisor', 'admin']) {
    await cast[caller].download('application');
  }
  const reads = Object.entries(ROUTE_RULES).filter(
    ([route]) => route.startsWith('GET') && !route.includes('/v1/'),
  );
  for (const [route, [[caller]]] of reads) {
    const {status} = await call(route, caller, await probeOf(route));
    expect([route, status < 300]).toEqual([route, true]);
  }
});
