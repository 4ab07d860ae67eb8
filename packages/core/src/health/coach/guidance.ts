import type { WorkoutLevel } from '../workouts/workout';
import { buildBodyState, findRestReason, getMovementReason, SHORT_SLEEP_SCORE } from './bodyState';
import type { CoachContext } from './coachContext';

const ACTIVE_WEEK_MINUTES = 90;
const VERY_ACTIVE_WEEK_MINUTES = 200;
const MODERATE_ACTIVITY_LEVEL = 1.55;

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

/** The conclusions from the health values of `context` that decide which tasks are proposed. */
export function getGuidance(context: CoachContext): NonNullable<CoachContext['guidance']> {
  return (
    context.guidance ?? {
      isRestDay: findRestReason(context) !== null,
      level: selectLevel(context),
      hasShortSleep: context.sleep !== null && context.sleep < SHORT_SLEEP_SCORE,
    }
  );
}

/** Returns a context that yields the same tasks and holds no score and no minutes of activity. */
export function redactContext(context: CoachContext): CoachContext {
  return {
    ...context,
    ...buildBodyState([], context.date, null),
    hasRecentStrengthSession: context.hasRecentStrengthSession,
    guidance: getGuidance(context),
  };
}
