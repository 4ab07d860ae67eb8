import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { readFileSync } from 'node:fs';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  findTargets,
  migrateTargetSnapshots,
  saveTargetEdit,
} from '../src/repositories/diary/targets/targetRepository';
import { countOutboxEntries } from '../src/repositories/platform/sync/outbox';
import { syncNow } from '../src/stores/platform/sync/syncStore';
import { runImport } from '../src/stores/userData/import/importStore';
import { previewImport, readImportCandidates } from '../src/stores/userData/import/prepareImport';
import { startTestSession } from './startTestSession';
import { openTestDevice } from './testDevice';

/** The files are as release 1.0.0 wrote them. When a test fails, fix the migration; never edit them. */
function readReleasedFile(fileName) {
  return readFileSync(
    new URL(`../../../dev/releasedData/1.0.0/${fileName}`, import.meta.url),
    'utf8',
  );
}

const { user, timeMs, unsentEntryIds } = JSON.parse(readReleasedFile('account.json'));
const exportedRecords = JSON.parse(readReleasedFile('export.json')).records;
// Migrations erase the coach's reasons, which quoted scores.
const ERASED_REASON = { code: 'custom' };
for (const { suggestion } of exportedRecords.coachItems)
  suggestion.reason = { ...ERASED_REASON, value: undefined };
const serverDump = readReleasedFile('server.sql');

const server = await startTestServer({ databaseDump: serverDump, timeMs });
afterAll(() => server.close());

/** Asserts that each of `expectedRows` is a subset of one of `rows`, and that there are no others. */
function expectRows(rows, expectedRows, table) {
  expect(rows, table).toHaveLength(expectedRows.length);
  const isSubset = (expected, actual) =>
    typeof expected === 'object' && expected
      ? Object.keys(expected).every((key) => isSubset(expected[key], actual?.[key]))
      : expected === actual;
  expect(
    expectedRows.filter((expected) => !rows.some((row) => isSubset(expected, row))),
    table,
  ).toEqual([]);
}

async function expectExportedRecords(records, expectedRecords = exportedRecords) {
  for (const table of Object.keys(expectedRecords))
    expectRows(await records.listRecords(table), expectedRecords[table], table);
}

test('the migrated server database keeps every row and column', async () => {
  const client = await server.context.database.$client.connect();
  onTestFinished(() => client.release(true));
  const unmigratedCopy = serverDump
    .replaceAll('public.', 'released.')
    .replaceAll(/\bdrizzle\b/g, 'released_drizzle');
  await client.query(`create schema released; ${unmigratedCopy}`);
  const selectRows = async (table) =>
    (await client.query(`select to_jsonb(t) as row from ${table} t`)).rows.map(({ row }) => row);
  // Scheduled file deletions became jobs.
  expect(await selectRows('graphile_worker.jobs')).toHaveLength(
    (await selectRows('released.scheduled_file_deletions')).length,
  );
  await client.query('drop table released.scheduled_file_deletions');
  await client.query(
    `update released.coach_items set suggestion = jsonb_set(suggestion, '{reason}', $1)`,
    [ERASED_REASON],
  );
  expect((await selectRows('public.coach_items'))[0].suggestion.reason).toEqual(ERASED_REASON);
  // The text of an open report moved into its snapshot.
  expectRows(
    await selectRows('public.reports'),
    (await selectRows('released.reports')).map(({ position, is_open, reported_text: text }) => ({
      position,
      snapshot: is_open ? { text } : null,
    })),
    'reports',
  );
  await client.query('alter table released.reports drop column reported_text');
  const { rows: tables } = await client.query(
    `select tablename from pg_tables where schemaname = 'released'`,
  );
  for (const { tablename } of tables)
    expectRows(
      await selectRows(`public.${tablename}`),
      await selectRows(`released.${tablename}`),
      tablename,
    );
});

test('a new device pulls every record from the migrated server', async () => {
  const device = await openTestDevice(server, user);
  await device.syncRecords();
  await expectExportedRecords(device.records);
});

