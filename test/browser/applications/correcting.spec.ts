import {anApplicant, anApplication} from '../../support/records';
import {expect, test} from '../support';
import {
  apply,
  fillWithDocuments,
  NAME,
  openFromList,
  picture,
  reviewAndSubmit,
  seeOutcome,
  seePending,
  signFor,
  startApplication,
  WITH_DOCUMENTS,
} from './steps';

test.beforeEach(({lender}) => lender.connectCore());

test('a declined application is copied to a new draft, with its photos but not its signature', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm({sections: WITH_DOCUMENTS});
  lender.core.setMode('decline');
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await fillWithDocuments(phone);
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Declined');
  const [original] = await lender.agent.download('application');
  await phone.see(original.decisionReasons[0]);

  lender.core.setMode('approve');
  await phone.press('Copy to a new draft');
  await expect(phone.field('Amount')).toHaveValue('2,500');
  await phone.fill('Amount', '1200');
  await phone.press('Next');
  await expect(picture(phone, 'ID card')).toBeVisible();
  await signFor(phone, 'Signature');
  await reviewAndSubmit(phone);

  await seeOutcome(phone, 'Approved');
  const both = await lender.agent.download('application');
  expect(both.find(({id}) => id !== original.id)).toMatchObject({
    replaces: original.id,
    answers: {amount: '1200'},
  });
  expect(
    new Set(both.flatMap(({attachments}) => attachments.map(({id}) => id)))
      .size,
  ).toBe(4);
});

test('the copy of a refused application takes its place, also on the way back', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await phone.page.route('**/sync', route =>
    route.continue({
      postData: route.request().postData().replace('"2500"', '"1"'),
    }),
  );
  await apply(phone);
  await seeOutcome(phone, 'Not accepted');

  await phone.press('Copy to a new draft');
  await phone.fill('Amount', '1200');
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Approved');
  await phone.press('Back');

  await seePending(phone, 0);
});

test('Retry is gone as soon as a copy is queued, offline too', async ({
  lender,
  openPhone,
}) => {
  lender.core.setMode('500');
  await lender.untilStatus(
    await lender.submit(await lender.publishForm()),
    'error',
  );
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await openFromList(phone);
  await phone.press('Copy to a new draft');
  await phone.see(/^Saved$/);
  await phone.press('Back');
  await expect(phone.field('Retry')).toBeVisible();

  await phone.press('Continue the copy');
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Queued');
  await phone.press('Back');

  await seeOutcome(phone, 'Replaced');
  await phone.seeNo(/^Retry$|Copy to a new draft/);
  await phone.press('Open that application');
  await seeOutcome(phone, 'Queued');
});

test('a copy whose original the core had booked after all leads back to the original', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  lender.core.failAt(/^(PUT|POST) .*applications/, '500AfterWork');
  await apply(phone);
  await seeOutcome(phone, 'Error');

  await phone.press('Copy to a new draft');
  await reviewAndSubmit(phone);

  await phone.see('The core had already booked the original');
  await phone.seeNo(/^Retry$|Copy to a new draft/);
  await phone.press('Open the original');
  await seeOutcome(phone, 'Approved');
  expect([...lender.core.accounts]).toHaveLength(1);
});

test('a supervisor sees the agent and the repeated ID number, and retries through the server', async ({
  lender,
  openPhone,
}) => {
  const {agent} = lender;
  const template = await lender.publishForm();
  const colleague = await lender.addUser('agent');
  const {idNumber} = await colleague.save('applicant', anApplicant(colleague));
  const applicant = await agent.save(
    'applicant',
    anApplicant(agent, {idNumber}),
  );
  lender.core.setMode('500');
  await lender.untilStatus(
    await agent.save('application', anApplication(agent, applicant, template)),
    'error',
  );
  const phone = await openPhone(lender.supervisor);
  await phone.openTab('Queue');
  await phone.press(new RegExp(NAME));

  await phone.see('This ID number was captured twice');
  await phone.see(agent.name);
  await phone.seeNo('Copy to a new draft');
  await phone.goOffline();
  await phone.press('Retry');
  await phone.see('This needs a connection');

  lender.core.setMode('approve');
  await phone.goOnline();
  await phone.press('Retry');
  await seeOutcome(phone, 'Approved');
});
