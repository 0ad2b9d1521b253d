import { LANGUAGES, NATIVE_REDIRECT_URI } from '@crewstamp/core';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { expect, test } from 'vitest';

const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '../../frontend');
const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

interface XmlElement {
  $: Record<string, string>;
}

function introspectConfig(googleMapsKey: string) {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    {
      cwd: FRONTEND_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_MAPS_ANDROID_API_KEY: googleMapsKey,
      },
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ios, android, manifest, application: manifest.application[0] };
}

const { config, ios, android, manifest, application } = introspectConfig('');

// expo-dev-client adds the local network text, and removes it from release builds.
const usageKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
  .sort();

test('the Android manifest requests only the permissions that the app uses', () => {
  const permissions = (manifest['uses-permission'] as XmlElement[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'NFC',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('iOS describes only the permissions that the app uses', () => {
  expect(usageKeys).toEqual([
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(LANGUAGES)('every iOS permission text exists in %s', (language) => {
  const texts = JSON.parse(
    readFileSync(path.join(FRONTEND_DIRECTORY, config.locales[language]), 'utf8'),
  );
  expect(Object.keys(texts.ios).sort()).toEqual(usageKeys);
});

test('iOS may run geofences and the sync task in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(
    expect.arrayContaining(['location', 'processing']),
  );
});

test('the NFC entitlement omits the NDEF format, which the App Store refuses', () => {
  expect(ios.entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(['TAG']);
});

test('the privacy manifest declares location and no tracking', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
      }),
    ]),
  });
});

test('the app registers the scheme of the sign-in redirect', () => {
  expect(`${config.scheme}:`).toBe(new URL(NATIVE_REDIRECT_URI).protocol);
});

test('Android backups are off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test("Gradle's extra repository holds Notifee's core library", () => {
  const { value } = android.gradleProperties.find(
    ({ key }: { key?: string }) => key === 'android.extraMavenRepos',
  );
  const [{ url }] = JSON.parse(value);
  expect(existsSync(path.resolve(FRONTEND_DIRECTORY, 'android/app', url, 'app/notifee/core'))).toBe(
    true,
  );
});

test('a build without a Google Maps key tells the app so', () => {
  expect(config.extra.hasGoogleMapsKey).toBe(false);
});

test('a Google Maps key reaches the Android manifest and the app', () => {
  const withKey = introspectConfig('maps-key');
  expect(withKey.config.extra.hasGoogleMapsKey).toBe(true);
  expect(withKey.application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});
