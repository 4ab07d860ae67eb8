import type { Catalog, CatalogFood } from '../catalog/catalogTypes';
import type { LocalizedText } from '../common/language';
import type { Food } from '../foods/food';
import type { Recipe, RecipeIngredient } from '../recipes/recipe';
import type { FoodTerm } from './foodTerms';
import { createTermMatcher } from './termMatcher';

type CheckedRecipe = Pick<Recipe, 'ingredients'> & Partial<Pick<Recipe, 'collection'>>;

export interface AvoidMatcher {
  /** Catalog foods match by group and identity; products and custom foods by their name. */
  isFoodAvoided(food: Pick<Food, 'id' | 'name'> & Partial<Pick<Food, 'ingredients'>>): boolean;
  findAvoidedIngredient(recipe: CheckedRecipe): RecipeIngredient | null;
  /** Finds an ingredient with unknown contents; always null while the avoid list is empty. */
  findUnidentifiedIngredient(recipe: CheckedRecipe): RecipeIngredient | null;
}

export function createAvoidMatcher(avoidList: readonly FoodTerm[], catalog: Catalog): AvoidMatcher {
  const matcher = createTermMatcher(avoidList, catalog);

  function findClassifiedFood(foodId: string | null | undefined): CatalogFood | undefined {
    const food = foodId ? catalog.getFood(foodId) : undefined;
    return food?.groups ? food : undefined;
  }

  function isNamedFoodAvoided(foodId: string | null, name: LocalizedText): boolean {
    const food = findClassifiedFood(foodId);
    return food
      ? matcher.matchesFoodId(food.id)
      : matcher.matchesText(name.en) || matcher.matchesText(name.ru);
  }

  /** A typed line can name more than its matched food, as in "almonds or peanuts". */
  function isIngredientAvoided({ food, line }: RecipeIngredient, isBundled: boolean): boolean {
    if (food && isNamedFoodAvoided(food.id, food.name)) return true;
    return !isBundled && matcher.matchesText(line, findClassifiedFood(food?.id));
  }

  return {
    isFoodAvoided: ({ id, name, ingredients = [] }) =>
      isNamedFoodAvoided(id, name) ||
      ingredients.some((ingredient) => isNamedFoodAvoided(ingredient.foodId, ingredient.name)),
    findAvoidedIngredient: ({ ingredients, collection }) =>
      ingredients.find((ingredient) => isIngredientAvoided(ingredient, collection === 'bundled')) ??
      null,
    findUnidentifiedIngredient: ({ ingredients }) =>
      avoidList.length === 0
        ? null
        : (ingredients.find(({ food }) => !findClassifiedFood(food?.id)) ?? null),
  };
}
