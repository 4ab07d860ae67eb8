import {
  buildUserFoodIndex,
  HISTORY_ENTRY_COUNT,
  type UserFoodIndex,
} from '@tarelka/core/diary/addFood/userFoods';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { createCustomFood } from '@tarelka/core/food/foods/customFood';
import { and, desc, eq, not } from 'drizzle-orm';
import type { ServerContext } from '../../../serverModule';
import { listRecords } from '../../platform/sync/serverRecords';
import { diaryEntries } from '../entries/tables';

/** Reads the custom, favorite and recently logged foods that the app's own parse also uses. */
export async function loadUserFoodIndex(
  context: ServerContext,
  userId: string,
  catalog: Catalog,
): Promise<UserFoodIndex> {
  const { database } = context;
  const { name, foodId, content, inputMethod, isEstimate, photoMediaId } = diaryEntries;
  const [customRecords, favoriteRecords, entries] = await Promise.all([
    listRecords(database, context, 'customFoods', userId),
    listRecords(database, context, 'favoriteFoods', userId),
    database
      .select({ name, foodId, content, inputMethod, isEstimate, photoMediaId })
      .from(diaryEntries)
      .where(and(eq(diaryEntries.scopeId, userId), not(diaryEntries.deleted)))
      .orderBy(desc(diaryEntries.date), desc(diaryEntries.createdAt))
      .limit(HISTORY_ENTRY_COUNT),
  ]);
  const customFoods = customRecords.map(({ id, values }) => createCustomFood({ id, ...values }));
  const favoriteFoods = favoriteRecords.map(({ values }) => values.food);
  return buildUserFoodIndex({ customFoods, favoriteFoods, entries }, catalog);
}
