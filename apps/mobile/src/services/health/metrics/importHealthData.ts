import type { HealthSource } from '@tarelka/core/health/metrics/HealthSource';
import { HEALTH_DATA_TYPES } from '@tarelka/core/health/metrics/samples';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import type { LocalDatabase, SqlTransaction } from '../../../db/LocalDatabase';
import {
  patchChangeTokens,
  patchConnection,
  readChangeTokens,
  readConnection,
  type HealthConnection,
} from '../../../repositories/health/metrics/connectionRepository';
import {
  deleteSamples,
  deleteSamplesFrom,
  deleteSamplesOfTypes,
  listSamples,
  markSamplesChanged,
  upsertSamples,
} from '../../../repositories/health/metrics/sampleRepository';
import { readUpdates, type ReadWindow, type TypeUpdate } from './readUpdates';

const RETENTION_DAY_COUNT = 400;
const MIN_IMPORT_INTERVAL_MS = MINUTE_MS;
const RATE_LIMIT_BACKOFF_MS = 15 * MINUTE_MS;

/** Stores the current permissions and deletes the cached data of each revoked type. */
async function updatePermissions(
  database: LocalDatabase,
  source: HealthSource,
): Promise<HealthConnection> {
  const previous = await readConnection(database);
  const provider = await source.getProvider();
  const availability = await source.getAvailability();
  const grantedTypes =
    availability === 'available' && !previous.isDisconnected ? await source.listGrantedTypes() : [];
  if (
    provider === previous.provider &&
    availability === previous.availability &&
    grantedTypes.join() === previous.grantedTypes.join()
  )
    return previous;
  return database.runTransaction(async (transaction) => {
    // A provider that waits for an update has revoked nothing.
    if (availability === 'available') {
      const revokedTypes = HEALTH_DATA_TYPES.filter((type) => !grantedTypes.includes(type));
      await deleteSamplesOfTypes(transaction, revokedTypes);
      await patchChangeTokens(
        transaction,
        Object.fromEntries(revokedTypes.map((type) => [type, undefined])),
      );
    }
    await patchConnection(transaction, {
      provider,
      availability,
      grantedTypes,
      lastImportMs: null,
      failure: null,
    });
    markSamplesChanged(transaction);
    return readConnection(transaction);
  });
}

function isImportDue({ failure, lastImportMs }: HealthConnection, timeMs: number): boolean {
  if (failure?.code === 'health_rate_limited')
    return Math.abs(timeMs - failure.timeMs) >= RATE_LIMIT_BACKOFF_MS;
  return (
    failure !== null ||
    lastImportMs === null ||
    Math.abs(timeMs - lastImportMs) >= MIN_IMPORT_INTERVAL_MS
  );
}

async function storeUpdates(
  transaction: SqlTransaction,
  updates: readonly TypeUpdate[],
  readWindow: ReadWindow,
): Promise<void> {
  await deleteSamplesFrom(
    transaction,
    updates.filter(({ isFullRead }) => isFullRead).map(({ type }) => type),
    readWindow.startDate,
  );
  await upsertSamples(
    transaction,
    updates.flatMap(({ upsertedSamples }) => upsertedSamples),
  );
  await deleteSamples(
    transaction,
    updates.flatMap(({ deletedIds }) => deletedIds),
  );
  await deleteSamplesOfTypes(
    transaction,
    HEALTH_DATA_TYPES,
    addDays(readWindow.endDate, -RETENTION_DAY_COUNT),
  );
  await patchChangeTokens(
    transaction,
    Object.fromEntries(updates.map(({ type, nextToken }) => [type, nextToken])),
  );
  markSamplesChanged(transaction);
}

/**
 * Checks the permissions and copies new data from `source` in one transaction. A failure is stored
 * in the connection state. Unless `isForced`, reads are skipped shortly after an import or a rate
 * limit.
 */
export async function importHealthData(
  database: LocalDatabase,
  source: HealthSource,
  timeMs: number,
  isForced = false,
): Promise<void> {
  const endDate = getLocalDate(timeMs);
  const readWindow = { startDate: addDays(endDate, 1 - source.historyDayCount), endDate };
  try {
    const connection = await updatePermissions(database, source);
    if (connection.grantedTypes.length === 0 || !(isForced || isImportDue(connection, timeMs)))
      return;
    const tokens = await readChangeTokens(database);
    // A session's distance and heart rate can arrive or be granted without a change of the session.
    if (isForced) delete tokens.exercise;
    const energySamples = await listSamples(
      database,
      ['activeKcal'],
      readWindow.startDate,
      endDate,
    );
    const { updates, errorCode } = await readUpdates(
      source,
      connection.grantedTypes,
      { tokens, energySamples },
      readWindow,
    );
    await database.runTransaction(async (transaction) => {
      await storeUpdates(transaction, updates, readWindow);
      await patchConnection(
        transaction,
        errorCode
          ? { failure: { code: errorCode, timeMs } }
          : { lastImportMs: timeMs, failure: null },
      );
    });
  } catch (error) {
    await database.runTransaction((transaction) =>
      patchConnection(transaction, { failure: { code: getErrorCode(error), timeMs } }),
    );
  }
}
