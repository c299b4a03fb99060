import {MINUTE_MS} from '@vereda/domain/time/units';
import {AMOUNT_FIELD} from '../../support/records';
import {expect, test, type Phone} from '../support';
import {
  fillWithDocuments,
  openFromList,
  photograph,
  picture,
  reviewAndSubmit,
  seeOutcome,
  startApplication,
  syncNow,
  WITH_DOCUMENTS,
} from './steps';

/** Counts or deletes the phone's pictures, behind the app's back. Its other files are empty. */
const onFiles = (phone: Phone, action: 'count' | 'clear') =>
  phone.page.evaluate(async method => {
    const done = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const [{name}] = await indexedDB.databases();
    const disk = (await done(indexedDB.open(name))) as IDBDatabase;
    const files = disk.transaction('files', 'readwrite').objectStore('files');
    const pictures = (await done(files.getAll())).filter(
      ({bytes}) => bytes.length,
    );
    if (method === 'clear') {
      await Promise.all(pictures.map(({path}) => done(files.delete(path))));
    }
    return pictures.length;
  }, action);

const untilNoFiles = (phone: Phone) =>
  expect
    .poll(async () => {
      await syncNow(phone);
      return onFiles(phone, 'count');
    })
    .toBe(0);

const SHOP_FIELDS = [
  AMOUNT_FIELD,
  {key: 'has', label: 'Has a shop?', type: 'select', options: ['yes', 'no']},
  {
    key: 'shop',
    label: 'Shop',
    type: 'photo',
    showIf: {key: 'has', equals: 'yes'},
  },
];

test.beforeEach(({lender}) => lender.connectCore());

test('a photo that is shown again after its file was purged still reaches the core', async ({
  lender,
  openPhone,
  passTime,
}) => {
  await lender.publishForm({fields: SHOP_FIELDS});
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await phone.fill('Amount', '2500');
  await phone.press('yes');
  await photograph(phone, 'Shop');

  await phone.press('no');
  await passTime(6 * MINUTE_MS);
  await untilNoFiles(phone);
  await phone.press('yes');

  await expect(picture(phone, 'Shop')).toBeVisible();
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Approved');
  expect([...lender.core.documents]).toHaveLength(1);
});

test('Submit asks again for a photo whose file is gone, while the applicant is still there', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm({sections: WITH_DOCUMENTS});
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await startApplication(phone);
  await fillWithDocuments(phone);
  await phone.press('Next');
  await expect(picture(phone, 'ID card')).toBeVisible();

  await onFiles(phone, 'clear');
  await phone.press('Submit');

  await phone.see('This is no longer on the phone. Take it again.');
  await expect(phone.field('Retake: ID card')).toBeVisible();
});

test('files lost after Submit are taken again, and the application then gets its decision', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm({sections: WITH_DOCUMENTS});
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await startApplication(phone);
  await fillWithDocuments(phone);
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Queued');
  await onFiles(phone, 'clear');
  await phone.goOnline();

  await phone.see('2 pictures are no longer on this phone');
  await phone.set({isCameraAllowed: false});
  await phone.press('ID card Take it again');
  await phone.press('Open phone settings');
  await phone.set({isCameraAllowed: true});
  await phone.press('ID card Take it again');
  await phone.takePhoto();
  await phone.press('Signature Sign again');
  await phone.sign();
  await phone.press('Save signature');

  await seeOutcome(phone, 'Approved');
  expect([...lender.core.documents]).toHaveLength(2);
});

test('pictures that have left the phone are fetched on request, and a copy made offline says that it lacks them', async ({
  lender,
  openPhone,
  passTime,
}) => {
  await lender.publishForm({sections: WITH_DOCUMENTS});
  lender.core.setMode('decline');
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await fillWithDocuments(phone);
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Declined');
  await phone.press('Back');
  await passTime(6 * MINUTE_MS);
  await untilNoFiles(phone);

  await openFromList(phone);
  await phone.goOffline();
  await phone.press('Show 2 pictures');
  await phone.see('Tap to try again');
  await phone.goOnline();
  await phone.press(/^ID card: Tap/);
  await phone.page.setViewportSize({width: 1024, height: 768});
  await expect(picture(phone, 'ID card')).toBeVisible();

  await phone.goOffline();
  await phone.press('Copy to a new draft');
  await phone.see('1 photo is not on this phone');
  await phone.press('Copy now');
  await phone.press('Next');
  await expect(phone.field('Take photo: ID card')).toBeVisible();
});
