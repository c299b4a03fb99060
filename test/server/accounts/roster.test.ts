import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {changeUser, removeTeam, saveTeam} from '@vereda/domain/accounts/wire';
import {ROLES} from '@vereda/domain/records/user';
import {pullChanges} from '@vereda/domain/wire/sync';
import {startLender, type Lender} from '../../support/lender';
import {anApplicant, anAppointment} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';
import {outcome} from './support';

let lender: Lender;
beforeEach(async () => {
  lender = await startLender();
});
afterEach(() => lender.stop());

const change = ({id}, body) =>
  lender.admin.call(changeUser, {params: {id}, body});
const putTeam = (id, supervisors, name = 'Valley') =>
  lender.admin.call(saveTeam, {
    params: {id},
    body: {name, supervisorIds: supervisors.map(user => user.id)},
  });
const dropTeam = id => lender.admin.call(removeTeam, {params: {id}});
const inIdOrder = records =>
  [...records].sort((a, b) => a.id.localeCompare(b.id));

/** Keeps a copy of users and teams from the feed alone, as a phone does. */
function follow(client) {
  const held = new Map();
  let since;
  return async () => {
    const {changes, cursor, reset} = await client.call(pullChanges, {
      query: {since},
    });
    since = cursor;
    if (reset) {
      held.clear();
    }
    changes
      .filter(({entity}) => entity === 'user' || entity === 'team')
      .forEach(({entityId, data}) => held.set(entityId, data));
    return inIdOrder([...held.values()].filter(Boolean));
  };
}

it('keeps supervisors, teams and every phone in step through any changes', async () => {
  const people = [
    lender.agent,
    lender.supervisor,
    await lender.addUser('agent'),
    await lender.addUser('supervisor'),
  ];
  const [readAll, ...phones] = [lender.admin, ...people].map(follow);
  const aTeamId = fc.constantFrom(lender.team.id, randomUUID(), randomUUID());
  const aName = fc.constantFrom('North', 'South', 'East');
  const aStep = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.tuple(
        fc.constant(change),
        fc.constantFrom(...people.map(({id}) => ({id}))),
        fc.record(
          {
            role: fc.constantFrom(...ROLES, 'supervisor'),
            teamId: fc.option(aTeamId),
            name: aName,
          },
          {requiredKeys: []},
        ),
      ),
    },
    {
      weight: 4,
      arbitrary: fc.tuple(
        fc.constant(putTeam),
        aTeamId,
        fc.subarray(
          people.map(({id}) => ({id})),
          {maxLength: 2},
        ),
        aName,
      ),
    },
    fc.tuple(fc.constant(dropTeam), aTeamId),
  );

  for (const [step, ...input] of fc.sample(aStep, 150)) {
    expect(await outcome(step(...input))).toMatch(
      /ok|not_found|in_use|invalid_request/,
    );
    const all = await readAll();
    for (const [index, {id}] of people.entries()) {
      const {role, teamId} = all.find(record => record.id === id);
      const led = all
        .filter(team => team.supervisorIds?.includes(id))
        .map(team => team.id);
      expect(
        role === 'supervisor' && teamId
          ? led.includes(teamId)
          : led.length === 0,
      ).toBe(true);
      expect(await phones[index]()).toEqual(
        all.filter(
          record =>
            role === 'admin' ||
            [id, teamId, ...led].includes(record.id) ||
            (record.role === 'agent' && led.includes(record.teamId)),
        ),
      );
    }
  }
});

it('lets a supervisor cover a second team, which stays when their own changes', async () => {
  const {supervisor, team, admin} = lender;
  const covered = await putTeam(randomUUID(), [supervisor]);
  const next = await putTeam(randomUUID(), []);
  await change(supervisor, {teamId: next.id});
  expect((await supervisor.download('team')).map(({id}) => id).sort()).toEqual(
    [covered.id, next.id].sort(),
  );
  expect((await admin.find('team', team.id)).supervisorIds).toEqual([]);

  await dropTeam(next.id);
  expect((await admin.find('user', supervisor.id)).teamId).toBe(covered.id);
});

it('refuses an agent as supervisor, an unknown team, and removing a team with agents', async () => {
  const {agent, team} = lender;
  expect(await outcome(putTeam(team.id, [agent]))).toBe('invalid_request');
  expect(await outcome(change(agent, {teamId: randomUUID()}))).toBe(
    'not_found',
  );
  expect(await outcome(change({id: randomUUID()}, {name: 'Nobody'}))).toBe(
    'not_found',
  );
  expect(await outcome(change(agent, {email: lender.admin.email}))).toBe(
    'email_taken',
  );
  expect(await outcome(dropTeam(team.id))).toBe('in_use');
  expect(await change(agent, {})).toMatchObject({
    teamId: team.id,
    email: agent.email,
  });
});

it('keeps open visits in a supervisor’s sight until they are closed', async () => {
  const {agent, supervisor, team} = lender;
  const applicant = await agent.save('applicant', anApplicant(agent));
  const {id} = await agent.save('appointment', anAppointment(agent, applicant));
  for (const body of [{role: 'supervisor'}, {role: 'admin'}, {teamId: null}]) {
    expect(await outcome(change(agent, body))).toBe('open_visits');
  }
  await change(agent, {active: false});
  expect(await outcome(dropTeam(team.id))).toBe('open_visits');

  await supervisor.save('appointment', {
    ...(await supervisor.find('appointment', id)),
    status: 'cancelled',
    cancelReason: 'The agent has left',
    updatedAt: undefined,
  });
  expect(await outcome(dropTeam(team.id))).toBe('ok');
});

it('leaves the roster to administrators', async () => {
  for (const user of [lender.agent, lender.supervisor]) {
    const promotion = user.call(changeUser, {
      params: {id: user.id},
      body: {role: 'admin'},
    });
    expect(await outcome(promotion)).toBe('forbidden');
  }
});

it('moves an agent’s work from the old supervisor’s phone to the new one’s', async () => {
  const valley = await lender.addTeam();
  await lender.submit(await lender.publishForm());
  const phones = [
    await TestPhone.signedIn(lender, lender.supervisor),
    await TestPhone.signedIn(
      lender,
      await lender.addUser('supervisor', {teamId: valley.id}),
    ),
  ];
  const held = () => phones.map(({records}) => records.all('applicant').length);
  expect(held()).toEqual([1, 0]);

  await change(lender.agent, {teamId: valley.id});
  await Promise.all(phones.map(phone => phone.syncNow()));
  expect(held()).toEqual([0, 1]);
});

it('takes every applicant off the phone of an agent who becomes an administrator', async () => {
  await lender.submit(await lender.publishForm());
  const phone = await TestPhone.signedIn(lender, lender.agent);
  expect(phone.records.all('applicant')).toHaveLength(1);

  await change(lender.agent, {role: 'admin'});
  await phone.syncNow();
  expect(phone.workspace.user().role).toBe('admin');
  expect([
    ...phone.records.all('applicant'),
    ...phone.records.all('application'),
    ...phone.unsent,
  ]).toEqual([]);
});
