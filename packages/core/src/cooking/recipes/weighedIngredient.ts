import type { Language } from '../../platform/common/language';
import { formatQuantity } from './formatQuantity';
import type { RecipeFood, RecipeIngredient } from './recipe';

/** An ingredient for `grams` of `food`, with a generated line such as "80 g carrot". */
export function createWeighedIngredient(
  { id, name, per100g }: RecipeFood,
  grams: number,
  language: Language,
): RecipeIngredient {
  const { text } = formatQuantity(grams, 'g', language);
  return {
    line:
      language === 'en'
        ? `${text} g ${name.en.charAt(0).toLowerCase()}${name.en.slice(1)}`
        : `${name.ru} — ${text} г`,
    section: null,
    quantity: grams || null,
    unit: 'g',
    grams,
    food: { id, name, per100g },
  };
}
