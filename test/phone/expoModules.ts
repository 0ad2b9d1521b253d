import * as ExpoModulesCore from 'expo-modules-core';
import { randomUUID } from 'node:crypto';

const requireDefaultMock = ExpoModulesCore.requireNativeModule;
const nativeModules = new Map<string, object>();

jest
  .spyOn(jest.requireMock<typeof ExpoModulesCore>('expo-modules-core'), 'requireNativeModule')
  .mockImplementation((name) => nativeModules.get(name) ?? requireDefaultMock(name));

function mockNativeModule<Members extends object>(name: string, members: Members) {
  const emitter = new ExpoModulesCore.EventEmitter<Record<string, (event: object) => void>>();
  const nativeModule = Object.assign(emitter, { __expo_module_name__: name }, members);
  nativeModules.set(name, nativeModule);
  return nativeModule;
}

// jest-expo poses as Expo Go, where these packages warn that they need a development build.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// The native halves of Expo's packages. Import this file before the code under test.

mockNativeModule('ExpoCrypto', { randomUUID });

export const nativeLocation = mockNativeModule('ExpoLocation', {
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionImplAsync: jest.fn(),
  removeWatchAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
});

export const nativeTaskManager = mockNativeModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
  notifyTaskFinishedAsync: jest.fn(),
});

export const nativeBackgroundTask = mockNativeModule('ExpoBackgroundTask', {
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
});

export const nativeSecureStore = mockNativeModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
});

export const nativeImageManipulator = mockNativeModule('ExpoImageManipulator', {
  manipulate: jest.fn(),
});

export const nativeImagePicker = mockNativeModule('ExponentImagePicker', {
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
});

export const nativeSharing = mockNativeModule('ExpoSharing', { shareAsync: jest.fn() });

export const nativeWebBrowser = mockNativeModule('ExpoWebBrowser', {
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(),
});

export const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED_PERMISSION = { status: 'denied', granted: false, canAskAgain: true };
