import { z } from 'zod';
import { defineEndpointTask } from '../../account/ai/aiService';
import { amountSchema } from '../../food/foods/amount';
import { foodSchema } from '../../food/foods/food';
import { nutrientsSchema } from '../../food/nutrition/nutrients';
import { MAX_PARSED_TEXT_LENGTH } from '../../food/parsing/parserTypes';
import { languageSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';

export const confidenceSchema = z.enum(['high', 'medium', 'low']);

const mealEstimateSchema = z.object({
  items: z.array(
    z.object({
      name: z.string(),
      grams: z.number(),
      nutrients: nutrientsSchema,
      text: z.string(),
      food: foodSchema,
      amount: amountSchema,
      isAmountStated: z.boolean(),
      confidence: confidenceSchema,
    }),
  ),
  unrecognized: z.array(z.string()),
});
/** A `ParsedMeal` whose items also state their name, mass and nutrients. */
export type MealEstimate = z.infer<typeof mealEstimateSchema>;

export const parseMealTask = defineEndpointTask({
  name: 'parse-meal',
  summary: 'Estimate the foods in a description of a meal',
  input: z.object({ text: createTextSchema(MAX_PARSED_TEXT_LENGTH), language: languageSchema }),
  output: mealEstimateSchema,
});

export const estimatePhotoTask = defineEndpointTask({
  name: 'estimate-photo',
  summary: 'Estimate the foods in an uploaded photo of a meal',
  input: z.object({
    mediaId: z.uuid(),
    note: createTextSchema(MAX_PARSED_TEXT_LENGTH, 0).default(''),
    language: languageSchema,
  }),
  output: mealEstimateSchema,
});
