import {MINUTE_MS, toInstant} from '../time/units';
import {DEFAULT_SPEED_KMH, legBetween} from './travel';
import {visitWindow} from './window';
import type {Route, RouteRequest, RouteStop} from './wire';

export interface RouteSettings {
  /** Straight-line km/h, above zero. */
  speed: number;
  /** How far either way a visit that is not confirmed may move. */
  flexMin: number;
}

const minutesPast = (at: number, mark: number) =>
  Math.ceil(Math.max(0, at - mark) / MINUTE_MS);

/** Times the stops in the order given, each as early as its window allows. */
export function scheduleRoute(
  {origin, departAt, stops}: RouteRequest,
  {speed, flexMin}: RouteSettings,
): Route {
  const route: Route = {stops: [], totalDistanceM: 0};
  let here = origin;
  let leaves = Date.parse(departAt);
  for (const stop of stops) {
    const {distanceM, travelMs} = legBetween(here, stop, speed);
    const {opens, closes} = visitWindow(stop, flexMin);
    const arrives = leaves + travelMs;
    const begins = Math.max(arrives, opens);
    route.stops.push({
      id: stop.id,
      eta: toInstant(begins),
      waitMin: minutesPast(begins, arrives),
      lateMin: minutesPast(begins, closes),
      distanceM,
    });
    route.totalDistanceM += distanceM;
    here = stop;
    leaves = begins + stop.durationMin * MINUTE_MS;
  }
  return route;
}

export const inStartOrder = <Stop extends Pick<RouteStop, 'id' | 'start'>>(
  stops: readonly Stop[],
) =>
  [...stops].sort(
    (a, b) =>
      Date.parse(a.start) - Date.parse(b.start) || (a.id < b.id ? -1 : 1),
  );

/** The day as booked, for when there is no plan: no visit begins early. */
export const routeAsBooked = (
  request: RouteRequest,
  speed = DEFAULT_SPEED_KMH,
) =>
  scheduleRoute(
    {...request, stops: inStartOrder(request.stops)},
    {speed, flexMin: 0},
  );
