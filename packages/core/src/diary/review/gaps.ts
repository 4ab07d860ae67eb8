import type { Nutrients } from '../../food/nutrition/nutrients';
import { getLocalDate, type LocalDate } from '../../platform/common/dates';
import { TARGET_KEY_BY_NUTRIENT, type Targets } from '../targets/targets';

export const GAP_PERCENT = 70;
export const GAP_START_HOUR = 18;

export const GAP_NUTRIENTS = [
  'kcal',
  'protein',
  'carbs',
  'fat',
  'fiber',
  'water',
  'sugar',
] as const;
export type GapNutrient = (typeof GAP_NUTRIENTS)[number];

export interface DayIntake {
  date: LocalDate;
  nutrients: Nutrients;
  waterMl: number;
}

/** For `sugar`, `consumed` exceeds the maximum in `target`; for the others it falls short. */
export interface NutrientGap {
  nutrient: GapNutrient;
  consumed: number;
  target: number;
}

/** True from 18:00 on `date`, in the time zone of the device. */
export function isGapTimeReached(date: LocalDate, timeMs: number): boolean {
  const today = getLocalDate(timeMs);
  return date < today || (date === today && new Date(timeMs).getHours() >= GAP_START_HOUR);
}

/**
 * Lists the nutrients below 70% of their target once `isGapTimeReached`, and sugar whenever it is
 * over its maximum. An unknown amount is never a gap.
 */
export function findGaps(intake: DayIntake, targets: Targets, timeMs: number): NutrientGap[] {
  const isShortfallCounted = isGapTimeReached(intake.date, timeMs);
  return GAP_NUTRIENTS.flatMap((nutrient) => {
    const consumed = nutrient === 'water' ? intake.waterMl : intake.nutrients[nutrient];
    const target = targets[nutrient === 'water' ? 'waterMl' : TARGET_KEY_BY_NUTRIENT[nutrient]];
    if (consumed === null) return [];
    const isGap =
      nutrient === 'sugar'
        ? consumed > target
        : isShortfallCounted && consumed * 100 < target * GAP_PERCENT;
    return isGap ? [{ nutrient, consumed, target }] : [];
  });
}
