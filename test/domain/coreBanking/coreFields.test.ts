import {
  coreValues,
  missingCoreFields,
} from '@vereda/domain/coreBanking/coreFields';

const amount = {key: 'asked', type: 'currency', required: true};

test('a Fineract loan needs an amount, from a mapping or a meaning', () => {
  const missing = field => missingCoreFields('fineract', 'loan', [field]);

  expect(missing(amount)).toEqual(['amount']);
  expect(missing({...amount, coreField: 'amount'})).toEqual([]);
  expect(missing({...amount, meaning: 'amount'})).toEqual([]);
  expect(missing({key: 'a', type: 'photo', coreField: 'amount'})).toEqual([
    'amount',
  ]);
});

test('an amount that an agent may leave blank does not supply the core', () => {
  const missing = changes =>
    missingCoreFields('fineract', 'loan', [
      {...amount, meaning: 'amount', ...changes},
    ]);

  expect(missing({required: false})).toEqual(['amount']);
  expect(missing({showIf: {key: 'kind', equals: 'New'}})).toEqual(['amount']);
  expect(missing({required: false, formula: 'seed + tools'})).toEqual([]);
});

test('savings accounts and HTTP cores need no mapping', () => {
  expect(missingCoreFields('fineract', 'savings', [amount])).toEqual([]);
  expect(missingCoreFields('http', 'loan', [amount])).toEqual([]);
});

test('only mapped answers go to the core, and an unanswered field overwrites none', () => {
  const fields = [
    {...amount, meaning: 'amount', coreField: 'principal'},
    {key: 'crop', type: 'select', coreField: 'purpose'},
    {key: 'trade', type: 'select', coreField: 'purpose'},
    {key: 'religion', type: 'text'},
  ];

  expect(
    coreValues(fields, {asked: '900', crop: 'Coffee', religion: 'None'}),
  ).toEqual({amount: '900', principal: '900', purpose: 'Coffee'});
});
