import {distanceM} from '@vereda/domain/geo/distance';
import {HOUR_MS} from '@vereda/domain/time/units';
import accounts from '../../../dev/accounts.json';
import {TOWN} from '../../../dev/town';
import {expect, test} from '../support';
import {expectAccessible} from '../support/Phone';

test.use({viewport: {width: 1440, height: 900}});

const screenOf = (page, phone = 1) =>
  page.frameLocator(`[title="Phone ${phone}"]`);

/** Runs in a phone's frame, once its app has started. */
const inPhone = (page, script, phone = 1) =>
  screenOf(page, phone).locator('input').first().evaluate(script);

const conditionsOf = (page, phone = 1) =>
  inPhone(page, () => window.phone.conditions.getState(), phone);

test('a narrow window shows the bare app', async ({page}) => {
  await page.setViewportSize({width: 390, height: 844});
  await page.goto('/');
  await expect(page.locator('input[type=password]')).toBeVisible();
  await expect(page.getByText('Test logins')).toBeHidden();
});

test('the panel fills in a test login', async ({page}) => {
  await page.goto('/');
  const inputs = screenOf(page).locator('input');
  await inputs.first().waitFor();
  await page.getByRole('button', {name: accounts[0].name}).click();
  await expect(inputs.first()).toHaveValue(accounts[0].email);
  await expect(inputs.last()).toHaveValue(accounts[0].password);
  await expectAccessible(page);
});

test('the network is cut for the chosen phone alone, and time passes for all', async ({
  page,
  lender,
}) => {
  await page.goto('/');
  await page.getByRole('button', {name: 'Add a phone'}).click();
  await page.getByRole('switch', {name: 'Network'}).uncheck();
  await page.getByRole('switch', {name: 'Routing service'}).uncheck();
  await page.getByRole('button', {name: '+1 hour'}).click({clickCount: 2});

  const clockOffsetMs = 2 * HOUR_MS;
  await expect
    .poll(() => conditionsOf(page, 1))
    .toMatchObject({hasSignal: true, clockOffsetMs});
  await expect
    .poll(() => conditionsOf(page, 2))
    .toMatchObject({hasSignal: false, clockOffsetMs});
  expect(lender.controls).toMatchObject({clockOffsetMs, isRoutingDown: true});
});

test('the map pans and zooms, and a click on it moves the phone', async ({
  page,
}) => {
  await page.goto('/');
  const {mouse} = page;
  const pin = page.getByRole('img', {name: 'The phone'});
  async function findPin() {
    const {x, y, width, height} = await pin.boundingBox();
    return {x: x + width / 2, y: y + height / 2};
  }
  async function metersTo(x, y) {
    const before = (await conditionsOf(page)).position;
    await mouse.click(x, y);
    await expect
      .poll(() => conditionsOf(page))
      .not.toMatchObject({position: before});
    return distanceM(TOWN.center, (await conditionsOf(page)).position);
  }

  const {x, y} = await findPin();
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x - 60, y, {steps: 3});
  await mouse.up();
  await expect.poll(async () => (await findPin()).x).toBeCloseTo(x - 60, 0);

  const beforeZooming = await metersTo(x + 40, y);
  await mouse.move(x - 60, y);
  await mouse.wheel(0, -240);
  await expect.poll(async () => (await findPin()).x).toBeGreaterThan(x + 130);
  expect(beforeZooming / (await metersTo(x + 40, y))).toBeCloseTo(2, 1);
});

test('an officer’s decision in the panel reaches a referred application', async ({
  page,
  lender,
}) => {
  await lender.connectCore();
  await page.goto('/');
  await Promise.all([
    page.waitForResponse(reply => reply.request().method() === 'PATCH'),
    page.getByRole('radio', {name: 'Refer'}).check(),
  ]);
  const application = await lender.submit(await lender.publishForm());
  const {coreRef} = await lender.untilStatus(application, 'referred');

  await page.getByRole('button', {name: `decline ${coreRef}`}).click();
  await lender.untilStatus(application, 'declined');
  await expect(page.getByText(coreRef)).toBeHidden();
});

test('the inbox shows mail as text', async ({page, lender}) => {
  await page.goto('/');
  lender.mail.inbox.push({
    to: ['ana@lender.example'],
    from: 'no-reply@vereda.example',
    subject: 'Your code',
    text: 'It is <b>4821</b>',
    receivedAt: new Date().toISOString(),
  });
  await expect(page.getByText('It is <b>4821</b>')).toBeVisible();
});

test('restarting a phone keeps its storage, and erasing it does not', async ({
  page,
}) => {
  await page.goto('/');
  await inPhone(page, async () => {
    const {files, keychain} = window.phone.device;
    await files.write('keepsake', 'a', new Uint8Array(1));
    await keychain.set('keepsake', 'b');
  });
  async function keepsakesAfter(name) {
    // An empty page makes the next look wait for the new start.
    await inPhone(page, () => document.body.replaceChildren());
    await page.getByRole('button', {name}).click();
    return (await inPhone(page, () => window.phone.rawStorage())).match(
      /keepsake/g,
    );
  }

  expect(await keepsakesAfter('Restart the app')).toHaveLength(2);
  await page.getByRole('button', {name: 'Erase the phone'}).click();
  expect(await keepsakesAfter('Really erase?')).toBeNull();
});
