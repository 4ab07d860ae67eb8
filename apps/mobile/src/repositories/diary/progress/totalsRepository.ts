import type { DailyTotals } from '@tarelka/core/diary/progress/intakeSummary';
import type { LocalDate, DateRange } from '@tarelka/core/platform/common/dates';
import type { SqlReader } from '../../../db/LocalDatabase';

// The kcal of each entry are rounded first, as in `sumEntryKcal`.
// Each JSON expression and `NOT deleted` must equal its counterpart in the `_totals` indexes.

interface Streak {
  /** Consecutive dates with a diary entry that end today or yesterday. */
  currentDayCount: number;
  longestDayCount: number;
}

export function listFoodTotals(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
): Promise<(DailyTotals & { kcal: number })[]> {
  return reader.query(
    `SELECT date,
       sum(CAST((fields ->> '$.content.nutrients.kcal') + 0.5 AS INTEGER)) AS kcal,
       sum(fields ->> '$.content.nutrients.protein') AS protein,
       sum(fields ->> '$.content.nutrients.carbs') AS carbs,
       sum(fields ->> '$.content.nutrients.fat') AS fat
     FROM diary_entries INDEXED BY diary_entries_totals
     WHERE NOT deleted AND date BETWEEN ? AND ? GROUP BY date`,
    [startDate, endDate],
  );
}

export function listWaterTotals(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
): Promise<DailyTotals[]> {
  return reader.query(
    `SELECT date, sum(fields ->> '$.ml') AS waterMl FROM water_logs INDEXED BY water_logs_totals
     WHERE NOT deleted AND date BETWEEN ? AND ? GROUP BY date`,
    [startDate, endDate],
  );
}

export async function readStreak(reader: SqlReader, today: LocalDate): Promise<Streak> {
  // Consecutive dates have the same difference between day number and row number.
  const [streak] = await reader.query<Streak>(
    `WITH dates AS (
       SELECT DISTINCT date FROM diary_entries INDEXED BY diary_entries_totals WHERE NOT deleted AND date <= ?
     ), runs AS (
       SELECT count(*) AS day_count, max(date) AS end_date
       FROM (SELECT date, julianday(date) - row_number() OVER (ORDER BY date) AS run_key FROM dates)
       GROUP BY run_key
     )
     SELECT coalesce(max(day_count) FILTER (WHERE end_date >= date(?, '-1 day')), 0) AS currentDayCount,
       max(day_count) AS longestDayCount
     FROM runs HAVING count(*) > 0`,
    [today, today],
  );
  return streak ?? { currentDayCount: 0, longestDayCount: 0 };
}
