import {
  listNotificationsEndpoint,
  setBlockEndpoint,
} from '@tarelka/core/community/memberEndpoints';
import { createCommentEndpoint, listCommentsEndpoint } from '@tarelka/core/community/postEndpoints';
import {
  removeGroupMemberEndpoint,
  setMessageReactionEndpoint,
} from '@tarelka/core/groups/endpoints';
import * as samples from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { suspensions } from './tables';

const server = await startTestServer();
afterAll(() => server.close());

let anna, boris, clara;
beforeEach(async () => {
  [anna, boris, clara] = await samples.createMembers(server.fastify, 'Anna', 'Boris', 'Clara');
});

const suspendUser = ({ id }) =>
  server.context.database.insert(suspensions).values({ userId: id, createdAt: new Date() });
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

test('a comment that a block hides from the author of its post is hidden from everyone', async () => {
  const post = await samples.createSamplePost(anna);
  await createComment(boris, post);
  for (const [user, target] of [
    [anna, boris],
    [boris, anna],
  ]) {
    await setBlock(user, target, true);
    expect(await listComments(clara, post)).toEqual([]);
    await setBlock(user, target, false);
    expect(await listComments(clara, post)).toHaveLength(1);
  }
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

test('a suspended owner cannot remove members, and the invite page hides the group', async () => {
  const { id, code } = await samples.createSampleGroup(anna, [boris]);
  await suspendUser(anna);
  expect.soft((await server.fastify.inject(`/link/group/${code}`)).statusCode).toBe(404);
  await expect(
    anna.callEndpoint(removeGroupMemberEndpoint, { params: { id, userId: boris.id } }),
  ).rejects.toMatchObject({ code: 'account_suspended' });
});
