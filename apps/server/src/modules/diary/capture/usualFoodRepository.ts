import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { and, desc, eq, not } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { diaryEntries } from '../entries/tables';

const RECENT_ENTRY_COUNT = 300;
const MAX_FOOD_COUNT = 20;
const MIN_USE_COUNT = 2;

export interface UsualFood {
  name: string;
  grams: number;
}

/** Lists the foods that the user logged most often lately, each with its median portion. */
export async function listUsualFoods(database: Database, userId: string): Promise<UsualFood[]> {
  const entries = await database
    .select({ name: diaryEntries.name, content: diaryEntries.content })
    .from(diaryEntries)
    .where(and(eq(diaryEntries.scopeId, userId), not(diaryEntries.deleted)))
    .orderBy(desc(diaryEntries.date), desc(diaryEntries.createdAt))
    .limit(RECENT_ENTRY_COUNT);
  const portions = entries.flatMap(({ name, content: { portion } }) =>
    portion ? { name: name.en, grams: Math.round(getAmountGrams(portion.amount)) } : [],
  );
  return [...groupBy(portions, ({ name }) => name).values()]
    .filter((group) => group.length >= MIN_USE_COUNT)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_FOOD_COUNT)
    .flatMap(
      (group) =>
        group.sort((first, second) => first.grams - second.grams)[Math.floor(group.length / 2)] ??
        [],
    );
}
