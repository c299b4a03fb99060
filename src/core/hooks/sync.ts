import {useStore} from 'zustand';
import type {SyncStatus} from '../sync/SyncEngine';
import {unsentWork} from '../sync/unsentWork';
import {useWhileInView} from './focus';
import {useRecords} from './records';
import {useWorkspace} from './session';

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value) {
  const {status} = useWorkspace().sync;
  return useWhileInView(status, () => select(status.getState()));
}

export const useIsOnline = () => useSyncStatus(status => status.isOnline);

export function useUnsentWork() {
  const {records, attachments} = useWorkspace();
  useRecords('application');
  useWhileInView(records.changes, () => records.queue());
  useWhileInView(attachments.uploads, attachments.uploads.getState);
  return unsentWork(records, attachments);
}

export const useNotices = () => useStore(useWorkspace().notices.state);
