import type { Coordinates, Position } from '@crewstamp/core';
import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

/** `Blocked` means that the system shows no more prompts, so only its settings can grant access. */
export type PermissionStatus = 'Granted' | 'Undetermined' | 'Denied' | 'Blocked';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

/** Only a single `setItem` is atomic. */
export interface KeyValueStorage {
  /** Resolves to null when `key` is absent. */
  getItem(key: string): Promise<string | null>;
  getEntries(keyPrefix: string): Promise<readonly (readonly [key: string, value: string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

export interface SecretStorage {
  /** Resolves to null only when `key` is absent. Rejects when the keychain cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  /** Wall-clock epoch milliseconds. The user can change this clock. */
  getTime(): number;
  /** Milliseconds since an arbitrary origin. Never decreases, and may pause during sleep. */
  getMonotonicTime(): number;
}

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe;
  /** Registers the system task that syncs every 15 minutes in the background. Idempotent. */
  scheduleBackgroundSync(): Promise<void>;
}

export type PositionFailure = 'Denied' | 'Disabled' | 'Timeout';
export type PositionResult = { position: Position } | { failure: PositionFailure };

export interface Locator {
  permission: Permission;
  /** Gets a fresh, high-accuracy position. Never prompts for permission and never rejects. */
  getPosition(timeoutMs: number): Promise<PositionResult>;
  watchPosition(listener: (result: PositionResult) => void): Unsubscribe;
}

export interface GeofenceRegion extends Coordinates {
  id: string;
  radiusM: number;
}

export interface GeofenceEvent {
  regionId: string;
  transition: 'Enter' | 'Exit';
}

export interface Geofencer {
  /** The "always" location permission. In a browser, the ordinary location permission. */
  permission: Permission;
  /** False where events arrive only while the app is open. Set the regions again at each start. */
  runsInBackground: boolean;
  maxRegionCount: number;
  /** Replaces the monitored regions. An empty list stops monitoring. May replay transitions. */
  setRegions(regions: readonly GeofenceRegion[]): Promise<void>;
}

export interface NfcReader {
  getStatus(): Promise<'Unsupported' | 'Disabled' | 'Ready'>;
  /** Resolves to the text records of one tag, or null when the user or `signal` cancels. */
  readTextRecords(prompt: string, signal: AbortSignal): Promise<string[] | null>;
}

export type NotificationTarget =
  | { screen: 'Arrival'; siteId: string }
  | { screen: 'WorkOrder'; workOrderId: string }
  | { screen: 'Today' }
  | { screen: 'SyncQueue' };

export interface Reminder {
  /** A reminder replaces any earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Epoch milliseconds. Shown at once when absent or in the past. */
  showAt?: number;
}

export interface Notifier {
  permission: Permission;
  /** Shows "Arrived at <site>. Clock in?". The notification's id is `site.id`. */
  scheduleArrival(site: { id: string; name: string }): Promise<void>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each press once, including the press that launched the app. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Opens the sign-in page. Resolves to the redirect URL, or null when the page is dismissed. */
  open(url: string): Promise<string | null>;
  /** Reports redirects that arrive as links, including the link that launched the app. */
  onRedirect(listener: (url: string) => void): Unsubscribe;
}

/** An upright JPEG without metadata, within the photo limits, at a temporary `uri`. */
export interface CompressedPhoto {
  uri: string;
  widthPx: number;
  heightPx: number;
  bytes: number;
}

export interface PhotoSource {
  /** Resolves to the URI of the chosen image, or null when the user cancels. */
  pickFromGallery(): Promise<string | null>;
  /** Returns the gallery choice that was pending when Android destroyed the activity. */
  getPendingPick(): Promise<string | null>;
  /** Rejects when `uri` does not decode as an image. */
  compress(uri: string): Promise<CompressedPhoto>;
}

/** Durable photo files. A `localPath` is relative, because iOS moves the app's container. */
export interface PhotoStorage {
  save(localPath: string, photo: CompressedPhoto): Promise<void>;
  readBytes(localPath: string): Promise<ArrayBuffer>;
  getDisplayUri(localPath: string): Promise<string>;
  remove(localPath: string): Promise<void>;
}

export interface FileSharer {
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  sharePdf(fileName: string, content: ArrayBuffer): Promise<void>;
}

export interface System {
  /** A model name such as "Pixel 8", suggested when the device asks to join a company. */
  deviceName: string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Null where the app cannot open the system settings. */
  openSettings: (() => Promise<void>) | null;
  /** Haptic confirmation of a punch. */
  signalSuccess(): void;
  /** Deletes every photo file, shared file and cached map tile. */
  deleteAllFiles(): Promise<void>;
}

/** A browser's stored copy of the app's code, fonts and translations. */
export interface OfflineCache {
  /** True when this page was loaded from the cache, which then holds all of its lazy code too. */
  hasServedPage: boolean;
  /** `isUpdateReady` is true once a newer release is stored and waits for the next start. */
  updateStore: StoreApi<{ isUpdateReady: boolean }>;
  /** Starts to store the server's release, unless it is stored. Rejects when offline. */
  download(): Promise<void>;
  /** Switches to a newer stored release, if any. Resolves to true when the page is reloading. */
  reloadIfOutdated(): Promise<boolean>;
}

/** Everything outside the app. An entry point passes the implementation to `startApp`. */
export interface Platform {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  /** An axios instance whose `baseURL` is `serverUrl`. */
  httpClient: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  secretStorage: SecretStorage;
  clock: Clock;
  network: Network;
  lifecycle: AppLifecycle;
  locator: Locator;
  geofencer: Geofencer;
  cameraPermission: Permission;
  nfcReader: NfcReader;
  notifier: Notifier;
  signInBrowser: SignInBrowser;
  photoSource: PhotoSource;
  photoStorage: PhotoStorage;
  fileSharer: FileSharer;
  system: System;
  /** Null on phones, and in browsers without service workers. */
  offlineCache: OfflineCache | null;
  /** Fetches what a browser's first QR scan needs. Rejects when offline, and can be repeated. */
  preloadScanner(): Promise<void>;
}

/** What the system's background tasks call. Each call must settle within 15 seconds. */
export interface BackgroundHandlers {
  runSync(): Promise<void>;
  handleGeofenceEvent(event: GeofenceEvent): Promise<void>;
}
