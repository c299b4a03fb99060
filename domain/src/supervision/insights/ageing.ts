import {DAY_MS, HOUR_MS} from '../../time/units';
import {isNoted, oldestFirst, type Happening} from './happening';
import type {Insight} from './insight';

const AGEING = [
  {kind: 'ageingErrors', status: 'error', afterMs: HOUR_MS},
  {kind: 'ageingReferrals', status: 'referred', afterMs: 3 * DAY_MS},
] as const;
const QUIET_AFTER_NOTE_MS = 3 * DAY_MS;

export interface OpenCase extends Happening {
  status: string;
}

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
