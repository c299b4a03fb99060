import {MINUTE_MS} from '@vereda/domain/time/units';
import {codeMailedTo, mailsTo} from '../../support/mailedCodes';
import {anAppointment} from '../../support/records';
import {apply} from '../applications/steps';
import {expect, test, type Phone} from '../support';
import {choosePassword, seeTab} from './steps';

const EMAIL = 'luz@lender.example';

async function pick(phone: Phone, field: string, option: string) {
  await phone.press(new RegExp(`^${field}\\b`));
  await phone.press(new RegExp(`^${option}`));
}

async function openPerson(phone: Phone, {name}) {
  await phone.openTab('People');
  await phone.press(new RegExp(name));
}

test('an administrator invites someone, who accepts and lands in the app', async ({
  lender,
  openPhone,
}) => {
  const office = await openPhone(lender.admin);
  await office.openTab('People');
  await office.expectAccessible();
  await office.press('Invite someone');
  await office.fill('Full name', 'Luz Marina Rojas');
  await office.fill('Email', lender.agent.email);
  await office.press('Español');
  await office.press('Send invitation');
  await office.see('Another account uses this email');
  await office.expectAccessible();

  await office.fill('Email', 'Luz@Lender.example ');
  await office.goOffline();
  await office.press('Send invitation');
  await office.see('This needs a connection');
  await office.goOnline();
  await office.press('Send invitation');
  await office.press(/Luz Marina Rojas.*Invited/);
  await office.see('The code works until');
  await lender.server.services.db
    .updateTable('mailedCodes')
    .set({expiresAt: new Date(0).toISOString()})
    .execute();
  await office.press('Back');
  await office.press(/Luz Marina Rojas.*Invitation expired/);
  await office.press('Resend invitation');

  const phone = await openPhone();
  await phone.press('I have an invitation code');
  await phone.fill('Email', EMAIL);
  await phone.fill('Code', await codeMailedTo(lender.mail, EMAIL, 2));
  await choosePassword(phone);
  await phone.expectAccessible();
  await phone.press('Save and sign in');
  await phone.openTab('Settings');
  await phone.see('Field agent · Hills');
  expect(mailsTo(lender.mail, EMAIL)[0].subject).toBe('Tu invitación a Vereda');
});

test('deactivation warns first, then wipes the phone when it next connects', async ({
  lender,
  openPhone,
}) => {
  const {agent} = lender;
  const {applicantId: id} = await lender.submit(await lender.publishForm());
  await agent.save('appointment', anAppointment(agent, {id}));
  const phone = await openPhone();
  const newPhoneBytes = (await phone.rawStorage()).length;
  await phone.signIn(agent);
  await phone.goOffline();
  await apply(phone);

  const office = await openPhone(lender.admin);
  await openPerson(office, agent);
  await office.press('Deactivate');
  await office.see('Work not sent by now is lost for good');
  await office.see('reassign 1 open visit');
  await office.expectAccessible();
  await office.press('I understand what this does');
  await office.press('Deactivate');
  await office.see('This account is deactivated');

  await phone.goOnline();
  await phone.see('its data has been removed from this phone');
  expect((await phone.rawStorage()).length).toBeLessThan(newPhoneBytes + 200);
  expect(await lender.supervisor.download('application')).toHaveLength(1);

  await office.press('Reactivate');
  await office.see('Reactivate Ana Trujillo?');
  await office.press('Reactivate');
  await office.see('Account reactivated');
  await phone.signIn(agent);
});

test('signing a user out everywhere locks their phone until they sign in', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const phone = await openPhone(lender.agent);
  const office = await openPhone(lender.admin);
  await openPerson(office, lender.agent);
  await office.press('Sign out everywhere');
  await office.see('Unsent work is kept');
  await office.press('Sign out everywhere');
  await office.see('Signed out everywhere');

  await passTime(MINUTE_MS);
  await phone.see('Your sign-in has ended');
  await phone.unlock();
});

test('a role change warns of what it strands, and reaches the phone', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const phone = await openPhone(lender.supervisor);
  const office = await openPhone(lender.admin);
  await openPerson(office, lender.supervisor);
  await office.press('Edit details');
  await pick(office, 'Role', 'Field agent');
  await office.press('Save');
  await office.see('Hills will be left with no supervisor');
  await office.press('I understand what this does');
  await office.press('Change role');
  await office.see('Field agent · Hills');

  await passTime(MINUTE_MS);
  await seeTab(phone, 'Today');
});

test('a team is created, given a supervisor and removed', async ({
  lender,
  openPhone,
}) => {
  const office = await openPhone(lender.admin);
  await office.openTab('People');
  await office.press('Teams');
  await office.press('New team');
  await office.fill('Team name', ' hills');
  await office.press('Save');
  await office.see('Another team has this name');
  await office.fill('Team name', 'Valley');
  await pick(office, 'Supervisors', lender.supervisor.name);
  await office.press('Done');
  await office.press('Save');
  await office.press(/Valley.*Sergio/);
  expect(await lender.supervisor.download('team')).toHaveLength(2);

  await office.press('Delete team');
  await office.see('Delete “Valley”?');
  await office.press('Delete team');
  await office.see('Team deleted');
  await office.seeNo('Valley');
});

test('the last administrator is offered no way to remove themselves', async ({
  lender,
  openPhone,
}) => {
  const office = await openPhone(lender.admin);
  await openPerson(office, lender.admin);
  await office.see('The last administrator cannot be removed');
  await office.seeNo('Deactivate');
  await office.press('Edit details');
  await expect(office.page.getByRole('button', {name: /^Role/})).toBeDisabled();
});
