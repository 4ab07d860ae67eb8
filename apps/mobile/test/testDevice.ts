import { randomUUID } from 'node:crypto';
import type { Clock } from '@tarelka/core/platform/common/clock';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { openRecordRepository } from '../src/repositories/platform/sync/RecordRepository';
import { createApiClient } from '../src/services/platform/api/apiClient';
import { syncRecords } from '../src/services/platform/sync/syncRecords';
import { createSqlJsDriver } from './sqlJsDriver';

/**
 * One device of `user` below the store layer: its own SQLite database and API client. Without a
 * clock, its time is that of its last pull.
 */
export async function openTestDevice(
  server: { url: string; clock?: Clock },
  user: { id: string; token: string },
  clock: Clock = server.clock ?? { getTime: () => 0 },
  { registry: initialRegistry = syncRegistry, databaseDump = '' } = {},
) {
  const connection = await createSqlJsDriver().openConnection('device.db');
  await connection.executeScript(databaseDump);
  const api = createApiClient({ baseUrl: server.url, token: user.token });

  /** Opens the same database as an app version with `registry` would. */
  async function openWithRegistry(registry: typeof syncRegistry) {
    const environment = { userId: user.id, registry, clock, createId: () => randomUUID() };
    const records = await openRecordRepository(connection, environment);
    return { records, api, syncRecords: () => syncRecords(records, api) };
  }
  return { ...(await openWithRegistry(initialRegistry)), openWithRegistry };
}
