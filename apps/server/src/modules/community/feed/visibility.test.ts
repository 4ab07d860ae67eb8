import {
  listNotificationsEndpoint,
  setBlockEndpoint,
} from '@tarelka/core/community/feed/memberEndpoints';
import {
  createCommentEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
} from '@tarelka/core/community/feed/postEndpoints';
import {
  listMessagesEndpoint,
  removeGroupMemberEndpoint,
  setMessageReactionEndpoint,
} from '@tarelka/core/community/groups/endpoints';
import {
  decideReportsEndpoint,
  reinstateUserEndpoint,
} from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import * as samples from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const moderator = await server.createUser({ role: 'moderator' });
afterAll(() => server.close());

let anna, boris, clara;
beforeEach(async () => {
  [anna, boris, clara] = await samples.createMembers(server.fastify, 'Anna', 'Boris', 'Clara');
});

async function suspendUser({ id }) {
  await moderator.callEndpoint(reportEndpoints.user, { params: { id }, body: { reason: 'spam' } });
  await moderator.callEndpoint(decideReportsEndpoint, {
    body: { decision: 'suspend', targetType: 'user', targetId: id },
  });
}

const getCommentCount = async (post) =>
  (await clara.callEndpoint(getPostEndpoint, { params: post })).commentCount;
const setBlock = (user, target, isBlocked) =>
  user.callEndpoint(setBlockEndpoint, { params: target, body: { isBlocked } });
const createComment = (user, post, replyToId?) =>
  user.callEndpoint(createCommentEndpoint, { params: post, body: { body: 'Hello', replyToId } });
const listComments = async (user, post) =>
  (await user.callEndpoint(listCommentsEndpoint, { params: post })).items;

test('a reply does not name an addressee who is blocked or suspended', async () => {
  const post = await samples.createSamplePost(anna);
  await createComment(anna, post, (await createComment(boris, post)).id);
  await setBlock(boris, clara, true);
  expect(await listComments(clara, post)).toMatchObject([{ addressee: null }]);
  await suspendUser(boris);
  expect(await listComments(anna, post)).toMatchObject([{ addressee: null }]);
});

test('a reply to a comment that is no longer visible is stored without an addressee', async () => {
  const post = await samples.createSamplePost(anna);
  const { id } = await createComment(boris, post);
  await setBlock(boris, clara, true);
  expect(await createComment(clara, post, id)).toMatchObject({ addressee: null });
  await setBlock(boris, clara, false);
  expect((await boris.callEndpoint(listNotificationsEndpoint, {})).items).toEqual([]);
});

test('a comment that a block hides from the author of its post is hidden from everyone', async () => {
  const post = await samples.createSamplePost(anna);
  await createComment(boris, post);
  for (const [user, target] of [
    [anna, boris],
    [boris, anna],
  ]) {
    await setBlock(user, target, true);
    expect(await listComments(clara, post)).toEqual([]);
    expect(await getCommentCount(post)).toBe(0);
    await setBlock(user, target, false);
    expect(await listComments(clara, post)).toHaveLength(1);
    expect(await getCommentCount(post)).toBe(1);
  }
});

test('deleting an account does not reveal the comments that a block hid', async () => {
  const post = await samples.createSamplePost(anna);
  await createComment(boris, post);
  await setBlock(anna, boris, true);
  await boris.callEndpoint(deleteAccountEndpoint, {});
  expect(await listComments(anna, post)).toEqual([]);
});

test('the comment count follows a suspension and its end', async () => {
  const post = await samples.createSamplePost(anna);
  await createComment(boris, post);
  await suspendUser(boris);
  expect(await getCommentCount(post)).toBe(0);
  await moderator.callEndpoint(reinstateUserEndpoint, { params: boris });
  expect(await getCommentCount(post)).toBe(1);
});

test('deleting a suspended account does not reveal its content', async () => {
  const [post, spam] = await Promise.all(
    [anna, boris].map((user) => samples.createSamplePost(user)),
  );
  await createComment(boris, post);
  const group = await samples.createSampleGroup(anna, [boris]);
  await samples.sendSampleMessage(boris, group.id, 'Spam');
  await suspendUser(boris);
  await boris.callEndpoint(deleteAccountEndpoint, {});
  await expect(anna.callEndpoint(getPostEndpoint, { params: spam })).rejects.toMatchObject({
    status: 404,
  });
  expect(await listComments(anna, post)).toEqual([]);
  expect((await anna.callEndpoint(listMessagesEndpoint, { params: group })).items).toEqual([]);
});

test('a removed member is not told who reacts in the group', async () => {
  const { id } = await samples.createSampleGroup(anna, [boris, clara]);
  const message = { id: await samples.sendSampleMessage(boris, id, 'Hello') };
  await anna.callEndpoint(removeGroupMemberEndpoint, { params: { id, userId: boris.id } });
  await clara.callEndpoint(setMessageReactionEndpoint, {
    params: message,
    body: { reactionId: 'heart' },
  });
  expect((await boris.callEndpoint(listNotificationsEndpoint, {})).items).toEqual([]);
});

test('a suspended owner cannot remove members, and the invite page hides a group with nobody else', async () => {
  const { id, code } = await samples.createSampleGroup(anna, [boris]);
  const soloGroup = await samples.createSampleGroup(anna);
  await suspendUser(anna);
  expect((await server.fastify.inject(`/link/group/${code}`)).statusCode).toBe(200);
  expect((await server.fastify.inject(`/link/group/${soloGroup.code}`)).statusCode).toBe(404);
  await expect(
    anna.callEndpoint(removeGroupMemberEndpoint, { params: { id, userId: boris.id } }),
  ).rejects.toMatchObject({ code: 'account_suspended' });
});

test('the comment count leaves out the comments that a block hides from the viewer', async () => {
  const post = await samples.createSamplePost(anna);
  for (const user of [anna, boris, boris]) await createComment(user, post);
  for (const [user, target] of [
    [clara, boris],
    [boris, clara],
  ]) {
    await setBlock(user, target, true);
    expect(await getCommentCount(post)).toBe(1);
  }
  expect(await anna.callEndpoint(getPostEndpoint, { params: post })).toMatchObject({
    commentCount: 3,
  });
  await suspendUser(boris);
  expect(await getCommentCount(post)).toBe(1);
});

test('a reply follows its parent comment, also across pages', async () => {
  const post = await samples.createSamplePost(anna);
  const ids = [];
  for (let index = 0; index < 22; index += 1)
    ids.push((await createComment(boris, post, ids.at(-1))).id);
  const firstPage = await clara.callEndpoint(listCommentsEndpoint, { params: post });
  const secondPage = await clara.callEndpoint(listCommentsEndpoint, {
    params: post,
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids);
});
