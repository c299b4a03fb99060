import fc from 'fast-check';
import {compileFormula} from '@vereda/domain/forms/formula';
import {anyDecimal, check, CONTEXT, field, formOf} from './builders';

const calculate = (source: string, answers = {}) =>
  compileFormula(source)
    .calculate({answerOf: key => answers[key], today: CONTEXT.today})
    ?.toFixed();

describe('a formula', () => {
  it.each([
    ['a + b', '0.3'],
    ['a + b * 10 - -1', '3.1'],
    ['(a + b) / 4', '0.075'],
    ['round(a * 25, 0)', '3'],
    ['round(a / 3, 2)', '0.03'],
    ['a + blank', '0.1'],
    ['min(b, blank, a)', '0.1'],
    ['max(a, b)', '0.2'],
    ['age(born)', '26'],
    ['blank * 2', undefined],
    ['1 + a / blank', undefined],
  ])('%s gives %s', (source, result) => {
    expect(calculate(source, {a: '0.1', b: '0.2', born: '2000-03-11'})).toBe(
      result,
    );
  });

  it.each([
    '',
    'a +',
    'a b',
    '1,5',
    'a.b',
    'a ** 9',
    '1e999',
    '"1"',
    'true',
    '!a',
    'min()',
    'round(a)',
    'toString(a)',
    'age(1)',
    'round(a, b)',
  ])('%j is refused', source => expect(compileFormula(source)).toBeUndefined());

  it('agrees with integer arithmetic on any expression', () => {
    const apply = {
      '+': (a, b) => a + b,
      '-': (a, b) => a - b,
      '*': (a, b) => a * b,
    };
    const {tree} = fc.letrec(tie => ({
      tree: fc.oneof(
        {maxDepth: 4},
        fc.bigInt(0n, 10n ** 17n).map(value => ({source: `${value}`, value})),
        fc
          .tuple(tie('tree'), fc.constantFrom('+', '-', '*'), tie('tree'))
          .map(([a, sign, b]) => ({
            source: `(${a.source} ${sign} ${b.source})`,
            value: apply[sign](a.value, b.value),
          })),
      ),
    }));
    fc.assert(
      fc.property(tree, ({source, value}) => calculate(source) === `${value}`),
      {numRuns: 300},
    );
  });

  it('loses nothing when it adds a decimal and takes it away', () => {
    fc.assert(
      fc.property(
        anyDecimal,
        anyDecimal,
        (a, b) => calculate('a + b - b', {a, b}) === a,
      ),
    );
  });
});

describe('a calculated field', () => {
  const form = formOf(
    field('half', 'currency', {formula: 'left / 2'}),
    field('left', 'number', {formula: '1 - a * a'}),
    field('a', 'number'),
  );

  it('reads later fields, rounds to the currency and may be negative', () => {
    expect(check(form, {a: '1.5'})).toMatchObject({
      answers: {left: '-1.25', half: '-0.63'},
      problems: [],
    });
  });

  it('reports a result too large to store', () => {
    expect(check(form, {a: '9'.repeat(18)}).problems).toEqual([
      {key: 'left', code: 'too_many_digits'},
    ]);
  });

  it('can end a chain of 5,000', () => {
    const chain = Array.from({length: 5000}, (_, n) =>
      field(`f${n}`, 'number', {formula: `f${n + 1} + 1`}),
    );
    expect(
      check(formOf(...chain, field('f5000', 'number')), {f5000: '0'}).answers
        .f0,
    ).toBe('5000');
  });
});
