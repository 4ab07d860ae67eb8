import type { UserFoodIndex } from '../../diary/addFood/userFoods';
import type { Meal } from '../../diary/entries/meals';
import type { Aisle, Catalog } from '../../food/catalog/catalogTypes';
import { getAmountGrams, type Amount } from '../../food/foods/amount';
import type { Food } from '../../food/foods/food';
import {
  computeNutrients,
  MACRO_KEYS,
  scaleNutrients,
  type Nutrients,
} from '../../food/nutrition/nutrients';
import type { AvoidMatcher } from '../household/avoidMatcher';
import type { PlannedMeal } from '../planning/plannedMeals';
import type { Recipe } from '../recipes/recipe';
import { computeRecipeNutrition } from '../recipes/recipeNutrition';
import { STAPLE_FOOD_IDS } from './stapleFoods';

const FOOD_PORTION_FACTORS = [1, 1.5, 2, 0.5];
const MAX_ENLARGED_PORTION_GRAMS = 300;
const RECIPE_SERVING_COUNTS = [1, 1.5, 0.5];
const EXCLUDED_AISLES: readonly Aisle[] = ['condiments', 'baking', 'spices', 'drinks'];
const MAX_SUGAR_PER_100G = 20;
const MAX_FAT_PER_100G = 75;

interface FoodPortion {
  kind: 'food';
  food: Food;
  amount: Amount;
  nutrients: Nutrients;
}

interface RecipePortion {
  kind: 'recipe';
  recipe: Recipe;
  servingCount: number;
  nutrients: Nutrients;
}

export type CandidatePortion = FoodPortion | RecipePortion;

export interface Candidate {
  /** The food or recipe id. */
  id: string;
  isPlanned: boolean;
  /** The usual portion first. */
  portions: CandidatePortion[];
}

/** An enlarged portion is offered only in whole units, so never as one and a half eggs. */
export function createFoodCandidate(food: Food, usualAmount: Amount): Candidate {
  const portions = FOOD_PORTION_FACTORS.flatMap((factor): FoodPortion[] => {
    const amount = { ...usualAmount, quantity: usualAmount.quantity * factor };
    const grams = getAmountGrams(amount);
    const isOffered =
      factor <= 1 || (Number.isInteger(amount.quantity) && grams <= MAX_ENLARGED_PORTION_GRAMS);
    return isOffered
      ? [{ kind: 'food', food, amount, nutrients: computeNutrients(food.per100g, grams) }]
      : [];
  });
  return { id: food.id, isPlanned: false, portions };
}

/** False for sweets, pure fats, seasonings, drinks, alcohol and foods with unknown macros. */
function isSuggestible({ id, per100g }: Food, catalog: Catalog): boolean {
  const catalogFood = catalog.getFood(id);
  if (
    catalogFood &&
    (EXCLUDED_AISLES.includes(catalogFood.aisle) || catalogFood.groups?.includes('alcohol'))
  )
    return false;
  return (
    MACRO_KEYS.every((key) => per100g[key] !== null) &&
    (per100g.protein ?? 0) + (per100g.fiber ?? 0) >= 1 &&
    (per100g.sugar ?? 0) <= MAX_SUGAR_PER_100G &&
    (per100g.fat ?? 0) <= MAX_FAT_PER_100G
  );
}

/** Lists the staples and the user's own foods, each in the amount that the user last logged. */
export function listFoodCandidates(
  { userFoods, lastAmounts }: UserFoodIndex,
  catalog: Catalog,
  avoidMatcher: AvoidMatcher,
): Candidate[] {
  const catalogFoods = [...new Set([...STAPLE_FOOD_IDS, ...lastAmounts.keys()])].flatMap(
    (id) => catalog.getFood(id) ?? [],
  );
  return [...catalogFoods, ...userFoods]
    .filter((food) => isSuggestible(food, catalog) && !avoidMatcher.isFoodAvoided(food))
    .map((food) => createFoodCandidate(food, lastAmounts.get(food.id) ?? food.defaultAmount));
}

/** Lists the recipe planned for `meal` and those that suit `meal` and have complete nutrition. */
export function listRecipeCandidates(
  recipes: readonly Recipe[],
  plannedMeals: readonly Pick<PlannedMeal, 'meal' | 'recipe' | 'portion'>[],
  meal: Meal,
  avoidMatcher: AvoidMatcher,
): Candidate[] {
  const plannedMeal = plannedMeals.find((candidate) => candidate.meal === meal);
  return recipes.flatMap((recipe) => {
    const isPlanned = plannedMeal?.recipe.id === recipe.id;
    if (!isPlanned && recipe.meals.length > 0 && !recipe.meals.includes(meal)) return [];
    const { perServing, unmatchedCount } = computeRecipeNutrition(recipe);
    if (!isPlanned && (unmatchedCount > 0 || avoidMatcher.findUnidentifiedIngredient(recipe)))
      return [];
    if (avoidMatcher.findAvoidedIngredient(recipe)) return [];
    const servingCounts = isPlanned
      ? [
          plannedMeal.portion,
          ...RECIPE_SERVING_COUNTS.filter((count) => count < plannedMeal.portion),
        ]
      : RECIPE_SERVING_COUNTS;
    const portions = servingCounts.map((servingCount): RecipePortion => ({
      kind: 'recipe',
      recipe,
      servingCount,
      nutrients: scaleNutrients(perServing, servingCount),
    }));
    return { id: recipe.id, isPlanned, portions };
  });
}
