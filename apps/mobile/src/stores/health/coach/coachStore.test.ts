import { BUNDLED_WORKOUTS } from '@tarelka/catalog/workouts/bundledWorkouts';
import { createCoachItems } from '@tarelka/core/health/coach/coachItem';
import { buildCoachPlan } from '@tarelka/core/health/coach/coachPlan';
import { endWorkout, moveToNextStep } from '@tarelka/core/health/workouts/player';
import { SAMPLE_COACH_CONTEXT } from '@tarelka/dev-fakes/sampleRecords/coach';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { openTestDevice } from '../../../../test/testDevice';
import {
  insertGeneratedItems,
  listCoachItems,
  saveCoachItems,
} from '../../../repositories/health/coach/coachRepository';
import { readLocalValue } from '../../../repositories/platform/common/localValues';
import { saveAiConsent } from '../../account/ai/aiConsentStore';
import { useDialogStore } from '../../platform/common/dialogStore';
import { syncNow } from '../../platform/sync/syncStore';
import { saveFinishedWorkout, startWorkout, updatePlayer } from '../workouts/playerStore';
import { requestAnotherPlan, storeCoachPlan, toggleCoachItem } from './coachStore';

const { date } = SAMPLE_COACH_CONTEXT;
const plan = {
  context: SAMPLE_COACH_CONTEXT,
  items: createCoachItems(date, buildCoachPlan(SAMPLE_COACH_CONTEXT, BUNDLED_WORKOUTS)),
};

let server;
let user;
let testSession;
let records;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.createUser({ aiConsent: true });
  testSession = await startTestSession(server, user, {
    clock: { getTime: () => new Date(`${date}T12:00`).getTime() },
  });
  records = testSession.session.records;
});
afterEach(() => testSession.stopSession());

async function listDoneFlags() {
  return (await listCoachItems(records, date)).map(({ done }) => done);
}

test('items checked on two devices both stay checked', async () => {
  const otherDevice = await openTestDevice(server, user);
  await toggleCoachItem(plan, plan.items[0]);
  await syncNow();
  await otherDevice.records.runWrite(async (writer) => {
    await insertGeneratedItems(writer, plan.items);
    await saveCoachItems(writer, [{ ...plan.items[2], done: true }]);
  });
  await otherDevice.syncRecords();
  await syncNow();
  expect(await listDoneFlags()).toEqual([true, false, true]);
});

test('another plan keeps the checked item and replaces the others', async () => {
  await toggleCoachItem(plan, plan.items[1]);
  await requestAnotherPlan({ ...plan, items: await listCoachItems(records, date) }, '');
  const items = await listCoachItems(records, date);
  expect(items.filter(({ done }) => done).map(({ suggestion }) => suggestion)).toEqual([
    plan.items[1].suggestion,
  ]);
  for (const { suggestion } of items.filter(({ done }) => !done))
    expect(plan.items.map((item) => item.suggestion)).not.toContainEqual(suggestion);
  expect(items.map(({ slot }) => slot)).toEqual(['move:0', 'food:0', 'food:1', 'habit:0']);
});

test('a user who declined the model is asked again for a request that needs it', async () => {
  await saveAiConsent(false);
  onTestFinished(useDialogStore.subscribe(({ dialog }) => dialog?.close(true)));
  expect(await requestAnotherPlan(plan, 'No jumping')).toBe(true);
  expect((await user.getSessionUser()).aiConsent).toBe(true);
});

test('playing the proposed workout logs it once and checks its item, despite double taps', async () => {
  const workout = BUNDLED_WORKOUTS.find(
    ({ id }) => id === plan.items[0].suggestion.action.workoutId,
  );
  await storeCoachPlan(plan);
  await startWorkout(workout);
  await Promise.all([updatePlayer(moveToNextStep, 0), updatePlayer(moveToNextStep, 0)]);
  expect((await readLocalValue(records.database, 'workoutPlayer')).stepIndex).toBe(1);
  await updatePlayer(endWorkout);
  await Promise.all([1, 2].map(() => saveFinishedWorkout({ minutes: 20, feeling: 4 })));
  expect(await records.listRecords('activities')).toMatchObject([
    { date, workoutId: workout.id, minutes: 20, feeling: 4 },
  ]);
  expect(await listDoneFlags()).toEqual([true, false, false]);
});
