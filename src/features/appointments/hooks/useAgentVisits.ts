import {useMemo} from 'react';
import {useRecords} from '@core/hooks';

/** A supervisor's phone holds the visits of many agents. */
export function useAgentVisits(agentId: string) {
  const visits = useRecords('appointment');
  return useMemo(
    () => visits.filter(visit => visit.agentId === agentId),
    [visits, agentId],
  );
}
