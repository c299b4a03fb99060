import {DAY_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {MAX_OFFLINE_TRIES} from '../../../src/core/session/TryMarks';
import {apply, NAME, seePending, syncNow} from '../applications/steps';
import {expect, test} from '../support';
import {PIN, seeTab, setPin, unlockWith} from './steps';

test('the phone locks after 15 idle minutes, and its PIN opens it offline until too many are wrong', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await setPin(phone, lender.agent);

  await passTime(13 * MINUTE_MS);
  await phone.openTab('Applications');
  await passTime(13 * MINUTE_MS);
  await seeTab(phone, 'Applications');
  await passTime(2 * MINUTE_MS);
  await phone.see('Vereda is locked');
  await expect(phone.page.getByRole('tab')).toHaveCount(0);

  await phone.page.keyboard.type('000000');
  await phone.see('That PIN is wrong');
  await phone.page.keyboard.type(PIN);
  await seeTab(phone, 'Applications');

  for (let tries = 0; tries < MAX_OFFLINE_TRIES; tries++) {
    await passTime(20 * MINUTE_MS);
    await phone.seeNo('Try again in');
    await phone.fill('PIN', '000000');
    await phone.see(/That PIN is wrong|you need a connection/);
  }
  await expect(phone.field('Password')).toBeEmpty();
  await phone.seeNo('That password is wrong');
});

test('an unsaved sheet waits behind the lock for its user, and for nobody else', async ({
  lender,
  openPhone,
  passTime,
}) => {
  await lender.publishForm();
  const colleague = await lender.addUser('agent');
  const phone = await openPhone(lender.agent);
  const typedName = phone.page.getByLabel('Full name');
  await phone.press('New application');
  await phone.press('New applicant');
  await phone.fill('Full name', NAME);

  lender.controls.clockOffsetMs += 31 * DAY_MS;
  await syncNow(phone);
  await phone.see('Your sign-in has ended');
  await expect(typedName).toBeHidden();
  await phone.unlock();
  await expect(phone.field('Full name')).toHaveValue(NAME);

  await passTime(16 * MINUTE_MS);
  await phone.press('Sign in as someone else');
  await phone.signIn(colleague);
  await seeTab(phone, 'Today');
  await expect(typedName).not.toBeAttached();
});

test('a PIN is changed or removed only with the password, whose wrong tries slow down', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const phone = await openPhone(lender.agent);
  await setPin(phone, lender.agent);
  await phone.press('Change or remove PIN');
  for (const guess of [PIN, 'a guess', 'another guess']) {
    await unlockWith(phone, 'Password', guess);
    await phone.see('That password is wrong');
  }
  await phone.see('Too many wrong tries');
  await passTime(MINUTE_MS);
  await phone.seeNo('Too many wrong tries');

  await unlockWith(phone, 'Password', lender.agent.password);
  await phone.fill('New PIN', '123456');
  await phone.press('Save PIN');
  await phone.see('Too easy to guess');
  await phone.see('The two PINs differ');
  await phone.see('Correct the 2 marked fields');
  await phone.expectAccessible();

  await passTime(16 * MINUTE_MS);
  await phone.fill('PIN', PIN);
  await phone.see('Change or remove PIN');
  await phone.seeNo('New PIN');
  await unlockWith(phone, 'Password', lender.agent.password);
  await phone.press('Remove PIN');
  await phone.press('Lock now');
  await phone.see('Vereda is locked');
  await expect(phone.field('PIN')).toBeHidden();
});

test('signing out with unsent work leads to that work, and destroys it only when told to', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await apply(phone);
  await phone.reload();
  await phone.openTab('Settings');

  await phone.press('Sign out');
  await phone.see('You have unsent work');
  await phone.expectAccessible();
  await phone.press('See unsent work');
  await phone.see(NAME);

  await phone.press('Back');
  await phone.press('Sign out');
  await phone.press('Discard and sign out');
  await phone.press('Discard');
  await phone.see('I have an invitation code');
  await phone.goOnline();
  await phone.signIn(lender.agent);
  await seePending(phone, 0);
  expect(await lender.agent.download('application')).toEqual([]);
});

test('the sign-out warning lifts once the work has been sent', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await apply(phone, '900');
  await phone.press('Back');
  await phone.openTab('Settings');
  await phone.press('Sign out');
  await phone.see('only on this phone');

  await phone.goOnline();
  await phone.see('All your work has been sent');
  await phone.press('Sign out');
  await phone.see('I have an invitation code');
  expect(await lender.agent.download('application')).toHaveLength(1);
});
