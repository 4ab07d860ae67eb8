import {
  getDayStartMs,
  HEALTH_DATA_TYPES,
  isValidSample,
  type DailyValue,
  type HealthDataType,
  type HealthSample,
  type HrvMethod,
  type SessionMeasurements,
  type SleepStageInterval,
} from '@tarelka/core/health/metrics/samples';
import type { ActivityType } from '@tarelka/core/health/workouts/activity';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { SqlReader, SqlTransaction } from '../../../db/LocalDatabase';
import { DEVICE_WEIGHTS_TOPIC } from '../../diary/progress/weightRepository';
import { DEVICE_ACTIVITY_TOPIC } from '../../diary/targets/dayTargetRepository';

export const HEALTH_SAMPLES_TOPIC = 'healthSamples';
const INSERT_CHUNK_SIZE = 2000;

type SampleTuple = [
  id: string,
  type: HealthDataType,
  date: LocalDate,
  startMs: number,
  endMs: number,
  value: number,
  stages: SleepStageInterval[] | null,
  activityType: ActivityType | null,
  measurements: SessionMeasurements | null,
  hrvMethod: HrvMethod | null,
  bucketKcal: number[] | null,
];

/** Reads one JSON value, because a month has thousands of HRV readings and each row has a cost. */
export async function listSamples(
  reader: SqlReader,
  types: readonly HealthDataType[],
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<HealthSample[]> {
  const [row] = await reader.query<{ samples: string }>(
    `SELECT json_group_array(
       json_array(id, type, date, start_ms, end_ms, value, json(stages), activity_type,
         json(measurements), hrv_method, json(bucket_kcal))) AS samples
     FROM health_samples
     WHERE type IN (SELECT value FROM json_each(?)) AND date BETWEEN ? AND ?`,
    [JSON.stringify(types), startDate, endDate],
  );
  return (JSON.parse(row?.samples ?? '[]') as SampleTuple[]).map(
    ([
      id,
      type,
      date,
      startMs,
      endMs,
      value,
      stages,
      activityType,
      measurements,
      hrvMethod,
      bucketKcal,
    ]) => ({
      id,
      type,
      date,
      startMs,
      endMs,
      value,
      stages: stages ?? undefined,
      activityType: activityType ?? undefined,
      measurements: measurements ?? undefined,
      hrvMethod: hrvMethod ?? undefined,
      bucketKcal: bucketKcal ?? undefined,
    }),
  );
}

/** Returns the subset of `dates` that has a sample of any type. */
export async function filterDataDates(
  reader: SqlReader,
  dates: readonly LocalDate[],
): Promise<LocalDate[]> {
  const rows = await reader.query<{ date: LocalDate }>(
    `SELECT dates.value AS date FROM json_each(?) AS dates
     WHERE EXISTS (
       SELECT 1 FROM health_samples
       WHERE type IN (SELECT value FROM json_each(?)) AND health_samples.date = dates.value)`,
    [JSON.stringify(dates), JSON.stringify(HEALTH_DATA_TYPES)],
  );
  return rows.map(({ date }) => date);
}

/** Lists the mean or the latest value of each date, in date order. */
export function listDailyValues(
  reader: SqlReader,
  type: HealthDataType,
  aggregation: 'mean' | 'latest',
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyValue[]> {
  // With max(), SQLite takes a bare column from the row that holds the maximum.
  const columns = aggregation === 'mean' ? 'avg(value) AS value' : 'value, max(end_ms)';
  return reader.query(
    `SELECT date, value FROM (
       SELECT date, ${columns} FROM health_samples
       WHERE type = ? AND date BETWEEN ? AND ? GROUP BY date)
     ORDER BY date`,
    [type, startDate, endDate],
  );
}

/** Inserts or replaces samples by id. An invalid reading deletes its earlier version. */
export async function upsertSamples(
  transaction: SqlTransaction,
  samples: readonly HealthSample[],
): Promise<void> {
  await deleteSamples(
    transaction,
    samples.filter((sample) => !isValidSample(sample)).map(({ id }) => id),
  );
  for (const chunk of splitIntoChunks(samples.filter(isValidSample), INSERT_CHUNK_SIZE)) {
    await transaction.query(
      `INSERT OR REPLACE INTO health_samples
       SELECT value ->> 'type', value ->> 'date', value ->> 'id', value ->> 'startMs',
         value ->> 'endMs', value ->> 'value', value ->> 'stages', value ->> 'activityType',
         value ->> 'measurements', value ->> 'hrvMethod', value ->> 'bucketKcal'
       FROM json_each(?)`,
      [JSON.stringify(chunk)],
    );
  }
}

export async function deleteSamples(
  transaction: SqlTransaction,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.query(
    'DELETE FROM health_samples WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

/** Deletes the samples of `types` that start on or after `startDate`. */
export async function deleteSamplesFrom(
  transaction: SqlTransaction,
  types: readonly HealthDataType[],
  startDate: LocalDate,
): Promise<void> {
  await transaction.query(
    `DELETE FROM health_samples
     WHERE type IN (SELECT value FROM json_each(?)) AND date >= ? AND start_ms >= ?`,
    [JSON.stringify(types), startDate, getDayStartMs(startDate)],
  );
}

/** Deletes the samples of `types` dated before `date`, or all of them without `date`. */
export async function deleteSamplesOfTypes(
  transaction: SqlTransaction,
  types: readonly HealthDataType[],
  date: LocalDate = '9999-12-31',
): Promise<void> {
  await transaction.query(
    'DELETE FROM health_samples WHERE type IN (SELECT value FROM json_each(?)) AND date < ?',
    [JSON.stringify(types), date],
  );
}

export function markSamplesChanged(transaction: SqlTransaction): void {
  transaction.markChanged(HEALTH_SAMPLES_TOPIC);
  transaction.markChanged(DEVICE_WEIGHTS_TOPIC);
  transaction.markChanged(DEVICE_ACTIVITY_TOPIC);
}
