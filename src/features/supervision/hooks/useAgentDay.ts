import {getAgentTrail} from '@vereda/domain/supervision/wire';
import {useRecord, useServerQuery, useUserNames} from '@core/hooks';
import {planOf} from '../services/dayPlan';
import {POLL_MS, useRoster} from './useRoster';
import {useProgressOn} from './useTeam';

export function useAgentDay(agentId: string, chosenDay: string | undefined) {
  const {members, now, today} = useRoster();
  const day = chosenDay ?? today;
  const isToday = day === today;
  const agent = useRecord('user', agentId);
  const name = useUserNames()(agentId);
  const progress = useProgressOn(day)(agentId);
  // A trail passes applicants' homes, so it is never kept on the phone.
  const trail = useServerQuery(
    getAgentTrail,
    {params: {id: agentId}, query: {day}},
    {
      isEnabled: Boolean(agent) && day <= today,
      pollMs: isToday ? POLL_MS : undefined,
    },
  );
  return {
    agent,
    name,
    /** How the agent stands now, which says nothing about any other day. */
    member: isToday
      ? members.find(member => member.agent.id === agentId)
      : undefined,
    progress,
    plan: planOf(progress.visits),
    trail,
    day,
    today,
    now,
  };
}

export type AgentDay = ReturnType<typeof useAgentDay>;
