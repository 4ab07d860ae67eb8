import type { ExpoConfig } from 'expo/config';
import capture from './config/capture.json';
import health from './config/health.json';
import quickActions from './config/quickActions.json';
import recipeImport from './config/recipeImport.json';
import widgets from './config/widgets.json';

/** The defaults serve the web build; `withReleaseSettings` refuses a native project with them. */
const APPLICATION_ID = process.env.APPLICATION_ID || 'app.tarelka';
const LINK_HOST = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '')?.hostname ?? 'localhost';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const DARK_PAGE_COLOR = '#0D1117';

/** Paths start above the project so that they also resolve from the development project. */
const ASSET_DIRECTORY = '../../apps/mobile/assets';
const CONFIG_DIRECTORY = '../../apps/mobile/config';

function getQuickActionTitles(language: 'en' | 'ru'): Record<string, string> {
  return Object.fromEntries(quickActions.map(({ name, titles }) => [name, titles[language]]));
}

const config: ExpoConfig = {
  name: 'Tarelka',
  slug: 'tarelka',
  scheme: 'tarelka',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  locales: {
    en: { ios: getQuickActionTitles('en') },
    ru: {
      android: { ...widgets.locales.ru.android, ...getQuickActionTitles('ru') },
      ios: { ...capture.locales.ru.ios, ...health.locales.ru.ios, ...getQuickActionTitles('ru') },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    associatedDomains: [`applinks:${LINK_HOST}`],
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of the app group that it shares with its extensions.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: LINK_HOST, pathPrefix: '/link/' }],
      },
    ],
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
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-splash-screen',
      { image: `${ASSET_DIRECTORY}/mark.png`, imageWidth: 220, backgroundColor: DARK_PAGE_COLOR },
    ],
    '@react-native-community/datetimepicker',
    `${CONFIG_DIRECTORY}/withBackupExclusion.js`,
    `${CONFIG_DIRECTORY}/withExtensionPrivacyManifests.js`,
    `${CONFIG_DIRECTORY}/withLaunchIntents.js`,
    `${CONFIG_DIRECTORY}/withQuickActions.js`,
    `${CONFIG_DIRECTORY}/withReleaseSettings.js`,
    ...[capture, health, recipeImport, widgets].flatMap(
      ({ plugins }) => plugins as NonNullable<ExpoConfig['plugins']>,
    ),
  ],
};

export default config;
