import type {ReactElement} from 'react';
import {useIsOnline} from '@core/hooks';
import {ErrorState, LoadingState} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';

interface AwaitingProps {
  query: {data?: unknown; error: unknown; refetch: () => unknown};
  children: ReactElement;
}

/** Stands in for its child until the server has answered. */
export function Awaiting({query, children}: AwaitingProps) {
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  if (query.data) {
    return children;
  }
  if (!query.error) {
    return <LoadingState />;
  }
  return (
    <ErrorState
      offline={!isOnline}
      message={errorText(query.error)}
      onRetry={query.refetch}
    />
  );
}
