import type {CheckInFlag} from '../../records/appointment';
import {spanOf} from '../../time/calendar';
import {isNoted, oldestFirst, type Happening} from './happening';
import type {Insight} from './insight';

/** How far back to look, long enough to outlast a weekend with no signal. */
export const DOUBT_DAYS = 3;
export const SHARED_ID_DAYS = 14;

export interface FlaggedCheckIn extends Happening {
  flags: CheckInFlag[];
  distanceM: number | null;
}

export interface SharedCapture extends Happening {
  /** The same for all captures of one ID number. */
  person: string;
  otherAgentId: string;
}

interface TrailDay {
  agentId: string;
  day: string;
  mocked: number;
  jumps: number;
}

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
