import {MINUTE_MS} from '@vereda/domain/time/units';
import {aReassignment} from '../../server/visits/support';
import {expect, test, type Phone} from '../support';
import {at, beginAt, book, onServer, openVisit, seeStops} from './day';

const NAME = 'Alba Rojas';

test.beforeEach(({lender}) => beginAt(lender, '08:05'));

async function beginBooking(phone: Phone) {
  await phone.openTab('Appointments');
  await phone.press('New visit');
  await phone.press('New applicant');
  await phone.fill('Full name', NAME);
  await phone.fill('ID number', '1075222333');
  await phone.press('Continue');
}

async function chooseTime(phone: Phone, hour: string) {
  await phone.press(/^Start time/);
  await phone.press(hour);
  await phone.press(':00');
  await phone.press('Done');
}

test('a visit for a new applicant is booked offline, and syncs after a restart', async ({
  lender,
  openPhone,
}) => {
  const {productId} = await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await phone.openTab('Appointments');
  await phone.see('No visits today, create one');

  await beginBooking(phone);
  await phone.press(/^Product/);
  await phone.press('Business loan');
  await phone.press('Next week');
  await chooseTime(phone, '3 PM');
  await phone.press('45 min');
  await phone.fill('Address', 'Finca La Esperanza');
  await phone.press('Save visit');
  await phone.see('Place the pin');
  await phone.expectAccessible();
  await phone.press('Pin on the map');
  await phone.tapMap();
  await phone.press('Use this place');
  await phone.press('Save visit');
  await phone.see('Business loan · Finca La Esperanza');

  await phone.reload();
  await phone.goOnline();
  await expect
    .poll(() => lender.supervisor.download('appointment'))
    .toMatchObject([
      {
        productId,
        start: expect.stringContaining('T15:00'),
        durationMin: 45,
        lat: expect.closeTo(2.1959, 3),
      },
    ]);
  expect(await lender.supervisor.download('applicant')).toMatchObject([
    {fullName: NAME},
  ]);
});

test('with no map, the pin is typed and the route is a list', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.agent);
  await phone.page.evaluate(() => delete window.phone.device.views.Map);
  await beginBooking(phone);
  await phone.press('Type coordinates');
  await phone.fill('Coordinates', '2.2049, -75.6278');
  await phone.press('Use this place');
  await phone.press('Save visit');

  await phone.openTab('Route');
  await phone.see('1 stop · 1 km');
  await seeStops(phone, [NAME]);
  await expect(phone.page.locator('.map')).toHaveCount(0);
});

test('rescheduling warns of an overlap, and keeps what a supervisor changed meanwhile', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const visit = await book(lender, NAME, '09:00', {status: 'confirmed'});
  const phone = await openPhone(lender.agent);
  await openVisit(phone, NAME);
  await phone.press(/^Reschedule/);
  await chooseTime(phone, '11 AM');

  await lender.supervisor.save('appointment', {
    ...visit,
    address: 'By the bridge',
  });
  await book(lender, 'Berta Cano', '11:15');
  await passTime(MINUTE_MS);
  await phone.see('Overlaps with Berta Cano, 11:15 AM – 11:45 AM.');
  await phone.press('Back');
  await phone.press('Keep editing');
  await phone.press('Save visit');

  await phone.see('11:00 AM – 11:30 AM');
  await onServer(lender, visit).toMatchObject({
    start: at('11:00'),
    status: 'scheduled',
    address: 'By the bridge',
  });
});

test('cancelling needs a reason, and the list then filters by it', async ({
  lender,
  openPhone,
}) => {
  const visit = await book(lender, NAME, '09:00');
  await book(lender, 'Berta Cano', '11:00');
  const phone = await openPhone(lender.agent);
  await openVisit(phone, NAME);
  await phone.press('Cancel visit');
  await phone.see('Road or weather');
  await phone.press('Cancel visit');
  await phone.see('Say why the visit is cancelled.');
  await phone.press('Road or weather');
  await phone.press('Cancel visit');
  await onServer(lender, visit).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Road or weather',
  });

  await phone.press('Back');
  await phone.press('Cancelled, 1');
  await phone.see(NAME);
  await phone.seeNo('Berta Cano');
  await phone.expectAccessible();
});

test('an open visit that is reassigned says so', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const visit = await book(lender, NAME, '09:00');
  const phone = await openPhone(lender.agent);
  await openVisit(phone, NAME);
  await lender.supervisor.save(
    'reassignment',
    aReassignment(visit, await lender.addUser('agent')),
  );
  await passTime(MINUTE_MS);
  await phone.see('This visit is no longer on this phone');
});
