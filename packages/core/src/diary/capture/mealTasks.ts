import { z } from 'zod';
import { defineEndpointTask } from '../../account/ai/aiService';
import { amountSchema } from '../../food/foods/amount';
import { foodSchema } from '../../food/foods/food';
import { nutrientsSchema } from '../../food/nutrition/nutrients';
import { MAX_PARSED_TEXT_LENGTH } from '../../food/parsing/parserTypes';
import { MAX_FOOD_QUERY_LENGTH } from '../../food/products/endpoints';
import { defineEndpoint } from '../../platform/api/endpoint';
import { languageSchema, localizedNameSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { mealSchema } from '../entries/meals';

export const MAX_PHRASE_COUNT = 20;

export const confidenceSchema = z.enum(['high', 'medium', 'low']);

const localeShape = {
  language: languageSchema,
  /** An ISO 3166 or UN M49 code. */
  region: createTextSchema(3, 2).nullish(),
};
const slotShape = { meal: mealSchema.optional(), dayOffset: z.int().optional() };
const foodChoiceSchema = z.object({ food: foodSchema, amount: amountSchema });
const foodMatchSchema = foodChoiceSchema.extend({
  isAmountStated: z.boolean(),
  needsReview: z.boolean(),
  alternatives: z.array(foodChoiceSchema),
});

const phraseMatchSchema = z.union([
  foodMatchSchema.extend({ phraseIndex: z.int() }),
  // A menu item whose chain publishes no serving size.
  z.object({
    phraseIndex: z.int(),
    name: localizedNameSchema,
    nutrients: nutrientsSchema,
    needsReview: z.boolean(),
  }),
]);
export type PhraseMatch = z.infer<typeof phraseMatchSchema>;

const phrasesSchema = z.object({
  phrases: z.array(createTextSchema(MAX_FOOD_QUERY_LENGTH)).min(1).max(MAX_PHRASE_COUNT),
  ...localeShape,
});
const phraseMatchesSchema = z.object({ matches: z.array(phraseMatchSchema) });

const estimatedItemSchema = foodMatchSchema.extend({
  name: z.string(),
  grams: z.number(),
  nutrients: nutrientsSchema,
  text: z.string(),
  confidence: confidenceSchema,
  ...slotShape,
});
export type EstimatedItem = z.infer<typeof estimatedItemSchema>;

const mealEstimateSchema = z.object({
  items: z.array(estimatedItemSchema),
  unrecognized: z.array(z.string()),
});

export const matchPhrasesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/foods/match-phrases',
  summary: 'Find the products and menu items that phrases of a meal name',
  access: 'user',
  body: phrasesSchema,
  response: phraseMatchesSchema,
});

export const estimatePhrasesTask = defineEndpointTask({
  name: 'estimate-phrases',
  summary: 'Ask the model for the foods that phrases of a meal name',
  input: phrasesSchema,
  output: phraseMatchesSchema,
});

export const parseMealTask = defineEndpointTask({
  name: 'parse-meal',
  summary: 'Estimate the foods in a description of a meal',
  input: z.object({ text: createTextSchema(MAX_PARSED_TEXT_LENGTH), ...localeShape }),
  output: mealEstimateSchema.extend({
    quickItems: z.array(
      z.object({
        text: z.string(),
        nutrients: nutrientsSchema,
        needsReview: z.boolean(),
        ...slotShape,
      }),
    ),
    copies: z.array(
      z.object({
        text: z.string(),
        sourceDayOffset: z.int(),
        sourceMeal: mealSchema.optional(),
        ...slotShape,
      }),
    ),
    skipped: z.array(z.string()),
    /** When true, the call was refunded. */
    hasModelFailed: z.boolean(),
  }),
});

export const estimatePhotoTask = defineEndpointTask({
  name: 'estimate-photo',
  summary: 'Estimate the foods in an uploaded photo of a meal',
  input: z.object({
    mediaId: z.uuid(),
    note: createTextSchema(MAX_PARSED_TEXT_LENGTH, 0).default(''),
    language: languageSchema,
  }),
  output: mealEstimateSchema.extend({ title: localizedNameSchema.nullable() }),
});
