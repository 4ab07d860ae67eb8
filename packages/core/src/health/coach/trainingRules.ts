import type { CoachDay } from './coachDay';
import type { CoachSuggestion } from './coachItem';
import { findFuelGuideline, getPendingMinutes } from './plannedSession';

/** Lists the planned session and, for a long one, its fuel. Carbohydrate never exceeds the target. */
export function listTrainingSuggestions(day: CoachDay): CoachSuggestion[] {
  const { plannedSession, targets, profile } = day;
  if (!plannedSession || !targets) return [];
  const { type: activityType, time, minutes } = plannedSession;
  const { allowance, values } = targets;
  const session: CoachSuggestion = {
    kind: 'move',
    task: { code: 'plannedSession', activityType, time, value: minutes },
    reason: { code: allowance.kcal > 0 ? 'allowance' : 'noAllowance', value: allowance.kcal },
    action: { type: 'training' },
  };
  const guideline = findFuelGuideline(plannedSession, profile.weightKg);
  if (!guideline) return [session];
  const { dayCarbsG, fluidBeforeMl, fluidDuringMl } = guideline;
  const carbs: CoachSuggestion = {
    kind: 'food',
    task: { code: 'trainingCarbs', value: Math.min(values.carbsG, dayCarbsG[1]) },
    reason: { code: 'carbsGuideline', value: dayCarbsG[0], target: dayCarbsG[1] },
    action: { type: 'addFood' },
  };
  const fluid: CoachSuggestion = {
    kind: 'habit',
    task: { code: 'trainingFluid', value: fluidBeforeMl[0], target: fluidBeforeMl[1] },
    reason: { code: 'fluidGuideline', value: fluidDuringMl[0], target: fluidDuringMl[1] },
    action: { type: 'diary' },
  };
  const isPending = getPendingMinutes(plannedSession, day.sessions) > 0;
  return isPending ? [session, carbs, fluid] : [session, carbs];
}
