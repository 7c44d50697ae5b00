import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { APP_DEPENDENCY_NAMES, createNativeProject, listMergedPermissions } from './support/native-project.ts';

const PRODUCTION_VARIABLES = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL_IN: 'https://in.example.test',
  EXPO_PUBLIC_API_URL_EU: 'https://eu.example.test',
  EXPO_PUBLIC_API_URL_US: 'https://us.example.test',
};
const API_HOSTS = ['in.example.test', 'eu.example.test', 'us.example.test'];
const PERMISSION_TEXT_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const project = createNativeProject();
beforeAll(() => project.runPrebuild(PRODUCTION_VARIABLES));
afterAll(project.deleteFiles);

describe('the Android project', () => {
  const readApplication = async () => (await project.readAndroidManifest()).manifest.application[0];

  it('requests only the reviewed permissions', async () => {
    expect(await listMergedPermissions(await project.readAndroidManifest())).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      // expo-image-picker needs it for the camera on Android 9 and earlier.
      'WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
      'health.READ_HEART_RATE',
      'health.READ_MINDFULNESS',
      'health.READ_SLEEP',
      'health.READ_STEPS',
      'health.WRITE_MINDFULNESS',
    ]);
  });

  it('disables backups', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  it("limits a transfer to a new phone by the secure store's rules, which include no file", async () => {
    expect((await readApplication()).$['android:dataExtractionRules']).toBe('@xml/secure_store_data_extraction_rules');
  });

  it('refuses cleartext traffic', async () => {
    expect((await readApplication()).$['android:usesCleartextTraffic']).toBe('false');
  });

  it('disables over-the-air updates', async () => {
    expect((await readApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('has no Firebase configuration, so the messaging library of expo-notifications never starts', () => {
    expect(project.readText('android/app/build.gradle')).not.toContain('google-services');
  });

  it('opens links to the API hosts only', async () => {
    const [activity] = (await readApplication()).activity;
    const hosts = activity['intent-filter'].flatMap(({ data = [] }) =>
      data.flatMap(({ $ }) => $['android:host'] ?? []),
    );
    expect([...new Set(hosts)]).toEqual(API_HOSTS);
  });

  it("opens the privacy notice from Health Connect's link", () => {
    const activitySource = project.readText('android/app/src/main/java/app/teenmentalwellness/mobile/MainActivity.kt');
    expect(activitySource).toContain('wellness://legal/privacy');
  });
});

describe('the iOS project', () => {
  const readInfo = () => project.readPlist('ios/Wellness/Info.plist');

  it('has the HealthKit and associated-domain entitlements only', () => {
    expect(project.readPlist('ios/Wellness/Wellness.entitlements')).toEqual({
      'com.apple.developer.associated-domains': API_HOSTS.map((host) => `applinks:${host}`),
      'com.apple.developer.healthkit': true,
    });
  });

  it('requests only the reviewed permissions', () => {
    // A build phase of expo-dev-client removes its local-network text from a release build.
    const keys = Object.keys(readInfo()).filter((key) => /^(?!NSLocalNetwork).*UsageDescription$/.test(key));
    expect(keys).toEqual(PERMISSION_TEXT_KEYS);
  });

  it.each(PERMISSION_TEXT_KEYS)("replaces the library's default %s", (key) => {
    expect(readInfo()[key]).toMatch(/^Wellness (uses|shows|can save|adds|turns) /);
  });

  it.each(['hi', 'ta', 'te', 'kn', 'bn', 'mr'])('translates every permission text into %s', (language) => {
    const strings = project.readText(`ios/Wellness/Supporting/${language}.lproj/InfoPlist.strings`);
    const translatedKeys = [...strings.matchAll(/^"(\w+)" = ".*\P{ASCII}/gmu)].map(([, key]) => key);
    expect(translatedKeys).toEqual(PERMISSION_TEXT_KEYS);
  });

  it('runs in the background for audio only', () => {
    expect(readInfo().UIBackgroundModes).toEqual(['audio']);
  });

  it('excludes the Documents directory from backups', () => {
    expect(project.readText('ios/Wellness/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true\s+var documentsUrl = URL.documentsDirectory\s+try\? documentsUrl.setResourceValues/,
    );
  });

  it.each(['AppGroupIdentifier', 'UIFileSharingEnabled'])('does not move or expose the stored files with %s', (key) => {
    expect(readInfo()[key]).toBeUndefined();
  });

  it('refuses cleartext traffic', () => {
    expect(readInfo().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('disables over-the-air updates', () => {
    expect(project.readPlist('ios/Wellness/Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });
});

it('links no update, analytics, advertising or crash-reporting library', () => {
  const pattern = /expo-(updates|insights|observe)|firebase|sentry|bugsnag|analytics|amplitude|mixpanel|posthog|-ads\b/;
  expect(APP_DEPENDENCY_NAMES.filter((name) => pattern.test(name))).toEqual([]);
});

it('refuses a production build with an HTTP API address', async () => {
  const httpProject = createNativeProject();
  onTestFinished(httpProject.deleteFiles);
  const variables = { ...PRODUCTION_VARIABLES, EXPO_PUBLIC_API_URL_EU: 'http://eu.example.test' };
  await expect(httpProject.runPrebuild(variables)).rejects.toThrow('as HTTPS URLs');
});
