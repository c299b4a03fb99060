import type {Point} from '@vereda/domain/records/values';
import {
  inStartOrder,
  scheduleRoute,
  type RouteSettings,
} from '@vereda/domain/routes/schedule';
import {legBetween} from '@vereda/domain/routes/travel';
import {visitWindow} from '@vereda/domain/routes/window';
import type {Route, RouteRequest} from '@vereda/domain/routes/wire';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {solve} from './solve';

/**
 * Orders a day's visits by least lateness, then least distance. However the
 * stops are listed, they keep start-time order unless another is better.
 */
export async function planRoute(
  request: RouteRequest,
  settings: RouteSettings,
): Promise<Route> {
  const stops = inStartOrder(request.stops);
  const rowsFrom = (from: Point | undefined, visitMin: number) => {
    const legs = stops.map(to => legBetween(from, to, settings.speed));
    return {
      cost: [0, ...legs.map(leg => leg.distanceM)],
      time: [0, ...legs.map(leg => visitMin * MINUTE_MS + leg.travelMs)],
    };
  };
  const rows = [
    rowsFrom(request.origin, 0),
    ...stops.map(stop => rowsFrom(stop, stop.durationMin)),
  ];
  const order = await solve({
    cost: rows.map(row => row.cost),
    time: rows.map(row => row.time),
    windows: [
      {opens: Date.parse(request.departAt), closes: Infinity},
      ...stops.map(stop => visitWindow(stop, settings.flexMin)),
    ],
    returns: false,
  });
  return scheduleRoute(
    {...request, stops: order.map(place => stops[place - 1]!)},
    settings,
  );
}
