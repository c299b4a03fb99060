import {Platform} from 'react-native';
import {getBatteryLevel} from 'react-native-device-info';
import Geolocation, {type GeoPosition} from 'react-native-geolocation-service';
import type {Fix} from '@vereda/domain/records/values';
import {SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {Location} from '../sensors';
import type {Stop} from '../system';
import {clock} from './clock';
import {permission, requestPermission} from './locationPermission';
import {createShiftService} from './shiftService';

const FIX_INTERVAL_MS = 15 * SECOND_MS;
const SHORTEST_GAP_MS = 12 * SECOND_MS;

const GPS_OPTIONS = {
  accuracy: {android: 'high', ios: 'nearestTenMeters'},
  distanceFilter: 0,
  // Use GPS alone where Google's network positioning is switched off.
  forceRequestLocation: true,
} as const;

/** iOS marks a position that means nothing with a negative accuracy. */
function toFix({coords, timestamp, mocked}: GeoPosition): Fix | undefined {
  const {latitude: lat, longitude: lng, accuracy: accuracyM} = coords;
  return accuracyM >= 0
    ? {lat, lng, accuracyM, at: toInstant(timestamp), mocked}
    : undefined;
}

function watchFixes(onFix: (fix: Fix) => void): Stop {
  let lastAt = -Infinity;
  let cancelRestart: Stop | undefined;
  let watchId = watch({showLocationDialog: true});

  function watch(options: {showLocationDialog: boolean}) {
    return Geolocation.watchPosition(onPosition, onError, {
      ...GPS_OPTIONS,
      ...options,
      interval: FIX_INTERVAL_MS,
      fastestInterval: SHORTEST_GAP_MS,
      showsBackgroundLocationIndicator: true,
    });
  }

  // iOS takes no interval, and gives a position every second.
  function onPosition(position: GeoPosition) {
    const fix = toFix(position);
    if (fix && Math.abs(position.timestamp - lastAt) >= SHORTEST_GAP_MS) {
      lastAt = position.timestamp;
      onFix(fix);
    }
  }

  // An Android watch that began with location switched off stays dead once it is
  // switched on. iOS recovers by itself, and cannot start again out of view.
  function onError() {
    if (Platform.OS === 'android') {
      cancelRestart?.();
      cancelRestart = clock.after(FIX_INTERVAL_MS, () => {
        Geolocation.clearWatch(watchId);
        watchId = watch({showLocationDialog: false});
      });
    }
  }

  return () => {
    cancelRestart?.();
    Geolocation.clearWatch(watchId);
  };
}

export function createLocation(): Location {
  const service = Platform.OS === 'android' ? createShiftService() : undefined;

  return {
    permission,

    async requestPermission() {
      const answer = await requestPermission();
      if (answer === 'granted') {
        await service?.askToShowNotice();
      }
      return answer;
    },

    async currentFix({timeoutMs, maxAgeMs}) {
      if ((await permission()) !== 'granted') {
        return undefined;
      }
      return new Promise(resolve => {
        // The library's own time-out starts only once Play services has answered.
        const cancelTimeout = clock.after(timeoutMs, () => resolve(undefined));
        const finish = (fix?: Fix) => {
          cancelTimeout();
          resolve(fix);
        };
        Geolocation.getCurrentPosition(
          position => finish(toFix(position)),
          () => finish(),
          {
            ...GPS_OPTIONS,
            timeout: timeoutMs,
            maximumAge: maxAgeMs,
            showLocationDialog: false,
          },
        );
      });
    },

    async track(notice, onFix) {
      // Android 14 ends an app that starts the service without the permission.
      if ((await permission()) !== 'granted') {
        throw new Error('Tracking needs the location permission');
      }
      const stopService = await service?.start(notice);
      const stopWatching = watchFixes(onFix);
      return () => {
        stopWatching();
        stopService?.();
      };
    },

    async batteryPercent() {
      const level = await getBatteryLevel();
      return level >= 0 ? Math.round(level * 100) : undefined;
    },
  };
}
