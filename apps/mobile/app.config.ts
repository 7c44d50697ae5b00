import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.teenmentalwellness.mobile';
const LIGHT_BACKGROUND = '#FBF3E4';
const DARK_BACKGROUND = '#0F1D26';
const PRIMARY_COLOR = '#14474A';
const LINK_PATH_PREFIXES = ['/consent/', '/invite/', '/join/'];

const microphonePermission = 'Wellness uses the microphone only while you record a voice clip or dictate.';
const faceIDPermission = 'Wellness uses Face ID to unlock the app, if you turn on the app lock.';

const apiUrls = [
  process.env.EXPO_PUBLIC_API_URL_IN,
  process.env.EXPO_PUBLIC_API_URL_EU,
  process.env.EXPO_PUBLIC_API_URL_US,
];
// Universal links and Android App Links require HTTPS, which excludes a development server.
const linkHosts = [...new Set(apiUrls.flatMap((url) => (url?.startsWith('https://') ? [new URL(url).hostname] : [])))];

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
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
    'expo-status-bar',
    'expo-iap',
    'react-native-health-connect',
    ['./plugins/with-health-privacy-link.ts', { url: 'wellness://legal/privacy' }],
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
    ['expo-localization', { supportedLocales: ['en', 'hi', 'ta', 'te', 'kn', 'bn', 'mr'] }],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: PRIMARY_COLOR, enableRemoteNotifications: false },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: true, enableBackgroundRecording: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Wellness adds only the photos you choose to your journal.',
        cameraPermission: 'Wellness uses the camera only when you take a photo for your journal.',
        microphonePermission,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission: 'Wellness turns your voice into text on this phone when you dictate.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Wellness shows your sleep, steps, heart rate and mindful minutes. They stay on this phone.',
        NSHealthUpdateUsageDescription:
          'Wellness can save the breathing and relaxation exercises you finish as mindful minutes.',
      },
    ],
  ],
};

export default config;
