import { roundTo, sumBy } from '../../../platform/common/numbers';
import type { FoodUnit, UnitKey } from '../../foods/amount';
import { computeDishPer100g } from '../../foods/entryContent';
import type { Food, Ingredient } from '../../foods/food';
import { getAisle, isCatalogFood } from '../foodTraits';
import type { FoodMatch } from '../matching/foodMatch';
import type { Lexicon } from '../matching/lexicon';

/** Units that count whole dishes, which get lighter when an ingredient is removed. */
const WHOLE_DISH_KEYS: readonly UnitKey[] = [
  'piece',
  'small',
  'medium',
  'large',
  'slice',
  'serving',
  'bowl',
  'plate',
];

/** Lists the ingredients of `dish` that are the matched food, another form or a kind of it. */
export function findIngredients(
  dish: Food,
  { food, head, noun }: FoodMatch,
  lexicon: Lexicon,
): Ingredient[] {
  const foodIds = new Set([
    food.id,
    ...(isCatalogFood(food) ? [food.rawFoodId, food.cookedFoodId] : []),
    ...lexicon
      .listNames(head)
      // "Chicken breast" is chicken, but "chicken broth" is not, and peanut butter is not butter.
      .filter(
        (name) =>
          (name.head === head || getAisle(food) === 'meat') &&
          (getAisle(name.food) === getAisle(food) ||
            (name.head === head && getAisle(name.food) === 'other')),
      )
      .map((name) => name.foodId),
  ]);
  return dish.ingredients.filter(({ foodId }) => {
    const ingredientFood = lexicon.catalog.getFood(foodId ?? '');
    return (
      (foodId !== null && foodIds.has(foodId)) ||
      ingredientFood?.groups?.some((group) => group === noun.group) === true ||
      (getAisle(food) === 'bakery' && ingredientFood?.aisle === 'bakery')
    );
  });
}

export function scaleWholeDishUnit(unit: FoodUnit, factor: number): FoodUnit {
  return WHOLE_DISH_KEYS.includes(unit.key)
    ? { ...unit, grams: roundTo(unit.grams * factor, 3) }
    : unit;
}

export interface ReducedDish extends Pick<Food, 'ingredients' | 'per100g'> {
  /** The share of the original mass. */
  remainingShare: number;
}

/** Returns `dish` without `removed`, or null when nothing or everything would be removed. */
export function removeIngredients(dish: Food, removed: readonly Ingredient[]): ReducedDish | null {
  const remaining = dish.ingredients.filter((ingredient) => !removed.includes(ingredient));
  if (removed.length === 0 || remaining.length === 0) return null;
  const remainingShare =
    sumBy(remaining, ({ grams }) => grams) / sumBy(dish.ingredients, ({ grams }) => grams);
  const ingredients = remaining.map((ingredient) => ({
    ...ingredient,
    grams: ingredient.grams / remainingShare,
  }));
  return { ingredients, per100g: computeDishPer100g(ingredients, 100), remainingShare };
}
