import {fieldsOf} from '@vereda/domain/forms/fields';
import {AMOUNT_FIELD} from '../../support/records';
import {expect, test} from '../support';
import {
  addField,
  aSavedDraft,
  choose,
  createProduct,
  openDraft,
  publish,
  saveSheet,
} from './builder';

const storedForm = async lender =>
  (await lender.admin.download('formTemplate'))[0];

test('a condition, a formula and a rule built in the editor work in the preview and reach the server', async ({
  lender,
  openPhone,
}) => {
  await aSavedDraft(lender);
  const phone = await openDraft(
    await openPhone(lender.admin, {size: 'tablet'}),
  );
  await addField(phone, 'Single choice', 'Other debts?', () =>
    phone.fill('Options', '• Yes\r\n• No\r\n'),
  );
  await addField(phone, 'Currency', 'Debts', async () => {
    await phone.press('Add condition');
    await choose(phone, 'Field', 'Other debts?');
    await choose(phone, 'Value', 'Yes');
    await phone.expectAccessible();
  });
  await addField(phone, 'Currency', 'Total owed', async () => {
    await phone.press('Calculated');
    await choose(phone, 'Insert a field', 'Amount');
    await phone.press('+');
    await choose(phone, 'Insert a field', 'Debts');
  });
  await phone.see('Shown when “Other debts?” is Yes');
  await phone.expectAccessible();

  await phone.press('Rules');
  await phone.press('Add rule');
  await choose(phone, 'Field', 'Total owed');
  await phone.fill('Value', '1,000');
  await phone.fill('Reason', 'Owes too much');
  await saveSheet(phone, 'Save rule');

  await phone.fill('Amount', '900.10');
  await phone.press('Yes');
  await phone.fill('Debts', '$200.20');
  await phone.page.setViewportSize({width: 600, height: 960});
  await phone.press('Preview');
  await phone.see('USD 1,100.30');
  await phone.press('Next');
  await phone.see('Likely to be referred');
  await phone.press('Fields');

  await publish(phone, 1);
  expect(await storedForm(lender)).toMatchObject({
    sections: [
      {
        fields: [
          {},
          {options: ['Yes', 'No']},
          {showIf: {key: 'other_debts', equals: 'Yes'}},
          {formula: 'amount + debts'},
        ],
      },
    ],
    rules: [{when: {key: 'total_owed', greater: '1000'}, outcome: 'refer'}],
  });
});

test('a pattern can be tried on an example, and a bad one is not saved', async ({
  lender,
  openPhone,
}) => {
  await aSavedDraft(lender);
  const phone = await openDraft(await openPhone(lender.admin));
  await addField(phone, 'Phone', 'Mobile', async () => {
    await phone.fill('Pattern', '(3\\d{9}');
    await phone.press('Save field');
    await phone.see('The pattern is not valid');
    await phone.fill('Pattern', '3\\d{9}');
    await phone.fill('Try an example', '310 555');
    await phone.see('Does not match');
    await phone.fill('Try an example', '(310) 555-0142');
    await phone.see('Accepted as 3105550142');
  });
});

test('sections and fields can be added, moved, copied and removed offline, and survive a restart', async ({
  lender,
  openPhone,
}) => {
  await aSavedDraft(lender);
  const phone = await openDraft(await openPhone(lender.admin));
  await phone.goOffline();
  await phone.press('Add section');
  await phone.fill('Title', 'Farm');
  await saveSheet(phone, 'Save section');
  await addField(phone, 'Text', 'Crop');
  await phone.press('Options: Crop');
  await saveSheet(phone, 'Duplicate');
  await phone.press('Options: Crop');
  await phone.press('Remove');
  await phone.page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Remove'})
    .click();
  await phone.press('Reorder');
  await phone.press('Move down: Amount');
  await phone.press('Move up: Farm');
  await phone.press('Publish');
  await phone.see('This needs a connection');

  await phone.reload();
  await phone.goOnline();
  await expect
    .poll(() => storedForm(lender))
    .toMatchObject({
      status: 'draft',
      sections: [
        {title: 'Farm', fields: [{label: 'Amount'}, {label: 'Crop (copy)'}]},
        {title: 'Request', fields: []},
      ],
    });
});

test('a field that cannot be saved stays in its sheet', async ({
  lender,
  openPhone,
}) => {
  await aSavedDraft(lender);
  const phone = await openDraft(await openPhone(lender.admin));
  await addField(phone, 'Text', 'Crop', async () => {
    await phone.set({isDiskFull: true});
    await phone.press('Save field');
    await phone.see(/storage|space/i);
    await expect(phone.field('Label')).toHaveValue('Crop');
    await phone.set({isDiskFull: false});
  });
  await phone.see('2 fields');
});

