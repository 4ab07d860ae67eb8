import type { Workout } from '../workouts/workout';
import type { CoachContext } from './coachContext';
import type { CoachSuggestion } from './coachItem';
import { listFoodCandidates, listPlannedMealCandidates } from './foodRules';
import { listHabitCandidates } from './habitRules';
import { listMovementCandidates } from './movementRules';

export function isSameTask(
  { task: first }: CoachSuggestion,
  { task: second }: CoachSuggestion,
): boolean {
  return (
    first.code === second.code && first.meal === second.meal && first.text?.en === second.text?.en
  );
}

/**
 * Picks the best candidate for movement, a planned meal, food and a habit. Where `previousPlan`
 * holds a candidate, the next one is picked, so repeated requests cycle through all of them.
 */
export function buildCoachPlan(
  context: CoachContext,
  workouts: readonly Workout[],
  previousPlan: readonly CoachSuggestion[] = [],
): CoachSuggestion[] {
  return [
    listMovementCandidates(context, workouts),
    listPlannedMealCandidates(context),
    listFoodCandidates(context),
    listHabitCandidates(context),
  ].flatMap((candidates) => {
    const previousIndex =
      previousPlan
        .map((previous) => candidates.findIndex((candidate) => isSameTask(previous, candidate)))
        .find((index) => index >= 0) ?? -1;
    return candidates[(previousIndex + 1) % candidates.length] ?? [];
  });
}
