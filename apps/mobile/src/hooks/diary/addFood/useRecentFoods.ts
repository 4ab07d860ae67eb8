import { refreshCustomDrafts } from '@tarelka/core/diary/addFood/userFoods';
import { type EntryDraft } from '@tarelka/core/diary/entries/entry';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { rankRecentFoods } from '@tarelka/core/diary/entries/recentFoods';
import { useMemo } from 'react';
import { useFoodHistory } from '../../../stores/diary/addFood/foodHistoryStore';
import { useCustomFoods } from '../../../stores/food/foods/userFoodStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

/** The foods that the user is most likely to log at `meal`, best first. */
export function useRecentFoods(meal: Meal): QueryResult<EntryDraft[]> {
  const query = useFoodHistory();
  const customFoods = useCustomFoods().data;
  return useMemo(() => {
    const drafts = query.data && rankRecentFoods(query.data.entries, meal, query.data.timeMs);
    return { ...query, data: drafts && customFoods && refreshCustomDrafts(drafts, customFoods) };
  }, [query, meal, customFoods]);
}