test('the migrated device database keeps every record and pushes its unsent changes', async () => {
  const { addedId, editedId, deletedId } = unsentEntryIds;
  const diaryEntries = exportedRecords.diaryEntries
    .filter(({ id }) => id !== deletedId)
    .map((entry) => (entry.id === editedId ? { ...entry, meal: 'dinner' } : entry))
    .concat({ id: addedId, foodId: 'apple' });
  const device = await openTestDevice(server, user, server.clock, {
    databaseDump: readReleasedFile('device.sql'),
  });
  await expectExportedRecords(device.records, { ...exportedRecords, diaryEntries });
  expect(await countOutboxEntries(device.records.database)).toEqual({
    pendingCount: 3,
    rejectedCount: 0,
  });

  await device.syncRecords();
  const otherDevice = await openTestDevice(server, user);
  await otherDevice.syncRecords();
  await expectExportedRecords(otherDevice.records, { ...exportedRecords, diaryEntries });
});

test('the migrations erase a model-written task that quotes a score', async () => {
  const text = 'Восстановление — 38, отдохните';
  const insertTask = (dump) =>
    dump.replace(
      /\{"code": ?"walk", ?"value": ?20\}/,
      JSON.stringify({ code: 'custom', text: { en: text, ru: text } }),
    );
  const otherServer = await startTestServer({ databaseDump: insertTask(serverDump), timeMs });
  onTestFinished(() => otherServer.close());
  const newDevice = await openTestDevice(otherServer, user);
  await newDevice.syncRecords();
  const migratedDevice = await openTestDevice(otherServer, user, otherServer.clock, {
    databaseDump: insertTask(readReleasedFile('device.sql')),
  });
  for (const { records } of [newDevice, migratedDevice])
    expect((await records.listRecords('coachItems'))[0].suggestion.task).toEqual({
      code: 'custom',
    });
});

test('two upgraded devices keep the figures of past days and derive the later targets alike', async () => {
  const devices = [await openTestDevice(server, user), await openTestDevice(server, user)];
  for (const [index, date] of ['2027-01-08', '2027-01-10'].entries()) {
    await devices[index].syncRecords();
    await devices[index].records.runWrite((writer) => migrateTargetSnapshots(writer, date));
  }
  await devices[0].records.runWrite((writer) =>
    saveTargetEdit(writer, { inputs: { weightKg: 80 } }, '2027-01-09', timeMs),
  );
  for (const index of [0, 1, 0]) await devices[index].syncRecords();
  for (const { records } of devices) {
    for (const { date, targets } of exportedRecords.datedTargets)
      expect((await findTargets(records, date)).values).toEqual(targets.values);
    for (const date of ['2027-01-09', '2027-01-11'])
      expect((await findTargets(records, date)).values).toMatchObject({
        kcal: 1800,
        proteinG: 128,
      });
  }
});

test('every record of the export imports into a new account', async () => {
  const { session, stopSession } = await startTestSession(
    server,
    await server.createUser({ profile: null }),
  );
  onTestFinished(stopSession);
  const ignoreProgress = async () => undefined;
  const file = { name: 'export.json', bytes: Buffer.from(readReleasedFile('export.json')) };
  const plan = await previewImport(
    await readImportCandidates(file, {}, ignoreProgress),
    ignoreProgress,
  );
  expect(plan.skippedItems).toEqual([]);
  await runImport(plan, ignoreProgress);
  await syncNow();
  expect(await countOutboxEntries(session.records.database)).toEqual({
    pendingCount: 0,
    rejectedCount: 0,
  });
  for (const table of Object.keys(exportedRecords).filter((name) => name !== 'planGenerations')) {
    const keys = exportedRecords[table].map(
      (record) => syncRegistry.tables[table].getKey(record) ?? record.id,
    );
    expect(await session.records.listRecords(table), table).toHaveLength(new Set(keys).size);
  }
});
