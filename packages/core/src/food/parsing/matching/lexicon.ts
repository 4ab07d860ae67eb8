import { buildRecord } from '../../../platform/common/collections';
import type { Catalog, CatalogFood } from '../../catalog/catalogTypes';
import { selectRegion } from '../../catalog/regions';
import {
  NOUN_CLASSES,
  type BrandAlias,
  type Cue,
  type FoodNoun,
  type IngredientRule,
  type ModifierRule,
  type Region,
  type Rewrite,
  type WordList,
} from '../../catalog/vocabularyTypes';
import type { Food } from '../../foods/food';
import type { ParserOptions } from '../parserTypes';
import { CatalogName, type FoodName, type NameRow } from './foodNames';
import { addName, createNameIndex, scanStandardTokens } from './nameIndex';

interface Dictionary {
  listNames: (term: string) => readonly FoodName[];
  listFixedNames: (firstTerm: string) => readonly string[][];
  hasTerm: (term: string) => boolean;
  isHead: (term: string) => boolean;
  /** Returns the ids of the foods that have the content word `term` in any name. */
  getFoodIds: (term: string) => ReadonlySet<string>;
  /** Lists the catalog's content terms that start with `letter`. */
  listTerms: (letter: string) => readonly string[];
  getNoun: (term: string) => FoodNoun;
  isInList: (term: string, list: WordList) => boolean;
  /** Lists the terms that may stand in for `term`; closer terms occur more than once. */
  listSubstitutes: (term: string) => readonly string[];
  /** `text` is normalized words with a space before and after each. */
  hasCue: (text: string, cue: Cue) => boolean;
  modifierRules: ReadonlyMap<string, ModifierRule[]>;
  standardWords: ReadonlyMap<string, string>;
  listRewrites: (firstTag: string) => Rewrite[];
  brandAliases: ReadonlyMap<string, BrandAlias[]>;
  ingredientRules: readonly IngredientRule[];
}

/** The food names that one parser call can match: the catalog's and the user's. */
export interface Lexicon extends Dictionary, Omit<ParserOptions, 'region'> {
  region: Region;
  /** Returns nothing after `maxSearchCount` calls, which bounds the time of one parse. */
  searchNames(query: string): CatalogFood[];
}

const MAX_SEARCH_COUNT = 12;
const NO_USER_FOODS: readonly Food[] = [];

function memoize<Key, Value>(
  computeValue: (key: Key) => Value,
  cache: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown } = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) cache.set(key, (value = computeValue(key)));
    return value;
  };
}

function openDictionary(catalog: Catalog): Omit<Dictionary, 'getFoodIds'> {
  const { rewrites, ...vocabulary } = catalog.readVocabulary();
  const rewriteIndexes = new Map(vocabulary.rewriteIndexes);
  const nameIndexes = new Map(vocabulary.nameIndexes);
  const heads = new Set(vocabulary.heads);
  const fixedNames = new Map(vocabulary.fixedNames);
  const nouns = new Map(vocabulary.nouns);
  const wordLists = new Map(vocabulary.wordLists);
  const substitutes = new Map(vocabulary.substitutes);
  const getCuePattern = memoize((cue: Cue) => new RegExp(vocabulary.cuePatterns[cue]));
  const decodeNoun = memoize((term: string): FoodNoun => {
    const { classes = [], ...properties } = nouns.get(term) ?? {};
    return { ...properties, ...buildRecord(NOUN_CLASSES, (key) => classes.includes(key)) };
  });
  const getNoun = (term: string): FoodNoun => decodeNoun(nouns.has(term) ? term : '');
  const getName = memoize(
    (index: number) =>
      new CatalogName(JSON.parse(catalog.readNameRow(index)) as NameRow, catalog, getNoun),
  );
  return {
    listNames: (term) => nameIndexes.get(term)?.map(getName) ?? [],
    listFixedNames: (term) => fixedNames.get(term) ?? [],
    listTerms: memoize((letter) => [...nameIndexes.keys()].filter((term) => term[0] === letter)),
    hasTerm: (term) => nameIndexes.has(term),
    isHead: (term) => heads.has(term),
    getNoun,
    isInList: (term, list) => wordLists.get(term)?.includes(list) ?? false,
    listSubstitutes: (term) => substitutes.get(term) ?? [],
    hasCue: (text, cue) => getCuePattern(cue).test(text),
    modifierRules: new Map(vocabulary.modifierRules),
    standardWords: new Map(vocabulary.standardWords),
    listRewrites: (tag) => rewriteIndexes.get(tag)?.flatMap((index) => rewrites[index] ?? []) ?? [],
    brandAliases: new Map(vocabulary.brandAliases),
    ingredientRules: vocabulary.ingredientRules,
  };
}

function addUserFoods(base: Omit<Dictionary, 'getFoodIds'>, foods: readonly Food[]): Dictionary {
  const index = createNameIndex();
  // Negative ranks win ties with the catalog.
  foods.forEach(({ id, name }, foodIndex) => {
    for (const text of new Set([name.en, name.ru]))
      addName(index, id, scanStandardTokens(text, base.standardWords), foodIndex - foods.length);
  });
  const hasTerm = (term: string): boolean => base.hasTerm(term) || index.namesByTerm.has(term);
  const listNames = memoize((term: string): FoodName[] => [
    ...(index.namesByTerm.get(term) ?? []).map((name) => ({
      ...name,
      food: foods[foods.length + name.rank] as Food,
      noun: base.getNoun(name.head),
    })),
    ...base.listNames(term),
  ]);
  const getFoodIds = memoize((term: string) => new Set(listNames(term).map((name) => name.foodId)));
  // Unknown terms share one cache entry, so that arbitrary text cannot grow the caches.
  return {
    ...base,
    hasTerm,
    listNames: (term) => listNames(hasTerm(term) ? term : ''),
    getFoodIds: (term) => getFoodIds(hasTerm(term) ? term : ''),
    listFixedNames: (term) => [...(index.fixedNames.get(term) ?? []), ...base.listFixedNames(term)],
    isHead: (term) => base.isHead(term) || index.heads.has(term),
  };
}

const getDictionaries = memoize((catalog: Catalog) => {
  const base = openDictionary(catalog);
  return memoize(
    (foods: readonly Food[]) => addUserFoods(base, foods),
    new WeakMap<readonly Food[], Dictionary>(),
  );
}, new WeakMap<Catalog, (foods: readonly Food[]) => Dictionary>());

export function createLexicon(options: ParserOptions, maxSearchCount = MAX_SEARCH_COUNT): Lexicon {
  const { catalog, userFoods = NO_USER_FOODS } = options;
  let searchCount = 0;
  return {
    ...getDictionaries(catalog)(userFoods),
    ...options,
    region: selectRegion(options),
    searchNames: (query) =>
      ++searchCount > maxSearchCount ? [] : catalog.searchNames(query, { language: 'en' }),
  };
}
