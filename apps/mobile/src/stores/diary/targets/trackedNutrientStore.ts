import {
  normalizeTrackedNutrients,
  type TrackedNutrient,
} from '@tarelka/core/diary/targets/trackedNutrients';
import { pickChangedFields } from '@tarelka/core/platform/common/changedFields';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useTrackedNutrients = defineLocalQuery({
  topics: ['trackedNutrients'],
  load: async (records) => normalizeTrackedNutrients(await records.listRecords('trackedNutrients')),
});

/** Creates the record of `values.nutrient`, or writes the fields that differ from `original`. */
export async function saveTrackedNutrient(
  values: TrackedNutrient,
  original: (TrackedNutrient & { id: string }) | undefined,
): Promise<void> {
  await getSession().records.runWrite(async (writer) => {
    if (!original) return writer.saveRecords('trackedNutrients', [values]);
    await writer.restoreRecords('trackedNutrients', [original.id]);
    return writer.updateRecord(
      'trackedNutrients',
      original.id,
      pickChangedFields(original, values),
    );
  });
}
