import {DAY_MS, MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import {eventually} from '../../support/eventually';
import {AMOUNT_FIELD} from '../../support/records';
import {expect, test} from '../support';
import {
  fillWithDocuments,
  ID_NUMBER,
  NAME,
  picture,
  reopen,
  reviewAndSubmit,
  seeOutcome,
  seePending,
  startApplication,
  syncNow,
  WITH_DOCUMENTS,
} from './steps';

const MOMENTS = {
  'ten seconds pass': ({passTime}) => passTime(10 * SECOND_MS),
  'the field is left': ({phone}) => phone.field('Amount').blur(),
  'the app goes to the background': async ({phone}) => {
    await phone.set({isInForeground: false});
    await phone.set({isInForeground: true});
  },
};

for (const [moment, happen] of Object.entries(MOMENTS)) {
  test(`what was typed is saved when ${moment}`, async ({
    lender,
    openPhone,
    passTime,
  }) => {
    await lender.publishForm();
    const phone = await openPhone(lender.agent);
    await phone.goOffline();
    await startApplication(phone);
    await phone.fill('Amount', '2500');

    await happen({phone, passTime});

    await reopen(phone);
    await expect(phone.field('Amount')).toHaveValue('2,500');
  });
}

const LOCKS = {
  'the idle lock': ({passTime}) => passTime(16 * MINUTE_MS),
  'a sign-in that expires between two autosaves': ({lender, phone}) => {
    lender.controls.clockOffsetMs += 31 * DAY_MS;
    return syncNow(phone);
  },
};

for (const [cause, lock] of Object.entries(LOCKS)) {
  test(`${cause} keeps what was typed, and unlocking returns to it`, async ({
    lender,
    openPhone,
    passTime,
  }) => {
    await lender.publishForm();
    const phone = await openPhone(lender.agent);
    await startApplication(phone);
    await phone.fill('Amount', '2500');

    await lock({lender, phone, passTime});
    await phone.seeNo(NAME);
    await phone.unlock();

    await expect(phone.field('Amount')).toHaveValue('2,500');
  });
}

test('an app that dies behind the camera reopens at that step, with the amount just typed', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm({
    sections: [
      {
        key: 'one',
        title: 'Business',
        fields: [{key: 'trade', label: 'Trade', type: 'text'}],
      },
      {
        key: 'two',
        title: 'Request',
        fields: [AMOUNT_FIELD, {key: 'shop', label: 'Shop', type: 'photo'}],
      },
    ],
  });
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await phone.press('Next');
  await phone.fill('Amount', '2500');
  // As on a phone, where a tap on a button leaves the keyboard's field in focus.
  await phone.field('Take photo: Shop').dispatchEvent('click');
  await expect(phone.page.locator('.viewfinder')).toBeVisible();

  await reopen(phone);

  await phone.see('Step 2 of 3');
  await expect(phone.field('Amount')).toHaveValue('2,500');
});

test('text that is no number yet reopens as it was typed, with its error', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await phone.fill('Amount', '12,.,5');
  await phone.press('Back');

  await reopen(phone);

  await expect(phone.field('Amount')).toHaveValue('12,.,5');
  await phone.see('This is not a number');
});

test('restarting mid-form and with work queued loses nothing, and storage shows nothing in the clear', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  await lender.publishForm({sections: WITH_DOCUMENTS});
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await startApplication(phone);
  await fillWithDocuments(phone);

  await reopen(phone);
  await expect(picture(phone, 'ID card')).toBeVisible();
  await expect(picture(phone, 'Signature')).toBeVisible();
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Queued');
  await phone.reload();
  await seePending(phone, 1);
  const stored = await phone.rawStorage();

  await phone.goOnline();
  await phone.see('Fresh decisions');
  const [application] = await lender.agent.download('application');
  expect(application).toMatchObject({
    status: 'approved',
    answers: {amount: '2500'},
  });
  expect([...lender.core.documents]).toHaveLength(2);
  expect(stored.length).toBeGreaterThan(
    Math.max(...application.attachments.map(({bytes}) => bytes)),
  );
  const pictureMarks = ['JFIF\0', '/9j/4AAQ', 'PNG\r\n', 'iVBORw0K'];
  for (const secret of [
    'Rosa Elena',
    ID_NUMBER,
    '1075222333',
    ...pictureMarks,
  ]) {
    expect(stored.includes(secret), secret).toBe(false);
  }
});

test('with a full disk nothing claims to be saved, and the last good draft survives', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await phone.fill('Amount', '2500');
  await phone.field('Amount').blur();

  await phone.set({isDiskFull: true});
  await phone.fill('Amount', '9000');
  await reviewAndSubmit(phone);

  await phone.see('Not saved: this phone’s storage is full');
  await phone.see('Keep the form open');
  await phone.seeNo(/^Saved$|Queued/);
  await phone.press('Back');
  await phone.press('Keep editing');
  await phone.press('Back');
  await phone.press('Discard');
  await phone.press(new RegExp(NAME));
  await expect(phone.field('Amount')).toHaveValue('2,500');
});

test('once there is space again, the answers that could not be saved are', async ({
  lender,
  openPhone,
  passTime,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await phone.set({isDiskFull: true});
  await phone.fill('Amount', '9000');
  await passTime(10 * SECOND_MS);
  await phone.see('Not saved');

  await phone.set({isDiskFull: false});
  await passTime(10 * SECOND_MS);

  await phone.see(/^Saved$/);
  await reopen(phone);
  await expect(phone.field('Amount')).toHaveValue('9,000');
});

test('a draft deleted on another phone closes its form, and does not come back', async ({
  lender,
  openPhone,
  passTime,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  const draft = await eventually(
    async () => (await lender.agent.download('application'))[0],
  );

  await lender.agent.send('application', [draft], 'delete');
  await syncNow(phone);

  await phone.see('This application is no longer on this phone');
  await passTime(MINUTE_MS);
  await phone.press('Back');
  await seePending(phone, 0);
  await phone.seeNo('Drafts to continue');
});
