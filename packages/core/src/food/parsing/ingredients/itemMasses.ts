import { getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { findFoodUnit, getAisle, isDrink } from '../foodTraits';
import type { MeasureUnit } from '../measureUnits';
import { joinWords } from '../text/tokens';
import type { Word } from '../vocabulary/wordClasses';

/**
 * Typical grams of one item as a recipe counts it, for the varieties and whole cuts that share a
 * catalog row whose piece is another size or a diner's portion.
 */
const ITEM_MASSES: readonly (readonly [name: RegExp, grams: number, unit?: MeasureUnit])[] = [
  [/broccolini|tenderstem/, 200, 'bunch'],
  [/baby (pak|bok) cho[iy]$/, 100, 'head'],
  [/punnets? /, 250],
  [/(english|continental|telegraph|hothouse|seedless) cucumbers?$/, 300],
  [/(persian|kirby) cucumbers?$/, 85],
  [/cornichons?$|^корнишон/, 8],
  [/hearts? of romaine|romaine (lettuce )?hearts?$/, 200],
  [/^(?!.*baby).*(pak|bok) cho[iy]$/, 130],
  [/(banana|echalion) shallots?$/, 50],
  [/\banchos?\b/, 17],
  [/guajillo|pasilla/, 6],
  [/(dry|dried) (whole )?(red|kashmiri|thai) chil/, 1],
  [/green chilli(es)?$/, 7],
  [/balls? (of )?(buffalo |fresh )?mozzarella$|^(buffalo )?mozzarella ball$/, 125],
  [/slider (bun|roll)s?$/, 30],
  [/(rockmelon|cantaloupe)s?$/, 800],
  [/(rotisserie|barbecued|bbq|roast) chickens?$/, 650],
  [/(savoy|pointed|hispi|sweetheart) cabbages?$/, 600],
  [/delicata squash$/, 400],
  [/ciabatta loa(f|ves)$/, 270],
  [/^(whole )?rabbits?$|^кролик$|кролик тушка|тушк[аи] кролика/, 1200],
  [/^(горбуш[аи]|кет[аы]|щук[аи]|судака?|карпа?)$/, 1000],
  [/gammon steaks?$/, 200],
  [/lamb cutlets?$/, 60],
  [/ham hocks?$/, 400],
  [/pork (knuckle|hock)s?$|рульк/, 1200],
  [/(beef|ox) tongues?$|язык[аи]? говяж|говяж\S+ язык/, 1200],
  [/^(?!.*филе).*(сельд[ьи]|селедк[аи])( |$)/, 250],
];
const PACKAGE_UNITS: readonly (MeasureUnit | null)[] = ['package', 'tub', 'block', 'bag', 'box'];
const PACKAGE_GRAMS = { seasoning: 28, other: 225 };
const VEGETABLE_BUNCH_GRAMS = 280;
/** Herbs have a smaller usual portion. */
const MIN_VEGETABLE_PORTION_GRAMS = 30;

/** Returns the mass of one counted item of `nameWords`, if it differs from the catalog's piece. */
export function findItemGrams(
  nameWords: readonly Word[],
  unit: MeasureUnit | null,
): number | undefined {
  const name = joinWords(nameWords);
  return ITEM_MASSES.find(
    ([pattern, , itemUnit = 'piece']) => itemUnit === (unit ?? 'piece') && pattern.test(name),
  )?.[1];
}

/** Estimates the mass of a package, or of a bunch of a vegetable, that `food` does not define. */
export function estimatePackageGrams(food: Food, unit: MeasureUnit | null): number | undefined {
  if (unit === 'bunch' && !findFoodUnit(food, ['bunch', 'sprig']))
    return getAmountGrams(food.defaultAmount) >= MIN_VEGETABLE_PORTION_GRAMS
      ? VEGETABLE_BUNCH_GRAMS
      : undefined;
  if (!PACKAGE_UNITS.includes(unit) || isDrink(food) || findFoodUnit(food, ['package', 'bar']))
    return undefined;
  const isSeasoning =
    getAisle(food) === 'spices' ||
    food.defaultAmount.unit.key === 'tsp' ||
    findFoodUnit(food, ['sprig']);
  return PACKAGE_GRAMS[isSeasoning ? 'seasoning' : 'other'];
}
