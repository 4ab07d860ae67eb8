import { estimateWorkoutMinutes, type Workout, type WorkoutLevel } from '../workouts/workout';
import { findRestReason, getMovementReason } from './bodyState';
import type { CoachContext } from './coachContext';
import type { CoachSuggestion } from './coachItem';
import { rotateByDate } from './rotation';

const ACTIVE_WEEK_MINUTES = 90;
const VERY_ACTIVE_WEEK_MINUTES = 200;
const MODERATE_ACTIVITY_LEVEL = 1.55;
const WALK_MINUTES = { restDay: 20, trainingDay: 30 };

function selectLevel(context: CoachContext): WorkoutLevel {
  const { activity, weekActiveMinutes } = context;
  if (
    activity >= MODERATE_ACTIVITY_LEVEL &&
    weekActiveMinutes >= VERY_ACTIVE_WEEK_MINUTES &&
    getMovementReason(context).code === 'highRecovery'
  )
    return 'advanced';
  return activity >= MODERATE_ACTIVITY_LEVEL || weekActiveMinutes >= ACTIVE_WEEK_MINUTES
    ? 'intermediate'
    : 'beginner';
}

/** Lists the workouts that suit today; neither the rules nor a model may propose another. */
export function listSuitableWorkouts(
  context: CoachContext,
  workouts: readonly Workout[],
): Workout[] {
  if (findRestReason(context))
    return workouts.filter(
      ({ category, level }) =>
        level === 'beginner' && (category === 'recovery' || category === 'mobility'),
    );
  const targetLevel = selectLevel(context);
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
  const minutes = WALK_MINUTES[findRestReason(context) ? 'restDay' : 'trainingDay'];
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
