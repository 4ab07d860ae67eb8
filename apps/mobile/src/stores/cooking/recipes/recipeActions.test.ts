import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { listRecords } from '@tarelka/server/modules/platform/sync/serverRecords';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { listEntries } from '../../../repositories/diary/entries/diaryRepository';
import { usePaywallStore } from '../../account/premium/paywallStore';
import { useToastStore } from '../../platform/common/toastStore';
import { useSessionStore } from '../../platform/sessions/sessionStore';
import { syncNow } from '../../platform/sync/syncStore';
import {
  extendCookTimer,
  startCookTimer,
  stopCookTimer,
  useCookTimerStore,
} from './cookTimerStore';
import {
  createRecipe,
  deleteRecipe,
  logRecipeServings,
  moveRecipe,
  saveRecipeEdit,
  updateRecipe,
} from './recipeActions';
import { createRecipeLink } from './recipeLinkStore';
import { readRecipes } from './recipeStore';

const server = await startTestServer();

afterAll(() => server.close());

async function signIn({ recipeCount = 0, ...userOptions } = {}) {
  const user = await server.createUser(userOptions);
  await user.saveRecords('recipes', Array(recipeCount).fill(createSampleRecipe()));
  const testSession = await startTestSession(server, user);
  onTestFinished(testSession.stopSession);
  return { user, ...testSession };
}

async function readRecipe(id) {
  return (await readRecipes()).find((recipe) => recipe.id === id);
}

test('a logged soup is unchanged after its recipe is edited and deleted', async () => {
  const { session } = await signIn();
  const id = await createRecipe(createSampleRecipe({ title: 'Soup' }));
  await logRecipeServings(await readRecipe(id), 1, { date: '2026-06-12', meal: 'lunch' });
  await syncNow();
  await syncNow();
  const entries = await listEntries(session.records, '2026-06-12');
  expect(entries).toMatchObject([
    { name: { en: 'Soup' }, inputMethod: 'recipe', content: { nutrients: { kcal: 400 } } },
  ]);

  await updateRecipe(id, { title: 'Thin soup', servings: 8, ingredients: [] });
  await syncNow();
  expect(await listEntries(session.records, '2026-06-12')).toEqual(entries);
  await deleteRecipe(await readRecipe(id));
  expect(await listEntries(session.records, '2026-06-12')).toEqual(entries);
});

test('the 51st recipe of a free user opens the paywall, and a deletion makes room', async () => {
  await signIn({ recipeCount: 49 });
  const fiftiethId = await createRecipe(createSampleRecipe(), 'family');
  const creation = createRecipe(createSampleRecipe());
  await expect.poll(() => usePaywallStore.getState().request?.limit).toBe('savedRecipes');
  usePaywallStore.getState().request.close(false);
  expect(await creation).toBeNull();
  expect((await readRecipes()).filter(({ isOwn }) => isOwn)).toHaveLength(50);

  await deleteRecipe(await readRecipe(fiftiethId));
  expect(await createRecipe(createSampleRecipe())).toEqual(expect.any(String));
});

test('Premium has no recipe limit', async () => {
  await signIn({ recipeCount: 50, premiumUntil: new Date('2100-01-01') });
  expect(await createRecipe(createSampleRecipe())).toEqual(expect.any(String));
});

test('a copy of a bundled recipe is private, moves to the family and returns after undo', async () => {
  const { user } = await signIn();
  const id = await createRecipe(await readRecipe('borscht'));
  await moveRecipe(id, 'family');
  await deleteRecipe(await readRecipe(id));
  expect(await readRecipe(id)).toBeUndefined();
  await useToastStore.getState().toast.onUndo();
  await syncNow();

  const { context } = server;
  const { householdId } = await user.getSessionUser();
  expect(await listRecords(context.database, context, 'recipes', user.id)).toEqual([]);
  expect(await listRecords(context.database, context, 'recipes', householdId)).toMatchObject([
    { id, values: { title: 'Borscht with chicken', visibility: 'private' } },
  ]);
});

test('an edit is kept when the recipe was deleted while its editor was open', async () => {
  await signIn();
  const id = await createRecipe(createSampleRecipe());
  const original = await readRecipe(id);
  await deleteRecipe(original);
  await saveRecipeEdit(original, { ...original, title: 'Edited' }, 'personal');
  expect(await readRecipe(id)).toMatchObject({ title: 'Edited' });
});

test('a recipe can be shared before its first sync', async () => {
  await signIn();
  const url = await createRecipeLink(await readRecipe(await createRecipe(createSampleRecipe())));
  expect(await (await fetch(url)).text()).toContain('Toasted granola');
});

test('a cook timer keeps one system alarm in step with its end time', async () => {
  const { alarms } = (await signIn()).services.notifications;
  await startCookTimer({ id: 'borscht', title: 'Borscht' }, 2, 300);
  const [timer] = useCookTimerStore.getState().timers;
  await extendCookTimer(timer, MINUTE_MS);
  expect([...alarms.values()]).toMatchObject([
    { body: 'Borscht, step 2', timeMs: timer.endTimeMs + MINUTE_MS },
  ]);
  await stopCookTimer(timer.id);
  expect([alarms.size, useCookTimerStore.getState().timers]).toEqual([0, []]);
});

test('a cook timer is restored when the account opens again', async () => {
  const { session } = await signIn();
  await startCookTimer({ id: 'borscht', title: 'Borscht' }, 2, 300);
  const { timers } = useCookTimerStore.getState();
  useSessionStore.setState({ session: null });
  expect(useCookTimerStore.getState().timers).toEqual([]);
  useSessionStore.setState({ session });
  await expect.poll(useCookTimerStore.getState).toEqual({ timers, isRestored: true });
});
