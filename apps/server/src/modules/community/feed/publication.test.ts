import { randomUUID } from 'node:crypto';
import * as contests from '@tarelka/core/community/contests/endpoints';
import * as posts from '@tarelka/core/community/feed/postEndpoints';
import { isPostedRecipeCurrent } from '@tarelka/core/community/feed/revisions';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import * as samples from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const moderator = await server.createUser({ role: 'moderator' });
afterAll(() => server.close());

let anna, boris, contest, recipeId;
beforeEach(async () => {
  [anna, boris] = await samples.createMembers(server.fastify, 'Anna', 'Boris');
  contest = { id: await samples.createSampleContest(server.context) };
  [recipeId] = await anna.saveRecords('recipes', [createSampleRecipe()]);
});

const publishPost = (user, body) => user.callEndpoint(posts.createPostEndpoint, { body });
const enterContest = (user, fields) =>
  user.callEndpoint(contests.enterContestEndpoint, {
    params: contest,
    body: { type: 'recipe', recipeId, ...fields },
  });
const getPoints = async (user) => (await user.getSessionUser()).points;
const listPosts = async (author) =>
  (await boris.callEndpoint(posts.listPostsEndpoint, { query: { authorId: author.id } })).items;

test('a retry with changed content updates the first post or comment', async () => {
  const id = randomUUID();
  for (let index = 0; index < 2; index += 1)
    expect(await publishPost(anna, { id, type: 'recipe', recipeId, body: 'Lunhc' })).toMatchObject({
      isEdited: false,
    });
  await publishPost(anna, { id, type: 'text', body: 'Lunch' });
  for (const body of ['Tsaty', 'Tasty'])
    expect(
      await boris.callEndpoint(posts.createCommentEndpoint, { params: { id }, body: { id, body } }),
    ).toMatchObject({ body });
  expect(await listPosts(anna)).toMatchObject([{ body: 'Lunch', card: null, commentCount: 1 }]);
  expect(await getPoints(anna)).toBe(0);
});

test('the posts of a corrected recipe are outdated until updated, and can be deleted after it', async () => {
  const input = { params: { id: recipeId } };
  const getPostedRecipe = async () =>
    (await anna.callEndpoint(posts.getPublicationEndpoint, input)).recipe;
  await publishPost(anna, { type: 'recipe', recipeId });
  await enterContest(anna, {});
  expect(
    isPostedRecipeCurrent(await getPostedRecipe(), createSampleRecipe({ tags: ['mine'] })),
  ).toBe(true);

  const correctedRecipe = createSampleRecipe({ title: 'Maple granola' });
  await anna.saveRecords('recipes', [{ ...correctedRecipe, id: recipeId }]);
  expect(isPostedRecipeCurrent(await getPostedRecipe(), correctedRecipe)).toBe(false);
  await anna.callEndpoint(posts.updatePublicationEndpoint, input);
  expect(isPostedRecipeCurrent(await getPostedRecipe(), correctedRecipe)).toBe(true);
  expect(await listPosts(anna)).toMatchObject(
    Array(2).fill({ card: { title: 'Maple granola' }, isEdited: true }),
  );
  expect(await getPoints(anna)).toBe(5);

  await anna.saveRecords('recipes', [{ id: recipeId, deleted: true }]);
  await anna.callEndpoint(posts.deletePublicationEndpoint, input);
  expect([await listPosts(anna), await getPoints(anna)]).toEqual([[], 0]);
});

test('a copy keeps its author, earns no points and cannot enter a contest', async () => {
  const content = await boris.callEndpoint(posts.copyPostRecipeEndpoint, {
    params: await enterContest(anna, {}),
  });
  const [copyId] = await boris.saveRecords('recipes', [createSampleRecipe(content)]);
  await expect(enterContest(boris, { recipeId: copyId })).rejects.toMatchObject({
    code: 'recipe_is_copy',
  });
  expect(await publishPost(boris, { type: 'recipe', recipeId: copyId })).toMatchObject({
    card: { sourceAuthor: 'Anna' },
  });
  expect(await getPoints(boris)).toBe(0);

  const { id } = await samples.enterSampleRecipe(boris, contest.id);
  await expect(enterContest(boris, { id, recipeId: copyId })).rejects.toMatchObject({
    code: 'recipe_is_copy',
  });
  await expect(publishPost(boris, { id, type: 'text', body: 'No recipe' })).rejects.toMatchObject({
    code: 'recipe_not_own',
  });
});

test('voters and the judge get the text and photos of an entry, and its post names the contest', async () => {
  const content = {
    body: 'Our Sunday breakfast',
    mediaIds: [await samples.uploadSamplePhoto(server.context, anna)],
  };
  await enterContest(anna, content);
  for (const [user, endpoint] of [
    [boris, contests.listEntriesEndpoint],
    [moderator, contests.listStandingsEndpoint],
  ])
    expect((await user.callEndpoint(endpoint, { params: contest })).items).toMatchObject([content]);
  expect(await listPosts(anna)).toMatchObject([{ contest }]);
});

test('a contest keeps the name of its winner without the post, until the account is deleted', async () => {
  const entry = await enterContest(anna, {});
  await moderator.callEndpoint(contests.pickWinnerEndpoint, {
    params: contest,
    body: { entryId: entry.id },
  });
  const getWinner = async () =>
    (await boris.callEndpoint(contests.getContestEndpoint, { params: contest })).winner;
  await anna.callEndpoint(posts.deletePostEndpoint, { params: entry });
  expect(await getWinner()).toMatchObject({ author: { name: 'Anna' }, card: null });
  await anna.callEndpoint(deleteAccountEndpoint, {});
  expect(await getWinner()).toEqual({ author: null, card: null });
});
