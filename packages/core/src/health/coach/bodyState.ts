import { addDays, type LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { selectWindow } from '../../platform/common/statistics';
import type { HealthDay } from '../metrics/healthDays';
import { compareScore, type DailyScores, type SleepScore } from '../scores/scores';
import { ACUTE_DAY_COUNT, computeFatigue, computeLoad } from '../scores/trainingLoad';
import type { CoachContext } from './coachContext';

const ACTIVE_DAY_MINUTES = 30;
/** The score of 6.5 hours of efficient sleep. */
export const SHORT_SLEEP_SCORE = 70;
/** The score of 5.5 hours, which is a poor night whatever the user's baseline is. */
const POOR_SLEEP_SCORE = 50;

/** The part of the context that derives from health samples and sessions. */
export type BodyState = Pick<
  CoachContext,
  | 'recovery'
  | 'fatigue'
  | 'sleep'
  | 'isPoorNight'
  | 'load'
  | 'todayActiveMinutes'
  | 'weekActiveMinutes'
  | 'hasRecentStrengthSession'
>;

interface RestReason {
  code: 'activeToday' | 'poorNight' | 'lowRecovery' | 'highFatigue';
  value: number;
}

interface TrainingReason {
  code: 'highRecovery' | 'usualRecovery' | 'weeklyMinutes' | 'noActivity';
  value?: number;
}

function isPoorSleep({ score, comparison }: SleepScore): boolean {
  return score < (comparison === 'below' ? SHORT_SLEEP_SCORE : POOR_SLEEP_SCORE);
}

/** `scores` is null without health permission, which hides load and fatigue too. */
export function buildBodyState(
  days: readonly HealthDay[],
  date: LocalDate,
  scores: DailyScores | null,
): BodyState {
  const sessions = selectWindow(days, date, ACUTE_DAY_COUNT).flatMap((day) => day.sessions);
  const yesterday = addDays(date, -1);
  return {
    recovery: scores?.recovery?.score ?? null,
    sleep: scores?.sleep?.score ?? null,
    isPoorNight: scores?.sleep ? isPoorSleep(scores.sleep) : false,
    fatigue: (scores && computeFatigue(days, date)?.score) ?? null,
    load: (scores && computeLoad(days, date)?.score) ?? null,
    todayActiveMinutes: sumBy(sessions, (session) => (session.date === date ? session.minutes : 0)),
    weekActiveMinutes: sumBy(sessions, (session) => session.minutes),
    hasRecentStrengthSession: sessions.some(
      (session) => session.type === 'strength' && session.date >= yesterday,
    ),
  };
}

/** Lists the state before each session of `date`, earliest first. */
export function listEarlierBodyStates(
  days: readonly HealthDay[],
  date: LocalDate,
  scores: DailyScores | null,
): BodyState[] {
  // Sessions are ordered newest first.
  const sessions = days.find((day) => day.date === date)?.sessions ?? [];
  return sessions.map((_, count) =>
    buildBodyState(
      days.map((day) =>
        day.date === date ? { ...day, sessions: sessions.slice(sessions.length - count) } : day,
      ),
      date,
      scores,
    ),
  );
}

/** Null when nothing in `state` calls for rest. */
export function findRestReason(state: BodyState): RestReason | null {
  const { recovery, fatigue, sleep, load, todayActiveMinutes } = state;
  if (todayActiveMinutes >= ACTIVE_DAY_MINUTES || compareScore('load', load ?? 0) === 'above')
    return { code: 'activeToday', value: todayActiveMinutes };
  if (sleep !== null && state.isPoorNight) return { code: 'poorNight', value: sleep };
  if (recovery !== null && compareScore('recovery', recovery) === 'below')
    return { code: 'lowRecovery', value: recovery };
  return fatigue !== null && compareScore('fatigue', fatigue) === 'above'
    ? { code: 'highFatigue', value: fatigue }
    : null;
}

/** The coach's movement item and the Health screen's advice both derive from this result. */
export function getMovementReason(state: BodyState): RestReason | TrainingReason {
  const { recovery, weekActiveMinutes } = state;
  const restReason = findRestReason(state);
  if (restReason) return restReason;
  if (recovery !== null)
    return {
      code: compareScore('recovery', recovery) === 'above' ? 'highRecovery' : 'usualRecovery',
      value: recovery,
    };
  return weekActiveMinutes > 0
    ? { code: 'weeklyMinutes', value: weekActiveMinutes }
    : { code: 'noActivity' };
}
