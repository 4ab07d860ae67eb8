import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { HEALTH_DATA_TYPES } from '@tarelka/core/health/metrics/samples';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WIDGET_NAMES } from '../src/widgets/widgetNames';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '..');
const MODULES_DIRECTORY = path.resolve(SOURCE_DIRECTORY, '../../node_modules');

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
let projectDirectory;
let manifest;

function readOutput(relativePath) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'tarelka-prebuild-'));
  projectDirectory = path.join(rootDirectory, 'apps/mobile');
  await symlink(MODULES_DIRECTORY, path.join(rootDirectory, 'node_modules'), 'junction');
  for (const name of ['package.json', 'app.config.ts', 'index.tsx', 'assets', 'config'])
    await cp(path.join(SOURCE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  await promisify(execFile)(
    process.execPath,
    [path.join(MODULES_DIRECTORY, 'expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        NODE_ENV: 'development',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  manifest = await readOutput('android/app/src/main/AndroidManifest.xml');
});

afterAll(() => rm(rootDirectory, { recursive: true, force: true }));

test('the manifest has a read permission per health data type and no other health permission', () => {
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.health\.(\w+)"/g),
  ].map((match) => match[1]);
  expect(permissions.sort()).toEqual(
    HEALTH_DATA_TYPES.map((type) => `READ_${PERMISSION_BY_TYPE[type]}`).sort(),
  );
});

test('both rationale intents open the privacy policy', async () => {
  const activitySource = await readOutput('android/app/src/main/java/app/tarelka/MainActivity.kt');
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

test('the minimum API level satisfies Health Connect', async () => {
  expect(await readOutput('android/gradle.properties')).toContain('android.minSdkVersion=26');
});

test.each(WIDGET_NAMES)('%s has an Android receiver and an iOS widget', async (name) => {
  expect(manifest).toMatch(new RegExp(`<receiver android:name="[\\w.]*\\.widget\\.${name}"`));
  expect(await readOutput(`android/app/src/main/java/app/tarelka/widget/${name}.java`)).toContain(
    'extends RNWidgetProvider',
  );
  expect(await readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
});

test('the manifest requests exact alarms and removes the overlay permission', () => {
  expect(manifest).toContain('"android.permission.SCHEDULE_EXACT_ALARM"/>');
  expect(manifest).toContain('"android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"');
});

test.each(['calorie_widget_label', 'water_widget_label'])(
  'the string resource %s has an English and a Russian value',
  async (name) => {
    expect(manifest).toContain(`android:label="@string/${name}"`);
    for (const directory of ['values', 'values-b+ru'])
      expect(await readOutput(`android/app/src/main/res/${directory}/strings.xml`)).toContain(
        `<string name="${name}">`,
      );
  },
);
