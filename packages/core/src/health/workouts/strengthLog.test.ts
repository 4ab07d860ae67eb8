import { describe, expect, test } from 'vitest';
import { KILOGRAMS_PER_POUND } from '../../food/nutrition/conversions';
import { HOUR_MS, MINUTE_MS } from '../../platform/common/clock';
import { getActiveMinutes, getActivityStartMs, listCompletedExercises } from './activeWorkout';
import {
  appendDraft,
  createPlannedDraft,
  createUnplannedDraft,
  listLinkedSetIds,
  patchSet,
  restoreDraft,
  swapDraft,
} from './exerciseDrafts';
import { computePersonalRecords, estimateOneRepMax } from './exerciseRecords';
import { proposeLoad } from './loadProposal';
import { getExerciseKey, getWeightKind, sumLiftedKg } from './loggedExercise';
import { createSetLogState, endSetLog, markSet, startTimedSet, stopTimedSet } from './setLog';

const name = { en: 'Squat', ru: 'Присед' };
const plan = { exerciseId: 'barbellSquat', name, sets: 3, amount: 5, unit: 'reps' };
const createSet = (weightKg, reps, type = 'normal') => ({ type, weightKg, reps, seconds: null });
const createLog = (weightKg, repCounts, overrides = {}) => ({
  activityId: 'activity',
  date: '2026-06-10',
  workoutId: 'sample-1',
  sets: repCounts.map((reps) => createSet(weightKg, reps)),
  ...overrides,
});

describe('records', () => {
  test.each([
    [100, 1, 100],
    [90, 10, 120],
    [60, 13, 0],
    [null, 5, 0],
  ])('%s kg for %s repetitions estimates %s kg', (weightKg, reps, expected) => {
    expect(estimateOneRepMax({ weightKg, reps })).toBeCloseTo(expected);
  });

  test('warm-ups and ties set no record', () => {
    const logs = [
      createLog(0, [], {
        sets: [createSet(200, 20, 'warmup'), createSet(90, 10), createSet(100, 1)],
      }),
      createLog(90, [10], { date: '2026-06-01' }),
    ];
    expect(computePersonalRecords(logs, 'total')).toMatchObject([
      { kind: 'oneRepMax', value: 120, date: '2026-06-01' },
      { kind: 'weight', value: 100, date: '2026-06-10' },
      { kind: 'reps', value: 10, date: '2026-06-01' },
      { kind: 'volume', value: 1000, date: '2026-06-10' },
    ]);
    expect(computePersonalRecords(logs, 'added').map(({ kind }) => kind)).toEqual([
      'weight',
      'reps',
    ]);
  });

  test.each(['assistedPullUp', 'name:chin up (assisted)'])(
    'the weight of %s is not lifted',
    (exerciseKey) => {
      const log = createLog(40, [10]);
      expect(computePersonalRecords([log], getWeightKind(exerciseKey))).toMatchObject([
        { kind: 'reps' },
      ]);
      expect(
        sumLiftedKg([
          { exerciseKey, sets: log.sets },
          { exerciseKey: 'barbellRow', sets: log.sets },
        ]),
      ).toBe(400);
    },
  );

  test('names that differ in case or spacing share a key', () => {
    const [first, second] = ['Tire  Flip', 'tire flip'].map((en) =>
      getExerciseKey({ exerciseId: null, name: { en } }),
    );
    expect(first).toBe(second);
  });
});

describe('load proposal for 3 sets of 5 to 8 repetitions', () => {
  const context = { workoutId: 'sample-2', today: '2026-06-12', unitSystem: 'metric' };
  const progression = { maxReps: 8, incrementKg: 2.5 };
  const missedLog = createLog(100, [5, 5, 4]);

  test.each([
    ['first', null, 5, []],
    ['increase', 102.5, 5, [createLog(100, [8, 8, 8])]],
    ['addRep', 100, 7, [createLog(100, [8, 7, 6])]],
    ['repeat', 100, 5, [createLog(100, [8, 8])]],
    ['repeat', 100, 5, [missedLog, missedLog]],
    ['deload', 90, 5, [missedLog, missedLog, missedLog]],
    ['break', 90, 5, [createLog(100, [8, 8, 8], { date: '2026-04-01' })]],
    ['estimate', 125, 5, [createLog(140, [3], { workoutId: null })]],
  ])('%s gives %s kg for %s', (reason, weightKg, reps, logs) => {
    expect(proposeLoad(plan, progression, logs, context)).toEqual({ reason, weightKg, reps });
  });

  test('135 lb increases to 140 lb', () => {
    const logs = [createLog(135 * KILOGRAMS_PER_POUND, [8, 8, 8])];
    const { weightKg } = proposeLoad(plan, progression, logs, {
      ...context,
      unitSystem: 'imperial',
    });
    expect(weightKg / KILOGRAMS_PER_POUND).toBeCloseTo(140);
  });
});

