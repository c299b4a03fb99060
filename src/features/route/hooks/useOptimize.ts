import {useState} from 'react';
import {useWorkspace} from '@core/hooks';
import type {DayRoute} from '@features/visits';
import {useToast} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {optimizeDay, type Outcome} from '../services/optimizeDay';

export function useOptimize(day: DayRoute) {
  const workspace = useWorkspace();
  const toast = useToast();
  const errorText = useErrorText();
  const [last, setLast] = useState<Outcome & {stopIds: string}>();
  const stopIds = day.stops
    .map(({id}) => id)
    .sort()
    .join();
  return {
    /** How the last try went, for as long as it speaks of these same stops. */
    outcome: last?.stopIds === stopIds ? last : undefined,
    optimize: () =>
      optimizeDay(workspace, day).then(
        outcome => setLast({...outcome, stopIds}),
        error => toast(errorText(error), 'error'),
      ),
  };
}

export type Optimizer = ReturnType<typeof useOptimize>;
