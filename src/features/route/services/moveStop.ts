import {MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {GRACE_MIN} from '@vereda/domain/visits/steps';
import type {Workspace} from '@core/session/workspace';
import {changeVisit, type DayRoute} from '@features/visits';

const ROUNDING_MS = 5 * MINUTE_MS;

export type DayStop = DayRoute['stops'][number];

/** A round time to move a visit to, when its ETA strays from its start. */
export function betterStart({eta, visit}: DayStop) {
  const etaMs = Date.parse(eta);
  return Math.abs(etaMs - Date.parse(visit.start)) > GRACE_MIN * MINUTE_MS
    ? toInstant(Math.ceil(etaMs / ROUNDING_MS) * ROUNDING_MS)
    : undefined;
}

/** The visit keeps its place in the route, since its new time came from there. */
export function moveStop(
  workspace: Workspace,
  {visit}: DayStop,
  start: string,
) {
  const {id} = visit;
  const plan = workspace.routePlan.get();
  // The plan is ahead of the visit's own number until the next sync.
  const place = plan?.stops.findIndex(stop => stop.id === id) ?? -1;
  const routeOrder = place < 0 ? visit.routeOrder : place + 1;
  const {status} = changeVisit(workspace, id, {start, routeOrder});
  workspace.routePlan.set(
    plan && {
      ...plan,
      stops: plan.stops.map(stop =>
        stop.id === id ? {id, start, status} : stop,
      ),
    },
  );
}
