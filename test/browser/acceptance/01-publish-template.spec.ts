import {MINUTE_MS} from '@vereda/domain/time/units';
import {expect, test} from '../support';
import {addField, createProduct, publish} from '../templates/builder';

test('an administrator with no templates publishes a loan form, and agents see the product after sync', async ({
  lender,
  openPhone,
  passTime,
}) => {
  const agent = await openPhone(lender.agent);
  await agent.press('New application');
  await agent.see('Ask your administrator to publish a product form');

  const admin = await openPhone(lender.admin);
  await admin.see('No products yet');
  await createProduct(admin, 'Harvest loan', 'Blank form');
  await addField(admin, 'Currency', 'Amount', async () => {
    await admin.press('Required');
    await admin.fill('Minimum', '100');
  });
  await publish(admin, 1);
  await expect(
    admin.page.getByRole('button', {name: /^Version 1.*Published/}),
  ).toBeVisible();

  await passTime(MINUTE_MS);
  await agent.see('Harvest loan');
  expect(await lender.agent.download('formTemplate')).toMatchObject([
    {
      version: 1,
      status: 'published',
      sections: [
        {
          fields: [
            {type: 'currency', required: true, min: 100, meaning: 'amount'},
          ],
        },
      ],
    },
  ]);
});
