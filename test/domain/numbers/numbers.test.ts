import Big from 'big.js';
import fc from 'fast-check';
import {compareDecimals, isDecimal} from '@vereda/domain/numbers/decimal';
import {formatMoney, formatNumber} from '@vereda/domain/numbers/format';
import {parseMoney, parseNumber} from '@vereda/domain/numbers/parse';
import {NUMBER_FORMATS} from '@vereda/domain/records/institution';
import {anyDecimal} from '../forms/builders';

const colombia = {
  currency: 'COP',
  currencyDecimals: 2,
  numberFormat: '1.234,56',
} as const;
const kenya = {
  currency: 'KES',
  currencyDecimals: 2,
  numberFormat: '1,234.56',
} as const;
const senegal = {
  currency: 'XOF',
  currencyDecimals: 0,
  numberFormat: '1 234,56',
} as const;
const anyFormat = fc.constantFrom(...NUMBER_FORMATS);

describe('an amount', () => {
  it.each([
    ['1.250,50', '1250.50', colombia],
    ['1.500.000', '1500000', colombia],
    ["1'500.000", '1500000', colombia],
    ['$ 1.500', '1500', colombia],
    ['1.500 cop', '1500', colombia],
    ['1250.50', '1250.50', colombia],
    ['1,250.50', '1250.50', colombia],
    [',5', '0.5', colombia],
    ['\u200e 1\u00a0500\u202f000 ', '1500000', senegal],
    ['KSh 2,500/=', '2500', kenya],
    ['Rs. 15,00,000', '1500000', kenya],
    ['S/. 300', '300', kenya],
    ['١٬٢٥٠٫٥٠', '1250.50', kenya],
    ['२५००', '2500', kenya],
    ['00250.', '250', kenya],
    ['-$5', '-5', kenya],
    ['-0', '0', kenya],
  ])('typed as %j is exactly %s', (typed, decimal, money) => {
    expect(parseMoney(typed, money)).toEqual({decimal});
  });

  it.each([
    ['12,.,5', 'not_a_number', colombia],
    ['1,250', 'ambiguous_number', colombia],
    ['1.250', 'ambiguous_number', kenya],
    ['1.250', 'ambiguous_number', senegal],
    ['1.500.00', 'ambiguous_number', colombia],
    ['1500.000', 'ambiguous_number', colombia],
    ['1500.000', 'ambiguous_number', kenya],
    ['1.5000', 'ambiguous_number', colombia],
    ['12 50', 'ambiguous_number', kenya],
    ['1250.505', 'too_many_decimals', kenya],
    ['12,5', 'too_many_decimals', senegal],
    ['5k', 'not_a_number', kenya],
    ['2 mil', 'not_a_number', colombia],
    ['l00', 'not_a_number', kenya],
    ['1e3', 'not_a_number', kenya],
    ['10²', 'not_a_number', kenya],
    ['USD 100', 'not_a_number', kenya],
    ['$', 'not_a_number', kenya],
    ['1'.repeat(19), 'too_many_digits', kenya],
  ])('typed as %j is refused as %s', (typed, problem, money) => {
    expect(parseMoney(typed, money)).toEqual({problem});
  });

  it('shows with the currency’s code and decimals, beyond what a double holds', () => {
    expect(formatMoney('123456789012345678.5', colombia)).toBe(
      'COP\u00a0123.456.789.012.345.678,50',
    );
    expect(formatMoney('-999.5', senegal)).toBe('XOF\u00a0-1\u00a0000');
    expect(formatMoney('-0.001', kenya)).toBe('KES\u00a00.00');
  });
});

describe('any number', () => {
  it('reads back as it was shown', () => {
    fc.assert(
      fc.property(anyDecimal, anyFormat, (decimal, format) => {
        expect(parseNumber(formatNumber(decimal, format), format)).toEqual({
          decimal,
        });
      }),
      {numRuns: 1000},
    );
  });

  it('of money in another country’s format is read right or refused, never misread', () => {
    fc.assert(
      fc.property(
        fc.bigInt(0n, 10n ** 12n),
        fc.constantFrom(1, 100),
        anyFormat,
        anyFormat,
        (units, scale, typedIn, readIn) => {
          const decimal = new Big(String(units)).div(scale).toFixed();
          expect([{decimal}, {problem: 'ambiguous_number'}]).toContainEqual(
            parseNumber(formatNumber(decimal, typedIn), readIn, 2),
          );
        },
      ),
      {numRuns: 1000},
    );
  });

  it('of keystrokes gives a decimal that keeps the digits typed, or a problem', () => {
    const keys = fc.string({
      unit: fc.constantFrom(..."0012399.,, -'"),
      maxLength: 9,
    });
    const significant = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(keys, anyFormat, (typed, format) => {
        const {decimal, problem} = parseNumber(typed, format);
        return problem
          ? decimal === undefined
          : isDecimal(decimal) && significant(decimal) === significant(typed);
      }),
      {numRuns: 3000},
    );
  });

  it('compares exactly', () => {
    expect(compareDecimals('100.00000000', 100)).toBe(0);
    expect(compareDecimals('900719925474099301', '900719925474099300')).toBe(1);
    fc.assert(
      fc.property(
        anyDecimal,
        anyDecimal,
        (a, b) => Math.sign(compareDecimals(a, b)) === new Big(a).cmp(b),
      ),
    );
  });
});
