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

function earliestTimes(
  {origin, departAt, stops}: RouteRequest,
  {speed, flexMin}: RouteSettings,
) {
  let here = origin;
  let leaves = Date.parse(departAt);
  return stops.map(stop => {
    const leg = legBetween(here, stop, speed);
    const {opens, closes} = visitWindow(stop, flexMin);
    const begins = Math.max(leaves + leg.travelMs, opens);
    const stayMs = stop.durationMin * MINUTE_MS;
    here = stop;
    leaves = begins + stayMs;
    return {...leg, stop, begins, closes, stayMs};
  });
}

/** Times the stops in the order given. One begins early only to make room for those after it. */
export function scheduleRoute(
  request: RouteRequest,
  settings: RouteSettings,
): Route {
  const visits = earliestTimes(request, settings);
  let mustLeave = Infinity;
  for (const visit of [...visits].reverse()) {
    const booked = Date.parse(visit.stop.start);
    const latest = Math.min(booked, mustLeave - visit.stayMs);
    visit.begins = Math.max(visit.begins, latest);
    mustLeave = visit.begins - visit.travelMs;
  }

  const route: Route = {stops: [], totalDistanceM: 0};
  let leaves = Date.parse(request.departAt);
  for (const {stop, begins, closes, stayMs, travelMs, distanceM} of visits) {
    route.stops.push({
      id: stop.id,
      eta: toInstant(begins),
      waitMin: minutesPast(begins, leaves + travelMs),
      lateMin: minutesPast(begins, closes),
      distanceM,
    });
    route.totalDistanceM += distanceM;
    leaves = begins + stayMs;
  }
  return route;
}

export function costOf(request: RouteRequest, settings: RouteSettings) {
  const {stops, totalDistanceM} = scheduleRoute(request, settings);
  const lateMin = stops.reduce((sum, stop) => sum + stop.lateMin, 0);
  return {metres: totalDistanceM, lateMin};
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
