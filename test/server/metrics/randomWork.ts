import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {COLUMNS} from '@vereda/domain/metrics/columns';
import {DAY_MS, HOUR_MS, toInstant} from '@vereda/domain/time/units';

const PRODUCTS = [randomUUID(), randomUUID()];
const CROPS = ['Coffee', 'Cocoa'];
const {applications, appointments} = COLUMNS;

const oneOf = values => fc.constantFrom(...values);
const upTo = (max: number) => fc.noBias(fc.nat(max));
const money = upTo(500_000).map(cents => (cents / 100).toFixed(2));

/** Rows over the 75 days before an instant, most of them on or just before a full hour. */
export function randomWork(agentIds: string[], untilMs: number, seed: number) {
  const at = fc
    .tuple(upTo(75 * 24), oneOf([0, 1, HOUR_MS / 2]))
    .map(([hours, ms]) => toInstant(untilMs - hours * HOUR_MS - ms));
  const rows = (numRuns: number, shape) =>
    fc.sample(fc.record(shape, {noNullPrototype: true}), {seed, numRuns});
  const agentId = oneOf(agentIds);
  return {
    applications: rows(1500, {
      agentId,
      submittedAt: at,
      productId: oneOf(PRODUCTS),
      status: oneOf(['draft', ...applications.status.options]),
      amount: fc.option(money),
      term: fc.option(oneOf([0.1, 6, 12])),
      numbers: fc.oneof(
        fc.constant({}),
        money.map(loss => ({profit: `-${loss}`})),
      ),
      choices: oneOf([{}, ...CROPS.map(crop => ({crop}))]),
    }).map(row => (row.status === 'draft' ? {...row, submittedAt: null} : row)),
    appointments: rows(1500, {
      agentId,
      start: at,
      productId: fc.option(oneOf(PRODUCTS)),
      status: oneOf(appointments.status.options),
      durationMin: oneOf([15, 30, 60]),
      checkedInAt: fc.option(at),
      checkInFlags: oneOf([[], ['distant']]),
    }),
    pings: rows(70 * agentIds.length, {
      pings: upTo(300),
      distanceM: upTo(60_000),
    }).map((row, index) => ({
      ...row,
      agentId: agentIds[index % agentIds.length],
      day: toInstant(
        untilMs - Math.floor(index / agentIds.length) * DAY_MS,
      ).slice(0, 10),
    })),
  };
}

const NUMBERS = {
  applications: {amount: ['2500.5'], term: ['6'], 'numbers.profit': ['-1000']},
  appointments: {durationMin: ['30', '22.5']},
  pings: {distanceKm: ['20.5'], pings: ['150']},
};
const CHOICES = {
  applications: {
    status: applications.status.options,
    productId: PRODUCTS,
    'choices.crop': CROPS,
  },
  appointments: {
    status: appointments.status.options,
    productId: PRODUCTS,
    checkIn: appointments.checkIn.options,
  },
  pings: {},
};

const comparisonsOn = (
  operands: Record<string, string[]>,
  operators: string[],
) =>
  Object.entries(operands).flatMap(([key, values]) => [
    {key, answered: true},
    {key, answered: false},
    ...values.flatMap(value =>
      operators.map(operator => ({key, [operator]: value})),
    ),
  ]);

/** Two random definitions for each source and aggregate. */
export const randomDefinitions = (seed: number) =>
  Object.keys(NUMBERS).flatMap(source => {
    const comparison = oneOf([
      ...comparisonsOn(NUMBERS[source], ['greater', 'less', 'equals', 'not']),
      ...comparisonsOn(CHOICES[source], ['equals', 'not']),
    ]);
    const pair = fc.tuple(comparison, comparison);
    const condition = fc.oneof(
      comparison,
      fc.record({all: pair}),
      fc.record({any: pair}),
    );
    const parts = fc.record({
      filter: fc.option(condition, {nil: undefined}),
      numerator: condition,
      field: oneOf(Object.keys(NUMBERS[source])),
    });
    return fc.sample(parts, {seed, numRuns: 8}).map((sampled, index) => ({
      ...sampled,
      id: randomUUID(),
      name: `${source} ${index}`,
      source,
      aggregate: ['count', 'sum', 'avg', 'rate'][index % 4],
    }));
  });
