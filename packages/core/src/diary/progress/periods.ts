import { addDays, type DateRange, type LocalDate } from '../../platform/common/dates';

export const PERIOD_NAMES = ['week', 'month', 'year'] as const;
type PeriodName = (typeof PERIOD_NAMES)[number];
/** A year is 52 whole weeks, one for each bar. */
export const PERIOD_DAY_COUNTS: Record<PeriodName, number> = { week: 7, month: 30, year: 364 };

/** Period 0 ends today, period 1 on the day before period 0 starts, and so on. */
export function getPeriodRange(today: LocalDate, dayCount: number, periodIndex: number): DateRange {
  const endDate = addDays(today, -periodIndex * dayCount);
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Drops today, which is incomplete and would lower an average, unless it is the only date. */
export function selectAveragedItems<Item extends { date: LocalDate }>(
  items: readonly Item[],
  today: LocalDate,
): readonly Item[] {
  const earlierItems = items.filter(({ date }) => date < today);
  return earlierItems.length > 0 ? earlierItems : items;
}
