import { isCatalogFood } from '../../food/parsing/foodTraits';
import type { ParsedIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { RecipeIngredient } from './recipe';

/** A choice that the line leaves to the cook is ignored while it changes the recipe by less. */
const MIN_OPEN_CHOICE_KCAL = 150;
const MIN_WIDE_RANGE_RATIO = 1.5;
const OPEN_CHOICE =
  /\boptional\b|if desired|of (your )?choice|your favou?rite|по желанию|на выбор/i;
/** An unmeasured addition, whose purpose says nothing about the measured amount. */
export const EXTRA_AMOUNT =
  /\b(more|extra|additional),? (\w+,? ){0,2}(for|to|if|as)\b.*|(\bplus|\+|плюс|и ещ[её]) (?![\d¼-¾]).*/i;
/** Foods whose usual products differ in energy by half or more. */
const VARIABLE_FAT_ID =
  /^(mayonnaise|coconut-milk|paneer|tvorog|sour-cream|cream-20|(mixed-)?ground-(meat|beef|pork|lamb)-raw|(beef|pork|lamb)-raw)$/;
const STATED_FAT_CONTENT = /%|\d\d\/\d\d|\b(fat|lean|light|lite|whole|regular)\b|жирн|постн/i;

/** True when the energy of `ingredient` depends on a fat content that neither its line nor the user gave. */
export function hasUnstatedFatContent({ line, food, isUncertain }: RecipeIngredient): boolean {
  return (
    isUncertain !== false && VARIABLE_FAT_ID.test(food?.id ?? '') && !STATED_FAT_CONTENT.test(line)
  );
}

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
