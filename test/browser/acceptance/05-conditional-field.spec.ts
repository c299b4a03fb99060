import {AMOUNT_FIELD} from '../../support/records';
import {
  reviewAndSubmit,
  seeOutcome,
  startApplication,
} from '../applications/steps';
import {expect, test} from '../support';

test('a field shown only for "yes" is neither required nor sent after "no"', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  await lender.publishForm({
    fields: [
      AMOUNT_FIELD,
      {
        key: 'other',
        label: 'Other income?',
        type: 'select',
        options: ['yes', 'no'],
        required: true,
      },
      {
        key: 'extra',
        label: 'How much?',
        type: 'currency',
        required: true,
        showIf: {key: 'other', equals: 'yes'},
      },
    ],
  });
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await phone.fill('Amount', '2500');
  await phone.press('yes');
  await phone.fill('How much?', '900');

  await phone.press('no');
  await phone.seeNo('How much?');
  await reviewAndSubmit(phone);

  await seeOutcome(phone, 'Approved');
  const [{answers}] = await lender.agent.download('application');
  expect(answers).toEqual({amount: '2500', other: 'no'});
});
