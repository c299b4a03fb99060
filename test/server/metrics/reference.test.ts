import {randomUUID} from 'node:crypto';
import {getMetrics, getRanking} from '@vereda/domain/metrics/wire';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import {changeInstitution} from '@vereda/domain/institution/wire';
import {startLender, type Lender} from '../../support/lender';
import {anApplicant} from '../../support/records';
import {randomDefinitions, randomWork} from './randomWork';
import {referenceValue, toFacts} from './reference';

const NOW = Date.parse('2026-04-15T09:00:00Z');
const TODAY = '2026-04-15';

// What is asked, the days that count, and the days that they are compared with.
const QUESTIONS = [
  ['day', '03-08', '03-08', '03-08', '03-07', '03-07'],
  ['day', '04-01', '04-01', '04-01', '03-31', '03-31'],
  ['week', '04-05', '03-30', '04-05', '03-23', '03-29'],
  ['week', '04-15', '04-13', '04-15', '04-06', '04-08'],
  ['month', '03-31', '03-01', '03-31', '02-01', '02-28'],
  ['month', '04-01', '04-01', '04-15', '03-01', '03-15'],
].map(([period, ...dates]) => {
  const [day, ...ends] = dates.map(date => `2026-${date}`);
  return {
    query: {period, day},
    counted: ends.slice(0, 2),
    compared: ends.slice(2),
  };
});

async function store({db}, work, applicantId: string) {
  const at = toInstant(NOW);
  const insert = (table: string, rows, rest) =>
    db
      .insertInto(table)
      .values(rows.map(row => ({...row, ...rest()})))
      .execute();
  const record = () => ({id: randomUUID(), applicantId, updatedAt: at});
  await insert('applications', work.applications, () => ({
    ...record(),
    templateId: applicantId,
    templateVersion: 1,
    attempt: 0,
    timeline: '[]',
    createdAt: at,
    syncedAt: at,
  }));
  await insert('appointments', work.appointments, () => ({
    ...record(),
    history: '[]',
  }));
  await insert('pingDays', work.pings, () => ({
    mocked: 0,
    jumps: 0,
    tripM: 0,
    tripMs: 0,
  }));
}

// Havana skips midnight on 8 March, Santiago repeats the last hour of 4 April, and
// Lord Howe turns its clocks back by half an hour on 5 April.
describe.each([
  ['America/Havana', 1],
  ['America/Santiago', 2],
  ['Australia/Lord_Howe', 3],
])('on random work in %s', (timeZone, seed) => {
  let lender: Lender;
  let facts, applicant, everyone: string[];

  beforeAll(async () => {
    lender = await startLender({ports: {clock: {now: () => NOW}}});
    const valley = await lender.addTeam();
    everyone = [
      lender.agent,
      await lender.addUser('agent'),
      await lender.addUser('agent', {teamId: valley.id}),
    ].map(({id}) => id);
    await lender.admin.call(changeInstitution, {body: {timeZone}});
    for (const definition of randomDefinitions(seed)) {
      await lender.admin.save('metricDefinition', definition);
    }
    applicant = await lender.agent.save('applicant', anApplicant(lender.agent));
    const work = randomWork(everyone, NOW + 3 * DAY_MS, seed);
    await store(lender.server.services, work, applicant.id);
    facts = toFacts(work, timeZone);
  });
  afterAll(() => lender.stop());

  async function expectReference(viewer, agentIds: string[]) {
    for (const {query, counted, compared} of QUESTIONS) {
      const {metrics} = await viewer.call(getMetrics, {query});
      expect(metrics).toHaveLength(29);
      for (const {definition, value, previous, series} of metrics) {
        const over = days => referenceValue(facts, definition, agentIds, days);
        expect({query, definition, value, previous, series}).toEqual({
          query,
          definition,
          value: over(counted),
          previous: over(compared),
          series: series.map(({day}) => ({
            day,
            value: day > TODAY ? null : over([day, day]),
          })),
        });
      }
    }
  }

  it('every figure equals a plain calculation', async () => {
    await expectReference(lender.admin, everyone);
    await expectReference(lender.supervisor, everyone.slice(0, 2));
  });

  it('every ranking equals a plain calculation', async () => {
    const {query, counted} = QUESTIONS[2];
    for (const definition of await lender.admin.download('metricDefinition')) {
      const {places} = await lender.admin.call(getRanking, {
        params: definition,
        query,
      });
      expect(new Map(places.map(({id, value}) => [id, value]))).toEqual(
        new Map(
          everyone.map(id => [
            id,
            referenceValue(facts, definition, [id], counted),
          ]),
        ),
      );
    }
  });

  it('no figure changes when the applicant is erased', async () => {
    const {write, subjects} = lender.server.services;
    await write(async tx => {
      for (const subject of subjects) {
        await subject.eraseApplicants?.(tx, [applicant.id]);
      }
    });
    expect(await lender.agent.download('applicant')).toEqual([]);
    await expectReference(lender.admin, everyone);
  });
});
