import { createCustomFood } from '@tarelka/core/food/foods/customFood';
import { type Food } from '@tarelka/core/food/foods/food';
import type { RecordValues } from '@tarelka/core/platform/sync/registry';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useCustomFoods = defineLocalQuery({
  topics: ['customFoods'],
  load: async (records): Promise<Food[]> =>
    (await records.listRecords('customFoods', { orderBy: 'rowid DESC' })).map(createCustomFood),
});

export const useCustomFoodRecord = defineLocalQuery({
  topics: ['customFoods'],
  load: (records, id: string) => records.findRecord('customFoods', id),
});

export const useFavoriteFoods = defineLocalQuery({
  topics: ['favoriteFoods'],
  load: async (records): Promise<Food[]> =>
    (await records.listRecords('favoriteFoods')).map(({ food }) => food),
});

export async function insertCustomFood(values: RecordValues<'customFoods'>): Promise<Food> {
  const { records } = getSession();
  const record = { ...values, id: records.environment.createId() };
  await records.runWrite((writer) => writer.saveRecords('customFoods', [record]));
  return createCustomFood(record);
}

export function setFoodFavorite(food: Food, isFavorite: boolean): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    if (isFavorite) await writer.saveRecords('favoriteFoods', [{ food }]);
    else
      await writer.deleteRecords('favoriteFoods', [
        await writer.deriveId('favoriteFoods', { food }),
      ]);
  });
}
