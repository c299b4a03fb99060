import {test} from '../support';
import {beginAt, bookZigzag, BY_ROAD, BY_START, seeStops} from '../visits/day';

test('Optimize reorders five stops with ETAs, and goes by start time with a notice when routing is down', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '09:00');
  await bookZigzag(lender);
  const phone = await openPhone(lender.agent);
  await phone.openTab('Route');
  await seeStops(phone, BY_START);
  await phone.see('5 stops · 7.5 km');

  await phone.press('Optimize');
  await seeStops(phone, BY_ROAD);
  await phone.see('5 stops · 2.5 km');
  await phone.see('5 km shorter');
  await phone.expectAccessible();

  lender.controls.isRoutingDown = true;
  await phone.press('Optimize');
  await phone.see(
    'could not be optimized, so the stops are ordered by start time',
  );
  await seeStops(phone, BY_START);
});
