import {useState} from 'react';
import {useDevice} from '@core/device/context';
import type {Fix} from '@vereda/domain/records/values';
import {SECOND_MS} from '@vereda/domain/time/units';

// With no network to help it, a GPS needs a while to find itself.
const FIX_LIMITS = {timeoutMs: 30 * SECOND_MS, maxAgeMs: 30 * SECOND_MS};

type LocateFailure = 'denied' | 'blocked' | 'noFix';

export function useLocate(onFix: (fix: Fix) => void) {
  const {location} = useDevice();
  const [failure, setFailure] = useState<LocateFailure>();

  async function find(): Promise<LocateFailure | undefined> {
    const permission = await location.requestPermission();
    if (permission !== 'granted') {
      return permission;
    }
    const fix = await location.currentFix(FIX_LIMITS);
    if (!fix) {
      return 'noFix';
    }
    onFix(fix);
    return undefined;
  }

  return {
    failure,
    locate: () => find().then(setFailure, () => setFailure('noFix')),
    dismiss: () => setFailure(undefined),
  };
}
