import {BUILT_IN_METRICS, stockNameOf} from '@vereda/domain/metrics/builtIns';
import {figureFields, unitOf} from '@vereda/domain/metrics/columns';
import {periodAround, timeframeOf} from '@vereda/domain/metrics/periods';
import {rank} from '@vereda/domain/metrics/rank';
import {changeOf, standingOf, targetFor} from '@vereda/domain/metrics/targets';
import {tipFrom} from '@vereda/domain/metrics/tip';
import {AMOUNT_FIELD, aProduct, aTemplate} from '../../support/records';

const {conversion, visitCompletion, applications, distance} = BUILT_IN_METRICS;
const MID_APRIL = {
  days: periodAround('2026-04-01', 'month'),
  today: '2026-04-16',
};

const figures = (definition, value, rest = {}) => ({
  definition,
  value,
  total: '0',
  count: 10,
  previous: null,
  target: null,
  ...rest,
});

it('compares a running month with as many days of the one before, if it has them', () => {
  const compared = (day, today = day) =>
    Object.values(timeframeOf(day, 'month', today).compared);
  expect(compared('2026-03-08')).toEqual(['2026-02-01', '2026-02-08']);
  expect(compared('2026-03-30')).toEqual(['2026-02-01', '2026-02-28']);
  expect(compared('2026-02-10', '2026-03-01')).toEqual([
    '2026-01-01',
    '2026-01-31',
  ]);
});

it('spreads a monthly target over the days of each month, and leaves a rate’s alone', () => {
  const monthly = {...applications, target: 868};
  expect(targetFor(monthly, periodAround('2026-04-09', 'month'), 1)).toBe(
    '868',
  );
  expect(targetFor(monthly, periodAround('2026-03-01', 'week'), 2)).toBe(
    String(2 * (6 * 31 + 28)),
  );
  expect(targetFor(monthly, MID_APRIL.days, 0)).toBeNull();
  expect(targetFor({...conversion, target: 0.6}, MID_APRIL.days, 9)).toBe(
    '0.6',
  );
});

it.each([
  [applications, '30', 'reached'],
  [applications, '15', 'onPace'],
  [applications, '14', 'below'],
  [{...applications, aggregate: 'avg'}, '29', 'below'],
  [{...applications, better: 'lower'}, '30', 'within'],
  [{...applications, better: 'lower'}, '31', 'over'],
  [conversion, null, undefined],
])(
  'judges figure %# against a target of 30, halfway through a month',
  (definition, value, standing) => {
    expect(
      standingOf(figures(definition, value, {target: '30'}), MID_APRIL),
    ).toBe(standing);
  },
);

it('gives a rate’s change in points, and any other as a share', () => {
  const change = (definition, previous, value) =>
    changeOf(figures(definition, value, {previous}));
  expect(change(conversion, '0.4', '0.5')).toEqual({ratio: 0.1, isGood: true});
  expect(change(applications, '4', '3')).toEqual({ratio: -0.25, isGood: false});
  expect(change({...applications, better: 'lower'}, '4', '3').isGood).toBe(
    true,
  );
  expect(change(distance, '4', '5').isGood).toBeUndefined();
  expect(change(applications, '0', '3')).toBeUndefined();
});

it('ranks equals together, and nobody without a value', () => {
  const entrants = Object.entries({
    idle: [0, 0],
    a: [1, 2],
    b: [2, 4],
    best: [3, 3],
    last: [0, 5],
  }).map(([id, [part, count]]) => ({id, tally: {total: String(part), count}}));
  const order = definition =>
    rank(definition, entrants).map(place => `${place.rank} ${place.id}`);
  expect(order(conversion)).toEqual([
    '1 best',
    '2 a',
    '2 b',
    '4 last',
    'null idle',
  ]);
  expect(order({...conversion, better: 'lower'})[0]).toBe('1 last');
});

it('knows a built-in metric by name only until it is renamed', () => {
  expect(stockNameOf(conversion)).toBe('conversion');
  expect(stockNameOf({...conversion, name: 'Approval'})).toBeUndefined();
});

it('offers the figures of published forms, and nothing personal', () => {
  const fields = [
    AMOUNT_FIELD,
    {key: 'income', type: 'currency'},
    {key: 'children', type: 'number'},
    {key: 'crop', type: 'select', figure: true},
  ];
  const form = aTemplate(aProduct(), {fields, status: 'retired'});
  expect(figureFields([form]).map(({key}) => key)).toEqual([
    'numbers.income',
    'choices.crop',
  ]);
  expect(figureFields([{...form, status: 'draft'}])).toEqual([]);
  expect(
    unitOf({...applications, aggregate: 'avg', field: 'numbers.income'}, [
      form,
    ]),
  ).toBe('money');
});

describe('the tip', () => {
  const tip = (...metrics) => tipFrom({...MID_APRIL, metrics});

  it('draws nothing from too little', () => {
    expect(tip(figures(conversion, null, {count: 0})).kind).toBe('tooEarly');
    expect(tip(figures(conversion, '0', {count: 2})).kind).toBe('steady');
  });

  it('advises on the rate that is furthest short', () => {
    expect(
      tip(figures(conversion, '0.45'), figures(visitCompletion, '0.5')).kind,
    ).toBe('confirmVisits');
    expect(
      tip(figures(conversion, '0.1'), figures(visitCompletion, '0.7')).kind,
    ).toBe('checkEligibility');
  });

  it('goes by the institution’s target where there is one', () => {
    expect(tip(figures(conversion, '0.4', {target: '0.3'})).kind).toBe(
      'reached',
    );
  });

  it('says how much is missing, in whole applications, and how long is left', () => {
    expect(tip(figures(applications, '4', {target: '20.3'}))).toMatchObject({
      kind: 'catchUp',
      missing: '17',
      days: 15,
    });
  });

  it('praises a rise, but not a longer drive', () => {
    expect(tip(figures(applications, '9', {previous: '5'})).kind).toBe(
      'improved',
    );
    expect(tip(figures(distance, '9', {previous: '5'})).kind).toBe('steady');
  });
});
