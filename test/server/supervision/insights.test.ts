import {listInsights} from '@vereda/domain/supervision/wire';
import {startLender} from '../../support/lender';
import {anApplicant, anApplication, anAppointment} from '../../support/records';
import {aNote, fieldDayAt, north} from './support';
import {addWorkingAgent, plantProblems} from './team';

let lender, field, agents, records, template;

beforeAll(async () => {
  lender = await startLender();
  field = fieldDayAt(lender);
  ({agents, records, template} = await plantProblems(lender, field));
});
afterAll(() => lender.stop());

const insightsOf = async supervisor =>
  (await supervisor.call(listInsights, {})).insights;

async function addTeam() {
  const {id: teamId} = await lender.addTeam();
  return {
    supervisor: await lender.addUser('supervisor', {teamId}),
    add: (habits?) =>
      addWorkingAgent(lender, field, 'Irma Vega', {teamId, ...habits}),
  };
}

test('every planted problem is found, with its evidence, most urgent first', async () => {
  const {beto, late, absent, silent, faker, jumper, distant} = agents;
  expect(await insightsOf(lender.supervisor)).toMatchObject([
    {
      kind: 'likelyLate',
      agentId: late.id,
      appointmentIds: [records.farVisit.id],
      distanceM: 15_000,
    },
    {
      kind: 'offShift',
      agentId: absent.id,
      appointmentIds: records.waiting.map(({id}) => id),
    },
    {kind: 'silent', agentId: silent.id, battery: 6},
    {
      kind: 'mockedCheckIn',
      agentId: faker.id,
      appointmentId: records.fakeVisit.id,
    },
    {kind: 'mockedTrail', agentId: faker.id, count: 4},
    {kind: 'impossibleTrail', agentId: jumper.id, count: 1},
    {
      kind: 'sharedIdNumber',
      applicationId: records.captures[1].id,
      otherAgentId: beto.id,
    },
    {kind: 'ageingErrors', applicationId: records.failure.id, count: 1},
    {kind: 'distantCheckIn', agentId: distant.id, distanceM: 1000},
    {kind: 'ageingReferrals', applicationId: records.referral.id, count: 1},
  ]);
});

test('a team with only everyday mishaps hears nothing, of its own or of the other team', async () => {
  const {supervisor, add} = await addTeam();
  await add({fix: minute => (minute === -90 ? north(400) : {})});
  await add({
    fix: minute => (minute % 20 === 0 ? {...north(2), accuracyM: 2500} : {}),
  });
  await add({until: -24});
  const indoors = await add();
  await field.complete(indoors, 'Omar Puentes', -20, {
    ...north(0.4),
    accuracyM: 450,
  });
  await field.book(indoors, 'Nubia Cano', -5, {
    status: 'confirmed',
    ...north(2),
  });
  await field.book(indoors, 'Yolanda Parra', -60, north(6));
  await lender.submit(template, {updatedAt: field.inMinutes(0)}, indoors);

  expect(await insightsOf(supervisor)).toEqual([]);
});

test('an ID number shared with another team does not say with whom', async () => {
  const {supervisor, add} = await addTeam();
  const agent = await add();
  const {applicantId} = await lender.submit(template, {}, agent);
  const {idNumber} = await agent.find('applicant', applicantId);
  await agents.beto.save('applicant', anApplicant(agents.beto, {idNumber}));

  const insights = await insightsOf(supervisor);
  expect(insights).toMatchObject([{kind: 'sharedIdNumber', agentId: agent.id}]);
  expect(JSON.stringify(insights)).not.toContain(agents.beto.id);
});

test('two agents who apply for one applicant are flagged', async () => {
  const {supervisor, add} = await addTeam();
  const [first, second] = [await add(), await add()];
  const applicant = {
    id: (await lender.submit(template, {}, first)).applicantId,
  };
  await supervisor.save(
    'appointment',
    anAppointment(second, applicant, {start: field.inMinutes(120)}),
  );
  expect(await insightsOf(supervisor)).toEqual([]);

  const {id} = await second.save(
    'application',
    anApplication(second, applicant, template),
  );
  expect(await insightsOf(supervisor)).toMatchObject([
    {kind: 'sharedIdNumber'},
  ]);
  expect(await supervisor.find('application', id)).toMatchObject({
    duplicateId: true,
  });
});

test('an agent whose visits mostly fail stands out from a team whose visits do not', async () => {
  const {supervisor, add} = await addTeam();
  const team = [await add(), await add(), await add(), await add()];
  for (const [rank, agent] of team.entries()) {
    for (let visit = 0; visit < 20; visit++) {
      const status = visit < (rank === 0 ? 15 : 2) ? 'noShow' : 'completed';
      await field.book(agent, 'Omar Puentes', -3000, {status});
    }
  }
  expect(await insightsOf(supervisor)).toMatchObject([
    {kind: 'rateApart', agentId: team[0].id, part: 6, whole: 21, isWorse: true},
  ]);
});

test('a supervisor’s note deals with a doubt, and the agent’s own does not', async () => {
  const kinds = async () =>
    (await insightsOf(lender.supervisor)).map(({kind}) => kind);
  const note = () =>
    aNote(records.distantVisit, {createdAt: field.inMinutes(0)});
  await agents.distant.save('note', note());
  expect(await kinds()).toContain('distantCheckIn');
  await lender.supervisor.save('note', note());
  expect(await kinds()).not.toContain('distantCheckIn');
});
