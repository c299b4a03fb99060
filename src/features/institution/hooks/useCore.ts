import {useServerQuery} from '@core/hooks';
import {listConnections, listFailures} from '@vereda/domain/coreBanking/wire';
import {SECOND_MS} from '@vereda/domain/time/units';

export function useConnections() {
  const {data, ...query} = useServerQuery(
    listConnections,
    {},
    {keepOffline: true},
  );
  return {connections: data?.connections, ...query};
}

export const useFailures = () =>
  useServerQuery(listFailures, {}, {pollMs: 10 * SECOND_MS});
