import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { pullEndpoint, pushEndpoint } from '@tarelka/core/platform/sync/protocol';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test, vi } from 'vitest';
import { openTestDevice } from '../../../../test/testDevice';
import {
  insertWaterLog,
  listEntries,
  listWaterLogs,
} from '../../../repositories/diary/entries/diaryRepository';
import {
  countOutboxEntries,
  discardRejectedRow,
  listRejectedRows,
} from '../../../repositories/platform/sync/outbox';
import { syncRecords } from './syncRecords';

const server = await startTestServer();
afterAll(() => server.close());

/** Two synced devices that hold one entry; `skew.ms` shifts the first device's clock. */
async function createDevicePair() {
  const user = await server.createUser();
  const [entryId] = await user.saveRecords('diaryEntries', [createSampleEntry()]);
  const skew = { ms: 0 };
  const first = await openTestDevice(server, user, {
    getTime: () => server.clock.getTime() + skew.ms,
  });
  const second = await openTestDevice(server, user, server.clock);
  async function syncBothDevices() {
    for (const device of [first, second, first]) await device.syncRecords();
  }
  await syncBothDevices();
  const editEntry = (device, patch) =>
    device.records.runWrite((writer) => writer.updateRecord('diaryEntries', entryId, patch));
  async function expectEntry(expected) {
    await syncBothDevices();
    for (const device of [first, second])
      expect(await device.records.findRecord('diaryEntries', entryId)).toMatchObject(expected);
  }
  return { user, entryId, first, second, skew, syncBothDevices, editEntry, expectEntry };
}

/** Syncs through `intercept(endpoint, sendRequest)`. */
function syncWithInterceptor(device, intercept) {
  return syncRecords(device.records, {
    callEndpoint: (endpoint, input) =>
      intercept(endpoint, () => device.api.callEndpoint(endpoint, input)),
  });
}

test('offline edits of different fields both survive', async () => {
  const { first, second, editEntry, expectEntry } = await createDevicePair();
  await editEntry(first, { meal: 'dinner', date: '2026-06-12' });
  await editEntry(second, { meal: 'breakfast', date: '2026-06-13' });
  await expectEntry({ meal: 'dinner', date: '2026-06-13' });
});

test('water added offline on two devices sums to 750 ml', async () => {
  const { first, second, syncBothDevices } = await createDevicePair();
  await first.records.runWrite((writer) =>
    insertWaterLog(writer, '2026-06-12', 250, getTestTime()),
  );
  await second.records.runWrite((writer) =>
    insertWaterLog(writer, '2026-06-12', 500, getTestTime()),
  );
  await syncBothDevices();
  for (const device of [first, second])
    expect(sumBy(await listWaterLogs(device.records, '2026-06-12'), (log) => log.ml)).toBe(750);
});

test('an edit made during a push stays pending', async () => {
  const { first, editEntry, expectEntry } = await createDevicePair();
  await editEntry(first, { meal: 'lunch' });
  await syncWithInterceptor(first, async (_endpoint, sendRequest) => {
    await editEntry(first, { meal: 'snack' });
    return sendRequest();
  });
  await expectEntry({ meal: 'snack' });
});

test('a retried change from a future clock keeps the timestamp of its first arrival', async () => {
  const { first, second, skew, editEntry, expectEntry } = await createDevicePair();
  skew.ms = 365 * DAY_MS;
  await editEntry(first, { meal: 'lunch' });
  await expect(
    syncWithInterceptor(first, (_endpoint, sendRequest) =>
      sendRequest().then(() => Promise.reject(new Error('response lost'))),
    ),
  ).rejects.toThrow('response lost');
  server.clock.advanceTime(MINUTE_MS);
  await editEntry(second, { meal: 'dinner' });
  await second.syncRecords();
  server.clock.advanceTime(MINUTE_MS);
  await expectEntry({ meal: 'dinner' });
});

test('a delayed request from a future clock does not overwrite a later edit of the same device', async () => {
  const { first, skew, editEntry, expectEntry } = await createDevicePair();
  skew.ms = 365 * DAY_MS;
  await editEntry(first, { meal: 'lunch' });
  const sendDelayedRequest = await syncWithInterceptor(first, (_endpoint, sendRequest) =>
    Promise.reject(sendRequest),
  ).catch((sendRequest) => sendRequest);
  await editEntry(first, { meal: 'dinner' });
  await first.syncRecords();
  server.clock.advanceTime(MINUTE_MS);
  await sendDelayedRequest();
  await expectEntry({ meal: 'dinner' });
});

test('a device whose clock was set back still overwrites the value that it saw', async () => {
  const { first, skew, editEntry, expectEntry } = await createDevicePair();
  skew.ms = -30_000 * DAY_MS;
  await editEntry(first, { meal: 'snack' });
  await expectEntry({ meal: 'snack' });
});

