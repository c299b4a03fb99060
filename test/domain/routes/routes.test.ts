import {routeAsBooked, scheduleRoute} from '@vereda/domain/routes/schedule';
import {visitWindow} from '@vereda/domain/routes/window';
import {optimizeRoute} from '@vereda/domain/routes/wire';
import {at, idOf, kmNorth, visit} from './sampleVisits';

const settings = {speed: 30, flexMin: 120};

describe('a visit’s window', () => {
  test.each([
    ['confirmed', 120, '10:00', '10:15'],
    ['scheduled', 120, '08:00', '12:00'],
    ['scheduled', 0, '10:00', '10:15'],
  ])(
    '%s for 10:00 with %i minutes of flex runs from %s to %s',
    (status, flexMin, opens, closes) => {
      expect(visitWindow(visit(1, '10:00', status), flexMin)).toEqual({
        opens: Date.parse(at(opens)),
        closes: Date.parse(at(closes)),
      });
    },
  );
});

describe('a schedule', () => {
  test('carries travel, waiting, visits and lateness through the day', () => {
    const stops = [
      visit(5, '09:00', 'confirmed'),
      visit(15, '09:30', 'confirmed'),
      visit(10, '12:00'),
    ];
    expect(
      scheduleRoute(
        {origin: kmNorth(0), departAt: at('08:00'), stops},
        settings,
      ),
    ).toEqual({
      stops: [
        {
          id: idOf(5),
          eta: at('09:00'),
          waitMin: 50,
          lateMin: 0,
          distanceM: 5000,
        },
        {
          id: idOf(15),
          eta: at('09:50'),
          waitMin: 0,
          lateMin: 5,
          distanceM: 10_000,
        },
        {
          id: idOf(10),
          eta: at('12:00'),
          waitMin: 90,
          lateMin: 0,
          distanceM: 5000,
        },
      ],
      totalDistanceM: 20_000,
    });
  });

  test('begins at the first stop when there is no origin', () => {
    expect(
      scheduleRoute(
        {departAt: at('08:00'), stops: [visit(5, '09:00')]},
        settings,
      ),
    ).toMatchObject({
      stops: [{eta: at('09:00'), distanceM: 0}],
      totalDistanceM: 0,
    });
  });

  test('moves a visit early only as far as the ones after it need', () => {
    const stops = [visit(5, '11:00'), visit(10, '10:00'), visit(15, '15:00')];
    expect(
      scheduleRoute({departAt: at('07:00'), stops}, settings).stops.map(
        stop => stop.eta,
      ),
    ).toEqual(['09:20', '10:00', '15:00'].map(at));
  });

  test('as booked follows start times, then ids, and moves no visit early', () => {
    const stops = [visit(10, '09:00'), visit(1, '14:00'), visit(5, '09:00')];
    expect(routeAsBooked({departAt: at('07:00'), stops}).stops).toMatchObject([
      {id: idOf(5), eta: at('09:00')},
      {id: idOf(10), eta: at('09:50')},
      {id: idOf(1), eta: at('14:00')},
    ]);
  });
});

describe('a route request', () => {
  const day = count => Array.from({length: count}, (_, n) => visit(n, '09:00'));
  const problemWith = stops =>
    optimizeRoute.body.safeParse({origin: null, departAt: at('08:00'), stops})
      .error?.issues[0].message;

  test('takes up to 25 stops', () => {
    expect(problemWith(day(0))).toBeUndefined();
    expect(problemWith(day(25))).toBeUndefined();
    expect(problemWith(day(26))).toBe('A route has at most 25 stops');
  });

  test('refuses a repeated stop', () => {
    expect(problemWith([...day(2), ...day(1)])).toBe('A stop is listed twice');
  });

  test('refuses a visit that is over', () => {
    expect(problemWith([visit(1, '09:00', 'cancelled')])).toMatch(
      /scheduled.*confirmed/,
    );
  });
});
