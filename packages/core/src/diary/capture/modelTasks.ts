import { z } from 'zod';
import { attachmentSchema, defineModelTask } from '../../account/ai/aiService';
import { ENTRY_RANGE_GRAMS } from '../../food/foods/entryContent';
import { createTextSchema } from '../../platform/common/text';
import { confidenceSchema } from './mealTasks';

const MAX_ITEM_COUNT = 20;
const MAX_OUTPUT_TOKENS = 2500;
/** Allows for rounding in the model's figures. */
const MASS_TOLERANCE_GRAMS = 5;

const ITEM_RULES = `Give each food a short generic name in English (nameEn) and Russian (nameRu) that includes its
cooking method and no quantity. Name a well-known dish as one food instead of listing its ingredients. "grams" is the
edible mass as served. "per100g" holds kcal and grams per 100 g as served; "carbs" includes sugar and fiber.`;

const massSchema = z.number().min(0).max(100);

const modelItemSchema = z.object({
  nameEn: createTextSchema(80),
  nameRu: createTextSchema(80),
  grams: z.number().min(ENTRY_RANGE_GRAMS.min).max(ENTRY_RANGE_GRAMS.max),
  confidence: confidenceSchema,
  per100g: z.object({
    kcal: z.number().min(0).max(905),
    protein: massSchema,
    fat: massSchema,
    carbs: massSchema,
    sugar: massSchema,
    fiber: massSchema,
  }),
});
export type ModelItem = z.infer<typeof modelItemSchema>;

/** Energy has only a lower bound, because alcohol adds energy that the macros do not explain. */
function isPhysicallyPossible({ per100g }: ModelItem): boolean {
  const { kcal, protein, fat, carbs, sugar, fiber } = per100g;
  const macroKcal = 4 * (protein + carbs - fiber) + 9 * fat;
  return (
    protein + fat + carbs <= 100 + MASS_TOLERANCE_GRAMS &&
    sugar + fiber <= carbs + MASS_TOLERANCE_GRAMS &&
    kcal >= macroKcal / 2 - 4 * MASS_TOLERANCE_GRAMS
  );
}

export const identifyPhrasesTask = defineModelTask({
  name: 'identify-phrases',
  input: z.object({ phrases: z.array(z.string()) }),
  output: z.object({
    items: z
      .array(modelItemSchema.extend({ phraseIndex: z.int().min(0).max(1000) }))
      .max(MAX_ITEM_COUNT),
  }),
  maxOutputTokens: MAX_OUTPUT_TOKENS,
  buildPrompt: ({ phrases }) => ({
    instructions: `Each of "phrases" comes from a description of a meal. List the foods and drinks that they name, each
with the "phraseIndex" of its phrase. Use the stated amount, or else one typical portion. Omit a phrase that names no
food that you know. ${ITEM_RULES}`,
    data: { phrases: phrases.map((text, phraseIndex) => ({ phraseIndex, text })) },
  }),
  isReplyValid: ({ items }, { phrases }) =>
    items.every((item) => item.phraseIndex < phrases.length && isPhysicallyPossible(item)),
});

export const identifyPhotoTask = defineModelTask({
  name: 'identify-photo',
  input: z.object({
    photo: attachmentSchema,
    note: z.string(),
    usualFoods: z.array(z.object({ name: z.string(), grams: z.number() })).optional(),
  }),
  output: z.object({
    items: z.array(modelItemSchema).max(MAX_ITEM_COUNT),
    titleEn: createTextSchema(80, 0).nullish(),
    titleRu: createTextSchema(80, 0).nullish(),
  }),
  maxOutputTokens: MAX_OUTPUT_TOKENS,
  buildPrompt: ({ photo, note, usualFoods }) => ({
    instructions: `List the foods and drinks in the photo of a meal, sauces and dressings included. Estimate each mass
from the size of the plate and cutlery. "note" may describe foods or amounts that the photo does not show. List nothing
if the photo shows no food. Name the whole meal in a few words in English (titleEn) and Russian (titleRu).
"usualFoods" lists what this person often eats, with the usual grams. Use it to tell similar foods apart and when a
mass is unclear; never list a food only because it is there. ${ITEM_RULES}`,
    data: { note, usualFoods },
    images: [photo],
  }),
  isReplyValid: ({ items }) => items.every(isPhysicallyPossible),
});
