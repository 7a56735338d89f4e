import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

/**
 * Online means that the API answers. NetInfo's default probe and Android's own are Google's, which
 * the mainland blocks.
 */
export function createConnectivity(apiBaseUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    // Both values are null until they are known, and requests are worth trying meanwhile.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
