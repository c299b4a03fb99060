import {startLender, type Lender} from '../../support/lender';
import {anApplication, anAppointment} from '../../support/records';
import {aReassignment, book, minutesAgo, resultOf} from './support';

let lender: Lender;
let supervisor, ana, beto, carla;
beforeAll(async () => {
  lender = await startLender();
  ({supervisor, agent: ana} = lender);
  beto = await lender.addUser('agent');
  carla = await lender.addUser('agent');
});
afterAll(() => lender.stop());

const agentOf = async visit =>
  (await supervisor.find('appointment', visit.id)).agentId;

it('moves the visit and its applicant from one agent to the other', async () => {
  const visit = await book(supervisor, {status: 'confirmed'}, ana);
  const order = await supervisor.save(
    'reassignment',
    aReassignment(visit, beto),
  );

  expect(await ana.find('appointment', visit.id)).toBeUndefined();
  expect(await ana.find('applicant', visit.applicantId)).toBeUndefined();
  expect(await beto.find('applicant', visit.applicantId)).toBeDefined();
  expect(await beto.find('appointment', visit.id)).toEqual({
    ...visit,
    agentId: beto.id,
    history: [
      {
        kind: 'reassigned',
        at: order.updatedAt,
        fromAgentId: ana.id,
        toAgentId: beto.id,
      },
    ],
  });
});

it('tells a former agent nothing newer when their edit of the applicant comes too late', async () => {
  const visit = await book(supervisor, {}, ana);
  const applicant = await ana.find('applicant', visit.applicantId);
  await supervisor.save('reassignment', aReassignment(visit, beto));
  await beto.save('applicant', {
    ...applicant,
    address: 'A new home',
    updatedAt: minutesAgo(0),
  });

  const late = {...applicant, updatedAt: minutesAgo(5)};
  expect(await resultOf(ana, 'applicant', late)).toMatchObject({
    code: 'superseded',
    data: {address: applicant.address},
  });
  expect(await resultOf(supervisor, 'applicant', late)).toMatchObject({
    code: 'superseded',
    data: {address: 'A new home'},
  });
});

it('leaves the applicant with a former agent for as long as their other work names them', async () => {
  const template = await lender.publishForm();
  const created = await book(ana);
  const revisited = await book(supervisor, {}, ana);
  const applied = await book(supervisor, {}, ana);
  await ana.save(
    'appointment',
    anAppointment(ana, {id: revisited.applicantId}),
  );
  const draft = await ana.save(
    'application',
    anApplication(ana, {id: applied.applicantId}, template, {status: 'draft'}),
  );

  for (const visit of [created, revisited, applied]) {
    await supervisor.save('reassignment', aReassignment(visit, beto));
    expect(await ana.find('applicant', visit.applicantId)).toBeDefined();
  }

  await ana.send('application', [draft], 'delete');
  expect(await ana.find('applicant', draft.applicantId)).toBeUndefined();
});

it('leaves a moved visit with its new agent when the former one confirms it offline', async () => {
  const visit = await book(supervisor, {}, ana);
  await supervisor.save('reassignment', aReassignment(visit, beto, 10));

  const late = {...visit, status: 'confirmed', updatedAt: minutesAgo(5)};
  for (let sent = 0; sent < 2; sent++) {
    const {code, data} = await resultOf(ana, 'appointment', late);
    expect([code, data]).toEqual(['reassigned', undefined]);
  }
  expect(await supervisor.find('appointment', visit.id)).toMatchObject({
    agentId: beto.id,
    status: 'scheduled',
    history: [
      {kind: 'reassigned'},
      {
        kind: 'formerAgent',
        at: late.updatedAt,
        agentId: ana.id,
        status: 'confirmed',
      },
    ],
  });
});

it('does not pass a reopened visit’s check-in on to its new agent', async () => {
  const visit = await book(ana, {status: 'checkedIn'});
  await supervisor.save('appointment', {
    ...visit,
    status: 'scheduled',
    updatedAt: minutesAgo(5),
  });
  await supervisor.save('reassignment', aReassignment(visit, beto));

  const {checkIn, history} = await beto.find('appointment', visit.id);
  expect(checkIn).toBeUndefined();
  expect(history).toMatchObject([
    {agentId: ana.id, status: 'checkedIn'},
    {kind: 'reassigned'},
  ]);
});

it('never lets a resent or delayed order undo a later one', async () => {
  const visit = await book(ana);
  const unstamped = {...aReassignment(visit, beto), updatedAt: undefined};
  await supervisor.save('reassignment', unstamped);
  await supervisor.save('reassignment', aReassignment(visit, carla));

  await supervisor.save('reassignment', unstamped);
  await supervisor.save('reassignment', aReassignment(visit, ana, 30));
  expect(await agentOf(visit)).toBe(carla.id);
});

it('ends with the latest of several orders that race', async () => {
  const visit = await book(supervisor, {}, ana);
  await Promise.all(
    [carla, beto, ana, beto].map((agent, age) =>
      supervisor.save('reassignment', aReassignment(visit, agent, age)),
    ),
  );
  expect(await agentOf(visit)).toBe(carla.id);
  for (const former of [ana, beto]) {
    expect(await former.find('applicant', visit.applicantId)).toBeUndefined();
  }
});

it('refuses to move a visit that has begun', async () => {
  const visit = await book(ana, {status: 'checkedIn'});
  const {code} = await resultOf(
    supervisor,
    'reassignment',
    aReassignment(visit, beto),
  );
  expect(code).toBe('wrong_state');
});

it('refuses to move a visit to a deactivated agent', async () => {
  const gone = await lender.addUser('agent');
  await lender.server.services.db
    .updateTable('users')
    .set({active: false})
    .where('id', '=', gone.id)
    .execute();
  const visit = await book(ana);
  const {code} = await resultOf(
    supervisor,
    'reassignment',
    aReassignment(visit, gone),
  );
  expect(code).toBe('wrong_state');
});

it('moves visits only for a supervisor, and only within their teams', async () => {
  const {id: teamId} = await lender.addTeam();
  const stranger = await lender.addUser('supervisor', {teamId});
  const outsider = await lender.addUser('agent', {teamId});
  const visit = await book(ana);

  for (const [sender, agent] of [
    [ana, beto],
    [stranger, outsider],
    [supervisor, outsider],
  ]) {
    const {code} = await resultOf(
      sender,
      'reassignment',
      aReassignment(visit, agent),
    );
    expect(code).toBe('forbidden');
  }
  expect(await agentOf(visit)).toBe(ana.id);
});
