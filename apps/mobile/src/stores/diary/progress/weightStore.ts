import {
  findContradictingWeight,
  OUTLIER_RADIUS_DAYS,
} from '@tarelka/core/diary/progress/weightOutliers';
import type { WeightReading } from '@tarelka/core/diary/progress/weights';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import {
  listWeights,
  saveWeights,
  WEIGHT_TOPICS,
} from '../../../repositories/diary/progress/weightRepository';
import { getServices } from '../../platform/common/servicesStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

/** `useWeights(endDate, startDate?)` lists weights newest first, by default the whole history. */
export const useWeights = defineLocalQuery({
  topics: WEIGHT_TOPICS,
  load: async ({ database }, endDate: LocalDate, startDate: LocalDate = '1900-01-01') =>
    (await listWeights(database, startDate, endDate, getServices().listDeviceWeights)).reverse(),
});

/** Saves `reading` in place of the records of its date and of `previousDate`, with an undo toast. */
export async function logWeight(
  reading: WeightReading,
  previousDate: LocalDate = reading.date,
): Promise<void> {
  const { records } = getSession();
  const { ids, replacedRecords } = await records.runWrite(async (writer) => {
    const storedRecords = await writer.listRecords('weights', {
      where: 'date IN (?, ?)',
      parameters: [reading.date, previousDate],
    });
    await writer.deleteRecords(
      'weights',
      storedRecords.map(({ id }) => id),
    );
    return { ids: await saveWeights(writer, [reading]), replacedRecords: storedRecords };
  });
  showToast({
    message: i18n.t('progress:weight.saved'),
    onUndo: () =>
      records.runWrite(async (writer) => {
        await writer.deleteRecords('weights', ids);
        await saveWeights(writer, replacedRecords);
      }),
  });
}

/** Returns a stored weight that makes `reading` implausible, other than the one of `ignoredDate`. */
export async function findWeightConflict(
  reading: WeightReading,
  ignoredDate?: LocalDate,
): Promise<WeightReading | null> {
  const weights = await listWeights(
    getSession().records.database,
    addDays(reading.date, -OUTLIER_RADIUS_DAYS),
    addDays(reading.date, OUTLIER_RADIUS_DAYS),
    getServices().listDeviceWeights,
  );
  return findContradictingWeight(
    reading,
    weights.filter(({ date }) => date !== ignoredDate),
  );
}
