import { z } from 'zod';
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
import type { Amount, FoodUnit } from './amount';
import { foodSchema, type Food } from './food';

export const CUSTOM_FOOD_ID_PREFIX = 'custom:';
export const LABEL_BASES = ['per100g', 'per100ml', 'perServing'] as const;
export const SERVING_UNITS = ['g', 'ml'] as const;
export const ENERGY_UNITS = ['kcal', 'kj'] as const;

const STORED_DECIMAL_COUNT = 6;
const PRINTED_DECIMAL_COUNT = 3;
/** Labels round each value, so small servings overstate the values per 100 g. */
const LABEL_ROUNDING_FACTOR = 1.15;
/** Honey and syrups, the densest foods sold by volume. */
const MAX_DENSITY_G_PER_ML = 1.45;

/** How a label states its figures. */
export const labelFormatSchema = z.object({
  basis: z.enum(LABEL_BASES),
  energyUnit: z.enum(ENERGY_UNITS),
  /** European and Russian labels leave fiber out of carbohydrate. */
  isFiberSeparate: z.boolean(),
});

export const customNutritionSchema = foodSchema
  .pick({ per100g: true, units: true, defaultAmount: true, densityGPerMl: true })
  .extend({ labelFormat: labelFormatSchema.optional() });
type CustomNutrition = z.infer<typeof customNutritionSchema>;

/** The figures of a nutrition label, as printed. */
export interface FoodLabel extends z.infer<typeof labelFormatSchema> {
  /** In the unit that `getServingUnit` returns. Required for the basis `perServing`. */
  servingSize: number | null;
  /** Applies to the basis `perServing`; grams by default. */
  servingUnit?: (typeof SERVING_UNITS)[number];
  /** `kcal` holds the energy in `energyUnit`. */
  values: Nutrients;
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
  const { id, name } = record;
  const { per100g, units, defaultAmount, densityGPerMl } = record.nutrition;
  return {
    id: CUSTOM_FOOD_ID_PREFIX + id,
    name,
    source: 'user',
    ingredients: [],
    per100g,
    units,
    defaultAmount,
    densityGPerMl,
  };
}

export function getServingUnit({
  basis,
  servingUnit = 'g',
}: Pick<FoodLabel, 'basis' | 'servingUnit'>): 'g' | 'ml' {
  if (basis === 'perServing') return servingUnit;
  return basis === 'per100ml' ? 'ml' : 'g';
}

export function convertLabelToNutrition(label: FoodLabel): CustomNutrition {
  const { basis, servingSize, energyUnit, isFiberSeparate, values } = label;
  const kcal = energyUnit === 'kj' ? values.kcal / KILOJOULES_PER_KCAL : values.kcal;
  const carbs =
    values.carbs !== null && isFiberSeparate ? values.carbs + (values.fiber ?? 0) : values.carbs;
  const basisGrams = (basis === 'perServing' && servingSize) || 100;
  const densityGPerMl = getServingUnit(label) === 'ml' ? LABEL_DENSITY_G_PER_ML : null;
  const serving: FoodUnit | null = servingSize ? { key: 'serving', grams: servingSize } : null;
  return {
    per100g: scaleNutrients({ ...values, kcal, carbs }, 100 / basisGrams, STORED_DECIMAL_COUNT),
    units: serving ? [serving] : [],
    defaultAmount: serving ? { quantity: 1, unit: serving } : createLabelAmount(100, densityGPerMl),
    densityGPerMl,
    labelFormat: { basis, energyUnit, isFiberSeparate },
  };
}

/** Restores the label as it was entered; without a stored format, per 100 g or ml in kcal. */
export function convertNutritionToLabel(nutrition: CustomNutrition): FoodLabel {
  const { per100g, densityGPerMl, units } = nutrition;
  const format = nutrition.labelFormat ?? {
    basis: densityGPerMl ? 'per100ml' : 'per100g',
    energyUnit: 'kcal',
    isFiberSeparate: false,
  };
  const servingSize = units.find(({ key }) => key === 'serving')?.grams ?? null;
  const kcal = per100g.kcal * (format.energyUnit === 'kj' ? KILOJOULES_PER_KCAL : 1);
  const carbs =
    per100g.carbs !== null && format.isFiberSeparate
      ? Math.max(0, per100g.carbs - (per100g.fiber ?? 0))
      : per100g.carbs;
  const basisGrams = (format.basis === 'perServing' && servingSize) || 100;
  return {
    ...format,
    servingSize,
    servingUnit: densityGPerMl ? 'ml' : 'g',
    values: scaleNutrients({ ...per100g, kcal, carbs }, basisGrams / 100, PRINTED_DECIMAL_COUNT),
  };
}

/** Restates an amount logged earlier: a count of servings follows the current serving of `food`. */
export function updateServingAmount(amount: Amount, food: Food): Amount {
  if (amount.unit.key !== 'serving') return amount;
  const unit = food.units.find(({ key }) => key === 'serving');
  return unit
    ? { ...amount, unit }
    : createLabelAmount(amount.quantity * amount.unit.grams, food.densityGPerMl);
}

export type LabelFault = 'servingMissing' | 'energyTooHigh' | 'macrosTooHigh' | 'sugarOverCarbs';

/** Returns why no real food can have `label`, or null. */
export function findLabelFault(label: FoodLabel): LabelFault | null {
  if (label.basis === 'perServing' && label.servingSize === null) return 'servingMissing';
  const { per100g } = convertLabelToNutrition(label);
  const maxMacroGrams =
    100 * (getServingUnit(label) === 'ml' ? MAX_DENSITY_G_PER_ML : LABEL_ROUNDING_FACTOR);
  if (per100g.kcal > PURE_FAT_KCAL_PER_100G * LABEL_ROUNDING_FACTOR) return 'energyTooHigh';
  if (sumBy(MACRO_KEYS, (key) => per100g[key] ?? 0) > maxMacroGrams) return 'macrosTooHigh';
  return (per100g.sugar ?? 0) > (per100g.carbs ?? Infinity) ? 'sugarOverCarbs' : null;
}
