import type { BundledIngredient } from '@tarelka/core/cooking/recipes/bundledRecipes';
import { inflectCountNoun } from '@tarelka/core/cooking/recipes/countNouns';
import { formatQuantity } from '@tarelka/core/cooking/recipes/formatQuantity';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { capitalizeText } from '@tarelka/core/platform/common/text';
import { z } from 'zod';
import { readDataTables } from '../foods/dataTables';

const TEASPOONS_PER_TABLESPOON = 3;
/** The liquids of these recipes have the density of water within 4%. */
const METRIC_UNIT_GRAMS: Record<string, number> = { g: 1, ml: 1, l: 1000 };
const UNIT_NAMES: Record<string, LocalizedText> = {
  g: { en: 'g', ru: 'г' },
  ml: { en: 'ml', ru: 'мл' },
  l: { en: 'liter', ru: 'л' },
  tbsp: { en: 'tbsp', ru: 'ст. л.' },
  tsp: { en: 'tsp', ru: 'ч. л.' },
  piece: { en: '', ru: 'шт.' },
  clove: { en: 'clove', ru: 'зубчик' },
  slice: { en: 'slice', ru: 'ломтик' },
  stalk: { en: 'stalk', ru: 'стебель' },
};

const rowSchema = z.object({
  key: z.string(),
  food: z.string(),
  en: z.string(),
  ru: z.string(),
  grams: z.string().regex(/^(\w+=[\d.]+)?$/),
  shape: z.string(),
});
type IngredientRow = z.infer<typeof rowSchema>;

function findUnitGrams(row: IngredientRow, unit: string): number | undefined {
  const [rowUnit, grams] = row.grams.split('=');
  if (rowUnit === 'tsp' && unit === 'tbsp') return Number(grams) * TEASPOONS_PER_TABLESPOON;
  return rowUnit === unit ? Number(grams) : METRIC_UNIT_GRAMS[unit];
}

function buildSeasoning({ en, ru, food }: IngredientRow): BundledIngredient {
  const line = { en: `${capitalizeText(en)}, to taste`, ru: `${ru} — по вкусу` };
  return { line, foodId: food, quantity: null, unit: null, grams: 0 };
}

function buildMeasuredIngredient(
  row: IngredientRow,
  quantity: number,
  unit: string,
): BundledIngredient {
  const unitName = UNIT_NAMES[unit];
  const unitGrams = findUnitGrams(row, unit);
  if (!unitName || !unitGrams)
    throw new Error(`ingredient "${row.key}" has no mass for unit "${unit}"`);
  const englishNoun = inflectCountNoun(` ${`${unitName.en} ${row.en}`.trim()}`, quantity);
  const russianNoun = inflectCountNoun(` ${unitName.ru}`, quantity);
  const line = {
    en: formatQuantity(quantity, unit, 'en').text + englishNoun,
    ru: `${row.ru} — ${formatQuantity(quantity, unit, 'ru').text}${russianNoun}`,
  };
  return { line, foodId: row.food, quantity, unit, grams: roundTo(quantity * unitGrams, 1) };
}

/** Returns the function that resolves a reference such as "2 tbsp olive-oil". */
export function createIngredientResolver(): (
  reference: string,
) => BundledIngredient & { shape: string } {
  const rows = new Map(readDataTables('recipes', rowSchema).map((row) => [row.key, row]));
  return (reference) => {
    const [, quantity, unit = 'piece', key = ''] =
      /^(?:([\d.]+) (?:(\w+) )?)?([a-z-]+)$/.exec(reference) ?? [];
    const row = rows.get(key);
    if (!row) throw new Error(`reference "${reference}" names no key of recipes/ingredients.psv`);
    const ingredient = quantity
      ? buildMeasuredIngredient(row, Number(quantity), unit)
      : buildSeasoning(row);
    return { ...ingredient, shape: row.shape };
  };
}
