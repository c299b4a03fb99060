import {useEffect, useState} from 'react';
import {QueryClient, useMutation, useQuery} from '@tanstack/react-query';
import {SECOND_MS} from '@vereda/domain/time/units';
import {
  changeBackOffice,
  readBackOffice,
  type BackOffice,
  type BackOfficeChange,
} from '../backOffice';
import type {Handset} from './handset';

const queryKey = ['backOffice'];

export interface BackOfficeProps {
  office: BackOffice;
  onChange(change: BackOfficeChange): void;
}

export function useBackOffice(handsets: Handset[]) {
  const [client] = useState(() => new QueryClient());
  const [unconfirmed, setUnconfirmed] = useState<BackOfficeChange>();
  const {data, isError} = useQuery(
    {
      queryKey,
      queryFn: readBackOffice,
      refetchInterval: 2 * SECOND_MS,
      retry: false,
    },
    client,
  );
  const {mutate} = useMutation(
    {
      mutationFn: changeBackOffice,
      scope: {id: 'backOffice'},
      onSettled: () => client.invalidateQueries({queryKey}),
    },
    client,
  );

  // Mounted, the client stops asking while the browser is offline.
  useEffect(() => {
    client.mount();
    return () => client.unmount();
  }, [client]);

  // Time passes for the server first, so that no phone finds its clock wrong.
  const clockOffsetMs = data?.clockOffsetMs;
  useEffect(() => {
    if (clockOffsetMs !== undefined) {
      handsets.forEach(({conditions}) => conditions.setState({clockOffsetMs}));
    }
  }, [clockOffsetMs, handsets]);

  return {
    office: data && {...data, ...unconfirmed},
    isUnreachable: isError,
    change(change: BackOfficeChange) {
      setUnconfirmed(earlier => ({...earlier, ...change}));
      mutate(change, {onSettled: () => setUnconfirmed(undefined)});
    },
  };
}
