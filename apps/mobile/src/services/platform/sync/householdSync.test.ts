import { removeMemberEndpoint } from '@tarelka/core/cooking/household/endpoints';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { pullEndpoint } from '@tarelka/core/platform/sync/protocol';
import { addHouseholdMember, createFamilyRecipe } from '@tarelka/dev-server/samplePlans';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';
import { openTestDevice } from '../../../../test/testDevice';
import {
  listSavedRecipes,
  patchRecipe,
  writeRecipeEdit,
} from '../../../repositories/cooking/recipes/recipeRepository';
import { countOutboxEntries } from '../../../repositories/platform/sync/outbox';

const server = await startTestServer();
afterAll(() => server.close());

async function openSyncedDevice(user) {
  const device = await openTestDevice(server, user, server.clock);
  await device.syncRecords();
  return device;
}

/** A member of the household of `host`, with one recipe in `scope` and two synced devices. */
async function createAuthor(scope, host?) {
  const user = await server.createUser();
  const recipe = createFamilyRecipe('Soup', ['1 onion']);
  await user.saveRecords('recipes', [recipe], scope);
  if (host) await addHouseholdMember(host, user);
  function editRecipe(device, patch, collection?) {
    server.clock.advanceTime(MINUTE_MS);
    return device.records.runWrite((writer) => patchRecipe(writer, recipe.id, patch, collection));
  }
  const [phone, tablet] = [await openSyncedDevice(user), await openSyncedDevice(user)];
  return { user, recipe, phone, tablet, editRecipe };
}

async function expectRecipes(device, expected) {
  await device.syncRecords();
  expect(await listSavedRecipes(device.records)).toMatchObject(expected);
}

/** Returns the function that saves an editor which opens now. */
async function openEditor(device) {
  const [original] = await listSavedRecipes(device.records);
  return (getPatch) => {
    server.clock.advanceTime(MINUTE_MS);
    const content = { ...original, ...getPatch(original) };
    return device.records.runWrite((writer) => writeRecipeEdit(writer, original, content));
  };
}

const appendLine =
  (line) =>
  ({ ingredients }) => ({
    ingredients: [...ingredients, ...createFamilyRecipe('', [line]).ingredients],
  });

async function listLines(device) {
  await device.syncRecords();
  const [{ ingredients }] = await listSavedRecipes(device.records);
  return ingredients.map(({ line }) => line);
}

test.each(['edit', 'move'])(
  'an edit survives a move on another device when the %s arrives first',
  async (firstArrival) => {
    const { phone, tablet, editRecipe } = await createAuthor('user');
    await editRecipe(phone, { title: 'Onion soup' });
    await editRecipe(tablet, { servings: 6 }, 'family');
    for (const device of firstArrival === 'edit' ? [phone, tablet] : [tablet, phone])
      await device.syncRecords();
    for (const device of [phone, tablet])
      await expectRecipes(device, [{ title: 'Onion soup', servings: 6, collection: 'family' }]);
  },
);

test('a recipe made personal receives no later edit of another member', async () => {
  const host = await server.createUser();
  const { phone, editRecipe } = await createAuthor('household', host);
  const hostDevice = await openSyncedDevice(host);
  await editRecipe(phone, { title: 'Private soup' }, 'personal');
  await phone.syncRecords();
  await editRecipe(hostDevice, { title: 'Host soup' });
  await expectRecipes(hostDevice, []);
  await expectRecipes(phone, [{ title: 'Private soup' }]);
});

test.each([
  ['household', 'family'],
  ['household', 'personal'],
  ['user', 'family'],
])(
  'a member removed while editing a recipe of the %s scope as %s keeps one copy',
  async (scope, collection) => {
    const host = await server.createUser();
    const { user, phone, tablet, editRecipe } = await createAuthor(scope, host);
    await editRecipe(phone, { title: 'Onion soup' }, collection);
    await host.callEndpoint(removeMemberEndpoint, { params: { id: user.id } });
    for (const device of [phone, phone, tablet])
      await expectRecipes(device, [{ title: 'Onion soup', collection: 'personal' }]);
    expect(await countOutboxEntries(phone.records.database)).toEqual({
      pendingCount: 0,
      rejectedCount: 0,
    });
  },
);

test.each([
  ['is unchanged', {}, undefined, ['Soup']],
  ['was moved to the family', {}, 'family', ['Soup']],
  ['was edited', { title: 'Onion soup' }, undefined, ['Onion soup', 'Soup']],
] as const)('rejoining with a copy that %s', async (_, patch, collection, expectedTitles) => {
  const host = await server.createUser();
  const { user, phone, editRecipe } = await createAuthor('household', host);
  const hostDevice = await openSyncedDevice(host);
  await user.callEndpoint(removeMemberEndpoint, { params: { id: user.id } });
  await editRecipe(hostDevice, { servings: 6 });
  await hostDevice.syncRecords();
  await phone.syncRecords();
  const [copy] = await listSavedRecipes(phone.records);
  await phone.records.runWrite((writer) => patchRecipe(writer, copy.id, patch, collection));
  await phone.syncRecords();

  async function listTitles() {
    await phone.syncRecords();
    return (await listSavedRecipes(phone.records)).map(({ title }) => title).sort();
  }
  await addHouseholdMember(host, user);
  expect(await listTitles()).toEqual(expectedTitles);
  await user.callEndpoint(removeMemberEndpoint, { params: { id: user.id } });
  expect(await listTitles()).toEqual(expectedTitles);
});

