import { estimateWorkoutMinutes, type Workout } from '../workouts/workout';
import { getMovementReason } from './bodyState';
import type { CoachContext } from './coachContext';
import type { CoachSuggestion } from './coachItem';
import { getGuidance } from './guidance';
import { rotateByDate } from './rotation';

const WALK_MINUTES = { restDay: 20, trainingDay: 30 };

/** Lists the workouts that suit today; neither the rules nor a model may propose another. */
export function listSuitableWorkouts(
  context: CoachContext,
  workouts: readonly Workout[],
): Workout[] {
  const { isRestDay, level: targetLevel } = getGuidance(context);
  if (isRestDay)
    return workouts.filter(
      ({ category, level }) =>
        level === 'beginner' && (category === 'recovery' || category === 'mobility'),
    );
  const categories = ['cardio', context.hasRecentStrengthSession ? 'mobility' : 'strength'];
  return workouts.filter(
    ({ category, level }) => level === targetLevel && categories.includes(category),
  );
}

export function listMovementCandidates(
  context: CoachContext,
  workouts: readonly Workout[],
): CoachSuggestion[] {
  const reason = getMovementReason(context);
  const minutes = WALK_MINUTES[getGuidance(context).isRestDay ? 'restDay' : 'trainingDay'];
  return [
    ...rotateByDate(listSuitableWorkouts(context, workouts), context.date).map(
      (workout): CoachSuggestion => ({
        kind: 'move',
        task: { code: 'workout', text: workout.title, value: estimateWorkoutMinutes(workout) },
        reason,
        action: { type: 'workout', workoutId: workout.id },
      }),
    ),
    {
      kind: 'move',
      task: { code: 'walk', value: minutes },
      reason,
      action: { type: 'walk', minutes },
    },
  ];
}
