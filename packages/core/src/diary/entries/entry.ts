import { z } from 'zod';
import type { Amount } from '../../food/foods/amount';
import { createFoodContent, entryContentSchema } from '../../food/foods/entryContent';
import { foodIdSchema, type Food } from '../../food/foods/food';
import { instantSchema, localDateSchema, localTimeSchema } from '../../platform/common/dates';
import { localizedNameSchema } from '../../platform/common/language';
import { mealSchema } from './meals';

export const INPUT_METHODS = [
  'search',
  'quickAdd',
  'photo',
  'barcode',
  'text',
  'voice',
  'recipe',
  'import',
] as const;
export type InputMethod = (typeof INPUT_METHODS)[number];

export const diaryEntrySchema = z.object({
  date: localDateSchema,
  meal: mealSchema,
  /** The wall-clock time of eating; `getEntryTime` covers an entry without one. */
  time: localTimeSchema.nullish(),
  name: localizedNameSchema,
  /** Id of the food or recipe that was logged; the entry never reads nutrients through it. */
  foodId: foodIdSchema.nullable(),
  content: entryContentSchema,
  inputMethod: z.enum(INPUT_METHODS),
  isEstimate: z.boolean(),
  photoMediaId: z.uuid().nullable(),
  /** The name of the whole meal in the photo; equal on all entries with this `photoMediaId`. */
  photoTitle: localizedNameSchema.nullish(),
  createdAt: instantSchema,
});
export type DiaryEntryValues = z.infer<typeof diaryEntrySchema>;
export type DiaryEntry = DiaryEntryValues & { id: string };

/** The section of the diary that receives an entry. */
export type DiarySection = Pick<DiaryEntryValues, 'date' | 'meal'>;

/** An entry that has no diary section yet. */
export type EntryDraft = Omit<DiaryEntryValues, 'date' | 'meal' | 'createdAt'>;

export function createFoodDraft(
  food: Food,
  amount: Amount = food.defaultAmount,
  inputMethod: InputMethod = 'search',
): EntryDraft {
  return {
    name: food.name,
    foodId: food.id,
    content: createFoodContent(food, amount),
    inputMethod,
    isEstimate: food.source === 'ai',
    photoMediaId: null,
  };
}
