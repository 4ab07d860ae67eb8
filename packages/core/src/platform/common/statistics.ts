import { addDays, type LocalDate } from './dates';
import { clampNumber, roundTo, sumBy } from './numbers';

export const BASELINE_DAY_COUNT = 28;
const MIN_BASELINE_VALUE_COUNT = 2;

export interface Baseline {
  mean: number;
  /** Sample standard deviation. */
  stdDev: number;
}

/** Null for an empty list. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sumBy(values, (value) => value) / values.length;
}

export function computeBaseline(values: readonly number[]): Baseline | null {
  const mean = computeMean(values);
  if (mean === null || values.length < MIN_BASELINE_VALUE_COUNT) return null;
  return {
    mean,
    stdDev: Math.sqrt(sumBy(values, (value) => (value - mean) ** 2) / (values.length - 1)),
  };
}

/** Keeps the items of the `dayCount` dates that end with `endDate`. */
export function selectWindow<Item extends { date: LocalDate }>(
  items: readonly Item[],
  endDate: LocalDate,
  dayCount: number,
): Item[] {
  const startDate = addDays(endDate, 1 - dayCount);
  return items.filter(({ date }) => date >= startDate && date <= endDate);
}

/** Keeps the items of the 28 dates before `date`. */
export function selectBaselineWindow<Item extends { date: LocalDate }>(
  items: readonly Item[],
  date: LocalDate,
): Item[] {
  return selectWindow(items, addDays(date, -1), BASELINE_DAY_COUNT);
}

export function clampScore(value: number): number {
  return clampNumber(value, 0, 100);
}

/** Rounds half up, after removing the error that summing a baseline accumulates. */
export function roundScore(value: number): number {
  return Math.round(roundTo(clampScore(value), 9));
}
