import type { Meal } from '@tarelka/core/diary/entries/meals';
import { createSnapshotFood } from '@tarelka/core/diary/entries/recentFoods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoodLookup } from '../../../hooks/diary/addFood/useFoodLookup';
import { useRecentFoods } from '../../../hooks/diary/addFood/useRecentFoods';
import { useCustomFoods, useFavoriteFoods } from '../../../stores/food/foods/userFoodStore';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { FoodList, type LogDraft } from './FoodList';
import { createFoodOptions } from './foodOptions';

/** What Add Food offers before anything is typed. */
export function FoodSuggestions({ meal, onLog }: { meal: Meal; onLog: LogDraft }): ReactElement {
  const { t } = useTranslation('addFood');
  const lookup = useFoodLookup().data;
  const customFoods = useCustomFoods().data ?? [];
  const favoriteFoods = (useFavoriteFoods().data ?? []).flatMap((food) =>
    lookup ? (lookup.findFood(food.id) ?? []) : food,
  );
  return (
    <QueryView query={useRecentFoods(meal)}>
      {(drafts) => (
        <>
          <FoodList
            title={t(`recentFor.${meal}`)}
            options={drafts.map((draft) => ({
              draft,
              food: lookup?.findFood(draft.foodId) ?? createSnapshotFood(draft),
            }))}
            initialRowCount={6}
            onLog={onLog}
          />
          <FoodList
            title={t('favorites')}
            options={createFoodOptions(favoriteFoods, lookup)}
            initialRowCount={5}
            onLog={onLog}
          />
          <FoodList
            title={t('myFoods')}
            options={createFoodOptions(customFoods, lookup)}
            initialRowCount={3}
            onLog={onLog}
          />
          {drafts.length + favoriteFoods.length + customFoods.length === 0 && (
            <EmptyState
              icon="restaurant-outline"
              title={t('firstUse.title')}
              message={t('firstUse.message')}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
