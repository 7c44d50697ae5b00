import type { ExpoConfig } from 'expo/config';
import englishPermissionTexts from './permission-texts/en.json';

const APPLICATION_ID = 'app.teenmentalwellness.mobile';
const LIGHT_BACKGROUND = '#FBF3E4';
const DARK_BACKGROUND = '#0F1D26';
const PRIMARY_COLOR = '#14474A';
const LINK_PATH_PREFIXES = ['/consent/', '/invite/', '/join/'];
const LANGUAGES = ['en', 'hi', 'ta', 'te', 'kn', 'bn', 'mr'];
const RELEASE_PROFILES = ['preview', 'production'];

const apiUrls = [
  process.env.EXPO_PUBLIC_API_URL_IN,
  process.env.EXPO_PUBLIC_API_URL_EU,
  process.env.EXPO_PUBLIC_API_URL_US,
];
// Universal links and Android App Links require HTTPS, which excludes a development server.
const linkHosts = [...new Set(apiUrls.flatMap((url) => (url?.startsWith('https://') ? [new URL(url).hostname] : [])))];
const hasOnlyHttpsUrls = apiUrls.every((url) => url?.startsWith('https://'));

// Without this check the build would succeed, and the app would stop at launch or fail every request.
if (RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '') && !hasOnlyHttpsUrls) {
  throw new Error(
    `Profile ${process.env.EAS_BUILD_PROFILE} requires EXPO_PUBLIC_API_URL_IN, _EU and _US as HTTPS URLs`,
  );
}

const config: ExpoConfig = {
  name: 'Wellness',
  slug: 'wellness',
  scheme: 'wellness',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: LIGHT_BACKGROUND,
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icons/app-icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./permission-texts/${language}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      ...englishPermissionTexts.ios,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !hasOnlyHttpsUrls },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    permissions: [
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_MINDFULNESS',
      'android.permission.health.WRITE_MINDFULNESS',
    ],
    // Libraries declare these, but the app draws no overlay and reads photos only through the system picker.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.READ_MEDIA_IMAGES'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-image-picker',
    'expo-local-authentication',
    'expo-secure-store',
    'expo-speech-recognition',
    'expo-status-bar',
    'expo-iap',
    'react-native-health-connect',
    ['./plugins/with-health-privacy-link.ts', { url: 'wellness://legal/privacy' }],
    './plugins/with-backup-exclusion.ts',
    ['expo-dev-client', { addGeneratedScheme: false }],
    // API level 27 guarantees the FLAC decoder that the ambient sounds need.
    // The debug manifest overrides usesCleartextTraffic, so a development build reaches the development server.
    ['expo-build-properties', { android: { minSdkVersion: 27, usesCleartextTraffic: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 136,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/icons/splash.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: PRIMARY_COLOR, enableRemoteNotifications: false },
    ],
    ['expo-audio', { enableBackgroundPlayback: true, enableBackgroundRecording: false }],
    ['@kingstinct/react-native-healthkit', { background: false }],
  ],
};

export default config;
