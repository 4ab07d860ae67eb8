import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { savedRecipeSchema } from './recipe';

export const recipesSyncTables = {
  /** The user scope is the personal collection and the household scope is the family one. */
  recipes: defineSyncTable({ scopes: ['user', 'household'], schema: savedRecipeSchema }),
};
