import { z } from 'zod';
import { reviewRecipeNutrition } from '../../cooking/recipes/nutritionReview';
import { recipeContentSchema, type RecipeContent } from '../../cooking/recipes/recipe';
import { computeRecipeNutrition } from '../../cooking/recipes/recipeNutrition';
import type { DiaryEntry } from '../../diary/entries/entry';
import { sumEntryNutrients } from '../../diary/entries/entryTotals';
import { mealSchema, type Meal } from '../../diary/entries/meals';
import { getAmountGrams } from '../../food/foods/amount';
import { localizedNameSchema } from '../../platform/common/language';
import { GOAL_TYPES } from '../challenges/challenge';
import { summaryCardSchema } from './summaryCard';

const MAX_MEAL_ITEM_COUNT = 12;

const quantitySchema = z.number().min(0).max(1_000_000);
const macrosSchema = z.object({
  kcal: quantitySchema,
  protein: quantitySchema.nullable(),
  carbs: quantitySchema.nullable(),
  fat: quantitySchema.nullable(),
});

export const mealCardSchema = z.object({
  kind: z.literal('meal'),
  meal: mealSchema,
  items: z
    .array(
      z.object({
        name: localizedNameSchema,
        grams: quantitySchema.nullable(),
        kcal: quantitySchema,
      }),
    )
    .min(1)
    .max(MAX_MEAL_ITEM_COUNT),
  /** Entries that `totals` includes and `items` leaves out. */
  omittedCount: z.int().min(0).max(10_000),
  totals: macrosSchema,
  isEstimate: z.boolean(),
});
export type MealCard = z.infer<typeof mealCardSchema>;

export const recipeCardSchema = recipeContentSchema
  .pick({ title: true, minutes: true, illustration: true, meals: true, photoMediaIds: true })
  .extend({
    kind: z.literal('recipe'),
    /** Null unless every ingredient is counted. */
    kcalPerServing: z.number().nullable(),
    /** Absent when the author of the post wrote the recipe. */
    sourceAuthor: z.string().optional(),
  });
export type RecipeCard = z.infer<typeof recipeCardSchema>;

const challengeCardSchema = z.object({
  kind: z.literal('challenge'),
  id: z.uuid(),
  title: localizedNameSchema,
  goalType: z.enum(GOAL_TYPES),
  goalValue: z.int(),
  progress: z.int(),
});
export type ChallengeCard = z.infer<typeof challengeCardSchema>;

/** A snapshot in a post or message; later edits of its source never change it. */
export const cardSchema = z.discriminatedUnion('kind', [
  mealCardSchema,
  recipeCardSchema,
  summaryCardSchema,
  challengeCardSchema,
]);
export type SharedCard = z.infer<typeof cardSchema>;

/** Returns null when `dayEntries` has no entry of `meal`. */
export function createMealCard(
  dayEntries: readonly Pick<DiaryEntry, 'meal' | 'name' | 'content' | 'isEstimate'>[],
  meal: Meal,
): MealCard | null {
  const entries = dayEntries.filter((entry) => entry.meal === meal);
  if (entries.length === 0) return null;
  const { kcal, protein, carbs, fat } = sumEntryNutrients(entries);
  const items = entries
    .slice(0, MAX_MEAL_ITEM_COUNT)
    .map(({ name, content }) => ({
      name,
      grams: content.portion && getAmountGrams(content.portion.amount),
      kcal: content.nutrients.kcal,
    }));
  return {
    kind: 'meal',
    meal,
    items,
    omittedCount: entries.length - items.length,
    totals: { kcal, protein, carbs, fat },
    isEstimate: entries.some((entry) => entry.isEstimate),
  };
}

export function createRecipeCard(recipe: RecipeContent): RecipeCard {
  const { title, minutes, illustration, meals, photoMediaIds, sourceAuthor } = recipe;
  const { perServing, unmatchedCount } = computeRecipeNutrition(recipe);
  const isPlausible = reviewRecipeNutrition(recipe).doubt !== 'implausible';
  const kcalPerServing =
    unmatchedCount === 0 && isPlausible && perServing.kcal > 0 ? perServing.kcal : null;
  return {
    kind: 'recipe',
    title,
    minutes,
    illustration,
    meals,
    photoMediaIds,
    kcalPerServing,
    ...(sourceAuthor && { sourceAuthor }),
  };
}

/** Returns null for a challenge that the user has not joined. */
export function createChallengeCard(
  challenge: Omit<ChallengeCard, 'kind' | 'progress'> & { progress: number | null },
): ChallengeCard | null {
  const { id, title, goalType, goalValue, progress } = challenge;
  return progress === null ? null : { kind: 'challenge', id, title, goalType, goalValue, progress };
}
