import {useMemo} from 'react';
import {byName} from '@vereda/domain/text/order';
import {useRecords} from '@core/hooks';

export function useRoster() {
  const users = useRecords('user');
  const teams = useRecords('team');
  return useMemo(
    () => ({users: [...users].sort(byName), teams: [...teams].sort(byName)}),
    [users, teams],
  );
}
