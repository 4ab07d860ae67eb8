import { getAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { DAY_MS, HOUR_MS } from '@tarelka/core/platform/common/clock';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';
import { openTestDevice } from '../../../../test/testDevice';
import {
  countOutboxEntries,
  listRejectedRows,
  retryRejectedRow,
} from '../../../repositories/platform/sync/outbox';

const server = await startTestServer();
afterAll(() => server.close());

async function createAccount() {
  const user = await server.createUser();
  const openDevice = async (clock = server.clock) => {
    const device = await openTestDevice(server, user, clock);
    await device.syncRecords();
    const writeAndSync = async (operation) => {
      const result = await device.records.runWrite(operation);
      await device.syncRecords();
      return result;
    };
    return {
      ...device,
      writeAndSync,
      logEntries: (count, overrides = {}) =>
        writeAndSync((writer) =>
          writer.saveRecords('diaryEntries', Array(count).fill(createSampleEntry(overrides))),
        ),
      pullEntries: () =>
        device.syncRecords().then(() => device.records.listRecords('diaryEntries')),
      countOutbox: () => countOutboxEntries(device.records.database),
    };
  };
  const queryUserRows = async (text) =>
    (await server.context.database.$client.query(text, [user.id])).rows;
  return { user, openDevice, queryUserRows, phone: await openDevice() };
}

test.each(['record_count = 2e6', 'byte_count = 2e9'])(
  'at %s new records stay on the device until a deletion makes room',
  async (assignment) => {
    const { phone, openDevice, queryUserRows } = await createAccount();
    const ids = await phone.logEntries(2);
    await queryUserRows(`update scopes set ${assignment} where id = $1`);
    await phone.logEntries(2);
    const rows = await listRejectedRows(phone.records.database);
    expect(rows.map((row) => row.rejectionCode)).toEqual(['quota_exceeded', 'quota_exceeded']);
    expect(await phone.pullEntries()).toHaveLength(4);

    await phone.writeAndSync((writer) => writer.deleteRecords('diaryEntries', ids));
    await phone.writeAndSync((writer) => retryRejectedRow(writer.transaction, rows[0]));
    expect(await phone.countOutbox()).toEqual({ pendingCount: 0, rejectedCount: 0 });
    expect(await (await openDevice()).pullEntries()).toHaveLength(2);
  },
);

test('past the push rate the device keeps its changes and sends them in the next hour', async () => {
  const { phone, queryUserRows } = await createAccount();
  await phone.logEntries(1);
  await queryUserRows('update scopes set push_cost = push_cost + 499960 where id = $1');
  await expect(phone.logEntries(1)).rejects.toMatchObject({
    status: 429,
    code: 'sync_rate_limited',
  });
  server.clock.advanceTime(HOUR_MS);
  await phone.syncRecords();
  expect(await queryUserRows('select from diary_entries where scope_id = $1')).toHaveLength(2);
});

test('a tombstone loses its content after 30 days, still reaches devices and can be revived', async () => {
  const { phone, openDevice, queryUserRows } = await createAccount();
  const [id] = await phone.logEntries(1);
  const [tablet, laptop] = [await openDevice(), await openDevice()];
  await phone.writeAndSync((writer) => writer.deleteRecords('diaryEntries', [id]));
  const countStoredRows = async (dayCount) => {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runJobs('eraseExpiredTombstones');
    return (await queryUserRows('select from diary_entries where scope_id = $1')).length;
  };
  expect([await countStoredRows(29), await countStoredRows(2)]).toEqual([1, 0]);

  await laptop.writeAndSync((writer) => writer.updateRecord('diaryEntries', id, { meal: 'snack' }));
  const devices = [tablet, laptop, await openDevice()];
  for (const device of devices) expect(await device.pullEntries()).toEqual([]);
  expect(await queryUserRows('select from diary_entries where scope_id = $1')).toEqual([]);

  await phone.writeAndSync((writer) => writer.restoreRecords('diaryEntries', [id]));
  for (const device of devices)
    expect(await device.pullEntries()).toMatchObject([createSampleEntry()]);
  expect(await queryUserRows('select from erased_records where scope_id = $1')).toEqual([]);
});

test('a device that knows only the erased tombstone of a natural key can save that key again', async () => {
  const { phone, openDevice } = await createAccount();
  const [profile] = await phone.records.listRecords('profiles');
  await phone.writeAndSync((writer) => writer.deleteRecords('profiles', [profile.id]));
  server.clock.advanceTime(31 * DAY_MS);
  await server.runJobs('eraseExpiredTombstones');
  const tablet = await openDevice();
  await tablet.writeAndSync((writer) =>
    writer.upsertFields('profiles', profile, { heightCm: 170 }),
  );
  await tablet.writeAndSync((writer) => writer.saveRecords('profiles', [profile]));
  await phone.syncRecords();
  expect(await phone.records.listRecords('profiles')).toEqual([profile]);
  expect(await tablet.countOutbox()).toEqual({ pendingCount: 0, rejectedCount: 0 });
});

test('replaced timestamps are pruned once superseded, and the last one after 90 days', async () => {
  const { openDevice, queryUserRows } = await createAccount();
  let skewMs = 0;
  const device = await openDevice({ getTime: () => server.clock.getTime() + skewMs });
  skewMs = 365 * DAY_MS;
  await device.logEntries(3);
  const rowCounts = [];
  for (const dayCount of [0, 2, 89]) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runJobs('deleteSupersededCaps');
    rowCounts.push(
      (await queryUserRows('select from capped_timestamps where user_id = $1')).length,
    );
  }
  expect(rowCounts).toEqual([3, 1, 0]);
});

test("points follow a push without another request, and are current in the user's next one", async () => {
  const accounts = await Promise.all([createAccount(), createAccount(), createAccount()]);
  const createdAt = formatInstant(server.clock.getTime());
  const values = { createdAt, date: createdAt.slice(0, 10) };
  await Promise.all(accounts.map(({ phone }, index) => phone.logEntries(index + 1, values)));
  const { points } = await accounts[0].user.callEndpoint(getAccountEndpoint, {});
  expect(points).toBeGreaterThan(0);
  await expect
    .poll(() => Promise.all(accounts.map(async ({ user }) => (await user.getSessionUser()).points)))
    .toEqual([points, 2 * points, 3 * points]);
});
