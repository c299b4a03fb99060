import {
  mostUrgentFirst,
  type Insight,
} from '@vereda/domain/supervision/insights/insight';
import {ageingCases} from '@vereda/domain/supervision/insights/ageing';
import {
  DOUBT_DAYS,
  doubtfulCheckIns,
  doubtfulTrails,
  SHARED_ID_DAYS,
  sharedIdNumbers,
} from '@vereda/domain/supervision/insights/doubts';
import {troubleIn} from '@vereda/domain/supervision/insights/workday';
import {addDays, dayOf, spanOf} from '@vereda/domain/time/calendar';
import {readInstitution} from '../institution/settings';
import {findUnusualRates} from '../metrics/unusualRates';
import type {Services} from '../platform/subject';
import type {Viewer} from '../platform/viewer';
import {
  readFlaggedCheckIns,
  readOpenCases,
  readSharedCaptures,
  readTrailDays,
} from './evidence';
import {readWorkdays} from './workdays';

/** Asks one thing at a time, so that polling supervisors leave the pool to agents' syncs. */
export async function findInsights(services: Services, viewer: Viewer) {
  const {agentIds, teamIds} = viewer;
  const nowMs = services.clock.now();
  const institution = await readInstitution(services);
  const {timeZone, scheduledFlexMin: flexMin} = institution;
  const today = dayOf(nowMs, timeZone);
  const startOf = (day: string) => spanOf(day, 'day', timeZone).from;
  const doubtDay = addDays(today, -DOUBT_DAYS);
  const sharedSince = startOf(addDays(today, -SHARED_ID_DAYS));

  const workdays = await readWorkdays(services, viewer, institution, nowMs);
  const checkIns = await readFlaggedCheckIns(
    services,
    agentIds,
    startOf(doubtDay),
  );
  const trails = await readTrailDays(services, agentIds, doubtDay);
  const captures = await readSharedCaptures(services, agentIds, sharedSince);
  const cases = await readOpenCases(services, agentIds);
  const rates = await findUnusualRates(services, teamIds);

  return [
    ...workdays.flatMap(day => troubleIn(day, {nowMs, flexMin}) ?? []),
    ...doubtfulCheckIns(checkIns),
    ...doubtfulTrails(trails, timeZone),
    ...sharedIdNumbers(captures, agentIds),
    ...ageingCases(cases, nowMs),
    ...rates.map((rate): Insight => ({
      kind: 'rateApart',
      since: startOf(today),
      ...rate,
    })),
  ].sort(mostUrgentFirst);
}
