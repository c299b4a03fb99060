import {useMemo, useState} from 'react';
import {inStartOrder} from '@vereda/domain/routes/schedule';
import {rankByDetour} from '@vereda/domain/supervision/detour';
import {isRoutable} from '@vereda/domain/routes/day';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useInstitution, useNow, useWorkspace} from '@core/hooks';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {reassignVisits} from '../services/reassignment';
import {useLiveAgents} from './useRoster';
import {useAgents, useTeamVisits} from './useTeam';

/** Visits can go in turns, so that one agent's day is shared among several. */
export function useReassignment(appointmentIds: string[]) {
  const workspace = useWorkspace();
  const trySaving = useTrySaving();
  const institution = useInstitution();
  const nowMs = useNow(MINUTE_MS);
  const live = useLiveAgents().data;
  const agents = useAgents().active;
  const teamVisits = useTeamVisits();
  const [leftIds, setLeftIds] = useState(appointmentIds);
  const [chosenIds, setChosenIds] = useState(appointmentIds);
  const [agentId, chooseAgent] = useState<string>();

  const {visits, chosen, ranking} = useMemo(() => {
    const left = inStartOrder(
      teamVisits.filter(isRoutable).filter(({id}) => leftIds.includes(id)),
    );
    const moved = left.filter(({id}) => chosenIds.includes(id));
    const candidates = agents
      .filter(({id}) => left.some(visit => visit.agentId !== id))
      .map(agent => ({
        ...agent,
        visits: teamVisits.filter(
          visit => visit.agentId === agent.id && !chosenIds.includes(visit.id),
        ),
        live: live?.agents.find(latest => latest.agentId === agent.id),
      }));
    return {
      visits: left,
      chosen: moved,
      // Someone who is only invited has no phone to get the visit yet.
      ranking: rankByDetour(moved, candidates, {...institution, nowMs}).sort(
        (a, b) => Number(!b.agent.invited) - Number(!a.agent.invited),
      ),
    };
  }, [teamVisits, leftIds, chosenIds, agents, live, institution, nowMs]);
  const agent = ranking.find(ranked => ranked.agent.id === agentId)?.agent;

  function reassign() {
    const ids = chosen.map(({id}) => id);
    if (!agent || !trySaving(() => reassignVisits(workspace, ids, agent.id))) {
      return undefined;
    }
    const rest = visits.map(({id}) => id).filter(id => !ids.includes(id));
    if (rest.length > 0) {
      setLeftIds(rest);
      setChosenIds(rest);
    }
    chooseAgent(undefined);
    return {count: ids.length, name: agent.name, isFinished: rest.length === 0};
  }

  return {
    visits,
    chosen,
    toggle: (id: string) =>
      setChosenIds(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    ranking,
    agent,
    chooseAgent,
    reassign,
    nowMs,
  };
}

export type Reassigning = ReturnType<typeof useReassignment>;
