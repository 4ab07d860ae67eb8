import {
  createInviteEndpoint,
  getInviteEndpoint,
  joinHouseholdEndpoint,
  listMembersEndpoint,
  removeMemberEndpoint,
} from '@tarelka/core/cooking/household/endpoints';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { pullEndpoint, pushEndpoint } from '@tarelka/core/platform/sync/protocol';
import { sampleRecords } from '@tarelka/dev-fakes/sampleRecords/planning';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { addHouseholdMember, createDinnerSlot } from '@tarelka/dev-server/samplePlans';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../../../database/connection';
import { scopes } from '../../platform/sessions/tables';
import { householdModule } from './module';

const server = await startTestServer();
const { database } = server.context;
afterAll(() => server.close());

const joinWithCode = (user, code) => user.callEndpoint(joinHouseholdEndpoint, { body: { code } });
const removeMember = (user, { id }) => user.callEndpoint(removeMemberEndpoint, { params: { id } });
const listMemberNames = async (user) =>
  (await user.callEndpoint(listMembersEndpoint, {})).members.map(({ name }) => name);
const countScopes = (id) => database.$count(scopes, eq(scopes.id, id));

async function pullRecords(user, table) {
  const { records } = await user.callEndpoint(pullEndpoint, { body: { cursors: {} } });
  return records.filter((record) => record.table === table && !record.values.deleted);
}

async function pullField(user, table, field) {
  return (await pullRecords(user, table)).map(({ values }) => values[field]);
}

async function createUserWithRecipe(name, preset, recipeId) {
  const user = await server.createUser({ name });
  await user.saveRecords('foodPreferences', [{ kind: 'avoid', term: { preset } }]);
  await user.saveRecords('planSlots', [createDinnerSlot('2026-06-08', recipeId)]);
  await user.saveRecords('recipes', [createSampleRecipe({ title: `${name} family` })], 'household');
  await user.saveRecords('recipes', [createSampleRecipe({ title: `${name} personal` })]);
  return user;
}

async function createTwoMemberHousehold() {
  const [host, guest] = await Promise.all([
    createUserWithRecipe('Anna', 'peanuts', 'borscht'),
    createUserWithRecipe('Boris', 'fish', 'shchi'),
  ]);
  const previousHouseholdId = (await guest.getSessionUser()).householdId;
  return { host, guest, previousHouseholdId, code: await addHouseholdMember(host, guest) };
}

async function deleteAccount(user) {
  const sessionUser = await user.getSessionUser();
  await runTransaction(database, async (transaction) => {
    await householdModule.onAccountDeleting(transaction, server.context, sessionUser, {
      deletePosts: false,
    });
    await transaction.delete(scopes).where(eq(scopes.id, user.id));
  });
}

test('a leftover brought to a household does not name its recipe', async () => {
  const [host, guest] = [await server.createUser(), await server.createUser()];
  const product = { foodId: null, name: { en: 'Diet soup', ru: 'Diet soup' } };
  const leftover = { recipeId: crypto.randomUUID(), sideRecipeId: null, servings: 2 };
  await guest.saveRecords('pantryItems', [{ ...sampleRecords.pantryItems, product, leftover }]);
  await addHouseholdMember(host, guest);
  expect(await pullField(host, 'pantryItems', 'leftover')).toEqual([leftover]);
  expect(JSON.stringify(await pullRecords(host, 'pantryItems'))).not.toContain('Diet soup');
});

test('joining unites the avoid lists and family recipes, adopts the plan and shares nothing personal', async () => {
  const { host, guest, previousHouseholdId, code } = await createTwoMemberHousehold();
  await joinWithCode(guest, code);
  expect(await listMemberNames(guest)).toEqual(['Anna', 'Boris']);
  expect(await pullField(host, 'foodPreferences', 'term')).toEqual([
    { preset: 'peanuts' },
    { preset: 'fish' },
  ]);
  expect(await pullField(guest, 'planSlots', 'dish')).toMatchObject([{ recipeId: 'borscht' }]);
  expect((await pullField(host, 'recipes', 'title')).sort()).toEqual([
    'Anna family',
    'Anna personal',
    'Boris family',
  ]);
  expect(await pullField(host, 'householdSettings', 'people')).toEqual([2]);
  expect(await pullRecords(host, 'profiles')).toHaveLength(1);
  expect(await countScopes(previousHouseholdId)).toBe(0);
});

