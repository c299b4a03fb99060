import type {ComponentType} from 'react';
import {useStore} from 'zustand';
import {useSession} from '@core/hooks';

/** A PIN lifts the lock, so neither a typed password nor its proof may wait behind it. */
export function resetByLock(Screen: ComponentType) {
  return function ResetByLock() {
    const phase = useStore(useSession().state, state => state.phase);
    return <Screen key={phase} />;
  };
}
