import type {Fix} from '@vereda/domain/records/values';
import {SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {Location} from '@core/device/sensors';
import type {Clock, Stop} from '@core/device/system';
import type {ConditionsStore} from './conditions';
import {notify} from './systemUi';

const TRACKING_INTERVAL_MS = 15 * SECOND_MS;
const ACCURACY_M = {good: 8, mocked: 5, weak: 650};
const BATTERY_PERCENT = 82;

export function createLocation(
  conditions: ConditionsStore,
  clock: Clock,
): Location {
  function readFix(): Fix | undefined {
    const {position, gps, locationPermission} = conditions.getState();
    if (locationPermission !== 'granted' || gps === 'silent') {
      return undefined;
    }
    return {
      lat: position.lat,
      lng: position.lng,
      accuracyM: ACCURACY_M[gps],
      mocked: gps === 'mocked',
      at: toInstant(clock.now()),
    };
  }

  async function permission() {
    const {locationPermission} = conditions.getState();
    return locationPermission === 'unasked' ? 'denied' : locationPermission;
  }

  return {
    permission,
    requestPermission() {
      if (conditions.getState().locationPermission === 'unasked') {
        conditions.setState({locationPermission: 'granted'});
      }
      return permission();
    },
    async currentFix({timeoutMs}) {
      if (!readFix() && (await permission()) === 'granted') {
        await new Promise<void>(resolve => clock.after(timeoutMs, resolve));
      }
      return readFix();
    },
    async track(notice, onFix) {
      let stopTimer: Stop = clock.after(0, tick);
      function tick() {
        stopTimer();
        stopTimer = clock.after(TRACKING_INTERVAL_MS, tick);
        const fix = readFix();
        if (fix) {
          onFix(fix);
        }
      }
      const unsubscribe = conditions.subscribe(({position}, before) => {
        if (
          position.lat !== before.position.lat ||
          position.lng !== before.position.lng
        ) {
          tick();
        }
      });
      notify(notice.title, notice.body);
      return () => {
        stopTimer();
        unsubscribe();
      };
    },
    batteryPercent: async () => BATTERY_PERCENT,
  };
}
