import axios from 'axios';
import { cameraPermission, preloadScanner } from './camera/camera';
import { fileSharer } from './system/fileSharer';
import { geofencer } from './location/geofencer';
import { keyValueStorage } from './storage/keyValueStorage';
import { lifecycle } from './system/lifecycle';
import { locator } from './location/locator';
import { createNetwork } from './network/network';
import { nfcReader } from './nfc/nfcReader';
import { notifier } from './notifications/notifier';
import { offlineCache } from './network/offlineCache';
import { photoSource } from './photos/photoSource';
import { photoStorage } from './photos/photoStorage';
import { secretStorage } from './storage/secretStorage';
import { getServerUrl } from './network/serverUrl';
import { createSignInBrowser } from './system/signInBrowser';
import { system } from './system/system';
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
