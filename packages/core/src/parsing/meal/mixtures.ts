import { sumBy } from '../../common/numbers';
import { createGramAmount, getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { getAisle, isCatalogFood, isCondiment, isDrink } from '../foodTraits';
import { getUnitKind } from '../measureUnits';
import { isSideDish } from '../vocabulary/foodClasses';
import type { DraftItem } from './dishes';
import { isPartitive } from './phrases';

/** Shares of a mixture's mass. */
const MAX_PART_SHARE = 0.25;
const MAX_ADDED_SHARE = 0.45;

function isCookedStarch(food: Food): boolean {
  return isCatalogFood(food) && food.aisle === 'grains' && food.rawFoodId !== null;
}

/** True for "rice with chicken, 300 g". */
function isWeighedAfter(main: DraftItem, item: DraftItem): boolean {
  return (main.phrase.measure?.start ?? 0) > item.start;
}

/** True when "200 g of" or "a cup of" can extend over `item` as well as `main`. */
function isInMeasuredMixture(main: DraftItem, item: DraftItem): boolean {
  const unit = main.phrase.measure?.unit ?? null;
  return (
    (isPartitive(main.phrase) || isWeighedAfter(main, item)) &&
    (unit === 'cup' || getUnitKind(unit) === 'mass') &&
    !item.isAmountStated &&
    !isSideDish(item.match.head) &&
    getAisle(item.food) !== 'bakery' &&
    ![main.food, item.food].some(isDrink)
  );
}

/** "A cup of beef and noodles" is one mixture, but "6 oz of salmon and rice" is two foods. */
export function isCoordinatedMixture(main: DraftItem, item: DraftItem): boolean {
  const isMeatByVolume =
    main.phrase.measure?.unit === 'cup' && ['meat', 'seafood'].includes(getAisle(main.food));
  return (
    isInMeasuredMixture(main, item) &&
    (isMeatByVolume || (isCookedStarch(main.food) && isCookedStarch(item.food)))
  );
}

/**
 * Limits the parts of "200 g of pasta with sauce and meat" to shares of the stated amount. They
 * reduce a cooked starch, a cup of meat or a total that follows them, and otherwise add to it.
 */
export function shareMixtureAmount(main: DraftItem, additions: readonly DraftItem[]): DraftItem[] {
  const parts = new Set(
    additions.filter((item) => isInMeasuredMixture(main, item) && !isCondiment(item.food)),
  );
  const isMeat = ['meat', 'seafood'].includes(getAisle(main.food));
  const isTotal = [...parts].some((item) => isWeighedAfter(main, item));
  if (parts.size === 0 || (isMeat && !isTotal && main.phrase.measure?.unit !== 'cup'))
    return [main, ...additions];

  const totalGrams = getAmountGrams(main.amount);
  const maxPartGrams = Math.ceil(
    totalGrams * Math.min(MAX_PART_SHARE, MAX_ADDED_SHARE / parts.size),
  );
  const getPartGrams = (item: DraftItem): number =>
    Math.min(maxPartGrams, getAmountGrams(item.amount));
  const mainAmount = createGramAmount(Math.round(totalGrams - sumBy([...parts], getPartGrams)));
  return [
    isTotal || isMeat || isCookedStarch(main.food)
      ? { ...main, amount: mainAmount, isEstimated: true }
      : main,
    ...additions.map((item) =>
      parts.has(item) ? { ...item, amount: createGramAmount(getPartGrams(item)) } : item,
    ),
  ];
}
