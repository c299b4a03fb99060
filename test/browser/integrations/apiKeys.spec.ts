import {readProducts} from '@vereda/domain/integrations/readApi';
import {ApiClient} from '../../../dev/apiClient';
import {expect, test} from '../support';
import {openLink} from './steps';

test('a key is shown once, reads the API, and stops when it is revoked', async ({
  lender,
  openPhone,
}) => {
  const phone = await openLink(await openPhone(lender.admin), 'API keys');
  await phone.press('New API key');
  await phone.fill('Name', 'Board dashboard');
  await phone.press('Create key');
  const key = await phone.text(/^vereda_/).innerText();
  const read = () =>
    new ApiClient(lender, key).request('GET', readProducts.path);
  await phone.press('Copy or share');
  expect(await phone.openedLinks()).toEqual([`share:${key}`]);
  expect((await read()).status).toBe(200);

  await phone.press('Done');
  await phone.see(`Ends in ${key.slice(-4)}`);
  await phone.see('Used just now');
  await phone.expectAccessible();

  await phone.press('Revoke Board dashboard');
  await phone.press('Revoke');
  await phone.see(/^Revoked$/);
  expect((await read()).status).toBe(401);
});

test('with no signal the list says so, and loads when the signal returns', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.admin);
  await phone.goOffline();
  await openLink(phone, 'API keys');
  await phone.see('This needs a connection');
  await phone.goOnline();
  await phone.see('No API keys yet');
});
