import type { ExpoConfig } from 'expo/config';
import capture from './config/capture.json';
import health from './config/health.json';
import recipeImport from './config/recipeImport.json';
import widgets from './config/widgets.json';

const APPLICATION_ID = 'app.tarelka';
const DARK_PAGE_COLOR = '#0D1117';

/** Paths start above the project so that they also resolve from the development project. */
const ASSET_DIRECTORY = '../../apps/mobile/assets';

const config: ExpoConfig = {
  name: 'Tarelka',
  slug: 'tarelka',
  scheme: 'tarelka',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  locales: { ru: { ...capture.locales.ru, ...widgets.locales.ru } },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/mark.png`,
      backgroundColor: DARK_PAGE_COLOR,
    },
    // Without exact alarms, Android can deliver a reminder or a cooking timer late.
    permissions: [...health.androidPermissions, 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: `${ASSET_DIRECTORY}/icon.png` },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-iap',
    'expo-sqlite',
    'expo-video',
    // Android draws only the alpha channel, so the opaque app icon would be a blank square.
    ['expo-notifications', { icon: `${ASSET_DIRECTORY}/mark.png` }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: `${ASSET_DIRECTORY}/mark.png`, imageWidth: 220, backgroundColor: DARK_PAGE_COLOR },
    ],
    '@react-native-community/datetimepicker',
    ...[capture, health, recipeImport, widgets].flatMap(
      ({ plugins }) => plugins as NonNullable<ExpoConfig['plugins']>,
    ),
  ],
};

export default config;
