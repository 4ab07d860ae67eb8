import { countDaysBetween, type LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import {
  BASELINE_DAY_COUNT,
  computeMean,
  roundScore,
  selectBaselineWindow,
  selectWindow,
} from '../../platform/common/statistics';
import type { HealthDay } from '../metrics/healthDays';
import { computeSessionLoad } from '../workouts/sessions';

export const MIN_DATA_DAY_COUNT = 3;
export const ACUTE_DAY_COUNT = 7;
/** The load score of a usual training day and the fatigue score of a usual week. */
export const BASELINE_LOAD_SCORE = 50;
const MIN_TYPICAL_LOAD = 150;
const MIN_CHRONIC_LOAD = 60;

export interface LoadScore {
  score: number;
  todayLoad: number;
  /** The divisor of the score, with its floor applied. */
  typicalLoad: number;
  /** False while the floor applies, so that the score is no comparison with the user's own days. */
  hasBaseline: boolean;
}

export interface FatigueScore {
  score: number;
  acuteLoad: number;
  chronicLoad: number;
  /** False while the floor applies or both windows hold the same days. */
  hasBaseline: boolean;
}

function computeDayLoad(day: HealthDay): number {
  return sumBy(day.sessions, computeSessionLoad);
}

export function computeLoad(days: readonly HealthDay[], date: LocalDate): LoadScore | null {
  if (selectWindow(days, date, BASELINE_DAY_COUNT).length < MIN_DATA_DAY_COUNT) return null;
  const todayLoad = sumBy(selectWindow(days, date, 1), computeDayLoad);
  const trainingDayLoads = selectBaselineWindow(days, date)
    .map(computeDayLoad)
    .filter((load) => load > 0);
  const meanLoad = computeMean(trainingDayLoads) ?? 0;
  const typicalLoad = Math.max(MIN_TYPICAL_LOAD, meanLoad);
  return {
    score: roundScore((BASELINE_LOAD_SCORE * todayLoad) / typicalLoad),
    todayLoad,
    typicalLoad,
    hasBaseline: meanLoad >= MIN_TYPICAL_LOAD,
  };
}

/** Compares the mean daily load of 7 days with that of 28 days. `days` must be in date order. */
export function computeFatigue(days: readonly HealthDay[], date: LocalDate): FatigueScore | null {
  const chronicDays = selectWindow(days, date, BASELINE_DAY_COUNT);
  const [earliestDay] = chronicDays;
  if (!earliestDay || chronicDays.length < MIN_DATA_DAY_COUNT) return null;
  const dayCount = countDaysBetween(earliestDay.date, date) + 1;
  const acuteLoad =
    sumBy(selectWindow(days, date, ACUTE_DAY_COUNT), computeDayLoad) /
    Math.min(ACUTE_DAY_COUNT, dayCount);
  const chronicLoad = sumBy(chronicDays, computeDayLoad) / dayCount;
  return {
    score: roundScore((BASELINE_LOAD_SCORE * acuteLoad) / Math.max(MIN_CHRONIC_LOAD, chronicLoad)),
    acuteLoad,
    chronicLoad,
    hasBaseline: chronicLoad >= MIN_CHRONIC_LOAD && dayCount > ACUTE_DAY_COUNT,
  };
}
