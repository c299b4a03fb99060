import type {User} from '@vereda/domain/records/user';
import {
  freshnessOf,
  type Freshness,
} from '@vereda/domain/supervision/freshness';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import {
  listLiveAgents,
  positionOf,
  type LiveAgent,
  type Position,
} from '@vereda/domain/supervision/wire';
import {SECOND_MS} from '@vereda/domain/time/units';
import {isRunning} from '@vereda/domain/tracking/shifts';
import {useInstitution, useNow, useServerQuery} from '@core/hooks';
import {useToday} from '@features/visits';
import {insightsAbout} from '../services/insights';
import type {Progress} from '../services/progress';
import {useInsights} from './useInsights';
import {useAgents, useProgressOn} from './useTeam';

export const POLL_MS = 30 * SECOND_MS;
const AGEING_STEP_MS = 5 * SECOND_MS;

export interface Member
  extends Progress, Pick<LiveAgent, 'battery' | 'lastSyncAt'> {
  agent: User;
  insights: Insight[];
  /** Highest for whoever heads the list of what needs attention, and 0 for those not on it. */
  urgency: number;
  isOnShift: boolean;
  position?: Position & {freshness: Freshness};
}

export const useLiveAgents = () =>
  useServerQuery(listLiveAgents, {}, {pollMs: POLL_MS, keepOffline: true});

/** Positions age on this phone's clock, so they go stale even when the server is out of reach. */
export function useRoster() {
  const now = useNow(AGEING_STEP_MS);
  const today = useToday();
  const institution = useInstitution();
  const live = useLiveAgents();
  const attention = useInsights();
  const progressOf = useProgressOn(today);

  const members = useAgents().active.map((agent): Member => {
    const latest = live.data?.agents.find(({agentId}) => agentId === agent.id);
    const position = positionOf(latest);
    const insights = insightsAbout(agent.id, attention.insights);
    const progress = progressOf(agent.id);
    const shift = progress.latestShift;
    return {
      agent,
      insights,
      urgency: insights[0]
        ? attention.insights.length - attention.insights.indexOf(insights[0])
        : 0,
      ...progress,
      isOnShift: shift !== undefined && isRunning(shift, institution, now),
      battery: latest?.battery,
      lastSyncAt: latest?.lastSyncAt,
      position: position && {
        ...position,
        freshness: freshnessOf(position.at, now),
      },
    };
  });
  return {members, live, attention, now, today};
}
