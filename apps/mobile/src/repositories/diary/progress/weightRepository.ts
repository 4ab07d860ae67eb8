import {
  markWeightOutliers,
  OUTLIER_RADIUS_DAYS,
} from '@tarelka/core/diary/progress/weightOutliers';
import {
  mergeWeights,
  type LoggedWeight,
  type WeightReading,
} from '@tarelka/core/diary/progress/weights';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { SqlReader } from '../../../db/LocalDatabase';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

export const DEVICE_WEIGHTS_TOPIC = 'deviceWeights';
export const WEIGHT_TOPICS = ['weights', DEVICE_WEIGHTS_TOPIC];

/** Lists the readings that were imported from the phone's health data. */
export type DeviceWeightReader = (
  reader: SqlReader,
  startDate: LocalDate,
  endDate: LocalDate,
) => Promise<WeightReading[]>;

/** Lists the weight records merged with the device's readings, in date order, with outliers marked. */
export async function listWeights(
  reader: SqlReader,
  startDate: LocalDate,
  endDate: LocalDate,
  listDeviceWeights: DeviceWeightReader,
): Promise<LoggedWeight[]> {
  const paddedRange = [
    addDays(startDate, -OUTLIER_RADIUS_DAYS),
    addDays(endDate, OUTLIER_RADIUS_DAYS),
  ] as const;
  const [records, deviceWeights] = await Promise.all([
    reader.query<WeightReading & { id: string }>(
      'SELECT id, date, weightKg FROM weights WHERE NOT deleted AND date BETWEEN ? AND ?',
      paddedRange,
    ),
    listDeviceWeights(reader, ...paddedRange),
  ]);
  return markWeightOutliers(mergeWeights(records, deviceWeights)).filter(
    ({ date }) => date >= startDate && date <= endDate,
  );
}

/** Creates or replaces the record of each reading's date. Returns the ids. */
export function saveWeights(
  writer: RecordWriter,
  readings: readonly WeightReading[],
): Promise<string[]> {
  return writer.saveRecords('weights', readings);
}
