import { z } from 'zod';
import type { LocalDate } from '../../platform/common/dates';
import { MIN_TARGET_KCAL } from './targets';

export const EXTRA_KCAL_RANGE = { min: 50, max: 600 };
export const MAX_HIGHER_DAY_COUNT = 6;
/** A lower day keeps at least this fraction of the average target. */
const MIN_LOWER_DAY_FRACTION = 0.7;

export const weekdayPlanSchema = z.object({
  /** Monday is 0. Empty gives every day the same target. */
  higherDayIndexes: z.array(z.int().min(0).max(6)).max(MAX_HIGHER_DAY_COUNT),
  extraKcal: z.int().min(EXTRA_KCAL_RANGE.min).max(EXTRA_KCAL_RANGE.max),
});
export type WeekdayPlan = z.infer<typeof weekdayPlanSchema>;

/** Monday is 0. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/**
 * Returns 7 integer offsets from `averageKcal`, Monday first, whose sum is 0. `extraKcal` is
 * reduced as far as the lower days' minimum requires.
 */
export function computeWeekdayOffsets(averageKcal: number, plan: WeekdayPlan): number[] {
  const higherIndexes = new Set(plan.higherDayIndexes);
  let lowerDayCount = 7 - higherIndexes.size;
  const minKcal = Math.max(MIN_TARGET_KCAL, Math.ceil(averageKcal * MIN_LOWER_DAY_FRACTION));
  const availableKcal = Math.max(0, averageKcal - minKcal) * lowerDayCount;
  const extraKcal = Math.min(
    plan.extraKcal,
    Math.floor(availableKcal / Math.max(1, higherIndexes.size)),
  );
  let remainingKcal = extraKcal * higherIndexes.size;
  return Array.from({ length: 7 }, (_, index) => {
    if (higherIndexes.has(index)) return extraKcal;
    const reductionKcal = Math.floor(remainingKcal / lowerDayCount--);
    remainingKcal -= reductionKcal;
    return 0 - reductionKcal;
  });
}
