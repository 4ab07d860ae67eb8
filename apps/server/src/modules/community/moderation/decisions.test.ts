import { joinChallengeEndpoint } from '@tarelka/core/community/challenges/endpoints';
import { listEntriesEndpoint } from '@tarelka/core/community/contests/endpoints';
import { createMealCard } from '@tarelka/core/community/feed/cards';
import * as members from '@tarelka/core/community/feed/memberEndpoints';
import * as posts from '@tarelka/core/community/feed/postEndpoints';
import * as groups from '@tarelka/core/community/groups/endpoints';
import * as endpoints from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import * as products from '@tarelka/core/food/products/sharingEndpoints';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import * as samples from '@tarelka/dev-server/sampleCommunity';
import { saveSampleLabel, SHARED_SAMPLE_BARCODE } from '@tarelka/dev-server/sampleLabels';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { runTransaction } from '../../../database/connection';
import { purgeExpiredRemovals, removalEntry, removalUndoEntry } from './removalService';
import { findTarget } from './repository';

const NOT_FOUND = { status: 404 };
const MEAL_CARD = createMealCard([createSampleEntry()], 'breakfast');

const server = await startTestServer();
const { context } = server;
afterAll(() => server.close());

let moderator, author, reader, reporters;
beforeEach(async () => {
  moderator = await server.createUser({ role: 'moderator' });
  [author, reader, ...reporters] = await samples.createMembers(
    server.fastify,
    'Author',
    'Reader',
    'First',
    'Second',
    'Third',
  );
});

const listItems = async (user, endpoint, params?) =>
  (await user.callEndpoint(endpoint, { params })).items;
const findItem = async (endpoint, id) =>
  (await listItems(moderator, endpoint)).find(({ targetId }) => targetId === id);
const listNotices = async (user) =>
  (await listItems(user, members.listNotificationsEndpoint))
    .map(({ kind, notice }) => [kind, notice.targetType, notice.reason])
    .reverse();
const undoRemoval = async (id) =>
  moderator.callEndpoint(endpoints.undoRemovalEndpoint, {
    params: await findItem(endpoints.listRemovalsEndpoint, id),
  });

async function submitReports(targetType, id, users = [reader]) {
  for (const user of users)
    await user.callEndpoint(reportEndpoints[targetType], {
      params: { id },
      body: { reason: 'spam' },
    });
}

async function reportAndDecide(decision, targetType, targetId, fields = {}) {
  await submitReports(targetType, targetId);
  await moderator.callEndpoint(endpoints.decideReportsEndpoint, {
    body: { decision, targetType, targetId, ...fields },
  });
}

/** Creates one target of each type, and a function that reads what `reader` sees of them. */
async function createTargets() {
  const avatarMediaId = await samples.uploadSamplePhoto(context, author);
  await author.callEndpoint(members.updatePublicProfileEndpoint, {
    body: { name: 'Author', avatarMediaId },
  });
  const contest = { id: await samples.createSampleContest(context) };
  const readerPost = await samples.createSamplePost(reader);
  const chat = await samples.createSampleGroup(reader, [author]);
  const group = await samples.createSampleGroup(author, [reader]);
  await samples.sendSampleMessage(reader, group.id, 'Hello');
  const ids = {
    post: (await samples.enterSampleRecipe(author, contest.id)).id,
    comment: (
      await author.callEndpoint(posts.createCommentEndpoint, {
        params: readerPost,
        body: { body: 'Rude' },
      })
    ).id,
    message: await samples.sendSampleMessage(author, chat.id, 'Rude', MEAL_CARD),
    group: group.id,
    user: author.id,
  };
  const readState = async () => ({
    entries: await listItems(reader, listEntriesEndpoint, contest),
    comments: await listItems(reader, posts.listCommentsEndpoint, readerPost),
    messages: await listItems(reader, groups.listMessagesEndpoint, chat),
    groupMessages: await listItems(reader, groups.listMessagesEndpoint, group).catch(() => null),
    groupCount: (await reader.callEndpoint(members.getOverviewEndpoint, {})).groupCount,
    member: await reader.callEndpoint(members.getMemberEndpoint, { params: author }),
    isAvatarReadable: await reader
      .callEndpoint(getMediaEndpoint, { params: { id: avatarMediaId } })
      .then(Boolean, () => false),
    points: (await author.getSessionUser()).points,
  });
  return { ids, targets: Object.entries(ids), readState };
}

async function listStoredTypes(targets) {
  const rows = await Promise.all(
    targets.map(([targetType, targetId]) => findTarget(context.database, { targetType, targetId })),
  );
  return rows.flatMap((row) => row?.targetType ?? []);
}

