import { z } from 'zod';
import { MEALS, mealSchema } from '../../diary/entries/meals';
import { foodSchema, MAX_INGREDIENT_COUNT } from '../../food/foods/food';
import { instantSchema } from '../../platform/common/dates';
import {
  createUntranslatedText,
  languageSchema,
  nameSchema,
  type Language,
  type LocalizedText,
} from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import type { ScopeKind } from '../../platform/sync/tableDefinition';

export const RECIPE_SERVINGS_RANGE = { min: 1, max: 200 };
export const RECIPE_MINUTES_RANGE = { min: 1, max: 20_160 };
export const RECIPE_GRAMS_RANGE = { min: 0, max: 100_000 };
export const RECIPE_LIMITS = {
  lineLength: 500,
  stepLength: 4000,
  stepCount: 100,
  tagLength: 40,
  tagCount: 20,
  photoCount: 6,
};
export const RECIPE_VISIBILITIES = ['private', 'public'] as const;

export const recipeIdSchema = z.string().regex(/^[a-z0-9-]{1,100}$/);
export const ingredientLineSchema = createTextSchema(RECIPE_LIMITS.lineLength);
const recipeStepSchema = createTextSchema(RECIPE_LIMITS.stepLength);
const recipeTagSchema = createTextSchema(RECIPE_LIMITS.tagLength);
export const sourceUrlSchema = createTextSchema(2000).regex(/^https?:\/\/\S+$/i);

const gramsSchema = z.number().min(RECIPE_GRAMS_RANGE.min).max(RECIPE_GRAMS_RANGE.max);

/** The part of an ingredient's mass that is eaten. `manual` is the user's figure; the others are inferred. */
const eatenPartSchema = z.object({
  /** For `rendered` and `evaporated`, the share of the fat or the alcohol alone that stays. */
  share: z.number().min(0).max(1),
  reason: z.enum([
    'frying',
    'marinade',
    'coating',
    'discarded',
    'refuse',
    'rendered',
    'evaporated',
    'notFood',
    'alternative',
    'manual',
  ]),
  /** For `refuse`, the share of the edible part's fat that remains after rendering. */
  fatShare: z.number().min(0).max(1).optional(),
  /** For `frying`, the estimated mass when the line states no amount. */
  grams: gramsSchema.optional(),
});
export type EatenPart = z.infer<typeof eatenPartSchema>;

export const MAX_PUBLISHED_VALUE = 20_000;
const publishedValueSchema = z.number().min(0).max(MAX_PUBLISHED_VALUE);

/** The figures that the source of a recipe states for one serving. */
const publishedNutritionSchema = z.object({
  kcal: publishedValueSchema.positive(),
  protein: publishedValueSchema.nullable(),
  fat: publishedValueSchema.nullable(),
  carbs: publishedValueSchema.nullable(),
  /** The yield that the figures assume; null if the source states none. */
  servings: z.int().min(1).nullable(),
  /** Whether the user chose these figures over the computed ones; null before a choice. */
  isSelected: z.boolean().nullable(),
});
export type PublishedNutrition = z.infer<typeof publishedNutritionSchema>;

