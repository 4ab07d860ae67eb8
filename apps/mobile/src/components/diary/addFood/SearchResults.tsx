import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodLookup } from '../../../hooks/diary/addFood/useFoodLookup';
import { useSavedMealOffers } from '../../../hooks/diary/addFood/useMealOffers';
import { useNamedEntrySearch } from '../../../hooks/diary/addFood/useNamedEntrySearch';
import { useProductSearch } from '../../../hooks/food/products/useProductSearch';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton } from '../../ui/Skeleton';
import { MenuSearchResults } from '../restaurants/MenuSearchResults';
import { FoodList } from './FoodList';
import { createFoodOptions } from './foodOptions';
import { MealOfferList, type LogDrafts } from './MealOfferList';

const RESULT_COUNT = 30;

export interface RecipeSearchSlot {
  /** Returns one serving of each saved recipe that matches `query`. */
  searchRecipes: (query: string) => EntryDraft[];
}

interface SearchResultsProps extends RecipeSearchSlot {
  query: string;
  lookup: FoodLookup;
  /** The query already gave a meal, so finding no single food needs no message. */
  hasTypedMeal: boolean;
  /** Such a query can still be one product, as in "pringles sour cream and onion". */
  namesSeveralFoods: boolean;
  onLog: LogDrafts;
}

export function SearchResults({
  query,
  lookup,
  searchRecipes,
  hasTypedMeal,
  namesSeveralFoods,
  onLog,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation('addFood');
  const foods = useMemo(
    () => (namesSeveralFoods ? [] : lookup.searchFoods(query, RESULT_COUNT)),
    [query, lookup, namesSeveralFoods],
  );
  const recipeOptions = (namesSeveralFoods ? [] : searchRecipes(query))
    .slice(0, RESULT_COUNT)
    .map((draft) => ({ food: null, draft }));
  const mealOffers = useSavedMealOffers(query);
  const searchEntries = useNamedEntrySearch();
  const entryOptions = searchEntries(query).map((draft) => ({ food: null, draft }));
  const { products, menuItems, attribution, isLoading, error } = useProductSearch(query);
  const newProducts = products.filter(({ id }) => !foods.some((food) => food.id === id));
  const isEmpty =
    !hasTypedMeal &&
    [mealOffers, entryOptions, recipeOptions, foods, products, menuItems].every(
      ({ length }) => length === 0,
    );
  const productNote = error && !namesSeveralFoods ? t('productsUnavailable') : attribution;
  return (
    <>
      <MealOfferList offers={mealOffers} onLog={onLog} />
      <FoodList
        title={t('loggedBefore')}
        options={entryOptions}
        initialRowCount={2}
        onLog={onLog}
      />
      <FoodList title={t('myRecipes')} options={recipeOptions} initialRowCount={2} onLog={onLog} />
      <FoodList
        title={t('results')}
        options={createFoodOptions(foods, lookup)}
        initialRowCount={8}
        onLog={onLog}
      />
      <FoodList
        title={t('products')}
        options={createFoodOptions(newProducts, lookup)}
        initialRowCount={8}
        onLog={onLog}
      />
      {productNote && (
        <AppText variant="caption" color="tertiary">
          {productNote}
        </AppText>
      )}
      <MenuSearchResults items={menuItems} onLog={onLog} />
      {isEmpty && isLoading && <Skeleton heights={[64, 64]} />}
      {isEmpty && !isLoading && (
        <EmptyState
          icon="search-outline"
          title={t('noResults.title')}
          message={t('noResults.message')}
        />
      )}
    </>
  );
}
