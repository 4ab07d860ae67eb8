import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { findProfile } from '../../../repositories/account/profile/profileRepository';
import { findLastCheckInDate } from '../../../repositories/diary/progress/checkInRepository';
import {
  listFoodTotals,
  listWaterTotals,
  readStreak,
} from '../../../repositories/diary/progress/totalsRepository';
import { listWeights } from '../../../repositories/diary/progress/weightRepository';
import { findTargets } from '../../../repositories/diary/targets/targetRepository';
import { getServices } from '../../platform/common/servicesStore';
import { useToastStore } from '../../platform/common/toastStore';
import { createProfile, updateTargets } from '../targets/targetStore';
import { acceptProposal, declineProposal } from './checkInStore';
import { logWeight } from './weightStore';

const timeMs = getTestTime();
const today = getLocalDate(timeMs);
const yesterday = addDays(today, -1);
const range = { startDate: yesterday, endDate: today };

let server;
let testSession;
let records;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  testSession = await startTestSession(server, await server.createUser(), {
    clock: { getTime: () => timeMs },
  });
  records = testSession.session.records;
});
afterEach(() => testSession.stopSession());

const undoLastAction = () => useToastStore.getState().toast.onUndo();
const saveEntries = (entries) =>
  records.runWrite((writer) => writer.saveRecords('diaryEntries', entries));
const deleteEntry = (id) =>
  records.runWrite((writer) => writer.deleteRecords('diaryEntries', [id]));
const readWeights = async () =>
  (await listWeights(records.database, yesterday, today, getServices().listDeviceWeights)).map(
    ({ date, weightKg }) => [date, weightKg],
  );
const readTargetState = async () => ({
  weightKg: (await findProfile(records)).weightKg,
  ...(await findTargets(records, today)),
});

test('daily totals skip deleted entries and keep unknown amounts null', async () => {
  const [deletedId] = await saveEntries([
    createQuickEntry(today, { kcal: 900, fat: 9 }),
    createQuickEntry(today, { kcal: 300, protein: 20 }),
    createQuickEntry(today, { kcal: 200 }),
  ]);
  await deleteEntry(deletedId);
  expect(await listFoodTotals(records.database, range)).toEqual([
    { date: today, kcal: 500, protein: 20, carbs: null, fat: null },
  ]);
});

test.each([listFoodTotals, listWaterTotals])(
  '%o reads its sums from an index without parsing JSON',
  async (listTotals) => {
    const queryPlanReader = {
      query: (sql, parameters) => records.database.query(`EXPLAIN ${sql}`, parameters),
    };
    const opcodes = (await listTotals(queryPlanReader, range)).map(({ opcode }) => opcode);
    expect(opcodes).toContain('AggStep');
    expect(opcodes).not.toContain('Function');
  },
);

test('a streak lasts through today, ignores future dates and forgives one day in seven', async () => {
  expect(await readStreak(records.database, today)).toEqual({
    currentDayCount: 0,
    longestDayCount: 0,
  });
  const [yesterdayId] = await saveEntries(
    [-1, -2, -2, -4, -5, -6, 1].map((offset) =>
      createQuickEntry(addDays(today, offset), { kcal: 100 }),
    ),
  );
  expect(await readStreak(records.database, today)).toEqual({
    currentDayCount: 5,
    longestDayCount: 5,
  });
  await deleteEntry(yesterdayId);
  expect(await readStreak(records.database, today)).toEqual({
    currentDayCount: 1,
    longestDayCount: 4,
  });
});

test('a weight moved onto another date replaces its record, and undo restores both', async () => {
  await logWeight({ date: yesterday, weightKg: 71 });
  await logWeight({ date: today, weightKg: 70 });
  await logWeight({ date: today, weightKg: 69 }, yesterday);
  expect(await readWeights()).toEqual([[today, 69]]);
  await undoLastAction();
  expect(await readWeights()).toEqual([
    [yesterday, 71],
    [today, 70],
  ]);
});

test('only an accepted check-in changes the profile and the targets, from today on', async () => {
  await updateTargets({ overrides: { fiberG: 40 } });
  const initialState = await readTargetState();
  await logWeight({ date: today, weightKg: 65 });
  await declineProposal();
  expect(await readTargetState()).toEqual(initialState);
  expect(await findLastCheckInDate(records, today)).toBe(today);

  await acceptProposal({ weightKg: 65, measuredKcal: 2100 });
  expect(await readTargetState()).toMatchObject({
    weightKg: 65,
    values: { kcal: 2100, proteinG: 104, fiberG: 40 },
  });
  expect((await findTargets(records, yesterday)).values.kcal).toBe(initialState.values.kcal);
  await undoLastAction();
  expect(await readTargetState()).toEqual(initialState);
  expect(await findLastCheckInDate(records, today)).toBeNull();
});

test('a new goal removes the kcal override of a check-in but not one that the user typed', async () => {
  const changeGoal = (goal) => updateTargets({ inputs: { goal } });
  await acceptProposal({ weightKg: 70, measuredKcal: 2100 });
  await changeGoal('lose');
  expect((await readTargetState()).overrides).toEqual({});
  await updateTargets({ overrides: { kcal: 1800 } });
  await changeGoal('gain');
  expect((await readTargetState()).overrides).toEqual({ kcal: 1800 });
});

test('a weight entered in onboarding or in the profile is also a weigh-in', async () => {
  await updateTargets({ inputs: { goal: 'gain' } });
  expect(await readWeights()).toEqual([]);
  await createProfile({ ...SAMPLE_PROFILE, weightKg: 71 });
  expect(await readWeights()).toEqual([[today, 71]]);
  await updateTargets({ inputs: { weightKg: 68 } });
  expect(await readWeights()).toEqual([[today, 68]]);
});
