import type {CheckInFlag} from '../../records/appointment';
import {spanOf} from '../../time/calendar';
import {DAY_MS, HOUR_MS} from '../../time/units';
import type {Insight} from './insight';

/** How far back to look, long enough to outlast a weekend with no signal. */
export const DOUBT_DAYS = 3;
export const SHARED_ID_DAYS = 14;

const AGEING = [
  {kind: 'ageingErrors', status: 'error', afterMs: HOUR_MS},
  {kind: 'ageingReferrals', status: 'referred', afterMs: 3 * DAY_MS},
] as const;
const QUIET_AFTER_NOTE_MS = 3 * DAY_MS;

/** Something that happened to a record. A supervisor's later note on it deals with it. */
interface Happening {
  id: string;
  agentId: string;
  at: string;
  notedAt: string | null;
}

export interface FlaggedCheckIn extends Happening {
  flags: CheckInFlag[];
  distanceM: number | null;
}

export interface SharedCapture extends Happening {
  /** The same for all captures of one ID number. */
  person: string;
  otherAgentId: string;
}

export interface OpenCase extends Happening {
  status: string;
}

interface TrailDay {
  agentId: string;
  day: string;
  mocked: number;
  jumps: number;
}

const isNoted = ({at, notedAt}: Happening) => notedAt !== null && notedAt >= at;

const oldestFirst = (a: {at: string}, b: {at: string}) =>
  Date.parse(a.at) - Date.parse(b.at);

const latestOfEach = <Item extends {at: string}>(
  items: Item[],
  keyOf: (item: Item) => string,
) => [
  ...new Map(
    [...items].sort(oldestFirst).map(item => [keyOf(item), item]),
  ).values(),
];

/** A vague fix can be far off by itself, so it is flagged in the queue and no more. */
export const doubtfulCheckIns = (checkIns: FlaggedCheckIn[]) =>
  checkIns
    .filter(checkIn => !isNoted(checkIn))
    .flatMap(({id, agentId, at, flags, distanceM}): Insight[] => {
      const about = {agentId, appointmentId: id, since: at};
      if (flags.includes('mocked')) {
        return [{kind: 'mockedCheckIn', ...about}];
      }
      const isFar = flags.includes('distant') && !flags.includes('imprecise');
      return isFar && distanceM
        ? [{kind: 'distantCheckIn', ...about, distanceM}]
        : [];
    });

/** One for each agent, about their latest such day. */
export const doubtfulTrails = (days: TrailDay[], timeZone: string) =>
  latestOfEach(
    days
      .filter(({mocked, jumps}) => mocked + jumps > 0)
      .map(doubt => ({...doubt, at: spanOf(doubt.day, 'day', timeZone).from})),
    ({agentId}) => agentId,
  ).map(({agentId, day, at, mocked, jumps}): Insight => ({
    kind: mocked > 0 ? 'mockedTrail' : 'impossibleTrail',
    agentId,
    day,
    since: at,
    count: mocked || jumps,
  }));

/** One for each person, about the latest capture. It names no agent outside `agentIds`. */
export const sharedIdNumbers = (
  captures: SharedCapture[],
  agentIds: string[],
) =>
  latestOfEach(captures, ({person}) => person)
    .filter(capture => !isNoted(capture))
    .map(({id, agentId, at, otherAgentId}): Insight => ({
      kind: 'sharedIdNumber',
      agentId,
      applicationId: id,
      since: at,
      otherAgentId: agentIds.find(known => known === otherAgentId),
    }));

export function ageingCases(cases: OpenCase[], nowMs: number) {
  const isOlder = (at: string | null, ageMs: number) =>
    !at || nowMs - Date.parse(at) > ageMs;
  return AGEING.flatMap(({kind, status, afterMs}): Insight[] => {
    const ageing = cases
      .filter(
        open =>
          open.status === status &&
          isOlder(open.at, afterMs) &&
          (!isNoted(open) || isOlder(open.notedAt, QUIET_AFTER_NOTE_MS)),
      )
      .sort(oldestFirst);
    return ageing.slice(0, 1).map(({id, agentId, at}) => ({
      kind,
      agentId,
      applicationId: id,
      since: at,
      count: ageing.length,
    }));
  });
}
