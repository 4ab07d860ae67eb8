import { z } from 'zod';
import { parseNutritionText } from '../../../cooking/recipeImport/publishedNutrition';
import {
  computeTotalMinutes,
  createListSchema,
  optionalTextSchema,
  parseYieldText,
  splitLines,
  type SourceRecipe,
} from './sourceRecipe';

const paprikaRecipeSchema = z.object({
  uid: optionalTextSchema,
  name: optionalTextSchema,
  description: optionalTextSchema,
  notes: optionalTextSchema,
  servings: optionalTextSchema,
  ingredients: optionalTextSchema,
  directions: optionalTextSchema,
  prep_time: optionalTextSchema,
  cook_time: optionalTextSchema,
  total_time: optionalTextSchema,
  source_url: optionalTextSchema,
  nutritional_info: optionalTextSchema,
  categories: createListSchema(optionalTextSchema),
  /** A JPEG in Base64. */
  photo_data: z.string().nullish(),
});

export function isPaprikaRecipe(document: object): boolean {
  return 'directions' in document && 'ingredients' in document;
}

export function parsePaprikaRecipe(document: object): SourceRecipe | null {
  const recipe = paprikaRecipeSchema.safeParse(document).data;
  if (!recipe) return null;
  return {
    source: 'paprika',
    sourceId: recipe.uid,
    title: recipe.name,
    ingredients: splitLines(recipe.ingredients).map((line) => ({ line, section: null })),
    steps: splitLines(recipe.directions),
    notes: [recipe.description, recipe.notes].filter(Boolean),
    ...parseYieldText(recipe.servings),
    minutes: computeTotalMinutes(recipe.total_time, [recipe.prep_time, recipe.cook_time]),
    categories: recipe.categories,
    imageUrl: recipe.photo_data ? `data:image/jpeg;base64,${recipe.photo_data}` : null,
    sourceUrl: recipe.source_url,
    nutrition: parseNutritionText(recipe.nutritional_info),
  };
}
