import type { Profile } from '@tarelka/core/account/profile/profile';
import { sumEntryKcal } from '@tarelka/core/diary/entries/entryTotals';
import type { NutrientGap } from '@tarelka/core/diary/review/gaps';
import { findRecentGaps } from '@tarelka/core/diary/review/recentGaps';
import { computeBmr } from '@tarelka/core/diary/targets/targets';
import {
  buildBodyState,
  listEarlierBodyStates,
  type BodyState,
} from '@tarelka/core/health/coach/bodyState';
import type { CoachDay } from '@tarelka/core/health/coach/coachDay';
import type { HealthDay } from '@tarelka/core/health/metrics/healthDays';
import { getDayStartMs } from '@tarelka/core/health/metrics/samples';
import { findContributors, type Contributor } from '@tarelka/core/health/scores/contributors';
import {
  computeEnergyBalance,
  type EnergyBalance,
} from '@tarelka/core/health/scores/energyBalance';
import { computeDailyScores, type DailyScores } from '@tarelka/core/health/scores/scores';
import type { SleepNight } from '@tarelka/core/health/scores/sleep';
import { ACUTE_DAY_COUNT, computeFatigue } from '@tarelka/core/health/scores/trainingLoad';
import type { TrainingSession } from '@tarelka/core/health/workouts/sessions';
import { addDays, getYear, listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import { findProfile } from '../../../repositories/account/profile/profileRepository';
import { listEntries } from '../../../repositories/diary/entries/diaryRepository';
import {
  readConnection,
  type HealthConnection,
} from '../../../repositories/health/metrics/connectionRepository';
import {
  listHealthDays,
  listRecentLoggedDays,
} from '../../../repositories/health/scores/scoreInputs';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';

export interface ScoreReport extends DailyScores {
  night: SleepNight | null;
  energy: EnergyBalance;
  /** The last 7 dates in order. */
  fatigueHistory: { date: LocalDate; score: number | null }[];
  contributors: Contributor[];
}

export interface DailySummary {
  connection: HealthConnection;
  /** Null without any health permission. */
  scores: ScoreReport | null;
  profile: Profile;
  sessions: TrainingSession[];
  bodyState: BodyState;
  earlierBodyStates: BodyState[];
  recentGaps: NutrientGap[];
  hasRecentDiary: boolean;
  entries: CoachDay['entries'];
}

/** Computes everything that the Health tab, the Home rings and the coach show for `date`. */
export async function loadDailySummary(
  records: RecordRepository,
  date: LocalDate,
): Promise<DailySummary> {
  const [connection, profile, days, loggedDays, entries] = await Promise.all([
    readConnection(records.database),
    findProfile(records),
    listHealthDays(records, date),
    listRecentLoggedDays(records, date),
    listEntries(records, date),
  ]);
  if (!profile) throw new Error('loadDailySummary requires a stored profile');
  const body = { bmr: computeBmr(profile, getYear(date)), weightKg: profile.weightKg };
  const recentGaps = findRecentGaps(loggedDays, getDayStartMs(date));
  const findDay = (dayDate: LocalDate): HealthDay | undefined =>
    days.find((day) => day.date === dayDate);

  function buildScoreReport(): ScoreReport {
    const scores = computeDailyScores(days, date);
    const recentBalancesKcal = loggedDays.map(
      (day) => computeEnergyBalance(findDay(day.date), day.nutrients.kcal, body).balanceKcal,
    );
    return {
      ...scores,
      night: findDay(date)?.sleep ?? null,
      energy: computeEnergyBalance(findDay(date), sumEntryKcal(entries), body),
      fatigueHistory: listDates(addDays(date, 1 - ACUTE_DAY_COUNT), ACUTE_DAY_COUNT).map(
        (chartDate) => ({ date: chartDate, score: computeFatigue(days, chartDate)?.score ?? null }),
      ),
      contributors: findContributors(scores, recentBalancesKcal, recentGaps),
    };
  }

  const report = connection.grantedTypes.length > 0 ? buildScoreReport() : null;
  return {
    connection,
    profile,
    recentGaps,
    scores: report,
    sessions: findDay(date)?.sessions ?? [],
    bodyState: buildBodyState(days, date, report),
    earlierBodyStates: listEarlierBodyStates(days, date, report),
    hasRecentDiary: loggedDays.length > 0,
    entries: entries.map(({ meal, foodId }) => ({ meal, foodId })),
  };
}
