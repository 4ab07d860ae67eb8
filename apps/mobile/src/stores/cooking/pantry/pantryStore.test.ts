import { LONG_LIFE_FOOD_IDS, rankByPantry } from '@tarelka/core/cooking/pantry/stock';
import { listStockOffers } from '@tarelka/core/cooking/pantry/stockOffers';
import { listOwnMeals } from '@tarelka/core/cooking/planning/plannedMeals';
import { createMealEntries } from '@tarelka/core/cooking/planning/serving';
import { buildShoppingList } from '@tarelka/core/cooking/shopping/shoppingList';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { FakeClock } from '@tarelka/dev-fakes/FakeClock';
import {
  addHouseholdMember,
  createDinnerSlot,
  createFamilyRecipe,
  createSampleContext,
  saveSamplePlan,
} from '@tarelka/dev-server/samplePlans';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { openTestDevice } from '../../../../test/testDevice';
import {
  listPantryItems,
  recordConsumption,
} from '../../../repositories/cooking/pantry/pantryRepository';
import { findShoppingRecords } from '../../../repositories/cooking/shopping/shoppingRepository';
import { getToday } from '../../platform/common/clockStore';
import { useToastStore } from '../../platform/common/toastStore';
import { syncNow } from '../../platform/sync/syncStore';
import { createWeekPlan, loadWeekRecords } from '../planning/planStore';
import { servePot } from '../planning/serveActions';
import { deleteItem, editItem, toggleItem } from '../shopping/itemActions';
import { submitItemDraft, useItemDraftStore } from '../shopping/itemDraftStore';
import { sendWeekToList, updateWeekOnList } from '../shopping/sendActions';
import { addTypedStock, resolveStockOffers, updateStock } from './pantryStore';

const [MONDAY, THURSDAY, FRIDAY, NEXT_MONDAY] = [
  '2026-06-08',
  '2026-06-11',
  '2026-06-12',
  '2026-06-15',
];
const server = await startTestServer();
const clock = new FakeClock();
const context = createSampleContext({ people: 2 });
const recipe = createFamilyRecipe('Chicken rice', ['200 g rice', '300 g chicken breast']);
const pot = {
  date: MONDAY,
  meal: 'lunch',
  recipe,
  side: null,
  cookedServings: 4,
  servingGrams: [400],
  plates: [
    { eaterId: null, portion: 1 },
    { eaterId: null, portion: 1 },
  ],
};
let user, records, stopSession;

const listItems = async () =>
  buildShoppingList(await findShoppingRecords(records, getToday()), context.catalog, 'en');
const listQuantities = async () => (await listItems()).map(({ amounts }) => amounts[0].quantity);
const findRice = async () => (await listItems()).find(({ key }) => key === 'rice-dry');
const listStockGrams = async () =>
  (await listPantryItems(records))
    .map(({ grams }) => grams)
    .sort((first, second) => first - second);

async function listOffers() {
  const { sources } = await findShoppingRecords(records, getToday());
  return listStockOffers(await listItems(), sources, await listPantryItems(records), getToday());
}

beforeEach(async () => {
  clock.setTime(new Date(`${MONDAY}T12:00`).getTime());
  user = await server.createUser();
  await user.saveRecords('recipes', [recipe], 'household');
  await saveSamplePlan(
    user,
    MONDAY,
    context,
    [FRIDAY, NEXT_MONDAY].map((date) => createDinnerSlot(date, recipe.id)),
  );
  ({
    stopSession,
    session: { records },
  } = await startTestSession(server, user, { clock }));
});
afterEach(() => stopSession());
afterAll(() => server.close());

test('each long-life food is in the catalog', () => {
  expect(LONG_LIFE_FOOD_IDS.filter((id) => !context.catalog.getFood(id))).toEqual([]);
});

test('two taps before the row updates buy an item once', async () => {
  await sendWeekToList(MONDAY);
  const item = await findRice();
  await Promise.all([toggleItem(item), toggleItem(item)]);
  expect(await listStockGrams()).toEqual([200]);
});

test('the pantry follows checking, editing and unchecking an item', async () => {
  await sendWeekToList(MONDAY);
  await toggleItem(await findRice());
  expect(await listStockGrams()).toEqual([200]);
  await editItem(await findRice(), { amount: { measure: 'g', quantity: 900, unit: null } });
  expect(await listStockGrams()).toEqual([900]);
  await toggleItem(await findRice());
  expect(await listStockGrams()).toEqual([]);
});

test('the list skips stock only once confirmed, and never stock that expires before it is cooked', async () => {
  await addTypedStock('150 g rice, 500 g chicken breast');
  await sendWeekToList(MONDAY);
  expect(await listQuantities()).toEqual([300, 200]);
  expect(await listOffers()).toMatchObject([{ item: { key: 'rice-dry' }, stockGrams: 150 }]);
  await resolveStockOffers(await listOffers(), []);
  expect(await listQuantities()).toEqual([300, 50]);
  expect(await listOffers()).toEqual([]);

  await useToastStore.getState().toast.onUndo();
  await resolveStockOffers([], await listOffers());
  expect(await listQuantities()).toEqual([300, 200]);
  expect(await listStockGrams()).toEqual([500]);
});

