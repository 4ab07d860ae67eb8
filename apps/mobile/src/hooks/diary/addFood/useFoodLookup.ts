import {
  buildUserFoodIndex,
  createNameFilter,
  type UserFoodIndex,
} from '@tarelka/core/diary/addFood/userFoods';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { applyRegionalPortions, selectRegion } from '@tarelka/core/food/catalog/regions';
import type { Food } from '@tarelka/core/food/foods/food';
import type { Language } from '@tarelka/core/platform/common/language';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useFoodHistory } from '../../../stores/diary/addFood/foodHistoryStore';
import { useCatalogQuery } from '../../../stores/food/catalog/catalogStore';
import { useCustomFoods, useFavoriteFoods } from '../../../stores/food/foods/userFoodStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';
import { useFormatters } from '../../platform/common/useFormatters';

const MAX_USER_RESULT_COUNT = 5;

/** Every food on the device. It is also a valid `options` argument of the parser. */
export interface FoodLookup extends UserFoodIndex {
  catalog: Catalog;
  language: Language;
  /** The device's region code. */
  region: string | null;
  findFood: (id: string | null) => Food | undefined;
  /** The user's own matching foods, then up to `limit` catalog foods. */
  searchFoods: (query: string, limit: number) => Food[];
}

function createFoodLookup(
  catalog: Catalog,
  locale: Pick<FoodLookup, 'language' | 'region'>,
  index: UserFoodIndex,
): FoodLookup {
  const { userFoods, usageCounts } = index;
  const filterUserFoods = createNameFilter(userFoods);
  return {
    ...index,
    catalog,
    ...locale,
    findFood: (id) => {
      const food = catalog.getFood(id ?? '') ?? userFoods.find((other) => other.id === id);
      return food && applyRegionalPortions(food, selectRegion(locale));
    },
    searchFoods: (query, limit) => [
      ...filterUserFoods(query).slice(0, MAX_USER_RESULT_COUNT),
      ...catalog.searchFoods(query, { ...locale, limit, usageCounts }),
    ],
  };
}

export function useFoodLookup(): QueryResult<FoodLookup> {
  const { language } = useFormatters();
  const region = useLocales()[0].regionCode;
  const catalogQuery = useCatalogQuery();
  const customFoods = useCustomFoods().data;
  const favoriteFoods = useFavoriteFoods().data;
  const entries = useFoodHistory().data?.entries;
  return useMemo(() => {
    const catalog = catalogQuery.data;
    const sources = {
      customFoods: customFoods ?? [],
      favoriteFoods: favoriteFoods ?? [],
      entries: entries ?? [],
    };
    return {
      ...catalogQuery,
      data:
        catalog &&
        createFoodLookup(catalog, { language, region }, buildUserFoodIndex(sources, catalog)),
    };
  }, [catalogQuery, language, region, customFoods, favoriteFoods, entries]);
}
