import { createInviteEndpoint } from '@tarelka/core/cooking/household/endpoints';
import { getSlot, getSlotRecipeId } from '@tarelka/core/cooking/planning/slots';
import { buildShoppingList } from '@tarelka/core/cooking/shopping/shoppingList';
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
  findHousehold,
  insertTerms,
  patchSettings,
} from '../../../repositories/cooking/household/householdRepository';
import { listSlots, saveSlots } from '../../../repositories/cooking/planning/planRepository';
import { findShoppingRecords } from '../../../repositories/cooking/shopping/shoppingRepository';
import { usePaywallStore } from '../../account/premium/paywallStore';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getToday } from '../../platform/common/clockStore';
import { useDialogStore } from '../../platform/common/dialogStore';
import { useToastStore } from '../../platform/common/toastStore';
import { syncNow } from '../../platform/sync/syncStore';
import { createEaterDraft, deleteEater, saveEater } from '../household/eaterActions';
import { addTerms, removeTerm, updateHouseholdSettings } from '../household/householdActions';
import { joinHousehold, removeMember } from '../household/memberStore';
import { clearChecked, deleteItem, toggleItem } from '../shopping/itemActions';
import { submitItemDraft, useItemDraftStore } from '../shopping/itemDraftStore';
import { sendRecipeToList, sendWeekToList } from '../shopping/sendActions';
import { readPlannedMeals } from './planStore';
import { repairPlans } from './repairActions';
import { planRecipe, setMealServings } from './slotActions';
import { generatePlan, repeatWeek, setWeekStatus } from './weekActions';

const [MONDAY, THURSDAY, NEXT_MONDAY] = ['2026-06-08', '2026-06-11', '2026-06-15'];
const server = await startTestServer();
const clock = new FakeClock();
const riceRecipe = createFamilyRecipe('Rice for two', ['150 g rice']);
let user, records, stopSession;

const setDate = (date) => clock.setTime(new Date(`${date}T12:00`).getTime());
const listItems = async () =>
  buildShoppingList(await findShoppingRecords(records, getToday()), await getCatalog(), 'en');
const listRows = async () =>
  (await listItems()).map(({ key, amounts, isChecked }) => [key, amounts[0]?.quantity, isChecked]);
const getDinnerId = async (date) =>
  getSlotRecipeId(getSlot(await listSlots(records, date, date), { date, meal: 'dinner' }));

async function savePlan(slots) {
  await saveSamplePlan(user, MONDAY, createSampleContext({ people: 4 }), slots);
  await syncNow();
}

async function openMemberDevice() {
  const member = await server.createUser();
  await addHouseholdMember(user, member);
  const device = await openTestDevice(server, member);
  await device.syncRecords();
  return device;
}

beforeEach(async () => {
  setDate(MONDAY);
  user = await server.createUser();
  await user.saveRecords('recipes', [riceRecipe], 'household');
  ({
    stopSession,
    session: { records },
  } = await startTestSession(server, user, { clock }));
});
afterEach(() => stopSession());
afterAll(() => server.close());

test('one generation a calendar week is free, and only an active week reaches the diary', async () => {
  expect(await generatePlan(MONDAY)).toBe(true);
  expect(await readPlannedMeals(MONDAY)).toEqual([]);
  await setWeekStatus(MONDAY, 'active');
  expect(await readPlannedMeals(MONDAY)).toHaveLength(4);

  const secondGeneration = generatePlan(NEXT_MONDAY);
  await expect.poll(() => usePaywallStore.getState().request?.limit).toBe('planGenerationsPerWeek');
  usePaywallStore.getState().request.close(false);
  expect(await secondGeneration).toBe(false);
  expect(await listSlots(records, NEXT_MONDAY)).toEqual([]);

  setDate(NEXT_MONDAY);
  expect(await generatePlan(NEXT_MONDAY)).toBe(true);
});

test('a recipe for 2 with 150 g of rice, planned for 4 and sent twice, needs 300 g', async () => {
  await savePlan([createDinnerSlot(THURSDAY, riceRecipe.id)]);
  await sendWeekToList(MONDAY);
  await sendWeekToList(MONDAY);
  expect(await listRows()).toEqual([['rice-dry', 300, false]]);
});

test('sending again on a later day keeps manual and checked items, and the week leaves when it ends', async () => {
  await savePlan([MONDAY, THURSDAY].map((date) => createDinnerSlot(date, riceRecipe.id)));
  await sendWeekToList(MONDAY);
  await toggleItem((await listItems())[0]);
  useItemDraftStore.setState({ text: 'soap' });
  await submitItemDraft();
  const soapRow = ['name:soap', undefined, false];

  setDate(THURSDAY);
  await sendWeekToList(MONDAY);
  expect(await listRows()).toEqual([['rice-dry', 600, true], soapRow]);
  await setMealServings({ date: THURSDAY, meal: 'dinner' }, 6);
  await sendWeekToList(MONDAY);
  expect(await listRows()).toEqual([['rice-dry', 150, false], soapRow]);

  setDate(NEXT_MONDAY);
  expect(await listRows()).toEqual([soapRow]);
});

