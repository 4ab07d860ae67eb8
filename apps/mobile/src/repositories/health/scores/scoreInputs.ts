import { sumEntryNutrients } from '@tarelka/core/diary/entries/entryTotals';
import { RECENT_DAY_COUNT, type LoggedDay } from '@tarelka/core/diary/review/recentGaps';
import {
  buildHealthDays,
  SCORED_TYPES,
  type HealthDay,
} from '@tarelka/core/health/metrics/healthDays';
import { ACUTE_DAY_COUNT } from '@tarelka/core/health/scores/trainingLoad';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { addDays, listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { BASELINE_DAY_COUNT } from '@tarelka/core/platform/common/statistics';
import { listEntries, listWaterLogs } from '../../diary/entries/diaryRepository';
import { loadTargetResolver } from '../../diary/targets/targetRepository';
import type { RecordRepository } from '../../platform/sync/RecordRepository';
import { filterDataDates, listSamples } from '../metrics/sampleRepository';
import { listActivities } from '../workouts/activityRepository';

/** Covers the 28-day window of each date in the fatigue chart. */
const SCORE_DAY_COUNT = BASELINE_DAY_COUNT + ACUTE_DAY_COUNT - 1;

/** Lists the data days that the scores of `date` and its fatigue chart depend on. */
export async function listHealthDays(
  records: RecordRepository,
  date: LocalDate,
): Promise<HealthDay[]> {
  const startDate = addDays(date, 1 - SCORE_DAY_COUNT);
  return buildHealthDays(
    ...(await Promise.all([
      listSamples(records.database, SCORED_TYPES, startDate, date),
      listActivities(records, startDate, date),
      filterDataDates(records.database, listDates(startDate, SCORE_DAY_COUNT)),
    ])),
  );
}

/** Lists the days with diary entries among the `RECENT_DAY_COUNT` dates before `date`. */
export async function listRecentLoggedDays(
  records: RecordRepository,
  date: LocalDate,
): Promise<LoggedDay[]> {
  const range = [addDays(date, -RECENT_DAY_COUNT), addDays(date, -1)] as const;
  const [entries, waterLogs, resolveTargets] = await Promise.all([
    listEntries(records, ...range),
    listWaterLogs(records, ...range),
    loadTargetResolver(records),
  ]);
  const days: LoggedDay[] = [];
  for (const [entryDate, dayEntries] of groupBy(entries, (entry) => entry.date)) {
    const targets = resolveTargets(entryDate);
    if (!targets) continue;
    days.push({
      date: entryDate,
      targets: targets.values,
      nutrients: sumEntryNutrients(dayEntries),
      waterMl: sumBy(waterLogs, (log) => (log.date === entryDate ? log.ml : 0)),
    });
  }
  return days;
}
