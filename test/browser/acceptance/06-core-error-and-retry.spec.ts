import {apply, NAME, seeOutcome} from '../applications/steps';
import {expect, test} from '../support';

test('a core that answers 500 gives an error with a message, and Retry queues the application again', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  await lender.publishForm();
  lender.core.setMode('500');
  const phone = await openPhone(lender.agent);

  await apply(phone);
  await seeOutcome(phone, 'Error');
  await phone.see('The core banking system did not answer');
  await phone.press('Back');
  await phone.see('Needs your attention');
  await phone.press(new RegExp(NAME));

  await phone.goOffline();
  await phone.press('Retry');
  await seeOutcome(phone, 'Queued');

  lender.core.setMode('approve');
  await phone.goOnline();
  await seeOutcome(phone, 'Approved');
  expect([...lender.core.accounts]).toHaveLength(1);
});
