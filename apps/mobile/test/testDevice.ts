import { randomUUID } from 'node:crypto';
import type { Clock } from '@tarelka/core/platform/common/clock';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { openRecordRepository } from '../src/repositories/platform/sync/RecordRepository';
import { createApiClient } from '../src/services/platform/api/apiClient';
import { syncRecords } from '../src/services/platform/sync/syncRecords';
import { createSqlJsDriver } from './sqlJsDriver';

/** One device of `user` below the store layer: its own SQLite database and API client. */
export async function openTestDevice(
  server: { url: string },
  user: { id: string; token: string },
  clock: Clock = { getTime: () => Date.now() },
) {
  const connection = await createSqlJsDriver().openConnection('device.db');
  const records = await openRecordRepository(connection, {
    userId: user.id,
    registry: syncRegistry,
    clock,
    createId: () => randomUUID(),
  });
  const api = createApiClient({ baseUrl: server.url, token: user.token });
  return { records, api, syncRecords: () => syncRecords(records, api) };
}
