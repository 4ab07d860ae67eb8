import { z } from 'zod';
import { roundTo } from '../../platform/common/numbers';
import { createTextSchema } from '../../platform/common/text';

/** Units that the app translates and pluralizes. */
export const UNIT_KEYS = [
  'g',
  'ml',
  'oz',
  'flOz',
  'piece',
  'small',
  'medium',
  'large',
  'slice',
  'cup',
  'glass',
  'mug',
  'tbsp',
  'tsp',
  'bowl',
  'plate',
  'serving',
  'handful',
  'can',
  'bottle',
  'package',
  'bar',
  'scoop',
  'clove',
  'bunch',
  'head',
  'stalk',
  'leaf',
  'sprig',
  'fillet',
  'shot',
  'pinch',
] as const;
export type UnitKey = (typeof UNIT_KEYS)[number];

export const foodUnitSchema = z.object({
  key: z.enum(UNIT_KEYS),
  /** Mass of one unit of this food. */
  grams: z.number().positive().max(100_000),
  /** The source's own wording, such as "cup, chopped"; shown instead of the translated `key`. */
  label: createTextSchema(120).optional(),
});
export type FoodUnit = z.infer<typeof foodUnitSchema>;

export const amountSchema = z.object({
  quantity: z.number().positive().max(100_000),
  unit: foodUnitSchema,
});
export type Amount = z.infer<typeof amountSchema>;

export const GRAM_UNIT: FoodUnit = { key: 'g', grams: 1 };

export function createGramAmount(grams: number): Amount {
  return { quantity: grams, unit: GRAM_UNIT };
}

export function getAmountGrams(amount: Amount): number {
  return roundTo(amount.quantity * amount.unit.grams, 3);
}
