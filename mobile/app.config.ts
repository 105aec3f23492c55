// Lets this file and the plugins import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { Widget } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES, APP_GROUP_ID, APP_ID } from './constants/appIdentity';
import { FONTS } from './constants/theme';
import { LANGUAGES } from './domain/journey';
import english from './locales/en.json';
import { parseApiBaseUrl } from './plugins/parseApiBaseUrl';

const BRAND_BACKGROUND = '#0F2A1E';
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;
const BUILD_NUMBER = Number(process.env.SENDA_BUILD_NUMBER ?? 1);
/** Xcode and Gradle bundle the app with `expo export:embed`, in production mode for a release. */
const IS_RELEASE_BUILD =
  process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';

function describeAndroidWidget(
  family: keyof typeof ANDROID_WIDGET_NAMES,
  columnCount: number,
  rowCount: number,
): Widget {
  return {
    name: ANDROID_WIDGET_NAMES[family],
    label: `@string/widget_${family}_name`,
    description: `@string/widget_${family}_summary`,
    previewImage: `./assets/widget/${family}-en.webp`,
    targetCellWidth: columnCount,
    targetCellHeight: rowCount,
    // Android 11 and earlier derive the cell count from these: 70 dp a cell, less 30.
    minWidth: `${70 * columnCount - 30}dp`,
    minHeight: `${70 * rowCount - 30}dp`,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
  };
}

const config: ExpoConfig = {
  name: 'Senda',
  slug: 'senda',
  scheme: 'senda',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  extra: { apiBaseUrl: parseApiBaseUrl(process.env.SENDA_API_BASE_URL, IS_RELEASE_BUILD) },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.SENDA_APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    permissions: [
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.POST_NOTIFICATIONS',
    ],
    // Expo's template and Notifee declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-asset',
    'expo-background-task',
    'expo-image',
    'expo-status-bar',
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 26,
          extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    ['expo-font', { fonts: Object.values(FONTS).map((name) => `./assets/fonts/${name}.ttf`) }],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_BACKGROUND,
      },
    ],
    ['@kingstinct/react-native-healthkit', english.ios],
    'react-native-health-connect',
    [
      'react-native-android-widget',
      {
        widgets: [
          describeAndroidWidget('small', 2, 2),
          describeAndroidWidget('medium', 4, 2),
          describeAndroidWidget('large', 4, 4),
        ],
      },
    ],
    '@bacons/apple-targets',
    './plugins/withBackupRules.ts',
    './plugins/withNotificationIcon.ts',
    './plugins/withWidgetPicker.ts',
  ],
};

export default config;
