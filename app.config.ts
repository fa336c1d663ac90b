import type { ExpoConfig } from 'expo/config';
// Expo compiles this file alone, so what it imports is compiled through tsx.
import 'tsx/cjs';
import { colors } from './constants/theme';
import { SLIP_PATH } from './domain/people/slipPath';
import { withReleaseKey } from './scripts/androidSigning';

const SERVER_URL = process.env.SERVER_URL;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const APP_ID = process.env.APP_ID || 'org.example.attendance';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) throw new Error('BUILD_NUMBER must be a whole number from 1 to 999999999.');

/** A phone opens a link in an app only for a host that the build names, over HTTPS on its usual port. */
const linkHost = SERVER_URL?.toLowerCase().match(/(?<=^https:\/\/|^)[a-z\d.-]+(?=\/|$)/)?.[0];

const config: ExpoConfig = {
  name: 'Attendance',
  slug: 'attendance',
  scheme: 'attendance',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    intentFilters: (linkHost ? [linkHost] : []).map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: SLIP_PATH },
    })),
    // Without it a reminder may come an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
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
    // Built with Xcode 27, an app without scenes crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        // The library links the motion API, and the App Store refuses a build that gives no purpose for it.
        motionUsagePermission: 'Motion data comes with the location library. This app never asks for it or reads it.',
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
  extra: { serverUrl: SERVER_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};

export default withReleaseKey(config, process.env.ANDROID_KEYSTORE);
