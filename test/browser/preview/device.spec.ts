import sharp from 'sharp';
import {nodeCiphers} from '../../app/device/nodeCiphers';
import {expect, test} from '../support';

const STORE_KEY = 'k'.repeat(32);

/** Stores a page of 1 KB records after each call, and reloads along with the last. */
async function writeAndDie({page}, {pages, perPage}) {
  const reloaded = page.waitForEvent('load', {timeout: 0});
  const writing = page.evaluate(
    async plan => {
      const {stores, network} = window.phone.device;
      const store = await stores.open('s', plan.key);
      for (let at = 0; at < plan.pages * plan.perPage; at++) {
        if (at % plan.perPage === 0) {
          await network.send({
            method: 'GET',
            url: `${network.serverUrl}/health`,
            headers: {},
            signal: new AbortController().signal,
          });
        }
        store.set(`record ${at}`, new Uint8Array(1024).fill(at));
      }
      store.remove('record 0');
      window.location.reload();
    },
    {pages, perPage, key: STORE_KEY},
  );
  // The reload may cut the script's reply off.
  await Promise.allSettled([writing, reloaded]);
  await page.waitForFunction(() => window.phone);
}

const countIntact = ({page}) =>
  page.evaluate(async key => {
    const store = await window.phone.device.stores.open('s', key);
    return store
      .keys()
      .filter(name => store.get(name)[1023] === name.split(' ')[1] % 256)
      .length;
  }, STORE_KEY);

test('no write is lost to an immediate reload', async ({openPhone}) => {
  const phone = await openPhone();
  await writeAndDie(phone, {pages: 3, perPage: 100});
  expect(await countIntact(phone)).toBe(299);
});

test('a phone holds 20,000 records and 40 MB of photos, apart from other phones', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const countPhotos = () =>
    phone.page.evaluate(
      async () => (await window.phone.device.files.list('photos')).length,
    );
  await phone.page.evaluate(async () => {
    for (let at = 0; at < 40; at++) {
      await window.phone.device.files.write(
        'photos',
        `${at}`,
        new Uint8Array(2 ** 20),
      );
    }
  });
  await writeAndDie(phone, {pages: 40, perPage: 500});
  expect([await countIntact(phone), await countPhotos()]).toEqual([19_999, 40]);

  await phone.page.goto('/?phone=2');
  await phone.page.waitForFunction(() => window.phone);
  expect([await countIntact(phone), await countPhotos()]).toEqual([0, 0]);
});

test('the raw storage shows whatever was stored in the clear', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.evaluate(async key => {
    const {stores, files, preferences, keychain, crashes, ciphers} =
      window.phone.device;
    (await stores.open('s', key)).set('a', ciphers.toBytes('Núñez 1', 'utf8'));
    await files.write('f', 'a', ciphers.toBytes('Núñez 2', 'utf8'));
    await preferences.set('a', 'Núñez 3');
    await keychain.set('a', 'Núñez 4');
    crashes.report('Núñez 5');
  }, STORE_KEY);
  await phone.reload();
  expect(new Set((await phone.rawStorage()).match(/Núñez \d/g)).size).toBe(5);
  expect(await phone.crashReports()).toEqual(['Núñez 5']);
});

test('the browser’s ciphers agree with the phone’s', async ({openPhone}) => {
  const {page} = await openPhone();
  const cost = {memoryKiB: 64, passes: 2, parallelism: 1};
  const sealed = await page.evaluate(async given => {
    const {argon2id, seal, toBytes, toText} = window.phone.device.ciphers;
    const key = await argon2id(
      toBytes('clave', 'utf8'),
      new Uint8Array(16),
      given,
    );
    return toText(seal(key, toBytes('Garzón', 'utf8'), 'label'), 'base64');
  }, cost);

  const {argon2id, open, toBytes, toText} = nodeCiphers;
  const key = await argon2id(
    toBytes('clave', 'utf8'),
    new Uint8Array(16),
    cost,
  );
  expect(toText(open(key, toBytes(sealed, 'base64'), 'label'), 'utf8')).toBe(
    'Garzón',
  );
});

test('a call gets no reply with no signal, with the browser offline, or with the server down', async ({
  openPhone,
  lender,
}) => {
  const phone = await openPhone();
  const call = () =>
    phone.page.evaluate(async () => {
      const {network, connectivity} = window.phone.device;
      const isOnline = await new Promise(resolve =>
        connectivity.watch(resolve)(),
      );
      const status = await network
        .send({
          method: 'GET',
          url: `${network.serverUrl}/health`,
          headers: {},
          signal: new AbortController().signal,
        })
        .then(
          reply => reply.status,
          () => 'no reply',
        );
      return [isOnline, status];
    });

  await phone.goOffline();
  await phone.reload();
  expect(await call()).toEqual([false, 'no reply']);
  await phone.goOnline();

  await phone.page.context().setOffline(true);
  await expect.poll(call).toEqual([false, 'no reply']);
  await phone.page.context().setOffline(false);

  await lender.restartServer(() =>
    expect.poll(call).toEqual([true, 'no reply']),
  );
  expect(await call()).toEqual([true, 204]);
});

test('moving the clock fires the timers that fall due, and no others', async ({
  openPhone,
}) => {
  const {page} = await openPhone();
  const fired = await page.evaluate(async () => {
    const {device, conditions} = window.phone;
    const hours = [];
    const [, cancel] = [1, 2, 5].map(hour =>
      device.clock.after(hour * 3_600_000, () => hours.push(hour)),
    );
    cancel();
    conditions.setState({clockOffsetMs: 3 * 3_600_000});
    await new Promise(resolve => device.clock.after(0, resolve));
    return hours;
  });
  expect(fired).toEqual([1]);
});

test('the camera shrinks a sample or a file to a JPEG of the size asked for', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  async function photograph(file?) {
    const [jpeg] = await Promise.all([
      phone.page.evaluate(async () => {
        const {camera} = window.phone.device;
        return (await camera.takePhoto({maxPx: 1600, quality: 0.8})).jpeg;
      }),
      phone.takePhoto(file),
    ]);
    const {format, width, height} = await sharp(jpeg).metadata();
    return [format, width, height];
  }
  const buffer = await sharp({
    create: {width: 1000, height: 4000, channels: 3, background: 'green'},
  })
    .png()
    .toBuffer();

  expect(await photograph()).toEqual(['jpeg', 1600, 1200]);
  expect(
    await photograph({name: 'tall.png', mimeType: 'image/png', buffer}),
  ).toEqual(['jpeg', 400, 1600]);
});

test('a phone that opens in a second tab switches off in the first', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await (await phone.page.context().newPage()).goto('/?phone=1');
  await phone.see('This phone is now open in another tab.');
});
