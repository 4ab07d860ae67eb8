import { z } from 'zod';
import { getAmountGrams } from '../../food/foods/amount';
import type { Food } from '../../food/foods/food';
import { localizedNameSchema, type Language } from '../../platform/common/language';
import {
  createEmptyContent,
  recipeContentSchema,
  recipeIdSchema,
  type Recipe,
} from '../recipes/recipe';
import { createWeighedIngredient } from '../recipes/weighedIngredient';

/** A snapshot of a food, a saved meal or a served recipe that every member can read. */
export const recipeCopySchema = recipeContentSchema
  .pick({
    servings: true,
    ingredients: true,
    cookedGrams: true,
    illustration: true,
    publishedNutrition: true,
  })
  .extend({ id: recipeIdSchema, name: localizedNameSchema, isFood: z.boolean().default(false) });
export type RecipeCopy = z.infer<typeof recipeCopySchema>;

/** `isFood` marks the copy of a plain food, which is its only ingredient. */
export type PlannedRecipe = Recipe & { isFood?: boolean };

/** A meal saved from the diary is a personal recipe of one serving without steps. */
export function isSavedMeal({ collection, servings, steps }: Recipe): boolean {
  return collection === 'personal' && servings === 1 && steps.length === 0;
}

export function copyRecipe(recipe: PlannedRecipe): RecipeCopy {
  return recipeCopySchema.parse(recipe);
}

/** One serving of the copy is the default amount of `food`. */
export function copyFood(food: Food, id: string, language: Language): RecipeCopy {
  return {
    id,
    name: food.name,
    servings: 1,
    ingredients: [createWeighedIngredient(food, getAmountGrams(food.defaultAmount), language)],
    cookedGrams: null,
    illustration: null,
    publishedNutrition: null,
    isFood: true,
  };
}

export function convertCopyToRecipe(copy: RecipeCopy, language: Language): PlannedRecipe {
  return {
    ...createEmptyContent(language),
    ...copy,
    title: copy.name[language],
    collection: 'family',
    isOwn: false,
    visibility: 'private',
  };
}
