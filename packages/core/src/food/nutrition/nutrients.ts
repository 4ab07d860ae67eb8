import { z } from 'zod';
import { roundTo, sumBy } from '../../platform/common/numbers';

export const PURE_FAT_KCAL_PER_100G = 902;

export const MACRO_KEYS = ['protein', 'carbs', 'fat'] as const;
export const NUTRIENT_KEYS = ['kcal', ...MACRO_KEYS, 'sugar', 'fiber'] as const;
export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

/** Energy in kcal, the rest in grams. Null is unknown, never 0. `carbs` includes `fiber`. */
export interface Nutrients {
  kcal: number;
  protein: number | null;
  fat: number | null;
  carbs: number | null;
  sugar: number | null;
  fiber: number | null;
}

const massSchema = z.number().min(0).max(10_000).nullable();

export const nutrientsSchema: z.ZodType<Nutrients, Nutrients> = z.object({
  kcal: z.number().min(0).max(50_000),
  protein: massSchema,
  fat: massSchema,
  carbs: massSchema,
  sugar: massSchema,
  fiber: massSchema,
});

export function buildNutrients(getValue: (key: NutrientKey) => number | null): Nutrients {
  return {
    kcal: getValue('kcal') ?? 0,
    protein: getValue('protein'),
    fat: getValue('fat'),
    carbs: getValue('carbs'),
    sugar: getValue('sugar'),
    fiber: getValue('fiber'),
  };
}

export function scaleNutrients(nutrients: Nutrients, factor: number, decimalCount = 1): Nutrients {
  return buildNutrients((key) => {
    const value = nutrients[key];
    return value === null ? null : roundTo(value * factor, decimalCount);
  });
}

/** Returns `per100g × grams / 100`, rounded to 1 decimal. */
export function computeNutrients(per100g: Nutrients, grams: number): Nutrients {
  return scaleNutrients(per100g, grams / 100);
}

/** Sums the known values. A nutrient is null only when every item of a non-empty list lacks it. */
export function sumNutrients(items: readonly Nutrients[], decimalCount = 1): Nutrients {
  return buildNutrients((key) =>
    items.length > 0 && items.every((item) => item[key] === null)
      ? null
      : roundTo(
          sumBy(items, (item) => item[key] ?? 0),
          decimalCount,
        ),
  );
}
