import { createCustomFood } from '@tarelka/core/food/foods/customFood';
import { type Food } from '@tarelka/core/food/foods/food';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useCustomFoods = defineLocalQuery({
  topics: ['customFoods'],
  load: async (records): Promise<Food[]> =>
    (await records.listRecords('customFoods', { orderBy: 'rowid DESC' })).map(createCustomFood),
});

export const useFavoriteFoods = defineLocalQuery({
  topics: ['favoriteFoods'],
  load: async (records): Promise<Food[]> =>
    (await records.listRecords('favoriteFoods')).map(({ food }) => food),
});

export function setFoodFavorite(food: Food, isFavorite: boolean): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    if (isFavorite) await writer.saveRecords('favoriteFoods', [{ food }]);
    else
      await writer.deleteRecords('favoriteFoods', [
        await writer.deriveId('favoriteFoods', { food }),
      ]);
  });
}
