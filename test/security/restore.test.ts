import {changePassword, requestResetCode} from '@vereda/domain/accounts/auth';
import {
  changeUser,
  resendInvitation,
  saveTeam,
} from '@vereda/domain/accounts/wire';
import {getMetrics} from '@vereda/domain/metrics/wire';
import {listReceipts} from '@vereda/server/privacy/receipts';
import {replayReceipts} from '@vereda/server/privacy/replay';
import {signInClient} from '../../dev/apiClient';
import {invite, NEW_PASSWORD, tryCode} from '../server/accounts/support';
import {openSite} from '../server/operations/site';
import {dump, restore} from '../support/backup';
import {eventually} from '../support/eventually';
import {capture} from '../support/fieldWork';
import {codeMailedTo, mailsTo} from '../support/mailedCodes';
import {anApplicant} from '../support/records';
import {TestPhone} from '../support/TestPhone';
import {rowsOf, untilIdle} from './support/database';
import {MARKED_FORM, marksIn} from './support/marks';
import {
  doMarkedWork,
  openedStorage,
  startLoggedLender,
} from './support/markedWork';
import {erase} from './support/requests';

let site;
let lender;

beforeAll(async () => {
  site = await openSite();
});
afterAll(() => site.close());
beforeEach(async () => {
  lender = await startLoggedLender('silent');
});
afterEach(() => lender.stop());

/** Runs one of the built server's commands on the lender's database. */
const command = (args, input?) =>
  site.run([args].flat(), {DATABASE_URL: lender.databaseUrl}, input);

const signInAgain = ({email, password}) =>
  signInClient(lender, email, password);

async function erasedPerson() {
  const {agent, admin} = lender;
  const applicant = await agent.save('applicant', anApplicant(agent));
  const backup = await dump(lender.databaseUrl);
  await erase(admin, 'applicant', applicant);
  return {applicant, backup};
}

test('with the live database lost, an old backup and the log bring back the work and none of the erased', async () => {
  const {agent, admin} = lender;
  const form = await lender.publishForm(MARKED_FORM);
  const leaver = await lender.addUser('agent');
  const colleague = await lender.addUser('agent');
  const phone = await TestPhone.signedIn(lender, agent);
  const leaversPhone = await TestPhone.signedIn(lender, leaver);
  const remotePhone = await TestPhone.signedIn(lender, colleague);
  const approve = async application => {
    await phone.syncNow();
    return lender.untilStatus(application, 'approved');
  };

  const inBackup = await doMarkedWork(phone, form);
  await approve(inBackup.application);
  const backup = await dump(lender.databaseUrl);
  const sinceBackup = await doMarkedWork(phone, form, {idNumber: '55501'});
  await approve(sinceBackup.application);
  const lost = await approve(await capture(phone, form));
  await phone.syncNow();

  // No phone hears of the erasures before the database is lost.
  await phone.setSignal(false);
  await remotePhone.setSignal(false);
  phone.records.save('applicant', {
    ...sinceBackup.applicant,
    idNumber: '55502',
  });
  await doMarkedWork(remotePhone, form, {idNumber: '55501'});
  lender.controls.clockOffsetMs = 10_000;
  await erase(admin, 'applicant', inBackup.applicant);
  await erase(admin, 'applicant', sinceBackup.applicant);
  await erase(admin, 'user', leaver);
  await eventually(() => lender.logLines.length === 3);

  await lender.restartServer(async () => {
    await restore(lender.databaseUrl, backup);
    const replayed = await command('finish-restore', lender.logLines.join(''));
    expect(replayed.output).toContain('Records erased again: 3.');
  });

  await leaversPhone.syncNow();
  expect(leaversPhone.state.reason).toBe('deactivated');
  await expect(signInAgain(leaver)).rejects.toMatchObject({status: 401});
  for (const [held, user] of [
    [phone, agent],
    [remotePhone, colleague],
  ]) {
    await held.setSignal(true);
    expect(held.state.phase).toBe('locked');
    await held.signIn(user);
    await held.syncNow();
    expect(held.unsent).toEqual([]);
    expect(marksIn(await openedStorage(held))).toEqual([]);
  }

  const supervisor = await signInAgain(lender.supervisor);
  expect(await lender.untilStatus(lost, 'approved', supervisor)).toMatchObject({
    coreRef: lost.coreRef,
  });
  expect(await supervisor.download('applicant')).toMatchObject([
    {id: lost.applicantId},
  ]);
  expect([...lender.core.accounts]).toHaveLength(3);
  const {metrics} = await supervisor.call(getMetrics, {
    query: {period: 'month'},
  });
  expect(metrics.map(({total}) => Number(total))).toContain(5000);
});

