import { createMealCard } from '@tarelka/core/community/feed/cards';
import * as posts from '@tarelka/core/community/feed/postEndpoints';
import * as groups from '@tarelka/core/community/groups/endpoints';
import { listReportsEndpoint } from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import * as samples from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

let user, friend, friendPost, group, soloGroup, postIds;
beforeEach(async () => {
  [user, friend] = await samples.createMembers(server.fastify, 'Anna', 'Boris');
  const photoId = await samples.uploadSamplePhoto(server.context, user);
  const card = createMealCard([createSampleEntry()], 'breakfast');
  const contestId = await samples.createSampleContest(server.context);
  postIds = [(await samples.enterSampleRecipe(user, contestId, { photoMediaIds: [photoId] })).id];
  for (const body of [
    { type: 'mealCard', body: 'My breakfast', mediaIds: [photoId], card },
    { type: 'progress', card: { kind: 'summary', dayCount: 7, values: { weightChangeKg: -1 } } },
  ])
    postIds.push((await user.callEndpoint(posts.createPostEndpoint, { body })).id);

  friendPost = await samples.createSamplePost(friend);
  await user.callEndpoint(posts.setPostReactionEndpoint, {
    params: friendPost,
    body: { reaction: 'like', isSet: true },
  });
  await user.callEndpoint(posts.createCommentEndpoint, {
    params: friendPost,
    body: { body: 'Tasty' },
  });
  group = await samples.createSampleGroup(user, [friend]);
  soloGroup = await samples.createSampleGroup(user);
  for (const text of ['Look', '']) await samples.sendSampleMessage(user, group.id, text, card);
});

async function readRemainingContent() {
  const listItems = async (endpoint, params?) =>
    (await friend.callEndpoint(endpoint, { params })).items;
  return {
    posts: (await listItems(posts.listPostsEndpoint)).filter(({ id }) => postIds.includes(id)),
    comments: await listItems(posts.listCommentsEndpoint, friendPost),
    messages: await listItems(groups.listMessagesEndpoint, group),
    friendPost: await friend.callEndpoint(posts.getPostEndpoint, { params: friendPost }),
  };
}

test('deleting an account keeps only anonymous text and passes its groups on', async () => {
  await user.callEndpoint(deleteAccountEndpoint, {});
  expect(await readRemainingContent()).toMatchObject({
    posts: [
      { author: null, type: 'text', body: 'My breakfast', mediaIds: [], card: null },
      { author: null, type: 'recipe', card: { title: 'Toasted granola', photoMediaIds: [] } },
    ],
    comments: [{ author: null, body: 'Tasty' }],
    messages: [{ author: null, body: 'Look', attachment: null }],
    friendPost: { likeCount: 0, commentCount: 1 },
  });
  expect(await friend.callEndpoint(groups.getGroupEndpoint, { params: group })).toMatchObject({
    role: 'owner',
    memberCount: 1,
  });
  await expect(
    friend.callEndpoint(groups.getGroupInviteEndpoint, { params: soloGroup }),
  ).rejects.toMatchObject({ status: 404 });
});

test('deletePosts also removes the text of posts, comments and messages', async () => {
  await user.callEndpoint(deleteAccountEndpoint, { body: { deletePosts: true } });
  expect(await readRemainingContent()).toMatchObject({
    posts: [],
    comments: [],
    messages: [],
    friendPost: { likeCount: 0, commentCount: 0 },
  });
});

test('open reports by and about a deleted account stay without its words', async () => {
  const body = { reason: 'other', note: 'A private remark' };
  await user.callEndpoint(reportEndpoints.post, { params: friendPost, body });
  await friend.callEndpoint(reportEndpoints.post, { params: { id: postIds[1] }, body });
  await friend.callEndpoint(reportEndpoints.user, { params: user, body });
  await user.callEndpoint(deleteAccountEndpoint, { body: { deletePosts: true } });
  const moderator = await server.createUser({ role: 'moderator' });
  expect((await moderator.callEndpoint(listReportsEndpoint, {})).items).toMatchObject([
    { targetId: friendPost.id, reports: [{ reporter: null, note: '' }] },
    { author: null, content: null, reportedVersions: [] },
  ]);
});
