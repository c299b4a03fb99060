import fc from 'fast-check';
import {rankByDetour} from '@vereda/domain/supervision/detour';
import {at, ms, north, visit} from './builders';

const rank = (moved, agents) =>
  rankByDetour(moved, agents, {
    timeZone: 'UTC',
    scheduledFlexMin: 120,
    nowMs: ms('08:00'),
  });
const namesOf = ranked => ranked.map(({agent}) => agent.name);
const standingAt = km => ({
  ...north(km),
  at: at('07:59'),
  lastSyncAt: at('07:59'),
});

test('an agent who passes the door comes before one who stands nearer', () => {
  const ranked = rank(
    [visit('10:00', 5)],
    [
      {name: 'nearer', live: standingAt(4), visits: [visit('13:00', 0)]},
      {name: 'passing', live: standingAt(0), visits: [visit('13:00', 10)]},
    ],
  );
  expect(ranked).toMatchObject([
    {agent: {name: 'passing'}, addedM: 0, addedLateMin: 0, ownVisits: 1},
    {agent: {name: 'nearer'}, addedM: 2000},
  ]);
});

test('an agent who would break a promise comes after one with further to go', () => {
  const ranked = rank(
    [visit('10:00', 5)],
    [
      {name: 'booked', visits: [visit('10:00', 5)]},
      {name: 'far', live: standingAt(0), visits: []},
    ],
  );
  expect(namesOf(ranked)).toEqual(['far', 'booked']);
  expect(ranked[1].addedLateMin).toBe(15);
});

test('today’s visit goes last to a phone that has not synced lately', () => {
  const ranked = rank(
    [visit('10:00', 5)],
    [
      {
        name: 'silent',
        live: {...standingAt(5), lastSyncAt: at('07:00')},
        visits: [],
      },
      {name: 'far', live: standingAt(0), visits: []},
    ],
  );
  expect(namesOf(ranked)).toEqual(['far', 'silent']);
});

test('an agent with no place that day has no figure, rather than the best one', () => {
  const tomorrow = {start: at('10:00', '2027-03-11')};
  const ranked = rank(
    [visit('10:00', 5, tomorrow)],
    [
      {name: 'unknown', live: standingAt(5), visits: [visit('10:00', 5)]},
      {
        name: 'known',
        visits: [visit('10:00', 9, {start: at('14:00', '2027-03-11')})],
      },
    ],
  );
  expect(ranked.map(({addedM}) => addedM)).toEqual([4000, undefined]);
});

test('a whole day is measured as one round, not as a trip for each visit', () => {
  const day = [visit('10:00', 5), visit('11:00', 6), visit('12:00', 7)];
  const [{addedM}] = rank(day, [{live: standingAt(0), visits: []}]);
  expect(addedM).toBe(7000);
});

test('the detour does not depend on the order in which visits are listed', () => {
  const visits = fc
    .array(
      fc.tuple(fc.integer({min: 10, max: 17}), fc.integer({min: -9, max: 9})),
      {maxLength: 4},
    )
    .map(pairs => pairs.map(([hour, km]) => visit(`${hour}:00`, km)));
  fc.assert(
    fc.property(visits, visits, (moved, own) => {
      const [one] = rank(moved, [{visits: own}]);
      const [other] = rank(moved.toReversed(), [{visits: own.toReversed()}]);
      expect([other.addedM, other.addedLateMin]).toEqual([
        one.addedM,
        one.addedLateMin,
      ]);
    }),
  );
});
