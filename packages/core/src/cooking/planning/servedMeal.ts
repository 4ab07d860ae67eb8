import { z } from 'zod';
import { mealSchema } from '../../diary/entries/meals';
import { localDateSchema } from '../../platform/common/dates';
import { recipeCopySchema } from './recipeCopy';
import { formatSlotKey, type SlotKey } from './slots';

const plateSchema = z.object({
  /** Null for an unnamed eater. */
  eaterId: z.uuid().nullable(),
  /** In servings. */
  portion: z.number().min(0).max(200),
});
export type Plate = z.infer<typeof plateSchema>;

/** A pot that was divided into plates. Each member's device offers them theirs. */
export const servedMealSchema = z.object({
  date: localDateSchema,
  meal: mealSchema,
  recipe: recipeCopySchema,
  side: recipeCopySchema.nullable(),
  plates: z.array(plateSchema).max(200),
});
export type ServedMeal = z.infer<typeof servedMealSchema>;

export function getServedMealKey(meal: SlotKey & { recipe: { id: string } }): string {
  return `${formatSlotKey(meal)}:${meal.recipe.id}`;
}