test('suspending the owner of a reported group passes it on with its messages, until reinstatement', async () => {
  const group = await samples.createSampleGroup(author, [reader], { isPublic: true });
  await samples.sendSampleMessage(reader, group.id, 'Hello');
  await submitReports('group', group.id, reporters);
  await expect(
    reader.callEndpoint(groups.getInviteLinkEndpoint, { params: group }),
  ).rejects.toMatchObject({ code: 'group_under_review' });

  await reportAndDecide('suspend', 'group', group.id);
  expect(await reader.callEndpoint(groups.getGroupEndpoint, { params: group })).toMatchObject({
    role: 'owner',
    isHidden: false,
  });
  await reporters[0].callEndpoint(groups.acceptGroupInviteEndpoint, { params: group });
  expect(await listItems(reporters[0], groups.listMessagesEndpoint, group)).toMatchObject([
    { body: 'Hello' },
  ]);

  await moderator.callEndpoint(endpoints.reinstateUserEndpoint, { params: author });
  expect(await author.callEndpoint(groups.getGroupEndpoint, { params: group })).toMatchObject({
    role: 'owner',
  });
  expect(await listNotices(author)).toEqual([
    ['hidden', 'group', 'spam'],
    ['restored', 'group', null],
    ['suspended', 'user', 'spam'],
    ['reinstated', 'user', null],
  ]);

  await reportAndDecide('suspend', 'group', group.id, { removesGroup: true });
  expect(await listItems(reader, groups.listJoinedGroupsEndpoint)).toEqual([]);
  expect((await listNotices(reader)).at(-1)).toEqual(['removed', 'group', 'spam']);
});

test('the removal of each target type can be undone on day 29, and both are logged', async () => {
  const { targets, readState } = await createTargets();
  const initialState = await readState();
  for (const target of targets) await reportAndDecide('remove', ...target);
  expect(await readState()).toMatchObject({
    entries: [],
    comments: [],
    messages: [],
    groupMessages: null,
    groupCount: 1,
    member: { name: '', avatarMediaId: null },
    isAvatarReadable: false,
    points: 0,
  });
  server.clock.advanceTime(29 * DAY_MS);
  await purgeExpiredRemovals(context);
  for (const [, id] of targets) await undoRemoval(id);
  expect(await readState()).toEqual(initialState);
  const auditEntries = (await listItems(moderator, endpoints.listAuditLogEndpoint))
    .slice(0, 10)
    .reverse();
  expect(auditEntries).toMatchObject(
    ['remove', 'undoRemoval'].flatMap((action) =>
      targets.map(([targetType]) => ({ action, targetType })),
    ),
  );
});

test('after 30 days a removal is final and its target is deleted', async () => {
  const { ids, targets } = await createTargets();
  for (const target of targets) await reportAndDecide('remove', ...target);
  const params = await findItem(endpoints.listRemovalsEndpoint, ids.post);
  server.clock.advanceTime(30 * DAY_MS);
  await expect(
    moderator.callEndpoint(endpoints.undoRemovalEndpoint, { params }),
  ).rejects.toMatchObject(NOT_FOUND);
  await purgeExpiredRemovals(context);
  expect(await listStoredTypes(targets)).toEqual(['user']);
});

test('deleting an account erases its removed content, and leaves a removed group restorable', async () => {
  const { ids, targets } = await createTargets();
  for (const target of targets) await reportAndDecide('remove', ...target);
  await author.callEndpoint(deleteAccountEndpoint, {});
  expect(await listStoredTypes(targets)).toEqual(['group']);
  expect(await findItem(endpoints.listRemovalsEndpoint, ids.group)).toMatchObject({ author: null });
  await undoRemoval(ids.group);
  expect(await listItems(reader, groups.listMessagesEndpoint, { id: ids.group })).toMatchObject([
    { body: 'Hello' },
  ]);
});

test('a journal replay repeats a removal and its undo', async () => {
  const { id: targetId } = await samples.createSamplePost(author);
  await submitReports('post', targetId);
  const replayEntry = (type) =>
    runTransaction(context.database, (transaction) =>
      type.replayEntry(transaction, context, { targetType: 'post', targetId, reason: 'spam' }),
    );
  const getPost = () => reader.callEndpoint(posts.getPostEndpoint, { params: { id: targetId } });
  await replayEntry(removalEntry);
  await expect(getPost()).rejects.toMatchObject(NOT_FOUND);
  expect(await findItem(endpoints.listReportsEndpoint, targetId)).toBeUndefined();
  await replayEntry(removalUndoEntry);
  expect(await getPost()).toMatchObject({ isHidden: false });
});

