import type { EatenPartRule, IngredientUse, RecipeMethod } from './ingredientUse';

const MIN_BOILING_WATER_GRAMS = 900;
const ABSORBED_SHARE = 0.1;

const WATER_LABEL =
  /\b(for|to) (the )?(boil|soak|blanch|steam|poach|cook|pasta)|pasta water|(ice|water) bath|для (варки|замачив)/;
const WATER_ADDITIVE_LABEL =
  /\bfor (the )?((pasta|cooking|boiling) water|water bath)|^[^|]*(water|soda) bath.*\||в воду для варки/;
const WATER_DRAINING = /\bdrain\b|colander|сл(ей|ить|ива)|дуршлаг|отки[нд]/;

function isBoilingWater(use: IngredientUse, { sentences }: RecipeMethod): boolean {
  if (use.food.id !== 'water') return false;
  const laterSentences = sentences.slice(use.sentenceIndexes[0]);
  return (
    (WATER_LABEL.test(use.label) && !/pasta water/.test(use.label)) ||
    (use.grams >= MIN_BOILING_WATER_GRAMS &&
      laterSentences.some((sentence) => WATER_DRAINING.test(sentence)))
  );
}

export const inferDrainedPart: EatenPartRule = (use, method) => {
  if (isBoilingWater(use, method)) return { reason: 'discarded', share: 0 };
  if (WATER_ADDITIVE_LABEL.test(use.label)) return { reason: 'discarded', share: ABSORBED_SHARE };
  if (!use.food.id.endsWith('salt')) return null;
  const waterIndexes = method.uses.flatMap((other) =>
    isBoilingWater(other, method) ? other.sentenceIndexes : [],
  );
  const isOnlyInWater =
    use.sentenceIndexes.length > 0 &&
    use.sentenceIndexes.every((index) => waterIndexes.includes(index));
  return isOnlyInWater || WATER_LABEL.test(use.label)
    ? { reason: 'discarded', share: ABSORBED_SHARE }
    : null;
};
