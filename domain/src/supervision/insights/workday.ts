import {distanceM} from '../../geo/distance';
import type {Appointment} from '../../records/appointment';
import {isRoutable, restOfDay} from '../../routes/day';
import {inStartOrder} from '../../routes/schedule';
import {DEFAULT_SPEED_KMH, legBetween} from '../../routes/travel';
import {visitWindow} from '../../routes/window';
import {MINUTE_MS, toInstant} from '../../time/units';
import {CHECK_IN_RADIUS_M} from '../../visits/checkIn';
import {visitEnd} from '../../visits/overlap';
import {isRecent} from '../freshness';
import {positionOf, type LiveAgent} from '../wire';
import type {Insight} from './insight';

/** Longer than the usual stretch of road with no signal. */
const SILENCE_MS = 30 * MINUTE_MS;

/** How wrong an estimate may be: the more, the further ahead it looks. */
const marginFor = (aheadMs: number) => 5 * MINUTE_MS + aheadMs / 4;

/** What the server knows of one agent's day so far. */
export interface Workday extends LiveAgent {
  /** Absent when no shift is running. */
  onShiftSince?: string;
  visits: readonly Appointment[];
  /** The agent's own straight-line km/h. */
  speed?: number;
}

interface Moment {
  nowMs: number;
  /** How far a visit that is not confirmed may move. */
  flexMin: number;
}

const idsOf = (visits: {id: string}[]) => visits.map(({id}) => id);

/** The confirmed visits that the agent would miss even by dropping all the others. */
function likelyLate(day: Workday, {nowMs}: Moment): Insight | undefined {
  const position = positionOf(day);
  // With no signal, the agent may have made the visit and not told us yet.
  if (!position || !isRecent(position.at, nowMs)) {
    return undefined;
  }
  const {speed = DEFAULT_SPEED_KMH} = day;
  const {stops, departAt} = restOfDay(day.visits, nowMs).request;
  const missed = [];
  let from = {lat: position.lat, lng: position.lng};
  let leaves = Date.parse(departAt);
  for (const visit of stops) {
    if (visit.status !== 'confirmed') {
      continue;
    }
    const {closes} = visitWindow(visit, 0);
    const arrives = leaves + legBetween(from, visit, speed).travelMs;
    const awayM = Math.round(distanceM(position, visit));
    if (arrives <= closes + marginFor(arrives - nowMs)) {
      from = visit;
      leaves = Math.max(arrives, visitEnd(visit));
    } else if (awayM > CHECK_IN_RADIUS_M) {
      missed.push({id: visit.id, start: visit.start, arrives, awayM});
    }
  }
  const [first] = missed;
  return (
    first && {
      kind: 'likelyLate',
      agentId: day.agentId,
      since: first.start,
      appointmentIds: idsOf(missed),
      eta: toInstant(first.arrives),
      distanceM: first.awayM,
    }
  );
}

function silent(
  day: Workday,
  onShiftSince: string,
  {nowMs}: Moment,
): Insight | undefined {
  const {agentId, at = onShiftSince, lastSyncAt} = day;
  const since = at > onShiftSince ? at : onShiftSince;
  if (nowMs - Date.parse(since) <= SILENCE_MS) {
    return undefined;
  }
  return {
    kind: 'silent',
    agentId,
    since,
    appointmentIds: idsOf(inStartOrder(day.visits.filter(isRoutable))),
    isSyncing: isRecent(lastSyncAt, nowMs),
    battery: since === day.at ? day.battery : undefined,
  };
}

function offShift(day: Workday, {nowMs, flexMin}: Moment): Insight | undefined {
  const waiting = inStartOrder(day.visits.filter(isRoutable));
  const overdue = waiting.find(
    visit => visitWindow(visit, flexMin).closes < nowMs,
  );
  const isAtAVisit = day.visits.some(({status}) => status === 'checkedIn');
  if (!overdue || isAtAVisit) {
    return undefined;
  }
  return {
    kind: 'offShift',
    agentId: day.agentId,
    since: overdue.start,
    appointmentIds: idsOf(waiting),
    lastSyncAt: day.lastSyncAt,
  };
}

/** The one thing, if any, that is going wrong with an agent's day. */
export const troubleIn = (day: Workday, moment: Moment) =>
  day.onShiftSince
    ? (likelyLate(day, moment) ?? silent(day, day.onShiftSince, moment))
    : offShift(day, moment);
