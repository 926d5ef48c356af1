import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../platform/Device';

export function createConnectivity(): Connectivity {
  // NetInfo would otherwise poll a Google server to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not show the offline banner.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
