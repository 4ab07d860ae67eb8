import { buildUserFoodIndex, HISTORY_ENTRY_COUNT } from '@tarelka/core/diary/addFood/userFoods';
import { indexCorrections } from '@tarelka/core/diary/capture/learnedCorrections';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { createCustomFood } from '@tarelka/core/food/foods/customFood';
import type { ParserOptions } from '@tarelka/core/food/parsing/parserTypes';
import { and, desc, eq, not } from 'drizzle-orm';
import type { ServerContext } from '../../../serverModule';
import { listRecords } from '../../platform/sync/serverRecords';
import { diaryEntries } from '../entries/tables';

/** Reads the user's foods and corrections, which the app's own parse also uses. */
export async function loadUserParserOptions(
  context: ServerContext,
  userId: string,
  catalog: Catalog,
): Promise<Pick<ParserOptions, 'userFoods' | 'usageCounts' | 'corrections'>> {
  const { database } = context;
  const { name, foodId, content, inputMethod, isEstimate, photoMediaId } = diaryEntries;
  const [customRecords, favoriteRecords, correctionRecords, entries] = await Promise.all([
    listRecords(database, context, 'customFoods', userId),
    listRecords(database, context, 'favoriteFoods', userId),
    listRecords(database, context, 'phraseCorrections', userId),
    database
      .select({ name, foodId, content, inputMethod, isEstimate, photoMediaId })
      .from(diaryEntries)
      .where(and(eq(diaryEntries.scopeId, userId), not(diaryEntries.deleted)))
      .orderBy(desc(diaryEntries.date), desc(diaryEntries.createdAt))
      .limit(HISTORY_ENTRY_COUNT),
  ]);
  const customFoods = customRecords.map(({ id, values }) => createCustomFood({ id, ...values }));
  const favoriteFoods = favoriteRecords.map(({ values }) => values.food);
  const corrections = correctionRecords.map(({ values }) => values);
  return {
    ...buildUserFoodIndex({ customFoods, favoriteFoods, entries }, catalog),
    corrections: indexCorrections(corrections, customFoods),
  };
}
