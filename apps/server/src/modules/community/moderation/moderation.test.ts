import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { listEntriesEndpoint } from '@tarelka/core/community/contests/endpoints';
import { getMemberEndpoint } from '@tarelka/core/community/feed/memberEndpoints';
import * as posts from '@tarelka/core/community/feed/postEndpoints';
import { getGroupEndpoint, listMessagesEndpoint } from '@tarelka/core/community/groups/endpoints';
import * as endpoints from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import * as samples from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

const NOT_FOUND = { status: 404 };

const server = await startTestServer();
const moderator = await server.createUser({ name: 'Maria', role: 'moderator' });
const [reader, ...reporters] = await samples.createMembers(
  server.fastify,
  'Reader',
  'First',
  'Second',
  'Third',
);
afterAll(() => server.close());

let author;
beforeEach(async () => {
  [author] = await samples.createMembers(server.fastify, 'Author');
});

const submitReports = (users, targetType, id) =>
  Promise.all(
    users.map((user) =>
      user.callEndpoint(reportEndpoints[targetType], { params: { id }, body: { reason: 'spam' } }),
    ),
  );
const submitDecision = (decision, targetType, targetId) =>
  moderator.callEndpoint(endpoints.decideReportsEndpoint, {
    body: { decision, targetType, targetId, note: 'Reviewed' },
  });
const findQueueItem = async (id) =>
  (await moderator.callEndpoint(endpoints.listReportsEndpoint, {})).items.find(
    ({ targetId }) => targetId === id,
  );
const listIds = async (endpoint, params?) =>
  (await reader.callEndpoint(endpoint, { params })).items.map(({ id }) => id);

test('moderator:grant gives an existing account the role and names an unknown address', async () => {
  const runCommand = (email) =>
    promisify(execFile)('npm', ['run', 'moderator:grant', '--', email], {
      env: { ...process.env, ...server.environment },
    });
  await Promise.all([
    runCommand(author.email.toUpperCase()),
    expect(runCommand('nobody@tarelka.test')).rejects.toThrow('No account has the address'),
  ]);
  expect(await author.getSessionUser()).toMatchObject({ role: 'moderator' });
});

test('one user reporting three times hides nothing', async () => {
  const post = await samples.createSamplePost(author);
  await submitReports([reader, reader, reader], 'post', post.id);
  expect(await listIds(posts.listPostsEndpoint)).toContain(post.id);
  expect(await findQueueItem(post.id)).toMatchObject({
    reportCount: 1,
    content: { isHidden: false },
  });
});

test('three distinct reports hide a post from every list, its direct link and its media', async () => {
  const photo = { id: await samples.uploadSamplePhoto(server.context, author) };
  const contest = { id: await samples.createSampleContest(server.context) };
  const post = await samples.enterSampleRecipe(author, contest.id, { photoMediaIds: [photo.id] });
  await reader.callEndpoint(posts.setPostReactionEndpoint, {
    params: post,
    body: { reaction: 'save', isSet: true },
  });
  const { url } = await reader.callEndpoint(getMediaEndpoint, { params: photo });
  expect((await fetch(url)).status).toBe(200);

  await submitReports(reporters, 'post', post.id.toUpperCase());

  for (const endpoint of [
    posts.listPostsEndpoint,
    posts.listSavedPostsEndpoint,
    listEntriesEndpoint,
  ])
    expect(await listIds(endpoint, contest)).not.toContain(post.id);
  for (const endpoint of [
    posts.getPostEndpoint,
    posts.listCommentsEndpoint,
    posts.getPostRecipeEndpoint,
    posts.copyPostRecipeEndpoint,
  ])
    await expect(reader.callEndpoint(endpoint, { params: post })).rejects.toMatchObject(NOT_FOUND);
  await expect(reader.callEndpoint(getMediaEndpoint, { params: photo })).rejects.toMatchObject(
    NOT_FOUND,
  );
  expect((await fetch(url)).status).toBe(404);

  expect(await author.callEndpoint(posts.getPostEndpoint, { params: post })).toMatchObject({
    isHidden: true,
  });
  await expect(
    author.callEndpoint(posts.updatePostEndpoint, { params: post, body: { body: 'Harmless' } }),
  ).rejects.toMatchObject({ code: 'content_under_review' });
  expect((await findQueueItem(post.id)).content).toEqual({
    isHidden: true,
    text: '',
    card: expect.objectContaining({ title: 'Toasted granola' }),
    stickerId: null,
    detailLines: ['200 g granola', 'Toast in a dry pan for 5 minutes.'],
    mediaIds: [photo.id],
  });
  expect(
    (await fetch((await moderator.callEndpoint(getMediaEndpoint, { params: photo })).url)).status,
  ).toBe(200);
});

