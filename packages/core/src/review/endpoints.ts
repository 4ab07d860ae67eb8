import { z } from 'zod';
import { defineEndpointTask } from '../ai/aiService';
import { languageSchema } from '../common/language';
import { mealSchema } from '../diary/meals';
import { amountSchema } from '../foods/amount';
import { foodIdSchema, foodSchema } from '../foods/food';
import { foodTermSchema } from '../household/foodTerms';
import { nutrientsSchema } from '../nutrition/nutrients';
import { datedTargetsSchema } from '../profile/targets';

export const MAX_EXCLUDED_FOOD_COUNT = 100;
/** Above the limit for one person, because joining a household unites avoid lists. */
const MAX_AVOIDED_TERM_COUNT = 1200;

export const suggestFoodsTask = defineEndpointTask({
  name: 'suggest-foods',
  summary: 'Suggest foods that bring the totals of a day closer to its targets',
  input: z.object({
    language: languageSchema,
    meal: mealSchema,
    totals: nutrientsSchema,
    targets: datedTargetsSchema.shape.targets.shape.values,
    avoidList: z.array(foodTermSchema).max(MAX_AVOIDED_TERM_COUNT),
    excludedFoodIds: z.array(foodIdSchema).max(MAX_EXCLUDED_FOOD_COUNT),
  }),
  output: z.object({ items: z.array(z.object({ food: foodSchema, amount: amountSchema })) }),
});
