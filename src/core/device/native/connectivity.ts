import {addEventListener, configure} from '@react-native-community/netinfo';
import {MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import type {Connectivity} from '../system';

export function createConnectivity(serverUrl: string): Connectivity {
  // Left alone, the library would probe Google.
  configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'HEAD',
    // Over TLS, any reply at all shows that the way to our server is open.
    reachabilityTest: async () => true,
    reachabilityShortTimeout: 10 * SECOND_MS,
    reachabilityLongTimeout: 2 * MINUTE_MS,
    reachabilityRequestTimeout: 20 * SECOND_MS,
  });

  return {
    watch(onChange) {
      let wasOnline: boolean | undefined;
      return addEventListener(({isConnected, isInternetReachable}) => {
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          onChange(isOnline);
        }
      });
    },
  };
}
