import { z } from 'zod';
import type { LocalDate } from '../common/dates';
import { roundTo, sumBy } from '../common/numbers';
import type { DiaryEntry } from '../diary/entry';

export const SUMMARY_DAY_COUNTS = [7, 30] as const;
export const SUMMARY_METRICS = [
  'loggedDays',
  'averageKcal',
  'averageProtein',
  'averageWaterMl',
  'activeMinutes',
  'weightChangeKg',
] as const;
export type SummaryMetric = (typeof SUMMARY_METRICS)[number];
export type SummaryValues = Partial<Record<SummaryMetric, number>>;

export const summaryCardSchema = z.object({
  kind: z.literal('summary'),
  dayCount: z.literal(SUMMARY_DAY_COUNTS),
  values: z
    .partialRecord(z.enum(SUMMARY_METRICS), z.number().min(-1000).max(1_000_000))
    .refine((values) => Object.keys(values).length > 0, 'expected at least one metric'),
});
export type SummaryCard = z.infer<typeof summaryCardSchema>;

interface SummaryRecords {
  entries: readonly Pick<DiaryEntry, 'date' | 'content'>[];
  waterLogs: readonly { date: LocalDate; ml: number }[];
  activities: readonly { minutes: number }[];
  /** In date order. */
  weightsKg: readonly number[];
}

function countDates(records: readonly { date: LocalDate }[]): number {
  return new Set(records.map(({ date }) => date)).size;
}

function computeDailyMean<Item extends { date: LocalDate }>(
  records: readonly Item[],
  getValue: (record: Item) => number,
): number {
  return Math.round(sumBy(records, getValue) / Math.max(1, countDates(records)));
}

/** Averages cover only the dates that have records. A metric without data is left out. */
export function computeSummaryValues({
  entries,
  waterLogs,
  activities,
  weightsKg,
}: SummaryRecords): SummaryValues {
  const values: Required<SummaryValues> = {
    loggedDays: countDates(entries),
    averageKcal: computeDailyMean(entries, ({ content }) => content.nutrients.kcal),
    averageProtein: computeDailyMean(entries, ({ content }) => content.nutrients.protein ?? 0),
    averageWaterMl: computeDailyMean(waterLogs, ({ ml }) => ml),
    activeMinutes: sumBy(activities, ({ minutes }) => minutes),
    weightChangeKg: roundTo((weightsKg.at(-1) ?? 0) - (weightsKg[0] ?? 0), 1),
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== 0));
}

/** Keeps only `sharedMetrics`; returns null when none of them has a value. */
export function createSummaryCard(
  dayCount: SummaryCard['dayCount'],
  values: SummaryValues,
  sharedMetrics: readonly SummaryMetric[],
): SummaryCard | null {
  const entries = Object.entries(values).filter(([key]) =>
    sharedMetrics.some((metric) => metric === key),
  );
  return entries.length > 0
    ? { kind: 'summary', dayCount, values: Object.fromEntries(entries) }
    : null;
}
