import { buildRecord } from '../../platform/common/collections';
import type { FoodUnit, UnitKey } from '../foods/amount';
import { NUTRIENT_KEYS } from '../nutrition/nutrientRegistry';
import { buildNutrients } from '../nutrition/nutrients';
import { type Aisle, type CatalogFood, type FoodGroup, type Taxonomy } from './catalogTypes';
import { encodeTaxonomy } from './taxonomyRow';
import { buildSearchIndex, type SearchIndex } from './searchIndex';
import { listSearchPhrases } from './searchPhrases';
import type { Vocabulary } from './vocabularyTypes';

export interface CatalogRecord {
  food: CatalogFood;
  /** Staples rank first among equally good matches. */
  isStaple: boolean;
}

/**
 * The first line of a catalog file. The further lines are parsed on first use: one `FoodRow` per food
 * (staples, other curated foods, branded foods, reference foods), one row per name, the taxonomy and
 * the `Vocabulary`.
 */
export interface CatalogHeader {
  foodIds: string[];
  stapleCount: number;
  curatedCount: number;
  firstReferenceIndex: number;
  nameCount: number;
  index: SearchIndex;
}

type UnitRow = [key: UnitKey, grams: number, label?: string];

export type FoodRow = [
  kind: CatalogFood['kind'],
  englishNames: [string, ...string[]],
  russianNames: string[],
  nutrients: (number | null)[],
  units: UnitRow[],
  defaultAmount: [quantity: number, unit: UnitRow],
  densityGPerMl: number | null,
  ingredients: [foodId: string | null, grams: number][],
  aisle: Aisle,
  groups: FoodGroup[] | null,
  rawFoodId: string | null,
  cookedFoodId: string | null,
  optionalFields?: Pick<CatalogFood, 'product' | 'regionalPortions'>,
];

const NUTRIENT_INDEXES = buildRecord(NUTRIENT_KEYS, (key) => NUTRIENT_KEYS.indexOf(key));

function encodeUnit({ key, grams, label }: FoodUnit): UnitRow {
  return label === undefined ? [key, grams] : [key, grams, label];
}

function decodeUnit(row: UnitRow): FoodUnit {
  const unit = { key: row[0], grams: row[1] };
  return row[2] === undefined ? unit : { ...unit, label: row[2] };
}

function encodeRecord({ food }: CatalogRecord): FoodRow {
  const row: FoodRow = [
    food.kind,
    [food.name.en, ...food.synonyms.en],
    food.kind === 'reference' ? [] : [food.name.ru, ...food.synonyms.ru],
    NUTRIENT_KEYS.map((key) => food.per100g[key] ?? null),
    food.units.map(encodeUnit),
    [food.defaultAmount.quantity, encodeUnit(food.defaultAmount.unit)],
    food.densityGPerMl,
    food.ingredients.map(({ foodId, grams }) => [foodId, grams]),
    food.aisle,
    food.groups,
    food.rawFoodId,
    food.cookedFoodId,
  ];
  const { product, regionalPortions } = food;
  if (product ?? regionalPortions) row.push({ product, regionalPortions });
  return row;
}

export function decodeFood(
  id: string,
  row: FoodRow,
  getFood: (id: string) => CatalogFood | undefined,
): CatalogFood {
  const [
    kind,
    englishNames,
    russianNames,
    nutrients,
    units,
    defaultAmount,
    densityGPerMl,
    ingredients,
    aisle,
    groups,
    rawFoodId,
    cookedFoodId,
    optionalFields,
  ] = row;
  return {
    id,
    kind,
    source: 'db',
    name: { en: englishNames[0], ru: russianNames[0] ?? englishNames[0] },
    synonyms: { en: englishNames.slice(1), ru: russianNames.slice(1) },
    per100g: buildNutrients((key) => nutrients[NUTRIENT_INDEXES[key]] ?? null),
    units: units.map(decodeUnit),
    defaultAmount: { quantity: defaultAmount[0], unit: decodeUnit(defaultAmount[1]) },
    densityGPerMl,
    ingredients: ingredients.map(([foodId, grams]) => {
      const ingredient = getFood(foodId ?? '');
      if (!ingredient) throw new Error(`dish "${id}" has the unknown ingredient "${foodId}"`);
      return { foodId, grams, name: ingredient.name, per100g: ingredient.per100g };
    }),
    aisle,
    groups,
    rawFoodId,
    cookedFoodId,
    ...optionalFields,
  };
}

export function serializeCatalog(
  records: readonly CatalogRecord[],
  compileNames: (records: CatalogRecord[]) => { vocabulary: Vocabulary; nameRows: unknown[] },
  taxonomy: Taxonomy,
): string {
  const curated = records.filter(({ food }) => food.kind === 'everyday' || food.kind === 'dish');
  const staples = curated.filter(({ isStaple }) => isStaple);
  const named = [
    ...staples,
    ...curated.filter(({ isStaple }) => !isStaple),
    ...records.filter(({ food }) => food.kind === 'branded'),
  ];
  const ordered = [...named, ...records.filter(({ food }) => food.kind === 'reference')];
  const { vocabulary, nameRows } = compileNames(named);
  const header: CatalogHeader = {
    foodIds: ordered.map(({ food }) => food.id),
    stapleCount: staples.length,
    curatedCount: curated.length,
    firstReferenceIndex: named.length,
    nameCount: nameRows.length,
    index: buildSearchIndex(
      ordered.flatMap(({ food }, foodIndex) => listSearchPhrases(food, foodIndex)),
    ),
  };
  return [header, ...ordered.map(encodeRecord), ...nameRows, encodeTaxonomy(taxonomy), vocabulary]
    .map((line) => `${JSON.stringify(line)}\n`)
    .join('');
}
