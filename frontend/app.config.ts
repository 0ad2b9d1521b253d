import type { ExpoConfig } from 'expo/config';
import { ios as permissionTexts } from './locales/en/permissions.json';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'com.crewstamp.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const BRAND_COLOR = '#0072AE';

// Expo loads this file without a bundler, so it cannot import the list in core/. A test compares them.
const LANGUAGES = ['en', 'es', 'pt-BR', 'de', 'fr', 'pl', 'ro', 'uk'];

/** Relative to the generated android/app directory. */
const NOTIFEE_MAVEN_REPOSITORY = '../../../node_modules/@notifee/react-native/android/libs';

/** The union of the reasons in the privacy manifests of the linked libraries. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherFinancialInfo',
  'OtherUserContent',
];

const ANDROID_PERMISSIONS = ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'];

/** Declared by Expo's template, expo-file-system or Notifee, and unused by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

const config: ExpoConfig = {
  name: 'Crewstamp',
  slug: 'crewstamp',
  description: 'The time clock for moving, cleaning and service crews',
  version,
  scheme: 'crewstamp',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}/permissions.json`]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionTexts, CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // A restored backup would hold a queue without the keystore entries that can deliver it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon/adaptive.png',
      monochromeImage: './assets/icon/adaptive.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
  },
  web: { output: 'single', favicon: './assets/icon/favicon.png', themeColor: BRAND_COLOR },
  plugins: [
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] } }],
    'expo-background-task',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    [
      'react-native-nfc-manager',
      // iOS detects NFC Forum Type 4 tags only when their NDEF application id is listed.
      { includeNdefEntitlement: false, selectIdentifiers: ['D2760000850101'] },
    ],
    ['./plugins/withNotificationIcon.js', { image: './assets/icon/notification.png' }],
  ],
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY) },
};

export default config;