test('a deleted item is named by an update and returns when the week is sent again', async () => {
  await sendWeekToList(MONDAY);
  await deleteItem(await findRice());
  await updateWeekOnList(MONDAY);
  expect(await findRice()).toBeUndefined();
  expect(useToastStore.getState().toast.message).toMatch(/except: Rice/);
  await sendWeekToList(MONDAY);
  expect(await listQuantities()).toEqual([300, 200]);
  expect(useToastStore.getState().toast.message).not.toMatch(/except/);
});

test('an item skipped for the pantry stays off the list when the week is sent again', async () => {
  await addTypedStock('500 g rice');
  await sendWeekToList(MONDAY);
  await resolveStockOffers(await listOffers(), []);
  await sendWeekToList(MONDAY);
  expect(await findRice()).toBeUndefined();
  expect(useToastStore.getState().toast.message).toMatch(/except: Rice/);
});

test('renaming a checked item keeps it checked and replaces its stock', async () => {
  useItemDraftStore.setState({ text: '900 g rice' });
  await submitItemDraft();
  await toggleItem(await findRice());
  await editItem(await findRice(), { name: 'bulgur' });
  expect(await listItems()).toMatchObject([
    { key: 'bulgur-dry', isChecked: true, amounts: [{ quantity: 900 }] },
  ]);
  expect(await listPantryItems(records)).toMatchObject([
    { product: { foodId: 'bulgur-dry' }, grams: 900 },
  ]);
});

test('what was bought for this week is not offered for the next', async () => {
  await sendWeekToList(MONDAY);
  await toggleItem(await findRice());
  await sendWeekToList(NEXT_MONDAY);
  expect(await listOffers()).toEqual([]);
});

test('recipes sort by the share of their products that is at home', async () => {
  await addTypedStock('rice, chicken breast');
  const recipes = [...context.recipesById.values(), recipe];
  const [first] = rankByPantry(recipes, await listPantryItems(records), MONDAY, context.catalog);
  expect(first).toEqual([recipe, { stockedCount: 2, totalCount: 2 }]);
});

test('serving logs the weighed plate, uses up stock and keeps the rest, and Undo reverts it all', async () => {
  await addTypedStock('1 kg rice, 500 g chicken breast');
  await servePot(pot, context, true);
  const [entry] = await records.listRecords('diaryEntries');
  expect(getAmountGrams(entry.content.portion.amount)).toBe(400);
  expect(await listStockGrams()).toEqual([600, 800]);
  expect(await listPantryItems(records)).toContainEqual(
    expect.objectContaining({
      useByDate: THURSDAY,
      leftover: { recipeId: recipe.id, sideRecipeId: null, servings: 2 },
    }),
  );

  await useToastStore.getState().toast.onUndo();
  expect(await listStockGrams()).toEqual([500, 1000]);
  expect(await records.listRecords('diaryEntries')).toEqual([]);
  expect(await records.listRecords('servedMeals')).toEqual([]);
});

test('cooking uses up the few grams by which a purchase was rounded up', async () => {
  await addTypedStock('650 g chicken breast');
  await servePot({ ...pot, plates: [{ eaterId: null, portion: 4 }] }, context, false);
  expect(await listStockGrams()).toEqual([]);
});

test('serving a pot twice takes its ingredients once', async () => {
  await addTypedStock('1 kg rice');
  await servePot(pot, context, false);
  await servePot({ ...pot, servingGrams: [450] }, context, false);
  expect(await listStockGrams()).toEqual([600, 900]);
});

test('another member is offered their plate, and nothing is written to their diary', async () => {
  const member = await server.createUser();
  await addHouseholdMember(user, member);
  await servePot(pot, context, true);
  await syncNow();
  const device = await openTestDevice(server, member);
  await device.syncRecords();
  const plan = createWeekPlan(await loadWeekRecords(device.records, MONDAY), [], MONDAY);
  const [offer] = listOwnMeals([], MONDAY, plan).flatMap(createMealEntries);
  expect([offer.meal, getAmountGrams(offer.content.portion.amount)]).toEqual(['lunch', 400]);
  expect(await device.records.listRecords('diaryEntries')).toEqual([]);
});

test('a personal recipe served alone uses up stock, and a later member cannot read it', async () => {
  await addTypedStock('1 kg rice');
  await servePot({ ...pot, recipe: { ...recipe, collection: 'personal' } }, context, true);
  expect(await listStockGrams()).toEqual([600, 800]);
  expect(await records.listRecords('diaryEntries')).toHaveLength(1);
  expect(JSON.stringify(await records.listRecords('servedMeals'))).not.toMatch(/rice/i);
  expect(JSON.stringify(await records.listRecords('pantryItems'))).not.toContain(recipe.name.en);
});

test('two pots cooked offline both take from one purchase, and Undo returns only its own', async () => {
  await addTypedStock('1 kg rice');
  await syncNow();
  const device = await openTestDevice(server, user);
  await device.syncRecords();
  const [rice] = await listPantryItems(device.records);
  await device.records.runWrite((writer) =>
    recordConsumption(writer, crypto.randomUUID(), [{ ...rice, grams: 750 }]),
  );
  await servePot({ ...pot, plates: [{ eaterId: null, portion: 4 }] }, context, false);
  await device.syncRecords();
  await syncNow();
  expect(await listStockGrams()).toEqual([350]);

  await useToastStore.getState().toast.onUndo();
  await syncNow();
  await device.syncRecords();
  expect(await listPantryItems(device.records)).toMatchObject([{ grams: 750 }]);
  await updateStock(await listPantryItems(records), { grams: 1000 });
  expect(await listStockGrams()).toEqual([1000]);
});
