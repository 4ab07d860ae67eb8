import { sumBy } from '../../../platform/common/numbers';
import { getAmountGrams } from '../../foods/amount';
import { computeDishPer100g, ENTRY_RANGE_GRAMS } from '../../foods/entryContent';
import type { Food } from '../../foods/food';
import { buildNutrients, scaleNutrients, type Nutrients } from '../../nutrition/nutrients';
import { findFoodUnit, getAisle, isCatalogFood, isCondiment, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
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

/** Replaces the ingredient of `main` that `item` names by the stated amount of it. */
export function setIngredientAmount(main: DraftItem, item: DraftItem, lexicon: Lexicon): void {
  const replaced = findIngredients(main.food, item.match, lexicon);
  const grams = (100 * getAmountGrams(item.amount)) / getAmountGrams(main.amount);
  const remainingShare = 1 + (grams - sumBy(replaced, (part) => part.grams)) / 100;
  const isBareNoun =
    item.phrase.words.filter(({ wordClass }) => wordClass !== 'filler').length === 1;
  const { id: foodId, name, per100g } = item.food;
  // "The turkey" of a sandwich is its deli turkey; a raw ingredient is weighed as served.
  const isSameFood =
    isBareNoun && !lexicon.catalog.getFood(replaced[0]?.foodId ?? '')?.cookedFoodId;
  const ingredients = [
    ...main.food.ingredients.filter((part) => !replaced.includes(part)),
    { foodId, name, per100g, ...(isSameFood && replaced[0]), grams },
  ].map((part) => ({ ...part, grams: part.grams / remainingShare }));
  if (remainingShare > 0 && getAmountGrams(main.amount) * remainingShare <= ENTRY_RANGE_GRAMS.max)
    applyReduction(main, {
      ingredients,
      per100g: computeDishPer100g(ingredients, 100),
      remainingShare,
    });
  else main.match = { ...main.match, confidence: 'low' };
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
  if (food.ingredients.length > 0) {
    removeFromDish(main, item, lexicon);
    // The recipe may have the omitted sauce under another name.
    main.isGuess ||= main.food === food && isCondiment(item.food) && !isDrink(food);
    return;
  }
  if (isDrink(item.food) || (item.match.noun.isSideDish && !item.match.noun.isBread)) return;
  const piece = findFoodUnit(food, ['piece']);
  const isAssembled =
    piece !== undefined && (match.noun.isCompositeDish || getAisle(food) === 'other');
  const partShare =
    getAmountGrams(getFillingAmount(item.food)) /
    (piece?.grams ?? getAmountGrams(food.defaultAmount));
  const partKcal = item.food.per100g.kcal * partShare;
  const isPossiblePart =
    (hasGroupsOf(food, item.food) ||
      (isAssembled && (item.match.noun.isBread || isCondiment(item.food)))) &&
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
