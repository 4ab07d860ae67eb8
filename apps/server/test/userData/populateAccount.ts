import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { saveSampleLabel, SHARED_SAMPLE_BARCODE } from '@tarelka/dev-server/sampleLabels';
import { randomUUID } from 'node:crypto';
import { requestCodeEndpoint } from '@tarelka/core/account/auth/endpoints';
import {
  redeemPointsEndpoint,
  submitPurchaseEndpoint,
} from '@tarelka/core/account/billing/endpoints';
import { redeemGiftEndpoint } from '@tarelka/core/account/gifts/endpoints';
import { joinChallengeEndpoint } from '@tarelka/core/community/challenges/endpoints';
import { castVoteEndpoint } from '@tarelka/core/community/contests/endpoints';
import { createMealCard } from '@tarelka/core/community/feed/cards';
import {
  setBlockEndpoint,
  updatePublicProfileEndpoint,
} from '@tarelka/core/community/feed/memberEndpoints';
import {
  createCommentEndpoint,
  createPostEndpoint,
  deletePostEndpoint,
  setPostReactionEndpoint,
} from '@tarelka/core/community/feed/postEndpoints';
import {
  removeGroupMemberEndpoint,
  setMessageReactionEndpoint,
} from '@tarelka/core/community/groups/endpoints';
import { REACTION_IDS } from '@tarelka/core/community/groups/group';
import { decideReportsEndpoint } from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import { createInviteEndpoint } from '@tarelka/core/cooking/household/endpoints';
import { createRecipeLinkEndpoint } from '@tarelka/core/cooking/recipes/endpoints';
import { parseMealTask } from '@tarelka/core/diary/capture/mealTasks';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { formatInstant, getLocalDate } from '@tarelka/core/platform/common/dates';
import { pushEndpoint } from '@tarelka/core/platform/sync/protocol';
import {
  createNextTimestamp,
  MIN_TIMESTAMP,
  NODE_ID_LENGTH,
} from '@tarelka/core/platform/sync/timestamp';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { createFakeReceipt } from '@tarelka/dev-fakes/fakeReceipt';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { loadSampleRecords } from '@tarelka/dev-server/loadSampleRecords';
import {
  createSampleChallenge,
  createSampleContest,
  createSampleGroup,
  createSamplePost,
  enterSampleRecipe,
  sendSampleMessage,
  uploadSamplePhoto,
} from '@tarelka/dev-server/sampleCommunity';
import { buySampleGift, creditSamplePoints } from '@tarelka/dev-server/sampleRewards';
import type { TestServer } from '@tarelka/dev-server/testServer';

/** Pushes one record per synced table, from a device whose clock is a day ahead. */
async function pushSampleRecords({ user }) {
  const sampleRecords = await loadSampleRecords();
  const { householdId } = await user.getSessionUser();
  const timestamp = createNextTimestamp(
    MIN_TIMESTAMP,
    getTestTime() + DAY_MS,
    'a'.repeat(NODE_ID_LENGTH),
  );
  const changes = syncRegistry.tableNames.map((table) => ({
    table,
    id: randomUUID(),
    scopeId: syncRegistry.tables[table].scopes[0] === 'user' ? user.id : householdId,
    values: { ...sampleRecords[table], deleted: false },
    timestamps: Object.fromEntries(
      syncRegistry.tables[table].fieldNames.map((field) => [field, timestamp]),
    ),
  }));
  await user.callEndpoint(pushEndpoint, { body: { changes } });
}

async function addPrivateData({ server, user, otherUser, privateText, mediaId, entry }) {
  await user.saveRecords('diaryEntries', [entry]);
  await saveSampleLabel(user, SHARED_SAMPLE_BARCODE);
  const [id] = await user.saveRecords('recipes', [
    createSampleRecipe({ title: privateText, photoMediaIds: [mediaId] }),
  ]);
  await user.callEndpoint(createRecipeLinkEndpoint, {
    params: { id, recipeId: id },
    body: { language: 'en' },
  });
  await user.callEndpoint(createInviteEndpoint, {});
  await user.callEndpoint(requestCodeEndpoint, { body: { email: user.email } });
  await user.callEndpoint(
    parseMealTask.endpoint,
    { body: { text: `2 eggs, ${privateText}`, language: 'en' } },
    { 'idempotency-key': randomUUID() },
  );
  await creditSamplePoints(server.context, user.id, 40);
  await user.callEndpoint(redeemPointsEndpoint, { body: { reward: 'sprout' } });
  await user.callEndpoint(submitPurchaseEndpoint, { body: createFakeReceipt('monthly', user.id) });
  await user.callEndpoint(redeemGiftEndpoint, {
    body: await buySampleGift(otherUser, 'giftMonth'),
  });
  await buySampleGift(user, 'giftMonth');
}

