import {publishTemplate, retireTemplate} from '@vereda/domain/forms/wire';
import {AMOUNT_FIELD, aTemplate} from '../../support/records';
import {expect, test} from '../support';
import {
  apply,
  NAME,
  reopen,
  reviewAndSubmit,
  seeOutcome,
  startApplication,
  syncNow,
} from './steps';

test('with no published form, New application says whom to ask', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.agent);
  await phone.press('New application');
  await phone.see('Ask your administrator to publish a product form');

  await lender.publishForm();
  await phone.press('Check again');

  await phone.see('Business loan');
});

test('Submit pressed three times queues one application', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await phone.fill('Amount', '2500');
  await phone.press('Next');

  await phone
    .field('Submit')
    .evaluate((button: HTMLElement) => [1, 2, 3].forEach(() => button.click()));

  await seeOutcome(phone, 'Approved');
  await phone.seeNo('already been submitted');
  expect(await lender.agent.download('application')).toMatchObject([
    {attempt: 0},
  ]);
  expect([...lender.core.accounts]).toHaveLength(1);
});

for (const gps of ['silent', 'mocked'] as const) {
  test(`with a ${gps} GPS, Submit goes ahead and stores no place`, async ({
    lender,
    openPhone,
  }) => {
    await lender.connectCore();
    await lender.publishForm();
    const phone = await openPhone(lender.agent, {gps});

    await apply(phone);

    await seeOutcome(phone, 'Approved');
    await phone.see('No GPS');
  });
}

test('offline, the review gives the rules’ advice and an estimated instalment', async ({
  lender,
  openPhone,
}) => {
  await lender.publishForm({
    product: {rate: {method: 'flat', annualPercent: '24'}},
    fields: [
      AMOUNT_FIELD,
      {key: 'term', label: 'Months', type: 'number', meaning: 'term'},
    ],
    rules: [
      {
        when: {key: 'amount', greater: '1000'},
        outcome: 'refer',
        reason: 'The committee decides.',
      },
    ],
  });
  const phone = await openPhone(lender.agent);
  await phone.goOffline();
  await startApplication(phone);
  await phone.fill('Amount', '1200');
  await phone.fill('Months', '12');

  await phone.press('Next');

  await phone.see('Likely to be referred');
  await phone.see('The committee decides.');
  await phone.see('Estimate');
  await phone.see('124.00');
  await phone.see('1,488.00');
  await phone.expectAccessible();
});

test('a draft keeps its version when a newer one adds a required field and its own is retired', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  const first = await lender.publishForm();
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  const second = await lender.admin.save(
    'formTemplate',
    aTemplate(
      {id: first.productId},
      {
        fields: [
          AMOUNT_FIELD,
          {key: 'trade', label: 'Trade', type: 'text', required: true},
        ],
      },
    ),
  );
  await lender.admin.call(publishTemplate, {params: {id: second.id}, body: {}});
  await lender.admin.call(retireTemplate, {params: {id: first.id}});
  await syncNow(phone);

  await reopen(phone);
  await phone.fill('Amount', '2500');
  await reviewAndSubmit(phone);

  await seeOutcome(phone, 'Approved');
  expect(await lender.agent.download('application')).toMatchObject([
    {templateVersion: 1},
  ]);
  await phone.press('Back');
  await startApplication(phone, {name: 'Jairo Muñoz', idNumber: '83000111'});
  await expect(phone.field('Trade')).toBeVisible();
});

test('the list is searched and filtered, and only a draft can be deleted', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  const approved = await lender.untilStatus(
    await lender.submit(await lender.publishForm()),
    'approved',
  );
  const phone = await openPhone(lender.agent);
  await phone.openTab('Applications');
  await startApplication(phone, {name: 'Jairo Muñoz', idNumber: '83000111'});
  await phone.press('Back');
  const search = phone.page.getByRole('searchbox');

  await search.fill('MUNOZ jairo');
  await phone.seeNo(NAME);
  await phone.see('Jairo Muñoz');
  await search.fill(approved.coreRef.toLowerCase());
  await phone.see(NAME);
  await phone.seeNo('Jairo Muñoz');
  await search.fill('nobody');
  await phone.see('Nothing matches');
  await phone.press('Clear search');
  await phone.page.getByRole('radio', {name: 'Approved'}).click();
  await phone.seeNo('Jairo Muñoz');
  await expect(phone.field(/^Delete draft/)).toHaveCount(0);
  await phone.press(/^All/);
  await phone.expectAccessible();

  await phone.press('Delete draft: Jairo Muñoz');
  await phone.press('Delete');
  await phone.seeNo('Jairo Muñoz');
  await expect
    .poll(() => lender.agent.download('application'))
    .toMatchObject([{id: approved.id}]);
});

test('a form fits long words, a turned device and the room above a keyboard', async ({
  lender,
  openPhone,
}) => {
  const title = 'The applicant, their household and their farm';
  await lender.publishForm({
    sections: [
      {key: 'one', title, fields: [{key: 'use', label: 'Use', type: 'text'}]},
      {key: 'two', title: 'Request', fields: [AMOUNT_FIELD]},
    ],
  });
  const phone = await openPhone(lender.agent, {size: 'tablet'});
  const step = phone.page.getByRole('radio', {checked: true});
  await startApplication(phone);
  await phone.press('Next');

  await phone.page.setViewportSize({width: 360, height: 640});
  await expect(step).toBeInViewport({ratio: 1});
  await phone.press('Previous');
  await expect(step).toBeInViewport({ratio: 1});
  await phone.fill('Use', 'Fertilizer for two hectares of coffee. '.repeat(3));
  expect((await phone.field('Use').boundingBox()).height).toBeGreaterThan(70);

  await phone.page.setViewportSize({width: 360, height: 360});
  await phone.seeNo('Step 1 of 3');
  await expect(phone.field('Use')).toBeFocused();
});
