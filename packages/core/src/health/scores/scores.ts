import type { LocalDate } from '../../platform/common/dates';
import {
  BASELINE_DAY_COUNT,
  clampScore,
  computeBaseline,
  roundScore,
  selectBaselineWindow,
  selectWindow,
} from '../../platform/common/statistics';
import type { HealthDay } from '../metrics/healthDays';
import { computeRecovery, type RecoveryScore } from './recovery';
import type { SleepNight } from './sleep';
import { computeFatigue, computeLoad, type FatigueScore, type LoadScore } from './trainingLoad';

/** Scores are provisional with fewer data days than this. */
export const STABLE_DATA_DAY_COUNT = 14;
const MIN_GOOD_SLEEP_EFFICIENCY = 0.85;
const BASELINE_SLEEP_TOLERANCE_MINUTES = 30;

/** The scores that count as the user's usual, inclusive. */
const BASELINE_SCORE_RANGES = {
  recovery: { min: 45, max: 75 },
  load: { min: 35, max: 65 },
  fatigue: { min: 35, max: 65 },
};

export type Comparison = 'below' | 'usual' | 'above';

export interface SleepScore {
  score: number;
  usualMinutes: number;
  /** The night's length against `usualMinutes`. */
  comparison: Comparison;
}

/** A null score has not enough data. */
export interface DailyScores {
  sleep: SleepScore | null;
  recovery: RecoveryScore | null;
  load: LoadScore | null;
  fatigue: FatigueScore | null;
  dataDayCount: number;
}

export function compareWithRange(value: number, range: { min: number; max: number }): Comparison {
  if (value < range.min) return 'below';
  return value > range.max ? 'above' : 'usual';
}

export function compareScore(name: keyof typeof BASELINE_SCORE_RANGES, score: number): Comparison {
  return compareWithRange(score, BASELINE_SCORE_RANGES[name]);
}

/** Like `compareScore`, but `unknown` for a score that was computed against a floor. */
export function compareWithBaseline(
  name: keyof typeof BASELINE_SCORE_RANGES,
  { score, hasBaseline = true }: { score: number; hasBaseline?: boolean },
): Comparison | 'unknown' {
  return hasBaseline ? compareScore(name, score) : 'unknown';
}

function computeSleepScore(
  { asleepMinutes, efficiency }: SleepNight,
  previousDays: readonly HealthDay[],
): SleepScore | null {
  const baseline = computeBaseline(previousDays.flatMap((day) => day.sleep?.asleepMinutes ?? []));
  if (!baseline) return null;
  return {
    score: roundScore(
      clampScore((asleepMinutes - 180) / 3) * Math.min(1, efficiency / MIN_GOOD_SLEEP_EFFICIENCY),
    ),
    usualMinutes: baseline.mean,
    comparison: compareWithRange(asleepMinutes - baseline.mean, {
      min: -BASELINE_SLEEP_TOLERANCE_MINUTES,
      max: BASELINE_SLEEP_TOLERANCE_MINUTES,
    }),
  };
}

/** `days` must cover the 28 dates before `date`. The formulas are in docs/health/health.md. */
export function computeDailyScores(days: readonly HealthDay[], date: LocalDate): DailyScores {
  const night = days.find((day) => day.date === date)?.sleep;
  return {
    sleep: night ? computeSleepScore(night, selectBaselineWindow(days, date)) : null,
    recovery: computeRecovery(days, date),
    load: computeLoad(days, date),
    fatigue: computeFatigue(days, date),
    dataDayCount: selectWindow(days, date, BASELINE_DAY_COUNT).length,
  };
}
