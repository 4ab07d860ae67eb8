import { BUNDLED_WORKOUTS } from '@tarelka/catalog/workouts/bundledWorkouts';
import { findCoachOffers } from '@tarelka/core/health/coach/coachOffers';
import { resolveCoachItems } from '@tarelka/core/health/coach/resolveItems';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { FakeHealthSource } from '@tarelka/dev-fakes/FakeHealthSource';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { openTestDevice } from '../../../../test/testDevice';
import { findDayTargets } from '../../../repositories/diary/targets/dayTargetRepository';
import {
  loadCoachInputs,
  replaceRequestedItems,
  writeCheckMark,
} from '../../../repositories/health/coach/coachRepository';
import { loadActivityEnergy } from '../../../repositories/health/scores/activityEnergy';
import { loadDailySummary } from '../../../services/health/metrics/dailySummary';
import { saveAiConsent } from '../../account/ai/aiConsentStore';
import { readPlannedMeals } from '../../cooking/planning/planStore';
import { logPlannedMeal } from '../../cooking/planning/serveActions';
import { planRecipe } from '../../cooking/planning/slotActions';
import { readRecipes } from '../../cooking/recipes/recipeStore';
import { updateTargets } from '../../diary/targets/targetStore';
import { useDialogStore } from '../../platform/common/dialogStore';
import { syncNow } from '../../platform/sync/syncStore';
import { connectHealthSource, disconnectHealthSource } from '../metrics/connectionStore';
import { requestAnotherPlan, toggleCoachItem } from './coachStore';
import { planQuickDinner, startLighterWorkout } from './offerActions';
import { savePlannedSession } from './trainingStore';

const date = '2026-06-12';
const clock = { getTime: () => new Date(`${date}T15:00`).getTime() };
const PLANNED_RUN = { date, type: 'running', time: '18:00', minutes: 90 };
const server = await startTestServer();
let user, records, stopSession;

afterAll(() => server.close());
beforeEach(async () => {
  user = await server.createUser({ aiConsent: true });
  const healthSource = new FakeHealthSource(clock, () => 'notConnected');
  ({
    stopSession,
    session: { records },
  } = await startTestSession(server, user, { clock, healthSource }));
});
afterEach(() => stopSession());

async function readPlan(bodyOverrides = {}) {
  const summary = await loadDailySummary(records, date);
  const day = {
    ...summary,
    ...(await loadCoachInputs(records, date)),
    date,
    hour: 15,
    bodyState: { ...summary.bodyState, ...bodyOverrides },
    targets: await findDayTargets(records, date, loadActivityEnergy),
    plannedMeals: await readPlannedMeals(date),
  };
  const items = resolveCoachItems(day, BUNDLED_WORKOUTS, day.coachRecords);
  return { day, items, offers: findCoachOffers(day, items, BUNDLED_WORKOUTS) };
}

const listItems = async () => (await readPlan()).items;
const listStatuses = async () => (await listItems()).map(({ status }) => status);
const saveActivity = (overrides) =>
  records.runWrite((writer) =>
    writer.saveRecords('activities', [createSampleActivity({ date, ...overrides })]),
  );

async function planSlowDinner() {
  const recipe = (await readRecipes()).find(
    ({ minutes, meals }) => minutes > 40 && meals.includes('dinner'),
  );
  await planRecipe({ date, meal: 'dinner' }, recipe);
}

test('reasons follow the day, and no score is stored', async () => {
  expect((await listItems())[0].reason.code).toBe('noActivity');
  await connectHealthSource();
  await requestAnotherPlan(await readPlan(), '');
  await toggleCoachItem(date, (await listItems())[2]);
  expect((await listItems())[0].reason.code).toMatch(/Recovery|Fatigue|Night/);
  await disconnectHealthSource();
  expect((await listItems())[0].reason.code).toBe('noActivity');

  await saveActivity({ type: 'running', minutes: 90 });
  const [{ reason, action }] = await listItems();
  expect(reason).toEqual({ code: 'activeToday', value: 90 });
  expect(BUNDLED_WORKOUTS.find(({ id }) => id === action.workoutId).category).toMatch(
    /mobility|recovery/,
  );
  expect(
    (await records.listRecords('coachItems')).map(({ suggestion }) => suggestion.reason),
  ).toEqual(Array(4).fill({ code: 'custom' }));
});

test('the proposed workout is done while its activity exists', async () => {
  const [{ action }] = await listItems();
  const ids = await saveActivity({ workoutId: action.workoutId, type: 'strength', minutes: 40 });
  expect(await listItems()).toMatchObject([{ action, status: 'logged' }, {}, {}]);
  await records.runWrite((writer) => writer.deleteRecords('activities', ids));
  expect((await listItems())[0]).toMatchObject({ action, status: 'open' });
  expect(await records.listRecords('coachItems')).toEqual([]);
});

