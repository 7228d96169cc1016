import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

declare const process: { env: Record<string, string | undefined> };

const APPLICATION_ID = 'app.ekraah.mobile';

// Expo evaluates this file without a bundler, so it cannot import the TypeScript tokens.
const PAGE_COLOR = '#000000';
const BRAND_COLOR = '#2F6BDD';

const config: ExpoConfig = {
  name: 'Ekraah',
  slug: 'ekraah',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  // Google's sign-in redirects to the second scheme.
  scheme: ['ekraah', APPLICATION_ID],
  locales: { hi: './assets/permissions.hi.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // The offline cache holds boarding codes and the emergency contact.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ekraah uses your location to find rides near you, show your car to your riders, and say where you are in an SOS.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Ekraah uses the camera for your profile photo, selfie and documents.',
        photosPermission: 'Ekraah uses the photos you choose for your profile and documents.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
};

export default config;
