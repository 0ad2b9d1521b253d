import { NativeModules } from 'react-native';

// The native halves of libraries that throw on import without them. Import this file first.

const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

export const nativeNotifee = {
  ...emitterMethods,
  ANDROID_API_LEVEL: 35,
  createChannel: jest.fn().mockResolvedValue(undefined),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  cancelNotification: jest.fn().mockResolvedValue(undefined),
  cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(undefined),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  getNotificationSettings: jest.fn(),
};

/** Each method takes a Node-style callback as its last argument. */
export const nativeNfcManager = {
  ...emitterMethods,
  isSupported: jest.fn(),
  isEnabled: jest.fn(),
  start: jest.fn(),
  hasTagEventRegistration: jest.fn(),
  registerTagEvent: jest.fn(),
  unregisterTagEvent: jest.fn(),
  requestTechnology: jest.fn(),
  cancelTechnologyRequest: jest.fn(),
  getTag: jest.fn(),
};

export const nativeNetInfo = Object.assign(NativeModules.RNCNetInfo as object, {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
});

NativeModules.NotifeeApiModule = nativeNotifee;
NativeModules.NfcManager = nativeNfcManager;
