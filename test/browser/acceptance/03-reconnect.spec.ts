import {
  fillWithDocuments,
  reviewAndSubmit,
  seeOutcome,
  seePending,
  startApplication,
  WITH_DOCUMENTS,
} from '../applications/steps';
import {expect, test} from '../support';

test('on reconnecting, a queued application is submitted and decided, and shows its core reference', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  await lender.publishForm({sections: WITH_DOCUMENTS});
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await startApplication(phone);
  await fillWithDocuments(phone);
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Queued');

  await phone.goOnline();

  await seeOutcome(phone, 'Approved');
  const [{coreRef, timeline, submitLat}] =
    await lender.agent.download('application');
  await phone.see(coreRef);
  expect(timeline.map(({step}) => step)).toEqual(
    expect.arrayContaining(['queued', 'submitted', 'qualifying', 'approved']),
  );
  expect(submitLat).toBeCloseTo(2.2, 1);
  await phone.expectAccessible();
  await phone.press('Back');
  await seePending(phone, 0);
  await expect(phone.field('Approved this week, 1')).toBeVisible();
  await phone.expectAccessible();
});
