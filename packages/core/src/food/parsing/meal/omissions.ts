import { getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { buildNutrients, scaleNutrients, type Nutrients } from '../../nutrition/nutrients';
import { findFoodUnit, getAisle, isCatalogFood } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { isBread, isCompositeDish } from '../vocabulary/foodClasses';
import type { DraftItem } from './dish';
import {
  findIngredients,
  removeIngredients,
  scaleWholeDishUnit,
  type ReducedDish,
} from './dishIngredients';
import { getFillingAmount } from './mealAmounts';

/** An estimated part may supply at most this share of a dish's mass and energy. */
const MAX_PART_SHARE = 0.6;
const MIN_PART_KCAL_PER_100G = 2;

function applyReduction(main: DraftItem, { remainingShare, ...content }: ReducedDish): void {
  const { units, defaultAmount } = main.food;
  main.food = {
    ...main.food,
    ...content,
    units: units.map((unit) => scaleWholeDishUnit(unit, remainingShare)),
    defaultAmount: {
      ...defaultAmount,
      unit: scaleWholeDishUnit(defaultAmount.unit, remainingShare),
    },
  };
  main.amount = { ...main.amount, unit: scaleWholeDishUnit(main.amount.unit, remainingShare) };
}

/** Removes `item` from the ingredient list of `main`, if it is there. */
export function removeFromDish(main: DraftItem, item: DraftItem, lexicon: Lexicon): void {
  const dish = removeIngredients(main.food, findIngredients(main.food, item.match, lexicon));
  if (dish) applyReduction(main, dish);
}

/** False when `food` lacks an allergen group of `part`, as a hamburger lacks the milk of cheese. */
function hasGroupsOf(food: Food, part: Food): boolean {
  const groups = isCatalogFood(food) ? food.groups : null;
  const partGroups = isCatalogFood(part) ? part.groups : null;
  return !groups || !partGroups || partGroups.every((group) => groups.includes(group));
}

function subtractNutrients(whole: Nutrients, part: Nutrients, partShare: number): Nutrients {
  const remainder = buildNutrients((key) => {
    const value = whole[key] ?? null;
    return value === null ? null : Math.max(0, value - (part[key] ?? 0) * partShare);
  });
  return scaleNutrients(remainder, 1 / (1 - partShare), 3);
}

/**
 * Applies "without `item`". A food that has no ingredient list but may contain `item` gets low
 * confidence; if it is a sandwich or a similar dish, one usual filling is subtracted per piece.
 */
export function applyOmission(main: DraftItem, item: DraftItem, lexicon: Lexicon): void {
  const { food, match } = main;
  if (food.ingredients.length > 0) return removeFromDish(main, item, lexicon);
  const piece = findFoodUnit(food, ['piece']);
  const isAssembled =
    piece !== undefined && (isCompositeDish(match.head) || getAisle(food) === 'other');
  const partShare =
    getAmountGrams(getFillingAmount(item.food)) /
    (piece?.grams ?? getAmountGrams(food.defaultAmount));
  const partKcal = item.food.per100g.kcal * partShare;
  const isPossiblePart =
    (hasGroupsOf(food, item.food) || (isAssembled && isBread(item.match.head))) &&
    (food.per100g.carbs !== 0 || item.food.per100g.carbs === 0) &&
    partKcal > MIN_PART_KCAL_PER_100G &&
    partKcal < MAX_PART_SHARE * food.per100g.kcal;
  if (!isPossiblePart) return;
  main.match = { ...match, confidence: 'low' };
  if (isAssembled && partShare < MAX_PART_SHARE)
    applyReduction(main, {
      ingredients: [],
      per100g: subtractNutrients(food.per100g, item.food.per100g, partShare),
      remainingShare: 1 - partShare,
    });
}
