import type { Language, LocalizedText } from '../../platform/common/language';
import type { Food } from '../foods/food';
import type { Region, Vocabulary } from './vocabularyTypes';

export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'seafood',
  'dairy',
  'grains',
  'canned',
  'condiments',
  'baking',
  'spices',
  'snacks',
  'frozen',
  'drinks',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

/** Allergen and diet groups. `pork`, `beef` and `poultry` foods also have `meat`. */
export const FOOD_GROUPS = [
  'peanuts',
  'treeNuts',
  'milk',
  'egg',
  'gluten',
  'soy',
  'fish',
  'shellfish',
  'sesame',
  'mustard',
  'celery',
  'meat',
  'pork',
  'beef',
  'poultry',
  'mushrooms',
  'honey',
  'alcohol',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

export interface CatalogFood extends Food {
  /** `reference` is an SR28 row under its USDA name, with the id `usda:<NDB number>`. */
  kind: 'everyday' | 'dish' | 'branded' | 'reference';
  /** Set on a `branded` food, whose nutrients are typical values rather than its label's. */
  product?: { brand: string; regions: Region[]; genericFoodId: string | null };
  /** Replaces the portions where packages or servings differ; see `applyRegionalPortions`. */
  regionalPortions?: Partial<Record<Region, Pick<Food, 'units' | 'defaultAmount'>>>;
  aisle: Aisle;
  /** Includes the groups of a dish's ingredients. Null for a reference food: not classified. */
  groups: FoodGroup[] | null;
  /** Other names that mean this food. Each name or synonym belongs to one food per language. */
  synonyms: Record<Language, string[]>;
  /** For a cooked or prepared food, the food that it is made from (boiled rice: dry rice). */
  rawFoodId: string | null;
  /** For a food that is not eaten raw, its usual cooked form (dry rice: boiled rice). */
  cookedFoodId: string | null;
}

export interface FoodSet {
  foodIds: string[];
  groups: FoodGroup[];
  /** Foods of `groups` that are not in the set: barley has gluten but is no wheat. */
  exemptFoodIds?: string[];
}

export interface TaxonomyName {
  stems: string[];
  /** A kind, such as "pasta", stands for every food of its set. An ingredient contains them. */
  type: 'kind' | 'ingredient';
  /** Index into `Taxonomy.foodSets`. */
  setIndex: number;
  /** The stems that do not mean their food here, as "crab" in "crab apple". */
  misleadingStems?: string[];
}

/** A product that shares the nutrients of a catalog food but is bought apart from it: Thai basil. */
export interface Variety {
  id: string;
  name: LocalizedText;
  /** The stems of each of its names. */
  phrases: string[][];
}

export interface Taxonomy {
  foodSets: FoodSet[];
  namesByFirstStem: ReadonlyMap<string, TaxonomyName[]>;
  /** The usual components of composed foods that are not dishes. */
  componentIdsByFoodId: ReadonlyMap<string, string[]>;
  varieties: Variety[];
}

export interface FoodSearchOptions {
  language: Language;
  /** The device's ISO 3166 country code. */
  region?: string | null;
  limit?: number;
  /** How often the user logged each food id; frequent foods rank higher. */
  usageCounts?: ReadonlyMap<string, number>;
}

/** The bundled foods, identical on the device and the server. */
/** Finds everyday foods and dishes by the stems of their names, which exclude stop words. */
export interface StemLookup {
  hasStem(stem: string): boolean;
  /** Lists the foods with a name that has both stems. */
  listFoodsByStems(stem: string, otherStem?: string): CatalogFood[];
  /** Lists the foods with a name of this one word. */
  listFoodsByWord(stem: string): CatalogFood[];
}

export interface Catalog extends StemLookup {
  getFood(id: string): CatalogFood | undefined;
  /** Lists the everyday foods and dishes. */
  listCuratedFoods(): readonly CatalogFood[];
  /** Lists the food that the meal parser reads in `query`, then the results of `searchNames`. */
  searchFoods(query: string, options: FoodSearchOptions): CatalogFood[];
  /** Finds the foods whose names have the words of `query`, as prefixes or misspelled. */
  searchNames(query: string, options: FoodSearchOptions): CatalogFood[];
  /** Returns the id of the food on row `foodIndex` without decoding the row. */
  getFoodId(foodIndex: number): string;
  readVocabulary(): Vocabulary;
  getTaxonomy(): Taxonomy;
  /** Returns the serialized name to which `Vocabulary.nameIndexes` refers. */
  readNameRow(nameIndex: number): string;
}
