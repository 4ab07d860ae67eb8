import type { DiaryEntry } from '../../diary/entries/entry';
import { TYPICAL_MEAL_HOURS } from '../../diary/entries/entryTime';
import { getDefaultMeal, type Meal } from '../../diary/entries/meals';
import type { Nutrients } from '../../food/nutrition/nutrients';
import { HOUR_MS } from '../../platform/common/clock';
import { getLocalDate, type LocalDate } from '../../platform/common/dates';
import { getDiaryTimeMs } from '../../platform/common/dayStart';
import type { ActivityType } from '../workouts/activity';
import { getDayStartMs } from './samples';

/** Each kind has its own switch and write permission. */
export const EXPORT_KINDS = ['meal', 'water', 'weight', 'workout'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** A record as it is written to the device's health store. `id` is that of the synced record. */
export type HealthExport = { id: string; timeMs: number } & (
  | { kind: 'meal'; name: string; meal: Meal; nutrients: Nutrients }
  | { kind: 'water'; ml: number }
  | { kind: 'weight'; weightKg: number }
  | { kind: 'workout'; type: ActivityType; title: string | null; durationMs: number }
);

/** Returns `createdAt` if it falls on `date`, otherwise `fallbackHour` of `date`. */
export function getTimeOnDate(date: LocalDate, fallbackHour: number, createdAt?: string): number {
  return createdAt && getLocalDate(Date.parse(createdAt)) === date
    ? Date.parse(createdAt)
    : getDayStartMs(date) + fallbackHour * HOUR_MS;
}

/** An entry without a time that was logged outside its meal's hours gets the typical hour. */
export function getMealTime(
  { date, meal, time, createdAt }: Pick<DiaryEntry, 'date' | 'meal' | 'time' | 'createdAt'>,
  dayStartHour = 0,
): number {
  if (time) return getDiaryTimeMs(date, time, dayStartHour);
  const isLoggedAtMealTime = meal === 'snack' || getDefaultMeal(Date.parse(createdAt)) === meal;
  return getTimeOnDate(date, TYPICAL_MEAL_HOURS[meal], isLoggedAtMealTime ? createdAt : undefined);
}
