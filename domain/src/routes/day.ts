import type {Appointment} from '../records/appointment';
import type {Point} from '../records/values';
import {toInstant} from '../time/units';
import {visitEnd} from '../visits/overlap';
import {isUpcoming} from '../visits/steps';
import {
  costOf,
  inStartOrder,
  routeAsBooked,
  scheduleRoute,
  type RouteSettings,
} from './schedule';
import {MAX_ROUTE_STOPS, type RouteRequest, type RouteStop} from './wire';

/** The order that the planner last gave, with each visit as it was booked then. */
export interface RoutePlan {
  stops: Pick<Appointment, 'id' | 'start' | 'status'>[];
  speedKmh: number;
}

export const isRoutable = (
  visit: Appointment,
): visit is Appointment & RouteStop => isUpcoming(visit.status);

/** What is left of a day: it sets out once the visit under way, if any, is over. */
export function restOfDay(
  visits: readonly Appointment[],
  nowMs: number,
  position?: Point,
) {
  const byStart = inStartOrder(visits);
  const underWay = byStart.filter(({status}) => status === 'checkedIn');
  const upcoming = byStart.filter(isRoutable);
  const here = position ?? underWay[underWay.length - 1];
  const ends = underWay.map(({checkIn, start, durationMin}) =>
    visitEnd({start: checkIn?.at ?? start, durationMin}),
  );
  const request: RouteRequest = {
    origin: here && {lat: here.lat, lng: here.lng},
    departAt: toInstant(Math.max(nowMs, ...ends)),
    stops: upcoming
      .slice(0, MAX_ROUTE_STOPS)
      .map(({id, lat, lng, start, durationMin, status}) => ({
        id,
        lat,
        lng,
        start,
        durationMin,
        status,
      })),
  };
  return {request, underWay, overflow: upcoming.slice(MAX_ROUTE_STOPS)};
}

/** Puts a stop where it adds the least lateness, and then the least distance. */
export function fitIn(
  request: RouteRequest,
  stop: RouteStop,
  settings: RouteSettings,
) {
  const choices = [...request.stops, stop].map((_, place) => {
    const stops = [...request.stops];
    stops.splice(place, 0, stop);
    return {stops, ...costOf({...request, stops}, settings)};
  });
  return choices.reduce((best, next) =>
    (next.lateMin - best.lateMin || next.metres - best.metres) < 0
      ? next
      : best,
  ).stops;
}

/**
 * Times the day in the plan's order, or in start order with no plan. A visit that
 * was booked or changed since is fitted in, so the route stays of use with no signal.
 */
export function followPlan(
  request: RouteRequest,
  plan: RoutePlan | undefined,
  flexMin: number,
) {
  const planned = (plan?.stops ?? []).flatMap(({id, start, status}) =>
    request.stops.filter(
      stop => stop.id === id && stop.start === start && stop.status === status,
    ),
  );
  if (!plan || planned.length === 0) {
    return {
      ...routeAsBooked(request, plan?.speedKmh),
      order: 'booked',
    } as const;
  }
  const settings = {speed: plan.speedKmh, flexMin};
  const changed = request.stops.filter(stop => !planned.includes(stop));
  const ordered = changed.reduce(
    (stops, stop) => fitIn({...request, stops}, stop, settings),
    planned,
  );
  return {
    ...scheduleRoute({...request, stops: ordered}, settings),
    order: changed.length > 0 ? 'adjusted' : 'optimized',
  } as const;
}
