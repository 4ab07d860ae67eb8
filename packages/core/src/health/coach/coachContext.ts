import { z } from 'zod';
import { profileSchema } from '../../account/profile/profile';
import { MEALS, mealSchema } from '../../diary/entries/meals';
import { GAP_NUTRIENTS } from '../../diary/review/gaps';
import { localDateSchema } from '../../platform/common/dates';
import { localizedNameSchema } from '../../platform/common/language';
import { WORKOUT_LEVELS } from '../workouts/workout';

const scoreSchema = z.int().min(0).max(100).nullable();
const amountSchema = z.number().min(0).max(1e9);

/** What a plan is drawn from. Health values are null without permission or enough data. */
export const coachContextSchema = z.object({
  ...profileSchema.pick({ activity: true, goal: true }).shape,
  date: localDateSchema,
  recovery: scoreSchema,
  fatigue: scoreSchema,
  sleep: scoreSchema,
  isPoorNight: z.boolean().default(false),
  load: scoreSchema.default(null),
  todayActiveMinutes: amountSchema,
  weekActiveMinutes: amountSchema,
  /** True after a strength session yesterday or today. */
  hasRecentStrengthSession: z.boolean(),
  /** Takes the place of the health values above in a request, so that they stay on the device. */
  guidance: z
    .object({ isRestDay: z.boolean(), level: z.enum(WORKOUT_LEVELS), hasShortSleep: z.boolean() })
    .optional(),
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
        /** The user's portion includes a part of the activity allowance. */
        isEnlarged: z.boolean().default(false),
        isLogged: z.boolean(),
      }),
    )
    .max(MEALS.length),
});
export type CoachContext = z.infer<typeof coachContextSchema>;
