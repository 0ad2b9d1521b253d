import { AxiosError, type AxiosInstance } from 'axios';
import type { Network } from '../../../frontend/services/platform/types';
import { createNodeAxios } from '../httpClient';
import { createEmitter } from './emitter';

const HTTP_TIMEOUT_MS = 15_000;

export interface MemoryNetwork extends Network {
  /** Notifies subscribers, and makes every request fail without reaching the server. */
  goOffline(): void;
  goOnline(): void;
}

export function createNetworkServices(serverUrl: string): {
  network: MemoryNetwork;
  httpClient: AxiosInstance;
} {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  function setOnline(value: boolean): void {
    isOnline = value;
    changes.emit(isOnline);
  }

  const httpClient = createNodeAxios({ baseURL: serverUrl, timeout: HTTP_TIMEOUT_MS });
  httpClient.interceptors.request.use((config) => {
    if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });

  return {
    httpClient,
    network: {
      subscribe(listener) {
        listener(isOnline);
        return changes.subscribe(listener);
      },
      goOffline: () => setOnline(false),
      goOnline: () => setOnline(true),
    },
  };
}
