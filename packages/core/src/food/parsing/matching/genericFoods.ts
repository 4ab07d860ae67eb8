import type { GenericFood } from '../../catalog/vocabularyTypes';
import type { Food } from '../../foods/food';
import { getAisle, isCatalogFood, isDrink } from '../foodTraits';
import type { FoodMatch } from './foodMatch';
import type { Lexicon } from './lexicon';

/** Per 100 g; drinks with more carbohydrate are sweetened, and produce with more sugar is fruit. */
const MAX_UNSWEETENED_CARBS = 3;
const MAX_VEGETABLE_SUGAR = 7;
const MAX_LEAN_FISH_KCAL = 170;

export function isSoftDrink({ food, noun }: Pick<FoodMatch, 'food' | 'noun'>): boolean {
  const { carbs, protein } = food.per100g;
  return (
    isDrink(food) &&
    food.ingredients.length === 0 &&
    !noun.isJuice &&
    (carbs ?? 0) > MAX_UNSWEETENED_CARBS &&
    (protein ?? 0) < 1
  );
}

function isFruit({ food }: FoodMatch): boolean {
  return (
    isCatalogFood(food) &&
    food.aisle === 'produce' &&
    food.rawFoodId === null &&
    (food.per100g.sugar ?? 0) > MAX_VEGETABLE_SUGAR
  );
}

const KIND_PREDICATES: Record<GenericFood['kind'], (match: FoodMatch) => boolean> = {
  softDrink: isSoftDrink,
  leanFish: ({ food }) => getAisle(food) === 'seafood' && food.per100g.kcal < MAX_LEAN_FISH_KCAL,
  fruit: isFruit,
  vegetable: (match) => getAisle(match.food) === 'produce' && !isFruit(match),
  meat: ({ food }) => getAisle(food) === 'meat' && food.per100g.carbs === 0,
  solid: ({ food }) => !isDrink(food) && !['drinks', 'dairy'].includes(getAisle(food)),
};

/** Finds a food that is closer than `match`, whose names lack a decisive modifier. */
export function findGenericFood(match: FoodMatch, lexicon: Lexicon): Food | undefined {
  const genericFood = match.unexplainedWords
    .flatMap(({ term }) => lexicon.genericFoods.get(term) ?? [])
    .find(({ kind }) => KIND_PREDICATES[kind](match));
  return genericFood && lexicon.catalog.getFood(genericFood.foodId);
}
