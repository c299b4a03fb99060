import {apply, seeOutcome, seePending} from '../applications/steps';
import {test} from '../support';

test('an application submitted offline is queued, and Home counts one pending', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await phone.goOffline();

  await apply(phone);

  await seeOutcome(phone, 'Queued');
  await phone.see('It will go by itself when you have signal');
  await phone.press('Back');
  await seePending(phone, 1);
});
