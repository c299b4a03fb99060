import {isDecided} from '@vereda/domain/applications/status';
import type {Application} from '@vereda/domain/records/application';
import {dayOf, isWithin, spanOf} from '@vereda/domain/time/calendar';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import type {Records} from '@core/records/Records';
import {filedAt, newestFirst} from '@features/applicants/services/recency';
import {standingOf} from '@features/applicants/services/standing';

// Long enough for Friday's decisions to be there on Monday.
const FRESH_FOR_MS = 4 * DAY_MS;

const decidedAt = ({status, timeline, updatedAt}: Application) =>
  timeline.find(({step}) => step === status)?.at ?? updatedAt;

/** What an agent's applications ask of them today, and what has come of them lately. */
export function digestOf(
  records: Records,
  stuckIds: Set<string>,
  now: number,
  timeZone: string,
) {
  const week = spanOf(dayOf(now, timeZone), 'week', timeZone);
  const freshSince = toInstant(now - FRESH_FOR_MS);
  const applications = records.all('application');
  const hasFailed = (application: Application) =>
    application.status === 'error' && standingOf(records, application).mayRetry;
  const drafts = applications.filter(({status}) => status === 'draft');
  const decided = applications.filter(({status}) => isDecided(status));

  return {
    troubled: newestFirst(
      applications.filter(each => stuckIds.has(each.id) || hasFailed(each)),
      filedAt,
    ),
    drafts: newestFirst(
      drafts.filter(({id}) => !stuckIds.has(id)),
      filedAt,
    ),
    decisions: newestFirst(
      decided.filter(each => decidedAt(each) >= freshSince),
      decidedAt,
    ),
    approvedThisWeek: decided.filter(
      each => each.status === 'approved' && isWithin(decidedAt(each), week),
    ).length,
  };
}
