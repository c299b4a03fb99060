import fc from 'fast-check';
import {unusualRatesIn} from '@vereda/domain/metrics/unusualRates';
import {logPValue} from '@vereda/domain/metrics/significance';

const choose = (n: number, k: number): number =>
  k <= 0 ? Number(k === 0) : (choose(n, k - 1) * (n + 1 - k)) / k;

const share = fc
  .integer({min: 1, max: 40})
  .chain(whole => fc.nat(whole).map(part => ({part, whole})));

it('gives the p-value that counting every possible table gives', () => {
  fc.assert(
    fc.property(share, share, (own, others) => {
      const [hits, all] = [own.part + others.part, own.whole + others.whole];
      const chances = Array.from(
        {length: own.whole + 1},
        (_, part) =>
          (choose(hits, part) * choose(all - hits, own.whole - part)) /
          choose(all, own.whole),
      );
      const tails = [
        chances.slice(0, own.part + 1),
        chances.slice(own.part),
      ].map(tail => 2 * tail.reduce((sum, chance) => sum + chance));
      expect(logPValue(own, others)).toBeCloseTo(
        Math.log(Math.min(1, ...tails)),
        9,
      );
    }),
  );
});

const rateOf = (team: Record<string, number[]>, better?) => ({
  definition: {id: 'rate', better},
  shares: Object.entries(team).map(([agentId, [part, whole]]) => ({
    agentId,
    part,
    whole,
  })),
});
const named = (...rate) =>
  unusualRatesIn([rateOf(...rate)]).map(({agentId, isWorse}) => [
    agentId,
    isWorse,
  ]);

it('says nothing on few rows, on a gap that chance explains, or on a small gap', () => {
  expect(named({new: [0, 9], a: [90, 100], b: [90, 100]})).toEqual([]);
  expect(named({unlucky: [4, 10], a: [14, 20], b: [13, 20]})).toEqual([]);
  expect(named({near: [6000, 10_000], a: [7000, 10_000]})).toEqual([]);
  expect(named({alone: [0, 100]})).toEqual([]);
});

it('names a rate far above the team’s too', () => {
  expect(named({star: [40, 40], a: [20, 40], b: [22, 40]})).toEqual([
    ['star', false],
  ]);
});

it('does not let one busy agent make the others look unusual', () => {
  expect(
    named({busy: [1000, 10_000], a: [3000, 5000], b: [3100, 5000]}),
  ).toEqual([['busy', true]]);
});

it('names the one who needs help in a team of two', () => {
  const pair = {high: [36, 40], low: [10, 40]};
  expect(named(pair)).toEqual([['low', true]]);
  expect(named(pair, 'lower')).toEqual([['high', true]]);
});

it('singles someone out in fewer than one of twenty teams of equals', () => {
  const draws = fc.array(fc.noBias(fc.nat(9)), {minLength: 30, maxLength: 30});
  const agent = draws.map(digits => [
    digits.filter(digit => digit < 6).length,
    digits.length,
  ]);
  const rate = fc.tuple(...Array(8).fill(agent)).map(team => rateOf({...team}));
  const teams = fc.sample(fc.tuple(rate, rate), 400);
  expect(
    teams.filter(rates => unusualRatesIn(rates).length > 0).length,
  ).toBeLessThan(20);
});