test('a sole member brings their likes, staples and typed items, but not a sent week', async () => {
  const [host, guest] = await Promise.all([server.createUser(), server.createUser()]);
  const product = { foodId: 'milk', name: { en: 'Milk', ru: 'Молоко' } };
  await guest.saveRecords('foodPreferences', [{ kind: 'like', term: { preset: 'fish' } }]);
  await guest.saveRecords('shoppingProducts', [{ product, isStaple: true, aisle: null }]);
  const sourceIds = await guest.saveRecords('shoppingSources', [
    {
      content: {
        kind: 'manual',
        requirement: { product, measure: 'g', quantity: 900 },
        unit: null,
      },
    },
    { content: { kind: 'week', startDate: '2026-06-08', recipes: [] } },
  ]);
  const mark = { product, measure: 'g', boughtQuantity: 900, dismissedQuantity: 0, override: null };
  await guest.saveRecords(
    'shoppingMarks',
    sourceIds.map((sourceId) => ({ ...mark, sourceId })),
  );
  await addHouseholdMember(host, guest);

  expect(await pullField(host, 'foodPreferences', 'kind')).toEqual(['like']);
  expect(await pullField(host, 'shoppingProducts', 'isStaple')).toEqual([true]);
  expect(await pullField(host, 'shoppingSources', 'content')).toMatchObject([{ kind: 'manual' }]);
  expect(await pullField(host, 'shoppingMarks', 'sourceId')).toEqual([sourceIds[0]]);
});

test('a removed member keeps their recipes and the avoid list, and can neither read, write nor return', async () => {
  const { host, guest, code } = await createTwoMemberHousehold();
  const [slot] = await pullRecords(guest, 'planSlots');
  await removeMember(host, guest);

  expect(await pullRecords(guest, 'planSlots')).toEqual([]);
  expect(await pullField(guest, 'recipes', 'title')).toEqual(['Boris personal', 'Boris family']);
  expect(await pullRecords(guest, 'foodPreferences')).toHaveLength(2);
  expect(await pullField(host, 'recipes', 'title')).toContain('Boris family');
  const { results } = await guest.callEndpoint(pushEndpoint, { body: { changes: [slot] } });
  expect(results).toMatchObject([{ rejection: { code: 'scope_forbidden' } }]);
  await expect(joinWithCode(guest, code)).rejects.toMatchObject({
    code: 'household_invite_invalid',
  });
});

test('only the owner removes others, and ownership passes on when the owner leaves', async () => {
  const { host, guest, code } = await createTwoMemberHousehold();
  const nonMember = await server.createUser();
  await expect(removeMember(guest, host)).rejects.toMatchObject({ status: 403 });
  await expect(removeMember(nonMember, guest)).rejects.toMatchObject({ status: 404 });
  await removeMember(host, host);
  expect((await guest.callEndpoint(listMembersEndpoint, {})).members).toMatchObject([
    { name: 'Boris', isOwner: true },
  ]);
  await expect(joinWithCode(nonMember, code)).rejects.toMatchObject({ status: 404 });
});

test('an invite has a preview and an escaped landing page until it expires', async () => {
  const [host, guest] = await Promise.all([
    server.createUser({ name: '<b>Anna</b>' }),
    server.createUser(),
  ]);
  const { code, url } = await host.callEndpoint(createInviteEndpoint, {});
  const openPage = () => server.fastify.inject(new URL(url).pathname);
  expect(await guest.callEndpoint(getInviteEndpoint, { params: { code } })).toEqual({
    inviterName: '<b>Anna</b>',
    memberCount: 1,
    isMember: false,
    isLeavingOthers: false,
  });
  const { body } = await openPage();
  expect(body).toContain(`tarelka://link/household/${code}`);
  expect(body).not.toContain('<b>');

  server.clock.setTime(getTestTime() + 8 * DAY_MS);
  expect((await openPage()).statusCode).toBe(404);
  await expect(joinWithCode(guest, code)).rejects.toMatchObject({
    code: 'household_invite_invalid',
  });
  server.clock.setTime(getTestTime());
});

