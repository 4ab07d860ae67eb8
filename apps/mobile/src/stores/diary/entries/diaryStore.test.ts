import { copyRecipe, isSavedMeal } from '@tarelka/core/cooking/planning/recipeCopy';
import { convertSavedMealToRecipe } from '@tarelka/core/cooking/recipes/mealRecipe';
import { computeRecipeNutrition } from '@tarelka/core/cooking/recipes/recipeNutrition';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { listEntries, listQuickEntries } from '../../../repositories/diary/entries/diaryRepository';
import { useToastStore } from '../../platform/common/toastStore';
import { signOut } from '../../platform/sessions/sessionActions';
import { logEntries, moveEntries } from './diaryStore';
import { createSavedMeal } from './savedMealStore';

const date = '2026-06-12';

let server;
let testSession;
let records;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  testSession = await startTestSession(server, await server.createUser());
  records = testSession.session.records;
});
afterEach(() => testSession.stopSession());

test('undoing a move returns each entry to its own meal', async () => {
  await logEntries([createSampleEntry({ date }), createQuickEntry(date, { kcal: 300 })]);
  const entries = await listEntries(records, date);
  await moveEntries(entries, { date: '2026-06-13', meal: 'dinner' });
  expect(await listEntries(records, '2026-06-13')).toMatchObject([
    { meal: 'dinner' },
    { meal: 'dinner' },
  ]);
  await useToastStore.getState().toast.onUndo();
  expect(await listEntries(records, date)).toEqual(entries);
});

test.each([
  [{ date, meal: 'snack' }, '08:10'],
  [{ date: '2026-06-11' }, '08:10'],
  [{ date: '2026-06-11', meal: 'dinner' }, null],
])('a breakfast moved to %o has the time %s', async (destination, expected) => {
  await logEntries([createSampleEntry({ date, meal: 'breakfast', time: '08:10' })]);
  await moveEntries(await listEntries(records, date), destination);
  expect(await listEntries(records, destination.date)).toMatchObject([{ time: expected }]);
  await useToastStore.getState().toast.onUndo();
  expect(await listEntries(records, date)).toMatchObject([{ time: '08:10' }]);
});

test('each quick entry name is listed once, with its latest figures', async () => {
  await records.runWrite((writer) =>
    writer.saveRecords('diaryEntries', [
      createQuickEntry('2026-06-10', { kcal: 100 }),
      createQuickEntry(date, { kcal: 300 }),
      createQuickEntry('2026-06-11', { kcal: 200 }),
      createQuickEntry('2020-01-01', { kcal: 900 }, 'Wedding cake'),
      createSampleEntry(),
    ]),
  );
  expect(
    (await listQuickEntries(records, 10)).map(({ content }) => content.nutrients.kcal),
  ).toEqual([300, 900]);
});

test('a saved meal is planned as a copy with the energy of its entries', async () => {
  await createSavedMeal({
    name: 'Usual',
    meal: 'lunch',
    items: [createSampleEntry(), createQuickEntry(date, { kcal: 1200 })],
  });
  const [savedMeal] = await records.listRecords('savedMeals');
  const recipe = convertSavedMealToRecipe(savedMeal, 'en');
  expect(isSavedMeal(recipe)).toBe(true);
  expect(computeRecipeNutrition(copyRecipe(recipe)).perServing.kcal).toBe(1320);
});

test('signing out dismisses the toast', async () => {
  await logEntries([createSampleEntry()]);
  expect(useToastStore.getState().toast).not.toBeNull();
  await signOut();
  expect(useToastStore.getState().toast).toBeNull();
});
