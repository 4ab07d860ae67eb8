import { findNamedFood } from '../parsing/meal/findNamedFood';
import { decodeFood, type CatalogHeader, type FoodRow } from './catalogFile';
import type { Catalog, CatalogFood, FoodSearchOptions, Taxonomy } from './catalogTypes';
import { rankFoods } from './rankFoods';
import { applyRegionalPortions, selectRegion } from './regions';
import { createStemLookup } from './stemLookup';
import { decodeTaxonomy, type TaxonomyRow } from './taxonomyRow';
import type { Vocabulary } from './vocabularyTypes';

const DEFAULT_RESULT_LIMIT = 30;

/** Opens the output of `serializeCatalog`. Throws when `text` is truncated or in another format. */
export function parseCatalog(text: string): Catalog {
  const lines = text.split('\n');
  const header = JSON.parse(lines[0] ?? '') as CatalogHeader;
  const rowCount = header.foodIds.length + header.nameCount + 2;
  if (lines.length - 2 !== rowCount)
    throw new Error(`catalog has ${lines.length - 2} rows, expected ${rowCount}`);

  const indexesById = new Map<string, number>();
  header.foodIds.forEach((id, foodIndex) => indexesById.set(id, foodIndex));
  const decodedFoods = new Map<number, CatalogFood>();
  let curatedFoods: CatalogFood[] | undefined;
  let taxonomy: Taxonomy | undefined;

  function getFoodByIndex(foodIndex: number): CatalogFood {
    let food = decodedFoods.get(foodIndex);
    if (!food) {
      const row = JSON.parse(lines[foodIndex + 1] ?? '') as FoodRow;
      food = decodeFood(header.foodIds[foodIndex] ?? '', row, getFood);
      decodedFoods.set(foodIndex, food);
    }
    return food;
  }

  function getFood(id: string): CatalogFood | undefined {
    const foodIndex = indexesById.get(id);
    return foodIndex === undefined ? undefined : getFoodByIndex(foodIndex);
  }

  function searchNames(
    query: string,
    { language, limit = DEFAULT_RESULT_LIMIT, usageCounts }: FoodSearchOptions,
    namedFoodId = '',
  ): CatalogFood[] {
    const usageCountsByFoodIndex = new Map<number, number>();
    usageCounts?.forEach((usageCount, id) => {
      const foodIndex = indexesById.get(id);
      if (foodIndex !== undefined) usageCountsByFoodIndex.set(foodIndex, usageCount);
    });
    const namedFoodIndex = indexesById.get(namedFoodId);
    return rankFoods(header, query, {
      language,
      limit,
      usageCountsByFoodIndex,
      namedFoodIndex,
    }).map(getFoodByIndex);
  }

  const catalog: Catalog = {
    getFood,
    listCuratedFoods() {
      curatedFoods ??= Array.from({ length: header.curatedCount }, (_, foodIndex) =>
        getFoodByIndex(foodIndex),
      );
      return curatedFoods;
    },
    ...createStemLookup(header, getFoodByIndex),
    searchNames,
    searchFoods: (query, options) =>
      searchNames(query, options, findNamedFood(query, { ...options, catalog })?.id).map((food) =>
        applyRegionalPortions(food, selectRegion(options)),
      ),
    getFoodId: (foodIndex) => header.foodIds[foodIndex] ?? '',
    readVocabulary: () => JSON.parse(lines[rowCount] ?? '') as Vocabulary,
    getTaxonomy: () =>
      (taxonomy ??= decodeTaxonomy(JSON.parse(lines[rowCount - 1] ?? '') as TaxonomyRow)),
    readNameRow: (nameIndex) => lines[1 + header.foodIds.length + nameIndex] ?? '',
  };
  return catalog;
}
