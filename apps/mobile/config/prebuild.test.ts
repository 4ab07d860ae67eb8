import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { HEALTH_DATA_TYPES } from '@tarelka/core/health/metrics/samples';
import { LINK_PATH_PREFIX } from '@tarelka/core/platform/api/links';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WIDGET_NAMES } from '../src/widgets/widgetNames';
import quickActions from './quickActions.json';
import { assertReleaseSettings } from './releaseSettings';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
const RELEASE_PROJECT = 'apps/mobile';
const DEVELOPMENT_PROJECT = 'dev/mobile';
const RELEASE_SETTINGS = {
  APPLICATION_ID: 'com.example.food',
  EXPO_PUBLIC_API_URL: 'https://food.example.com',
  APPLE_TEAM_ID: 'ABCDE12345',
  BUILD_NUMBER: '7',
};

const PERMISSION_BY_TYPE = {
  sleep: 'SLEEP',
  steps: 'STEPS',
  restingHr: 'RESTING_HEART_RATE',
  hrv: 'HEART_RATE_VARIABILITY',
  activeKcal: 'ACTIVE_CALORIES_BURNED',
  respRate: 'RESPIRATORY_RATE',
  spo2: 'OXYGEN_SATURATION',
  temp: 'BODY_TEMPERATURE',
  skinTemp: 'SKIN_TEMPERATURE',
  weight: 'WEIGHT',
  bodyFat: 'BODY_FAT',
  leanMass: 'LEAN_BODY_MASS',
  vo2max: 'VO2_MAX',
  exercise: 'EXERCISE',
};

let rootDirectory;

function runScript(scriptPath, parameters, directory, settings = {}) {
  return promisify(execFile)(
    process.execPath,
    [path.join(MODULES_DIRECTORY, scriptPath), ...parameters],
    {
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'development',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
    },
  );
}

function runPrebuild(project, settings) {
  return runScript(
    'expo/bin/cli',
    ['prebuild', '--no-install'],
    path.join(rootDirectory, project),
    settings,
  );
}

function readGeneratedFile(project, relativePath) {
  return readFile(path.join(rootDirectory, project, relativePath), 'utf8');
}

async function listLinkedPackages(project, platform) {
  const [{ modules }, { dependencies }] = await Promise.all(
    ['resolve', 'react-native-config'].map(async (command) => {
      const { stdout } = await runScript(
        'expo/bin/autolinking',
        [
          command,
          '--platform',
          platform === 'ios' && command === 'resolve' ? 'apple' : platform,
          '--json',
        ],
        path.join(REPOSITORY_DIRECTORY, project),
      );
      return JSON.parse(stdout);
    }),
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

beforeAll(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'tarelka-prebuild-'));
  await symlink(MODULES_DIRECTORY, path.join(rootDirectory, 'node_modules'), 'junction');
  const projectFiles = ['package.json', 'app.config.ts', 'index.tsx'];
  for (const name of [
    ...[...projectFiles, 'assets/icon.png', 'assets/mark.png', 'config'].map(
      (name) => `${RELEASE_PROJECT}/${name}`,
    ),
    ...projectFiles.map((name) => `${DEVELOPMENT_PROJECT}/${name}`),
  ])
    await cp(path.join(REPOSITORY_DIRECTORY, name), path.join(rootDirectory, name), {
      recursive: true,
    });
  await Promise.all([
    runPrebuild(RELEASE_PROJECT, RELEASE_SETTINGS),
    runPrebuild(DEVELOPMENT_PROJECT),
  ]);
});

afterAll(() => rm(rootDirectory, { recursive: true, force: true }));

