import {useMemo} from 'react';
import {listInsights} from '@vereda/domain/supervision/wire';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useRecords, useServerQuery, useUser} from '@core/hooks';
import {stillOpen} from '../services/insights';
import {useTeamVisits} from './useTeam';

export function useInsights() {
  const query = useServerQuery(
    listInsights,
    {},
    {pollMs: MINUTE_MS, keepOffline: true},
  );
  const {id} = useUser();
  const visits = useTeamVisits();
  const notes = useRecords('note');
  const users = useRecords('user');
  const insights = useMemo(
    () =>
      stillOpen(
        query.data?.insights ?? [],
        visits,
        notes.filter(({authorId}) => authorId === id),
      ).filter(({agentId}) => users.some(user => user.id === agentId)),
    [query.data, visits, notes, users, id],
  );
  return {insights, query};
}

export type Insights = ReturnType<typeof useInsights>;
