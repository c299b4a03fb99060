import {useEffect} from 'react';
import {SECOND_MS} from '@vereda/domain/time/units';
import {useIsInView, useTracking, useWorkspace} from '@core/hooks';

const TIMEOUT_MS = 20 * SECOND_MS;

/** Looks once whenever the screen comes into view, if the location is already allowed. */
export function usePosition() {
  const {tracker} = useWorkspace();
  const isInView = useIsInView();
  const isAllowed = useTracking('permission') === 'granted';
  useEffect(() => {
    if (isInView && isAllowed) {
      void tracker.locate(TIMEOUT_MS);
    }
  }, [tracker, isInView, isAllowed]);
  return useTracking('position');
}
