import fc from 'fast-check';
import {scheduleRoute} from '@vereda/domain/routes/schedule';
import {legBetween} from '@vereda/domain/routes/travel';
import {visitWindow} from '@vereda/domain/routes/window';
import {optimizeRoute} from '@vereda/domain/routes/wire';
import {createPlanner} from '@vereda/server/routing/solver/planner';
import {planRoute} from '@vereda/server/routing/solver/planRoute';
import {MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {at, idOf, kmNorth, visit} from '../../../domain/routes/sampleVisits';
import {bruteForce} from './bruteForce';

const settings = {speed: 15, flexMin: 120};
const fromOffice = stops => ({
  origin: kmNorth(0),
  departAt: at('08:00'),
  stops,
});
const idsOf = ({stops}) => stops.map(stop => stop.id);

const nearby = {
  lat: fc.nat(100).map(n => 4.6 + n / 1000),
  lng: fc.nat(100).map(n => -74.1 + n / 1000),
};
const anyVisit = fc.record({
  ...nearby,
  start: fc
    .nat(32)
    .map(quarters =>
      toInstant(Date.parse(at('08:00')) + quarters * 15 * MINUTE_MS),
    ),
  durationMin: fc.constantFrom(10, 30, 60),
  status: fc.constantFrom('scheduled', 'scheduled', 'confirmed'),
});
const days = (minLength, maxLength) =>
  fc.record({
    origin: fc.option(fc.record(nearby), {nil: undefined, freq: 2}),
    departAt: fc.constantFrom(at('07:00'), at('08:00'), at('11:00')),
    stops: fc
      .array(anyVisit, {minLength, maxLength})
      .map(stops => stops.map((stop, n) => ({...stop, id: idOf(n)}))),
  });

function optimumOf({origin, departAt, stops}) {
  const legsFrom = point =>
    stops.map(to => legBetween(point, to, settings.speed));
  const visits = stops.map((stop, index) => ({
    index,
    lasts: stop.durationMin * MINUTE_MS,
    onward: legsFrom(stop),
    ...visitWindow(stop, settings.flexMin),
  }));
  const firstLegs = legsFrom(origin);
  const departs = Date.parse(departAt);
  return bruteForce(visits, order => {
    const score = {lateness: 0, cost: 0};
    let legs = firstLegs;
    let now = departs;
    for (const {index, lasts, onward, opens, closes} of order) {
      now += legs[index].travelMs;
      score.lateness += now > closes ? now - closes : 0;
      score.cost += legs[index].distanceM;
      now = (now < opens ? opens : now) + lasts;
      legs = onward;
    }
    return score;
  });
}

test('a plan equals brute force on random days of up to 8 stops, late ones included', async () => {
  const kinds = new Set();
  await fc.assert(
    fc.asyncProperty(days(0, 8), async day => {
      const route = await planRoute(day, settings);
      const stops = idsOf(route).map(id =>
        day.stops.find(stop => stop.id === id),
      );
      const lateness = route.stops
        .map(
          ({eta}, n) =>
            Date.parse(eta) - visitWindow(stops[n], settings.flexMin).closes,
        )
        .reduce((sum, ms) => sum + Math.max(0, ms), 0);

      expect(idsOf(route).sort()).toEqual(idsOf(day));
      expect({lateness, cost: route.totalDistanceM}).toEqual(optimumOf(day));
      expect(optimizeRoute.reply.omit({speedKmh: true}).parse(route)).toEqual(
        scheduleRoute({...day, stops}, settings),
      );
      kinds.add(`${stops.length} ${lateness ? 'late' : 'on time'}`);
    }),
    {numRuns: 300},
  );
  expect(kinds).toContain('8 late');
  expect(kinds).toContain('8 on time');
});

test('scheduled visits move to save a trip back and forth', async () => {
  const route = await planRoute(
    fromOffice([
      visit(3, '09:00'),
      visit(1, '09:30'),
      visit(4, '10:00'),
      visit(2, '10:30'),
    ]),
    settings,
  );
  expect(idsOf(route)).toEqual([1, 2, 3, 4].map(idOf));
  expect(route.totalDistanceM).toBe(4000);
});

test('a confirmed visit is kept on time, even by a longer way', async () => {
  const route = await planRoute(
    fromOffice([visit(1, '08:00'), visit(5, '08:15', 'confirmed')]),
    settings,
  );
  expect(route.stops).toMatchObject([
    {id: idOf(5), lateMin: 0},
    {id: idOf(1), lateMin: 0},
  ]);
});

test('visits keep their booked order when no other is better', async () => {
  const market = [visit(1, '10:00'), visit(2, '09:00'), visit(3, '09:30')].map(
    stop => ({
      ...stop,
      ...kmNorth(2),
    }),
  );
  expect(idsOf(await planRoute(fromOffice(market), settings))).toEqual(
    [2, 3, 1].map(idOf),
  );
});

test('a full day gets one plan, however its stops are listed and whatever runs beside it', async () => {
  await fc.assert(
    fc.asyncProperty(days(25, 25), async day => {
      const [one, other] = await Promise.all([
        planRoute(day, settings),
        planRoute({...day, stops: [...day.stops].reverse()}, settings),
      ]);
      expect(other).toEqual(one);
    }),
    {numRuns: 2},
  );
});

test('a planner takes requests in turn, and one that fails holds up no other', async () => {
  const plan = createPlanner();
  const [fullDay] = fc.sample(days(25, 25), 1);
  const shortDay = fromOffice([visit(1, '09:00')]);
  const outcomes = [];
  await Promise.all(
    [fullDay, {...shortDay, departAt: 'never'}, shortDay].map(day =>
      plan(day, settings).then(
        route => outcomes.push(route.stops.length),
        () => outcomes.push('failed'),
      ),
    ),
  );
  expect(outcomes).toEqual([25, 'failed', 1]);
});
