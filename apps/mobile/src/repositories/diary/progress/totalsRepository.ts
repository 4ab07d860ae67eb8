import type { DailyTotals } from '@tarelka/core/diary/progress/intakeSummary';
import { computeStreak, type LoggedRun, type Streak } from '@tarelka/core/diary/progress/streak';
import type { LocalDate, DateRange } from '@tarelka/core/platform/common/dates';
import type { SqlReader } from '../../../db/LocalDatabase';

// The kcal of each entry are rounded first, as in `sumEntryKcal`.
// Each JSON expression and `NOT deleted` must equal its counterpart in the `_totals` indexes.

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
  const runs = await reader.query<LoggedRun>(
    `WITH days AS (
       SELECT CAST(julianday(date) - julianday(?) AS INTEGER) AS day_offset FROM (
         SELECT DISTINCT date FROM diary_entries INDEXED BY diary_entries_totals WHERE NOT deleted AND date <= ?)
     )
     SELECT min(day_offset) AS startOffset, max(day_offset) AS endOffset
     FROM (SELECT day_offset, day_offset - row_number() OVER (ORDER BY day_offset) AS run_key FROM days)
     GROUP BY run_key ORDER BY run_key`,
    [today, today],
  );
  return computeStreak(runs);
}

/** Returns the last date before `date` that has an entry. */
export async function findPreviousLoggedDate(
  reader: SqlReader,
  date: LocalDate,
): Promise<LocalDate | null> {
  const [row] = await reader.query<{ date: LocalDate }>(
    `SELECT date FROM diary_entries INDEXED BY diary_entries_totals
     WHERE NOT deleted AND date < ? ORDER BY date DESC LIMIT 1`,
    [date],
  );
  return row?.date ?? null;
}
