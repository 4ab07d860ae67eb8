import { setFieldValue } from '@tarelka/core/health/workouts/exerciseDrafts';
import { moveToNextStep } from '@tarelka/core/health/workouts/player';
import { getSessionKcal } from '@tarelka/core/health/workouts/sessions';
import { endSetLog, extendRest, markSet } from '@tarelka/core/health/workouts/setLog';
import { FakeNotificationScheduler } from '@tarelka/dev-fakes/FakeNotificationScheduler';
import { createSampleActivity, sampleRecords } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { beforeEach, expect, test } from 'vitest';
import { openOfflineAccount } from '../../../../test/openOfflineAccount';
import { listSessions } from '../../../repositories/health/workouts/activityRepository';
import {
  findLastSessionNumber,
  listExerciseLogs,
  listExerciseUsages,
} from '../../../repositories/health/workouts/exerciseLogRepository';
import { readLocalValue } from '../../../repositories/platform/common/localValues';
import { refreshNotificationPermission } from '../../platform/notifications/permissionStore';
import { restoreSession } from '../../platform/sessions/sessionActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { logActivity } from './activityStore';
import {
  createAdHocWorkout,
  discardWorkout,
  editSummary,
  restartWorkout,
  saveFinishedWorkout,
  startWorkout,
  updatePlayer,
  updateSetLog,
} from './playerStore';
import { findWorkout } from './workoutStore';

const today = '2026-06-12';
const timeMs = new Date(`${today}T18:00`).getTime();

let records;
let notifications;

const readState = () => readLocalValue(records.database, 'workoutPlayer');
const completeSet = (setId) =>
  updateSetLog((state) => markSet(state, state.drafts[0].id, setId, true, timeMs));

async function logFirstSquats() {
  await startWorkout(await findWorkout(records, 'barbellBasics-1'));
  await updateSetLog((state) => ({
    ...state,
    drafts: state.drafts.map((draft) => setFieldValue(draft, [0, 1, 2], 'weightKg', 60)),
  }));
  for (const setId of [0, 1, 2]) await completeSet(setId);
  await updateSetLog(endSetLog);
  await editSummary({ feeling: 4 });
  await editSummary({ minutes: 25 });
  await Promise.all([saveFinishedWorkout(), saveFinishedWorkout()]);
}

beforeEach(async () => {
  notifications = new FakeNotificationScheduler();
  await openOfflineAccount({ notifications, clock: { getTime: () => timeMs } });
  await restoreSession();
  await refreshNotificationPermission();
  ({ records } = getSession());
});

test('a program session is saved once, and the next one proposes a heavier squat', async () => {
  await logFirstSquats();
  expect(await records.listRecords('activities')).toMatchObject([{ feeling: 4, minutes: 25 }]);
  expect(await findLastSessionNumber(records.database, 'barbellBasics')).toBe(1);
  await startWorkout(await findWorkout(records, 'barbellBasics-2'));
  expect((await readState()).drafts[0].sets).toMatchObject(
    Array(3).fill({ weightKg: 62.5, reps: 5, isDone: false }),
  );
});

test('the exercise history follows a deletion and its undo', async () => {
  await logFirstSquats();
  const [{ activityId }] = await listExerciseLogs(records.database, 'barbellSquat');
  await records.runWrite((writer) => writer.deleteRecords('activities', [activityId]));
  expect(await listExerciseUsages(records.database)).toEqual([]);
  await records.runWrite((writer) => writer.restoreRecords('activities', [activityId]));
  expect(await listExerciseUsages(records.database)).toMatchObject([
    { exerciseKey: 'barbellSquat', sessionCount: 1, lastDate: today },
  ]);
});

test('a double tap in the guided player advances one step', async () => {
  await startWorkout(await findWorkout(records, 'morningMobility'));
  await Promise.all([updatePlayer(moveToNextStep, 0), updatePlayer(moveToNextStep, 0)]);
  expect((await readState()).stepIndex).toBe(1);
});

test('the rest alarm follows the timer', async () => {
  await startWorkout(await findWorkout(records, 'barbellBasics-1'));
  await completeSet(0);
  await updateSetLog((state) => extendRest(state, 15));
  expect([...notifications.alarms.values()]).toMatchObject([{ timeMs: timeMs + 195_000 }]);
  await discardWorkout();
  expect(notifications.alarms.size).toBe(0);
});

test('starting over uses the edited workout', async () => {
  const [id] = await records.runWrite((writer) =>
    writer.saveRecords('customWorkouts', [sampleRecords.customWorkouts]),
  );
  await startWorkout({ ...sampleRecords.customWorkouts, id, restSeconds: 5 });
  await restartWorkout(await readState());
  expect((await readState()).workout.restSeconds).toBe(60);
});

test('a weight change leaves the energy of earlier sessions unchanged', async () => {
  await records.runWrite((writer) =>
    writer.saveRecords('activities', [createSampleActivity({ date: '2026-06-10' })]),
  );
  await logActivity(createSampleActivity({ date: today }));
  const listKcal = async (weightKg) =>
    (await listSessions(records, '2026-06-01', today)).map((session) =>
      getSessionKcal(session, weightKg),
    );
  const expected = await listKcal(70);
  const change = {
    date: today,
    createdAt: new Date(timeMs + 1000).toISOString(),
    inputs: { weightKg: 60 },
    overrides: {},
  };
  await records.runWrite((writer) => writer.saveRecords('targetChanges', [change]));
  expect(expected).toHaveLength(2);
  expect(await listKcal(60)).toEqual(expected);
});

test('an empty workout starts with the rest of the previous one', async () => {
  await startWorkout(createAdHocWorkout());
  await updateSetLog((state) => ({ ...state, restSeconds: 180 }));
  await saveFinishedWorkout();
  await startWorkout(createAdHocWorkout());
  expect((await readState()).restSeconds).toBe(180);
});
