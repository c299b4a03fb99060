import {useSyncStatus, useUnsentWork} from '@core/hooks';
import {needsAttention} from '@core/sync/delivery';
import type {SyncStatus} from '@core/sync/SyncEngine';
import type {UnsentWork} from '@core/sync/unsentWork';

const LOOKS = {
  synced: {tone: 'success', icon: 'check-circle'},
  sending: {tone: 'info', icon: 'cloud-upload'},
  waiting: {tone: 'warning', icon: 'clock-o'},
  offline: {tone: 'warning', icon: 'chain-broken'},
  attention: {tone: 'error', icon: 'exclamation-triangle'},
} as const;

function stateOf(
  {isOnline, problem}: SyncStatus,
  work: UnsentWork[],
): keyof typeof LOOKS {
  if (
    problem === 'storage_full' ||
    work.some(({delivery}) => needsAttention(delivery))
  ) {
    return 'attention';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (problem || work.some(({delivery}) => delivery.attempts > 0)) {
    return 'waiting';
  }
  return work.length > 0 ? 'sending' : 'synced';
}

/** Sums up syncing in one word, with its look. */
export function useSyncState() {
  const status = useSyncStatus(whole => whole);
  const work = useUnsentWork();
  const state = stateOf(status, work);
  return {status, work, state, look: LOOKS[state]};
}
