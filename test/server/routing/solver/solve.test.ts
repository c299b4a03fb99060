import fc from 'fast-check';
import {beamSearch} from '@vereda/server/routing/solver/beam';
import {Network} from '@vereda/server/routing/solver/network';
import {runInSlices} from '@vereda/server/routing/solver/slices';
import {solve} from '@vereda/server/routing/solver/solve';
import {evaluate} from '@vereda/server/routing/solver/tour';
import {bruteForce, compare} from './bruteForce';

const exactly = (length, item) =>
  fc.array(item, {minLength: length, maxLength: length});

/** Asymmetric, with costs unrelated to times and detours that beat the direct way. */
const problems = (min, max) =>
  fc
    .tuple(
      fc.integer({min: min + 1, max: max + 1}),
      fc.constantFrom(10, 150, 5000),
    )
    .chain(([size, widest]) =>
      fc.record({
        cost: exactly(size, exactly(size, fc.nat(100))),
        time: exactly(size, exactly(size, fc.nat(60))),
        windows: exactly(
          size,
          fc
            .tuple(fc.nat(25 * size), fc.nat(widest))
            .map(([opens, width]) => ({opens, closes: opens + width})),
        ),
        returns: fc.boolean(),
      }),
    );

const stopsOf = ({windows}) => windows.slice(1).map((_, n) => n + 1);

function scoreOf({cost, time, windows, returns}, order) {
  const score = {lateness: 0, cost: 0};
  let now = windows[0].opens;
  let from = 0;
  for (const to of returns ? [...order, 0] : order) {
    const {opens, closes} = windows[to];
    now += time[from][to];
    now = now < opens ? opens : now;
    score.lateness += now > closes ? now - closes : 0;
    score.cost += cost[from][to];
    from = to;
  }
  return score;
}

const optimumOf = problem =>
  bruteForce(stopsOf(problem), order => scoreOf(problem, order));

/** Pairs of places around a ring, listed out of order, with no windows. */
function ring(size) {
  const spotOf = n => n + 4 * Math.floor(n / 2);
  const spots = Array.from({length: size}, (_, n) => spotOf((n * 7) % size));
  const matrix = spots.map(a =>
    spots.map(b => Math.min(Math.abs(a - b), spotOf(size) - Math.abs(a - b))),
  );
  return {
    cost: matrix,
    time: matrix,
    windows: spots.map(() => ({opens: 0, closes: Infinity})),
    returns: true,
  };
}

afterEach(() => jest.restoreAllMocks());

test('the solver equals brute force up to 8 stops, whether or not any order is on time', async () => {
  const kinds = new Set();
  await fc.assert(
    fc.asyncProperty(problems(0, 8), async problem => {
      const order = await solve(problem);
      const optimum = optimumOf(problem);
      expect([...order].sort()).toEqual(stopsOf(problem));
      expect(scoreOf(problem, order)).toEqual(optimum);
      kinds.add(`${order.length} ${optimum.lateness ? 'late' : 'on time'}`);
    }),
    {numRuns: 300},
  );
  expect(kinds).toContain('8 late');
  expect(kinds).toContain('8 on time');
});

test('a beam that claims a proof has the optimum, however poor the tour it had to beat', async () => {
  await fc.assert(
    fc.asyncProperty(
      problems(2, 7),
      fc.constantFrom(2, 10, Infinity),
      async (problem, width) => {
        const network = new Network(problem);
        const {best, proven} = await runInSlices(
          beamSearch(network, evaluate(network, network.stops), width),
        );
        fc.pre(proven || width === Infinity);
        expect(scoreOf(problem, best.stops)).toEqual(optimumOf(problem));
      },
    ),
    {numRuns: 500},
  );
});

test('a large day has each stop once, and is never worse than the order given', async () => {
  await fc.assert(
    fc.asyncProperty(problems(9, 25), async problem => {
      const order = await solve(problem);
      const given = stopsOf(problem);
      expect([...order].sort((a, b) => a - b)).toEqual(given);
      expect(
        compare(scoreOf(problem, order), scoreOf(problem, given)),
      ).toBeLessThanOrEqual(0);
    }),
    {numRuns: 10},
  );
});

test('with no windows, it goes once around a ring of as many stops as it takes', async () => {
  const problem = ring(31);
  expect(scoreOf(problem, await solve(problem)).cost).toBe(91);
  await expect(solve(ring(32))).rejects.toThrow('at most 30 stops');
});

test('on a slow machine it lets other work run, and gives the same answer', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const withoutPauses = await solve(ring(26));

  let elapsed = 0;
  clock.mockImplementation(() => elapsed++);
  let turns = 0;
  let otherWork = setImmediate(function turn() {
    turns++;
    otherWork = setImmediate(turn);
  });
  const withPauses = await solve(ring(26));
  clearImmediate(otherWork);

  expect(withPauses).toEqual(withoutPauses);
  expect(turns).toBeGreaterThan(100);
});
