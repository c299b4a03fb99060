import {INSTITUTION_ID} from '@vereda/domain/records/institution';
import {expect, test, type Phone} from '../support';
import {choose, starting} from '../templates/builder';

let phone: Phone;

test.beforeEach(async ({lender, openPhone}) => {
  await lender.publishForm();
  phone = await openPhone(lender.admin);
  await phone.openTab('Institution');
});

const asAgentsGetIt = ({agent}) => agent.find('institution', INSTITUTION_ID);

test('the region and field work settings reach agents', async ({lender}) => {
  await phone.press(starting('Name and region'));
  await phone.fill('Institution name', 'Crédito Guayacán');
  await phone.press(starting('Time zone'));
  await phone.fill('Search', 'Medellín');
  await phone.see('Try your capital');
  await phone.fill('Search', 'bogotá');
  await phone.press(starting('Bogotá'));
  await phone.fill('Currency code', ' cop');
  await choose(phone, 'Decimal places', '0');
  await choose(phone, 'Number format', '1.234,56');
  await phone.see('1.250.000');
  await phone.expectAccessible();
  await phone.press('Save');
  await phone.press('Change currency');
  await phone.see('Bogotá · COP · 1.234,56');

  await phone.press(starting('Field work'));
  await choose(phone, 'Shifts end by', '5:30');
  await choose(phone, 'Route flexibility', 'Keep booked times');
  await phone.fill('Keep location trails for', '0');
  await phone.press('Save');
  await phone.see('Enter a whole number from 1 to 3650.');
  await phone.fill('Keep location trails for', '30');
  await phone.press('Save');
  await phone.press('Save and delete');
  await phone.see('Shifts end by 5:30 PM');

  expect(await asAgentsGetIt(lender)).toMatchObject({
    timeZone: 'America/Bogota',
    currency: 'COP',
    currencyDecimals: 0,
    numberFormat: '1.234,56',
    shiftCutoff: '17:30',
    scheduledFlexMin: 0,
    pingRetentionDays: 30,
  });
});

test('consent wording typed with no signal is kept until it can be saved', async ({
  lender,
}) => {
  await phone.press(starting('Consent wording'));
  await phone.goOffline();
  await phone.fill('Wording', 'Autorizo el uso de mis datos.');
  await phone.press('Save');
  await phone.see('This needs a connection');
  await phone.press('Back');
  await phone.press('Keep editing');

  await phone.goOnline();
  await phone.press('Save');

  await phone.see('What applicants agree to');
  expect((await asAgentsGetIt(lender)).consentText).toBe(
    'Autorizo el uso de mis datos.',
  );
});
