import fc from 'fast-check';
import {templateProblems} from '@vereda/domain/forms/templateProblems';
import {FIELD_TYPES} from '@vereda/domain/records/formTemplate';
import {check, field, formOf} from './builders';

const problemOf = (type, rules, answer) =>
  check(formOf(field('it', type, rules)), {it: answer}).problems[0]?.code;
const birth = {meaning: 'dateOfBirth'};
const options = ['A', 'B', 'C'];

describe('an answer', () => {
  it.each([
    ['text', {min: 2, max: 4}, 'Ana'],
    ['number', {}, '-3.5'],
    ['currency', {min: 100, max: 100}, '100.00'],
    ['currency', {required: true}, '0'],
    ['date', {}, '2028-02-29'],
    ['date', birth, '2009-03-10'],
    ['select', {options}, 'B'],
    ['multiselect', {options, min: 2}, ['A', 'C']],
    ['phone', {}, '+57 (300) 123-4567'],
    ['idNumber', {regex: '\\d{4}'}, '0012'],
    ['geo', {required: true}, {lat: 0, lng: 0}],
  ])('of type %s under %j may be %j', (type, rules, answer) => {
    expect(problemOf(type, rules, answer)).toBeUndefined();
  });

  it.each([
    ['text', {required: true}, '  ', 'required'],
    ['text', {max: 2}, 'Ana', 'too_long'],
    ['text', {}, ['Ana'], 'wrong_type'],
    ['number', {}, '1e3', 'not_a_number'],
    ['number', {meaning: 'term'}, '6.5', 'not_whole_months'],
    ['currency', {min: 100}, '50', 'below_min'],
    ['currency', {min: -10}, '-1', 'below_min'],
    ['currency', {max: 100}, '100.01', 'above_max'],
    ['currency', {}, '1.005', 'too_many_decimals'],
    ['date', {}, '2027-02-29', 'not_a_date'],
    ['date', birth, '2009-03-11', 'too_young'],
    ['date', {...birth, min: 10}, '2012-01-01', 'too_young'],
    ['date', {...birth, max: 70}, '1956-03-10', 'too_old'],
    ['date', birth, '2030-01-01', 'future_birth'],
    ['select', {options}, 'D', 'not_an_option'],
    ['multiselect', {options, required: true}, [], 'required'],
    ['multiselect', {options, min: 2}, ['A', 'A'], 'not_an_option'],
    ['multiselect', {options, max: 1}, ['A', 'B'], 'too_many_choices'],
    ['phone', {}, 'none', 'not_a_phone'],
    ['phone', {regex: '3\\d{9}'}, '30012345678', 'no_match'],
    ['idNumber', {}, '--', 'not_an_id'],
    ['geo', {}, 'here', 'wrong_type'],
    ['signature', {}, 'unlisted', 'attachment_missing'],
  ])('of type %s under %j may not be %j: %s', (type, rules, answer, code) => {
    expect(problemOf(type, rules, answer)).toBe(code);
  });

  it('is matched against a pattern that would make backtracking run for ever', () => {
    expect(problemOf('text', {regex: '(a+)+$'}, `${'a'.repeat(3999)}!`)).toBe(
      'no_match',
    );
  });

  it('may have a key that every object inherits', () => {
    const form = formOf(
      field('constructor', 'text', {required: true}),
      field('toString', 'text'),
    );
    expect(check(form, {})).toEqual({
      answers: {},
      attachments: [],
      problems: [{key: 'constructor', code: 'required'}],
    });
    expect(check(form, {constructor: 'Ana'}).problems).toEqual([]);
  });
});

