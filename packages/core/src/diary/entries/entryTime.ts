import {
  getDayHour,
  getDiaryDate,
  getDiaryTimeMs,
  getLocalTime,
} from '../../platform/common/dayStart';
import type { DiaryEntryValues } from './entry';
import { getDefaultMeal, isMealTimeOver, type Meal } from './meals';

type TimedEntry = Pick<DiaryEntryValues, 'date' | 'meal' | 'time' | 'createdAt'>;

export const TYPICAL_MEAL_HOURS: Record<Meal, number> = {
  breakfast: 8,
  lunch: 13,
  dinner: 19,
  snack: 16,
};

/** Returns the stored time, or the time of logging if that fits the entry's date and meal. */
export function findEntryTime(
  { date, meal, time, createdAt }: TimedEntry,
  dayStartHour: number,
): string | null {
  if (time) return time;
  const timeMs = Date.parse(createdAt);
  const isLateDinner = meal === 'dinner' && isMealTimeOver(meal, getDayHour(timeMs, dayStartHour));
  const isMealTime =
    meal === 'snack' || isLateDinner || getDefaultMeal(timeMs, dayStartHour) === meal;
  return isMealTime && getDiaryDate(timeMs, dayStartHour) === date ? getLocalTime(timeMs) : null;
}

/** Like `findEntryTime`, with the meal's typical time as the fallback. */
export function getEntryTime(entry: TimedEntry, dayStartHour: number): string {
  return (
    findEntryTime(entry, dayStartHour) ?? `${TYPICAL_MEAL_HOURS[entry.meal]}:00`.padStart(5, '0')
  );
}

/** Returns the earliest known time of `entries`, or null when none has one. */
export function findEarliestTimeMs(
  entries: readonly TimedEntry[],
  dayStartHour: number,
): number | null {
  const timesMs = entries.flatMap((entry) => {
    const time = findEntryTime(entry, dayStartHour);
    return time ? getDiaryTimeMs(entry.date, time, dayStartHour) : [];
  });
  return timesMs.length > 0 ? Math.min(...timesMs) : null;
}
