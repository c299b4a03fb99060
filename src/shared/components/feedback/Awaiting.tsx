import type {ReactNode} from 'react';
import {useErrorText} from '@shared/hooks/useErrorText';
import {ErrorState, LoadingState} from './states';

interface AwaitingProps {
  query: {data?: unknown; error: unknown; refetch: () => unknown};
  children?: ReactNode;
}

/** Stands in for its children until the server has answered. */
export function Awaiting({
  query: {data, error, refetch},
  children,
}: AwaitingProps) {
  const errorText = useErrorText();
  if (data) {
    return children;
  }
  return error ? (
    <ErrorState
      offline={Object(error).code === 'unreachable'}
      message={errorText(error)}
      onRetry={refetch}
    />
  ) : (
    <LoadingState />
  );
}
