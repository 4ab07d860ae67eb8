import {
  mergeWeights,
  type LoggedWeight,
  type WeightReading,
} from '@tarelka/core/diary/progress/weights';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { SqlReader } from '../../../db/LocalDatabase';
import { listMetricValues } from '../../health/metrics/metricRepository';
import { HEALTH_SAMPLES_TOPIC } from '../../health/metrics/sampleRepository';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

export const WEIGHT_TOPICS = ['weights', HEALTH_SAMPLES_TOPIC];

/** Lists the weight records merged with the Health Connect readings, in date order. */
export async function listWeights(
  reader: SqlReader,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<LoggedWeight[]> {
  const [records, healthValues] = await Promise.all([
    reader.query<WeightReading & { id: string }>(
      'SELECT id, date, weightKg FROM weights WHERE NOT deleted AND date BETWEEN ? AND ?',
      [startDate, endDate],
    ),
    listMetricValues(reader, 'weight', startDate, endDate),
  ]);
  return mergeWeights(
    records,
    healthValues.map(({ date, value }) => ({ date, weightKg: value })),
  );
}

/** Creates or replaces the record of each reading's date. Returns the ids. */
export async function saveWeights(
  writer: RecordWriter,
  readings: readonly WeightReading[],
): Promise<string[]> {
  const records = await Promise.all(
    readings.map(async ({ date, weightKg }) => ({
      id: await writer.deriveId('weights', date),
      date,
      weightKg,
    })),
  );
  return writer.saveRecords('weights', records);
}
