import {useInfiniteQuery} from '@tanstack/react-query';
import {readAuditLog, type AuditFilter} from '@vereda/domain/privacy/auditLog';
import {useWorkspace} from '@core/hooks';

export function useAuditLog(filter: AuditFilter) {
  const {api} = useWorkspace();
  const query = useInfiniteQuery({
    queryKey: [readAuditLog.path, filter],
    initialPageParam: undefined as number | undefined,
    queryFn: ({pageParam: before}) =>
      api.call(readAuditLog, {query: {...filter, before}}),
    getNextPageParam: ({next}) => next,
  });
  return {
    data: query.data?.pages.flatMap(({entries}) => entries),
    error: query.error,
    hasOlder: query.hasNextPage,
    loadOlder: () => query.fetchNextPage({cancelRefetch: false}),
    refetch: () => query.refetch(),
  };
}
