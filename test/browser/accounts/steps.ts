import {expect, type Phone} from '../support';

export const NEW_PASSWORD = 'three mules at the ford';
export const PIN = '482915';

export const seeTab = (phone: Phone, name: string) =>
  expect(phone.page.getByRole('tab', {name})).toBeVisible();

export async function choosePassword(phone: Phone, password = NEW_PASSWORD) {
  await phone.fill('New password', password);
  await phone.fill('Repeat the password', password);
}

export async function unlockWith(phone: Phone, field: string, secret: string) {
  await phone.fill(field, secret);
  await phone.field(field).press('Enter');
}

export async function setPin(phone: Phone, {password}) {
  await phone.openTab('Settings');
  await phone.press('Set a PIN');
  await unlockWith(phone, 'Password', password);
  await phone.fill('New PIN', PIN);
  await phone.fill('Repeat the PIN', PIN);
  await phone.press('Save PIN');
  await phone.see('PIN saved');
}

/** The server gets the next call to this path, and the phone never hears back. */
export const loseNextReply = ({page}: Phone, path: string) =>
  page.route(`**${path}`, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
