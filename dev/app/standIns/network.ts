import type { Platform } from '@crewstamp/frontend/services/platform/types';
import { AxiosError } from 'axios';
import { useSimulator } from '../simulator';

/** While the simulator is offline, reports that state and fails each of the app's requests. */
export function createSimulatedNetwork(
  platform: Platform,
): Pick<Platform, 'network' | 'httpClient'> {
  const httpClient = platform.httpClient.create();
  httpClient.interceptors.request.use((config) => {
    if (!useSimulator.getState().isOffline) return config;
    throw new AxiosError('The simulator is offline', AxiosError.ERR_NETWORK, config);
  });

  return {
    httpClient,
    network: {
      subscribe(listener) {
        let isBrowserOnline = true;
        const reportState = (): void =>
          listener(isBrowserOnline && !useSimulator.getState().isOffline);
        const subscriptions = [
          useSimulator.subscribe(reportState),
          platform.network.subscribe((isOnline) => {
            isBrowserOnline = isOnline;
            reportState();
          }),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
