import { randomUUID } from 'node:crypto';
import { updateAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { createMealCard } from '@tarelka/core/community/feed/cards';
import * as members from '@tarelka/core/community/feed/memberEndpoints';
import * as endpoints from '@tarelka/core/community/feed/postEndpoints';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import {
  createMembers,
  createSamplePost,
  uploadSamplePhoto,
} from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { listRecords } from '../../platform/sync/serverRecords';

const server = await startTestServer();
afterAll(() => server.close());

let anna, boris, clara;
beforeEach(async () => {
  [anna, boris, clara] = await createMembers(server.fastify, 'Anna', 'Boris', 'Clara');
});

const publishPost = (user, body) => user.callEndpoint(endpoints.createPostEndpoint, { body });
const getPost = (user, post) => user.callEndpoint(endpoints.getPostEndpoint, { params: post });
const listItems = async (user, endpoint, input = {}) =>
  (await user.callEndpoint(endpoint, input)).items;
const setReaction = (user, post, reaction, isSet = true) =>
  user.callEndpoint(endpoints.setPostReactionEndpoint, { params: post, body: { reaction, isSet } });
const addComment = (user, post, body) =>
  user.callEndpoint(endpoints.createCommentEndpoint, { params: post, body });

test('the first post needs accepted terms, and neither a name nor a profile', async () => {
  const user = await server.createUser({ profile: null });
  const body = { type: 'text', body: 'Hello' };
  await expect(publishPost(user, body)).rejects.toMatchObject({
    status: 403,
    code: 'terms_required',
  });
  await user.callEndpoint(updateAccountEndpoint, { body: { termsAccepted: true } });
  expect(await publishPost(user, body)).toMatchObject({ ...body, author: { name: '' } });
});

test('a post shows only the name, avatar and badge of its author', async () => {
  const avatarMediaId = await uploadSamplePhoto(server.context, anna);
  await anna.callEndpoint(members.updatePublicProfileEndpoint, {
    body: { name: 'Anna K', avatarMediaId },
  });
  await createSamplePost(anna);
  const [post] = await listItems(boris, endpoints.listPostsEndpoint);
  expect(post.author).toEqual({ id: anna.id, name: 'Anna K', avatarMediaId, badgeId: null });
  expect(
    await boris.callEndpoint(getMediaEndpoint, { params: { id: avatarMediaId } }),
  ).toHaveProperty('url');
});

test('paging neither skips nor repeats while posts arrive, and the 21st post of an hour is refused', async () => {
  const ids = [];
  for (const author of [boris, ...Array(20).fill(anna)])
    ids.unshift((await createSamplePost(author)).id);
  await expect(createSamplePost(anna)).rejects.toMatchObject({ status: 429 });
  const firstPage = await clara.callEndpoint(endpoints.listPostsEndpoint, {});
  await createSamplePost(clara);
  const secondPage = await listItems(clara, endpoints.listPostsEndpoint, {
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, secondPage[0]].map(({ id }) => id)).toEqual(ids);
});

test('repeated requests store one post and one comment, and another user cannot reuse the id', async () => {
  const body = { id: randomUUID(), type: 'text', body: 'Once' };
  const [post] = await Promise.all([1, 2, 3].map(() => publishPost(anna, body)));
  await Promise.all([1, 2, 3].map(() => addComment(boris, post, body)));
  expect(
    await listItems(boris, endpoints.listPostsEndpoint, { query: { authorId: anna.id } }),
  ).toMatchObject([{ commentCount: 1 }]);
  await expect(publishPost(clara, body)).rejects.toMatchObject({ status: 409 });
  await expect(addComment(clara, post, body)).rejects.toMatchObject({ status: 409 });
});

test('reactions count once per user, and only the saver sees a save', async () => {
  const post = await createSamplePost(anna);
  await Promise.all([boris, boris, clara, clara].map((user) => setReaction(user, post, 'like')));
  await setReaction(clara, post, 'like', false);
  await setReaction(clara, post, 'encourage');
  await setReaction(boris, post, 'save');
  expect(await getPost(anna, post)).toMatchObject({
    likeCount: 1,
    encourageCount: 1,
    ownReactions: [],
  });
  expect(await listItems(boris, endpoints.listSavedPostsEndpoint)).toMatchObject([{ id: post.id }]);
  expect(await listItems(anna, endpoints.listSavedPostsEndpoint)).toEqual([]);
  expect(await listItems(anna, members.listNotificationsEndpoint)).toMatchObject([
    { kind: 'encourage', actor: { name: 'Clara' } },
    { kind: 'like', actor: { name: 'Boris' } },
  ]);
});

test('a reply notifies the addressee and the author of the post until they read it', async () => {
  const post = await createSamplePost(anna);
  const comment = await addComment(boris, post, { body: 'Which soup?' });
  expect(await addComment(clara, post, { body: 'Lentil', replyToId: comment.id })).toMatchObject({
    addressee: { name: 'Boris' },
  });
  expect(await listItems(boris, members.listNotificationsEndpoint)).toMatchObject([
    { kind: 'reply', excerpt: 'Lentil', postId: post.id, isUnread: true },
  ]);
  const [, olderNotification] = await listItems(anna, members.listNotificationsEndpoint);
  await anna.callEndpoint(members.markNotificationsReadEndpoint, {
    body: { latestId: olderNotification.id },
  });
  expect(await anna.callEndpoint(members.getOverviewEndpoint, {})).toMatchObject({
    unreadNotificationCount: 1,
  });
  await anna.callEndpoint(endpoints.deleteCommentEndpoint, { params: comment });
  expect(await getPost(anna, post)).toMatchObject({ commentCount: 1 });
});

test('a block hides posts, comments and notifications in both directions until it is lifted', async () => {
  const post = await createSamplePost(anna);
  await createSamplePost(boris);
  await addComment(boris, post, { body: 'Hello' });
  const countVisibleItems = async () =>
    [
      ...(await listItems(anna, endpoints.listPostsEndpoint)).filter(
        ({ author }) => author.id === boris.id,
      ),
      ...(await listItems(boris, endpoints.listPostsEndpoint, { query: { authorId: anna.id } })),
      ...(await listItems(anna, endpoints.listCommentsEndpoint, { params: post })),
      ...(await listItems(anna, members.listNotificationsEndpoint)),
    ].length;
  await anna.callEndpoint(members.setBlockEndpoint, { params: boris, body: { isBlocked: true } });
  expect(await countVisibleItems()).toBe(0);
  expect(await listItems(anna, members.listBlockedEndpoint)).toMatchObject([{ name: 'Boris' }]);
  await anna.callEndpoint(members.setBlockEndpoint, { params: boris, body: { isBlocked: false } });
  expect(await countVisibleItems()).toBe(4);
});

test('a post takes only own photos, and an edit that drops one ends access to it', async () => {
  const id = await uploadSamplePhoto(server.context, anna);
  await expect(createSamplePost(boris, 'Not mine', [id])).rejects.toMatchObject({ status: 404 });
  const post = await publishPost(anna, { type: 'photo', mediaIds: [id] });
  const editPost = (body) =>
    anna.callEndpoint(endpoints.updatePostEndpoint, { params: post, body: { body, mediaIds: [] } });
  await expect(editPost('')).rejects.toMatchObject({ status: 400 });
  expect(await editPost('Text only')).toMatchObject({ type: 'text', isEdited: true });
  await expect(boris.callEndpoint(getMediaEndpoint, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
});

test('a posted recipe is a public snapshot that earns points until its last post is deleted', async () => {
  const [photoId, foreignPhotoId] = await Promise.all(
    [anna, clara].map((user) => uploadSamplePhoto(server.context, user)),
  );
  const [recipeId] = await anna.saveRecords('recipes', [
    createSampleRecipe({ photoMediaIds: [foreignPhotoId, photoId] }),
  ]);
  const posts = [
    await publishPost(anna, { type: 'recipe', recipeId }),
    await publishPost(anna, { type: 'recipe', recipeId }),
  ];
  await anna.saveRecords('recipes', [{ id: recipeId, title: 'Private rename' }]);
  expect(
    await boris.callEndpoint(endpoints.copyPostRecipeEndpoint, { params: posts[0] }),
  ).toMatchObject({
    title: 'Toasted granola',
    tags: [],
    photoMediaIds: [photoId],
    sourceRecipeId: recipeId,
    sourceAuthor: (await anna.getSessionUser()).name,
  });

  const states = [];
  for (const post of posts) {
    await anna.callEndpoint(endpoints.deletePostEndpoint, { params: post });
    const [recipe] = await listRecords(server.context.database, server.context, 'recipes', anna.id);
    states.push([recipe.values.visibility, (await anna.getSessionUser()).points]);
  }
  expect(states).toEqual([
    ['public', 5],
    ['private', 0],
  ]);
  expect(await boris.callEndpoint(getMediaEndpoint, { params: { id: photoId } })).toHaveProperty(
    'url',
  );
});

test('a bundled recipe can be posted and earns nothing', async () => {
  expect(await publishPost(anna, { type: 'recipe', recipeId: 'borscht' })).toMatchObject({
    card: { kind: 'recipe' },
  });
  expect(await anna.getSessionUser()).toMatchObject({ points: 0 });
});

test('a meal card keeps only its listed fields, and the feed filters by type', async () => {
  const card = createMealCard([createSampleEntry()], 'breakfast');
  await publishPost(anna, { type: 'mealCard', card: { ...card, weightKg: 70 } });
  await createSamplePost(anna);
  expect(
    (await listItems(boris, endpoints.listPostsEndpoint, { query: { type: 'mealCard' } }))[0].card,
  ).toEqual(card);
});

test('an obscenity is refused in a post and in a display name', async () => {
  const refusal = { status: 422, code: 'text_not_allowed' };
  await expect(createSamplePost(anna, 'Fuck this diet')).rejects.toMatchObject(refusal);
  await expect(
    createSamplePost((await createMembers(server.fastify, 'asshole'))[0]),
  ).rejects.toMatchObject(refusal);
});