test('publishing names every problem first, and each leads to its field', async ({
  lender,
  openPhone,
}) => {
  await aSavedDraft(lender, {
    fields: [
      {...AMOUNT_FIELD, min: 500, max: 100},
      {
        key: 'why',
        label: 'Why',
        type: 'text',
        showIf: {key: 'gone', equals: 'x'},
      },
    ],
  });
  const phone = await openDraft(await openPhone(lender.admin));
  await phone.press('Publish');
  await phone.see('Fix 2 problems to publish');
  await phone.press('Amount The minimum is above the maximum.');
  await phone.fill('Maximum', '5,000');
  await saveSheet(phone, 'Save field');
  await phone.press('Publish');
  await phone.press('Why It uses a field that is not in the form.');
  await phone.press('Remove: Condition 1');
  await saveSheet(phone, 'Save field');
  await publish(phone, 1);
});

test('a starter form is published as it is, followed by a new version, which is then retired', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(lender.admin);
  await createProduct(phone, 'Harvest loan', 'Starter loan form');
  await publish(phone, 1);
  await phone.press('New version');
  await addField(phone, 'Photo', 'Receipt');
  await publish(phone, 2);
  await phone.expectAccessible();

  await phone.press(/^Version 2/);
  await phone.press('Retire');
  await phone.see('New applications will use version 1');
  await phone.press('Retire');
  await phone.see('Version 2 · Retired');
  const versions = await lender.agent.download('formTemplate');
  expect(
    versions
      .map(each => [each.version, each.status, fieldsOf(each).length])
      .sort(),
  ).toEqual([
    [1, 'published', 16],
    [2, 'retired', 17],
  ]);
});

test('a draft can be deleted, and its product renamed and withdrawn', async ({
  lender,
  openPhone,
}) => {
  await aSavedDraft(lender);
  const phone = await openDraft(await openPhone(lender.admin));
  await phone.press('Delete draft');
  await phone.press('Delete');
  await phone.see('Start its form');
  await phone.press('Edit product');
  await phone.fill('Name', 'Stock loan');
  await phone.press('Offered to agents');
  await saveSheet(phone, 'Save product');
  await phone.see('Agents are not offered this product');
  await expect
    .poll(() => lender.agent.download('product'))
    .toMatchObject([
      {name: 'Stock loan', active: false, coreProductCode: 'MICRO'},
    ]);
  expect(await storedForm(lender)).toBeUndefined();

  await phone.press('Back');
  await phone.press('New product');
  await phone.fill('Name', ' STÓCKloan');
  await phone.press('Save product');
  await phone.see('Another product has this name');
});

test('a long form is drawn as it is scrolled, and its last field can be edited', async ({
  lender,
  openPhone,
}) => {
  const sections = Array.from({length: 8}, (_, part) => ({
    key: `part${part}`,
    title: `Part ${part}`,
    fields: Array.from({length: 20}, (__, place) => ({
      key: `question${part * 20 + place}`,
      label: `Question ${part * 20 + place}`,
      type: 'text',
      required: false,
    })),
  }));
  await aSavedDraft(lender, {sections});
  const phone = await openDraft(await openPhone(lender.admin));
  await phone.see('Question 0');
  await phone.seeNo('Question 159');

  await phone.text('Question 0').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    expect(await phone.text('Question 159').count()).toBe(1);
  }).toPass({intervals: [100]});
  await phone.press(/^Question 159/);
  await phone.fill('Label', 'Last question');
  await saveSheet(phone, 'Save field');
  await expect(phone.text('Last question')).toBeInViewport();
});

test('a product that becomes another type gives up its core product and automatic approval', async ({
  lender,
  openPhone,
}) => {
  const {productId} = await lender.publishForm({
    product: {autoApproveUpTo: '500'},
  });
  const stored = () => lender.admin.find('product', productId);
  const phone = await openPhone(lender.admin);
  await phone.press(/^Business loan/);
  await phone.press('Edit product');
  await choose(phone, 'Type', 'Savings');
  await saveSheet(phone, 'Save product');

  await expect
    .poll(stored)
    .toMatchObject({type: 'savings', coreProductCode: ''});
  expect(await stored()).not.toHaveProperty('autoApproveUpTo');
});