describe('set log', () => {
  const previousSets = [createSet(20, 10, 'warmup'), createSet(80, 5), createSet(70, 8)];
  const drafts = appendDraft([], createPlannedDraft(plan, previousSets));
  const state = createSetLogState({ exercises: [plan], restSeconds: 120 }, drafts, 0);
  const draftId = drafts[0].id;
  const legPress = createUnplannedDraft({ ...plan, exerciseId: 'legPress' }, []);

  test('sets repeat the previous session, and an edit links only equal later sets', () => {
    expect(drafts[0].sets).toMatchObject([...previousSets, createSet(70, 8)]);
    expect([1, 2].map((setId) => listLinkedSetIds(drafts[0], setId, 'weightKg'))).toEqual([
      [1],
      [2, 3],
    ]);
  });

  test('every set but the last starts a rest, which is short after a warm-up', () => {
    expect([0, 1].map((setId) => markSet(state, draftId, setId, true, 1000).restEndMs)).toEqual([
      61_000, 121_000,
    ]);
    const completed = [0, 1, 2, 3].reduce(
      (current, setId) => markSet(current, draftId, setId, true, 0),
      state,
    );
    expect(completed.restEndMs).toBeNull();
  });

  test('a set without repetitions stays pending', () => {
    const emptyState = { ...state, drafts: appendDraft([], legPress) };
    expect(markSet(emptyState, emptyState.drafts[0].id, 0, true, 0)).toBe(emptyState);
  });

  test('a swap keeps the completed sets, and only those are saved', () => {
    const swapped = swapDraft(markSet(state, draftId, 1, true, 0).drafts, draftId, legPress);
    expect(swapped.map(({ sets }) => sets.length)).toEqual([1, 3]);
    expect(listCompletedExercises({ ...state, drafts: swapped })).toEqual([
      { exerciseKey: 'barbellSquat', name, sets: [createSet(80, 5)] },
    ]);
  });

  test('undoing the removal of a set keeps a set that was completed since', () => {
    const changed = patchSet({ ...drafts[0], sets: drafts[0].sets.slice(1) }, 1, { isDone: true });
    expect(restoreDraft([changed], drafts[0], 0)[0].sets.map(({ isDone }) => isDone)).toEqual([
      false,
      true,
      false,
      false,
    ]);
  });

  test.each([
    [0.5, { seconds: 60, isDone: false }, null],
    [42.5, { seconds: 42, isDone: true }, 162_500],
    [600, { seconds: 60, isDone: true }, 180_000],
  ])('a 60 s set that is stopped after %s s becomes %o', (elapsedSeconds, expected, restEndMs) => {
    const planks = appendDraft(
      [],
      createPlannedDraft({ ...plan, unit: 'seconds', amount: 60 }, []),
    );
    const stopped = stopTimedSet(
      startTimedSet({ ...state, drafts: planks }, planks[0].id, 0),
      elapsedSeconds * 1000,
    );
    expect(stopped.drafts[0].sets[0]).toMatchObject(expected);
    expect([stopped.timedSet, stopped.restEndMs]).toEqual([undefined, restEndMs]);
  });

  test('an imported distance is not repeated', () => {
    const { sets } = createUnplannedDraft(plan, [
      { ...createSet(null, null), seconds: 600, distanceMeters: 2000 },
    ]);
    expect(sets[0]).not.toHaveProperty('distanceMeters');
  });

  test('a workout that was left open ends with its last set', () => {
    const ended = endSetLog(markSet(state, draftId, 0, true, 10 * MINUTE_MS), 20 * HOUR_MS);
    expect([getActiveMinutes(ended), getActivityStartMs(ended, 10)]).toEqual([10, 0]);
  });
});
