import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../shared/device/device';

export function createNetworkStatus(apiBaseUrl: string): NetworkStatus {
  // `configure` drops existing listeners, and the default probe goes to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    subscribe: listener =>
      // Both values are null until they are known.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
