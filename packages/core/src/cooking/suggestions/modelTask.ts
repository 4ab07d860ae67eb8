import { z } from 'zod';
import { defineModelTask } from '../../account/ai/aiService';
import { mealSchema } from '../../diary/entries/meals';
import { MAIN_NUTRIENT_KEYS } from '../../food/nutrition/nutrientRegistry';
import { languageSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';

const MAX_ITEM_COUNT = 12;

export const proposeFoodsTask = defineModelTask({
  name: 'propose-foods',
  input: z.object({
    language: languageSchema,
    meal: mealSchema,
    remaining: z.record(z.enum(MAIN_NUTRIENT_KEYS), z.number()),
    avoided: z.array(z.string()),
    alreadySuggested: z.array(z.string()),
  }),
  output: z.object({
    items: z
      .array(z.object({ name: createTextSchema(80), grams: z.number().min(10).max(800) }))
      .max(MAX_ITEM_COUNT),
  }),
  maxOutputTokens: 600,
  buildPrompt: (data) => ({
    instructions: `Propose ${MAX_ITEM_COUNT} different everyday foods or well-known dishes for "meal", best first.
"remaining" holds what is left of a person's daily targets, in kcal and grams. Each proposal on its own should supply
much of the remaining protein, fiber, carbs and fat and stay within the remaining kcal and sugar. "avoided" lists foods
to leave out and diets to follow. Do not repeat "alreadySuggested". Prefer food that speakers of "language" know. "name"
is a short generic English name of one food or dish without a quantity, and "grams" is one portion as served.`,
    data,
  }),
});
