import axios from 'axios';
import { cameraPermission, preloadScanner } from './camera';
import { fileSharer } from './fileSharer';
import { geofencer } from './geofencer';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { locator } from './locator';
import { createNetwork } from './network';
import { nfcReader } from './nfcReader';
import { notifier } from './notifier';
import { offlineCache } from './offlineCache';
import { photoSource } from './photoSource';
import { photoStorage } from './photoStorage';
import { secretStorage } from './secretStorage';
import { getServerUrl } from './serverUrl';
import { createSignInBrowser } from './signInBrowser';
import { system } from './system';
import type { Platform } from './types';

const HTTP_TIMEOUT_MS = 15_000;

/** Assembles the real device services. In browsers, Metro resolves each module's `.web.ts` variant. */
export function createPlatform(): Platform {
  const serverUrl = getServerUrl();
  return {
    serverUrl,
    httpClient: axios.create({ baseURL: serverUrl, timeout: HTTP_TIMEOUT_MS }),
    keyValueStorage,
    secretStorage,
    clock: { getTime: () => Date.now(), getMonotonicTime: () => performance.now() },
    network: createNetwork(serverUrl),
    lifecycle,
    locator,
    geofencer,
    cameraPermission,
    nfcReader,
    notifier,
    signInBrowser: createSignInBrowser(),
    photoSource,
    photoStorage,
    fileSharer,
    system,
    offlineCache,
    preloadScanner,
  };
}
