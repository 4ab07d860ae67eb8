import { z } from 'zod';
import { buildRecord } from '../../platform/common/collections';
import { roundTo } from '../../platform/common/numbers';
import {
  DETAIL_NUTRIENT_KEYS,
  GRAMS_PER_NUTRIENT_UNIT,
  MAIN_NUTRIENT_KEYS,
  NUTRIENTS,
  type DetailNutrientKey,
  type MainNutrientKey,
  type NutrientKey,
} from './nutrientRegistry';

export const PURE_FAT_KCAL_PER_100G = 902;
export const MACRO_KEYS = ['protein', 'carbs', 'fat'] as const;

const MAX_NUTRIENT_GRAMS = 10_000;
/** Amounts of some vitamins and minerals are small in their unit. */
const MIN_DETAIL_DECIMAL_COUNT = 2;

/**
 * Amounts in the units of the registry. An unknown amount is never 0: it is null for a main
 * nutrient and absent for the others. `carbs` includes `fiber`.
 */
export type Nutrients = { kcal: number } & Record<MainNutrientKey, number | null> &
  Partial<Record<DetailNutrientKey, number>>;

/** Converts `grams` to the unit of nutrient `key`. */
export function convertGramsToNutrientUnit(key: NutrientKey, grams: number): number {
  return grams / GRAMS_PER_NUTRIENT_UNIT[NUTRIENTS[key].unit];
}

function createMassSchema(key: NutrientKey): z.ZodNumber {
  return z.number().min(0).max(convertGramsToNutrientUnit(key, MAX_NUTRIENT_GRAMS));
}

export const nutrientsSchema: z.ZodType<Nutrients, Nutrients> = z.object({
  ...buildRecord(MAIN_NUTRIENT_KEYS, (key) => createMassSchema(key).nullable()),
  ...buildRecord(DETAIL_NUTRIENT_KEYS, (key) => createMassSchema(key).optional()),
  kcal: z.number().min(0).max(50_000),
});

export function buildMainNutrients(
  getValue: (key: MainNutrientKey) => number | null | undefined,
): Nutrients {
  const nutrients: Partial<Record<MainNutrientKey, number | null>> = {};
  for (const key of MAIN_NUTRIENT_KEYS) nutrients[key] = getValue(key) ?? null;
  nutrients.kcal ??= 0;
  return nutrients as Nutrients;
}

export function buildNutrients(
  getValue: (key: NutrientKey) => number | null | undefined,
): Nutrients {
  const nutrients = buildMainNutrients(getValue);
  for (const key of DETAIL_NUTRIENT_KEYS) {
    const value = getValue(key);
    if (typeof value === 'number') nutrients[key] = value;
  }
  return nutrients;
}

function roundAmount(key: NutrientKey, amount: number, decimalCount: number): number {
  const isMain = NUTRIENTS[key].group === 'main';
  return roundTo(amount, isMain ? decimalCount : Math.max(decimalCount, MIN_DETAIL_DECIMAL_COUNT));
}

export function scaleNutrients(nutrients: Nutrients, factor: number, decimalCount = 1): Nutrients {
  return buildNutrients((key) => {
    const value = nutrients[key];
    return typeof value === 'number' ? roundAmount(key, value * factor, decimalCount) : null;
  });
}

/** Returns `per100g × grams / 100`, with the main nutrients rounded to 1 decimal. */
export function computeNutrients(per100g: Nutrients, grams: number): Nutrients {
  return scaleNutrients(per100g, grams / 100);
}

/** Sums the known values. A nutrient is unknown when every item lacks it; no items give zeros. */
export function sumNutrients(items: readonly Nutrients[], decimalCount = 1): Nutrients {
  if (items.length === 0) return buildMainNutrients(() => 0);
  return buildNutrients((key) => {
    let sum: number | undefined;
    for (const item of items) {
      const value = item[key];
      if (typeof value === 'number') sum = (sum ?? 0) + value;
    }
    return sum && roundAmount(key, sum, decimalCount);
  });
}
