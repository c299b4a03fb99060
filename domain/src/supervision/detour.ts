import type {Appointment} from '../records/appointment';
import type {Institution} from '../records/institution';
import {fitIn, restOfDay} from '../routes/day';
import {costOf, inStartOrder} from '../routes/schedule';
import {DEFAULT_SPEED_KMH} from '../routes/travel';
import type {RouteStop} from '../routes/wire';
import {dayOf, isWithin, spanOf} from '../time/calendar';
import {toInstant} from '../time/units';
import {isRecent} from './freshness';
import {positionOf, type LiveAgent} from './wire';

interface Candidate {
  /** Their own visits, on any day. */
  visits: readonly Appointment[];
  live?: LiveAgent;
}

export interface Detour {
  /** Absent when the agent has no place that day to measure from. */
  addedM?: number;
  addedLateMin: number;
  /** How many visits of their own still wait on those days. */
  ownVisits: number;
  /** A visit is for today, and their phone may not hear of it in time. */
  isOutOfTouch: boolean;
}

type Circumstances = Pick<Institution, 'timeZone' | 'scheduledFlexMin'> & {
  nowMs: number;
};

function detourOn(
  day: string,
  moved: RouteStop[],
  {visits, live}: Candidate,
  {timeZone, scheduledFlexMin, nowMs}: Circumstances,
): Detour {
  const settings = {speed: DEFAULT_SPEED_KMH, flexMin: scheduledFlexMin};
  const span = spanOf(day, 'day', timeZone);
  const isThatDay = ({start}: {start: string}) => isWithin(start, span);
  const position = positionOf(live);
  const {request} = restOfDay(
    visits.filter(isThatDay),
    Math.max(nowMs, Date.parse(span.from)),
    position && isWithin(position.at, span) ? position : undefined,
  );
  const fuller = inStartOrder(moved.filter(isThatDay)).reduce(
    (soFar, stop) => ({...soFar, stops: fitIn(soFar, stop, settings)}),
    request,
  );
  const before = costOf(request, settings);
  const after = costOf(fuller, settings);
  const hasPlace = request.origin || request.stops.length > 0;
  const isToday = isWithin(toInstant(nowMs), span);
  return {
    addedM: hasPlace ? Math.max(0, after.metres - before.metres) : undefined,
    addedLateMin: Math.max(0, after.lateMin - before.lateMin),
    ownVisits: request.stops.length,
    isOutOfTouch: Boolean(isToday && live && !isRecent(live.lastSyncAt, nowMs)),
  };
}

const together = (a: Detour, b: Detour): Detour => ({
  addedM:
    a.addedM === undefined || b.addedM === undefined
      ? undefined
      : a.addedM + b.addedM,
  addedLateMin: a.addedLateMin + b.addedLateMin,
  ownVisits: a.ownVisits + b.ownVisits,
  isOutOfTouch: a.isOutOfTouch || b.isOutOfTouch,
});

const NO_DETOUR: Detour = {
  addedM: 0,
  addedLateMin: 0,
  ownVisits: 0,
  isOutOfTouch: false,
};

/** Best first: in touch, and then as in the planner, lateness before distance. */
export function rankByDetour<Agent extends Candidate>(
  moved: RouteStop[],
  agents: readonly Agent[],
  circumstances: Circumstances,
) {
  const days = new Set(
    moved.map(({start}) => dayOf(start, circumstances.timeZone)),
  );
  const metres = ({addedM = Number.MAX_SAFE_INTEGER}: Detour) => addedM;
  return agents
    .map(agent => ({
      agent,
      ...[...days]
        .map(day => detourOn(day, moved, agent, circumstances))
        .reduce(together, NO_DETOUR),
    }))
    .sort(
      (a, b) =>
        Number(a.isOutOfTouch) - Number(b.isOutOfTouch) ||
        a.addedLateMin - b.addedLateMin ||
        metres(a) - metres(b) ||
        a.ownVisits - b.ownVisits,
    );
}