describe('a hidden field', () => {
  const form = formOf(
    field('total', 'currency', {formula: 'income + other'}),
    field('proof', 'photo', {
      required: true,
      showIf: {key: 'other', greater: '500'},
    }),
    field('why', 'text', {
      required: true,
      showIf: {key: 'other', answered: false},
    }),
    field('income', 'currency'),
    field('hasOther', 'select', {options: ['yes', 'no']}),
    field('other', 'currency', {
      required: true,
      showIf: {key: 'hasOther', equals: 'yes'},
    }),
  );
  const filled = {
    income: '100',
    other: '900',
    proof: 'p',
    total: '7',
    stray: 'x',
  };
  const photos = [{id: 'p', kind: 'photo'}];

  it('is in no answer, total or condition, and takes its dependents and their photos along', () => {
    expect(check(form, {...filled, hasOther: 'no'}, photos)).toEqual({
      answers: {income: '100', hasOther: 'no', total: '100.00'},
      attachments: [],
      problems: [],
    });
  });

  it('counts again once it shows', () => {
    const {answers, attachments} = check(
      form,
      {...filled, hasOther: 'yes'},
      photos,
    );
    expect(answers.total).toBe('1000.00');
    expect(attachments).toEqual(photos);
  });
});

describe('attachments', () => {
  it('must be of the field’s kind, and serve one field each', () => {
    const form = formOf(
      field('a', 'photo'),
      field('b', 'photo'),
      field('c', 'signature'),
    );
    const files = [
      {id: '1', kind: 'photo'},
      {id: '2', kind: 'photo'},
    ];
    expect(check(form, {a: '1', b: '1', c: '2'}, files).problems).toEqual([
      {key: 'b', code: 'attachment_missing'},
      {key: 'c', code: 'attachment_missing'},
    ]);
  });

  it('hold ten photos at most, signatures aside', () => {
    const files = Array.from(
      {length: 12},
      (_, n) => ({id: `f${n}`, kind: n === 0 ? 'signature' : 'photo'}) as const,
    );
    const form = formOf(...files.map(({id, kind}) => field(id, kind)));
    const answers = Object.fromEntries(files.map(({id}) => [id, id]));
    expect(check(form, answers, files).problems).toEqual([
      {key: 'f11', code: 'too_many_photos', limit: 10},
    ]);
  });
});

describe('any form, however broken, with any answers', () => {
  const keys = ['a', 'b', 'c', 'd', 'constructor'];
  const key = fc.constantFrom(...keys);
  const value = fc.constantFrom(
    '',
    '0',
    '5',
    '-2.5',
    'A',
    '2000-01-01',
    '9'.repeat(18),
  );
  const anyField = fc.record(
    {
      type: fc.constantFrom(...FIELD_TYPES),
      required: fc.boolean(),
      min: fc.double({noNaN: true, noDefaultInfinity: true}),
      regex: fc.constantFrom('(', '\\d+'),
      options: fc.constant(options),
      formula: fc
        .tuple(key, fc.constantFrom(...'+-*/%'), key)
        .map(parts => parts.join(' ')),
      showIf: fc.oneof(
        fc.record({key, not: value}),
        fc.record({key, greater: value}),
        fc.record({key, answered: fc.boolean()}),
      ),
    },
    {requiredKeys: ['type']},
  );
  const anyForm = fc
    .array(anyField, {maxLength: 5})
    .map(fields =>
      formOf(...fields.map((rules, n) => field(keys[n], rules.type, rules))),
    );
  const anyAnswers = fc.dictionary(
    key,
    fc.oneof(value, fc.array(value), fc.constant({lat: 1, lng: 2})),
  );

  it('is checked without throwing, and only its own keys come back', () => {
    fc.assert(
      fc.property(anyForm, anyAnswers, (form, given) => {
        const {answers, problems} = check(form, given);
        const known = form.sections[0].fields.map(each => each.key);
        expect(known).toEqual(
          expect.arrayContaining([
            ...Object.keys(answers),
            ...problems.map(each => each.key),
          ]),
        );
      }),
      {numRuns: 1000},
    );
  });

  it('gives the server the result that it gave the phone, unless it has a cycle', () => {
    fc.assert(
      fc.property(anyForm, anyAnswers, (form, given) => {
        fc.pre(!templateProblems(form).some(({code}) => code === 'cycle'));
        const onPhone = check(form, given);
        expect(check(form, onPhone.answers)).toEqual(onPhone);
      }),
      {numRuns: 1000},
    );
  });
});
