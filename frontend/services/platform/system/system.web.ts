import { deleteAllPhotos } from '../photos/photoStorage.web';
import { TILE_CACHE_NAME } from '../storage/tileCacheName';
import type { System } from '../types';

const VIBRATION_MS = 80;

// Browsers do not reveal the model. Android precedes Linux, because its user agent names both.
const DEVICE_NAMES = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];

export const system: System = {
  deviceName: DEVICE_NAMES.find((name) => navigator.userAgent.includes(name)) ?? '',
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  openSettings: null,
  signalSuccess() {
    if ('vibrate' in navigator) navigator.vibrate(VIBRATION_MS);
  },
  async deleteAllFiles() {
    await deleteAllPhotos();
    if ('caches' in window) await caches.delete(TILE_CACHE_NAME);
  },
};
