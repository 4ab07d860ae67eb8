import { EXPORT_KINDS } from '@tarelka/core/health/metrics/healthExports';
import { FakeHealthSource } from '@tarelka/dev-fakes/FakeHealthSource';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { beforeEach, expect, test, vi } from 'vitest';
import { openOfflineAccount } from '../../../../test/openOfflineAccount';
import { readExportState } from '../../../repositories/health/metrics/exportRepository';
import { restoreSession } from '../../platform/sessions/sessionActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { disconnectHealthSource } from './connectionStore';
import { runHealthExport, setExportEnabled, startHealthExports } from './exportStore';

const date = '2026-06-12';
const getTime = (time) => new Date(`${date}T${time}`).getTime();
const createdAt = new Date(getTime('12:00')).toISOString();

let healthSource;
let scenario;
let records;

const listWritten = () => [...healthSource.writtenRecords.values()];
const readFailure = async () => (await readExportState(records.database)).failure;

function saveRecords(table, ...values) {
  return records.runWrite((writer) => writer.saveRecords(table, values));
}

beforeEach(async () => {
  const clock = { getTime: () => getTime('12:30') };
  scenario = 'iphone';
  healthSource = new FakeHealthSource(clock, () => scenario);
  await openOfflineAccount({ healthSource, clock });
  await restoreSession();
  ({ records } = getSession());
});

test('each enabled kind is written once, from today on and never in the future', async () => {
  await saveRecords(
    'diaryEntries',
    ...['breakfast', 'lunch', 'dinner'].map((meal) => createSampleEntry({ date, meal, createdAt })),
  );
  await saveRecords(
    'waterLogs',
    ...['2026-06-11', date, '2026-06-13'].map((date) => ({ date, ml: 250, createdAt })),
  );
  await saveRecords('weights', { date, weightKg: 70 });
  await saveRecords('activities', createSampleActivity({ date, start: createdAt, minutes: 20 }));
  await runHealthExport();
  expect(listWritten()).toEqual([]);

  const writeRecord = vi.spyOn(healthSource, 'writeRecord');
  for (const kind of EXPORT_KINDS) await setExportEnabled(kind, true);
  expect(
    Object.fromEntries(listWritten().map(({ meal, kind, timeMs }) => [meal ?? kind, timeMs])),
  ).toEqual({
    breakfast: getTime('08:00'),
    lunch: getTime('12:00'),
    dinner: getTime('12:30'),
    water: getTime('12:00'),
    weight: getTime('07:00'),
    workout: getTime('12:00'),
  });
  expect(writeRecord).toHaveBeenCalledTimes(6);
});

test('an edit follows with a higher version, and so does a deletion', async ({
  onTestFinished,
}) => {
  onTestFinished(startHealthExports());
  const writeRecord = vi.spyOn(healthSource, 'writeRecord');
  const [id] = await saveRecords('weights', { date, weightKg: 70 });
  await setExportEnabled('weight', true);
  await saveRecords('weights', { date, weightKg: 71 });
  await expect.poll(listWritten).toMatchObject([{ id, weightKg: 71 }]);
  expect(writeRecord.mock.calls[1][1]).toBeGreaterThan(writeRecord.mock.calls[0][1]);
  await records.runWrite((writer) => writer.deleteRecords('weights', [id]));
  await expect.poll(listWritten).toEqual([]);
});

test('a failed write is reported and repeated, and does not block other records', async () => {
  await saveRecords('waterLogs', { date, ml: 100, createdAt }, { date, ml: 200, createdAt });
  vi.spyOn(healthSource, 'writeRecord').mockRejectedValueOnce(new Error('unavailable'));
  await setExportEnabled('water', true);
  expect([listWritten().length, await readFailure()]).toEqual([1, 'failed']);
  await runHealthExport();
  expect([listWritten().length, await readFailure()]).toEqual([2, null]);
});

test('a refused permission leaves the kind off, and a revoked one is reported', async () => {
  await setExportEnabled('water', true);
  scenario = 'iphoneDenied';
  expect(await setExportEnabled('meal', true)).toBe(false);
  await runHealthExport();
  expect(await readExportState(records.database)).toEqual({
    startDates: { water: date },
    failure: 'denied',
  });
});

test('disconnecting stops the writes', async () => {
  await setExportEnabled('water', true);
  await disconnectHealthSource();
  await saveRecords('waterLogs', { date, ml: 100, createdAt });
  await runHealthExport();
  expect(listWritten()).toEqual([]);
});
