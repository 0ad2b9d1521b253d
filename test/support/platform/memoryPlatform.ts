import { randomBytes } from 'node:crypto';
import type {
  AppLifecycle,
  Clock,
  FileSharer,
  Platform,
  System,
} from '../../../frontend/services/platform/types';
import { createTestClock, type TestClock } from '../clock';
import { createEmitter } from './emitter';
import {
  createMemoryGeofencer,
  createMemoryLocator,
  type MemoryGeofencer,
  type MemoryLocator,
} from './location';
import { createNetworkServices, type MemoryNetwork } from './network';
import { createMemoryNfcReader, type MemoryNfcReader } from './nfcReader';
import { createMemoryPermission, type MemoryPermission } from './permission';
import { createMemoryPhotoSource, type MemoryPhotoSource } from './photoSource';
import { createMemorySignInBrowser, type MemorySignInBrowser } from './signInBrowser';
import { createDeviceStorage, createStorageServices, type DeviceStorage } from './storage';
import { createRecordingNotifier, type RecordingNotifier } from './recordingNotifier';

/** Starts online, with every permission granted and without a position. */
export interface MemoryPlatform extends Platform {
  storage: DeviceStorage;
  /** Follows the server's clock. Moving it makes the phone's clock differ from the server's. */
  clock: TestClock;
  network: MemoryNetwork;
  lifecycle: AppLifecycle & { isBackgroundSyncScheduled: boolean; emitForeground(): void };
  locator: MemoryLocator;
  geofencer: MemoryGeofencer;
  cameraPermission: MemoryPermission;
  nfcReader: MemoryNfcReader;
  notifier: RecordingNotifier;
  signInBrowser: MemorySignInBrowser;
  photoSource: MemoryPhotoSource;
  fileSharer: FileSharer & { sharedFiles: Map<string, Uint8Array> };
  system: System & { openSettingsCount: number; successSignalCount: number };
}

/** To model a restart of the app, pass the `storage` of the previous platform. */
export function createMemoryPlatform(
  server: { url: string; clock: Clock },
  storage: DeviceStorage = createDeviceStorage(),
): MemoryPlatform {
  const foregroundEvents = createEmitter();
  const platform: MemoryPlatform = {
    serverUrl: server.url,
    storage,
    ...createStorageServices(storage),
    ...createNetworkServices(server.url),
    clock: createTestClock(server.clock),
    lifecycle: {
      isBackgroundSyncScheduled: false,
      onForeground: foregroundEvents.subscribe,
      emitForeground: foregroundEvents.emit,
      async scheduleBackgroundSync() {
        platform.lifecycle.isBackgroundSyncScheduled = true;
      },
    },
    locator: createMemoryLocator(),
    geofencer: createMemoryGeofencer(),
    cameraPermission: createMemoryPermission(),
    nfcReader: createMemoryNfcReader(),
    notifier: createRecordingNotifier(),
    signInBrowser: createMemorySignInBrowser(server.url),
    photoSource: createMemoryPhotoSource(),
    fileSharer: {
      sharedFiles: new Map(),
      async sharePdf(fileName, content) {
        platform.fileSharer.sharedFiles.set(fileName, new Uint8Array(content));
      },
    },
    system: {
      deviceName: 'Pixel 8',
      openSettingsCount: 0,
      successSignalCount: 0,
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      async openSettings() {
        platform.system.openSettingsCount += 1;
      },
      signalSuccess() {
        platform.system.successSignalCount += 1;
      },
      async deleteAllFiles() {
        for (const localPath of storage.photos.keys())
          await platform.photoStorage.remove(localPath);
      },
    },
    offlineCache: null,
    preloadScanner: () => Promise.resolve(),
  };
  return platform;
}
