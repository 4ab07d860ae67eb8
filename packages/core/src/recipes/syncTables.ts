export const recipesSyncTables = {};
