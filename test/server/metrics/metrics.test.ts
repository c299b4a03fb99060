import {randomUUID} from 'node:crypto';
import {BUILT_IN_METRICS} from '@vereda/domain/metrics/builtIns';
import {
  getMetrics,
  getRanking,
  previewMetric,
} from '@vereda/domain/metrics/wire';
import {MAX_METRICS} from '@vereda/domain/records/metricDefinition';
import {DAY_MS, MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {sendPings} from '@vereda/domain/tracking/wire';
import {changeInstitution} from '@vereda/domain/institution/wire';
import {createUser} from '@vereda/server/accounts/users';
import {findUnusualRates} from '@vereda/server/metrics/unusualRates';
import {startLender, type Lender} from '../../support/lender';
import {
  AMOUNT_FIELD,
  anApplicant,
  anAppointment,
  TOWN,
} from '../../support/records';

const {conversion, visitCompletion, applications, amountRequested, distance} =
  BUILT_IN_METRICS;
const NOON = Date.parse('2026-03-11T12:00:00Z');

let lender: Lender;
beforeEach(async () => {
  lender = await startLender();
  lender.controls.clockOffsetMs = NOON - Date.now();
});
afterEach(() => lender.stop());

async function figuresOf({id}, viewer = lender.supervisor, query = {}) {
  const {metrics} = await viewer.call(getMetrics, {query});
  return metrics.find(({definition}) => definition.id === id);
}
const valueOf = async (...question) => (await figuresOf(...question)).value;

const aMetric = (changes = {}) => ({
  id: randomUUID(),
  name: 'Ours',
  source: 'applications',
  aggregate: 'count',
  ...changes,
});
const define = changes =>
  lender.admin.save('metricDefinition', aMetric(changes));

describe('figures', () => {
  it('count an application once however often it is retried, and never a draft', async () => {
    await lender.connectCore();
    const template = await lender.publishForm();
    expect(await valueOf(conversion)).toBeNull();

    await lender.submit(template, {status: 'draft'});
    lender.core.setMode('500');
    const failed = await lender.submit(template);
    await lender.untilStatus(failed, 'error');
    expect(await figuresOf(conversion)).toMatchObject({value: '0', count: 1});

    lender.core.setMode('approve');
    lender.controls.clockOffsetMs += DAY_MS;
    await lender.agent.save('application', {...failed, attempt: 1});
    await lender.untilStatus(failed, 'approved');
    expect(await figuresOf(conversion)).toMatchObject({
      value: null,
      previous: '1',
    });
    expect(await valueOf(applications, lender.agent, {period: 'week'})).toBe(
      '1',
    );
  });

  it('count a Submit at 02:30 UTC on 11 March on 10 March in Mexico City', async () => {
    await lender.admin.call(changeInstitution, {
      body: {timeZone: 'America/Mexico_City'},
    });
    await lender.submit(await lender.publishForm(), {
      submittedAt: '2026-03-11T02:30:00Z',
    });
    const on = day => valueOf(applications, lender.supervisor, {day});
    expect([await on('2026-03-10'), await on('2026-03-11')]).toEqual([
      '1',
      '0',
    ]);
  });

  it('keep money exact where a float would not', async () => {
    const template = await lender.publishForm();
    for (const amount of ['999999999999999999.10', '100.20']) {
      await lender.submit(template, {answers: {amount}});
    }
    expect(await valueOf(amountRequested)).toBe('1000000000000000099.3');
  });

  it('read an answer whose key and option look like SQL as plain text', async () => {
    const key = `'); drop table users; --`.padEnd(64, '"');
    const option = `x' or '1' = '1`;
    const select = {
      key,
      label: 'Crop',
      type: 'select',
      figure: true,
      options: [option, 'Coffee'],
    };
    const template = await lender.publishForm({fields: [AMOUNT_FIELD, select]});
    for (const crop of select.options) {
      await lender.submit(template, {answers: {amount: '500', [key]: crop}});
    }
    expect(
      await valueOf(
        await define({filter: {key: `choices.${key}`, equals: option}}),
      ),
    ).toBe('1');
  });

  it('from pings outlive the pings', async () => {
    const startMs = NOON - 60 * MINUTE_MS;
    const pingCount = await define({source: 'pings'});
    await lender.agent.call(sendPings, {
      body: {
        shifts: [
          {
            id: randomUUID(),
            agentId: lender.agent.id,
            startedAt: toInstant(startMs),
          },
        ],
        pings: [1, 2, 3].map(step => ({
          id: randomUUID(),
          lat: TOWN.lat + step * 0.009,
          lng: TOWN.lng,
          accuracyM: 8,
          at: toInstant(startMs + step * 2 * MINUTE_MS),
        })),
      },
    });
    await lender.admin.call(changeInstitution, {body: {pingRetentionDays: 1}});
    lender.controls.clockOffsetMs += 5 * DAY_MS;
    await lender.runJob('pruneTrails');

    const {db} = lender.server.services;
    expect(await db.selectFrom('pings').select('id').execute()).toEqual([]);
    const thatDay = [lender.supervisor, {day: '2026-03-11'}];
    expect(Number(await valueOf(distance, ...thatDay))).toBeCloseTo(2, 1);
    expect(await valueOf(pingCount, ...thatDay)).toBe('3');
  });

  it('scale a count’s target by the period and the agents in scope', async () => {
    await lender.addUser('agent');
    await lender.server.services.write(tx =>
      createUser(tx, {
        name: 'Only invited',
        email: 'invited@lender.example',
        role: 'agent',
        teamId: lender.team.id,
      }),
    );
    const metric = await define({target: 14, targetPer: 'week'});
    const targetOf = async (viewer, period) =>
      (await figuresOf(metric, viewer, {period})).target;
    expect(await targetOf(lender.agent, 'day')).toBe('2');
    expect(await targetOf(lender.supervisor, 'week')).toBe('28');
    expect(await targetOf(lender.admin, 'month')).toBe('124');
  });
});

it('shows an agent themselves, a supervisor their teams and an administrator everyone', async () => {
  const {admin, supervisor, agent, team} = lender;
  const valley = await lender.addTeam();
  const teammate = await lender.addUser('agent');
  const stranger = await lender.addUser('agent', {teamId: valley.id});
  const teamless = await lender.addUser('supervisor', {teamId: undefined});
  const template = await lender.publishForm();
  for (const sender of [
    agent,
    teammate,
    teammate,
    ...Array(4).fill(stranger),
  ]) {
    await lender.submit(template, {}, sender);
  }
  const refusal = ({code}) => code;
  const seen = (viewer, query?) =>
    valueOf(applications, viewer, query).catch(refusal);
  const ranked = (viewer, query = {}) =>
    viewer
      .call(getRanking, {params: applications, query})
      .then(({places}) => places.map(({id, value}) => [id, value]), refusal);

  expect(
    await Promise.all(
      [agent, supervisor, admin, teamless].map(each => seen(each)),
    ),
  ).toEqual(['1', '3', '7', '0']);
  expect(await seen(supervisor, {agentId: teammate.id})).toBe('2');
  expect(await seen(admin, {teamId: valley.id})).toBe('4');
  expect([
    await seen(agent, {agentId: teammate.id}),
    await seen(agent, {teamId: team.id}),
    await seen(supervisor, {agentId: stranger.id}),
    await seen(supervisor, {teamId: valley.id}),
    await ranked(supervisor, {teamId: valley.id}),
  ]).toEqual(Array(5).fill('not_found'));

  expect(await ranked(agent)).toBe('forbidden');
  expect(await ranked(supervisor)).toEqual([
    [teammate.id, '2'],
    [agent.id, '1'],
  ]);
  expect(await ranked(admin, {limit: 1})).toEqual([[stranger.id, '4']]);
  expect(await ranked(admin, {by: 'team'})).toEqual([
    [valley.id, '4'],
    [team.id, '3'],
  ]);
});

it('finds the agent whose rate is well apart from their own team’s', async () => {
  const {agent, team, server} = lender;
  async function visit(sender, completed: number, noShows: number) {
    const applicant = await sender.save('applicant', anApplicant(sender));
    const start = toInstant(NOON - DAY_MS);
    await sender.send(
      'appointment',
      [
        ...Array(completed).fill('completed'),
        ...Array(noShows).fill('noShow'),
      ].map(status => anAppointment(sender, applicant, {status, start})),
    );
  }
  await visit(await lender.addUser('agent'), 27, 3);
  await visit(await lender.addUser('agent'), 18, 2);
  await visit(agent, 1, 4);
  expect(await findUnusualRates(server.services, [team.id])).toEqual([]);

  await visit(agent, 7, 8);
  expect(await findUnusualRates(server.services, [team.id])).toEqual([
    {
      agentId: agent.id,
      metricId: visitCompletion.id,
      part: 8,
      whole: 20,
      rate: 0.4,
      teamRate: 0.9,
      isWorse: true,
    },
  ]);
  expect(
    await findUnusualRates(server.services, [(await lender.addTeam()).id]),
  ).toEqual([]);
});

describe('definitions', () => {
  const namesOnPhone = async () =>
    (await lender.agent.download('metricDefinition')).map(({name}) => name);

  it('that are built in reach phones, and can be renamed and deleted like any other', async () => {
    expect(await lender.agent.download('metricDefinition')).toEqual(
      Object.values(BUILT_IN_METRICS),
    );
    await lender.admin.save('metricDefinition', {
      ...conversion,
      name: 'Approval',
    });
    await lender.admin.send(
      'metricDefinition',
      [distance, applications],
      'delete',
    );
    await lender.restartServer();
    expect(await namesOnPhone()).toEqual([
      'Visit completion',
      'Amount requested',
      'Approval',
    ]);
  });

  it('keep the later of two edits', async () => {
    const later = await define({
      name: 'Later',
      updatedAt: toInstant(NOON - MINUTE_MS),
    });
    const [result] = await lender.admin.send('metricDefinition', [
      {...later, name: 'Earlier', updatedAt: toInstant(NOON - DAY_MS)},
    ]);
    expect(result).toMatchObject({code: 'superseded', data: {name: 'Later'}});
  });

  it('are an administrator’s alone to write and preview', async () => {
    const forbidden = {code: 'forbidden'};
    await expect(
      lender.supervisor.save('metricDefinition', aMetric()),
    ).rejects.toMatchObject(forbidden);
    await expect(
      lender.supervisor.call(previewMetric, {body: aMetric()}),
    ).rejects.toMatchObject(forbidden);
  });

  it('that cannot be worked out are refused, naming the part', async () => {
    const faulty = [
      ['field', {aggregate: 'sum'}],
      ['field', {aggregate: 'avg', field: 'status'}],
      ['field', {aggregate: 'sum', field: 'sealed_form'}],
      ['field', {aggregate: 'sum', source: 'pings', field: 'numbers.income'}],
      ['numerator', {aggregate: 'rate'}],
      ['filter', {filter: {key: 'constructor', answered: true}}],
      ['filter', {filter: {key: 'amount', greater: 'lots'}}],
      ['filter', {filter: {key: 'productId', equals: 'loan'}}],
      ['filter', {filter: {key: 'status', equals: 'draft'}}],
      ['filter', {filter: {key: 'status', contains: 'app'}}],
      ['filter', {filter: {any: []}}],
      ['target', {target: -1}],
      ['target', {...conversion, target: 60}],
    ];
    for (const [part, changes] of faulty) {
      const refusal = {
        code: 'invalid_request',
        message: expect.stringMatching(`^${part}: `),
      };
      await expect(define(changes)).rejects.toMatchObject(refusal);
      await expect(
        lender.admin.call(previewMetric, {body: aMetric(changes)}),
      ).rejects.toMatchObject(refusal);
    }
  });

  it('are limited in number', async () => {
    await lender.admin.send(
      'metricDefinition',
      Array.from({length: MAX_METRICS}, () => aMetric()),
    );
    expect(await namesOnPhone()).toHaveLength(MAX_METRICS);
  });
});

it('refuses a day or period that does not exist', async () => {
  for (const query of [
    'day=2026-02-30',
    'day=0000-01-01',
    'day=9999-12-31',
    'period=year',
    'teamId=1',
  ]) {
    expect(
      (await lender.admin.request('GET', `/metrics?${query}`)).status,
    ).toBe(400);
  }
});
