import {
  changeUser,
  readUserActivity,
  signOutEverywhere,
} from '@vereda/domain/accounts/wire';
import {DAY_MS} from '@vereda/domain/time/units';
import {eraseUser} from '@vereda/server/accounts/users';
import {startLender, type Lender} from '../../support/lender';
import {anAppointment} from '../../support/records';
import {invite, outcome, times, trySignIn, tryToken} from './support';
import {signInClient} from '../../../dev/apiClient';

let lender: Lender;
beforeEach(async () => {
  lender = await startLender();
});
afterEach(() => lender.stop());

const change = ({id}, body, by = lender.admin) =>
  outcome(by.call(changeUser, {params: {id}, body}));
const erase = ({id}) =>
  outcome(lender.server.services.write(tx => eraseUser(tx, id)));

it('tells every token of a deactivated user so, even an expired one', async () => {
  const {agent, nobody} = lender;
  await change(agent, {active: false});
  lender.controls.clockOffsetMs = 60 * DAY_MS;
  expect(await tryToken(agent)).toBe('user_deactivated');
  expect(await trySignIn(nobody, agent.email, agent.password)).toBe(
    'user_deactivated',
  );
  expect(await trySignIn(nobody, agent.email, 'a guess')).toBe(
    'wrong_credentials',
  );
});

it('revives no token on reactivation, not even one issued during the deactivation', async () => {
  const {agent} = lender;
  const racing = times(12, () =>
    signInClient(lender, agent.email, agent.password).catch(() => agent),
  );
  await change(agent, {active: false});
  const clients = await Promise.all([agent, ...racing]);
  await change(agent, {active: true});

  expect(new Set(await Promise.all(clients.map(tryToken)))).toEqual(
    new Set(['unauthenticated']),
  );
  expect(await trySignIn(lender.nobody, agent.email, agent.password)).toBe(
    'ok',
  );
});

it('signs one user out everywhere, and records who did what', async () => {
  const {admin, agent, supervisor} = lender;
  await admin.call(signOutEverywhere, {params: {id: agent.id}});
  expect(await tryToken(agent)).toBe('unauthenticated');
  expect(await tryToken(supervisor)).toBe('ok');

  await change(agent, {role: 'admin'});
  await change(agent, {name: 'Ana T.', role: 'admin', active: false});
  const entries = await lender.server.services.db
    .selectFrom('auditLog')
    .select(['actorId', 'action'])
    .where('subjectId', '=', agent.id)
    .orderBy('seq')
    .execute();
  expect(entries).toEqual(
    [
      'signedOutEverywhere',
      'userMadeAdmin',
      'userChanged',
      'userDeactivated',
    ].map(action => ({
      actorId: admin.id,
      action,
    })),
  );
});

it('keeps the last administrator, though another has been invited', async () => {
  await invite(lender, 'next@lender.example', {role: 'admin'});
  expect(await change(lender.admin, {active: false})).toBe('last_admin');
  expect(await change(lender.admin, {role: 'supervisor'})).toBe('last_admin');
  expect(await erase(lender.admin)).toBe('last_admin');
  expect(await change(lender.admin, {name: 'Marta I.'})).toBe('ok');
});

it.each([
  ['deactivate each other', {active: false}, 1],
  ['demote each other', {role: 'agent'}, 1],
  ['deactivate themselves', {active: false}, 0],
])(
  'leaves one of two administrators who %s at once',
  async (_what, body, shift) => {
    let survivor = lender.admin;
    for (let round = 0; round < 6; round++) {
      const pair = [survivor, await lender.addUser('admin')];
      const outcomes = await Promise.all(
        pair.map((target, index) =>
          change(target, body, pair[(index + shift) % 2]),
        ),
      );
      expect(outcomes.filter(code => code === 'ok')).toHaveLength(1);
      survivor = pair[outcomes.findIndex(code => code !== 'ok')];
    }
    const users = await survivor.download('user');
    expect(
      users.filter(({role, active}) => role === 'admin' && active),
    ).toMatchObject([{id: survivor.id}]);
  },
);

it('shows a user’s last sync and counts their open work', async () => {
  const {admin, agent} = lender;
  const activity = () => admin.call(readUserActivity, {params: {id: agent.id}});
  expect(await activity()).toEqual({
    openWork: {visits: 0, drafts: 0, undecided: 0},
  });

  await lender.connectCore();
  const template = await lender.publishForm();
  const {applicantId: id} = await lender.submit(template, {status: 'draft'});
  for (const [mode, status] of [
    ['approve', 'approved'],
    ['refer', 'referred'],
  ]) {
    lender.core.setMode(mode);
    await lender.untilStatus(await lender.submit(template), status);
  }
  await agent.save('appointment', anAppointment(agent, {id}));
  await agent.save(
    'appointment',
    anAppointment(agent, {id}, {status: 'cancelled', cancelReason: 'Rain'}),
  );
  expect(await activity()).toEqual({
    lastSyncAt: expect.any(String),
    openWork: {visits: 1, drafts: 1, undecided: 1},
  });
});

it('erases a user for good, and frees their email', async () => {
  const {admin, agent, supervisor, team} = lender;
  await erase(agent);
  expect(await tryToken(agent)).toBe('user_deactivated');
  expect(await supervisor.find('user', agent.id)).toMatchObject({
    name: 'Erased user',
    email: '',
    active: false,
    erased: true,
    teamId: team.id,
  });
  const stored = JSON.stringify(
    await lender.server.services.db.selectFrom('users').selectAll().execute(),
  );
  expect(stored).not.toContain(agent.name);
  expect(stored).not.toContain(agent.email);
  expect(await change(agent, {active: true})).toBe('erased');
  expect(await outcome(invite(lender, agent.email))).toBe('ok');
  expect(await erase(agent)).toBe('ok');

  await erase(supervisor);
  expect((await admin.find('team', team.id)).supervisorIds).toEqual([]);
});
