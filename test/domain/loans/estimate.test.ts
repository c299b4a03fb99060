import {estimateLoan} from '@vereda/domain/loans/estimate';
import Big from 'big.js';
import fc from 'fast-check';

const estimate = (method, amount, termMonths, annualPercent, decimals = 2) =>
  estimateLoan({amount, termMonths, rate: {method, annualPercent}, decimals});

// Worked apart from this code, in exact fractions: the instalment as the amount
// over the sum of the discount factors, then a month-by-month table.
// prettier-ignore
const WORKED = [
  ['flat', '1000', 12, '24', 2, '103.33', '103.37', '240.00', '1240.00'],
  ['flat', '2500.50', 7, '31.5', 2, '422.85', '422.87', '459.47', '2959.97'],
  ['flat', '1500000', 18, '28', 0, '118333', '118339', '630000', '2130000'],
  ['flat', '1000000', 7, '0', 0, '142857', '142858', '0', '1000000'],
  ['declining', '10000', 12, '12', 2, '888.49', '888.47', '661.86', '10661.86'],
  ['declining', '200000', 360, '6', 2, '1199.10', '1200.14', '231677.04', '431677.04'],
  ['declining', '3500000', 24, '39.9', 0, '213968', '213973', '1635237', '5135237'],
  ['declining', '750.125', 6, '18', 3, '131.666', '131.666', '39.871', '789.996'],
  ['declining', '500', 1, '36', 2, '515.00', '515.00', '15.00', '515.00'],
  ['declining', '1000', 3, '0', 2, '333.33', '333.34', '0.00', '1000.00'],
];

test.each(WORKED)(
  'a %s loan of %s over %d months at %s percent matches its worked example',
  (method, amount, months, percent, decimals, ...figures) => {
    const [instalment, lastInstalment, totalInterest, totalRepaid] = figures;
    expect(estimate(method, amount, months, percent, decimals)).toEqual({
      instalment,
      lastInstalment,
      totalInterest,
      totalRepaid,
    });
  },
);

test('half a cent rounds up where floating point would round it down', () => {
  expect(estimate('flat', '100.50', 1, '12').totalInterest).toBe('1.01');
});

test.each([
  ['1000', 0],
  ['1000', 6.5],
  ['1000', NaN],
  ['1000', 1e9],
  ['0', 12],
  ['-50', 12],
  ['0.07', 12],
])('there is no estimate for %s over %d months', (amount, months) => {
  expect(estimate('declining', amount, months, '12')).toBeUndefined();
});

test('instalments add up to the total, and a declining balance costs no more than a flat rate', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 100, max: 10_000_000}).map(String),
      fc.integer({min: 1, max: 60}),
      fc.integer({min: 0, max: 900}).map(tenths => String(tenths / 10)),
      (amount, months, percent) => {
        const flat = estimate('flat', amount, months, percent);
        const declining = estimate('declining', amount, months, percent);
        for (const loan of [flat, declining]) {
          const paid = Big(loan.instalment)
            .times(months - 1)
            .plus(loan.lastInstalment);
          expect(paid.toFixed(2)).toBe(loan.totalRepaid);
          expect(paid.minus(amount).toFixed(2)).toBe(loan.totalInterest);
        }
        expect(Big(declining.totalInterest).lte(flat.totalInterest)).toBe(true);
      },
    ),
  );
});
