import {expect, test} from '../support';

const FARM = {lat: 2.21, lng: -75.61};

test('the GPS gives the place it was moved to, a mocked fix, or none', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const locate = () =>
    phone.page.evaluate(() =>
      window.phone.device.location.currentFix({timeoutMs: 1, maxAgeMs: 0}),
    );

  await phone.moveTo(FARM);
  expect(await locate()).toMatchObject({...FARM, mocked: false});
  await phone.set({gps: 'silent'});
  expect(await locate()).toBeUndefined();
  await phone.set({gps: 'mocked'});
  expect(await locate()).toMatchObject({mocked: true});
  await phone.denyLocation();
  expect(await locate()).toBeUndefined();
});

test('tracking reports each move until it is stopped', async ({openPhone}) => {
  const {page} = await openPhone();
  const latitudes = await page.evaluate(async () => {
    const {device, conditions} = window.phone;
    const seen = [];
    const stop = await device.location.track(
      {title: 'On shift', body: ''},
      fix => seen.push(fix.lat),
    );
    conditions.setState({position: {lat: 3, lng: -75}});
    stop();
    conditions.setState({position: {lat: 4, lng: -75}});
    return seen;
  });
  expect(latitudes).toEqual([3]);
});

test('a link to our server downloads through the proxy, and others are only noted', async ({
  openPhone,
  baseURL,
}) => {
  const phone = await openPhone();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.page.evaluate(async farm => {
      const {links, network} = window.phone.device;
      await links.open('tel:3105550142');
      await links.navigateTo(farm);
      await links.open(`${network.serverUrl}/changes`);
    }, FARM),
  ]);
  expect(download.url()).toBe(`${baseURL}server/changes`);
  expect(await phone.openedLinks()).toEqual([
    'tel:3105550142',
    'geo:2.21,-75.61',
    expect.stringMatching(/^https:.*\/changes$/),
  ]);
});
