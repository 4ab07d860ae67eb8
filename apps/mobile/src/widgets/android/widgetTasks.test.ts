import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { beforeEach, expect, test, vi } from 'vitest';
import { openOfflineAccount } from '../../../test/openOfflineAccount';
import { listWaterLogs } from '../../repositories/diary/entries/diaryRepository';
import { patchProfile } from '../../repositories/account/profile/profileRepository';
import { deleteCredentials } from '../../services/platform/sessions/accountStorage';
import { logWater } from '../../stores/diary/entries/waterStore';
import { usePreferencesStore } from '../../stores/platform/common/preferencesStore';
import {
  removeAccountFromDevice,
  restoreSession,
} from '../../stores/platform/sessions/sessionActions';
import { getSession } from '../../stores/platform/sessions/sessionStore';
import { observeWidgetInputs } from '../observeWidgetInputs';
import { handleWidgetTask, refreshAndroidWidgets } from './widgetTasks';
import { ADD_GLASS_ACTION } from './widgetViews';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
vi.mock('react-native-android-widget', () => ({
  FlexWidget: 'Flex',
  OverlapWidget: 'Overlap',
  SvgWidget: 'Svg',
  TextWidget: 'Text',
  requestWidgetUpdate: vi.fn(),
}));

const TODAY = '2026-06-12';
const SIGNED_OUT_TEXTS = ['Open Tarelka to see your day'];

let services;
let records;
let textsByWidget;

function listTexts({ props }) {
  return props.text ? [props.text] : [props.children ?? []].flat().flatMap(listTexts);
}

function runTask(widgetName, widgetAction, clickAction) {
  return handleWidgetTask(services, {
    widgetAction,
    clickAction,
    widgetInfo: { widgetName, width: 150, height: 150 },
    renderWidget: ({ dark }) => (textsByWidget[widgetName] = listTexts(dark)),
  });
}

function tapWaterButton() {
  return runTask('WaterWidget', 'WIDGET_CLICK', ADD_GLASS_ACTION);
}

beforeEach(async () => {
  textsByWidget = {};
  requestWidgetUpdate.mockImplementation(async ({ widgetName, renderWidget }) => {
    textsByWidget[widgetName] = listTexts(
      renderWidget({ widgetName, width: 150, height: 150 }).light,
    );
  });
  ({ services, records } = await openOfflineAccount({
    clock: { getTime: () => new Date(`${TODAY}T00:30`).getTime() },
  }));
  usePreferencesStore.setState({ language: null });
});

test('with the app closed, each tap stores a glass on the local date and queues it for sync', async () => {
  await tapWaterButton();
  await tapWaterButton();
  expect((await listWaterLogs(records, TODAY)).map(({ ml }) => ml)).toEqual([250, 250]);
  expect(
    await records.database.query("SELECT id FROM sync_outbox WHERE table_name = 'waterLogs'"),
  ).toHaveLength(2);
  expect(textsByWidget.WaterWidget).toEqual(['500 ml', 'of 2,100 ml', '+250 ml']);
});

test('taps that overlap are all stored, and the last total is drawn', async () => {
  await Promise.all([tapWaterButton(), tapWaterButton(), tapWaterButton()]);
  expect(textsByWidget.WaterWidget[0]).toBe('750 ml');
});

test('with the app open, a tap notifies its screens', async () => {
  await restoreSession();
  const listener = vi.fn();
  getSession().records.database.subscribeToChanges(listener);
  await tapWaterButton();
  expect(listener.mock.lastCall[0]).toContain('waterLogs');
});

test('signed out, a tap stores nothing and the widgets show no data', async () => {
  await deleteCredentials(services);
  await tapWaterButton();
  expect(await listWaterLogs(records, TODAY)).toEqual([]);
  expect(textsByWidget).toEqual({ CalorieWidget: SIGNED_OUT_TEXTS, WaterWidget: SIGNED_OUT_TEXTS });
});

test('the calorie widget shows today’s total in the chosen language', async () => {
  await records.runWrite((writer) =>
    writer.saveRecords(
      'diaryEntries',
      [TODAY, '2026-06-11'].map((date) => createSampleEntry({ date })),
    ),
  );
  usePreferencesStore.setState({ language: 'ru' });
  await runTask('CalorieWidget', 'WIDGET_ADDED');
  expect(textsByWidget.CalorieWidget).toEqual(['120', 'ккал', 'Осталось 1\u00a0792']);
});

test('the running app redraws the widgets after a write and after signing out', async () => {
  observeWidgetInputs(() => refreshAndroidWidgets(services));
  await restoreSession();
  await logWater(TODAY, 400);
  await expect.poll(() => textsByWidget.WaterWidget?.[0]).toBe('400 ml');
  await removeAccountFromDevice(getSession());
  await expect.poll(() => textsByWidget.WaterWidget).toEqual(SIGNED_OUT_TEXTS);
  expect(services.databaseDriver.databases.size).toBe(0);
});

test('a glass is 8 fl oz in imperial units', async () => {
  await records.runWrite((writer) => patchProfile(writer, { unitSystem: 'imperial' }));
  await tapWaterButton();
  await tapWaterButton();
  expect(textsByWidget.WaterWidget.join('|').replace(/\s/g, ' ')).toBe(
    '16 fl oz|of 71 fl oz|+8 fl oz',
  );
});
