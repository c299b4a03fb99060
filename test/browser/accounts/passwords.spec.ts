import {MINUTE_MS} from '@vereda/domain/time/units';
import {codeMailedTo} from '../../support/mailedCodes';
import {apply, seePending} from '../applications/steps';
import {expect, test} from '../support';
import {
  choosePassword,
  loseNextReply,
  NEW_PASSWORD,
  seeTab,
  setPin,
  unlockWith,
} from './steps';

test('a forgotten password is reset from the lock screen, keeping unsent work and dropping the PIN', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await setPin(phone, lender.agent);
  await phone.openTab('Today');
  await phone.page.route('**/sync', route => route.abort());
  await apply(phone);
  await phone.reload({unlock: false});

  await phone.press('Forgot password');
  await phone.press('Send code');
  await phone.fill('Code', '0000 0000');
  await choosePassword(phone, 'password123');
  await phone.see('Too easy to guess');
  await choosePassword(phone);
  await phone.press('Save and sign in');
  await phone.see('That code is wrong or has expired');
  await phone.expectAccessible();

  await phone.fill('Code', await codeMailedTo(lender.mail, lender.agent.email));
  await phone.press('Save and sign in');
  await seePending(phone, 1);

  await phone.goOffline();
  await phone.reload({unlock: false});
  await unlockWith(phone, 'Password', NEW_PASSWORD);
  await seeTab(phone, 'Today');
});

test('a reset whose reply was lost finishes at the next press', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.fill('Email', ` ${lender.agent.email.toUpperCase()}`);
  await phone.press('Forgot password');
  await phone.press('Send code');
  await phone.fill('Code', await codeMailedTo(lender.mail, lender.agent.email));
  await choosePassword(phone);
  await loseNextReply(phone, '/auth/redeem');
  await phone.press('Save and sign in');
  await phone.see('This needs a connection');

  await phone.press('Save and sign in');
  await seeTab(phone, 'Today');
});

test('a changed password unlocks offline and the old one does not, even after a lost reply', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const phone = await openPhone(lender.agent);
  await phone.openTab('Settings');
  await phone.press('Change password');
  await phone.fill('Current password', lender.agent.password);
  await passTime(16 * MINUTE_MS);
  await phone.see('Vereda is locked');
  await unlockWith(phone, 'Password', lender.agent.password);
  await expect(phone.field('Current password')).toBeEmpty();

  await phone.fill('Current password', 'not my password');
  await choosePassword(phone);
  await phone.press('Save password');
  await phone.see('The current password is wrong');
  await phone.expectAccessible();

  await phone.fill('Current password', lender.agent.password);
  await loseNextReply(phone, '/auth/password');
  await phone.press('Save password');
  await phone.see('This needs a connection');
  await phone.press('Save password');
  await phone.see('Password changed');

  await phone.goOffline();
  await phone.press('Lock now');
  await unlockWith(phone, 'Password', lender.agent.password);
  await phone.see('That password is wrong');
  await unlockWith(phone, 'Password', NEW_PASSWORD);
  await seeTab(phone, 'Settings');
});
