import { diaryEntrySchema } from '@tarelka/core/diary/entries/entry';
import { pullEndpoint, SYNC_VERSION } from '@tarelka/core/platform/sync/protocol';
import { createSyncRegistry } from '@tarelka/core/platform/sync/registry';
import { defineSyncTable } from '@tarelka/core/platform/sync/tableDefinition';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { openTestDevice } from '../../../../test/testDevice';
import { countOutboxEntries } from '../../../repositories/platform/sync/outbox';
import { syncRecords } from './syncRecords';

function createRegistry(tables, schema) {
  const diaryEntries = defineSyncTable({ scopes: ['user'], schema, isHistory: true });
  return createSyncRegistry({ ...tables, diaryEntries });
}

// The older version lacks a table, a field and two nested keys.
const { checkIns, ...olderTables } = syncRegistry.tables;
const olderRegistry = createRegistry(olderTables, diaryEntrySchema.omit({ isEstimate: true }));
const newerRegistry = createRegistry(
  syncRegistry.tables,
  diaryEntrySchema.extend({
    isEstimate: z.boolean().default(false),
    content: z.object({
      ...diaryEntrySchema.shape.content.shape,
      plate: z
        .object({ color: z.string(), diameterCm: z.number().default(24) })
        .nullable()
        .default(null),
    }),
  }),
);

const server = await startTestServer({
  environment: { MIN_CLIENT_VERSION: String(SYNC_VERSION) },
  overrides: { syncRegistry: newerRegistry },
});
afterAll(() => server.close());

const sampleEntry = createSampleEntry();
const plate = { color: 'blue', diameterCm: 30 };

async function createDevices() {
  const user = await server.createUser();
  const newer = await openTestDevice(server, user, server.clock, { registry: newerRegistry });
  const older = await openTestDevice(server, user, server.clock, { registry: olderRegistry });
  const [id] = await newer.records.runWrite(async (writer) => {
    await writer.saveRecords('checkIns', [{ date: '2026-06-01', acceptedKcal: 2000 }]);
    await writer.saveRecords('weights', [{ date: '2026-06-01', weightKg: 70 }]);
    const content = { ...sampleEntry.content, plate };
    return writer.saveRecords('diaryEntries', [{ ...sampleEntry, isEstimate: true, content }]);
  });
  await newer.syncRecords();
  await older.syncRecords();
  return { newer, older, id };
}

test('an edit on an older version keeps the fields and nested keys of a newer one', async () => {
  const { newer, older, id } = await createDevices();
  const content = { portion: null, nutrients: { ...sampleEntry.content.nutrients, kcal: 999 } };
  await older.records.runWrite((writer) => writer.updateRecord('diaryEntries', id, { content }));
  await older.syncRecords();
  await newer.syncRecords();
  expect(await newer.records.findRecord('diaryEntries', id)).toMatchObject({
    isEstimate: true,
    content: { ...content, plate },
  });
});

test('an older version refills a restored server with the keys that it does not know', async () => {
  const { older, id } = await createDevices();
  const database = server.context.database.$client;
  await database.query(
    `delete from diary_entries where id = '${id}'; insert into snapshot_restores default values`,
  );
  server.clock.advanceTime(60_000);
  await older.syncRecords();
  const { rows } = await database.query(
    'select is_estimate, content from diary_entries where id = $1',
    [id],
  );
  expect(rows).toMatchObject([{ is_estimate: true, content: { plate } }]);
});

test('after an update, an unsent record is read with the new defaults and syncs', async () => {
  const { newer, older } = await createDevices();
  const [id] = await older.records.runWrite((writer) =>
    writer.saveRecords('diaryEntries', [createSampleEntry()]),
  );
  const updated = await older.openWithRegistry(newerRegistry);
  const expected = { isEstimate: false, content: { ...sampleEntry.content, plate: null } };
  expect(await updated.records.findRecord('diaryEntries', id)).toMatchObject(expected);
  await updated.syncRecords();
  await newer.syncRecords();
  expect(await newer.records.findRecord('diaryEntries', id)).toMatchObject(expected);
});

test('an update pulls only the tables that changed', async () => {
  const { older } = await createDevices();
  const updated = await older.openWithRegistry(newerRegistry);
  const pulledTables = [];
  await syncRecords(updated.records, {
    async callEndpoint(endpoint, input) {
      const page = await updated.api.callEndpoint(endpoint, input);
      pulledTables.push(...page.records.map(({ table }) => table));
      return page;
    },
  });
  expect(pulledTables).toEqual(['checkIns', 'diaryEntries']);
  expect(await updated.records.listRecords('checkIns')).toMatchObject([{ acceptedKcal: 2000 }]);
});

test.each([
  [undefined, 426, 'update_required'],
  [SYNC_VERSION + 1, 503, 'server_outdated'],
])('clientVersion %s gets %i %s and keeps its data', async (clientVersion, status, code) => {
  const { older, id } = await createDevices();
  await older.records.runWrite((writer) =>
    writer.updateRecord('diaryEntries', id, { meal: 'snack' }),
  );
  const api = {
    callEndpoint: (endpoint, { body }) =>
      older.api.callEndpoint(endpoint, { body: { ...body, clientVersion } }),
  };
  await expect(syncRecords(older.records, api)).rejects.toMatchObject({ status, code });
  await expect(api.callEndpoint(pullEndpoint, { body: { cursors: {} } })).rejects.toMatchObject({
    code,
  });
  expect(await countOutboxEntries(older.records.database)).toEqual({
    pendingCount: 1,
    rejectedCount: 0,
  });
});