test.each([
  ['the live database', async () => (await command('list-receipts')).output],
  [
    'an administrator’s mail',
    () => eventually(() => lender.mail.inbox[0]?.text),
  ],
])(
  'receipts from %s do as well, and can be replayed twice',
  async (_, read) => {
    const {applicant, backup} = await erasedPerson();
    const receipts = await read();
    const {fullName, idNumber} = applicant;
    expect(marksIn(receipts, {fullName, idNumber})).toEqual([]);

    await lender.restartServer(() => restore(lender.databaseUrl, backup));
    expect(await lender.agent.download('applicant')).toHaveLength(1);
    for (const count of [1, 0]) {
      expect(await command('finish-restore', receipts)).toEqual({
        code: 0,
        output: expect.stringContaining(
          `Receipts read: 2. Records erased again: ${count}.`,
        ),
      });
    }
    const agent = await signInAgain(lender.agent);
    expect(await agent.download('applicant')).toEqual([]);
  },
);

test('a replay spares someone who has consented again since', async () => {
  const {agent, server} = lender;
  const {idNumber} = (await erasedPerson()).applicant;
  await agent.save('applicant', anApplicant(agent, {idNumber}));

  const now = new Date().toISOString();
  await replayReceipts(
    server.services,
    await listReceipts(server.services, now),
  );

  expect(await agent.download('applicant')).toMatchObject([{idNumber}]);
});

test('an invitation that the backup lacks gives the same id again, and an erased user’s is not reused', async () => {
  const backup = await dump(lender.databaseUrl);
  const inviteLuz = () => invite(lender, 'luz@lender.example');
  const {id} = await inviteLuz();
  await erase(lender.admin, 'user', {id});
  expect((await inviteLuz()).id).not.toBe(id);
  const now = new Date().toISOString();
  const receipts = await listReceipts(lender.server.services, now);

  await lender.restartServer(() => restore(lender.databaseUrl, backup));
  expect((await inviteLuz()).id).toBe(id);
  expect(await replayReceipts(lender.server.services, receipts)).toMatchObject({
    erased: 0,
  });
});

test('a forged, cut or missing receipt stops the replay, and erases nobody', async () => {
  const {agent} = lender;
  const {applicant} = await erasedPerson();
  const bystander = await agent.save('applicant', anApplicant(agent));
  const {output: receipts} = await command('list-receipts');

  for (const [input, complaint] of [
    [receipts.replace(applicant.id, bystander.id), 'receipt on line 1'],
    [receipts.slice(0, -40), 'receipt on line 2'],
    ['the wrong file', 'no receipt'],
  ]) {
    expect(await command('finish-restore', input)).toEqual({
      code: 1,
      output: expect.stringContaining(complaint),
    });
  }
  expect(await agent.download('applicant')).toHaveLength(1);
});

test('a backup’s only administrator is erased again, and another can be created', async () => {
  const backup = await dump(lender.databaseUrl);
  const successor = await lender.addUser('admin');
  await erase(successor, 'user', lender.admin);
  const {output: receipts} = await command('list-receipts');

  await lender.restartServer(() => restore(lender.databaseUrl, backup));
  const {output} = await command('finish-restore', receipts);
  await command(['create-admin', successor.email, 'Luz'], successor.password);

  expect(output).toContain('Run create-admin');
  await expect(signInAgain(lender.admin)).rejects.toMatchObject({status: 401});
  expect(await signInAgain(successor)).toMatchObject({role: 'admin'});
});

