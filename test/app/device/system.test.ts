import {addEventListener, configure} from '@react-native-community/netinfo';
import {AppState, Linking, Platform} from 'react-native';
import {createConnectivity} from '@core/device/native/connectivity';
import {lifecycle} from '@core/device/native/lifecycle';
import {links} from '@core/device/native/links';

jest.mock('react-native', () => ({
  AppState: {addEventListener: jest.fn()},
  Linking: {openURL: jest.fn()},
  Platform: {},
}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test("the connection is probed at the lender's server, not at Google", () => {
  createConnectivity('https://vereda.example.org');
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://vereda.example.org/health',
      useNativeReachability: false,
    }),
  );
});

test('a phone is online until shown otherwise, and only changes are told', () => {
  const onChange = jest.fn();
  createConnectivity('https://vereda.example.org').watch(onChange);
  const [emit] = jest.mocked(addEventListener).mock.calls[0];

  emit({isConnected: null, isInternetReachable: null});
  emit({isConnected: true, isInternetReachable: true});
  emit({isConnected: true, isInternetReachable: false});
  emit({isConnected: false, isInternetReachable: false});
  emit({isConnected: true, isInternetReachable: null});
  expect(onChange.mock.calls.flat()).toEqual([true, false, true]);
});

test('the app switcher already counts as leaving the app', () => {
  const onChange = jest.fn();
  lifecycle.watch(onChange);
  const [, emit] = jest.mocked(AppState.addEventListener).mock.calls[0];
  emit('inactive');
  emit('active');
  expect(onChange.mock.calls.flat()).toEqual([false, true]);
});

test.each([
  ['android', 'geo:0.000000,-75.627800?q=0.000000,-75.627800'],
  ['ios', 'maps://?daddr=0.000000,-75.627800'],
])('the maps app on %s gets plain coordinates and no name', async (os, url) => {
  Platform.OS = os;
  await links.navigateTo({lat: 1e-7, lng: -75.6278, name: 'Rosa'});
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});
