import { beforeEach, expect, test, vi } from 'vitest';
import { openOfflineAccount } from '../../../test/openOfflineAccount';
import { listWaterLogs } from '../../repositories/diary/entries/diaryRepository';
import {
  deleteCredentials,
  writeCredentials,
} from '../../services/platform/sessions/accountStorage';
import { refreshIosWidgets } from './widgetTimelines';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const TAP_TIMES_MS = ['2026-06-11T23:50', '2026-06-12T08:00'].map((time) =>
  new Date(time).getTime(),
);
const clock = { getTime: () => new Date('2026-06-12T09:00').getTime() };

let services;
let records;
let widgets;

function createWidget() {
  const widget = {
    entries: [],
    getTimeline: async () => widget.entries,
    updateTimeline: (entries) => (widget.entries = entries),
  };
  return widget;
}

async function listLogDates(accountRecords = records) {
  return (await listWaterLogs(accountRecords, '2026-06-01', '2026-06-30')).map(({ date }) => date);
}

beforeEach(async () => {
  ({ services, records } = await openOfflineAccount({ clock }));
  widgets = { calories: createWidget(), water: createWidget() };
  await refreshIosWidgets(services, widgets);
  widgets.water.entries[0].props.tapTimesMs = TAP_TIMES_MS;
});

test('recorded taps are logged on their own dates, once even if the timeline was not reset', async () => {
  const unchangedEntries = widgets.water.entries;
  await refreshIosWidgets(services, widgets);
  widgets.water.entries = unchangedEntries;
  await refreshIosWidgets(services, widgets);
  expect(await listLogDates()).toEqual(['2026-06-11', '2026-06-12']);
  expect(widgets.water.entries[0].props.tapTimesMs).toBeUndefined();
});

test('the timeline holds the total after each further tap and resets at midnight', async () => {
  await refreshIosWidgets(services, widgets);
  const [today, tomorrow] = widgets.water.entries;
  expect(today.props.contents.slice(0, 2).map(({ value }) => value)).toEqual(['250 ml', '500 ml']);
  expect([tomorrow.date, tomorrow.props.contents[0].value]).toEqual([
    new Date('2026-06-13T00:00'),
    '0 ml',
  ]);
  expect(JSON.stringify([widgets.water.entries, widgets.calories.entries])).not.toContain('null');
});

test('signed out, the widgets show no data and keep the taps for the next sign-in', async () => {
  await deleteCredentials(services);
  await refreshIosWidgets(services, widgets);
  expect(
    [...widgets.water.entries, ...widgets.calories.entries].filter(({ props }) => props.contents),
  ).toEqual([]);
  await writeCredentials(services, { userId: records.userId, token: 'token' });
  await refreshIosWidgets(services, widgets);
  expect(await listLogDates()).toHaveLength(2);
});

test('taps never reach another account', async () => {
  const otherAccount = await openOfflineAccount({ clock });
  await refreshIosWidgets(otherAccount.services, widgets);
  expect(await listLogDates(otherAccount.records)).toEqual([]);
});
