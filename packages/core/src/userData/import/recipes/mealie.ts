import { z } from 'zod';
import type { IngredientText } from '../../../cooking/recipeImport/extractedRecipe';
import { parsePublishedNutrition } from '../../../cooking/recipeImport/publishedNutrition';
import { parseDecimal, roundTo } from '../../../platform/common/numbers';
import { convertKeysToCamelCase } from '../camelCaseKeys';
import {
  computeTotalMinutes,
  createListSchema,
  optionalTextSchema,
  parseYieldText,
  type SourceRecipe,
} from './sourceRecipe';

/**
 * Early versions write a plain string where later ones have an object with `key`. Mealie's API
 * writes keys in camel case, and its archives in snake case.
 */
function createItemSchema<Schema extends z.ZodObject>(
  key: string,
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess(
    (value) => (value instanceof Object ? convertKeysToCamelCase(value) : { [key]: value }),
    schema,
  );
}

const numberSchema = optionalTextSchema.transform((text) => parseDecimal(text) ?? 0);
const namedSchema = createItemSchema(
  'name',
  z.object({
    name: optionalTextSchema,
    pluralName: optionalTextSchema,
    abbreviation: optionalTextSchema,
  }),
);
const textItemSchema = createItemSchema(
  'text',
  z.object({ title: optionalTextSchema, text: optionalTextSchema }),
);
const ingredientSchema = createItemSchema(
  'note',
  z.object({
    /** Starts a section. */
    title: optionalTextSchema,
    quantity: numberSchema,
    unit: namedSchema.nullish(),
    food: namedSchema.nullish(),
    note: optionalTextSchema,
    originalText: optionalTextSchema,
  }),
);
const nutritionSchema = createItemSchema(
  'calories',
  z.object({
    calories: optionalTextSchema,
    proteinContent: optionalTextSchema,
    fatContent: optionalTextSchema,
    carbohydrateContent: optionalTextSchema,
  }),
).transform(({ calories, proteinContent, fatContent, carbohydrateContent }) =>
  parsePublishedNutrition({
    kcal: calories,
    protein: proteinContent,
    fat: fatContent,
    carbs: carbohydrateContent,
  }),
);
type MealieIngredient = z.infer<typeof ingredientSchema>;

const mealieRecipeSchema = z.object({
  slug: optionalTextSchema,
  name: optionalTextSchema,
  description: optionalTextSchema,
  recipeServings: numberSchema,
  recipeYieldQuantity: numberSchema,
  recipeYield: optionalTextSchema,
  totalTime: optionalTextSchema,
  prepTime: optionalTextSchema,
  performTime: optionalTextSchema,
  recipeCategory: createListSchema(namedSchema),
  tags: createListSchema(namedSchema),
  recipeIngredient: createListSchema(ingredientSchema),
  recipeInstructions: createListSchema(textItemSchema),
  notes: createListSchema(textItemSchema),
  nutrition: nutritionSchema.optional().catch(undefined),
  orgURL: optionalTextSchema,
  orgUrl: optionalTextSchema,
});

function formatIngredientLine({
  quantity,
  unit,
  food,
  note,
  originalText,
}: MealieIngredient): string {
  // An unparsed ingredient has its whole line in `note`, and a placeholder `quantity` of 0 or 1.
  if (!unit && !food && (quantity === 0 || quantity === 1)) return note || originalText;
  const foodName = (quantity > 1 && !unit && food?.pluralName) || food?.name;
  const description = [foodName, note].filter(Boolean).join(', ');
  return [roundTo(quantity, 2), unit?.abbreviation || unit?.name, description]
    .filter(Boolean)
    .join(' ');
}

function listIngredients(ingredients: readonly MealieIngredient[]): IngredientText[] {
  let section: string | null = null;
  return ingredients.map((ingredient) => {
    section = ingredient.title || section;
    return { line: formatIngredientLine(ingredient), section };
  });
}

function listTexts(items: readonly { title: string; text: string }[]): string[] {
  return items
    .filter(({ text }) => text)
    .map(({ title, text }) => (title ? `${title}: ${text}` : text));
}

export function isMealieRecipe(document: object): boolean {
  return 'recipeIngredient' in document || 'recipe_ingredient' in document;
}

export function parseMealieRecipe(document: object): SourceRecipe | null {
  const recipe = mealieRecipeSchema.safeParse(convertKeysToCamelCase(document)).data;
  if (!recipe) return null;
  const servings = Math.round(recipe.recipeServings);
  return {
    source: 'mealie',
    sourceId: recipe.slug,
    title: recipe.name,
    ingredients: listIngredients(recipe.recipeIngredient),
    steps: listTexts(recipe.recipeInstructions),
    notes: [recipe.description, ...listTexts(recipe.notes)].filter(Boolean),
    ...parseYieldText([recipe.recipeYieldQuantity, recipe.recipeYield].filter(Boolean).join(' ')),
    ...(servings > 0 && { servings, hasServingsRange: false }),
    minutes: computeTotalMinutes(recipe.totalTime, [recipe.prepTime, recipe.performTime]),
    categories: [...recipe.recipeCategory, ...recipe.tags].map(({ name }) => name),
    imageUrl: null,
    nutrition: recipe.nutrition,
    sourceUrl: recipe.orgURL || recipe.orgUrl,
  };
}
