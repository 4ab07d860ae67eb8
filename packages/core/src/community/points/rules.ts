import type { DiaryEntryValues } from '../../diary/entries/entry';
import { DAY_MS } from '../../platform/common/clock';
import { formatUtcDate, getDateInTimeZone, type LocalDate } from '../../platform/common/dates';

export const EARNING_REASONS = ['meal', 'dayLogged', 'recipe', 'challenge'] as const;
export type EarningReason = (typeof EARNING_REASONS)[number];

export const POINTS_BY_REASON: Record<EarningReason, number> = {
  meal: 2,
  dayLogged: 5,
  recipe: 5,
  challenge: 20,
};

export const MAX_MEAL_POINTS_PER_DATE = 10;
export const MAX_CREDITED_ENTRY_COUNT = MAX_MEAL_POINTS_PER_DATE / POINTS_BY_REASON.meal;
export const MAX_CREDITED_RECIPES_PER_DAY = 3;
export const LOGGED_DAY_MEAL_COUNT = 3;

const MAX_DAYS_BEFORE_CREATION = 7;
const MAX_DAYS_BEFORE_RECEIPT = 30;

/** One reason and `refId`; the ledger nets at most one credit for each. */
export interface Credit {
  reason: EarningReason;
  refId: string;
  /** The diary date, or for a recipe the day whose limit it counts toward. */
  date: LocalDate | null;
}

/** The eligible entries of one diary date. */
export interface DaySummary {
  date: LocalDate;
  /** Oldest first. */
  entryIds: string[];
  /** Distinct meal sections. */
  mealCount: number;
  kcal: number;
  targetKcal: number | null;
}

/**
 * Returns the dates on which a newly received entry earns points, or null if it never does. The
 * range is kept, so that moving entries to older dates cannot earn those dates' points.
 */
export function getEligibleDateRange(
  entry: Pick<DiaryEntryValues, 'date' | 'createdAt' | 'inputMethod'>,
  receivedAtMs: number,
  timeZone: string,
): { minDate: LocalDate; maxDate: LocalDate } | null {
  if (entry.inputMethod === 'import') return null;
  const createdDayMs = Date.parse(getDateInTimeZone(Date.parse(entry.createdAt), timeZone));
  const receivedDayMs = Date.parse(getDateInTimeZone(receivedAtMs, timeZone));
  const minDate = formatUtcDate(
    Math.max(
      createdDayMs - MAX_DAYS_BEFORE_CREATION * DAY_MS,
      receivedDayMs - MAX_DAYS_BEFORE_RECEIPT * DAY_MS,
    ),
  );
  const maxDate = formatUtcDate(Math.min(createdDayMs, receivedDayMs) + DAY_MS);
  return entry.date >= minDate && entry.date <= maxDate ? { minDate, maxDate } : null;
}

export function listDayCredits(day: DaySummary): Credit[] {
  const { date, entryIds, mealCount, kcal, targetKcal } = day;
  const credits = entryIds
    .slice(0, MAX_CREDITED_ENTRY_COUNT)
    .map((refId): Credit => ({ reason: 'meal', refId, date }));
  const isLogged =
    mealCount >= LOGGED_DAY_MEAL_COUNT && targetKcal !== null && kcal > targetKcal / 2;
  return isLogged ? [...credits, { reason: 'dayLogged', refId: date, date }] : credits;
}
