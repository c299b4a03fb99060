import {randomUUID} from 'node:crypto';
import {
  getAgentTrail,
  listInsights,
  listLiveAgents,
  retryFailedApplication,
} from '@vereda/domain/supervision/wire';
import {startLender} from '../../support/lender';
import {fieldDayAt, north} from './support';

let lender, field, ana, supervisor, stranger, template;

beforeAll(async () => {
  lender = await startLender();
  field = fieldDayAt(lender);
  ({agent: ana, supervisor} = lender);
  stranger = await lender.addUser('supervisor', {
    teamId: (await lender.addTeam()).id,
  });
  await lender.connectCore();
  template = await lender.publishForm();

  await field.startShift(ana, -61);
  await field.ping(ana, -60, -40, () => north(0));
  await field.ping(ana, -20, -4, () => north(2));
  await field.ping(ana, -2, -2, () => ({...north(3), mocked: true}));
  await field.ping(ana, 0, 0, () => north(900));
});
afterAll(() => lender.stop());

const trailOf = (id, day = field.inMinutes(0).slice(0, 10)) => ({
  params: {id},
  query: {day},
});
const retry = (user, {id}) => user.call(retryFailedApplication, {params: {id}});
const refusedWith = (call, code) => expect(call).rejects.toMatchObject({code});

async function failAnApplication() {
  lender.core.setMode('500');
  const application = await lender.submit(template);
  await lender.untilStatus(application, 'error');
  lender.core.setMode('approve');
  return application;
}

test('the live list has each agent’s latest plausible position, and those with none', async () => {
  const newcomer = await lender.addUser('agent');
  const {agents} = await supervisor.call(listLiveAgents, {});
  expect(agents).toHaveLength(2);
  expect(agents).toContainEqual(
    expect.objectContaining({agentId: ana.id, ...north(2), battery: 76}),
  );
  expect(
    agents.find(({agentId}) => agentId === newcomer.id),
  ).not.toHaveProperty('lat');
});

test('a trail shows where tracking stopped, and leaves out what cannot be true', async () => {
  const trail = await supervisor.call(getAgentTrail, trailOf(ana.id));
  expect(trail.segments.map(({length}) => length)).toEqual([11, 9]);
  expect(trail).toMatchObject({
    gaps: [{from: north(0), to: north(2)}],
    distanceM: 2000,
    mocked: 1,
    jumps: 0,
  });
});

test('the time between two shifts is no gap', async () => {
  const agent = await lender.addUser('agent');
  const morning = await field.startShift(agent, -201);
  await field.ping(agent, -200, -190);
  await agent.save('shift', {...morning, endedAt: field.inMinutes(-189)});
  await field.startShift(agent, -11);
  await field.ping(agent, -10, 0);

  const {segments, gaps} = await supervisor.call(
    getAgentTrail,
    trailOf(agent.id),
  );
  expect([segments.length, gaps]).toEqual([2, []]);
});

test.each(['2027-02-30', '0001-01-01', '9999-12-31', 'today'])(
  'a trail for “%s” is refused',
  day =>
    refusedWith(
      supervisor.call(getAgentTrail, trailOf(ana.id, day)),
      'invalid_request',
    ),
);

test('Retry pressed twice at once runs once, and is audited', async () => {
  const application = await failAnApplication();
  const tries = await Promise.allSettled([
    retry(supervisor, application),
    retry(supervisor, application),
  ]);
  expect(tries.map(({status}) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(await lender.untilStatus(application, 'approved')).toMatchObject({
    attempt: 1,
  });
  await refusedWith(retry(supervisor, application), 'wrong_state');

  const audited = await lender.server.services.db
    .selectFrom('auditLog')
    .select(['actorId', 'action'])
    .where('subjectId', '=', application.id)
    .execute();
  expect(audited).toEqual([
    {actorId: supervisor.id, action: 'applicationRetried'},
  ]);
});

test('an application that a copy has replaced cannot be retried', async () => {
  const original = await failAnApplication();
  await ana.save('application', {
    ...original,
    id: randomUUID(),
    replaces: original.id,
  });
  await refusedWith(retry(supervisor, original), 'already_replaced');
});

test('Retry gives no draft away', async () => {
  await refusedWith(
    retry(supervisor, await lender.submit(template, {status: 'draft'})),
    'not_found',
  );
});

test('another team’s supervisor gets nothing from any of these routes', async () => {
  expect(await stranger.call(listLiveAgents, {})).toEqual({agents: []});
  expect(await stranger.call(listInsights, {})).toEqual({insights: []});
  await refusedWith(stranger.call(getAgentTrail, trailOf(ana.id)), 'not_found');
  await refusedWith(retry(stranger, await failAnApplication()), 'not_found');
});

test('agents and administrators may call none of them', async () => {
  for (const user of [ana, lender.admin]) {
    await refusedWith(user.call(listLiveAgents, {}), 'forbidden');
    await refusedWith(user.call(listInsights, {}), 'forbidden');
    await refusedWith(user.call(getAgentTrail, trailOf(ana.id)), 'forbidden');
    await refusedWith(retry(user, {id: randomUUID()}), 'forbidden');
  }
});
