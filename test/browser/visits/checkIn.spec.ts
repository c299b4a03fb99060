import {aNote} from '../../server/supervision/support';
import {
  consentAndStart,
  reviewAndSubmit,
  seeOutcome,
} from '../applications/steps';
import {expect, test} from '../support';
import {beginAt, book, kmNorth, onServer, openVisit} from './day';

const NAME = 'Alba Rojas';

test.beforeEach(({lender}) => beginAt(lender, '10:00'));

test('a visit goes from confirming to completing with no signal, and leads to its application', async ({
  lender,
  openPhone,
}) => {
  const {productId} = await lender.publishForm();
  const visit = await book(lender, NAME, '10:00', {productId});
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await openVisit(phone, NAME);
  await phone.press('Navigate');
  await phone.press(`Call ${NAME}`);
  expect(await phone.openedLinks()).toEqual([
    'geo:2.1959,-75.6278',
    'tel:3105550142',
  ]);
  await phone.expectAccessible();

  await phone.press('Confirm visit');
  await phone.press('Check in');
  await phone.see('0 m from the pin');
  await phone.press('Start application');
  await phone.see('The applicant agrees');
  await phone.see(NAME);
  await phone.press('Back');
  await phone.press('Complete');
  await phone.press('Complete visit');
  await phone.see('Book another visit');

  await phone.goOnline();
  await onServer(lender, visit).toMatchObject({
    status: 'completed',
    checkIn: {flags: []},
  });
});

for (const [flag, conditions, warning, pill] of [
  [
    'distant',
    {position: kmNorth(1)},
    'You are 1 km from the visit',
    '1 km away',
  ],
  ['mocked', {gps: 'mocked'}, 'location is simulated', 'Simulated location'],
  [
    'noGps',
    {locationPermission: 'blocked'},
    'This check-in will record “no GPS”',
    /^No GPS$/,
  ],
] as const) {
  test(`a check-in warns, goes ahead and is flagged as ${flag}`, async ({
    lender,
    openPhone,
  }) => {
    const visit = await book(lender, NAME, '10:00');
    const phone = await openPhone(lender.agent, conditions);
    await openVisit(phone, NAME);

    await phone.press('Check in');
    await phone.see(warning);
    await phone.press('Check in anyway');
    await phone.see(pill);
    await onServer(lender, visit).toMatchObject({
      status: 'checkedIn',
      checkIn: {flags: [flag]},
    });
  });
}

test('a visit shows its note in the list, leads back to its draft, and then asks to be completed', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '10:00');
  await lender.publishForm();
  const visit = await book(lender, 'Alba Rojas', '10:00');
  await lender.supervisor.save('note', aNote(visit));
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await phone.openTab('Appointments');
  await phone.press(/^Alba Rojas.*1 note/);
  await phone.press('Check in');
  await phone.see(/^Complete$/);
  await phone.press('Start application');
  await consentAndStart(phone);
  await phone.fill('Amount', '2500');
  await phone.press('Back');

  await phone.press('Continue draft');
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Queued');
  await phone.press('Back');
  await phone.see('Start another application');
  await phone.press('Complete visit');
  await phone.see('Complete this visit?');
});
