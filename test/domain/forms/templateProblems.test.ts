import {starterForm} from '@vereda/domain/forms/starterForm';
import {templateProblems} from '@vereda/domain/forms/templateProblems';
import {field, formOf} from './builders';

describe('publishing', () => {
  it('needs a field', () => {
    expect(templateProblems(formOf())).toEqual([{code: 'no_fields'}]);
  });

  it.each([
    ['min_above_max', field('it', 'currency', {min: 500, max: 100})],
    ['impossible_limit', field('it', 'multiselect', {options: ['A'], min: 2})],
    ['duplicate_key', field('owner', 'text')],
    ['reserved_key', field('__proto__', 'text')],
    ['no_label', field('it', 'text', {label: ' '})],
    ['bad_pattern', field('it', 'phone', {regex: '(\\d'})],
    ['bad_pattern', field('it', 'text', {regex: '(a)\\1'})],
    ['bad_pattern', field('it', 'text', {regex: '.{0,999}'.repeat(20)})],
    ['no_options', field('it', 'select')],
    ['bad_options', field('it', 'select', {options: ['A', 'A']})],
    ['bad_formula', field('it', 'number', {formula: 'amount +'})],
    ['bad_formula', field('it', 'number', {formula: 'owner * 2'})],
    ['missing_reference', field('it', 'number', {formula: 'gone * 2'})],
    [
      'missing_reference',
      field('it', 'text', {showIf: {key: 'gone', equals: 'x'}}),
    ],
    [
      'bad_condition',
      field('it', 'text', {showIf: {key: 'owner', equals: 'Maybe'}}),
    ],
    [
      'bad_condition',
      field('it', 'text', {showIf: {key: 'amount', greater: 'lots'}}),
    ],
    ['bad_condition', field('it', 'text', {showIf: {any: []}})],
    ['cycle', field('it', 'text', {showIf: {key: 'it', answered: true}})],
    ['meaning_mismatch', field('it', 'text', {meaning: 'dateOfBirth'})],
    [
      'meaning_mismatch',
      field('it', 'select', {meaning: 'term', options: ['One year']}),
    ],
    ['duplicate_core_field', field('it', 'currency', {coreField: 'amount'})],
    ['duplicate_meaning', field('it', 'currency', {meaning: 'amount'})],
    ['duplicate_core_field', field('it', 'currency', {coreField: 'principal'})],
  ])('names the field that has the problem %s', (code, faulty) => {
    const form = formOf(
      field('owner', 'select', {options: ['Yes', 'No']}),
      field('amount', 'currency', {meaning: 'amount', coreField: 'principal'}),
      faulty,
    );
    expect(templateProblems(form)).toEqual([
      {code, key: faulty.key, label: faulty.label},
    ]);
  });

  it('names each field of a cycle, and none that only reads it', () => {
    const form = formOf(
      field('a', 'number', {formula: 'b + 1'}),
      field('b', 'number', {showIf: {key: 'a', greater: '1'}}),
      field('c', 'number', {formula: 'a * 2'}),
    );
    expect(templateProblems(form)).toMatchObject([
      {code: 'cycle', key: 'a'},
      {code: 'cycle', key: 'b'},
    ]);
  });

  it('refuses an eleventh required photo', () => {
    const photos = Array.from({length: 11}, (_, n) =>
      field(`p${n}`, 'photo', {required: true}),
    );
    expect(
      templateProblems(formOf(field('extra', 'photo'), ...photos)),
    ).toMatchObject([{code: 'too_many_photos', key: 'p10'}]);
  });

  it('names every problem of an eligibility rule', () => {
    const rules = [
      {when: {key: 'gone', less: '1'}, outcome: 'refer' as const, reason: ''},
    ];
    expect(templateProblems({...formOf(field('a', 'text')), rules})).toEqual([
      {code: 'missing_reference', rule: 0},
      {code: 'no_reason', rule: 0},
    ]);
  });

  it.each([
    ['loan', 'en'],
    ['loan', 'es'],
    ['savings', 'en'],
    ['savings', 'es'],
  ] as const)(
    'finds nothing wrong with the %s starter in %s',
    (starter, language) =>
      expect(templateProblems(starterForm(starter, language))).toEqual([]),
  );
});
