import { MINUTE_MS, SECOND_MS } from '../../platform/common/clock';
import type { Workout, WorkoutExercise } from './workout';

const PREPARATION_MS = 5 * SECOND_MS;
/** A set that was due longer ago than this came due while the app was suspended. */
const MAX_START_DELAY_MS = 5 * SECOND_MS;
/** Bounds the time credited for a set of repetitions that was left open. */
const MAX_UNTIMED_SET_MS = 5 * MINUTE_MS;

/** A `preparation` or `rest` step describes the set that follows it. */
export interface PlayerStep {
  phase: 'preparation' | 'work' | 'rest';
  exercise: WorkoutExercise;
  exerciseIndex: number;
  setIndex: number;
  /** Null for a set of repetitions, which the user ends. */
  durationMs: number | null;
}

/** Holds instants instead of countdowns, so it stays valid while the process is not running. */
export interface PlayerState {
  workout: Workout;
  /** Equals the step count once the workout has ended. */
  stepIndex: number;
  stepStartMs: number;
  pauseStartMs: number | null;
  /** Time spent in the steps that have ended, without pauses. */
  activeMs: number;
  /** The step at which the user finished early. */
  endStepIndex?: number;
}

export function listPlayerSteps({ exercises, restSeconds }: Workout): PlayerStep[] {
  return exercises
    .flatMap((exercise, exerciseIndex) =>
      Array.from({ length: exercise.sets }, (_, setIndex) => ({
        exercise,
        exerciseIndex,
        setIndex,
      })),
    )
    .flatMap((set, index): PlayerStep[] => [
      index === 0
        ? { ...set, phase: 'preparation', durationMs: PREPARATION_MS }
        : { ...set, phase: 'rest', durationMs: restSeconds * SECOND_MS },
      {
        ...set,
        phase: 'work',
        durationMs: set.exercise.unit === 'seconds' ? set.exercise.amount * SECOND_MS : null,
      },
    ])
    .filter((step) => step.durationMs !== 0);
}

/** Undefined once the workout has ended. */
export function getCurrentStep(state: PlayerState): PlayerStep | undefined {
  return listPlayerSteps(state.workout)[state.stepIndex];
}

export function createPlayerState(workout: Workout, timeMs: number): PlayerState {
  return { workout, stepIndex: 0, stepStartMs: timeMs, pauseStartMs: null, activeMs: 0 };
}

export function getStepElapsedMs(state: PlayerState, timeMs: number): number {
  return Math.max(0, (state.pauseStartMs ?? timeMs) - state.stepStartMs);
}

function moveToStep(state: PlayerState, stepIndex: number, timeMs: number): PlayerState {
  const step = getCurrentStep(state);
  if (!step) return state;
  const creditedMs = Math.min(
    getStepElapsedMs(state, timeMs),
    step.durationMs ?? MAX_UNTIMED_SET_MS,
  );
  return {
    ...state,
    stepIndex,
    stepStartMs: timeMs,
    pauseStartMs: null,
    activeMs: state.activeMs + creditedMs,
  };
}

export function moveToNextStep(state: PlayerState, timeMs: number): PlayerState {
  return moveToStep(state, state.stepIndex + 1, timeMs);
}

export function moveToPreviousSet(state: PlayerState, timeMs: number): PlayerState {
  const earlierPhases = listPlayerSteps(state.workout)
    .slice(0, state.stepIndex)
    .map((step) => step.phase);
  return moveToStep(state, Math.max(0, earlierPhases.lastIndexOf('work')), timeMs);
}

export function endWorkout(state: PlayerState, timeMs: number): PlayerState {
  return {
    endStepIndex: state.stepIndex,
    ...moveToStep(state, listPlayerSteps(state.workout).length, timeMs),
  };
}

export function pausePlayer(state: PlayerState, timeMs: number): PlayerState {
  return { ...state, pauseStartMs: state.pauseStartMs ?? timeMs };
}

export function resumePlayer(state: PlayerState, timeMs: number): PlayerState {
  return { ...state, stepStartMs: timeMs - getStepElapsedMs(state, timeMs), pauseStartMs: null };
}

/**
 * Ends each timed step that is over at `timeMs`. A set that came due while the app was suspended
 * waits for the user, so an absence never counts as exercise.
 */
export function advancePlayer(state: PlayerState, timeMs: number): PlayerState {
  const durationMs = getCurrentStep(state)?.durationMs ?? Infinity;
  if (state.pauseStartMs !== null || getStepElapsedMs(state, timeMs) < durationMs) return state;
  const nextState = moveToNextStep(state, state.stepStartMs + durationMs);
  const nextStep = getCurrentStep(nextState);
  if (nextStep?.phase === 'work' && timeMs - nextState.stepStartMs > MAX_START_DELAY_MS)
    return {
      ...nextState,
      stepStartMs: timeMs,
      pauseStartMs: nextStep.durationMs === null ? null : timeMs,
    };
  return advancePlayer(nextState, timeMs);
}
