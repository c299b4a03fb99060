import fc from 'fast-check';
import {ageOn} from '@vereda/domain/forms/dates';
import {recommend} from '@vereda/domain/forms/eligibility';
import {figuresOf} from '@vereda/domain/forms/figures';
import {prefillAnswers} from '@vereda/domain/forms/prefill';
import {readTyped, toTyped} from '@vereda/domain/forms/typing';
import {check, field, formOf} from './builders';

const colombia = {
  currency: 'COP',
  currencyDecimals: 2,
  numberFormat: '1.234,56',
} as const;

describe('figures', () => {
  it('are amounts, the term, and marked numbers and selects, and nothing personal', () => {
    const form = formOf(
      field('amount', 'currency', {meaning: 'amount'}),
      field('income', 'currency'),
      field('term', 'select', {meaning: 'term', options: ['12']}),
      field('cows', 'number', {figure: true}),
      field('children', 'number'),
      field('faith', 'select', {options: ['A']}),
      field('name', 'text', {figure: true}),
    );
    const answers = {
      amount: '500.50',
      income: '90',
      term: '12',
      cows: '3',
      children: '2',
      faith: 'A',
      name: 'Ana',
    };
    expect(figuresOf(form, answers)).toEqual({
      amount: '500.50',
      term: 12,
      numbers: {amount: '500.50', income: '90', cows: '3'},
      choices: {term: '12'},
    });
  });
});

describe('a form that names no meanings', () => {
  it('gives its amount and term by their core fields', () => {
    const form = formOf(
      field('a', 'currency', {coreField: 'amount'}),
      field('b', 'number', {coreField: 'termMonths'}),
    );
    expect(figuresOf(form, {a: '500', b: '12'})).toMatchObject({
      amount: '500',
      term: 12,
    });
  });

  it.each([
    field('dateOfBirth', 'date'),
    field('born', 'date', {coreField: 'dateOfBirth'}),
  ])('holds $key to the age rule', born => {
    expect(
      check(formOf(born), {[born.key]: '2015-01-01'}).problems,
    ).toMatchObject([{code: 'too_young'}]);
  });
});

it('respells a phone and an ID number that arrive with punctuation', () => {
  const form = formOf(
    field('phone', 'phone', {regex: '^3\\d{9}$'}),
    field('id', 'idNumber', {regex: '^[0-9]{6,10}$'}),
  );
  expect(check(form, {phone: '(310) 555-0142', id: '1.075.222.333'})).toEqual({
    answers: {phone: '3105550142', id: '1075222333'},
    attachments: [],
    problems: [],
  });
});

describe('eligibility', () => {
  const form = formOf(field('amount', 'currency'));
  form.rules = [
    {when: {key: 'amount', greater: '100'}, outcome: 'refer', reason: 'Large'},
    {
      when: {key: 'amount', greater: '900'},
      outcome: 'decline',
      reason: 'Too large',
    },
  ];

  it.each([
    ['100', 'approve', []],
    ['101', 'refer', ['Large']],
    ['901', 'decline', ['Too large']],
  ])('for %s is to %s', (amount, outcome, reasons) => {
    expect(recommend(form, {amount})).toEqual({outcome, reasons});
  });
});

describe('prefill', () => {
  it('goes by meaning alone, in the spelling that the pattern asks for', () => {
    const form = formOf(
      field('a', 'text', {meaning: 'name'}),
      field('b', 'idNumber', {meaning: 'idNumber', regex: '\\d+'}),
      field('phone', 'phone'),
    );
    expect(
      prefillAnswers(form, {
        fullName: 'Ana Ruiz',
        idNumber: '01.234',
        phone: '3001234567',
      }),
    ).toEqual({a: 'Ana Ruiz', b: '01234'});
  });
});

describe('age', () => {
  it('rises on 1 March for someone born on a leap day', () => {
    expect(ageOn('2026-02-28', '2008-02-29')).toBe(17);
    expect(ageOn('2026-03-01', '2008-02-29')).toBe(18);
  });
});

describe('typing', () => {
  it.each([
    [' Jose\u0301 ', 'José', field('a', 'text')],
    ['(300) 123-4567', '3001234567', field('a', 'phone', {regex: '\\d{10}'})],
    [
      '+57 300 1234567',
      '+573001234567',
      field('a', 'phone', {regex: '\\+\\d+'}),
    ],
    [
      '12.345.678–k',
      '12345678-K',
      field('a', 'idNumber', {regex: '\\d{8}-[\\dK]'}),
    ],
    ['٠٠١٢٣٤٥٦٧٨٩٠١٢٣٤٥٦٧٨٩', '001234567890123456789', field('a', 'idNumber')],
    ['7/3/1984', '1984-03-07', field('a', 'date')],
    ['1984-03-07', '1984-03-07', field('a', 'date')],
  ])('%j gives the answer %j', (typed, answer, typedIn) => {
    expect(readTyped(typedIn, typed, colombia)).toEqual({answer});
  });

  it.each(['07/03/84', '31/04/1984', '07/03/'])('%j is not a date', typed => {
    expect(readTyped(field('a', 'date'), typed, colombia)).toEqual({
      problem: {code: 'not_a_date'},
    });
  });

  it('gives the same amount after the draft is reopened', () => {
    const amount = field('a', 'currency');
    expect(toTyped(amount, '1250.5', colombia)).toBe('1.250,50');
    fc.assert(
      fc.property(fc.stringMatching(/^[1-9]\d{0,17}(\.\d\d)?$/), answer => {
        expect(
          readTyped(amount, toTyped(amount, answer, colombia), colombia),
        ).toEqual({answer});
      }),
    );
  });
});
