import { z } from 'zod';
import { localDateSchema } from '../common/dates';
import { localizedNameSchema } from '../common/language';
import { MEALS, mealSchema } from '../diary/meals';
import { profileSchema } from '../profile/profile';
import { GAP_NUTRIENTS } from '../review/gaps';

const scoreSchema = z.int().min(0).max(100).nullable();
const amountSchema = z.number().min(0).max(1e9);

/** What a plan is drawn from. Health values are null without permission or enough data. */
export const coachContextSchema = z.object({
  ...profileSchema.pick({ activity: true, goal: true }).shape,
  date: localDateSchema,
  recovery: scoreSchema,
  fatigue: scoreSchema,
  sleep: scoreSchema,
  todayActiveMinutes: amountSchema,
  weekActiveMinutes: amountSchema,
  /** True after a strength session yesterday or today. */
  hasRecentStrengthSession: z.boolean(),
  hasRecentDiary: z.boolean(),
  recentGaps: z
    .array(
      z.object({ nutrient: z.enum(GAP_NUTRIENTS), consumed: amountSchema, target: amountSchema }),
    )
    .max(GAP_NUTRIENTS.length),
  waterTargetMl: amountSchema,
  plannedMeals: z
    .array(
      z.object({
        meal: mealSchema,
        title: localizedNameSchema,
        kcal: amountSchema,
        protein: amountSchema,
        isLogged: z.boolean(),
      }),
    )
    .max(MEALS.length),
});
export type CoachContext = z.infer<typeof coachContextSchema>;