test('a week first sent midweek leaves out the days that have passed', async () => {
  await savePlan([MONDAY, THURSDAY].map((date) => createDinnerSlot(date, riceRecipe.id)));
  setDate(THURSDAY);
  await sendWeekToList(MONDAY);
  expect(await listRows()).toEqual([['rice-dry', 300, false]]);
});

test('a recipe sent twice counts once, survives an undone delete and can be sent again after clearing', async () => {
  await sendRecipeToList(riceRecipe, 4);
  await sendRecipeToList(riceRecipe, 4);
  await deleteItem((await listItems())[0]);
  expect(await listRows()).toEqual([]);
  await useToastStore.getState().toast.onUndo();
  expect(await listRows()).toEqual([['rice-dry', 300, false]]);

  await toggleItem((await listItems())[0]);
  await clearChecked(await listItems());
  await sendRecipeToList(riceRecipe, 2);
  expect(await listRows()).toEqual([['rice-dry', 150, false]]);
});

test('avoided foods and settings that two members change offline all survive', async () => {
  const device = await openMemberDevice();
  await device.records.runWrite(async (writer) => {
    await insertTerms(writer, 'avoid', [{ preset: 'soy' }, { text: 'Olives' }]);
    await patchSettings(writer, { maxMinutes: 20 });
  });
  await addTerms('avoid', [{ preset: 'fish' }, { text: 'olives' }]);
  await updateHouseholdSettings({ people: 5 });
  await syncNow();
  await device.syncRecords();
  const { settings, terms } = await findHousehold(device.records);
  expect(settings).toMatchObject({ people: 5, maxMinutes: 20 });
  expect(terms.avoid).toHaveLength(3);
});

test('an automatic replacement loses to an earlier offline swap, and ends with its cause', async () => {
  await savePlan([MONDAY, THURSDAY].map((date) => createDinnerSlot(date, 'peanut-noodles')));
  const device = await openMemberDevice();
  await device.records.runWrite((writer) =>
    saveSlots(writer, [createDinnerSlot(MONDAY, 'borscht')]),
  );
  await addTerms('avoid', [{ preset: 'peanuts' }]);
  await repairPlans();
  await syncNow();
  await device.syncRecords();
  await syncNow();
  expect(await getDinnerId(MONDAY)).toBe('borscht');
  expect(await getDinnerId(THURSDAY)).not.toBe('peanut-noodles');

  await removeTerm('avoid', { preset: 'peanuts' });
  expect(await getDinnerId(THURSDAY)).toBe('peanut-noodles');
});

test.each([
  ['new', []],
  ['stored', [createDinnerSlot(MONDAY, 'peanut-noodles')]],
])('a generation loses to an earlier offline choice in a %s slot', async (_, slots) => {
  await savePlan(slots);
  const device = await openMemberDevice();
  await device.records.runWrite((writer) =>
    saveSlots(writer, [createDinnerSlot(MONDAY, 'borscht')]),
  );
  clock.advanceTime(60_000);
  await generatePlan(MONDAY);
  await syncNow();
  await device.syncRecords();
  await syncNow();
  expect(await getDinnerId(MONDAY)).toBe('borscht');
  expect(await listSlots(device.records, MONDAY)).toHaveLength(28);
});

test('a dish locked offline survives a later generation on another device', async () => {
  const slot = createDinnerSlot(MONDAY, 'borscht');
  await savePlan([slot]);
  const device = await openMemberDevice();
  await device.records.runWrite((writer) => saveSlots(writer, [{ ...slot, isLocked: true }]));
  clock.advanceTime(60_000);
  await generatePlan(MONDAY);
  await setMealServings(slot, 7);
  await syncNow();
  await device.syncRecords();
  await syncNow();
  expect(getSlot(await listSlots(records, MONDAY), slot)).toEqual({
    ...slot,
    isLocked: true,
    servings: 7,
  });
});

test('generating midweek keeps the meals of past days and replaces the rest on every device', async () => {
  await savePlan([MONDAY, THURSDAY].map((date) => createDinnerSlot(date, 'borscht')));
  setDate(THURSDAY);
  await generatePlan(MONDAY);
  await syncNow();
  expect(await getDinnerId(MONDAY)).toBe('borscht');
  expect(await getDinnerId(THURSDAY)).not.toBe('borscht');
});

test('a personal recipe that is refused as avoided stays personal', async () => {
  const recipe = createFamilyRecipe('Omelet', ['2 eggs'], { collection: 'personal' });
  await user.saveRecords('recipes', [recipe]);
  await syncNow();
  await addTerms('avoid', [{ preset: 'egg' }]);
  await expect(planRecipe({ date: MONDAY, meal: 'dinner' }, recipe)).rejects.toMatchObject({
    code: 'recipe_avoided',
  });
  expect((await records.findRecord('recipes', recipe.id)).scope).toBe('user');
});

