import {
  savedMealSchema,
  type SavedMeal,
  type SavedMealValues,
} from '@tarelka/core/diary/entries/savedMeal';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import { getCurrentTime } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { deleteRecordsWithUndo } from '../../platform/sync/recordActions';

/** Lists the newest first. */
export const useSavedMeals = defineLocalQuery({
  topics: ['savedMeals'],
  load: (records): Promise<SavedMeal[]> =>
    records.listRecords('savedMeals', { orderBy: 'createdAt DESC' }),
});

export async function createSavedMeal(values: Omit<SavedMealValues, 'createdAt'>): Promise<void> {
  const { records } = getSession();
  // Parsing drops the fields of `items` that belong only to a diary entry.
  const savedMeal = savedMealSchema.parse({
    ...values,
    createdAt: formatInstant(getCurrentTime()),
  });
  const ids = await records.runWrite((writer) => writer.saveRecords('savedMeals', [savedMeal]));
  showToast({
    message: i18n.t('diary:savedMeal.saved', { name: values.name }),
    onUndo: () => records.runWrite((writer) => writer.deleteRecords('savedMeals', ids)),
  });
}

export function deleteSavedMeal({ id, name }: SavedMeal): Promise<void> {
  return deleteRecordsWithUndo('savedMeals', [id], i18n.t('diary:deleted', { name }));
}
