import { createGramAmount } from '../../food/foods/amount';
import { resizePortion } from '../../food/foods/entryContent';
import type { Food } from '../../food/foods/food';
import { isMeasureUnit } from '../../food/foods/foodUnits';
import { DAY_MS, MINUTE_MS } from '../../platform/common/clock';
import { groupBy } from '../../platform/common/collections';
import { sumBy } from '../../platform/common/numbers';
import type { DiaryEntryValues, EntryDraft } from './entry';
import { revertIngredientEdits } from './ingredientEdits';
import type { Meal } from './meals';

const SCORE_HALF_LIFE_MS = 7 * DAY_MS;
const OTHER_MEAL_WEIGHT = 0.1;
/** Newer entries add no score, so that a list keeps its order while the user logs from it. */
const SCORE_DELAY_MS = 10 * MINUTE_MS;

export function getFoodKey(entry: Pick<EntryDraft, 'foodId' | 'name'>): string {
  return entry.foodId ?? entry.name.en;
}

/** The draft that logs `entry` again. A repeat of an imported entry is the user's own. */
export function createRepeatDraft(entry: Omit<EntryDraft, 'photoMediaId'>): EntryDraft {
  const { name, foodId, content, isEstimate } = entry;
  const inputMethod = entry.inputMethod === 'import' ? 'search' : entry.inputMethod;
  return { name, foodId, content, isEstimate, inputMethod, photoMediaId: null };
}

/** Rebuilds a food from the snapshot in `entry`; null without a food id or a mass. */
export function createSnapshotFood(entry: EntryDraft): Food | null {
  const { foodId, name, content, isEstimate } = revertIngredientEdits(entry);
  if (!foodId || !content.portion) return null;
  const { amount } = content.portion;
  const { per100g, ingredients } = resizePortion(content.portion, createGramAmount(100));
  return {
    id: foodId,
    name,
    source: isEstimate ? 'ai' : 'user',
    per100g,
    ingredients,
    units: isMeasureUnit(amount.unit) ? [] : [amount.unit],
    defaultAmount: amount,
    densityGPerMl: amount.unit.key === 'ml' ? amount.unit.grams : null,
  };
}

function computeScore(entries: readonly DiaryEntryValues[], meal: Meal, timeMs: number): number {
  const weights = entries.flatMap((entry) => {
    const ageMs = timeMs - Date.parse(entry.createdAt);
    if (ageMs < SCORE_DELAY_MS) return [];
    return 0.5 ** (ageMs / SCORE_HALF_LIFE_MS) * (entry.meal === meal ? 1 : OTHER_MEAL_WEIGHT);
  });
  return weights.length > 0 ? sumBy(weights, (weight) => weight) : 1;
}

/**
 * Ranks the distinct foods of `entries` (newest first) by how recently and how often they were
 * eaten at `meal`. Each draft repeats the last amount logged at that meal, without ingredient edits.
 */
export function rankRecentFoods(
  entries: readonly DiaryEntryValues[],
  meal: Meal,
  timeMs: number,
): EntryDraft[] {
  return [...groupBy(entries, getFoodKey)]
    .map(([key, foodEntries]) => ({
      key,
      foodEntries,
      score: computeScore(foodEntries, meal, timeMs),
    }))
    .sort((first, second) => second.score - first.score || (first.key < second.key ? -1 : 1))
    .flatMap(
      ({ foodEntries }) => foodEntries.find((entry) => entry.meal === meal) ?? foodEntries[0] ?? [],
    )
    .map((entry) => createRepeatDraft(revertIngredientEdits(entry)));
}
