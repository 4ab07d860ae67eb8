import { getErrorCode } from '@tarelka/core/api/errors';
import { MINUTE_MS } from '@tarelka/core/common/clock';
import { addDays, getLocalDate, type LocalDate } from '@tarelka/core/common/dates';
import type { HealthSource } from '@tarelka/core/health/HealthSource';
import {
  createDailyTotalSample,
  getDayStartMs,
  HEALTH_DATA_TYPES,
  isDailyTotalType,
  type HealthDataType,
  type RecordedType,
} from '@tarelka/core/health/samples';
import type { LocalDatabase } from '../../db/LocalDatabase';
import {
  patchChangeTokens,
  patchConnection,
  readChangeTokens,
  readConnection,
  type HealthConnection,
} from '../../repositories/health/connectionRepository';
import {
  deleteSamples,
  deleteSamplesFrom,
  deleteSamplesOfTypes,
  HEALTH_SAMPLES_TOPIC,
  upsertSamples,
} from '../../repositories/health/sampleRepository';

const RETENTION_DAY_COUNT = 400;
const MIN_IMPORT_INTERVAL_MS = MINUTE_MS;
const RATE_LIMIT_BACKOFF_MS = 15 * MINUTE_MS;

/** Returns false when `type` has no usable change token. */
async function importChanges(
  database: LocalDatabase,
  source: HealthSource,
  type: RecordedType,
): Promise<boolean> {
  const token = (await readChangeTokens(database))[type];
  const changes = token && (await source.readChanges(type, token));
  if (!changes) return false;
  await database.runTransaction(async (transaction) => {
    await upsertSamples(transaction, changes.upsertedSamples);
    await deleteSamples(transaction, changes.deletedIds);
    await patchChangeTokens(transaction, { [type]: changes.nextToken });
  });
  return true;
}

/** Replaces the cached samples of the dates that the source can read. */
async function importWindow(
  database: LocalDatabase,
  source: HealthSource,
  type: HealthDataType,
  today: LocalDate,
): Promise<void> {
  const startDate = addDays(today, 1 - source.historyDayCount);
  const startMs = getDayStartMs(startDate);
  // The token comes first, so that a record written during the read is not missed.
  const token = isDailyTotalType(type) ? undefined : await source.createChangeToken(type);
  const samples = isDailyTotalType(type)
    ? (await source.readDailyTotals(type, startDate, today)).map((total) =>
        createDailyTotalSample(type, total),
      )
    : await source.readSamples(type, startMs, getDayStartMs(addDays(today, 1)));
  await database.runTransaction(async (transaction) => {
    await deleteSamplesFrom(transaction, type, startMs);
    await upsertSamples(transaction, samples);
    await patchChangeTokens(transaction, { [type]: token });
  });
}

/** Stores the current permissions and deletes the cached data of each revoked type. */
async function updatePermissions(
  database: LocalDatabase,
  source: HealthSource,
): Promise<HealthConnection> {
  const previous = await readConnection(database);
  const availability = await source.getAvailability();
  const grantedTypes =
    availability === 'available' && !previous.isDisconnected ? await source.listGrantedTypes() : [];
  if (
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
      availability,
      grantedTypes,
      lastImportMs: null,
      failure: null,
    });
    transaction.markChanged(HEALTH_SAMPLES_TOPIC);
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

/** Imports each type in its own transaction; only a rate limit stops the remaining types. */
async function importTypes(
  database: LocalDatabase,
  source: HealthSource,
  types: readonly HealthDataType[],
  today: LocalDate,
): Promise<void> {
  const errors: unknown[] = [];
  for (const type of types) {
    try {
      if (isDailyTotalType(type) || !(await importChanges(database, source, type)))
        await importWindow(database, source, type, today);
    } catch (error) {
      if (getErrorCode(error) === 'health_rate_limited') throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/**
 * Checks the permissions and copies new data from `source`. A failure is stored in the connection
 * state. Unless `isForced`, reads are skipped shortly after an import or a rate limit.
 */
export async function importHealthData(
  database: LocalDatabase,
  source: HealthSource,
  timeMs: number,
  isForced = false,
): Promise<void> {
  const today = getLocalDate(timeMs);
  let outcome: Partial<HealthConnection> = { lastImportMs: timeMs, failure: null };
  try {
    const connection = await updatePermissions(database, source);
    if (!isForced && !isImportDue(connection, timeMs)) return;
    await importTypes(database, source, connection.grantedTypes, today);
  } catch (error) {
    outcome = { failure: { code: getErrorCode(error), timeMs } };
  }
  await database.runTransaction(async (transaction) => {
    await deleteSamplesOfTypes(
      transaction,
      HEALTH_DATA_TYPES,
      addDays(today, -RETENTION_DAY_COUNT),
    );
    await patchConnection(transaction, outcome);
    // Reported once, so that no score is shown from half of an import.
    transaction.markChanged(HEALTH_SAMPLES_TOPIC);
  });
}
