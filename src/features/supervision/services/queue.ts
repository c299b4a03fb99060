import type {
  Application,
  ApplicationStatus,
} from '@vereda/domain/records/application';
import type {AppointmentStatus} from '@vereda/domain/records/appointment';
import type {User} from '@vereda/domain/records/user';
import {dayOf, isWithin, spanOf, type Span} from '@vereda/domain/time/calendar';
import {isUpcoming} from '@vereda/domain/visits/steps';
import {filedAt, newestFirst} from '@features/applicants';
import type {TeamVisit} from './reassignment';

export type QueueKind = 'application' | 'appointment';

/** What a chip selects. An item has its status, "all", and perhaps "flagged". */
export type QueueTag =
  ApplicationStatus | AppointmentStatus | 'all' | 'flagged';

export interface QueueItem {
  record: Application | TeamVisit;
  day: string;
  tags: QueueTag[];
}

/** Looks the zone up once for each run of instants on one day. */
function dayFinder(timeZone: string) {
  let day = '';
  let span: Span = {from: '', to: ''};
  return (at: string) => {
    if (!isWithin(at, span)) {
      day = dayOf(at, timeZone);
      span = spanOf(day, 'day', timeZone);
    }
    return day;
  };
}

const tagsOf = (status: QueueTag, isFlagged: unknown): QueueTag[] =>
  isFlagged ? ['all', 'flagged', status] : ['all', status];

export function applicationQueue(
  applications: readonly Application[],
  timeZone: string,
): QueueItem[] {
  const dayAt = dayFinder(timeZone);
  return newestFirst(applications, filedAt).map(record => ({
    record,
    day: dayAt(filedAt(record)),
    tags: tagsOf(record.status, record.duplicateId),
  }));
}

/** Nobody will make the visit until it is reassigned. */
export const isStranded = ({status}: TeamVisit, agent: User | undefined) =>
  isUpcoming(status) && agent?.active === false;

/** Today and the days to come in order, then the past from the latest. */
export function visitQueue(
  visits: readonly TeamVisit[],
  agents: readonly User[],
  today: string,
  timeZone: string,
): QueueItem[] {
  const {from} = spanOf(today, 'day', timeZone);
  const dayAt = dayFinder(timeZone);
  const agentOf = new Map(agents.map(agent => [agent.id, agent]));
  const latestFirst = newestFirst(visits, ({start}) => start);
  return [
    ...latestFirst.filter(({start}) => start >= from).reverse(),
    ...latestFirst.filter(({start}) => start < from),
  ].map(record => ({
    record,
    day: dayAt(record.start),
    tags: tagsOf(
      record.status,
      record.checkIn?.flags.length ||
        isStranded(record, agentOf.get(record.agentId)),
    ),
  }));
}

export function countTags(items: QueueItem[]) {
  const counts = new Map<QueueTag, number>();
  for (const tag of items.flatMap(({tags}) => tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return counts;
}
