import { MACRO_KEYS } from '../../food/nutrition/nutrients';
import { buildRecord, groupBy } from '../../platform/common/collections';
import { addDays, type LocalDate, type DateRange } from '../../platform/common/dates';
import { computeMean } from '../../platform/common/statistics';
import { TARGET_KEY_BY_NUTRIENT, type Targets } from '../targets/targets';
import { PERIOD_DAY_COUNTS, selectAveragedItems } from './periods';
import { getDayNumber } from './weights';

const INTAKE_METRICS = ['kcal', ...MACRO_KEYS, 'waterMl'] as const;
export type IntakeMetric = (typeof INTAKE_METRICS)[number];

/** The sums of one date. A metric that is absent or null has no data on that date. */
export type DailyTotals = { date: LocalDate } & Partial<Record<IntakeMetric, number | null>>;

export interface IntakeAverages extends DateRange {
  /** Means over the dates that have data; null when none has. */
  averages: Record<IntakeMetric, number | null>;
  /** Means of the targets in force on those dates, or the targets of `endDate`. */
  targets: Record<IntakeMetric, number>;
}

export interface IntakeSummary extends IntakeAverages {
  loggedDayCount: number;
  /** One for each day, or for each week of a range longer than a month. */
  buckets: IntakeAverages[];
}

export function summarizeIntake(
  range: DateRange,
  today: LocalDate,
  days: readonly DailyTotals[],
  getTargets: (date: LocalDate) => Targets | undefined,
): IntakeSummary {
  const targetsByDate = new Map<LocalDate, Targets | undefined>();

  function getTarget(date: LocalDate, metric: IntakeMetric): number {
    const targets = targetsByDate.get(date) ?? getTargets(date);
    targetsByDate.set(date, targets);
    return targets?.[metric === 'waterMl' ? metric : TARGET_KEY_BY_NUTRIENT[metric]] ?? 0;
  }

  function averageDays(
    { startDate, endDate }: DateRange,
    rangeDays: readonly DailyTotals[],
  ): IntakeAverages {
    const daysByMetric = buildRecord(INTAKE_METRICS, (metric) =>
      selectAveragedItems(
        rangeDays.filter((day) => typeof day[metric] === 'number'),
        today,
      ),
    );
    return {
      startDate,
      endDate,
      averages: buildRecord(INTAKE_METRICS, (metric) =>
        computeMean(daysByMetric[metric].map((day) => day[metric] ?? 0)),
      ),
      targets: buildRecord(
        INTAKE_METRICS,
        (metric) =>
          computeMean(daysByMetric[metric].map(({ date }) => getTarget(date, metric))) ??
          getTarget(endDate, metric),
      ),
    };
  }

  const startDayNumber = getDayNumber(range.startDate);
  const dayCount = getDayNumber(range.endDate) - startDayNumber + 1;
  const bucketDayCount = dayCount > PERIOD_DAY_COUNTS.month ? PERIOD_DAY_COUNTS.week : 1;
  const daysByBucket = groupBy(days, ({ date }) =>
    Math.floor((getDayNumber(date) - startDayNumber) / bucketDayCount),
  );
  return {
    ...averageDays(range, days),
    loggedDayCount: days.filter(({ kcal }) => kcal !== undefined).length,
    buckets: Array.from({ length: Math.ceil(dayCount / bucketDayCount) }, (_, index) => {
      const startDate = addDays(range.startDate, index * bucketDayCount);
      return averageDays(
        { startDate, endDate: addDays(startDate, bucketDayCount - 1) },
        daysByBucket.get(index) ?? [],
      );
    }),
  };
}
