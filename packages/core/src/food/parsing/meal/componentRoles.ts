import type { Food, Ingredient } from '../../foods/food';
import {
  getAisle,
  hasMeat,
  isCondiment,
  isCookedStarch,
  isCountable,
  isDrink,
  isMeat,
  isProduct,
  MAX_SAVORY_SUGAR,
} from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { isCyrillic } from '../text/terms';
import type { DraftItem } from './dish';
import { hasIngredient } from './dishIngredients';

/** Thresholds per 100 g. */
const MAX_VEGETABLE_KCAL = 70;
const MIN_LEGUME_PROTEIN = 7;

function isSweet({ food }: DraftItem): boolean {
  return (food.per100g.sugar ?? 0) > MAX_SAVORY_SUGAR;
}

export function isSideFood(food: Food): boolean {
  return /frozen|snacks|bakery/.test(getAisle(food)) && food.per100g.kcal > MAX_VEGETABLE_KCAL;
}

export function isAdditive(main: DraftItem, item: DraftItem): boolean {
  return isDrink(main.food) && item.noun.isDrinkAdditive && getAisle(item.food) !== 'frozen';
}

export function isBreadComponent(main: DraftItem, { food, relation, noun }: DraftItem): boolean {
  const isBread = relation === 'medium' || relation === 'list' || noun.isBread;
  return main.noun.isBreadDish && isBread && getAisle(food) === 'bakery';
}

/** True for the icing or nuts of a cake, the ice of a drink and the beef of "pad thai with beef". */
export function isImpliedPart(main: DraftItem, { food, noun, match }: DraftItem): boolean {
  if (isDrink(main.food)) return food.per100g.kcal === 0;
  // «Эпика с манго» names a flavor.
  const isFlavor = noun.isFlavoring || noun.isInclusion || getAisle(food) === 'produce';
  if (isFlavor && isProduct(main.food) && isSweet(main) && isCyrillic(match.head)) return true;
  if (['snacks', 'bakery'].includes(getAisle(main.food))) {
    const isNut = food.defaultAmount.unit.key === 'handful' && !noun.isSideDish;
    return noun.isInclusion || (isSweet(main) && (isNut || noun.isStandardPart));
  }
  const isVegetable = ({ per100g }: Ingredient): boolean =>
    per100g.kcal <= MAX_VEGETABLE_KCAL && !!per100g.fiber;
  if (noun.isGenericVegetable) return main.food.ingredients.filter(isVegetable).length > 1;
  return noun.isMeatSpecies && !(isCountable(main.food) && main.noun.isCompositeDish)
    ? hasMeat(main.food) && !isMeat(main.food)
    : noun.isStandardPart && (main.noun.isCompositeDish || isSweet(main));
}

/** True when the component is part of the main food rather than a side or a topping. */
export function isInsideDish(main: DraftItem, item: DraftItem): boolean {
  const [{ noun }, { food, match, relation }] = [main, item];
  const aisle = getAisle(food);
  if (relation === 'madeOf' || isBreadComponent(main, item)) return true;
  if (relation === 'list') return item.isAmountStated || !(item.noun.isSideDish || isDrink(food));
  if (relation === 'medium') return match.noun.isCookingMedium || aisle === 'condiments';
  // Salmon on toast is a topping, not a main course.
  const isBase = /bakery|other/.test(getAisle(main.food)) && isCountable(main.food);
  if (isBase && aisle === 'seafood') return true;
  if (!noun.isCompositeDish || (food.ingredients.length > 0 && !isCondiment(food))) return false;
  if (isDrink(main.food)) return !isCountable(food) || aisle === 'produce';
  if (match.noun.isSideDish || isDrink(food)) return false;
  const isStarch = isCookedStarch(food) && (food.per100g.protein ?? 0) < MIN_LEGUME_PROTEIN;
  if (noun.isSaucedDish && isStarch) return !!main.phrase.measure?.unit;
  if (aisle === 'produce') return !isSweet(item) || noun.isAssembledDish;
  return !isSideFood(food);
}

/** True when the nutrients of `main` already count `item`, which is inside it. */
export function isIncluded(main: DraftItem, item: DraftItem, lexicon: Lexicon): boolean {
  if (main.food.ingredients.length > 0) return hasIngredient(main.food, item.match, lexicon);
  // Without a recipe, only the bread, the garnish and the foods in its own names are certain.
  return (
    isBreadComponent(main, item) ||
    (main.noun.isTortillaDish && item.noun.isTortillaFilling) ||
    (main.noun.isBreadDish && item.food.per100g.kcal <= MAX_VEGETABLE_KCAL) ||
    lexicon.getFoodIds(item.match.head).has(main.food.id)
  );
}
