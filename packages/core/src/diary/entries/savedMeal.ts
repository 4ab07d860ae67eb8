import { z } from 'zod';
import { instantSchema } from '../../platform/common/dates';
import { nameSchema } from '../../platform/common/language';
import { diaryEntrySchema } from './entry';
import { mealSchema } from './meals';

export const MAX_SAVED_MEAL_ITEM_COUNT = 50;

export const savedMealSchema = z.object({
  name: nameSchema,
  /** The meal for which Home offers it. */
  meal: mealSchema,
  items: z
    .array(
      diaryEntrySchema.pick({
        name: true,
        foodId: true,
        content: true,
        inputMethod: true,
        isEstimate: true,
      }),
    )
    .min(1)
    .max(MAX_SAVED_MEAL_ITEM_COUNT),
  createdAt: instantSchema,
});
export type SavedMealValues = z.infer<typeof savedMealSchema>;
export type SavedMeal = SavedMealValues & { id: string };
