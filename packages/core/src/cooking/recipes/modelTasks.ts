import { z } from 'zod';
import { defineModelTask } from '../../account/ai/aiService';
import { MAX_INGREDIENT_COUNT } from '../../food/foods/food';
import { languageSchema, nameSchema } from '../../platform/common/language';
import { RECIPE_GRAMS_RANGE, recipeContentSchema } from './recipe';
import { ingredientChangeSchema } from './recipeChanges';
import { isTranslationConsistent, recipeTextSchema } from './recipeTranslation';

const LANGUAGE_NAMES = { en: 'English', ru: 'Russian' };
const MAX_PROPOSAL_COUNT = 10;

export const translationModelTask = defineModelTask({
  name: 'translate-recipe',
  input: z.object({ text: recipeTextSchema, language: languageSchema }),
  output: recipeTextSchema,
  maxOutputTokens: 8000,
  buildPrompt: ({ text, language }) => ({
    instructions: [
      `Translate every string of the recipe into ${LANGUAGE_NAMES[language]}, worded as a cookbook in that language would word it.`,
      'Each array must keep its length and order.',
      'Copy every number exactly as written. Translate the names of units, but never convert a unit or a temperature.',
    ].join(' '),
    data: text,
  }),
  isReplyValid: (reply, { text }) => isTranslationConsistent(text, reply),
});

const indexSchema = z
  .int()
  .min(0)
  .max(MAX_INGREDIENT_COUNT - 1);
const lighteningReviewSchema = z.object({
  rejectedIndexes: z.array(indexSchema).max(MAX_INGREDIENT_COUNT),
  proposals: z
    .array(
      z.object({
        index: indexSchema,
        foodName: nameSchema,
        grams: z.number().positive().max(RECIPE_GRAMS_RANGE.max),
      }),
    )
    .max(MAX_PROPOSAL_COUNT),
});
export type LighteningReview = z.infer<typeof lighteningReviewSchema>;

export const lighteningModelTask = defineModelTask({
  name: 'review-lighter-recipe',
  input: z.object({ recipe: recipeContentSchema, changes: z.array(ingredientChangeSchema) }),
  output: lighteningReviewSchema,
  maxOutputTokens: 1000,
  buildPrompt: ({ recipe, changes }) => ({
    instructions: [
      'The recipe is being made lower in calories. An ingredient with a "changedLine" will be replaced by that line.',
      'In "rejectedIndexes", list the changes that would make the dish fail.',
      'In "proposals", add or improve changes that work with the steps as written: the index of the ingredient,',
      'the plain English name of one common food (the same food for a smaller amount), and its grams for the whole recipe.',
    ].join(' '),
    data: {
      title: recipe.title,
      servings: recipe.servings,
      ingredients: recipe.ingredients.map(({ line, grams }, index) => ({
        index,
        line,
        grams,
        changedLine: changes.find((change) => change.index === index)?.ingredient.line,
      })),
      steps: recipe.steps,
    },
  }),
});
