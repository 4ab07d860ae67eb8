import { z } from 'zod';
import { defineEndpointTask } from '../../account/ai/aiService';
import { mealSchema } from '../../diary/entries/meals';
import { targetsSchema } from '../../diary/targets/targets';
import { amountSchema } from '../../food/foods/amount';
import { foodIdSchema, foodSchema } from '../../food/foods/food';
import { nutrientsSchema } from '../../food/nutrition/nutrients';
import { languageSchema } from '../../platform/common/language';
import { foodTermSchema } from '../household/foodTerms';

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
    targets: targetsSchema,
    avoidList: z.array(foodTermSchema).max(MAX_AVOIDED_TERM_COUNT),
    excludedFoodIds: z.array(foodIdSchema).max(MAX_EXCLUDED_FOOD_COUNT),
  }),
  output: z.object({ items: z.array(z.object({ food: foodSchema, amount: amountSchema })) }),
});
