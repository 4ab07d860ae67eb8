import type { Language } from '../common/language';
import { formatQuantity } from './formatQuantity';
import type { RecipeFood, RecipeIngredient } from './recipe';

const GRAM_SYMBOLS = { en: 'g', ru: 'г' };

/** An ingredient for `grams` of `food`, with a generated line such as "Carrot — 80 g". */
export function createWeighedIngredient(
  { id, name, per100g }: RecipeFood,
  grams: number,
  language: Language,
): RecipeIngredient {
  const { text } = formatQuantity(grams, 'g', language);
  return {
    line: `${name[language]} — ${text} ${GRAM_SYMBOLS[language]}`,
    section: null,
    quantity: grams || null,
    unit: 'g',
    grams,
    food: { id, name, per100g },
  };
}
