import { z } from 'zod';
import { roundTo } from '../../platform/common/numbers';

export const SUMMARY_DAY_COUNTS = [7, 30] as const;
export const SUMMARY_METRICS = [
  'loggedDays',
  'streakDays',
  'averageKcal',
  'averageProtein',
  'averageWaterMl',
  'activeMinutes',
  'weightChangeKg',
] as const;
export type SummaryMetric = (typeof SUMMARY_METRICS)[number];
/** Null or 0 where the period has no data. */
export type SummaryValues = Record<SummaryMetric, number | null>;

export const summaryCardSchema = z.object({
  kind: z.literal('summary'),
  dayCount: z.literal(SUMMARY_DAY_COUNTS),
  values: z
    .partialRecord(z.enum(SUMMARY_METRICS), z.number().min(-1000).max(1_000_000))
    .refine((values) => Object.keys(values).length > 0, 'expected at least one metric'),
});
export type SummaryCard = z.infer<typeof summaryCardSchema>;

/** Keeps only `sharedMetrics`; returns null when none of them has a value. */
export function createSummaryCard(
  dayCount: SummaryCard['dayCount'],
  values: SummaryValues,
  sharedMetrics: readonly SummaryMetric[],
): SummaryCard | null {
  const entries = sharedMetrics.flatMap((metric) =>
    values[metric] ? [[metric, roundTo(values[metric], 2)] as const] : [],
  );
  return entries.length > 0
    ? { kind: 'summary', dayCount, values: Object.fromEntries(entries) }
    : null;
}
