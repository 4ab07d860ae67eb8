import type { Workout } from '../workouts/workout';
import type { CoachContext } from './coachContext';
import { getTaskKey, type CoachSuggestion } from './coachItem';
import { listFoodCandidates, listPlannedMealCandidates } from './foodRules';
import { listHabitCandidates } from './habitRules';
import { listMovementCandidates } from './movementRules';

/** Lists the candidates for movement, a planned meal, food and a habit, best first in each group. */
export function listCandidateGroups(
  context: CoachContext,
  workouts: readonly Workout[],
): CoachSuggestion[][] {
  return [
    listMovementCandidates(context, workouts),
    listPlannedMealCandidates(context),
    listFoodCandidates(context),
    listHabitCandidates(context),
  ];
}

/**
 * Picks the best candidate of each group. Where `previousPlan` holds a candidate, the next one is
 * picked, so repeated requests cycle through all of them.
 */
export function buildCoachPlan(
  context: CoachContext,
  workouts: readonly Workout[],
  previousPlan: readonly CoachSuggestion[] = [],
): CoachSuggestion[] {
  return listCandidateGroups(context, workouts).flatMap((candidates) => {
    const previousIndex =
      previousPlan
        .map((previous) =>
          candidates.findIndex((candidate) => getTaskKey(candidate) === getTaskKey(previous)),
        )
        .find((index) => index >= 0) ?? -1;
    return candidates[(previousIndex + 1) % candidates.length] ?? [];
  });
}
