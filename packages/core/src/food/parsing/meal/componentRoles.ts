import { sumBy } from '../../../platform/common/numbers';
import type { Aisle } from '../../catalog/catalogTypes';
import { getAmountGrams } from '../../foods/amount';
import {
  getAisle,
  isCatalogFood,
  isCondiment,
  isCountable,
  isDrink,
  isMeat,
  isProduct,
  MAX_SAVORY_SUGAR,
} from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { getUnitKind } from '../measureUnits';
import type { Component, DraftItem } from './dish';
import { findIngredients } from './dishIngredients';
import { hasTrailingMeasure } from './phrase';

/** Thresholds per 100 g. */
const MAX_VEGETABLE_KCAL = 70;
const MIN_PATTY_PROTEIN = 10;
const VARIETY_GRAMS = { min: 8, max: 45 };
const MAX_TOPPING_GRAMS = 50;
const SIDE_AISLES: readonly Aisle[] = ['frozen', 'snacks', 'bakery'];

function isSweet({ food }: DraftItem): boolean {
  return (food.per100g.sugar ?? 0) > MAX_SAVORY_SUGAR;
}

/** True when the main item's mass or volume also covers `item`: "200 g of pizza with ham". */
export function isCoveredByMainMeasure({ phrase }: DraftItem, item: DraftItem): boolean {
  const { measure } = phrase;
  if (!measure || (hasTrailingMeasure(phrase) && measure.start < item.start)) return false;
  return (
    measure.equivalent !== null ||
    ['mass', 'volume', 'household'].includes(getUnitKind(measure.unit))
  );
}

export function isAdditive(main: DraftItem, item: DraftItem): boolean {
  return isDrink(main.food) && item.match.noun.isDrinkAdditive && getAisle(item.food) !== 'frozen';
}

export function isBreadComponent(main: DraftItem, item: DraftItem): boolean {
  return (
    main.match.noun.isBreadDish &&
    getAisle(item.food) === 'bakery' &&
    (item.phrase.relation === 'medium' || item.match.noun.isBread)
  );
}

/** True for the meat or egg of a sandwich, as opposed to a topping such as bacon. */
export function isMainFilling({ food, amount }: DraftItem): boolean {
  return isMeat(food) && getAmountGrams(amount) > MAX_TOPPING_GRAMS;
}

export function isTopping({ food, match, amount }: DraftItem): boolean {
  return (
    isCondiment(food) ||
    (getAmountGrams(amount) <= MAX_TOPPING_GRAMS &&
      !match.noun.isSideDish &&
      (!SIDE_AISLES.includes(getAisle(food)) || amount.unit.key === 'handful'))
  );
}

/** True for the icing or nuts of a cake, the patty of a burger and the water or ice of a drink. */
export function isImpliedPart(main: DraftItem, { food, match }: DraftItem): boolean {
  if (isDrink(main.food)) return food.per100g.kcal === 0;
  if (main.match.noun.isBurger && match.noun.isPatty)
    return (food.per100g.protein ?? 0) > MIN_PATTY_PROTEIN;
  const isBakedOrSnack = ['snacks', 'bakery'].includes(getAisle(main.food));
  if (isBakedOrSnack && match.noun.isInclusion) return true;
  const isConfection =
    isSweet(main) && isBakedOrSnack && main.food.defaultAmount.unit.key !== 'handful';
  if (isConfection && food.defaultAmount.unit.key === 'handful' && !match.noun.isSideDish)
    return true;
  return match.noun.isStandardPart && (main.match.noun.isCompositeDish || isSweet(main));
}

/** True for "pad thai with beef": the meat or vegetables only say which kind the dish has. */
export function isVarietyOf(
  main: DraftItem,
  { food, match }: DraftItem,
  lexicon: Lexicon,
): boolean {
  const isMainMeat = isMeat(food) && food.defaultAmount.unit.key === 'serving';
  const hasMeatFilling =
    isCatalogFood(main.food) && main.food.groups?.includes('meat') === true && !isMeat(main.food);
  if (isCountable(main.food))
    return (
      isMainMeat && hasMeatFilling && match.noun.isMeatSpecies && !main.match.noun.isCompositeDish
    );
  if (!isMainMeat && !match.noun.isGenericVegetable) return false;
  const grams = sumBy(main.food.ingredients, ({ foodId, grams: ingredientGrams, per100g }) => {
    const ingredient = lexicon.catalog.getFood(foodId ?? '');
    const isSameKind =
      ingredient &&
      (isMainMeat
        ? isMeat(ingredient)
        : ingredient.aisle === 'produce' && per100g.kcal <= MAX_VEGETABLE_KCAL);
    return isSameKind ? ingredientGrams : 0;
  });
  return grams >= VARIETY_GRAMS.min && grams <= VARIETY_GRAMS.max;
}

/** True when the component may name a kind of the main food: «котлета из нута», «Эпика с манго». */
export function isPossibleKind(main: DraftItem, { relation, item }: Component): boolean {
  if (isDrink(item.food) || isCondiment(item.food)) return false;
  return relation === 'madeOf'
    ? !main.match.noun.isAssembledDish
    : isProduct(main.food) && isSweet(main) && getAisle(item.food) === 'produce';
}

function isAccompaniment(main: DraftItem, item: DraftItem): boolean {
  const { food, match } = item;
  if (food.ingredients.length > 0 && !isCondiment(food)) return true;
  if (isDrink(main.food))
    return isCountable(food) && getAisle(food) !== 'produce' && !isCondiment(food);
  if (match.noun.isSideDish || isDrink(food)) return true;
  const aisle = getAisle(food);
  if (aisle === 'grains') return main.match.noun.isSaucedDish && food.defaultAmount.quantity >= 1;
  if (aisle === 'produce')
    return isSweet(item) && !main.match.noun.isAssembledDish && !isSweet(main);
  return SIDE_AISLES.includes(aisle) && food.per100g.kcal > MAX_VEGETABLE_KCAL;
}

/** True when the component is part of the main food rather than a side or a topping. */
export function isInsideDish(main: DraftItem, { relation, item }: Component): boolean {
  const { food, match } = item;
  if (isDrink(food) && !isDrink(main.food) && !match.noun.isCookingMedium) return false;
  if (relation === 'madeOf' || relation === 'list' || isBreadComponent(main, item)) return true;
  if (relation === 'medium')
    return (
      match.noun.isCookingMedium || getAisle(food) === 'condiments' || main.match.noun.isBreadDish
    );
  return main.match.noun.isCompositeDish && !isAccompaniment(main, item);
}

/** True when the nutrients of `main` already count a component that is inside it. */
export function isIncluded(
  main: DraftItem,
  { item, relation }: Component,
  lexicon: Lexicon,
): boolean {
  if (main.food.ingredients.length > 0)
    return findIngredients(main.food, item.match, lexicon).length > 0;
  // Without a recipe, only the bread, the garnish and the foods in its own names are certain.
  return (
    isBreadComponent(main, item) ||
    (main.match.noun.isTortillaDish && item.match.noun.isTortillaFilling) ||
    (main.match.noun.isBreadDish &&
      (relation === 'medium' || item.food.per100g.kcal <= MAX_VEGETABLE_KCAL)) ||
    lexicon.getFoodIds(item.match.head).has(main.food.id)
  );
}
