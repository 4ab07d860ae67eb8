import type { Food } from '../../food/foods/food';
import { groupBy } from '../../platform/common/collections';
import { addDays } from '../../platform/common/dates';
import type { DiaryEntryValues, DiarySection, EntryDraft } from '../entries/entry';
import { revertIngredientEdits } from '../entries/ingredientEdits';
import { createRepeatDraft, getFoodKey } from '../entries/recentFoods';
import type { SavedMeal } from '../entries/savedMeal';
import { refreshCustomDrafts } from './userFoods';

const MIN_COMBINATION_DAY_COUNT = 3;
/** Bounds the pairwise comparison of days. */
const COMPARED_DAY_COUNT = 21;

/** Several foods that one tap logs. */
export type MealOffer = { id: string; drafts: EntryDraft[] } & (
  { kind: 'saved'; savedMeal: SavedMeal } | { kind: 'yesterday' | 'frequent' }
);

interface OfferSources {
  /** Newest first. */
  entries: readonly DiaryEntryValues[];
  savedMeals: readonly SavedMeal[];
  customFoods: readonly Food[];
}

/** A custom food takes its current figures, and keeps the snapshot once it is deleted. */
function createDrafts(items: SavedMeal['items'], customFoods: readonly Food[]): EntryDraft[] {
  return items
    .map(createRepeatDraft)
    .map((draft) => refreshCustomDrafts([draft], customFoods)[0] ?? draft);
}

export function createSavedMealOffer(
  savedMeal: SavedMeal,
  customFoods: readonly Food[],
): MealOffer {
  return {
    id: savedMeal.id,
    kind: 'saved',
    savedMeal,
    drafts: createDrafts(savedMeal.items, customFoods),
  };
}

/** Finds the combination that would have saved the most taps, as it was last logged. */
function findFrequentCombination(days: readonly DiaryEntryValues[][]): DiaryEntryValues[] {
  const keySets = days.map((entries) => new Set(entries.map(getFoodKey)));
  let best = { keys: [] as string[], dayIndex: 0, savedTapCount: 0 };
  for (const [index, firstKeys] of keySets.entries()) {
    for (const secondKeys of keySets.slice(index + 1)) {
      const keys = [...firstKeys].filter((key) => secondKeys.has(key));
      if (keys.length < 2) continue;
      const hasKeys = (dayKeys: Set<string>): boolean => keys.every((key) => dayKeys.has(key));
      const dayCount = keySets.filter(hasKeys).length;
      const savedTapCount = dayCount * (keys.length - 1);
      if (dayCount >= MIN_COMBINATION_DAY_COUNT && savedTapCount > best.savedTapCount)
        best = { keys, dayIndex: keySets.findIndex(hasKeys), savedTapCount };
    }
  }
  return (days[best.dayIndex] ?? []).filter((entry) => best.keys.includes(getFoodKey(entry)));
}

function getContentKey({ drafts }: MealOffer): string {
  return drafts
    .map((draft) => `${getFoodKey(draft)}:${draft.content.nutrients.kcal}`)
    .sort()
    .join();
}

/** Lists a section's saved meals, the previous day's meal and its usual combination, each once. */
export function listMealOffers(
  { entries, savedMeals, customFoods }: OfferSources,
  { date, meal }: DiarySection,
): MealOffer[] {
  const entriesByDate = groupBy(
    entries.filter((entry) => entry.meal === meal && entry.date < date).reverse(),
    (entry) => entry.date,
  );
  const latestDays = [...entriesByDate.values()].slice(-COMPARED_DAY_COUNT).reverse();
  const frequentEntries = findFrequentCombination(latestDays).map(revertIngredientEdits);
  const offers: MealOffer[] = [
    ...savedMeals
      .filter((savedMeal) => savedMeal.meal === meal)
      .map((savedMeal) => createSavedMealOffer(savedMeal, customFoods)),
    {
      id: 'yesterday',
      kind: 'yesterday',
      drafts: createDrafts(entriesByDate.get(addDays(date, -1)) ?? [], customFoods),
    },
    { id: 'frequent', kind: 'frequent', drafts: createDrafts(frequentEntries, customFoods) },
  ];
  const contentKeys = offers.map(getContentKey);
  return offers.filter(
    (offer, index) =>
      offer.drafts.length > 0 && contentKeys.indexOf(getContentKey(offer)) === index,
  );
}
