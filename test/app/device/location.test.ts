import {Platform} from 'react-native';
import {getBatteryLevel} from 'react-native-device-info';
import Geolocation from 'react-native-geolocation-service';
import notifee from 'react-native-notify-kit';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {createLocation} from '@core/device/native/location';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-device-info', () => ({getBatteryLevel: jest.fn()}));
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => ({
  AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_LOCATION: 8},
  AndroidImportance: {LOW: 2},
  createChannel: async ({id}) => id,
  displayNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
  requestPermission: jest.fn(),
  stopForegroundService: jest.fn(async () => {}),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: {ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse'},
    IOS: {LOCATION_WHEN_IN_USE: 'whenInUse'},
  },
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

const gps = jest.mocked(Geolocation);
const NOTICE = {title: 'On route', body: 'Sharing your position'};
const LIMITS = {timeoutMs: 2000, maxAgeMs: 60_000};

const position = (second: number, accuracy = 8) => ({
  coords: {latitude: 2.19, longitude: -75.62, accuracy},
  timestamp: second * 1000,
});

function locationOn(os: string) {
  Platform.OS = os;
  return createLocation();
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  jest.mocked(checkMultiple).mockResolvedValue({fine: 'granted'});
});

describe('permission', () => {
  test.each([
    [{fine: 'blocked', coarse: 'granted'}, 'granted', 1],
    [{fine: 'denied', coarse: 'denied'}, 'denied', 0],
    [{fine: 'blocked', coarse: 'blocked'}, 'blocked', 0],
  ])('on Android, %j is %s', async (answers, expected, noticePrompts) => {
    jest.mocked(requestMultiple).mockResolvedValue(answers);
    expect(await locationOn('android').requestPermission()).toBe(expected);
    expect(requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(noticePrompts);
  });

  test('an iPhone with location switched off points to its settings', async () => {
    jest.mocked(checkMultiple).mockResolvedValue({whenInUse: 'unavailable'});
    expect(await locationOn('ios').permission()).toBe('blocked');
  });

  test('without it, nothing is asked, located or started', async () => {
    jest.mocked(checkMultiple).mockResolvedValue({fine: 'denied'});
    const location = locationOn('android');
    expect(await location.currentFix(LIMITS)).toBeUndefined();
    await expect(location.track(NOTICE, jest.fn())).rejects.toThrow(
      'permission',
    );
    expect(requestMultiple).not.toHaveBeenCalled();
    expect(gps.getCurrentPosition).not.toHaveBeenCalled();
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('a single fix', () => {
  test('carries its time, accuracy and mocked mark', async () => {
    gps.getCurrentPosition.mockImplementationOnce(give =>
      give({...position(60), mocked: true}),
    );
    expect(await locationOn('android').currentFix(LIMITS)).toEqual({
      lat: 2.19,
      lng: -75.62,
      accuracyM: 8,
      at: '1970-01-01T00:01:00.000Z',
      mocked: true,
    });
    expect(gps.getCurrentPosition.mock.calls[0][2]).toMatchObject({
      timeout: 2000,
      maximumAge: 60_000,
      showLocationDialog: false,
    });
  });

  test.each([
    ['fails', (_give, fail) => fail({code: 2})],
    ['gives an invalid position', give => give(position(0, -1))],
    ['never answers', () => {}],
  ])('is absent, in time, when the library %s', async (_case, behave) => {
    gps.getCurrentPosition.mockImplementationOnce(behave);
    const fix = locationOn('ios').currentFix(LIMITS);
    await jest.advanceTimersByTimeAsync(LIMITS.timeoutMs);
    expect(await fix).toBeUndefined();
  });
});

describe('tracking', () => {
  test("Android's service and its task last exactly as long as the shift", async () => {
    const stop = await locationOn('android').track(NOTICE, jest.fn());
    expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
      [
        {
          ...NOTICE,
          android: {asForegroundService: true, foregroundServiceTypes: [8]},
        },
      ],
    ]);
    const [task] = jest.mocked(notifee.registerForegroundService).mock.calls[0];
    const onTaskEnd = jest.fn();
    void task({}).then(onTaskEnd);
    await jest.runAllTimersAsync();
    expect(onTaskEnd).not.toHaveBeenCalled();

    stop();
    await jest.runAllTimersAsync();
    expect(gps.clearWatch).toHaveBeenCalledTimes(1);
    expect(notifee.stopForegroundService).toHaveBeenCalled();
    expect(onTaskEnd).toHaveBeenCalled();
  });

  test("Android's service is given time to stop before it starts again", async () => {
    const location = locationOn('android');
    (await location.track(NOTICE, jest.fn()))();
    void location.track(NOTICE, jest.fn());
    await jest.advanceTimersByTimeAsync(500);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(500);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('iOS shows its indicator, and never calls the unlinked library', async () => {
    (await locationOn('ios').track(NOTICE, jest.fn()))();
    expect(gps.watchPosition.mock.calls[0][2]).toMatchObject({
      distanceFilter: 0,
      showsBackgroundLocationIndicator: true,
    });
    expect(notifee.registerForegroundService).not.toHaveBeenCalled();
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('a position a second is thinned, also after the clock is set back', async () => {
    const seconds: number[] = [];
    await locationOn('ios').track(NOTICE, fix =>
      seconds.push(Date.parse(fix.at) / 1000),
    );
    const [give] = gps.watchPosition.mock.calls[0];
    [100, 101, 111, 112, 113, 10, 11].forEach(second => give(position(second)));
    expect(seconds).toEqual([100, 112, 10]);
  });

  test('a failed Android watch starts again quietly, but not after the shift', async () => {
    const stop = await locationOn('android').track(NOTICE, jest.fn());
    const [, fail] = gps.watchPosition.mock.calls[0];
    fail({code: 2});
    fail({code: 2});
    jest.runAllTimers();
    fail({code: 2});
    stop();
    jest.runAllTimers();

    const watches = gps.watchPosition.mock.calls.map(call => call[2]);
    expect(watches.map(watch => watch.showLocationDialog)).toEqual([
      true,
      false,
    ]);
    expect(gps.clearWatch).toHaveBeenCalledTimes(2);
  });
});

test.each([
  [0.574, 57],
  [0, 0],
  [-1, undefined],
])('a battery level of %d reads as %s', async (level, percent) => {
  jest.mocked(getBatteryLevel).mockResolvedValue(level);
  expect(await locationOn('ios').batteryPercent()).toBe(percent);
});