async function addCommunityData({
  server,
  user,
  otherUser,
  privateText,
  publicText,
  mediaId,
  entry,
}) {
  const card = createMealCard([entry], entry.meal);
  await user.callEndpoint(updatePublicProfileEndpoint, {
    body: { name: privateText, avatarMediaId: mediaId },
  });
  const post = await createSamplePost(user, publicText, [mediaId]);
  await user.callEndpoint(createPostEndpoint, {
    body: { type: 'mealCard', body: publicText, card },
  });
  await otherUser.callEndpoint(createCommentEndpoint, {
    params: post,
    body: { body: 'Looks good' },
  });
  const otherPost = await createSamplePost(otherUser);
  await user.callEndpoint(createCommentEndpoint, { params: otherPost, body: { body: publicText } });
  await user.callEndpoint(setPostReactionEndpoint, {
    params: otherPost,
    body: { reaction: 'like', isSet: true },
  });

  const group = await createSampleGroup(user, [otherUser]);
  await sendSampleMessage(user, group.id, publicText, card);
  const messageId = await sendSampleMessage(otherUser, group.id, 'Hello');
  await user.callEndpoint(setMessageReactionEndpoint, {
    params: { id: messageId },
    body: { reactionId: REACTION_IDS[0] },
  });
  const otherGroup = await createSampleGroup(otherUser, [user]);
  await otherUser.callEndpoint(removeGroupMemberEndpoint, {
    params: { id: otherGroup.id, userId: user.id },
  });

  await user.callEndpoint(joinChallengeEndpoint, {
    params: { id: await createSampleChallenge(server.context) },
  });
  const contestId = await createSampleContest(server.context, { kind: 'recipeOfWeek' });
  await enterSampleRecipe(user, contestId, { title: publicText, photoMediaIds: [mediaId] });
  const otherEntry = await enterSampleRecipe(otherUser, contestId);
  await user.callEndpoint(castVoteEndpoint, {
    params: { id: contestId },
    body: { entryId: otherEntry.id },
  });
}

async function pushErasedTombstone({ user }) {
  const change = {
    table: 'waterLogs',
    scopeId: user.id,
    id: crypto.randomUUID(),
    values: { deleted: true },
    timestamps: {},
  };
  await user.callEndpoint(pushEndpoint, { body: { changes: [change] } });
}

async function addModerationData({ server, user, otherUser, privateText, mediaId }) {
  const moderator = await server.createUser({ role: 'moderator', name: 'Maria' });
  await user.callEndpoint(reportEndpoints.user, {
    params: otherUser,
    body: { reason: 'spam', note: privateText },
  });
  await otherUser.callEndpoint(reportEndpoints.user, { params: user, body: { reason: 'spam' } });
  await user.callEndpoint(setBlockEndpoint, {
    params: await server.createUser({ name: 'Lev' }),
    body: { isBlocked: true },
  });
  const reportedPost = await createSamplePost(user, privateText, [mediaId]);
  const removedPost = await createSamplePost(user, privateText, [mediaId]);
  for (const params of [reportedPost, removedPost])
    await otherUser.callEndpoint(reportEndpoints.post, { params, body: { reason: 'spam' } });
  await user.callEndpoint(deletePostEndpoint, { params: reportedPost });
  await moderator.callEndpoint(decideReportsEndpoint, {
    body: { targetType: 'post', targetId: removedPost.id, decision: 'remove' },
  });
  await moderator.callEndpoint(decideReportsEndpoint, {
    body: { targetType: 'user', targetId: user.id, decision: 'suspend', note: privateText },
  });
}

/**
 * Creates an account with rows in every table that can refer to a user. `publicText` is in its
 * posts, comments and messages; `privateText` is its name and is in everything else.
 */
export async function createPopulatedAccount(server: TestServer) {
  const [privateText, publicText] = ['Private', 'Public'].map(
    (prefix) => `${prefix}${getTestTime()}`,
  );
  const user = await server.createUser({ name: privateText, termsAccepted: true, aiConsent: true });
  const otherUser = await server.createUser({ name: 'Oleg', termsAccepted: true });
  const mediaId = await uploadSamplePhoto(server.context, user);
  const entry = createSampleEntry({
    name: { en: privateText, ru: privateText },
    photoMediaId: mediaId,
    date: getLocalDate(getTestTime()),
    createdAt: formatInstant(getTestTime()),
  });
  const account = { server, user, otherUser, privateText, publicText, mediaId, entry };
  for (const addData of [
    pushSampleRecords,
    pushErasedTombstone,
    addPrivateData,
    addCommunityData,
    addModerationData,
  ])
    await addData(account);
  return account;
}
