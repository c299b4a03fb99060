import {expect, test} from '../support';
import {
  at,
  beginAt,
  book,
  bookZigzag,
  BY_ROAD,
  kmNorth,
  onServer,
  seeStops,
  stopRows,
} from './day';

test.beforeEach(({lender}) => beginAt(lender, '09:00'));

test('the optimized order outlasts a restart with no signal', async ({
  lender,
  openPhone,
}) => {
  await bookZigzag(lender);
  const phone = await openPhone(lender.agent);
  await phone.openTab('Route');
  await phone.press('Optimize');
  await seeStops(phone, BY_ROAD);

  await phone.goOffline();
  await phone.reload();
  await phone.openTab('Route');
  await phone.see('This is your last saved order');
  await phone.press('Optimize');
  await phone.press('Navigate');
  await seeStops(phone, BY_ROAD);
  expect(await phone.openedLinks()).toEqual([
    `geo:${kmNorth(0.5).lat},-75.6278`,
  ]);
});

test('a stop whose ETA strays from its start can be moved there', async ({
  lender,
  openPhone,
}) => {
  const [, berta] = await bookZigzag(lender);
  const phone = await openPhone(lender.agent, {size: 'tablet'});
  await phone.openTab('Route');
  await phone.page.route('**/changes?*', route => route.abort());
  await phone.press('Optimize');
  await phone.see('Booked for 10:20 AM');
  await onServer(lender, berta).toMatchObject({
    start: at('10:20'),
    routeOrder: 1,
  });

  await phone.press('Move Berta Cano to 9:15 AM');
  await phone.press('Move visit');
  await phone.seeNo('Booked for 10:20 AM');
  await seeStops(phone, BY_ROAD);
  await onServer(lender, berta).toMatchObject({
    start: at('09:15'),
    routeOrder: 1,
  });
});

test('past 25 stops, the earliest are planned and the rest listed', async ({
  lender,
  openPhone,
}) => {
  for (let place = 1; place <= 26; place++) {
    await book(lender, `Neighbour ${place}`, `12:${place + 10}`, {
      ...kmNorth(place / 10),
      durationMin: 5,
    });
  }
  const phone = await openPhone(lender.agent, {size: 'tablet'});
  await phone.openTab('Route');
  await phone.press('Optimize');
  await phone.see('already the best order');
  await expect(stopRows(phone)).toHaveCount(25);
  await phone.see('A route holds the earliest 25 stops');
  await phone.see('Neighbour 26');
});

test('a pin that covers another lists both, and zooming in parts them', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '08:00');
  await book(lender, 'Alba Rojas', '10:00', kmNorth(1));
  await book(lender, 'Berta Cano', '11:00', kmNorth(1.15));
  await book(lender, 'Ciro Lemus', '12:00', kmNorth(2));
  const phone = await openPhone(lender.agent);
  await phone.openTab('Route');
  await phone.see(/3 stops · 2\skm/);
  await phone.press('Stop 1: Alba Rojas, and 1 more here');
  await phone.press(/^Berta Cano 11:00 AM/);
  await phone.see('11:00 AM – 11:30 AM');

  await phone.press('Back');
  await phone.press('Zoom in');
  await phone.press('Zoom in');
  await expect(phone.field('Stop 1: Alba Rojas')).toBeVisible();
  await expect(phone.field('Stop 2: Berta Cano')).toBeVisible();
});
