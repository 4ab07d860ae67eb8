import {
  summarizeIntake,
  type DailyTotals,
  type IntakeSummary,
} from '@tarelka/core/diary/progress/intakeSummary';
import { summarizeMicronutrients } from '@tarelka/core/diary/progress/micronutrients';
import {
  getPeriodRange,
  PERIOD_DAY_COUNTS,
  selectAveragedItems,
} from '@tarelka/core/diary/progress/periods';
import {
  computeTrendChangeKg,
  computeWeightTrend,
  TREND_RADIUS_DAYS,
  type TrendPoint,
} from '@tarelka/core/diary/progress/weights';
import {
  addDays,
  countDaysBetween,
  getWeekStart,
  type LocalDate,
  type DateRange,
} from '@tarelka/core/platform/common/dates';
import { listEntries } from '../../../repositories/diary/entries/diaryRepository';
import {
  listFoodTotals,
  listWaterTotals,
  readStreak,
} from '../../../repositories/diary/progress/totalsRepository';
import { listWeights, WEIGHT_TOPICS } from '../../../repositories/diary/progress/weightRepository';
import {
  DAY_TARGET_TOPICS,
  loadDayTargetResolver,
} from '../../../repositories/diary/targets/dayTargetRepository';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getServices } from '../../platform/common/servicesStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export interface PeriodSummary extends IntakeSummary {
  dayCount: number;
  weightTrend: TrendPoint[];
  weightChangeKg: number | null;
}

const SUMMARY_TOPICS = ['diaryEntries', ...DAY_TARGET_TOPICS, ...WEIGHT_TOPICS];

async function loadPeriodSummary(
  records: RecordRepository,
  range: DateRange,
  today: LocalDate,
  waterTotals: readonly DailyTotals[] = [],
): Promise<PeriodSummary> {
  const [foodTotals, resolveTargets, weights] = await Promise.all([
    listFoodTotals(records.database, range),
    loadDayTargetResolver(records, range, getServices().loadActivityEnergy),
    listWeights(
      records.database,
      addDays(range.startDate, -TREND_RADIUS_DAYS),
      range.endDate,
      getServices().listDeviceWeights,
    ),
  ]);
  const weightTrend = computeWeightTrend(weights, range.startDate);
  return {
    ...summarizeIntake(
      range,
      today,
      [...foodTotals, ...waterTotals],
      (date) => resolveTargets(date)?.values,
    ),
    dayCount: countDaysBetween(range.startDate, range.endDate) + 1,
    weightTrend,
    weightChangeKg: computeTrendChangeKg(weightTrend),
  };
}

/** `usePeriodSummary(today, dayCount, periodIndex?)` summarizes the range of `getPeriodRange`. */
export const usePeriodSummary = defineLocalQuery({
  topics: ['waterLogs', ...SUMMARY_TOPICS],
  async load(records, today: LocalDate, dayCount: number, periodIndex: number = 0) {
    const range = getPeriodRange(today, dayCount, periodIndex);
    return loadPeriodSummary(records, range, today, await listWaterTotals(records.database, range));
  },
});

/** `useWeeklyRecap(today)` summarizes the previous Monday to Sunday, without water. */
export const useWeeklyRecap = defineLocalQuery({
  topics: SUMMARY_TOPICS,
  load: (records, today: LocalDate) =>
    loadPeriodSummary(
      records,
      getPeriodRange(addDays(getWeekStart(today), -1), PERIOD_DAY_COUNTS.week, 0),
      today,
    ),
});

export const useStreak = defineLocalQuery({
  topics: ['diaryEntries'],
  load: ({ database }, today: LocalDate) => readStreak(database, today),
});

export const useMicronutrientSummary = defineLocalQuery({
  topics: ['diaryEntries'],
  async load(records, today: LocalDate, { startDate, endDate }: DateRange) {
    const [entries, catalog] = await Promise.all([
      listEntries(records, startDate, endDate),
      getCatalog(),
    ]);
    return summarizeMicronutrients(selectAveragedItems(entries, today), catalog);
  },
});
