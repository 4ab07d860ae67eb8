import type { Catalog } from '../../food/catalog/catalogTypes';
import { createNameSearch } from '../../food/catalog/nameSearch';
import { isStopWord, tokenizeText } from '../../food/catalog/tokenizer';
import type { Amount } from '../../food/foods/amount';
import { CUSTOM_FOOD_ID_PREFIX, updateServingAmount } from '../../food/foods/customFood';
import type { Food } from '../../food/foods/food';
import { type LocalizedText } from '../../platform/common/language';
import { createFoodDraft, type EntryDraft } from '../entries/entry';
import { createSnapshotFood } from '../entries/recentFoods';

/** About a month of a full diary; the cost stays constant as the history grows. */
export const HISTORY_ENTRY_COUNT = 300;

/** What search and the parser know about the user's own eating. */
export interface UserFoodIndex {
  /** Custom foods, and favorite or logged foods that the catalog lacks. */
  userFoods: Food[];
  usageCounts: Map<string, number>;
  lastAmounts: Map<string, Amount>;
}

interface UserFoodSources {
  customFoods: readonly Food[];
  favoriteFoods: readonly Food[];
  /** Newest first. */
  entries: readonly EntryDraft[];
}

export function buildUserFoodIndex(sources: UserFoodSources, catalog: Catalog): UserFoodIndex {
  const usageCounts = new Map<string, number>();
  const lastAmounts = new Map<string, Amount>();
  const snapshots = new Map(sources.favoriteFoods.map((food) => [food.id, food]));
  for (const entry of sources.entries) {
    const { foodId } = entry;
    if (!foodId) continue;
    usageCounts.set(foodId, (usageCounts.get(foodId) ?? 0) + 1);
    const food = lastAmounts.has(foodId) ? null : createSnapshotFood(entry);
    if (!food) continue;
    lastAmounts.set(foodId, food.defaultAmount);
    if (entry.inputMethod !== 'recipe' && !snapshots.has(foodId)) snapshots.set(foodId, food);
  }
  for (const food of sources.customFoods) {
    const amount = lastAmounts.get(food.id);
    if (amount) lastAmounts.set(food.id, updateServingAmount(amount, food));
  }
  const externalFoods = [...snapshots.values()].filter(
    ({ id }) => !id.startsWith(CUSTOM_FOOD_ID_PREFIX) && !catalog.getFood(id),
  );
  return { userFoods: [...sources.customFoods, ...externalFoods], usageCounts, lastAmounts };
}

/** Gives repeats of custom foods their current figures and serving, and drops the deleted ones. */
export function refreshCustomDrafts(
  drafts: readonly EntryDraft[],
  customFoods: readonly Food[],
): EntryDraft[] {
  const foodsById = new Map(customFoods.map((food) => [food.id, food]));
  return drafts.flatMap((draft) => {
    if (!draft.foodId?.startsWith(CUSTOM_FOOD_ID_PREFIX)) return draft;
    const food = foodsById.get(draft.foodId);
    if (!food) return [];
    const { portion } = draft.content;
    return portion?.ingredients.length === 0
      ? createFoodDraft(food, updateServingAmount(portion.amount, food), draft.inputMethod)
      : draft;
  });
}

/** Indexes a short list once. The result finds the items whose name has every word of a query. */
export function createNameFilter<Item extends { name: LocalizedText }>(
  items: readonly Item[],
): (query: string) => Item[] {
  const searchItems = createNameSearch(items, ({ name }) => Object.values(name));
  return (query) => (tokenizeText(query).every(isStopWord) ? [] : searchItems(query));
}
