import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import {SECOND_MS} from '@vereda/domain/time/units';
import type {TrackingNotice} from '../sensors';
import type {Stop} from '../system';
import {clock} from './clock';

const NOTICE_ID = 'shift';

// The library reports a stop before Android acts on it, and the stop then also
// ends a service that was started in between.
const STOPPING_MS = SECOND_MS;

/**
 * Android's foreground service. Its headless task also keeps timers, and so
 * fetch, running while the app is out of view.
 */
export function createShiftService() {
  let shift = Promise.resolve();
  let stopped = Promise.resolve();
  notifee.registerForegroundService(() => shift);
  // A tap opens the app by itself, but the library wants a handler all the same.
  notifee.onBackgroundEvent(async () => {});

  return {
    /** A refusal only hides the notice. */
    askToShowNotice: () => notifee.requestPermission(),

    async start({title, body}: TrackingNotice): Promise<Stop> {
      await stopped;
      let endShift: Stop;
      shift = new Promise(resolve => {
        endShift = resolve;
      });
      const channelId = await notifee.createChannel({
        id: NOTICE_ID,
        name: title,
        importance: AndroidImportance.LOW,
        vibration: false,
        badge: false,
      });
      await notifee.displayNotification({
        id: NOTICE_ID,
        title,
        body,
        android: {
          channelId,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
          ],
          ongoing: true,
          autoCancel: false,
          smallIcon: 'ic_notification',
        },
      });
      return () => {
        void notifee.stopForegroundService().finally(endShift);
        stopped = new Promise(resolve => clock.after(STOPPING_MS, resolve));
      };
    },
  };
}
