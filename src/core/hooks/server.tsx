import {useEffect, useState, type PropsWithChildren} from 'react';
import {
  QueryClient,
  QueryClientProvider,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  pathOf,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@vereda/domain/wire/endpoint';
import {keepReply, readKeptReply, type DatedReply} from '../api/keptReplies';
import {useIsInView} from './focus';
import {useWorkspace} from './session';
import {useEvery} from './time';

// The API client knows better than the library whether there is a connection.
const TRY_ONCE = {networkMode: 'always', retry: false} as const;

/** Invalidating alone would wait for a first call that is under way, and keep its outdated answer. */
async function askAgain(client: QueryClient, queryKey?: QueryKey) {
  await client.cancelQueries({queryKey});
  await client.invalidateQueries({queryKey});
}

/** Holds the server's replies in memory, for one user in one role. */
export function ServerDataProvider({children}: PropsWithChildren) {
  const {status} = useWorkspace().sync;
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: {queries: TRY_ONCE, mutations: TRY_ONCE},
      }),
  );
  useEffect(
    () =>
      status.subscribe(
        (now, before) => now.isOnline && !before.isOnline && askAgain(client),
      ),
    [client, status],
  );
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

interface QueryOptions {
  isEnabled?: boolean;
  pollMs?: number;
  /** Keeps the reply in the vault, to show offline. Only for a GET that names no applicant. */
  keepOffline?: boolean;
}

/** Reads what only the server knows, whenever the screen comes into view. */
export function useServerQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  {isEnabled = true, pollMs, keepOffline}: QueryOptions = {},
) {
  const {api, vault, clock} = useWorkspace();
  const client = useQueryClient();
  const path = pathOf(endpoint, input);
  const queryKey = [endpoint.method, endpoint.path, input];
  const {data, error, isLoading, isFetching, refetch} = useQuery<
    DatedReply<ReplyOf<E>>
  >({
    queryKey,
    enabled: isEnabled,
    subscribed: useIsInView(),
    initialData: keepOffline ? () => readKeptReply(vault, path) : undefined,
    async queryFn() {
      const dated = {reply: await api.call(endpoint, input), at: clock.stamp()};
      if (keepOffline) {
        keepReply(vault, path, dated);
      }
      return dated;
    },
  });
  useEvery(isEnabled ? pollMs : undefined, refetch);
  return {
    data: data?.reply,
    asOf: data?.at,
    error,
    isLoading,
    isFetching,
    refetch: () => askAgain(client, queryKey),
  };
}

/**
 * A command that needs the server's answer. `run` gives the reply once records and
 * queries show its effect, or undefined when it failed and `error` says why.
 */
export function useServerCommand<E extends Endpoint>(endpoint: E) {
  const {api, sync} = useWorkspace();
  const client = useQueryClient();
  const {mutateAsync, error, isPending, reset} = useMutation({
    mutationFn: (input: InputOf<E>) => api.call(endpoint, input),
    onSuccess: () => Promise.all([sync.run(), askAgain(client)]),
  });
  return {
    run: (input: InputOf<E>) => mutateAsync(input).catch(() => undefined),
    error,
    isPending,
    reset,
  };
}
