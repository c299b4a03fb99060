import {cardOf, decideApplications} from '../metrics/steps';
import {expect, test} from '../support';

test('with four applications submitted and two approved, today’s conversion rate is 50%', async ({
  lender,
  openPhone,
}) => {
  const template = await decideApplications(lender, {
    approved: ['500', '900'],
    declined: ['700', '300'],
  });
  await lender.submit(template, {status: 'draft'});

  const phone = await openPhone(lender.supervisor);
  await phone.openTab('Metrics');

  await phone.see('Today');
  const card = cardOf(phone, 'Conversion rate');
  await expect(card).toContainText('50%2 of 4 applications');
  await phone.expectAccessible();
});
