import {useEffect} from 'react';
import {SECOND_MS} from '@vereda/domain/time/units';
import {useDevice, useEvery} from '@core/hooks';
import {presentPlace} from '../services/place';

const SEARCH_MS = 30 * SECOND_MS;

/** Lets the GPS find itself while the agent reviews, so that Submit has a fix at hand. */
export function useWarmGps() {
  const device = useDevice();
  useEffect(() => {
    device.location.requestPermission().then(
      () => presentPlace(device, SEARCH_MS),
      () => device.crashes.report('location.permission'),
    );
  }, [device]);
  useEvery(SEARCH_MS, () => presentPlace(device, SEARCH_MS));
}
