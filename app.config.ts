import type { ExpoConfig } from 'expo/config';
// Expo compiles this file alone, so what it imports is compiled through tsx.
import 'tsx/cjs';
import { colors } from './constants/theme';

const APP_ID = process.env.APP_ID ?? 'org.example.attendance';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Attendance',
  slug: 'attendance',
  scheme: 'attendance',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // A restored backup would bring back clock events that were sent long ago, and cached lists with them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: colors.brand,
    },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: colors.brand },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: colors.brand }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position is read when you clock in or out, and at no other time.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes pictures of your receipts and your profile photo.',
        photosPermission: 'Choose receipts and your profile photo from your library.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: { serverUrl: process.env.SERVER_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};

export default config;
