import {readFile} from 'node:fs/promises';
import {readSheet} from 'read-excel-file/node';
import {saveVisit} from '../../server/integrations/support';
import {expect, test} from '../support';
import {openLink} from './steps';

async function download(phone) {
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.press('Download'),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

test('this month’s applications download as a workbook, by a link that works once', async ({
  lender,
  openPhone,
}) => {
  const template = await lender.publishForm({product: {name: '=1+1'}});
  const {id} = await lender.submit(template);
  const phone = await openLink(await openPhone(lender.admin), 'Exports');
  await phone.see('What to export');
  await phone.expectAccessible();

  const {name, bytes} = await download(phone);
  expect(name).toMatch(/^applications_.*\.xlsx$/);
  expect((await readSheet(bytes)).slice(1)).toEqual([
    expect.arrayContaining([id, 'Ana Trujillo', '=1+1', 2500]),
  ]);
  const [link] = await phone.openedLinks();
  const again = await lender.nobody.request('GET', new URL(link).pathname);
  expect(again.status).toBe(404);
});

test('typed dates are checked, and survive a try with no signal', async ({
  lender,
  openPhone,
}) => {
  await saveVisit(lender.agent, {start: '2025-03-10T15:00:00Z'});
  const phone = await openLink(await openPhone(lender.admin), 'Exports');
  await phone.press(/^Visits/);
  await phone.press('CSV');
  await phone.press(/^Period/);
  await phone.press('Other dates');
  await phone.fill('First day', '10/03/2025');
  await phone.fill('Last day', '09/03/2025');
  await phone.press('Download');
  await phone.see('The last day comes before the first.');

  await phone.fill('Last day', '10/03/2025');
  await phone.goOffline();
  await phone.press('Download');
  await phone.see('This needs a connection');
  await phone.goOnline();
  const {name, bytes} = await download(phone);
  expect(name).toBe('visits_2025-03-10_2025-03-10.csv');
  expect(String(bytes)).toContain(
    '2025-03-10 15:00,Ana Trujillo,Hills,,Scheduled',
  );
});
