export const recipesMigration = '';
