import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { createSnapshotFood } from '@tarelka/core/diary/entries/recentFoods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoodLookup } from '../../../hooks/diary/addFood/useFoodLookup';
import { useMealOffers, useSavedMealOffers } from '../../../hooks/diary/addFood/useMealOffers';
import { useRecentFoods } from '../../../hooks/diary/addFood/useRecentFoods';
import { useCustomFoods, useFavoriteFoods } from '../../../stores/food/foods/userFoodStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { FoodList } from './FoodList';
import { createFoodOptions } from './foodOptions';
import { MealOfferList, type LogDrafts } from './MealOfferList';

/** What Add Food offers before anything is typed. */
export function FoodSuggestions({
  section: { date, meal },
  onLog,
}: {
  section: DiarySection;
  onLog: LogDrafts;
}): ReactElement {
  const { t } = useTranslation('addFood');
  const lookup = useFoodLookup().data;
  const today = useToday();
  const sectionOffers = (useMealOffers(date)?.[meal] ?? []).filter(
    ({ kind }) => kind !== 'yesterday' || date === today,
  );
  const otherOffers = useSavedMealOffers().filter(
    ({ id }) => !sectionOffers.some((offer) => offer.id === id),
  );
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
          <MealOfferList offers={[...sectionOffers, ...otherOffers]} onLog={onLog} />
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
