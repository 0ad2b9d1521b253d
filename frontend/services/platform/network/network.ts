import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

export function createNetwork(serverUrl: string): Network {
  // The default probe contacts Google. The app only needs to know if it can reach its own server.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means not known yet, which must not delay a sync.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