test('a walk is done once it is long enough, and stays through another plan', async () => {
  const walk = {
    kind: 'move',
    task: { code: 'walk', value: 30 },
    action: { type: 'walk', minutes: 30 },
  };
  await records.runWrite((writer) => replaceRequestedItems(writer, date, [walk], []));
  const [id] = await saveActivity({ type: 'walking', minutes: 10 });
  expect((await listItems())[0]).toMatchObject({ ...walk, status: 'open' });
  await records.runWrite((writer) => writer.updateRecord('activities', id, { minutes: 35 }));
  await requestAnotherPlan(await readPlan(), '');
  expect(await listItems()).toContainEqual(expect.objectContaining({ ...walk, status: 'logged' }));
});

test('the proposed meal is done while it is in the diary', async () => {
  await planSlowDinner();
  const ids = await logPlannedMeal((await readPlannedMeals(date))[0]);
  expect((await listItems())[1]).toMatchObject({ task: { meal: 'dinner' }, status: 'logged' });
  await records.runWrite((writer) => writer.deleteRecords('diaryEntries', ids));
  expect((await listItems())[1]).toMatchObject({ task: { meal: 'dinner' }, status: 'open' });
});

test('check marks survive a mark and a new plan from another device, and can be cleared', async () => {
  const otherDevice = await openTestDevice(server, user);
  const items = await listItems();
  await toggleCoachItem(date, items[1]);
  await syncNow();
  await otherDevice.records.runWrite(async (writer) => {
    await writeCheckMark(writer, date, items[2], true);
    await replaceRequestedItems(writer, date, [{ ...items[1], task: { code: 'addFruit' } }], []);
  });
  await otherDevice.syncRecords();
  await syncNow();
  expect(await listStatuses()).toEqual(['open', 'checked', 'open', 'checked']);
  await toggleCoachItem(date, (await listItems())[3]);
  expect(await listStatuses()).toEqual(['open', 'checked', 'open', 'open']);
});

test('a user who declined the model is asked again for a request that needs it', async () => {
  await saveAiConsent(false);
  onTestFinished(useDialogStore.subscribe(({ dialog }) => dialog?.close(true)));
  expect(await requestAnotherPlan(await readPlan(), 'No jumping')).toBe(true);
  expect((await user.getSessionUser()).aiConsent).toBe(true);
});

test('a planned run adds fuel and a larger portion within an allowance that counts it once', async () => {
  await updateTargets({ inputs: { activityShare: 0.5 } });
  await planSlowDinner();
  const sumKcal = ({ plannedMeals }) => sumBy(plannedMeals, ({ nutrients }) => nutrients.kcal);
  const baseKcal = sumKcal((await readPlan()).day);
  await savePlannedSession(PLANNED_RUN);
  const { day, items, offers } = await readPlan();
  expect(items).toMatchObject([
    { task: { code: 'plannedSession' }, reason: { value: day.targets.allowance.kcal } },
    { reason: { code: 'largerPortion' } },
    { task: { value: day.targets.values.carbsG }, reason: { value: 420, target: 700 } },
    { task: { value: 350, target: 700 }, reason: { value: 600, target: 1200 } },
  ]);
  expect(sumKcal(day)).toBeGreaterThan(baseKcal);
  expect(sumKcal(day)).toBeLessThanOrEqual(baseKcal + day.targets.allowance.kcal);
  expect(offers.undersizedMeals).toHaveLength(1);

  await saveActivity({ type: 'running', minutes: 90 });
  const finishedPlan = await readPlan();
  expect(finishedPlan.day.targets.allowance).toEqual(day.targets.allowance);
  expect(finishedPlan.items[0].status).toBe('logged');
});

test('a walk does not replace a planned run, and a skipped session adds nothing afterwards', async () => {
  await savePlannedSession(PLANNED_RUN);
  await savePlannedSession({ ...PLANNED_RUN, date: '2026-06-11' });
  await saveActivity({ type: 'walking', minutes: 60 });
  expect((await listItems())[0].status).toBe('open');
  const getActivityKcal = await loadActivityEnergy(records, {
    startDate: '2026-06-11',
    endDate: date,
  });
  expect(getActivityKcal('2026-06-11', { bmr: 1000, weightKg: 70 })).toBe(200);
});

test('a poor night offers a lighter workout and a quick dinner', async () => {
  const poorNight = { sleep: 40, isPoorNight: true };
  await planSlowDinner();
  await savePlannedSession(PLANNED_RUN);
  expect((await readPlan()).offers).toEqual({ undersizedMeals: [] });
  const { lighterWorkout, slowDinner } = (await readPlan(poorNight)).offers;
  expect([lighterWorkout.level, slowDinner.meal]).toEqual(['beginner', 'dinner']);
  await startLighterWorkout(date, lighterWorkout);
  await planQuickDinner(date);
  const { day, items, offers } = await readPlan(poorNight);
  expect(items[0].action.workoutId).toBe(lighterWorkout.id);
  expect(day.plannedMeals[0].recipe.minutes).toBeLessThanOrEqual(20);
  expect(offers.slowDinner).toBeUndefined();
});