test('concurrent joins never exceed twelve members', async () => {
  const [host, ...guests] = await Promise.all(
    Array.from({ length: 14 }, () => server.createUser({ profile: null })),
  );
  const { code } = await host.callEndpoint(createInviteEndpoint, {});
  const results = await Promise.allSettled(guests.map((guest) => joinWithCode(guest, code)));
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'household_full',
    'household_full',
  ]);
  expect(await listMemberNames(host)).toHaveLength(12);
});

test('two users who accept each other’s invites at once end in one household', async () => {
  const users = await Promise.all([server.createUser(), server.createUser()]);
  const invites = await Promise.all(
    users.map((user) => user.callEndpoint(createInviteEndpoint, {})),
  );
  await Promise.allSettled(users.map((user, index) => joinWithCode(user, invites[1 - index].code)));
  expect(await listMemberNames(users[0])).toHaveLength(2);
});

test('shared data passes to the remaining member on account deletion, and goes with the last one', async () => {
  const { host, guest } = await createTwoMemberHousehold();
  const { householdId } = await guest.getSessionUser();
  const { cursors } = await guest.callEndpoint(pullEndpoint, { body: { cursors: {} } });
  await deleteAccount(host);
  const { records } = await guest.callEndpoint(pullEndpoint, { body: { cursors } });
  expect(records).toMatchObject([
    { authorId: guest.id, values: { title: 'Anna family', deleted: false } },
  ]);
  expect(await pullRecords(guest, 'planSlots')).toHaveLength(1);

  await deleteAccount(guest);
  expect(await countScopes(householdId)).toBe(0);
});

test('account deletion erases the eater of the account and keeps the others', async () => {
  const { host, guest } = await createTwoMemberHousehold();
  const appetite = { kind: 'target', factor: 0.7 };
  const eater = { ...sampleRecords.eaters, id: host.id, name: 'Anya', userId: host.id, appetite };
  await host.saveRecords('eaters', [sampleRecords.eaters, eater]);
  await host.saveRecords('foodPreferences', [
    { kind: 'avoid', term: { text: 'kiwi' }, eaterId: eater.id },
  ]);
  const { cursors } = await guest.callEndpoint(pullEndpoint, { body: { cursors: {} } });
  await deleteAccount(host);
  const { records } = await guest.callEndpoint(pullEndpoint, { body: { cursors } });
  expect(records.filter(({ values }) => values.deleted)).toHaveLength(2);
  expect(JSON.stringify(records)).not.toMatch(/Anya|kiwi|factor/);
  expect(await pullField(guest, 'eaters', 'name')).toEqual(['Masha']);
});

test('the head count covers the children that a member brings, and drops when their eater leaves', async () => {
  const [host, guest] = await Promise.all([server.createUser(), server.createUser()]);
  const appetite = { kind: 'size', size: 'large' };
  await guest.saveRecords('eaters', [
    sampleRecords.eaters,
    { ...sampleRecords.eaters, id: guest.id, name: 'Boris', userId: guest.id, appetite },
  ]);
  await addHouseholdMember(host, guest);
  expect(await pullField(host, 'householdSettings', 'people')).toEqual([3]);
  await removeMember(guest, guest);
  expect(await pullField(host, 'householdSettings', 'people')).toEqual([2]);
  await addHouseholdMember(host, guest);
  expect(await pullField(host, 'householdSettings', 'people')).toEqual([3]);
  expect((await pullField(host, 'eaters', 'name')).sort()).toEqual(['Boris', 'Masha']);
});
