import {randomUUID} from 'node:crypto';
import {fieldsOf} from '@vereda/domain/forms/fields';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {publishTemplate} from '@vereda/domain/forms/wire';
import {AMOUNT_FIELD} from '../../support/records';
import {syncNow} from '../applications/steps';
import {expect, test, type Phone} from '../support';
import {addField, aSavedDraft, openDraft, saveSheet} from './builder';

let draft;
let phone: Phone;

test.beforeEach(async ({lender, openPhone}) => {
  draft = await aSavedDraft(lender);
  phone = await openDraft(await openPhone(await lender.addUser('admin')));
});

const colleagueRelabels = ({admin}) =>
  admin.save('formTemplate', {
    ...draft,
    sections: [
      {...draft.sections[0], fields: [{...AMOUNT_FIELD, label: 'Principal'}]},
    ],
  });

const formsOnServer = async ({admin}) =>
  (await admin.download('formTemplate'))
    .map(
      form =>
        `${form.status}: ${fieldsOf(form)
          .map(({label}) => label)
          .join(', ')}`,
    )
    .sort();

test('two administrators who change one draft can keep both results', async ({
  lender,
}) => {
  await phone.goOffline();
  await addField(phone, 'Text', 'Crop');
  await colleagueRelabels(lender);
  await phone.goOnline();
  await phone.see('Another administrator changed this draft');
  await phone.press('Keep both');
  await expect
    .poll(() => formsOnServer(lender))
    .toEqual(['draft: Amount, Crop', 'draft: Principal']);
});

test('an administrator can give way to a colleague’s draft', async ({
  lender,
}) => {
  await phone.goOffline();
  await addField(phone, 'Text', 'Crop');
  await colleagueRelabels(lender);
  await phone.goOnline();
  await phone.press('Use theirs');
  await phone.press('Discard');
  await phone.see('Principal');
  await phone.seeNo('Crop');
});

test('a colleague’s change to the field that is open is replaced only on purpose', async ({
  lender,
  passTime,
}) => {
  await phone.press(/^Amount/);
  await phone.fill('Label', 'Sum');
  await colleagueRelabels(lender);
  await passTime(MINUTE_MS);
  await expect(phone.page.getByText('Principal')).toBeAttached();
  await phone.press('Save field');
  await phone.press('Replace');
  await expect.poll(() => formsOnServer(lender)).toEqual(['draft: Sum']);
});

test('what is being typed when a colleague publishes goes to a new draft', async ({
  lender,
  passTime,
}) => {
  await phone.press(/^Amount/);
  await phone.fill('Label', 'Sum');
  await lender.admin.call(publishTemplate, {params: {id: draft.id}, body: {}});
  await passTime(MINUTE_MS);
  await expect(phone.page.getByText('Version 1 · Published')).toBeAttached();
  await saveSheet(phone, 'Save field');
  await expect
    .poll(() => formsOnServer(lender))
    .toEqual(['draft: Sum', 'published: Amount']);
});

test('a change that is not on screen yet is not published', async ({
  lender,
}) => {
  await colleagueRelabels(lender);
  await phone.press('Publish');
  await phone.see('This draft has just changed');
  expect(await formsOnServer(lender)).toEqual(['draft: Principal']);
});

test('publishing over a version that came out meanwhile says so', async ({
  lender,
}) => {
  const {id} = await lender.admin.save('formTemplate', {
    ...draft,
    id: randomUUID(),
  });
  await lender.admin.call(publishTemplate, {params: {id}, body: {}});
  await phone.press('Publish');
  await phone.see('Version 1 was published after this draft was started');
  await phone.press('Publish anyway');
  await phone.see('Version 2 is published');
});

test('an offline rename does not bring back a ceiling that a colleague has lowered', async ({
  lender: {admin},
}) => {
  const stored = () => admin.find('product', draft.productId);
  const setCeiling = async autoApproveUpTo =>
    admin.save('product', {...(await stored()), autoApproveUpTo});
  await setCeiling('5000');
  await phone.press('Back');
  await syncNow(phone);
  await phone.press(/^Core product and terms/);
  await expect(phone.field('Up to')).toHaveValue('5,000');
  await phone.press('Back');

  await phone.goOffline();
  await setCeiling('1000');
  await phone.press('Edit product');
  await phone.fill('Name', 'Stock loan');
  await saveSheet(phone, 'Save product');
  await phone.goOnline();

  await phone.see('Another administrator changed this product');
  await phone.see('Up to USD 5,000.00');
  await phone.expectAccessible();
  await phone.press('Stock loan Yours');
  await phone.press('Keep these');
  await expect
    .poll(stored)
    .toMatchObject({name: 'Stock loan', autoApproveUpTo: '1000'});
});