test.each([
  ['the live database', async () => (await command('list-receipts')).output],
  [
    'the log',
    () =>
      eventually(
        () => lender.logLines.length === 3 && lender.logLines.join(''),
      ),
  ],
])(
  'with receipts from %s, a restore lets no former employee back in, and shuts out none who returned',
  async (_, read) => {
    const {admin, agent: leaver, supervisor: returner} = lender;
    const backup = await dump(lender.databaseUrl);
    const setActive = ({id}, active) =>
      admin.call(changeUser, {params: {id}, body: {active}});
    await setActive(returner, false);
    await setActive(leaver, false);
    await setActive(returner, true);
    const receipts = await read();

    await lender.restartServer(() => restore(lender.databaseUrl, backup));
    const {output} = await command('finish-restore', receipts);

    expect(output).toContain(`${leaver.email}: Deactivated again.`);
    for (const attempt of [
      () => signInAgain(leaver),
      () => leaver.download('applicant'),
    ]) {
      await expect(attempt()).rejects.toMatchObject({code: 'user_deactivated'});
    }
    expect(await signInAgain(returner)).toMatchObject({active: true});
  },
);

test('a restore gives back no role, team, email or password that was changed since the backup', async () => {
  const {admin: demoted, supervisor, agent: renewed, team, nobody} = lender;
  const successor = await lender.addUser('supervisor');
  const moved = await lender.addUser('agent');
  const readdressed = await lender.addUser('agent');
  const settled = await lender.addUser('agent');
  const valley = await lender.addTeam();
  const change = (admin, {id}, body) =>
    admin.call(changeUser, {params: {id}, body});
  await change(demoted, settled, {teamId: valley.id});
  await untilIdle(lender);
  const backup = await dump(lender.databaseUrl);

  await change(demoted, successor, {role: 'admin'});
  await change(successor, demoted, {role: 'supervisor'});
  await change(successor, moved, {teamId: valley.id});
  await change(successor, readdressed, {email: 'new@lender.example'});
  await successor.call(saveTeam, {
    params: team,
    body: {...team, supervisorIds: []},
  });
  await renewed.call(changePassword, {
    body: {currentPassword: renewed.password, password: NEW_PASSWORD},
  });
  await untilIdle(lender);

  await lender.restartServer(() => restore(lender.databaseUrl, backup));
  const {output} = await command('finish-restore', lender.logLines.join(''));

  expect(output).toContain(`${demoted.email}: Their role had changed.`);
  expect(await signInAgain(demoted)).toMatchObject({role: 'agent'});
  for (const user of [demoted, supervisor, moved]) {
    expect(await (await signInAgain(user)).download('team')).toEqual([]);
  }
  expect(await signInAgain(settled)).toMatchObject({teamId: valley.id});
  for (const user of [readdressed, renewed]) {
    await expect(signInAgain(user)).rejects.toMatchObject({status: 401});
    await nobody.call(requestResetCode, {body: {email: user.email}});
  }
  await untilIdle(lender);
  expect(mailsTo(lender.mail, readdressed.email)).toEqual([]);

  // Each has a way back in.
  await command(['create-admin', successor.email, 'Luz'], NEW_PASSWORD);
  const admin = await signInAgain({...successor, password: NEW_PASSWORD});
  const corrected = await change(admin, readdressed, {
    email: 'new@lender.example',
  });
  await admin.call(resendInvitation, {params: corrected});
  for (const {id, email} of [corrected, renewed]) {
    await tryCode(nobody, email, await codeMailedTo(lender.mail, email));
    expect(await signInAgain({email, password: NEW_PASSWORD})).toMatchObject({
      id,
    });
  }
});

test('a server starts on a loaded dump only once the restore is finished', async () => {
  const environment = {DATABASE_URL: lender.databaseUrl};
  const backup = await dump(lender.databaseUrl);
  await lender.restartServer(() => restore(lender.databaseUrl, backup));

  await command('finish-restore', 'the wrong file');
  expect(await command('serve')).toEqual({
    code: 1,
    output: expect.stringContaining('Run finish-restore'),
  });

  await command(['finish-restore', '--no-receipts']);
  await rowsOf(lender, 'vacuum (full, freeze) origin');
  await (await site.serve(environment)).stop();
  await expect(lender.agent.download('user')).rejects.toMatchObject({
    status: 401,
  });
});
