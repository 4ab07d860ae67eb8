import { isCatalogFood } from '../../food/parsing/foodTraits';
import type { ParsedIngredientLine } from '../../food/parsing/parseIngredientLine';

/** A choice that the line leaves to the cook is ignored while it changes the recipe by less. */
const MIN_OPEN_CHOICE_KCAL = 150;
const MIN_WIDE_RANGE_RATIO = 1.5;
const OPEN_CHOICE =
  /\boptional\b|if desired|of (your )?choice|your favou?rite|по желанию|на выбор/i;
const EXTRA_AMOUNT = /\b(more|extra|additional) (for|to|if)\b.*/i;

/** True when the food or the mass of `line` is a guess, or the line leaves it to the cook. */
export function isLineUncertain(line: string, parsed: ParsedIngredientLine): boolean {
  const { confidence, isMassEstimated, quantity, maxQuantity, food, grams } = parsed;
  if (confidence === 'low' || isMassEstimated) return true;
  // An ingredient is rarely a finished dish.
  if (food && isCatalogFood(food) && food.kind === 'dish' && food.aisle === 'other') return true;
  const kcal = ((food?.per100g.kcal ?? 0) * (grams ?? 0)) / 100;
  const rangeRatio = quantity && maxQuantity ? maxQuantity / quantity : 1;
  return (
    (OPEN_CHOICE.test(line.replace(EXTRA_AMOUNT, '')) && kcal >= MIN_OPEN_CHOICE_KCAL) ||
    (rangeRatio >= MIN_WIDE_RANGE_RATIO && kcal * (rangeRatio - 1) >= MIN_OPEN_CHOICE_KCAL)
  );
}
