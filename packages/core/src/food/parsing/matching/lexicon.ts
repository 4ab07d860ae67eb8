import type { Language } from '../../../platform/common/language';
import type { Catalog, CatalogFood } from '../../catalog/catalogTypes';
import type { Food } from '../../foods/food';
import type { ParserOptions } from '../parserTypes';
import { isCyrillic } from '../text/terms';
import type { FoodName } from './foodNames';
import { addFood, createNameIndex, type NameIndex } from './nameIndex';

/** The food names that one parser call can match: the catalog's and the user's. */
export interface Lexicon {
  catalog: Catalog;
  listNames(term: string): readonly FoodName[];
  listFixedNames(firstTerm: string): readonly string[][];
  /** Lists the catalog's content terms in the script of `term`. */
  listTerms(term: string): Iterable<string>;
  hasTerm(term: string): boolean;
  isHead(term: string): boolean;
  getUsageCount(foodId: string): number;
  /** Returns nothing after `MAX_SEARCH_COUNT` calls, which bounds the time of one parse. */
  searchReferenceFoods(query: string): CatalogFood[];
}

const INDEX_BATCH_SIZE = 100;
const MAX_SEARCH_COUNT = 12;
const NO_USER_FOODS: readonly Food[] = [];
const catalogIndexes: Record<Language, WeakMap<Catalog, NameIndex>> = {
  en: new WeakMap(),
  ru: new WeakMap(),
};
const userIndexes = new WeakMap<readonly Food[], NameIndex>();

/** Returns the catalog's index after adding up to `maxFoodCount` of the foods that it lacks. */
function getCatalogIndex(catalog: Catalog, language: Language, maxFoodCount = Infinity): NameIndex {
  const index = catalogIndexes[language].get(catalog) ?? createNameIndex();
  const foods = catalog.listCuratedFoods();
  if (index.foodCount === foods.length) return index;
  catalogIndexes[language].set(catalog, index);
  for (const food of foods.slice(index.foodCount, index.foodCount + maxFoodCount))
    addFood(index, food, [food.name[language], ...food.synonyms[language]], index.foodCount);
  return index;
}

function getUserIndex(foods: readonly Food[]): NameIndex {
  const cachedIndex = userIndexes.get(foods);
  if (cachedIndex) return cachedIndex;
  const index = createNameIndex();
  for (const food of foods)
    addFood(
      index,
      food,
      [...new Set([food.name.en, food.name.ru])],
      index.foodCount - foods.length,
    );
  userIndexes.set(foods, index);
  return index;
}

/**
 * Indexes the next few names, so that the first parse need not index them all at once. Returns true
 * when the index is complete.
 */
export function extendNameIndex(catalog: Catalog, language: Language): boolean {
  return (
    getCatalogIndex(catalog, language, INDEX_BATCH_SIZE).foodCount ===
    catalog.listCuratedFoods().length
  );
}

/** Indexes the catalog's names in `language` now, and in the other language on first use. */
export function createLexicon({
  catalog,
  language,
  userFoods = NO_USER_FOODS,
  usageCounts,
}: ParserOptions): Lexicon {
  const userIndex = getUserIndex(userFoods);
  const interfaceIndex = getCatalogIndex(catalog, language);
  let searchCount = 0;

  function selectIndex(term: string): NameIndex {
    if (isCyrillic(term)) return getCatalogIndex(catalog, 'ru');
    return /[a-z]{2}/.test(term) ? getCatalogIndex(catalog, 'en') : interfaceIndex;
  }

  return {
    catalog,
    listNames(term) {
      const catalogNames = selectIndex(term).namesByTerm.get(term) ?? [];
      return userIndex.namesByTerm.get(term)?.concat(catalogNames) ?? catalogNames;
    },
    listFixedNames: (term) =>
      (userIndex.fixedNames.get(term) ?? []).concat(selectIndex(term).fixedNames.get(term) ?? []),
    listTerms: (term) => selectIndex(term).namesByTerm.keys(),
    hasTerm: (term) => userIndex.namesByTerm.has(term) || selectIndex(term).namesByTerm.has(term),
    isHead: (term) => userIndex.heads.has(term) || selectIndex(term).heads.has(term),
    getUsageCount: (foodId) => usageCounts?.get(foodId) ?? 0,
    searchReferenceFoods(query) {
      searchCount += 1;
      if (searchCount > MAX_SEARCH_COUNT) return [];
      return catalog
        .searchFoods(query, { language: 'en' })
        .filter(({ kind }) => kind === 'reference');
    },
  };
}
