import {AMOUNT_FIELD, anApplicant, anApplication} from '../../support/records';
import {expect, test} from '../support';
import {
  consentAndStart,
  NAME,
  openFromList,
  reviewAndSubmit,
  seeOutcome,
  seePending,
  startApplication,
} from './steps';

const FIELDS = [
  {key: 'name', label: 'Name', type: 'text', meaning: 'name'},
  {key: 'card', label: 'Card number', type: 'idNumber', meaning: 'idNumber'},
  {key: 'mobile', label: 'Mobile', type: 'phone', meaning: 'phone'},
  AMOUNT_FIELD,
];

test.beforeEach(async ({lender}) => {
  const {agent} = lender;
  await lender.connectCore();
  const template = await lender.publishForm({fields: FIELDS});
  const rosa = await agent.save(
    'applicant',
    anApplicant(agent, {idNumber: '1075222333'}),
  );
  await agent.save(
    'applicant',
    anApplicant(agent, {
      fullName: 'Jairo Muñoz',
      idNumber: '83000111',
      phone: '',
    }),
  );
  lender.core.setMode('refer');
  await lender.untilStatus(
    await agent.save('application', anApplication(agent, rosa, template)),
    'referred',
  );
});

test('a returning applicant is found offline by name, ID or phone, with their history, and fills the form', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await phone.press('New application');
  await phone.press('Applicant');

  for (const query of ['cuellar ROSA', '1.075.222.333', '+57 310 555 0142']) {
    await phone.fill('Name, ID or phone', 'jairo');
    await phone.seeNo(NAME);
    await phone.fill('Name, ID or phone', query);
    await phone.see(NAME);
    await phone.seeNo('Jairo');
  }
  await phone.expectAccessible();
  await phone.press(new RegExp(NAME));

  await phone.see(
    'This person already has an open application for this product',
  );
  await phone.see('Referred');
  await phone.press('Start application');
  await expect(phone.text('without their consent')).toBeInViewport({ratio: 1});
  await consentAndStart(phone);
  await expect(phone.field('Name')).toHaveValue(NAME);
  await expect(phone.field('Card number')).toHaveValue('1075222333');
  await expect(phone.field('Mobile')).toHaveValue('3105550142');
});

test('an ID number that the phone already holds leads to that person, not to a twin', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.agent);
  await phone.press('New application');
  await phone.press('New applicant');
  await phone.fill('Full name', 'Rosa Cuellar');
  await phone.fill('ID number', ' 1 075-222.333');

  await phone.see(`${NAME} already has this ID number`);
  await phone.press('Continue with this person');
  await consentAndStart(phone);

  await expect.poll(() => lender.agent.download('application')).toHaveLength(2);
  expect(await lender.agent.download('applicant')).toHaveLength(2);
});

test('a new applicant is stored only with their consent, which is theirs alone', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await phone.press('New application');
  await phone.press('Applicant');
  await phone.press(/Jairo/);
  await phone.press('The applicant agrees');
  await phone.press('Change');
  await phone.fill('Name, ID or phone', 'Dora Tovar');
  await phone.press('New applicant');
  await phone.press('Continue');
  await phone.see('Enter the number on their ID');
  await phone.fill('ID number', '26500400');
  await phone.press('Continue');

  await phone.press('Start application');
  await phone.see('cannot start without their consent');
  await phone.expectAccessible();
  await phone.press('Back');
  await phone.press('Discard');
  await seePending(phone, 0);

  await phone.goOnline();
  await startApplication(phone, {name: ' Luz  Rivera ', idNumber: '55111222'});
  await expect
    .poll(() => lender.agent.download('applicant'))
    .toContainEqual(
      expect.objectContaining({
        fullName: 'Luz Rivera',
        consentBy: lender.agent.id,
        consentAt: expect.any(String),
        consentText: expect.stringContaining('I agree'),
      }),
    );
  expect(await lender.agent.download('applicant')).toHaveLength(3);
});

test('an applicant’s details are corrected, but never to another person’s ID number', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.agent);
  await openFromList(phone);
  await phone.press(/ID 1075222333/);
  await phone.press('Correct details');

  await phone.fill('ID number', '83.000.111');
  await phone.press('Save');
  await phone.see('Jairo Muñoz already has this ID number');
  await phone.fill('ID number', '1075222333');
  await phone.fill('Phone', '+57 320 555 0199');
  await phone.press('Save');

  await phone.press(`Call ${NAME}`);
  expect(await phone.openedLinks()).toEqual(['tel:+573205550199']);
});

test('an ID number corrected in the form is the one that the core gets', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.agent);
  await startApplication(phone, {name: 'Luz Rivera', idNumber: '5511122'});
  await phone.fill('Amount', '2500');
  await phone.fill('Card number', '83000111');
  await reviewAndSubmit(phone);
  await phone.see('Jairo Muñoz already has this ID number');
  await phone.press('Check the form');

  await phone.fill('Card number', '55111222');
  await reviewAndSubmit(phone);
  await phone.see('the form says 55111222, but their record says 5511122');
  await phone.press('Correct and submit');

  await seeOutcome(phone, 'Referred');
  expect(JSON.stringify([...lender.core.clients])).toContain('55111222');
});

test('an applicant whom the server refused is corrected from Sync, where Discard names what else would go', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.agent);
  await phone.page.route('**/sync', route =>
    route.continue({
      postData: route.request().postData().replace('"fullName"', '"name"'),
    }),
  );
  await startApplication(phone, {name: 'Luz Rivera', idNumber: '55111222'});
  await phone.press('Back');
  await phone.press('Sync status: Check sync');

  await phone.press('Discard');
  await phone.see('Draft: Business loan');
  await phone.press('Cancel');
  await phone.page.unroute('**/sync');
  await phone.press(/^Luz Rivera Applicant/);
  await phone.press('Correct details');
  await phone.fill('Full name', 'Luz Dary Rivera');
  await phone.press('Save');

  await expect.poll(() => lender.agent.download('applicant')).toHaveLength(3);
});