describe.each([
  [RELEASE_PROJECT, RELEASE_SETTINGS.APPLICATION_ID, 'Tarelka'],
  [DEVELOPMENT_PROJECT, 'app.tarelka.dev', 'TarelkaDev'],
])('%s', (project, applicationId, targetName) => {
  const readOutput = (relativePath) => readGeneratedFile(project, relativePath);
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');
  const sourceDirectory = `android/app/src/main/java/${applicationId.replaceAll('.', '/')}`;

  test('Android links one library that brings WorkManager, and the local module', async () => {
    const packageNames = await listLinkedPackages(project, 'android');
    expect(packageNames).toEqual(
      expect.arrayContaining([
        'react-native-android-widget',
        'react-native-health-connect',
        'exact-alarms',
      ]),
    );
    expect(packageNames).not.toContain('expo-widgets');
  });

  test('iOS links the widgets and HealthKit', async () => {
    expect(await listLinkedPackages(project, 'ios')).toEqual(
      expect.arrayContaining([
        'expo-widgets',
        '@kingstinct/react-native-healthkit',
        '@react-native-healthkit/core',
        'react-native-nitro-modules',
      ]),
    );
  });

  test('the manifest has the health permissions that the app requests and no others', async () => {
    const matches = (await readManifest()).matchAll(
      /<uses-permission android:name="android\.permission\.health\.(\w+)"/g,
    );
    expect([...matches].map((match) => match[1]).sort()).toEqual(
      [
        ...HEALTH_DATA_TYPES.map((type) => `READ_${PERMISSION_BY_TYPE[type]}`),
        ...['READ_DISTANCE', 'READ_HEART_RATE'],
        ...['WRITE_NUTRITION', 'WRITE_HYDRATION', 'WRITE_WEIGHT', 'WRITE_EXERCISE'],
      ].sort(),
    );
  });

  test('both rationale intents open the privacy policy', async () => {
    const manifest = await readManifest();
    const activitySource = await readOutput(`${sourceDirectory}/MainActivity.kt`);
    for (const action of [
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
      'android.intent.action.VIEW_PERMISSION_USAGE',
    ]) {
      expect(manifest).toContain(`<action android:name="${action}"/>`);
      expect(activitySource).toContain(`"${action}"`);
    }
    expect(manifest).toMatch(
      /<activity-alias android:name="ViewPermissionUsageActivity"[^>]*START_VIEW_PERMISSION_USAGE/,
    );
    expect(activitySource).toContain('"tarelka://legal/privacy"');
    expect(activitySource.match(/fun onNewIntent/g)).toHaveLength(1);
  });

  test('a share intent is received, and its replay is discarded before libraries read it', async () => {
    expect((await readManifest()).match(/"android.intent.action.SEND"/g)).toHaveLength(1);
    expect(await readOutput(`${sourceDirectory}/MainActivity.kt`)).toMatch(
      /discardReplayedIntent\(savedInstanceState\)[^}]*super\.onCreate/,
    );
  });

  test('a link that restarts a killed process becomes the initial URL', async () => {
    expect(await readOutput(`${sourceDirectory}/MainActivity.kt`)).toMatch(
      /setIntent\(intent\)\s+super\.onNewIntent/,
    );
  });

  test('Android has the API level for Health Connect, exact alarms and no overlay permission', async () => {
    const manifest = await readManifest();
    expect(await readOutput('android/gradle.properties')).toContain('android.minSdkVersion=26');
    expect(manifest).toContain('"android.permission.SCHEDULE_EXACT_ALARM"/>');
    expect(manifest).toContain('"android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"');
  });

  test.each(WIDGET_NAMES)('%s has an Android receiver and an iOS widget', async (name) => {
    expect(await readManifest()).toMatch(
      new RegExp(`<receiver android:name="[a-z.]*.widget.${name}"`),
    );
    expect(await readOutput(`${sourceDirectory}/widget/${name}.java`)).toContain(
      'extends RNWidgetProvider',
    );
    expect(await readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
  });

  test.each(['calorie_widget_label', 'water_widget_label'])(
    'the string resource %s has an English and a Russian value',
    async (name) => {
      expect(await readManifest()).toContain(`android:label="@string/${name}"`);
      for (const directory of ['values', 'values-b+ru'])
        expect(await readOutput(`android/app/src/main/res/${directory}/strings.xml`)).toContain(
          `<string name="${name}">`,
        );
    },
  );

  test('iOS uses the scene life cycle, and its delegate handles links and quick actions', async () => {
    const infoPlist = await readOutput(`ios/${targetName}/Info.plist`);
    const delegateSource = await readOutput(`ios/${targetName}/AppDelegate.swift`);
    expect(infoPlist).toContain('<string>EXExpoAppSceneDelegate</string>');
    expect(infoPlist).toContain('<string>tarelka</string>');
    expect(delegateSource).toContain('ExpoReactNativeFactoryProvider');
    expect(delegateSource).not.toContain('startReactNative');
    expect(delegateSource.match(/RCTLinkingManager.application/g)).toHaveLength(2);
    expect(delegateSource).toContain('performActionFor shortcutItem');
  });

  test.each(quickActions)(
    '$name has a link and both titles on both platforms',
    async ({ name, path: route, titles }) => {
      const expectedTextByFile = {
        'android/app/src/main/AndroidManifest.xml': '@xml/shortcuts',
        'android/app/src/main/res/xml/shortcuts.xml': `"tarelka://${route}"`,
        [`android/app/src/main/res/drawable/${name}.xml`]: '<vector',
        'android/app/src/main/res/values/strings.xml': titles.en,
        'android/app/src/main/res/values-b+ru/strings.xml': titles.ru,
        [`ios/${targetName}/Info.plist`]: `<string>tarelka://${route}</string>`,
        [`ios/${targetName}/Supporting/en.lproj/InfoPlist.strings`]: `${name} = "${titles.en}"`,
        [`ios/${targetName}/Supporting/ru.lproj/InfoPlist.strings`]: `${name} = "${titles.ru}"`,
      };
      for (const [fileName, expectedText] of Object.entries(expectedTextByFile))
        expect(await readOutput(fileName)).toContain(expectedText);
    },
  );

  test('neither platform backs up the database', async () => {
    expect(await readManifest()).toContain('android:allowBackup="false"');
    expect(await readOutput(`ios/${targetName}/AppDelegate.swift`)).toContain(
      'isExcludedFromBackup = true',
    );
  });

  test('iOS has one app group and declares the reason for its defaults', async () => {
    const entitlements = await readOutput(`ios/${targetName}/${targetName}.entitlements`);
    expect(entitlements.match(/group[.][a-z.]+/g)).toEqual([`group.${applicationId}`]);
    expect(await readOutput(`ios/${targetName}/PrivacyInfo.xcprivacy`)).toContain('1C8F.1');
  });

  test('the app and both extensions bundle the privacy manifest', async () => {
    const xcodeProject = await readOutput(`ios/${targetName}.xcodeproj/project.pbxproj`);
    expect(xcodeProject.match(/PrivacyInfo.xcprivacy in Resources \*\/,/g)).toHaveLength(3);
  });

  test('iOS has the HealthKit entitlement and its purpose strings in both languages', async () => {
    expect(await readOutput(`ios/${targetName}/${targetName}.entitlements`)).toContain(
      '<key>com.apple.developer.healthkit</key>',
    );
    for (const name of ['Info.plist', 'Supporting/ru.lproj/InfoPlist.strings'])
      expect(await readOutput(`ios/${targetName}/${name}`)).toMatch(
        /NSHealthShareUsageDescription.*NSHealthUpdateUsageDescription/s,
      );
  });

  test('only the release claims links and replaces the debug signing key', async () => {
    const results = [
      /autoVerify="true".*android:host="food.example.com" android:pathPrefix="(.*?)"/s.exec(
        await readManifest(),
      )?.[1] === LINK_PATH_PREFIX,
      (await readOutput(`ios/${targetName}/${targetName}.entitlements`)).includes(
        'applinks:food.example.com',
      ),
      (await readOutput('android/app/build.gradle')).includes(
        'buildTypes.release.signingConfig = signingConfigs.release',
      ),
    ];
    expect(results).toEqual(Array(3).fill(project === RELEASE_PROJECT));
  });
});

test.each([
  'http://food.example.com',
  'https://localhost:4000',
  'https://10.0.2.2',
  'https://[::1]',
  'https://example.com/api',
  'food.example.com',
])('a release refuses the address %s', (url) => {
  expect(() => assertReleaseSettings({ ...RELEASE_SETTINGS, EXPO_PUBLIC_API_URL: url })).toThrow(
    'EXPO_PUBLIC_API_URL',
  );
});

test('without settings, the release project is neither generated nor bundled', async () => {
  const bundleParameters = [
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    '--bundle-output',
    path.join(rootDirectory, 'bundle.js'),
  ];
  await Promise.all(
    [
      runPrebuild(RELEASE_PROJECT),
      runScript('expo/bin/cli', bundleParameters, path.join(REPOSITORY_DIRECTORY, RELEASE_PROJECT)),
    ].map((run) =>
      expect(run).rejects.toThrow(/APPLICATION_ID: required.*EXPO_PUBLIC_API_URL: required/s),
    ),
  );
});
