import { createFoodDraft, type EntryDraft } from '@tarelka/core/diary/entries/entry';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { rankRecentFoods } from '@tarelka/core/diary/entries/recentFoods';
import type { Food } from '@tarelka/core/food/foods/food';
import { useMemo } from 'react';
import { useFoodHistory } from '../../../stores/diary/addFood/foodHistoryStore';
import { useCustomFoods } from '../../../stores/food/foods/userFoodStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

/** A repeat of a custom food uses its current figures, not those of the last entry. */
function applyCorrections(draft: EntryDraft, customFoods: readonly Food[] = []): EntryDraft {
  const food = customFoods.find(({ id }) => id === draft.foodId);
  const { portion } = draft.content;
  return food && portion?.ingredients.length === 0
    ? createFoodDraft(food, portion.amount, draft.inputMethod)
    : draft;
}

/** The foods that the user is most likely to log at `meal`, best first. */
export function useRecentFoods(meal: Meal): QueryResult<EntryDraft[]> {
  const query = useFoodHistory();
  const customFoods = useCustomFoods().data;
  return useMemo(() => {
    const drafts = query.data && rankRecentFoods(query.data.entries, meal, query.data.timeMs);
    return { ...query, data: drafts?.map((draft) => applyCorrections(draft, customFoods)) };
  }, [query, meal, customFoods]);
}
