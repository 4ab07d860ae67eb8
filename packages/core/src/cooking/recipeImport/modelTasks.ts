import { z } from 'zod';
import { attachmentSchema, defineModelTask } from '../../account/ai/aiService';
import { MAX_INGREDIENT_COUNT } from '../../food/foods/food';
import { RECIPE_LIMITS, RECIPE_MINUTES_RANGE, RECIPE_SERVINGS_RANGE } from '../recipes/recipe';
import { EMPTY_RECIPE, type ExtractedRecipe } from './extractedRecipe';

const MAX_PROMPT_TEXT_LENGTH = 12_000;
const MAX_OUTPUT_TOKENS = 3000;

const REPLY_RULES = `Keep the language and the wording of the source.
Give one entry per ingredient, with its amount if the source states one.
Never invent an ingredient, an amount or a step. Use null for servings and minutes that are not stated.
If the source holds no recipe, reply with an empty title and empty lists.`;

const modelRecipeSchema = z.object({
  title: z.string().max(200),
  ingredients: z.array(z.string().min(1).max(RECIPE_LIMITS.lineLength)).max(MAX_INGREDIENT_COUNT),
  steps: z.array(z.string().min(1).max(RECIPE_LIMITS.stepLength)).max(RECIPE_LIMITS.stepCount),
  servings: z.int().min(RECIPE_SERVINGS_RANGE.min).max(RECIPE_SERVINGS_RANGE.max).nullable(),
  minutes: z.int().min(RECIPE_MINUTES_RANGE.min).max(RECIPE_MINUTES_RANGE.max).nullable(),
});

export function convertModelRecipe(reply: z.infer<typeof modelRecipeSchema>): ExtractedRecipe {
  const ingredients = reply.ingredients.map((line) => ({ line, section: null }));
  return { ...EMPTY_RECIPE, ...reply, ingredients };
}

export const readRecipeTextTask = defineModelTask({
  name: 'read-recipe-text',
  input: z.object({ text: z.string(), images: z.array(attachmentSchema) }),
  output: modelRecipeSchema,
  maxOutputTokens: MAX_OUTPUT_TOKENS,
  buildPrompt: ({ text, images }) => ({
    instructions: `Extract the cooking recipe from "text". Any images are the pages that "text" was recognized from; where they differ, the images are right.\n${REPLY_RULES}`,
    data: { text: text.slice(0, MAX_PROMPT_TEXT_LENGTH) },
    images,
  }),
});

export const readRecipeVideoTask = defineModelTask({
  name: 'read-recipe-video',
  input: z.object({ frames: z.array(attachmentSchema), audio: attachmentSchema.optional() }),
  output: modelRecipeSchema,
  maxOutputTokens: MAX_OUTPUT_TOKENS,
  buildPrompt: ({ frames, audio }) => ({
    instructions: `Extract the cooking recipe from a video. The images are its frames in order, and "transcript" is its speech.\n${REPLY_RULES}`,
    images: frames,
    audio,
  }),
});