test('a default never overwrites an edit, and saving again clears a tombstone', async () => {
  const { first, second, syncBothDevices } = await createDevicePair();
  const id = randomUUID();
  await first.records.runWrite((writer) =>
    writer.saveRecords('diaryEntries', [{ id, ...createSampleEntry({ meal: 'lunch' }) }]),
  );
  await second.records.runWrite((writer) =>
    writer.saveDefaults('diaryEntries', [{ id, ...createSampleEntry({ meal: 'snack' }) }]),
  );
  await syncBothDevices();
  expect(await second.records.findRecord('diaryEntries', id)).toMatchObject({ meal: 'lunch' });

  await first.records.runWrite((writer) => writer.deleteRecords('diaryEntries', [id]));
  await syncBothDevices();
  expect(await second.records.findRecord('diaryEntries', id)).toBeNull();
  await second.records.runWrite((writer) =>
    writer.saveRecords('diaryEntries', [{ id, ...createSampleEntry() }]),
  );
  await syncBothDevices();
  expect(await first.records.findRecord('diaryEntries', id)).toMatchObject({ meal: 'breakfast' });
});

test('an invalid record is rejected alone, and discarding it restores the server version', async () => {
  const { first, second, editEntry, expectEntry, syncBothDevices } = await createDevicePair();
  const { database } = first.records;
  await editEntry(first, { meal: 'lunch' });
  await database.query(`UPDATE diary_entries SET fields = json_set(fields, '$.meal', 'brunch')`);
  await first.records.runWrite((writer) =>
    insertWaterLog(writer, '2026-06-12', 250, getTestTime()),
  );
  await syncBothDevices();
  expect(await listWaterLogs(second.records, '2026-06-12')).toHaveLength(1);
  expect(await countOutboxEntries(database)).toEqual({ pendingCount: 0, rejectedCount: 1 });

  const [rejectedRow] = await listRejectedRows(database);
  expect(rejectedRow.rejectionCode).toBe('invalid_record');
  await database.runTransaction((transaction) => discardRejectedRow(transaction, rejectedRow));
  await expectEntry({ meal: 'breakfast' });
});

test('a pull of a year of data shows today first and resumes after a timeout', async () => {
  const user = await server.createUser();
  const today = getLocalDate(getTestTime());
  const entryCount = 365 * 4;
  await user.saveRecords(
    'diaryEntries',
    Array.from({ length: entryCount }, (_, index) =>
      createSampleEntry({ date: addDays(today, Math.floor(index / 4) - 364) }),
    ),
  );
  const device = await openTestDevice(server, user);

  let requestCount = 0;
  await expect(
    syncWithInterceptor(device, (_endpoint, sendRequest) =>
      ++requestCount > 2 ? Promise.reject(new Error('timeout')) : sendRequest(),
    ),
  ).rejects.toThrow('timeout');
  expect(await listEntries(device.records, today)).toHaveLength(4);

  const pageSizes = [];
  await syncWithInterceptor(device, async (_endpoint, sendRequest) => {
    const page = await sendRequest();
    pageSizes.push(page.records.length);
    return page;
  });
  expect(pageSizes).toEqual([entryCount + 2 - 1000]);
  expect(await device.records.listRecords('diaryEntries')).toHaveLength(entryCount);
});

test('a long pull notifies subscribers after its first page and when it fails or ends', async () => {
  const user = await server.createUser();
  await user.saveRecords(
    'diaryEntries',
    Array.from({ length: 2600 }, () => createSampleEntry({ date: '2020-01-01' })),
  );
  const device = await openTestDevice(server, user, { getTime: () => 0 });
  let notificationCount = 0;
  device.records.database.subscribeToChanges((topics) => {
    if (topics.has('diaryEntries')) notificationCount++;
  });
  let requestCount = 0;
  await expect(
    syncWithInterceptor(device, (_, sendRequest) =>
      ++requestCount === 4 ? Promise.reject(new Error('timeout')) : sendRequest(),
    ),
  ).rejects.toThrow('timeout');
  expect(notificationCount).toBe(2);
  await device.syncRecords();
  expect(notificationCount).toBe(4);
  expect(await device.records.listRecords('diaryEntries')).toHaveLength(2600);
});

test('a page that cannot be stored is pulled again although the next one has arrived', async () => {
  const user = await server.createUser();
  await user.saveRecords(
    'diaryEntries',
    Array.from({ length: 600 }, () => createSampleEntry({ date: '2020-01-01' })),
  );
  const device = await openTestDevice(server, user);
  vi.spyOn(device.records, 'runWrite').mockRejectedValueOnce(new Error('disk is full'));
  await expect(device.syncRecords()).rejects.toThrow('disk is full');
  await device.syncRecords();
  expect(await device.records.listRecords('diaryEntries')).toHaveLength(600);
});

test.each([pushEndpoint, pullEndpoint])(
  'a captive portal reply to $path loses nothing',
  async (interceptedEndpoint) => {
    const { first, editEntry, expectEntry } = await createDevicePair();
    await editEntry(first, { meal: 'lunch' });
    await expect(
      syncWithInterceptor(first, async (endpoint, sendRequest) =>
        endpoint === interceptedEndpoint ? '<html>' : sendRequest(),
      ),
    ).rejects.toThrow();
    await expectEntry({ meal: 'lunch' });
  },
);

test('a new server epoch makes devices push everything again', async () => {
  const { user, entryId, first } = await createDevicePair();
  await server.context.database.$client.query(
    `delete from diary_entries where id = '${entryId}'; insert into snapshot_restores default values`,
  );
  server.clock.advanceTime(MINUTE_MS);
  await first.syncRecords();
  const newDevice = await openTestDevice(server, user);
  await newDevice.syncRecords();
  expect(await newDevice.records.findRecord('diaryEntries', entryId)).toMatchObject(
    createSampleEntry(),
  );
});
