import type {TrackingStatus} from '../tracking/Tracker';
import {useWhileInView} from './focus';
import {useWorkspace} from './session';

export function useTracking<Key extends keyof TrackingStatus>(key: Key) {
  const {status} = useWorkspace().tracker;
  return useWhileInView(status, () => status.getState()[key]);
}