test('the author gets a notice with the reason, and neither the note nor any name', async () => {
  const post = await samples.createSamplePost(author, 'Buy my tea');
  await submitReports('post', post.id, reporters);
  await reportAndDecide('remove', 'post', post.id, { reason: 'harmful', note: 'Internal' });
  await expect(author.callEndpoint(posts.getPostEndpoint, { params: post })).rejects.toMatchObject(
    NOT_FOUND,
  );
  await expect(submitReports('post', post.id)).rejects.toMatchObject(NOT_FOUND);
  await undoRemoval(post.id);
  await reportAndDecide('restore', 'post', post.id);
  expect(await listNotices(author)).toEqual([
    ['hidden', 'post', 'spam'],
    ['removed', 'post', 'harmful'],
    ['restored', 'post', null],
  ]);
  const notifications = await listItems(author, members.listNotificationsEndpoint);
  expect(notifications).toMatchObject(Array(3).fill({ actor: null, excerpt: 'Buy my tea' }));
  expect(JSON.stringify(notifications)).not.toContain('Internal');
});

test('the queue has the cards that members see', async () => {
  const summaryCard = { kind: 'summary', dayCount: 7, values: { weightChangeKg: -9 } };
  for (const body of [
    { type: 'progress', card: summaryCard },
    { type: 'mealCard', card: MEAL_CARD },
  ]) {
    const { id } = await author.callEndpoint(posts.createPostEndpoint, { body });
    await submitReports('post', id);
    expect(await findItem(endpoints.listReportsEndpoint, id)).toMatchObject({
      content: { card: body.card },
      reportedVersions: [],
    });
  }
  const group = await samples.createSampleGroup(author, [reader]);
  const messageId = await samples.sendSampleMessage(author, group.id, '', MEAL_CARD);
  await submitReports('message', messageId);
  expect((await findItem(endpoints.listReportsEndpoint, messageId)).content.card).toEqual(
    MEAL_CARD,
  );
});

test('a reported photo that is edited away stays readable by moderators until their decision', async () => {
  const photo = { id: await samples.uploadSamplePhoto(context, author) };
  const post = await samples.createSamplePost(author, 'Look', [photo.id]);
  await submitReports('post', post.id, [reader, reporters[0]]);
  await author.callEndpoint(posts.updatePostEndpoint, {
    params: post,
    body: { body: 'Harmless', mediaIds: [] },
  });
  expect(await findItem(endpoints.listReportsEndpoint, post.id)).toMatchObject({
    content: { text: 'Harmless', mediaIds: [] },
    reportedVersions: [{ text: 'Look', mediaIds: [photo.id] }],
  });
  const getPhoto = (user) => user.callEndpoint(getMediaEndpoint, { params: photo });
  expect(await getPhoto(moderator)).toHaveProperty('url');
  await expect(getPhoto(reader)).rejects.toMatchObject(NOT_FOUND);
  await reportAndDecide('restore', 'post', post.id);
  await expect(getPhoto(moderator)).rejects.toMatchObject(NOT_FOUND);
});

test('a removed entry releases its slot in a battle, which an undo does not take back', async () => {
  const contest = { id: await samples.createSampleContest(context) };
  const entry = await samples.enterSampleRecipe(author, contest.id);
  await samples.enterSampleRecipe(reader, contest.id);
  await reportAndDecide('remove', 'post', entry.id);
  await samples.enterSampleRecipe(reporters[0], contest.id);
  await undoRemoval(entry.id);
  expect(await listItems(reader, listEntriesEndpoint, contest)).toMatchObject([
    { author: { name: 'First' } },
    { author: { name: 'Reader' } },
  ]);
});

test('a suspended user can join a challenge, and their label is not offered', async () => {
  await reportAndDecide('suspend', 'user', author.id);
  const params = { id: await samples.createSampleChallenge(context) };
  expect(await author.callEndpoint(joinChallengeEndpoint, { params })).toMatchObject({
    progress: 0,
  });
  await saveSampleLabel(author, '9520000000028');
  expect(await listItems(moderator, products.listSubmissionsEndpoint)).toEqual([]);
});

test('a decision on a product is logged without the author of the label', async () => {
  await saveSampleLabel(author, SHARED_SAMPLE_BARCODE);
  const [params] = await listItems(moderator, products.listSubmissionsEndpoint);
  await moderator.callEndpoint(products.decideSubmissionEndpoint, {
    params,
    body: { decision: 'accept' },
  });
  expect((await listItems(moderator, endpoints.listAuditLogEndpoint))[0]).toMatchObject({
    action: 'accept',
    targetType: 'product',
    moderator: { id: moderator.id },
    affectedUser: null,
    excerpt: `Oat biscuits · ${SHARED_SAMPLE_BARCODE}`,
  });
});
