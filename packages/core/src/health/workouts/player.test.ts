import { sampleRecords } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../platform/common/clock';
import { getActiveMinutes, getActivityStartMs, listCompletedExercises } from './activeWorkout';
import {
  advancePlayer,
  createPlayerState,
  endWorkout,
  getCurrentStep,
  getStepElapsedMs,
  listPlayerSteps,
  moveToNextStep,
  moveToPreviousSet,
  pausePlayer,
  resumePlayer,
} from './player';

/** Two sets of repetitions and a 30 s plank, with 60 s rests. */
const workout = { id: 'sample', ...sampleRecords.customWorkouts };
const FIRST_REST_INDEX = 2;
const LAST_REST_INDEX = 4;

function createStateAt(stepIndex) {
  return { ...createPlayerState(workout, 0), stepIndex };
}

test('rests separate the sets and are omitted when they last 0 s', () => {
  expect(listPlayerSteps(workout).map(({ phase }) => phase)).toEqual([
    'preparation',
    'work',
    'rest',
    'work',
    'rest',
    'work',
  ]);
  expect(
    listPlayerSteps({ ...workout, restSeconds: 0 }).map(({ durationMs }) => durationMs),
  ).toEqual([5000, null, null, 30_000]);
});

test('a rest follows the wall clock when the phone locks after 40 of 60 s', () => {
  const storedState = JSON.parse(
    JSON.stringify(advancePlayer(createStateAt(FIRST_REST_INDEX), 40_000)),
  );
  expect(getStepElapsedMs(advancePlayer(storedState, 55_000), 55_000)).toBe(55_000);
  expect(getCurrentStep(advancePlayer(storedState, 70_000))).toMatchObject({
    phase: 'work',
    setIndex: 1,
  });
});

test('a timed set starts exactly when the rest ends, however late the tick is', () => {
  expect(advancePlayer(createStateAt(LAST_REST_INDEX), 60_400)).toMatchObject({
    stepStartMs: 60_000,
    pauseStartMs: null,
  });
});

test('after a long absence the next timed set waits, and the absence is not credited', () => {
  const state = advancePlayer(createStateAt(LAST_REST_INDEX), 30 * HOUR_MS);
  expect(state).toMatchObject({
    stepIndex: LAST_REST_INDEX + 1,
    pauseStartMs: 30 * HOUR_MS,
    activeMs: 60_000,
  });
  const endedState = endWorkout(state, 31 * HOUR_MS);
  expect(getActiveMinutes(endedState)).toBe(1);
  expect(getActivityStartMs(endedState, 60)).toBe(30 * HOUR_MS);
});

test('a pause stops the timer until it is resumed', () => {
  const pausedState = pausePlayer(createStateAt(FIRST_REST_INDEX), 10_000);
  expect(advancePlayer(pausedState, HOUR_MS)).toBe(pausedState);
  expect(getStepElapsedMs(resumePlayer(pausedState, HOUR_MS), HOUR_MS + 5000)).toBe(15_000);
});

test('a set of repetitions never ends by itself and is credited with at most 5 minutes', () => {
  const state = advancePlayer(createStateAt(1), HOUR_MS);
  expect(state.stepIndex).toBe(1);
  expect(getActiveMinutes(moveToNextStep(state, HOUR_MS))).toBe(5);
});

test('going back returns to the previous set, not to its rest', () => {
  expect([3, 2, 1].map((index) => moveToPreviousSet(createStateAt(index), 0).stepIndex)).toEqual([
    1, 1, 0,
  ]);
});

test('the workout ends with its last timed set and ignores later steps', () => {
  const state = advancePlayer(createStateAt(LAST_REST_INDEX + 1), 30_000);
  expect(getCurrentStep(state)).toBeUndefined();
  expect(moveToNextStep(state, HOUR_MS)).toBe(state);
});

test('an early finish logs only the sets of repetitions that were confirmed', () => {
  expect(listCompletedExercises(endWorkout(createStateAt(3), 0))).toMatchObject([
    { exerciseKey: 'squat', sets: [{ reps: 12, weightKg: null }] },
  ]);
});
