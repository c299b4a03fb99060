import {listConnections} from '@vereda/domain/coreBanking/wire';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {startFineract} from '../../../dev/standIns/core/fineract';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';
import {unlockWith} from '../accounts/steps';
import {expect, test} from '../support';
import {choose, starting} from '../templates/builder';

let fineract;
test.afterEach(async () => {
  await fineract?.close();
  fineract = undefined;
});

test('an administrator connects Fineract, sets a product’s terms and rescues a failed application', async ({
  lender,
  openPhone,
}) => {
  fineract = await startFineract({tls: lender.certificate});
  const template = await lender.publishForm({product: {coreProductCode: ''}});
  const application = await lender.untilStatus(
    await lender.submit(template),
    'error',
  );
  const phone = await openPhone(lender.admin);
  await phone.openTab('Institution');
  await phone.press('Connect your core');

  await phone.fill('Name', 'Head office');
  await phone.fill(
    'Address',
    fineract.connection.baseUrl.replace('https://', ' '),
  );
  await phone.fill('User name', fineract.connection.username);
  await phone.fill('Password', 'mistyped');
  await phone.press('Test connection');
  await phone.see('GET /offices: 401');
  await phone.press('Done');
  await phone.fill('Password', fineract.connection.secret);
  await phone.press('Test connection');
  await phone.see('It offers 4 products.');
  await phone.press('Done');
  await phone.press('Save');

  await phone.press(/^Business loan.*Needs its core product/);
  await phone.seeNo('Asking the core');
  await choose(phone, 'Core product', 'Microenterprise loan');
  await phone.fill(/^Nominal annual rate/, '12 %');
  await phone.see('88.85 a month');
  await phone.press(starting('Approve automatically'));
  await phone.fill('Up to', '3,000');
  await phone.expectAccessible();
  await phone.press('Save');
  await expect
    .poll(() => lender.admin.find('product', template.productId))
    .toMatchObject({
      coreProductCode: '1',
      autoApproveUpTo: '3000',
      rate: {annualPercent: '12'},
    });

  await phone.press('Review failures');
  await phone.see('The product has no connection');
  await phone.expectAccessible();
  await phone.press('Retry all failed');
  await phone.see('No failed applications');
  expect((await lender.untilStatus(application, 'approved')).coreRef).toBe(
    fineract.accounts[0].accountNo,
  );
});

test('a connection needs https, keeps its secret hidden, and asks for it again for another address', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const {baseUrl} = await lender.connectCore();
  const phone = await openPhone(lender.admin);
  await phone.openTab('Institution');
  await phone.see('No failed applications');
  await phone.expectAccessible();
  await phone.press(starting('Head office core'));
  await expect(phone.field('Access token')).toHaveValue('');
  await phone.fill('Access token', 'left-on-the-screen');
  await passTime(16 * MINUTE_MS);
  await phone.see('Vereda is locked');
  await unlockWith(phone, 'Password', lender.admin.password);
  await expect(phone.field('Access token')).toHaveValue('');

  await phone.fill('Address', baseUrl.replace('https', 'http'));
  await phone.press('Save');
  await phone.see('Enter a secure address');
  await phone.see('Enter the token for this address');
  await phone.expectAccessible();

  await phone.fill('Address', `${baseUrl}/`);
  await phone.fill('Name', 'Ledger');
  await phone.press('Save');
  await phone.press(starting('Ledger'));
  await phone.press('Test connection');
  await phone.see('The core answered');
  await phone.press('Done');

  await phone.press('Delete connection');
  await phone.press('Delete');
  await phone.see('No core connected');
  expect(await lender.admin.call(listConnections, {})).toEqual({
    connections: [],
  });
});

test('a failure that a wrong token caused leads to its connection', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore({...lender.core.connection, secret: 'mistyped'});
  await lender.untilStatus(
    await lender.submit(await lender.publishForm()),
    'error',
  );
  const phone = await openPhone(lender.admin, {language: 'es', size: 'tablet'});

  await phone.press('1 solicitud falló');
  await phone.press('Abrir la conexión');
  await expect(phone.field('Nombre')).toHaveValue('Head office core');
  await phone.expectAccessible();
});

test('a new address that must wait for a retry is kept while the failures are retried', async ({
  lender,
  openPhone,
}) => {
  const successor = await startHttpCore({tls: lender.certificate});
  await lender.connectCore();
  lender.core.failAt(/^POST/, 'lostReply');
  const application = await lender.submit(await lender.publishForm());
  await lender.untilStatus(application, 'error');
  const phone = await openPhone(lender.admin);
  await phone.openTab('Institution');
  await phone.press(starting('Head office core'));
  await phone.fill('Address', successor.connection.baseUrl);
  await phone.fill('Access token', successor.connection.secret);
  await phone.press('Save');
  await phone.see('Not saved');

  await phone.press('Review failures');
  await phone.press('Retry all failed');
  await lender.untilStatus(application, 'approved');
  await phone.press('Back');
  await phone.press('Save');
  await phone.see('Add a connection');
  const {connections} = await lender.admin.call(listConnections, {});
  expect(connections).toMatchObject([{baseUrl: successor.connection.baseUrl}]);
  await successor.close();
});

test('with no signal, a product’s code is typed and goes when the signal returns', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  const {productId} = await lender.publishForm();
  const phone = await openPhone(lender.admin);
  await phone.openTab('Institution');
  await phone.see('Head office core');
  await phone.goOffline();

  await phone.press(starting('Business loan'));
  await phone.fill('Core product code', ' AGRO ');
  await phone.press('Save');
  await phone.see('Code AGRO');
  await phone.goOnline();

  await expect
    .poll(() => lender.admin.find('product', productId))
    .toMatchObject({coreProductCode: 'AGRO'});
});
