import {useMemo} from 'react';
import {useRecords} from '@core/hooks';
import {inNameOrder} from '../services/directory';

export function useRoster() {
  const users = useRecords('user');
  const teams = useRecords('team');
  return useMemo(
    () => ({users: inNameOrder(users), teams: inNameOrder(teams)}),
    [users, teams],
  );
}
