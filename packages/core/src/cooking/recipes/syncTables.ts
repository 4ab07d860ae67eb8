import { MAX_INGREDIENT_COUNT } from '../../food/foods/food';
import { createListPartition } from '../../platform/sync/listPartition';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { RECIPE_LIMITS, savedRecipeSchema, type RecipeIngredient } from './recipe';

export const recipesSyncTables = {
  /** The user scope is the personal collection and the household scope is the family one. */
  recipes: defineSyncTable({
    scopes: ['user', 'household'],
    schema: savedRecipeSchema,
    isDeletedByAuthor: true,
    partitions: {
      ingredients: createListPartition<RecipeIngredient>(({ line }) => line, MAX_INGREDIENT_COUNT),
      steps: createListPartition<string>((step) => step, RECIPE_LIMITS.stepCount),
    },
  }),
};
