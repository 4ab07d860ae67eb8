import { MINUTE_MS } from '../../platform/common/clock';
import { clampNumber } from '../../platform/common/numbers';
import { ACTIVITY_MINUTES_RANGE, type ActivityValues } from './activity';
import { convertFromDrafts } from './exerciseDrafts';
import { getExerciseKey, type LoggedExercise, type LoggedSet } from './loggedExercise';
import { getCurrentStep, listPlayerSteps, type PlayerState } from './player';
import type { SetLogState } from './setLog';

export type WorkoutMode = 'guided' | 'setLog';

/** What the user changed on the summary screen. */
export type SummaryEdits = Partial<Pick<ActivityValues, 'minutes' | 'feeling'>>;

export type ActiveWorkout = (PlayerState | SetLogState) & { summaryEdits?: SummaryEdits };

export function isSetLog(state: PlayerState | SetLogState): state is SetLogState {
  return 'drafts' in state;
}

export function hasWorkoutEnded(state: ActiveWorkout): boolean {
  return isSetLog(state) ? state.hasEnded : !getCurrentStep(state);
}

export function getActiveMinutes(state: ActiveWorkout): number {
  const { min, max } = ACTIVITY_MINUTES_RANGE;
  return (
    state.summaryEdits?.minutes ?? clampNumber(Math.round(state.activeMs / MINUTE_MS), min, max)
  );
}

/** Counts back from the end, so that a workout resumed on a later date is logged on that date. */
export function getActivityStartMs(endedState: ActiveWorkout, minutes: number): number {
  return (
    (isSetLog(endedState) ? endedState.creditedUntilMs : endedState.stepStartMs) -
    minutes * MINUTE_MS
  );
}

/** Omits the timed sets of a guided workout, which end without the user's confirmation. */
export function listCompletedExercises(state: ActiveWorkout): LoggedExercise[] {
  if (isSetLog(state)) return convertFromDrafts(state.drafts, ({ isDone }) => isDone);
  const confirmedSteps = listPlayerSteps(state.workout)
    .slice(0, state.endStepIndex ?? state.stepIndex)
    .filter(({ durationMs }) => durationMs === null);
  return state.workout.exercises
    .map((exercise, index) => ({
      exerciseKey: getExerciseKey(exercise),
      name: exercise.name,
      sets: confirmedSteps
        .filter(({ exerciseIndex }) => exerciseIndex === index)
        .map((): LoggedSet => ({
          type: 'normal',
          weightKg: null,
          reps: exercise.amount,
          seconds: null,
        })),
    }))
    .filter(({ sets }) => sets.length > 0);
}
