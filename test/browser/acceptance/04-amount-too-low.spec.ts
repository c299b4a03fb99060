import {startApplication} from '../applications/steps';
import {expect, test} from '../support';

test('an amount of 50 gets an inline error, and the application stays a draft', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await startApplication(phone);

  await phone.fill('Amount', '50');
  await phone.press('Review');
  await phone.press('Submit');

  await expect(phone.field('Amount')).toHaveAttribute('aria-invalid', 'true');
  await phone.see(/Must be at least .*100/);
  await phone.press('Back');
  await phone.openTab('Applications');
  await phone.see(/^Draft$/);
  await phone.seeNo('Queued');
  expect(await lender.supervisor.download('application')).toEqual([]);
});
