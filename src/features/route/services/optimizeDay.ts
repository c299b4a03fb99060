import type {Appointment} from '@vereda/domain/records/appointment';
import type {Point} from '@vereda/domain/records/values';
import {restOfDay} from '@vereda/domain/routes/day';
import {routeAsBooked} from '@vereda/domain/routes/schedule';
import {
  optimizeRoute,
  type Route,
  type RouteRequest,
} from '@vereda/domain/routes/wire';
import {SECOND_MS} from '@vereda/domain/time/units';
import {codeOf, type ProblemCode} from '@core/Fault';
import type {Workspace} from '@core/session/workspace';

const FIX_TIMEOUT_MS = 3 * SECOND_MS;

/** These say nothing against the last plan, so it stays. */
const NOT_THE_PLANNERS_FAULT: ProblemCode[] = [
  'unreachable',
  'rate_limited',
  'unauthenticated',
];

export interface Outcome {
  kind: 'shorter' | 'punctual' | 'same' | 'failed';
  savedM: number;
}

function compare(route: Route, request: RouteRequest): Outcome {
  const booked = routeAsBooked(request);
  const savedM = booked.totalDistanceM - route.totalDistanceM;
  if (savedM > 0) {
    return {kind: 'shorter', savedM};
  }
  const isSame = route.stops.every(
    ({id}, place) => id === booked.stops[place]?.id,
  );
  return {kind: isSame ? 'same' : 'punctual', savedM};
}

/** Asks the server for the best order and keeps it. It edits no visit. */
export async function optimizeDay(
  {api, clock, routePlan, sync, tracker}: Workspace,
  {visits, position}: {visits: readonly Appointment[]; position?: Point},
): Promise<Outcome> {
  const origin = position ?? (await tracker.locate(FIX_TIMEOUT_MS));
  const {request} = restOfDay(visits, clock.now(), origin);
  const route = await api.call(optimizeRoute, {body: request}).catch(error => {
    if (NOT_THE_PLANNERS_FAULT.includes(codeOf(error))) {
      throw error;
    }
  });
  void sync.run();
  if (!route) {
    routePlan.set(undefined);
    return {kind: 'failed', savedM: 0};
  }
  routePlan.set({
    speedKmh: route.speedKmh,
    stops: route.stops
      .flatMap(({id}) => request.stops.filter(stop => stop.id === id))
      .map(({id, start, status}) => ({id, start, status})),
  });
  return compare(route, request);
}