test.each([true, false])(
  'lines added in two open editors both stay (pulled first: %s)',
  async (isPulled) => {
    const host = await server.createUser();
    const { phone } = await createAuthor('household', host);
    const hostDevice = await openSyncedDevice(host);
    const [saveOnPhone, saveOnHost] = [await openEditor(phone), await openEditor(hostDevice)];
    await saveOnPhone(appendLine('1 carrot'));
    await phone.syncRecords();
    if (isPulled) await hostDevice.syncRecords();
    await saveOnHost(appendLine('2 potatoes'));
    for (const device of [hostDevice, phone])
      expect(await listLines(device)).toEqual(['1 onion', '1 carrot', '2 potatoes']);
  },
);

test('a line that was removed does not return with an offline edit of another line', async () => {
  const { phone, tablet } = await createAuthor('household');
  await (
    await openEditor(phone)
  )(appendLine('1 carrot'));
  for (const device of [phone, tablet]) await device.syncRecords();
  for (const getPatch of [
    ({ ingredients }) => ({ ingredients: ingredients.slice(0, 1) }),
    appendLine('1 leek'),
  ]) {
    await (
      await openEditor(phone)
    )(getPatch);
    await phone.syncRecords();
  }
  await (
    await openEditor(tablet)
  )(appendLine('2 potatoes'));
  expect(await listLines(tablet)).toEqual(['1 onion', '1 leek', '2 potatoes']);
});

test('a recipe still syncs after more offline line edits than a push has timestamps for', async () => {
  const { phone, tablet } = await createAuthor('household');
  const [ingredient] = createFamilyRecipe('', ['1 onion']).ingredients;
  const createLines = (round) =>
    Array.from({ length: 10 }, (_, index) => `${round}${index} g onion`);
  for (let round = 1; round <= 15; round++)
    await (
      await openEditor(phone)
    )(() => ({ ingredients: createLines(round).map((line) => ({ ...ingredient, line })) }));
  for (const device of [phone, tablet]) expect(await listLines(device)).toEqual(createLines(15));
});

test.each([true, false])(
  'a member’s open editor cannot undo a move to Personal (pulled first: %s)',
  async (isPulled) => {
    const host = await server.createUser();
    const { phone, editRecipe } = await createAuthor('household', host);
    const hostDevice = await openSyncedDevice(host);
    const saveOnHost = await openEditor(hostDevice);
    await editRecipe(phone, {}, 'personal');
    await phone.syncRecords();
    if (isPulled) await hostDevice.syncRecords();
    expect(await saveOnHost(() => ({ title: 'Host soup' }))).toBe(!isPulled);
    await expectRecipes(hostDevice, []);
    await expectRecipes(phone, [{ title: 'Soup', collection: 'personal' }]);
    expect(await countOutboxEntries(hostDevice.records.database)).toMatchObject({
      rejectedCount: isPulled ? 0 : 1,
    });
  },
);

test('the author’s open editor follows a move to Personal that it has not pulled', async () => {
  const { phone, tablet, editRecipe } = await createAuthor('household');
  const saveOnTablet = await openEditor(tablet);
  await editRecipe(phone, {}, 'personal');
  await phone.syncRecords();
  await saveOnTablet(() => ({ title: 'Onion soup' }));
  for (const device of [tablet, phone])
    await expectRecipes(device, [{ title: 'Onion soup', collection: 'personal' }]);
});

test('another member deletes a family recipe only after its author has left', async () => {
  const host = await server.createUser();
  const { user, recipe, phone } = await createAuthor('household', host);
  async function deleteAsHost() {
    const device = await openSyncedDevice(host);
    server.clock.advanceTime(MINUTE_MS);
    await device.records.runWrite((writer) => writer.deleteRecords('recipes', [recipe.id]));
    await device.syncRecords();
  }
  await deleteAsHost();
  await expectRecipes(phone, [{ collection: 'family' }]);
  await user.callEndpoint(removeMemberEndpoint, { params: { id: user.id } });
  await deleteAsHost();
  await expectRecipes(await openSyncedDevice(host), []);
});

test('an offline edit follows a family recipe into the household that its author joined', async () => {
  const { user, phone, tablet, editRecipe } = await createAuthor('household');
  await editRecipe(phone, { title: 'Onion soup' });
  await addHouseholdMember(await server.createUser(), user);
  for (const device of [phone, phone, tablet])
    await expectRecipes(device, [{ title: 'Onion soup', collection: 'family' }]);
});

test('a family recipe keeps its author when another member refills a restored server', async () => {
  const host = await server.createUser();
  const { recipe, phone } = await createAuthor('household', host);
  const hostDevice = await openSyncedDevice(host);
  await server.context.database.$client.query(
    `delete from recipes where id = '${recipe.id}'; insert into snapshot_restores default values`,
  );
  server.clock.advanceTime(MINUTE_MS);
  await expectRecipes(hostDevice, [{ isOwn: false }]);
  await expectRecipes(phone, [{ isOwn: true }]);
});

test('large records are pulled in pages of about 1 MB', async () => {
  const user = await server.createUser();
  const steps = Array(25).fill('Stir. '.repeat(660).trim());
  const recipes = Array.from({ length: 25 }, () => createFamilyRecipe('Soup', [], { steps }));
  await user.saveRecords('recipes', recipes);
  const page = await user.callEndpoint(pullEndpoint, { body: { cursors: {} } });
  expect(JSON.stringify(page).length).toBeLessThan(1_200_000);
  await expectRecipes(await openSyncedDevice(user), { length: 25 });
});
