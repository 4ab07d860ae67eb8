import type { LocalizedText } from '../../platform/common/language';
import { sumBy } from '../../platform/common/numbers';
import { KILOJOULES_PER_KCAL } from '../nutrition/conversions';
import {
  MACRO_KEYS,
  PURE_FAT_KCAL_PER_100G,
  scaleNutrients,
  type Nutrients,
} from '../nutrition/nutrients';
import { createLabelAmount, LABEL_DENSITY_G_PER_ML } from '../products/labelAmount';
import type { FoodUnit } from './amount';
import type { Food } from './food';

export const CUSTOM_FOOD_ID_PREFIX = 'custom:';
export const LABEL_BASES = ['per100g', 'per100ml', 'perServing'] as const;
export const ENERGY_UNITS = ['kcal', 'kj'] as const;

const STORED_DECIMAL_COUNT = 6;
/** Labels round each value, so small servings overstate the values per 100 g. */
const LABEL_ROUNDING_FACTOR = 1.15;
/** Honey and syrups, the densest foods sold by volume. */
const MAX_DENSITY_G_PER_ML = 1.45;

type CustomNutrition = Pick<Food, 'per100g' | 'units' | 'defaultAmount' | 'densityGPerMl'>;

/** The figures of a nutrition label, as printed. */
export interface FoodLabel {
  basis: (typeof LABEL_BASES)[number];
  /** Milliliters for the basis `per100ml`, otherwise grams. Required for `perServing`. */
  servingSize: number | null;
  energyUnit: (typeof ENERGY_UNITS)[number];
  /** `kcal` holds the energy in `energyUnit`. */
  values: Nutrients;
  /** European and Russian labels leave fiber out of carbohydrate. */
  isFiberSeparate: boolean;
}

/** The id of the `customFoods` record behind `foodId`; null for any other food. */
export function getCustomRecordId(foodId: string | null | undefined): string | null {
  return foodId?.startsWith(CUSTOM_FOOD_ID_PREFIX)
    ? foodId.slice(CUSTOM_FOOD_ID_PREFIX.length)
    : null;
}

export function createCustomFood(record: {
  id: string;
  name: LocalizedText;
  nutrition: CustomNutrition;
}): Food {
  const { id, name, nutrition } = record;
  return { id: CUSTOM_FOOD_ID_PREFIX + id, name, source: 'user', ingredients: [], ...nutrition };
}

export function convertLabelToNutrition(label: FoodLabel): CustomNutrition {
  const { basis, servingSize, values } = label;
  const kcal = label.energyUnit === 'kj' ? values.kcal / KILOJOULES_PER_KCAL : values.kcal;
  const carbs =
    values.carbs !== null && label.isFiberSeparate
      ? values.carbs + (values.fiber ?? 0)
      : values.carbs;
  const basisGrams = (basis === 'perServing' && servingSize) || 100;
  const densityGPerMl = basis === 'per100ml' ? LABEL_DENSITY_G_PER_ML : null;
  const serving: FoodUnit | null = servingSize ? { key: 'serving', grams: servingSize } : null;
  return {
    per100g: scaleNutrients({ ...values, kcal, carbs }, 100 / basisGrams, STORED_DECIMAL_COUNT),
    units: serving ? [serving] : [],
    defaultAmount: serving ? { quantity: 1, unit: serving } : createLabelAmount(100, densityGPerMl),
    densityGPerMl,
  };
}

export function convertNutritionToLabel(nutrition: CustomNutrition): FoodLabel {
  return {
    basis: nutrition.densityGPerMl ? 'per100ml' : 'per100g',
    servingSize: nutrition.units.find(({ key }) => key === 'serving')?.grams ?? null,
    energyUnit: 'kcal',
    values: nutrition.per100g,
    isFiberSeparate: false,
  };
}

export type LabelFault = 'servingMissing' | 'energyTooHigh' | 'macrosTooHigh' | 'sugarOverCarbs';

/** Returns why no real food can have `label`, or null. */
export function findLabelFault(label: FoodLabel): LabelFault | null {
  if (label.basis === 'perServing' && label.servingSize === null) return 'servingMissing';
  const { per100g } = convertLabelToNutrition(label);
  const maxMacroGrams =
    100 * (label.basis === 'per100ml' ? MAX_DENSITY_G_PER_ML : LABEL_ROUNDING_FACTOR);
  if (per100g.kcal > PURE_FAT_KCAL_PER_100G * LABEL_ROUNDING_FACTOR) return 'energyTooHigh';
  if (sumBy(MACRO_KEYS, (key) => per100g[key] ?? 0) > maxMacroGrams) return 'macrosTooHigh';
  return (per100g.sugar ?? 0) > (per100g.carbs ?? Infinity) ? 'sugarOverCarbs' : null;
}