export const recipeIngredientSchema = z.object({
  /** The line as its author wrote it. */
  line: ingredientLineSchema,
  /** The heading above the line, such as "For the sauce". */
  section: nameSchema.nullable(),
  quantity: z.number().positive().max(1_000_000).nullable(),
  /** A unit key of the ingredient line parser. */
  unit: createTextSchema(40).nullable(),
  /** Mass for the whole recipe: 0 is negligible ("to taste") and null is unknown. */
  grams: gramsSchema.nullable(),
  /** Snapshot of the matched food, so that nutrition needs no catalog. */
  food: foodSchema.pick({ id: true, name: true, per100g: true }).nullable(),
  /** Absent when all of `grams` is eaten. */
  eaten: eatenPartSchema.optional(),
  /** True when the food or the mass is a guess; false once the user has set either. */
  isUncertain: z.boolean().optional(),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;
export type RecipeFood = NonNullable<RecipeIngredient['food']>;

/** The portable part of a recipe: what imports, share links and posts carry. */
export const recipeContentSchema = z.object({
  title: nameSchema,
  language: languageSchema,
  servings: z.int().min(RECIPE_SERVINGS_RANGE.min).max(RECIPE_SERVINGS_RANGE.max),
  minutes: z.int().min(RECIPE_MINUTES_RANGE.min).max(RECIPE_MINUTES_RANGE.max).nullable(),
  meals: z.array(mealSchema).max(MEALS.length),
  ingredients: z.array(recipeIngredientSchema).max(MAX_INGREDIENT_COUNT),
  steps: z.array(recipeStepSchema).max(RECIPE_LIMITS.stepCount),
  tags: z.array(recipeTagSchema).max(RECIPE_LIMITS.tagCount),
  /** Weighed mass of the finished dish. */
  cookedGrams: gramsSchema.min(1).nullable(),
  /** Key of the cover illustration that is shown without a photo. */
  illustration: z
    .string()
    .regex(/^[a-z0-9-]{1,60}$/)
    .nullable(),
  photoMediaIds: z.array(z.uuid()).max(RECIPE_LIMITS.photoCount),
  videoMediaId: z.uuid().nullable(),
  sourceUrl: sourceUrlSchema.nullable(),
  /** Who is credited: the author of the imported page, or the user whose recipe was copied. */
  sourceAuthor: nameSchema.nullable().default(null),
  /** The recipe that this one was copied from, through a share link or a post. */
  sourceRecipeId: recipeIdSchema.nullable().default(null),
  publishedNutrition: publishedNutritionSchema.nullable().default(null),
});
export type RecipeContent = z.infer<typeof recipeContentSchema>;

/** Content on its way to the editor, where a missing title can still be typed. */
export const recipeDraftSchema = recipeContentSchema.extend({ title: createTextSchema(200, 0) });

export const savedRecipeSchema = recipeContentSchema.extend({
  visibility: z.enum(RECIPE_VISIBILITIES),
  createdAt: instantSchema,
});
export type SavedRecipeValues = z.infer<typeof savedRecipeSchema>;

export const COLLECTION_SCOPES = { personal: 'user', family: 'household' } as const;
export type SavedCollection = keyof typeof COLLECTION_SCOPES;

/** A saved recipe, or a bundled recipe in one language. */
export interface Recipe extends RecipeContent {
  /** A UUID, or a slug for a bundled recipe. */
  id: string;
  /** `title` in both languages; they differ only for a bundled recipe. */
  name: LocalizedText;
  /** The ingredient lines of a bundled recipe in both languages. */
  localizedLines?: LocalizedText[];
  collection: SavedCollection | 'bundled';
  /** True when the signed-in user saved the recipe. */
  isOwn: boolean;
  visibility: SavedRecipeValues['visibility'];
}

export function convertRecordToRecipe(
  record: SavedRecipeValues & { id: string; scope: ScopeKind; isOwn: boolean },
): Recipe {
  return {
    ...record,
    name: createUntranslatedText(record.title),
    collection: record.scope === 'user' ? 'personal' : 'family',
  };
}

export function createEmptyContent(language: Language): RecipeContent {
  return {
    title: '',
    language,
    servings: 2,
    minutes: null,
    meals: [],
    ingredients: [],
    steps: [],
    tags: [],
    cookedGrams: null,
    illustration: null,
    photoMediaIds: [],
    videoMediaId: null,
    sourceUrl: null,
    sourceAuthor: null,
    sourceRecipeId: null,
    publishedNutrition: null,
  };
}

export function listRecipeMediaIds(
  content: Pick<RecipeContent, 'photoMediaIds' | 'videoMediaId'>,
): string[] {
  return [...content.photoMediaIds, ...(content.videoMediaId ? [content.videoMediaId] : [])];
}
