import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { SHARED_FILES_CACHE_NAME } from './fileSharer';
import { getPhotoDirectory } from '../photos/photoStorage';
import { TILE_CACHE_NAME } from '../storage/tileCacheName';
import type { System } from '../types';

// The last three hold the temporary copies of photos that Expo's modules make.
const CACHE_DIRECTORY_NAMES = [
  TILE_CACHE_NAME,
  SHARED_FILES_CACHE_NAME,
  'Camera',
  'ImagePicker',
  'ImageManipulator',
];

export const system: System = {
  deviceName: Constants.deviceName ?? '',
  // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  openSettings,
  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
  },
  async deleteAllFiles() {
    const cacheDirectories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    for (const directory of [getPhotoDirectory(), ...cacheDirectories]) {
      if (directory.exists) directory.delete();
    }
  },
};