test('an archived week keeps its recipes, but its copy respects the current avoid list', async () => {
  await savePlan([
    createDinnerSlot(MONDAY, 'peanut-noodles'),
    createDinnerSlot(THURSDAY, 'borscht'),
  ]);
  setDate(NEXT_MONDAY);
  await addTerms('avoid', [{ preset: 'peanuts' }]);
  await repairPlans();
  await repeatWeek(MONDAY, NEXT_MONDAY);
  expect(await getDinnerId(MONDAY)).toBe('peanut-noodles');
  expect(await getDinnerId(NEXT_MONDAY)).not.toBe('peanut-noodles');
  expect(await getDinnerId('2026-06-18')).toBe('borscht');
});

test('planning a personal recipe shares it, and asks first when there are other members', async () => {
  const [first, second] = ['First', 'Second'].map((title) =>
    createFamilyRecipe(title, ['2 eggs'], { collection: 'personal' }),
  );
  await user.saveRecords('recipes', [first, second]);
  await syncNow();
  const key = { date: MONDAY, meal: 'dinner' };
  expect(await planRecipe(key, first)).toBe(true);
  expect((await records.findRecord('recipes', first.id)).scope).toBe('household');

  await openMemberDevice();
  const planning = planRecipe(key, second);
  await expect.poll(() => useDialogStore.getState().dialog?.title).toBe('Share this recipe?');
  useDialogStore.getState().dialog.close(false);
  expect(await planning).toBe(false);
  expect((await records.findRecord('recipes', second.id)).scope).toBe('user');
  expect(await getDinnerId(MONDAY)).toBe(first.id);
});

test('Undo after planning a personal recipe makes it personal again', async () => {
  const recipe = createFamilyRecipe('Omelet', ['2 eggs'], { collection: 'personal' });
  await user.saveRecords('recipes', [recipe]);
  await syncNow();
  await planRecipe({ date: MONDAY, meal: 'dinner' }, recipe);
  await syncNow();
  await useToastStore.getState().toast.onUndo();
  await syncNow();
  expect((await records.findRecord('recipes', recipe.id)).scope).toBe('user');
  expect(await getDinnerId(MONDAY)).toBeNull();
});

test('a saved meal is copied into its slot and stays personal', async () => {
  const meal = createFamilyRecipe('My eggs', ['2 eggs'], { collection: 'personal', servings: 1 });
  await user.saveRecords('recipes', [meal]);
  await savePlan([]);
  await planRecipe({ date: MONDAY, meal: 'breakfast' }, meal);
  expect((await records.findRecord('recipes', meal.id)).scope).toBe('user');
  await repairPlans();
  expect(await readPlannedMeals(MONDAY)).toMatchObject([
    { recipe: { title: 'My eggs' }, servings: 4 },
  ]);
});

test('joining brings the eaters with their allergies, but not a recipe that is kept personal', async () => {
  const host = await server.createUser();
  const { code } = await host.callEndpoint(createInviteEndpoint, {});
  const terms = { avoid: [{ preset: 'egg' }], dislike: [{ text: 'liver' }] };
  await saveEater({ ...createEaterDraft(), name: 'Masha', terms }, null);
  await saveEater({ ...createEaterDraft(), name: 'Anna', terms, isSelf: true }, null);
  await joinHousehold(code, [riceRecipe.id]);
  const device = await openTestDevice(server, host);
  const listEaters = async (reader) => (await findHousehold(reader)).eaters;
  await device.syncRecords();
  expect(await device.records.listRecords('recipes')).toEqual([]);
  expect(await listEaters(device.records)).toMatchObject([
    { terms, isSelf: false },
    { terms, isSelf: false },
  ]);
  expect((await findHousehold(device.records)).ownAvoidList).toEqual([]);

  await removeMember(user.id);
  await device.syncRecords();
  expect(await listEaters(device.records)).toMatchObject([{ name: 'Masha', terms }]);
  expect(await listEaters(records)).toMatchObject([{ name: 'Anna', terms, isSelf: true }]);
});

test('a named eater replaces an unnamed one, and their allergy repairs the plan', async () => {
  await savePlan([createDinnerSlot(MONDAY, 'peanut-noodles')]);
  const eater = {
    ...createEaterDraft(),
    name: 'Masha',
    terms: { avoid: [{ preset: 'peanuts' }], dislike: [] },
  };
  await saveEater(eater, null);
  expect((await readPlannedMeals(MONDAY))[0].plates).toHaveLength(4);
  expect(await getDinnerId(MONDAY)).not.toBe('peanut-noodles');

  await deleteEater(eater);
  expect((await readPlannedMeals(MONDAY))[0].plates).toHaveLength(3);
  await useToastStore.getState().toast.onUndo();
  expect(await findHousehold(records)).toMatchObject({ settings: { people: 4 }, eaters: [eater] });
});

test('one generation on a Friday fills the rest of this week and all of the next', async () => {
  setDate('2026-06-12');
  await generatePlan(MONDAY);
  const slots = (await listSlots(records, MONDAY)).filter(getSlotRecipeId);
  expect([slots.length, slots[0].date, slots.at(-1).date]).toEqual([
    40,
    '2026-06-12',
    '2026-06-21',
  ]);
  expect(await records.listRecords('planGenerations')).toHaveLength(1);
});
