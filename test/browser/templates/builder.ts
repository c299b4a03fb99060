import {aProduct, aTemplate} from '../../support/records';
import {expect, type Phone} from '../support';

/** A row's name goes on with its details, and a picker's with its value. */
export const starting = (words: string) =>
  new RegExp(`^${words.replace(/[?()]/g, '\\$&')}`);

export async function choose(phone: Phone, picker: string, option: string) {
  await phone.press(starting(picker));
  const options = phone.page.getByRole('dialog', {name: picker, exact: true});
  await options
    .getByRole('radio', {name: starting(option)})
    .first()
    .click();
  await expect(options).toBeHidden();
}

export async function saveSheet(phone: Phone, button: string | RegExp) {
  await phone.press(button);
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

export async function createProduct(phone: Phone, name: string, start: string) {
  await phone.press('New product');
  await phone.fill('Name', name);
  await saveSheet(phone, 'Save product');
  await phone.press(starting(start));
}

export async function addField(
  phone: Phone,
  type: string,
  label: string,
  setUp?: () => Promise<unknown>,
) {
  await phone.press(/^Add field/);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: starting(type)})
    .click();
  await phone.fill('Label', label);
  await setUp?.();
  await saveSheet(phone, 'Save field');
}

export async function publish(phone: Phone, version: number) {
  await phone.press('Publish');
  await phone.see(`Publish version ${version}?`);
  await phone.press('Publish');
  await phone.see(`Version ${version} is published`);
}

export async function aSavedDraft({admin}, changes = {}) {
  const product = await admin.save('product', aProduct());
  return admin.save(
    'formTemplate',
    aTemplate(product, {version: 1, ...changes}),
  );
}

export async function openDraft(phone: Phone) {
  await phone.press(/^Business loan/);
  await phone.press(/^Draft/);
  await phone.see('Add section');
  return phone;
}
