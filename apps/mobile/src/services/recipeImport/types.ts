export interface RecipeImportServices {}