test('a restored post is hidden again only by new reporters', async () => {
  const post = await samples.createSamplePost(author);
  await submitReports(reporters, 'post', post.id);
  await submitDecision('restore', 'post', post.id);
  await submitReports([...reporters, reader], 'post', post.id);
  expect(await listIds(posts.listPostsEndpoint)).toContain(post.id);
  await submitReports(
    await samples.createMembers(server.fastify, 'Fifth', 'Sixth'),
    'post',
    post.id,
  );
  expect(await listIds(posts.listPostsEndpoint)).not.toContain(post.id);
});

test('the queue keeps the reported text after its author deletes it', async () => {
  const post = await samples.createSamplePost(author, 'Buy my tea');
  await submitReports([reader], 'post', post.id);
  await author.callEndpoint(posts.deletePostEndpoint, { params: post });
  expect(await findQueueItem(post.id)).toMatchObject({
    content: null,
    reportedVersions: [{ text: 'Buy my tea' }],
    author: { id: author.id },
  });
  await submitDecision('remove', 'post', post.id);
  expect(await findQueueItem(post.id)).toBeUndefined();
});

test('comments, messages and groups are hidden, restored and removed like posts', async () => {
  const post = await samples.createSamplePost(reader);
  const comment = await author.callEndpoint(posts.createCommentEndpoint, {
    params: post,
    body: { body: 'Rude' },
  });
  const chat = await samples.createSampleGroup(author, [reader, ...reporters]);
  const group = await samples.createSampleGroup(author, [], { isPublic: true });
  const targets = [
    ['comment', comment.id],
    ['message', await samples.sendSampleMessage(author, chat.id, 'Rude')],
    ['group', group.id],
  ];
  const countVisibleTargets = async () => [
    (await listIds(posts.listCommentsEndpoint, post)).length,
    (await reader.callEndpoint(posts.getPostEndpoint, { params: post })).commentCount,
    (await listIds(listMessagesEndpoint, chat)).length,
    await reader.callEndpoint(getGroupEndpoint, { params: group }).then(
      () => 1,
      () => 0,
    ),
  ];
  for (const target of targets) await submitReports(reporters, ...target);
  expect(await countVisibleTargets()).toEqual([0, 0, 0, 0]);
  for (const target of targets) await submitDecision('restore', ...target);
  expect(await countVisibleTargets()).toEqual([1, 1, 1, 1]);
  for (const target of targets) {
    await submitReports([reader], ...target);
    await submitDecision('remove', ...target);
  }
  expect(await countVisibleTargets()).toEqual([0, 0, 0, 0]);
});

test('reports never hide a user, and removal clears the public profile', async () => {
  await submitReports(reporters, 'user', author.id);
  expect(await reader.callEndpoint(getMemberEndpoint, { params: author })).toMatchObject({
    name: 'Author',
  });
  await submitDecision('remove', 'user', author.id);
  expect(await reader.callEndpoint(getMemberEndpoint, { params: author })).toMatchObject({
    name: '',
  });
});

test('a suspension stops posting and hides earlier posts until it ends, and both are logged', async () => {
  const [reportedPost, otherPost] = [
    await samples.createSamplePost(author, 'Spam'),
    await samples.createSamplePost(author),
  ];
  await submitReports([reader], 'post', reportedPost.id);
  await submitDecision('suspend', 'post', reportedPost.id);
  await expect(submitDecision('restore', 'post', reportedPost.id)).rejects.toMatchObject(NOT_FOUND);
  await expect(samples.createSamplePost(author)).rejects.toMatchObject({
    status: 403,
    code: 'account_suspended',
  });
  expect(await listIds(posts.listPostsEndpoint)).not.toContain(otherPost.id);

  await moderator.callEndpoint(endpoints.reinstateUserEndpoint, { params: author });
  expect(await listIds(posts.listPostsEndpoint)).toContain(otherPost.id);
  expect(await listIds(posts.listPostsEndpoint)).not.toContain(reportedPost.id);
  expect(
    (await moderator.callEndpoint(endpoints.listAuditLogEndpoint, {})).items.slice(0, 2),
  ).toMatchObject([
    { action: 'reinstate', moderator: { name: 'Maria' }, affectedUser: { id: author.id } },
    { action: 'suspend', targetType: 'post', excerpt: 'Spam', note: 'Reviewed' },
  ]);
});

test('a report after a dismissed one of the same user reaches the queue', async () => {
  await submitReports([reader], 'user', author.id);
  await submitDecision('restore', 'user', author.id);
  await submitReports([reader, reader], 'user', author.id);
  expect(await findQueueItem(author.id)).toMatchObject({
    reportCount: 1,
    content: { text: 'Author' },
  });
});

test('a reporter who deletes the account and signs up again hides nothing', async () => {
  const post = await samples.createSamplePost(author);
  for (let index = 0; index < 3; index += 1) {
    const reporter = await server.createUser({ email: 'returning@tarelka.test' });
    await submitReports([reporter], 'post', post.id);
    await reporter.callEndpoint(deleteAccountEndpoint, {});
  }
  expect(await listIds(posts.listPostsEndpoint)).toContain(post.id);
});
