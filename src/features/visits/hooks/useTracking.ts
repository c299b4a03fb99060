import {useWorkspace} from '@core/hooks';
import {useWhileInView} from '@core/hooks/focus';
import type {TrackingStatus} from '@core/tracking/Tracker';

export function useTracking<Key extends keyof TrackingStatus>(key: Key) {
  const {status} = useWorkspace().tracker;
  return useWhileInView(status, () => status.getState()[key]);
}
