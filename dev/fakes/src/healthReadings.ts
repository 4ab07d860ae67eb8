import {
  getDayStartMs,
  type HealthDataType,
  type HealthSample,
} from '@tarelka/core/health/metrics/samples';
import { HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import type { LocalDate } from '@tarelka/core/platform/common/dates';

export interface DailyReadings {
  asleepMinutes?: number | null;
  inBedMinutes?: number | null;
  rmssd?: number | null;
  restingHr?: number | null;
  activeKcal?: number | null;
}

/** Builds the samples behind a day's summary values. The night ends at 07:00, local time. */
export function convertReadingsToSamples(
  date: LocalDate,
  { asleepMinutes, inBedMinutes, rmssd, restingHr, activeKcal }: DailyReadings,
): HealthSample[] {
  const endMs = getDayStartMs(date) + 7 * HOUR_MS;
  const createSamples = (
    type: HealthDataType,
    value: number | null | undefined,
    overrides: Partial<HealthSample> = {},
  ): HealthSample[] =>
    typeof value === 'number'
      ? [{ id: `${type}:${date}`, type, date, value, startMs: endMs, endMs, ...overrides }]
      : [];
  const samples = [
    ...createSamples('hrv', rmssd),
    ...createSamples('restingHr', restingHr),
    ...createSamples('activeKcal', activeKcal),
  ];
  if (typeof asleepMinutes !== 'number') return samples;
  const sessionMinutes = Math.max(asleepMinutes, inBedMinutes ?? 0);
  const startMs = endMs - sessionMinutes * MINUTE_MS;
  const awakeStage = { stage: 'awake', startMs, endMs: endMs - asleepMinutes * MINUTE_MS } as const;
  return [
    ...samples,
    ...createSamples('sleep', sessionMinutes, {
      startMs,
      stages: sessionMinutes > asleepMinutes ? [awakeStage] : [],
    }),
  ];
}
