import {randomUUID} from 'node:crypto';
import {currentVersion} from '@vereda/domain/forms/versions';
import {
  publishTemplate,
  removeDraft,
  retireTemplate,
} from '@vereda/domain/forms/wire';
import {startLender, type Lender} from '../support/lender';
import {AMOUNT_FIELD, aProduct, aTemplate} from '../support/records';

let lender: Lender;
let colleague;
let product;
beforeAll(async () => {
  lender = await startLender();
  colleague = await lender.addUser('admin');
});
beforeEach(async () => {
  product = await lender.admin.save('product', aProduct());
});
afterAll(() => lender.stop());

const stored = ({id}) => lender.admin.find('formTemplate', id);
const addDraft = async (changes?) =>
  stored(await lender.admin.save('formTemplate', aTemplate(product, changes)));
const publish = ({id}, body?, by = lender.admin) =>
  by.call(publishTemplate, {params: {id}, body});
const retire = ({id}, by = lender.admin) =>
  by.call(retireTemplate, {params: {id}});
const remove = ({id, revision}) =>
  lender.admin.call(removeDraft, {params: {id}, query: {revision}});
const retitled = (draft, title) => ({
  ...draft,
  sections: [{...draft.sections[0], title}],
});

describe('publishing', () => {
  it('is what shows a form to agents, whatever status the draft claims', async () => {
    const draft = await addDraft({status: 'published', version: 7});
    expect(await lender.agent.find('formTemplate', draft.id)).toBeUndefined();
    await publish(draft);
    expect(await lender.agent.find('formTemplate', draft.id)).toMatchObject({
      status: 'published',
      version: 1,
    });
  });

  it('gives the same version when its reply is lost and it is sent again', async () => {
    const draft = await addDraft();
    const first = await publish(draft, {revision: draft.revision});
    expect(await publish(draft, {revision: draft.revision})).toEqual(first);
  });

  it('numbers drafts that are published at the same moment in turn', async () => {
    const drafts = await Promise.all([1, 2, 3, 4].map(() => addDraft()));
    const published = await Promise.all(drafts.map(draft => publish(draft)));
    expect(published.map(({version}) => version).sort()).toEqual([1, 2, 3, 4]);
  });

  it('is refused with every problem, each naming its field', async () => {
    const draft = await addDraft({
      fields: [
        {...AMOUNT_FIELD, min: 500, max: 100},
        {key: 'tel', label: 'Phone', type: 'phone', regex: '(\\d'},
      ],
    });
    await expect(publish(draft)).rejects.toMatchObject({
      code: 'invalid_template',
      message:
        'Field “Amount” (amount) has a minimum above its maximum. Field “Phone” (tel) has a pattern that is not valid.',
    });
    expect(await stored(draft)).toEqual(draft);
  });

  it('names a mapping that the product’s core needs', async () => {
    const {id: connectionId} = await lender.connectCore({
      ...lender.core.connection,
      kind: 'fineract',
      tenant: 'default',
      username: 'vereda',
      officeId: 1,
      idType: 'Id',
    });
    product = await lender.admin.save('product', aProduct({connectionId}));
    const draft = await addDraft({
      fields: [{...AMOUNT_FIELD, meaning: undefined}],
    });
    await expect(publish(draft)).rejects.toThrow(
      'The form has no required, unconditional field for the core field amount.',
    );
  });

  it('needs a field, and a draft that exists', async () => {
    await expect(publish(await addDraft({fields: []}))).rejects.toThrow(
      'The form has no fields.',
    );
    await expect(publish({id: randomUUID()})).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('is refused when a colleague has changed the draft since it was seen', async () => {
    const draft = await addDraft();
    await colleague.save('formTemplate', retitled(draft, 'Theirs'));
    await expect(
      publish(draft, {revision: draft.revision}),
    ).rejects.toMatchObject({code: 'edit_conflict'});
  });

  it('freezes the version against edits and deletion', async () => {
    const version = await publish(await addDraft());
    const [edit] = await lender.admin.send('formTemplate', [
      retitled(version, 'Changed'),
    ]);
    expect(edit.status).toBe(409);
    await expect(remove(version)).rejects.toMatchObject({code: 'wrong_state'});
    expect(await stored(version)).toEqual(version);
  });

  it('and retiring are for administrators alone', async () => {
    const draft = await addDraft();
    for (const user of [lender.agent, lender.supervisor]) {
      await expect(publish(draft, {}, user)).rejects.toMatchObject({
        code: 'forbidden',
      });
      await expect(retire(draft, user)).rejects.toMatchObject({
        code: 'forbidden',
      });
    }
  });
});

describe('a draft', () => {
  it('takes one administrator’s edits in a row, with no pull between them', async () => {
    const draft = await addDraft();
    await lender.admin.save('formTemplate', retitled(draft, 'One'));
    await lender.admin.save('formTemplate', retitled(draft, 'Two'));
    expect((await stored(draft)).sections[0].title).toBe('Two');
  });

  it('takes only one of two edits from the same revision, and shows the other what won', async () => {
    const draft = await addDraft();
    const third = await lender.addUser('admin');
    const results = await Promise.all(
      [colleague, third].map(by =>
        by.send('formTemplate', [retitled(draft, by.name)]),
      ),
    );
    expect(results.flat().filter(({status}) => status !== 200)).toMatchObject([
      {code: 'edit_conflict', data: await stored(draft)},
    ]);
  });

  it('stays with its product', async () => {
    const other = await lender.admin.save('product', aProduct());
    await expect(
      lender.admin.save('formTemplate', {
        ...(await addDraft()),
        productId: other.id,
      }),
    ).rejects.toMatchObject({code: 'invalid_request'});
  });

  it('is not deleted when a colleague has changed it since it was seen', async () => {
    const draft = await addDraft();
    await colleague.save('formTemplate', retitled(draft, 'Theirs'));
    await expect(remove(draft)).rejects.toMatchObject({code: 'edit_conflict'});
    await lender.admin.send('formTemplate', [draft], 'delete');
    expect((await stored(draft)).sections[0].title).toBe('Theirs');
  });

  it('leaves a colleague’s phone once it is deleted', async () => {
    const draft = await addDraft();
    await remove(draft);
    expect(await colleague.find('formTemplate', draft.id)).toBeUndefined();
  });
});

describe('a product', () => {
  const held = () => lender.admin.find('product', product.id);

  it('takes one administrator’s edits in a row, with no pull between them', async () => {
    const seen = await held();
    await colleague.save('product', {...seen, name: 'One'});
    await colleague.save('product', {...seen, name: 'Two'});
    expect((await held()).name).toBe('Two');
  });

  it('refuses a later edit that has not seen a colleague’s, and shows what stands', async () => {
    const seen = await held();
    await colleague.save('product', {...seen, autoApproveUpTo: '500'});
    expect(
      await lender.admin.send('product', [
        {...seen, name: 'Renamed', updatedAt: undefined},
      ]),
    ).toMatchObject([
      {code: 'edit_conflict', data: {name: seen.name, autoApproveUpTo: '500'}},
    ]);
  });

  it('comes back from a phone that is ahead of a restored backup, and stays ahead of the others', async () => {
    const seen = await held();
    await colleague.save('product', {...seen, name: 'Newest', revision: 9});
    await expect(
      lender.admin.save('product', {...seen, name: 'Older', revision: 8}),
    ).rejects.toMatchObject({code: 'edit_conflict'});
  });
});

describe('retiring', () => {
  it('sends agents back to the version before, and then to none', async () => {
    const first = await publish(await addDraft());
    const second = await publish(await addDraft());
    const current = async () =>
      currentVersion(await lender.agent.download('formTemplate'), product.id);
    expect(await current()).toEqual(second);
    expect(await retire(second)).toEqual(await retire(second));
    expect(await current()).toEqual(first);
    await retire(first);
    expect(await current()).toBeUndefined();
    expect(await publish(await addDraft())).toMatchObject({version: 3});
  });

  it('leaves an application that began on the version to be checked against it', async () => {
    const first = await publish(await addDraft());
    const extra = {key: 'crop', label: 'Crop', type: 'text', required: true};
    await publish(await addDraft({fields: [AMOUNT_FIELD, extra]}));
    await retire(first);
    await expect(lender.submit(first)).resolves.toMatchObject({
      templateVersion: 1,
    });
    await expect(
      lender.submit(first, {answers: {amount: '50'}}),
    ).rejects.toMatchObject({code: 'invalid_answers'});
  });

  it('does not apply to a draft', async () => {
    await expect(retire(await addDraft())).rejects.toMatchObject({
      code: 'wrong_state',
    });
  });
});
