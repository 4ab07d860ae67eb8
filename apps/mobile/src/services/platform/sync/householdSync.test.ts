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

test('leaving again copies only a recipe that differs from its first copy', async () => {
  const host = await server.createUser();
  const { user, phone, editRecipe } = await createAuthor('household');
  for (const title of ['Soup', 'Soup', 'Onion soup']) {
    await addHouseholdMember(host, user);
    await phone.syncRecords();
    await editRecipe(phone, { title });
    await phone.syncRecords();
    await user.callEndpoint(removeMemberEndpoint, { params: { id: user.id } });
  }
  await phone.syncRecords();
  const titles = (await listSavedRecipes(phone.records)).map(({ title }) => title);
  expect(titles.sort()).toEqual(['Onion soup', 'Soup']);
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
