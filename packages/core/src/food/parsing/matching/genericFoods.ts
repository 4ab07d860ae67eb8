import { getAisle, isCatalogFood, isDrink } from '../foodTraits';
import { createTermPredicate, isCyrillic } from '../text/terms';
import type { FoodMatch } from './foodMatch';
import type { Lexicon } from './lexicon';

/** Per 100 g; drinks with more carbohydrate are sweetened, and produce with more sugar is fruit. */
const MAX_UNSWEETENED_CARBS = 3;
const MAX_VEGETABLE_SUGAR = 7;
const MAX_LEAN_FISH_KCAL = 170;

interface GenericFood {
  name: { en: string; ru: string };
  isModifier: (term: string, lexicon: Lexicon) => boolean;
  isApplicable: (match: FoodMatch) => boolean;
}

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

const GENERIC_FOODS: GenericFood[] = [
  {
    name: { en: 'diet soda', ru: 'кола зеро' },
    isModifier: (term, lexicon) => lexicon.isInList(term, 'sugarFree'),
    isApplicable: isSoftDrink,
  },
  {
    name: { en: 'fried fish', ru: 'рыба жареная' },
    isModifier: createTermPredicate('fried breaded battered coated жареный'),
    isApplicable: ({ food }) =>
      getAisle(food) === 'seafood' && food.per100g.kcal < MAX_LEAN_FISH_KCAL,
  },
  {
    name: { en: 'dried fruit', ru: 'сухофрукты' },
    isModifier: createTermPredicate('dried сушеный вяленый'),
    isApplicable: isFruit,
  },
  {
    name: { en: 'canned fruit', ru: 'персики консервированные' },
    isModifier: createTermPredicate('canned консервированный'),
    isApplicable: isFruit,
  },
];

/**
 * Names a generic food that is closer than the match, whose name lacks a decisive modifier: "diet
 * ginger ale" is nearer to any diet soda than to ginger ale.
 */
export function findGenericName(match: FoodMatch, lexicon: Lexicon): string | undefined {
  const genericFood = GENERIC_FOODS.find(
    ({ isModifier, isApplicable }) =>
      match.unexplainedWords.some(({ term }) => isModifier(term, lexicon)) && isApplicable(match),
  );
  return genericFood?.name[isCyrillic(match.head) ? 'ru' : 'en'];
}
