import {useMemo} from 'react';
import {useRecords} from '@core/hooks';

/** The requests on this phone, by their latest news. */
export function useRequests() {
  const requests = useRecords('deletionRequest');
  return useMemo(
    () =>
      [...requests].sort(
        (a, b) =>
          Date.parse(b.closedAt ?? b.createdAt) -
          Date.parse(a.closedAt ?? a.createdAt),
      ),
    [requests],
  );
}
