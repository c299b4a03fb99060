import {expect, type Phone} from '../support';

export const pins = (phone: Phone) =>
  phone.page.getByRole('button').and(phone.page.locator('.map-marker'));

export const pin = (phone: Phone, name: string | RegExp) =>
  pins(phone).and(phone.page.getByLabel(name, {exact: true}));

export const row = (phone: Phone, name: string) =>
  phone.page.getByRole('button').filter({hasText: name});

export const insight = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('group', {name});

export const seeSynced = (phone: Phone) =>
  expect(
    phone.page.getByRole('button', {name: 'Sync status: Synced'}),
  ).toBeVisible();

export async function writeNote(phone: Phone, text: string) {
  await phone.fill('Note', text);
  await phone.press('Save note');
  await expect(phone.field('Note')).toBeHidden();
}

export async function reassignTo(phone: Phone, name: string) {
  await phone.page.getByRole('radio', {name}).click();
  await phone.press(`Reassign to ${name}`);
}
