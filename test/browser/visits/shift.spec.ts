import {MINUTE_MS} from '@vereda/domain/time/units';
import type {Lender} from '../../support/lender';
import {storedPings} from '../../support/pings';
import {expect, test} from '../support';
import {beginAt, book, bookZigzag, kmNorth, seeStops, startRoute} from './day';

const pingsOn = (lender: Lender) =>
  expect.poll(() => storedPings(lender, lender.agent));

const shiftsOf = ({agent}: Lender) =>
  expect.poll(() => agent.download('shift'));

test('a shift asks first, shows its sign, goes on while locked and stops at End day', async ({
  lender,
  openPhone,
  passTime,
}) => {
  beginAt(lender, '08:00');
  const phone = await openPhone(lender.agent, {locationPermission: 'unasked'});
  await phone.press('Start route');
  await phone.see('every 2 minutes or 100 m');
  await phone.press('Not now');
  await phone.seeNo('Sharing your location');

  await startRoute(phone);
  await phone.see('Sharing your location');
  await pingsOn(lender).not.toHaveLength(0);

  await phone.reload({unlock: false});
  await phone.moveTo(kmNorth(0.2));
  await pingsOn(lender).toContainEqual(expect.objectContaining(kmNorth(0.2)));

  await phone.unlock();
  await phone.press('End day');
  await phone.see('End your day?');
  await phone.press('End day');
  await shiftsOf(lender).toMatchObject([{endedAt: expect.any(String)}]);
  await phone.moveTo(kmNorth(1));
  await passTime(3 * MINUTE_MS);

  await phone.moveTo(kmNorth(2));
  await phone.press('Start route');
  await pingsOn(lender).toContainEqual(expect.objectContaining(kmNorth(2)));
  await pingsOn(lender).not.toContainEqual(expect.objectContaining(kmNorth(1)));
});

test('a shift ends by itself at the cut-off, with no signal', async ({
  lender,
  openPhone,
  passTime,
}) => {
  beginAt(lender, '19:50');
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await startRoute(phone);
  await phone.see('Until 8:00 PM');

  await passTime(11 * MINUTE_MS);
  await phone.see('Start route');
  await phone.goOnline();
  await shiftsOf(lender).toMatchObject([
    {endedAt: expect.stringContaining('T20:00:00')},
  ]);
});

test('the agent is told when the phone gave no location for a while', async ({
  lender,
  openPhone,
  passTime,
}) => {
  beginAt(lender, '08:00');
  const phone = await openPhone(lender.agent, {gps: 'silent'});
  await startRoute(phone);
  await phone.see('Until 8:00 PM');
  await passTime(12 * MINUTE_MS);
  await phone.see('Waiting for GPS');

  await phone.set({gps: 'good', position: kmNorth(1)});
  await phone.see('your trail has a gap');
  await phone.press('Got it');
  await phone.seeNo('your trail has a gap');
});

test('with location denied, the route works, warns and leads to the phone’s settings', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '08:00');
  await book(lender, 'Alba Rojas', '10:00');
  const phone = await openPhone(lender.agent, {locationPermission: 'blocked'});
  await startRoute(phone);
  await phone.see('Location not shared');
  await phone.see('check-ins record “no GPS”');
  await phone.press('Expand panel');
  await phone.press('Optimize');
  await phone.see('Optimized');
  await phone.see(/^1 stop$/);
  await seeStops(phone, ['Alba Rojas']);

  // Turning the phone keeps the notice, and the sheet still opens.
  await phone.page.setViewportSize({width: 640, height: 360});
  await expect(phone.field('Collapse panel')).toBeHidden();
  await phone.see('already the best order');
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.press('Expand panel');

  await phone.press('Open phone settings');
  expect(await phone.openedLinks()).toEqual(['app-settings:']);
  await phone.set({isInForeground: false, locationPermission: 'granted'});
  await phone.set({isInForeground: true});
  await phone.seeNo('Location is not allowed');
  await pingsOn(lender).not.toHaveLength(0);
});

test('signing out ends the shift, and says so first when its end or its trail cannot be sent', async ({
  lender,
  openPhone,
  passTime,
}) => {
  beginAt(lender, '08:00');
  const phone = await openPhone(lender.agent);
  await startRoute(phone);
  await pingsOn(lender).not.toHaveLength(0);
  await phone.openTab('Settings');
  await phone.press('Sign out');
  await phone.see('Signing out ends your day');

  await phone.goOffline();
  await phone.moveTo(kmNorth(0.2));
  await passTime(3 * MINUTE_MS);
  await phone.see('The part of your trail that has not been sent');
  await phone.goOnline();
  await pingsOn(lender).toContainEqual(expect.objectContaining(kmNorth(0.2)));
  await phone.see('All your work has been sent');

  await phone.goOffline();
  await phone.press('Sign out');
  await phone.see('1 item exists only on this phone');
  await phone.goOnline();
  await phone.see('All your work has been sent');
  await phone.press('Sign out');
  await phone.see('Forgot password');
  await shiftsOf(lender).toMatchObject([{endedAt: expect.any(String)}]);
});

test('with signal, one press ends the shift and signs out', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '08:00');
  const phone = await openPhone(lender.agent, {gps: 'silent'});
  await startRoute(phone);
  await phone.see('Today’s scheduled and confirmed visits');
  await phone.openTab('Settings');
  await phone.press('Sign out');
  await phone.see('All your work has been sent');
  await phone.press('Sign out');
  await phone.see('Forgot password');
  await shiftsOf(lender).toMatchObject([{endedAt: expect.any(String)}]);
});

test('Today gives an ETA only once it knows where the agent is', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '08:00');
  await book(lender, 'Ciro Lemus', '07:30', kmNorth(20));
  const phone = await openPhone(lender.agent);
  await phone.see('Ciro Lemus');
  await phone.seeNo(/ETA \d/);

  await phone.openTab('Route');
  await phone.see('20 km');
  await phone.openTab('Today');
  await phone.see(/· ETA \d/);
});

test('the list of stops comes to rest with Navigate in view', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '08:00');
  await Promise.all([bookZigzag(lender), bookZigzag(lender)]);
  const phone = await openPhone(lender.agent);
  await phone.openTab('Route');
  await phone.press('Expand panel');
  await expect(phone.field('Collapse panel')).toBeVisible();
  await phone.text(/straight line/).scrollIntoViewIfNeeded();
  await expect(phone.field('Navigate')).not.toBeInViewport();

  await phone.press('Collapse panel');
  await expect(phone.field('Navigate')).toBeInViewport();
});
